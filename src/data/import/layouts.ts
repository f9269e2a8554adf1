import type { Unit } from "../therapy/units";
import { quote, Refusal } from "./refusal";
import { cellAt } from "./rows";
import { columnHolds } from "./timeColumns";
import { parseValue, unitIn } from "./values";

/** Where a kind of file keeps its glucose values. */
export interface Layout {
  name: string;
  /** A row's value is in the first of these that it fills. */
  valueColumns: number[];
  unitOf(cells: string[]): Unit | undefined;
  /** Without this, every row with a value is a reading. */
  isReading?(cells: string[]): boolean;
  /** A reading leaves the cell after its value empty, so digits there are decimals that a comma split off. */
  nextCellIsEmpty?: boolean;
  /** The only words among the values are Low and High, in some language. */
  wordsAreOffScale?: boolean;
}

interface Table {
  header: string[];
  /** Rows from all over the file. */
  examples: string[][];
  hasValues(column: number): boolean;
}

const GLUCOSE =
  /gl[uyi][ckz]|sugar|zucker|suiker|s[ou][ck]ker|cuk[ir]|глюк|сахар|血糖|葡萄糖|혈당|cgm|(?<![a-z])(bg|bz|sgv)(?![a-z])/i;
const ANY_VALUE = /^(value|reading|result|measurement|level|(mess)?wert|val(eu|o)re?)$/i;
/** Other things that are given in the units of glucose. */
const NOT_A_READING =
  /[kc]h?eton|c[eé]ton|chet|кетон|酮|ケトン|케톤|[ck]h?olest|[lh]dl|trigl|la[ck]tat|uric|a1c|target|ziel|goal|limit|threshold|delta|change|slope|trend|rate\b|\/\s?(min|u\b)|sensitivity|predict|forecast/i;
const NOT_A_READING_TYPE = new RegExp(`${NOT_A_READING.source}|control|alert|alarm`, "i");

const columnsWhere = (header: string[], test: (name: string, column: number) => unknown) =>
  [...header.keys()].filter((column) => test(cellAt(header, column), column));

const unitColumns = (header: string[]) => columnsWhere(header, (name) => unitIn(name) && !NOT_A_READING.test(name));

/** Record type, historic glucose and scan glucose side by side, and strip glucose further on. */
function libre({ header, examples, hasValues }: Table): Layout | undefined {
  const [historic = -1, scan = -1, strip = -1] = unitColumns(header);
  const unitAt = (column: number) => unitIn(cellAt(header, column));
  const unit = unitAt(historic);
  if (scan !== historic + 1 || unitAt(scan) !== unit) return undefined;
  if (!columnHolds(examples, historic - 1, (type) => /^\d(\.0)?$/.test(type))) return undefined;
  // Scans are another signal than the historic values, and would shift the baseline among them.
  const sensor = hasValues(historic) ? historic : scan;
  return {
    name: "FreeStyle Libre",
    valueColumns: unitAt(strip) === unit ? [sensor, strip] : [sensor],
    unitOf: () => unit,
    nextCellIsEmpty: true,
  };
}

/** Alerts and calibrations have values too. Only the event type of readings, EGV, is never translated. */
function clarity({ header, examples }: Table): Layout | undefined {
  const isEgv = (cell: string) => cell.toUpperCase() === "EGV";
  const hasEveryColumn = unitIn(cellAt(header, 7)) && /\/\s?(min|мин)/i.test(cellAt(header, 11));
  const [type = hasEveryColumn ? 2 : undefined] = columnsWhere(header, (_, column) =>
    examples.some((cells) => isEgv(cellAt(cells, column))),
  );
  const [value] = [...unitColumns(header), ...columnsWhere(header, (name) => GLUCOSE.test(name))];
  if (type === undefined || value === undefined) return undefined;
  const unit = unitIn(cellAt(header, value));
  return {
    name: "Dexcom Clarity",
    valueColumns: [value],
    unitOf: () => unit,
    isReading: (cells) => isEgv(cellAt(cells, type)),
    nextCellIsEmpty: Boolean(hasEveryColumn),
    wordsAreOffScale: true,
  };
}

/** One glucose column, with the unit in its header, in a column of its own, in each value or nowhere. */
function plain(table: Table): Layout | undefined {
  const { header, examples } = table;
  const holdsUnit = (cell: string) => /^[mм]\S+$/i.test(cell) && unitIn(cell);
  const [unitColumn = -1] = columnsWhere(header, (_, column) =>
    examples.some((cells) => holdsUnit(cellAt(cells, column))),
  );
  const value = glucoseColumn(table, unitColumn);
  if (value === undefined) return undefined;

  const headerUnit = unitIn(cellAt(header, value));
  const typeColumns = columnsWhere(header, (name) => /typ|kind|categor/i.test(name));
  const rowUnit = (cells: string[]) => unitIn(cellAt(cells, unitColumn));
  return {
    name: "Table of readings",
    valueColumns: [value],
    unitOf: (cells) => rowUnit(cells) ?? headerUnit,
    // A logbook may keep carbohydrates, insulin and ketones in the same column, told apart by unit or type.
    isReading: (cells) =>
      cellAt(cells, value) !== "" &&
      Boolean(headerUnit ?? rowUnit(cells) ?? !cellAt(cells, unitColumn)) &&
      !typeColumns.some((column) => NOT_A_READING_TYPE.test(cellAt(cells, column))),
  };
}

function glucoseColumn({ header, examples }: Table, unitColumn: number) {
  const numbersIn = (column: number) => examples.filter((cells) => parseValue(cellAt(cells, column))).length;
  const withUnit = unitColumns(header);
  const numeric = (test: (name: string, column: number) => unknown) =>
    columnsWhere(header, (name, column) => !NOT_A_READING.test(name) && test(name, column) && numbersIn(column) > 0);
  const candidates = [
    withUnit.filter((column) => GLUCOSE.test(cellAt(header, column))),
    numeric((name) => GLUCOSE.test(name) && !/(?<![a-z])id\b/i.test(name)),
    withUnit,
    numeric((_, column) => columnHolds(examples, column, (cell) => parseValue(cell)?.unit)),
    numeric((name) => ANY_VALUE.test(name)),
    numeric((_, column) => column === unitColumn - 1),
  ].find((columns) => columns.length > 0);
  if (!candidates) return undefined;

  // Columns in two units hold the same readings. In one unit, only finger pricks beside a sensor can be told apart.
  const [fullest = -1, ...others] = candidates.sort((a, b) => numbersIn(b) - numbersIn(a));
  const name = cellAt(header, fullest);
  const rival = others.find(
    (column) => unitIn(cellAt(header, column)) === unitIn(name) && numbersIn(column) > numbersIn(fullest) / 5,
  );
  if (rival !== undefined) {
    throw new Refusal(
      `This file has several glucose columns, such as ${quote(name)} and ${quote(cellAt(header, rival))}. Delete all but one and save it as CSV.`,
    );
  }
  return fullest;
}

export const recogniseLayout = (table: Table) => libre(table) ?? clarity(table) ?? plain(table);
