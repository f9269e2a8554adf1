import { isPreventiveOrSupplement, recogniseMedicine } from "../../medicine/rules/recognise";
import { memoize } from "../../memoize";
import type { Relief } from "../../schema/headacheVocabulary";
import { shown } from "../../tables/importError";
import { nameOf } from "../../tables/questions";
import type { Columns } from "./columns";
import { parseClock } from "./times";
import { HEADINGS, NEGATION, NO, NO_ENTRY, NO_MEDICINE, NOT_TAKEN, plain, RELIEF, YES } from "./words";

export interface Taken {
  name: string;
  helped: Relief | null;
  clockMs?: number;
}

const MAX_NAME_LENGTH = 99;
const MAX_IN_A_CELL = 20;

const CLOCK = /\(?(?:\b(?:um|at|gegen) )?(\b\d\d?(?::\d\d(?: ?(?:uhr|[ap]m))?| ?(?:uhr|[ap]m)\b))\)?:?/i;
const COUNT = /^(?:(?:\d+(?:[.,/]\d)?|½) ?[x×]|[1-4½](?= \p{L}{3}))\s*|\s*\(?(?:\b[x×] ?\d|\b\d ?[x×])\)?$/giu;
const AMOUNT_ALONE = /^[\d\s.,/½]*(x|mg|g|ml|tabs?|tablets?|tabletten?|tbl|st(k|.{1,2}ck)?|hub)?\.?$/;

export const classOfName = memoize(recogniseMedicine);
/** As an intake it would make every day a medicine day, and be offered first during an attack. */
const isDaily = memoize(isPreventiveOrSupplement);

const saysNone = (text: string) =>
  !text || NO.test(text) || NO_ENTRY.test(text) || NEGATION.exec(text)?.index === 0 || NOT_TAKEN.test(text);

function reliefIn(text: string) {
  const relief = (["unsure", "partly", "no", "yes"] as const).find((one) => RELIEF[one].test(text));
  return relief === "unsure" ? null : (relief ?? null);
}

/** "Sumatriptan + Ibuprofen" are two medicines, while "Paracetamol + Codeine" and "Aspirin + C" are one. */
function splitJoined(text: string) {
  const parts = text.split(/\s*(?:[+&/]|\b(?:and|und|then|dann)\b)\s*/i);
  const classes = parts.map((part) => classOfName(part.replace(CLOCK, "")));
  const areSeveral = classes.includes("triptan") || !classes.some((one) => one === "unknown" || one === "opioid");
  return areSeveral && parts.every((part) => /\p{L}{3}/u.test(part)) ? parts : [text];
}

const namesIn = memoize((cell: string) =>
  cell
    .split(/[;\n|]|(?<!\d),|,(?!\d)/, MAX_IN_A_CELL)
    .flatMap((part) => splitJoined(shown(part, MAX_NAME_LENGTH)))
    .map((part) => ({
      name: part.replace(CLOCK, "").trim().replace(COUNT, "").trim(),
      clockMs: parseClock(CLOCK.exec(part)?.[1] ?? ""),
    }))
    .filter(({ name }) => !saysNone(plain(name)) && !AMOUNT_ALONE.test(plain(name)))
    .filter(({ name }) => !NO_MEDICINE.test(plain(name)) || classOfName(name) !== "unknown"),
);

/** A column either names medicines, or is headed by one and has ticks or amounts. */
export function medicineReader({ medicine, effect, doseTime }: Columns) {
  const hasNames = medicine.some(({ cells }) =>
    cells.some((cell) => !YES.test(plain(cell)) && namesIn(cell).length > 0),
  );
  const columns = medicine.map((column) => {
    const ownName = nameOf(column).replace(/\s*[([?].*/, "") || nameOf(column);
    const isOwnNameKnown = classOfName(ownName) !== "unknown";
    // Beside columns of names, "Medicine taken" only announces them.
    const ticksCount = isOwnNameKnown || (HEADINGS.medicine.test(plain(ownName)) && !(hasNames && medicine.length > 1));
    return { ...column, ownName, isOwnNameKnown, ticksCount, helped: reliefIn(plain(ownName)) };
  });
  return (cells: string[]): Taken[] =>
    columns.flatMap(({ index, ownName, isOwnNameKnown, ticksCount, helped }, place) => {
      const cell = cells[index] ?? "";
      const text = plain(cell);
      // Each of "Medicine 1" and "Medicine 2" has its own effect and time, if it has any.
      const beside = (others: Columns["effect"]) =>
        cells[
          (others.length === 1 ? others[0] : others.length === columns.length ? others[place] : undefined)?.index ?? -1
        ] ?? "";
      // Under a medicine's name, or after a "no", only a known name is that of a medicine.
      const holdsRemarks = isOwnNameKnown || saysNone(text.split(/[,;]/)[0]!);
      const listed = namesIn(cell.replace(/^(yes|ja|true|wahr)\b\W*/i, "")).filter(
        ({ name }) => !holdsRemarks || classOfName(name) !== "unknown",
      );
      const isTick =
        listed.length === 0 ? !saysNone(text) && !NO_MEDICINE.test(text) : YES.test(text) && listed[0]!.name.length < 4;
      if (isTick && !ticksCount) return [];
      const taken = isTick ? [{ name: ownName, clockMs: parseClock(CLOCK.exec(cell)?.[1] ?? "") }] : listed;
      return taken
        .filter(({ name }) => !isDaily(name))
        .map(({ name, clockMs }) => ({
          name,
          helped: helped ?? reliefIn(plain(beside(effect))),
          clockMs: clockMs ?? parseClock(beside(doseTime)),
        }));
    });
}
