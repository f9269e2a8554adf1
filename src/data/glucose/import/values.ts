import type { Unit } from "../../schema/units";

const MGDL = /mg[\s/_.-]*(per[\s_])?(d ?l|100\s?ml|%)|мг\s?\/\s?дл|毫克\/分升/i;
// Not the mmol/mol of HbA1c.
const MMOL = /mmol(?![\s/_]*mol)|ммоль|毫摩尔|毫莫耳/i;

const GRAMS_PER_LITRE = /(?<!\p{L})g ?\/ ?l(?!\p{L})/iu;

/** French meters count in g/L, which the app takes as hundreds of mg/dL. */
export const factorOf = (unitText: string) => (GRAMS_PER_LITRE.test(unitText) ? 100 : 1);

/** The glucose unit that a header or cell names. One that names both settles nothing. */
export function unitIn(text: string): Unit | undefined {
  const plain = text.normalize("NFKC");
  const isMgdl = MGDL.test(plain) || GRAMS_PER_LITRE.test(plain);
  if (isMgdl === MMOL.test(plain)) return undefined;
  return isMgdl ? "mgdl" : "mmol";
}

/** Whether a cell holds a unit and nothing else. */
export const isUnit = (cell: string) => /^[([]?([mм]\S+|g\/l[)\]]?)$/i.test(cell) && unitIn(cell) !== undefined;

/** Reads `95`, `5,4` and `5.4 mmol/L`. No glucose value reaches 1000, so a comma or point is always the decimal mark. */
export function parseValue(cell: string): { amount: number; unit?: Unit } | null {
  if (/^\d+(\.\d+)?$/.test(cell)) return { amount: Number(cell) };
  const [, digits, rest] =
    /^'?([+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?)\s*(\D{0,12})$/i.exec(
      /[^ -~]/.test(cell) ? cell.normalize("NFKC") : cell,
    ) ?? [];
  if (digits === undefined) return null;
  const amount = Number(digits.replace(",", "."));
  if (!rest) return { amount };
  const unit = unitIn(rest);
  return unit ? { amount: amount * factorOf(rest), unit } : null;
}
