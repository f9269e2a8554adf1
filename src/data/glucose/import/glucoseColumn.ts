import { MAX_MGDL, toMgdl } from "../../schema/units";
import { holds, type Column } from "../../tables/columns";
import { cellAt } from "../../tables/rows";
import type { Frame } from "./frame";
import { isUnit, parseValue, unitIn } from "./values";
import {
  ANY_VALUE,
  DERIVED_FIGURE,
  GLUCOSE,
  NO_READING,
  OFFSET,
  OTHER_QUANTITY,
  OTHER_SUBSTANCE,
  OTHER_UNIT,
  ROW_KIND,
  SENSOR,
  SUMMARY,
  ZONE,
} from "./words";

export const mayHoldReadings = (name: string) =>
  ![OTHER_SUBSTANCE, DERIVED_FIGURE, ZONE, OFFSET].some((words) => words.test(name)) &&
  (unitIn(name) !== undefined || !OTHER_UNIT.test(name)) &&
  (GLUCOSE.test(name) || !OTHER_QUANTITY.test(name));

/** The columns whose header has a glucose unit. */
export const unitColumns = (columns: Column[]) => columns.filter(({ name }) => unitIn(name) && mayHoldReadings(name));

/** The column whose cells give the unit of each row's value. */
export const findUnitColumn = (columns: Column[]) =>
  columns.find(({ name, cells }) => !OTHER_SUBSTANCE.test(name) && cells.some(isUnit));

export const isGlucoseKind = (cell: string) => GLUCOSE.test(cell) && !NO_READING.test(cell) && mayHoldReadings(cell);

/** The columns that say of some rows that they are glucose readings. */
export const glucoseKindColumns = (columns: Column[]) =>
  columns.filter(({ name, cells }) => ROW_KIND.test(name) && cells.some(isGlucoseKind));

/** In any unit, and with room for values off the scale. */
const couldBeGlucose = (cell: string) => {
  const amount = parseValue(cell)?.amount ?? 0;
  return amount > 0.2 && amount <= 2 * MAX_MGDL;
};

/** The columns of numbers that nothing marks as something other than glucose. */
export const possibleColumns = (columns: Column[]) =>
  columns.filter(({ name, cells }) => mayHoldReadings(name) && cells.some(couldBeGlucose));

/** The columns whose header says glucose. Beside one that also names its unit, those without a unit are something else. */
export function headedColumns(columns: Column[]) {
  const withUnit = unitColumns(columns);
  if (withUnit.some(({ name }) => GLUCOSE.test(name))) return withUnit;
  const named = possibleColumns(columns).filter(({ name }) => GLUCOSE.test(name));
  return columns.filter((column) => withUnit.includes(column) || named.includes(column));
}

/** The columns that the file itself marks as glucose, by their header, their cells, or a column of units or kinds. */
export function markedColumns({ columns }: Frame) {
  const headed = headedColumns(columns);
  if (headed.length > 0) return headed;

  const possible = possibleColumns(columns);
  const byCells = possible.filter((column) => holds(column, (cell) => parseValue(cell)?.unit));
  if (byCells.length > 0) return byCells;

  if (!findUnitColumn(columns) && glucoseKindColumns(columns).length === 0) return [];
  const values = possible.filter(({ name }) => ANY_VALUE.test(name));
  return values.length > 0 ? values : possible;
}

/** A sensor fills its column at least this many times as often as finger pricks fill theirs. */
const SENSOR_LEAD = 5;
/** A value in mmol/L is rounded to 0.1, which is 1.8 mg/dL, and makers convert with 18 or with 18.016. */
const SAME_WITHIN_MGDL = 2;

/** The one column of readings among those marked, or undefined if the file leaves that open. */
export function settleColumn({ examples }: Frame, marked: Column[]) {
  const [fullest, ...others] = marked.toSorted((a, b) => b.cells.length - a.cells.length);
  if (!fullest || SUMMARY.test(fullest.name)) return undefined;

  const mgdlIn = (cells: string[], { index, name }: Column) =>
    toMgdl(parseValue(cellAt(cells, index))?.amount ?? NaN, unitIn(name) ?? "mgdl");
  const addsNothing = (other: Column) =>
    examples.every((cells) => {
      const valueMgdl = mgdlIn(cells, other);
      return Number.isNaN(valueMgdl) || Math.abs(valueMgdl - mgdlIn(cells, fullest)) <= SAME_WITHIN_MGDL;
    });
  const isOccasional = ({ cells }: Column) =>
    SENSOR.test(fullest.name) && cells.length * SENSOR_LEAD <= fullest.cells.length;
  return others.every((other) => addsNothing(other) || isOccasional(other)) ? fullest : undefined;
}
