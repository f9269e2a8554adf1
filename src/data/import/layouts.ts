import type { Unit } from "../schema/units";
import { quote, Refusal } from "./refusal";
import { cellAt, columnHolds, type Row } from "./rows";
import { isUnit, parseValue, unitIn } from "./values";

/** Where a kind of file keeps its glucose values. */
export interface Layout {
  name: string;
  /** The column of a row's value, or undefined if the row is not meant as a reading. */
  valueColumn(cells: string[]): number | undefined;
  unitOf(cells: string[]): Unit | undefined;
  /** A reading leaves the cell after its value empty, so digits there are decimals that a comma split off. */
  nextCellIsEmpty?: boolean;
  /** The only words among the values are Low and High, in some language. */
  wordsAreOffScale?: boolean;
}

interface Candidate {
  header: string[];
  body: Row[];
  /** Rows from all over the body. */
  examples: string[][];
}

// Units and positions find the columns in any language. These model-labelled words only decide what those leave open.
const GLUCOSE =
  /gl[uyi][ckz]|sugar|zucker|suiker|s[ou][ck]ker|cuk[ir]|глюк|сахар|血糖|葡萄糖|혈당|cgm|(?<![a-z])(bg|bz|sgv)(?![a-z])/i;
const ANY_VALUE = /^(value|reading|result|measurement|level|(mess)?wert|val(eu|o)re?)$/i;
const OTHER_SUBSTANCE = /(k|ch?)[eé]ton|кетон|酮|ケトン|케톤|[ck]h?olest|[lh]dl|trigl|la[ck]tat|uric|a1c|[ck]ontrol/i;
const DERIVED_FIGURE =
  /target|ziel|goal|limit|threshold|delta|change|slope|trend|\brate\b|\/\s?(min|u\b)|sensitivity|predict|forecast/i;

const columnsWhere = (header: string[], test: (name: string, column: number) => unknown) =>
  [...header.keys()].filter((column) => test(cellAt(header, column), column));

const mayHoldReadings = (name: string) => !OTHER_SUBSTANCE.test(name) && !DERIVED_FIGURE.test(name);

const unitColumns = (header: string[]) => columnsWhere(header, (name) => unitIn(name) && mayHoldReadings(name));

const FIRST_LIBRE_EVENT_TYPE = 4;

/** Record type, historic glucose and scan glucose side by side, and strip glucose further on. */
function libre({ header, body, examples }: Candidate): Layout | undefined {
  const [historic = -1, scan = -1, strip = -1] = unitColumns(header);
  const unitAt = (column: number) => unitIn(cellAt(header, column));
  const unit = unitAt(historic);
  const type = historic - 1;
  if (scan !== historic + 1 || unitAt(scan) !== unit) return undefined;
  if (!columnHolds(examples, type, (cell) => /^\d(\.0)?$/.test(cell))) return undefined;

  // Scans are another signal than the historic values, and would shift the baseline among them.
  const sensor = body.some(({ cells }) => parseValue(cellAt(cells, historic))) ? historic : scan;
  const hasStrips = unitAt(strip) === unit;
  return {
    name: "FreeStyle Libre",
    valueColumn(cells) {
      if (cellAt(cells, sensor)) return sensor;
      // A note with an unquoted comma spills into the strip column.
      const isStrip = hasStrips && cellAt(cells, strip) && Number(cellAt(cells, type)) < FIRST_LIBRE_EVENT_TYPE;
      return isStrip ? strip : undefined;
    },
    unitOf: () => unit,
    nextCellIsEmpty: true,
  };
}

const CLARITY_COLUMNS = { type: 2, value: 7, rate: 11, transmitterTime: 12 };

/** Alerts and calibrations have values too, so the event type decides. */
function clarity({ header, examples }: Candidate): Layout | undefined {
  const keyword = (cells: string[], column: number) =>
    cellAt(cells, column).normalize("NFKC").toLowerCase().replace(/\.$/, "");
  const [egvColumn] = columnsWhere(header, (_, column) => examples.some((cells) => keyword(cells, column) === "egv"));
  const isUnedited =
    [CLARITY_COLUMNS.value, CLARITY_COLUMNS.rate].every((column) => unitIn(cellAt(header, column))) &&
    /\/\s?(min|мин)/i.test(cellAt(header, CLARITY_COLUMNS.rate));
  const [value] = [...unitColumns(header), ...columnsWhere(header, (name) => GLUCOSE.test(name))];
  if (value === undefined || (egvColumn === undefined && !isUnedited)) return undefined;

  // Some Spanish files translate EGV. Only the sensor's own rows have both a value and a transmitter time.
  const type = egvColumn ?? CLARITY_COLUMNS.type;
  const sensorRow = examples.find((cells) => cellAt(cells, value) && cellAt(cells, CLARITY_COLUMNS.transmitterTime));
  const readingType = egvColumn === undefined && sensorRow ? keyword(sensorRow, type) : "egv";
  const unit = unitIn(cellAt(header, value));
  return {
    name: "Dexcom Clarity",
    valueColumn: (cells) => (keyword(cells, type) === readingType ? value : undefined),
    unitOf: () => unit,
    nextCellIsEmpty: isUnedited,
    wordsAreOffScale: true,
  };
}

/** One glucose column, with the unit in its header, in a column of its own, in each value or nowhere. */
function plain(candidate: Candidate): Layout | undefined {
  const { header, examples } = candidate;
  const someCell = (column: number, test: (cell: string) => boolean) =>
    examples.some((cells) => test(cellAt(cells, column)));
  const [unitColumn = -1] = columnsWhere(header, (_, column) => someCell(column, isUnit));
  const value = glucoseColumn(candidate, unitColumn);
  if (value === undefined) return undefined;

  const name = cellAt(header, value);
  const headerUnit = unitIn(name);
  const rowUnit = (cells: string[]) => (unitColumn < 0 ? undefined : unitIn(cellAt(cells, unitColumn)));

  // A logbook may keep carbohydrates, insulin and ketones in the same column, told apart by unit or type.
  const types = columnsWhere(header, (name) => /typ|kind|categor/i.test(name) && !/food|meal/i.test(name));
  const namesGlucose = GLUCOSE.test(name)
    ? []
    : types.filter((column) => someCell(column, (cell) => GLUCOSE.test(cell)));
  const controlMarks = columnsWhere(header, (name) => /[ck]ontrol/i.test(name));
  const isReading = (cells: string[]) =>
    cellAt(cells, value) &&
    (headerUnit ?? rowUnit(cells) ?? !cellAt(cells, unitColumn)) &&
    namesGlucose.every((column) => GLUCOSE.test(cellAt(cells, column))) &&
    !types.some((column) => OTHER_SUBSTANCE.test(cellAt(cells, column))) &&
    !controlMarks.some((column) => /^(x|yes|true)$/i.test(cellAt(cells, column)));
  return {
    name: "Table of readings",
    valueColumn: (cells) => (isReading(cells) ? value : undefined),
    unitOf: (cells) => headerUnit ?? rowUnit(cells),
  };
}

/** A sensor fills its column at least this many times as often as finger pricks fill theirs. */
const SENSOR_LEAD = 5;

function glucoseColumn({ header, examples }: Candidate, unitColumn: number) {
  const numbersIn = (column: number) => examples.filter((cells) => parseValue(cellAt(cells, column))).length;
  const withUnit = unitColumns(header);
  const numeric = columnsWhere(header, (name, column) => mayHoldReadings(name) && numbersIn(column) > 0);
  const named = (pattern: RegExp) => (column: number) => pattern.test(cellAt(header, column));
  const candidates = [
    withUnit.filter(named(GLUCOSE)),
    withUnit,
    numeric.filter(named(GLUCOSE)).filter((column) => !named(/(?<![a-z])id\b/i)(column)),
    numeric.filter((column) => columnHolds(examples, column, (cell) => parseValue(cell)?.unit)),
    numeric.filter(named(ANY_VALUE)),
    numeric.filter((column) => column === unitColumn - 1),
  ].find((columns) => columns.length > 0);
  if (!candidates) return undefined;

  // Columns in two units hold the same readings. Two well-filled columns in one unit do not.
  const [fullest = -1, ...others] = candidates.sort((a, b) => numbersIn(b) - numbersIn(a));
  const name = cellAt(header, fullest);
  const rival = others.find(
    (column) => unitIn(cellAt(header, column)) === unitIn(name) && numbersIn(column) * SENSOR_LEAD > numbersIn(fullest),
  );
  if (rival === undefined) return fullest;
  throw new Refusal(
    `This file has several glucose columns, such as ${quote(name)} and ${quote(cellAt(header, rival))}. Delete all but one and save it as CSV.`,
  );
}

export const recogniseLayout = (candidate: Candidate) => libre(candidate) ?? clarity(candidate) ?? plain(candidate);
