import * as m from "#messages";
import { holds, type Column } from "../../tables/columns";
import { cellAt } from "../../tables/rows";
import type { Frame } from "./frame";
import { findUnitColumn, glucoseKindColumns, isGlucoseKind } from "./glucoseColumn";
import type { Layout } from "./layouts";
import { factorOf, parseValue, unitIn } from "./values";
import {
  AFTER,
  BEFORE,
  FREE_TEXT,
  GLUCOSE,
  LEFT_OUT,
  NO_READING,
  NO_READING_TAG,
  OTHER_QUANTITY,
  OTHER_SUBSTANCE,
  OTHER_UNIT_CELL,
  PERSON,
  ROW_KIND,
  SENSOR_AS_SENT,
  WRITING_APP,
} from "./words";

/** A column with more different words than this holds notes, not kinds of row. */
const MAX_KINDS = 30;
const MAX_MMOL = 35;

/** "Insulin" is, and "Before insulin" is not. */
const isOtherQuantity = (cell: string) =>
  OTHER_QUANTITY.test(cell) && ![GLUCOSE, BEFORE, AFTER].some((words) => words.test(cell));

/**
 * A column that sorts the values into kinds, of which only the patient can say which is glucose. Where all values have
 * a glucose unit, its header is no sign: "sensor" and "scan" are kinds too.
 */
function unknownKindColumn({ columns, examples }: Frame, value: Column, hasUnits: boolean) {
  const valued = examples.filter((cells) => cellAt(cells, value.index));
  const namesQuantity = (cell: string) =>
    OTHER_SUBSTANCE.test(cell) || isOtherQuantity(cell) || (!hasUnits && isGlucoseKind(cell));
  return columns.find(({ index, name }) => {
    const kinds = [...new Set(valued.map((cells) => cellAt(cells, index)))];
    const isOfKinds = ROW_KIND.test(name)
      ? !hasUnits || kinds.some(isOtherQuantity)
      : !FREE_TEXT.test(name) && !kinds.includes("") && kinds.some(namesQuantity);
    return isOfKinds && kinds.length > 1 && kinds.length <= MAX_KINDS;
  });
}

/** A column of a few names or numbers, each in several rows, as when two people share a meter. */
function namesPeople({ name, cells }: Column) {
  const count = new Set(cells).size;
  return PERSON.test(name) && count > 1 && count <= Math.min(MAX_KINDS, cells.length / 2);
}

/** One glucose column, with the unit in its header, in a column of its own, in each value or nowhere. */
export function plainLayout(frame: Frame, value: Column): Layout {
  const { header, columns } = frame;
  const isSamsung = header.includes("time_offset") && header.includes("start_time") && value.name === "glucose";
  // A logbook may keep steps, carbohydrates, insulin and ketones in the same column, told apart by unit or kind.
  const isShared = !GLUCOSE.test(value.name);
  const otherUnits = isShared
    ? columns.find((column) => holds(column, (cell) => OTHER_UNIT_CELL.test(cell)))
    : undefined;
  const unitColumn = (findUnitColumn(columns) ?? otherUnits)?.index ?? -1;
  const rowUnit = (cells: string[]) => (unitColumn < 0 ? undefined : unitIn(cellAt(cells, unitColumn)));
  const headerUnit = unitIn(value.name);
  // Samsung Health stores mmol/L, whichever unit it shows.
  const isStoredAsMmol = isSamsung && holds(value, (cell) => (parseValue(cell)?.amount ?? NaN) < MAX_MMOL);

  const hasUnits = headerUnit !== undefined || unitColumn >= 0 || holds(value, (cell) => parseValue(cell)?.unit);
  const glucoseKinds = isShared ? glucoseKindColumns(columns) : [];
  const unknownKinds = isShared && glucoseKinds.length === 0 ? unknownKindColumn(frame, value, hasUnits) : undefined;
  const isOfOneKind = isShared && !hasUnits && !unknownKinds;
  const kinds = columns.filter(({ name }) => ROW_KIND.test(name));
  const flags = columns.filter(({ name }) => LEFT_OUT.test(name));
  const tags = columns.filter(({ cells }) => cells.some((cell) => NO_READING_TAG.test(cell)));
  const isOtherKind = (cell: string) =>
    OTHER_SUBSTANCE.test(cell) || NO_READING.test(cell) || (isOfOneKind && isOtherQuantity(cell));
  const isReading = (cells: string[]) =>
    cellAt(cells, value.index) &&
    (headerUnit ?? rowUnit(cells) ?? !cellAt(cells, unitColumn)) &&
    (glucoseKinds.length === 0 || glucoseKinds.some(({ index }) => isGlucoseKind(cellAt(cells, index)))) &&
    !kinds.some(({ index }) => isOtherKind(cellAt(cells, index))) &&
    !flags.some(({ index }) => /^(x|yes|ja|true|1)$/i.test(cellAt(cells, index))) &&
    !tags.some(({ index }) => NO_READING_TAG.test(cellAt(cells, index)));

  return {
    name: isSamsung ? m.import_layout_samsung() : m.import_layout_plain(),
    valueColumn: (cells) => (isReading(cells) ? value.index : undefined),
    soleColumn: value,
    unitOf: (cells) => headerUnit ?? rowUnit(cells) ?? (isStoredAsMmol ? "mmol" : undefined),
    factorOf: (cells) => factorOf(headerUnit ? value.name : cellAt(cells, unitColumn)),
    sourceColumn: (unknownKinds ?? columns.find(({ name }) => WRITING_APP.test(name)) ?? columns.find(namesPeople))
      ?.index,
    hasErrorCodes: SENSOR_AS_SENT.test(value.name),
    timesAreUtc: isSamsung,
  };
}
