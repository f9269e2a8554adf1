import * as m from "#messages";
import type { Unit } from "../../schema/units";
import { holds, type Column } from "../../tables/columns";
import { cellAt, findRow } from "../../tables/rows";
import { parseNumericTime } from "../../tables/timestamps";
import type { Frame } from "./frame";
import { mayHoldReadings, unitColumns } from "./glucoseColumn";
import { parseValue, unitIn } from "./values";
import { GLUCOSE } from "./words";

/** Where a kind of file keeps its glucose values. */
export interface Layout {
  name: string;
  /** The column of a row's value, or undefined if the row is not meant as a reading. */
  valueColumn(cells: string[]): number | undefined;
  /** The column of all values, in a table of no known maker. */
  soleColumn?: Column;
  unitOf(cells: string[]): Unit | undefined;
  /** What a bare number is to be multiplied by to be in that unit. */
  factorOf?(cells: string[]): number;
  /** A column whose cells tell apart several series, of which the patient picks one. */
  sourceColumn?: number;
  /** A reading leaves the cell after its value empty, so digits there are decimals that a comma split off. */
  nextCellIsEmpty?: boolean;
  /** The values are a sensor's as it sent them, so those below its scale are error codes. */
  hasErrorCodes?: boolean;
  /** Times are in UTC, and a zone column only says where the phone was. */
  timesAreUtc?: boolean;
}

const LIBRE_TYPES = { historic: "0", strip: "2", firstEvent: 4 };
const LIBRE_MIN_COLUMNS = 10;

const isRecordType = (column: Column) => holds(column, (cell) => /^\d(\.0)?$/.test(cell));

/** Finds the historic values as those that rows of type 0 have, and no others, so the columns may be in any order. */
function libreByRecordType({ columns, examples }: Frame): Layout | undefined {
  const withUnit = unitColumns(columns);
  if (withUnit.length < 3 || columns.length < LIBRE_MIN_COLUMNS) return undefined;
  const filledIn = (cells: string[]) => withUnit.find(({ index }) => parseValue(cellAt(cells, index)));
  const valued = examples.filter(filledIn);

  for (const type of columns.filter((column) => !unitIn(column.name) && isRecordType(column))) {
    const typeOf = (cells: string[]) => cellAt(cells, type.index).replace(".0", "");
    const isHistoric = (cells: string[]) => typeOf(cells) === LIBRE_TYPES.historic;
    const historic = filledIn(valued.find(isHistoric) ?? []);
    if (
      !historic ||
      valued.some((cells) => /^\d$/.test(typeOf(cells)) && isHistoric(cells) !== (filledIn(cells) === historic))
    )
      continue;
    const unit = unitIn(historic.name);
    return {
      name: m.import_layout_libre(),
      // Scans are another signal than the historic values, and would shift the baseline among them.
      valueColumn(cells) {
        if (cellAt(cells, historic.index)) return historic.index;
        return typeOf(cells) === LIBRE_TYPES.strip
          ? withUnit.find(({ index }) => cellAt(cells, index))?.index
          : undefined;
      },
      unitOf: () => unit,
      nextCellIsEmpty: unitIn(columns[historic.index + 1]?.name ?? "") === unit,
    };
  }
  return undefined;
}

/** For files without a row of type 0: record type, historic and scan glucose side by side, and strip glucose further on. */
function libreByPosition({ columns, body }: Frame): Layout | undefined {
  const [historic, scan, strip] = unitColumns(columns);
  const type = historic && columns[historic.index - 1];
  if (!type || scan?.index !== historic.index + 1 || /scan|strip/i.test(historic.name) || /strip/i.test(scan.name))
    return undefined;
  const unit = unitIn(historic.name);
  if (unitIn(scan.name) !== unit || !isRecordType(type) || columns.length < LIBRE_MIN_COLUMNS) return undefined;

  const hasHistoric = findRow(body, (cells) => parseValue(cellAt(cells, historic.index))) !== undefined;
  const sensor = (hasHistoric ? historic : scan).index;
  const strips = strip && unitIn(strip.name) === unit ? strip.index : -1;
  return {
    name: m.import_layout_libre(),
    valueColumn(cells) {
      if (cellAt(cells, sensor)) return sensor;
      // A note with an unquoted comma spills into the strip column.
      return cellAt(cells, strips) && Number(cellAt(cells, type.index)) < LIBRE_TYPES.firstEvent ? strips : undefined;
    },
    unitOf: () => unit,
    nextCellIsEmpty: true,
  };
}

const CLARITY_COLUMNS = { type: 2, value: 7, rate: 11, transmitterTime: 12 };

/** Alerts and calibrations have values too, so the event type decides. */
function clarity({ header, columns, examples }: Frame): Layout | undefined {
  const keyword = (cell: string) => cell.normalize("NFKC").toLowerCase().replace(/\.$/, "");
  const egvColumn = columns.find(({ cells }) => cells.some((cell) => cell.length < 5 && keyword(cell) === "egv"));
  const isUnedited =
    [CLARITY_COLUMNS.value, CLARITY_COLUMNS.rate].every((column) => unitIn(cellAt(header, column))) &&
    /\/\s?(min|мин)/i.test(cellAt(header, CLARITY_COLUMNS.rate));
  const value = unitColumns(columns)[0] ?? columns.find(({ name }) => GLUCOSE.test(name) && mayHoldReadings(name));
  if (!value || (!egvColumn && !isUnedited)) return undefined;

  // Some Spanish files translate EGV. Only the sensor's own rows have both a value and a transmitter time.
  const typeOf = (cells: string[]) => keyword(cellAt(cells, egvColumn?.index ?? CLARITY_COLUMNS.type));
  const sensorRow = examples.find(
    (cells) => cellAt(cells, value.index) && cellAt(cells, CLARITY_COLUMNS.transmitterTime),
  );
  const readingType = !egvColumn && sensorRow ? typeOf(sensorRow) : "egv";
  const unit = unitIn(value.name);
  return {
    name: m.import_layout_clarity(),
    valueColumn: (cells) => (typeOf(cells) === readingType ? value.index : undefined),
    unitOf: () => unit,
    nextCellIsEmpty: isUnedited,
  };
}

const NIGHTSCOUT_DIRECTION = /^(Flat|(FortyFive|Single|Double)(Up|Down)|NONE|NOT.COMPUTABLE)$/;

/** No header. A row has its time twice, a whole number that is always in mg/dL, and a trend arrow in words. */
function nightscout({ header, columns }: Frame): Layout | undefined {
  const some = (test: (cell: string) => unknown) => columns.filter((column) => holds(column, test));
  if (header.length > 0 || some((cell) => NIGHTSCOUT_DIRECTION.test(cell)).length === 0) return undefined;
  const [value, ...otherNumbers] = some((cell) => /^\d{1,3}(\.0)?$/.test(cell));
  if (!value || otherNumbers.length > 0 || some(parseNumericTime).length === 0) return undefined;
  return {
    name: m.import_layout_nightscout(),
    valueColumn: (cells) => (cellAt(cells, value.index) ? value.index : undefined),
    unitOf: () => "mgdl",
    hasErrorCodes: true,
  };
}

/** The layout of a maker whose files need more than one glucose column to be understood. */
export const makersLayout = (frame: Frame) =>
  libreByRecordType(frame) ?? libreByPosition(frame) ?? clarity(frame) ?? nightscout(frame);
