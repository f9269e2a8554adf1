import { holds, type Column, type Frame } from "./frame";
import { findUnitColumn, glucoseKindColumns, isGlucoseKind } from "./glucoseColumn";
import type { Layout } from "./layouts";
import { cellAt } from "./rows";
import { factorOf, parseValue, unitIn } from "./values";
import { FREE_TEXT, GLUCOSE, NO_READING, OTHER_SUBSTANCE, ROW_KIND, SENSOR_AS_SENT, WRITING_APP } from "./words";

/** A column with more different words than this holds notes, not kinds of row. */
const MAX_KINDS = 30;
const MAX_MMOL = 35;

/**
 * A column that sorts the values into kinds, of which only the patient can say which is glucose. Where all values have
 * a glucose unit, its header is no sign: "sensor" and "scan" are kinds too.
 */
function unknownKindColumn({ columns, examples }: Frame, value: Column, hasUnits: boolean) {
  const valued = examples.filter((cells) => cellAt(cells, value.index));
  const namesQuantity = (cell: string) => OTHER_SUBSTANCE.test(cell) || (!hasUnits && isGlucoseKind(cell));
  return columns.find(({ index, name }) => {
    const kinds = [...new Set(valued.map((cells) => cellAt(cells, index)))];
    const isOfKinds = ROW_KIND.test(name)
      ? !hasUnits
      : !FREE_TEXT.test(name) && !kinds.includes("") && kinds.some(namesQuantity);
    return isOfKinds && kinds.length > 1 && kinds.length <= MAX_KINDS;
  });
}

/** One glucose column, with the unit in its header, in a column of its own, in each value or nowhere. */
export function plainLayout(frame: Frame, value: Column): Layout {
  const { header, columns } = frame;
  const isSamsung = header.includes("time_offset") && header.includes("start_time") && value.name === "glucose";
  const unitColumn = findUnitColumn(columns)?.index ?? -1;
  const rowUnit = (cells: string[]) => (unitColumn < 0 ? undefined : unitIn(cellAt(cells, unitColumn)));
  const headerUnit = unitIn(value.name);
  // Samsung Health stores mmol/L, whichever unit it shows.
  const isStoredAsMmol = isSamsung && holds(value, (cell) => (parseValue(cell)?.amount ?? NaN) < MAX_MMOL);

  // A logbook may keep steps, carbohydrates, insulin and ketones in the same column, told apart by unit or kind.
  const isShared = !GLUCOSE.test(value.name);
  const glucoseKinds = isShared ? glucoseKindColumns(columns) : [];
  const kinds = columns.filter(({ name }) => ROW_KIND.test(name));
  const controlMarks = columns.filter(({ name }) => /[ck]ontrol/i.test(name));
  const isOtherKind = (cell: string) => OTHER_SUBSTANCE.test(cell) || NO_READING.test(cell);
  const isReading = (cells: string[]) =>
    cellAt(cells, value.index) &&
    (headerUnit ?? rowUnit(cells) ?? !cellAt(cells, unitColumn)) &&
    (glucoseKinds.length === 0 || glucoseKinds.some(({ index }) => isGlucoseKind(cellAt(cells, index)))) &&
    !kinds.some(({ index }) => isOtherKind(cellAt(cells, index))) &&
    !controlMarks.some(({ index }) => /^(x|yes|true)$/i.test(cellAt(cells, index)));

  const hasUnits = headerUnit !== undefined || unitColumn >= 0 || holds(value, (cell) => parseValue(cell)?.unit);
  const unknownKinds = isShared && glucoseKinds.length === 0 ? unknownKindColumn(frame, value, hasUnits) : undefined;
  return {
    name: isSamsung ? "Samsung Health" : "Table of readings",
    valueColumn: (cells) => (isReading(cells) ? value.index : undefined),
    unitOf: (cells) => headerUnit ?? rowUnit(cells) ?? (isStoredAsMmol ? "mmol" : undefined),
    factorOf: (cells) => factorOf(headerUnit ? value.name : cellAt(cells, unitColumn)),
    sourceColumn: (unknownKinds ?? columns.find(({ name }) => WRITING_APP.test(name)))?.index,
    hasErrorCodes: SENSOR_AS_SENT.test(value.name),
    timesAreUtc: isSamsung,
  };
}
