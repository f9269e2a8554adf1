import * as m from "#messages";
import { memoize } from "../../memoize";
import type { Unit } from "../../schema/units";
import { quote } from "../../tables/importError";
import { refuseTooManySources } from "../../tables/limits";
import type { OnProgress, SkippedRow } from "../../tables/result";
import { cellAt, looksLikeRow, type Row } from "../../tables/rows";
import { isClock, type Timestamp } from "../../tables/timestamps";
import { MINUTE_MS } from "../../time/calendar";
import { looksLikeHeader } from "./frame";
import type { Table } from "./table";
import { parseValue } from "./values";
import type { RowZone } from "./zoneColumn";

/** A row that is meant as a reading, before its date order, zone and unit are applied. */
export interface Entry extends Timestamp {
  line: number;
  timeText: string;
  /** From a column of zones. */
  zone?: RowZone;
  valueText: string;
  /** Undefined if the value is not a number. */
  amount: number | undefined;
  unit: Unit | undefined;
}

export function unreadableTime(text: string) {
  if (!text.trim()) return m.import_row_no_time();
  return isClock(text.trim())
    ? m.import_row_no_date({ cell: quote(text) })
    : m.import_row_unreadable_time({ cell: quote(text) });
}

const ROWS_PER_PROGRESS = 5000;

export interface Series {
  entries: Entry[];
  skipped: SkippedRow[];
  /** The rows that gave these. A row can give several. */
  rowCount: number;
}

/** The rows that are meant as readings, by the name of their source. That is empty if the table has no column for it. */
export function collectEntries(table: Table, onProgress?: OnProgress) {
  const { body, layout, time, zone, delays } = table;
  const sources = new Map<string, Series>();
  const seriesNamed = memoize((name: string) => {
    const series: Series = { entries: [], skipped: [], rowCount: 0 };
    refuseTooManySources(sources.set(name, series).size);
    return series;
  });
  function takeRow(cells: string[]) {
    const series = seriesNamed(layout.sourceColumn === undefined ? "" : cellAt(cells, layout.sourceColumn));
    series.rowCount += 1;
    return series;
  }

  for (let index = 0; index < body.count; index += 1) {
    if (index % ROWS_PER_PROGRESS === 0) onProgress?.(index / body.count);
    const row = body.at(index);
    const { line, cells } = row;
    if (cells.length === 1 && looksLikeRow(cellAt(cells, 0))) {
      takeRow(cells).skipped.push({
        line,
        reason: m.import_row_other_separators({ row: quote(cellAt(cells, 0)) }),
      });
      continue;
    }
    const ownColumn = layout.valueColumn(cells);
    const isOtherKind = ownColumn === undefined && cellAt(cells, layout.soleColumn?.index ?? -1) !== "";
    const values = delays?.valuesIn(cells) ?? (ownColumn === undefined ? [] : [{ column: ownColumn, delayMin: 0 }]);
    if (isOtherKind || values.length === 0) continue;
    const timeText = time.textOf(cells);
    // With no digit in its time, and none in its value, a row is a heading of some kind and not a spoilt reading.
    if (!/\p{N}/u.test(timeText) && (looksLikeHeader(cells) || !/\p{N}/u.test(cellAt(cells, ownColumn ?? -1))))
      continue;

    const timestamp = time.parse(timeText);
    const { entries, skipped } = takeRow(cells);
    if (!timestamp) {
      skipped.push({ line, reason: unreadableTime(timeText) });
      continue;
    }
    const { date, offsetMin } = timestamp;
    for (const { column, delayMin } of values) {
      const valueText = wholeValue(table, row, column);
      if (valueText === undefined) skipped.push({ line, reason: splitByComma(cells, column) });
      else if (Number.isNaN(delayMin)) skipped.push({ line, reason: m.import_row_no_minutes() });
      else {
        const value = parseValue(valueText);
        const clockMs = timestamp.clockMs + Math.round(delayMin * MINUTE_MS);
        const unit = value?.unit ?? layout.unitOf(cells);
        const amount = value ? value.amount * (value.unit ? 1 : (layout.factorOf?.(cells) ?? 1)) : undefined;
        entries.push({ line, timeText, date, clockMs, offsetMin, zone: zone?.zoneOf(cells), valueText, amount, unit });
      }
    }
  }
  return sources;
}

const maySplitAt = (cells: string[], column: number) =>
  /^\d{1,3}$/.test(cellAt(cells, column)) && /^\d+$/.test(cellAt(cells, column + 1));

/** A number that fell into two cells moves all later ones, so the columns before the value count too. */
const firstSplit = (cells: string[], column: number) =>
  cells.findIndex((_, at) => at <= column && maySplitAt(cells, at));

/** Between commas, 5,4 without quotes falls into two cells. Joins them again, or returns nothing where that is a guess. */
function wholeValue({ body, header, layout }: Table, { cells, width }: Row, column: number) {
  const value = cellAt(cells, column);
  if (body.delimiter !== "," || header.length === 0) return value;
  const joined = () => `${value},${cellAt(cells, column + 1)}`;
  if (layout.nextCellIsEmpty) return maySplitAt(cells, column) ? joined() : value;
  if (width <= header.length) return value;

  const split = firstSplit(cells, column);
  if (split === column && column === header.length - 1) return joined();
  // An empty last cell may be a mere trailing comma. It is taken for one, unless a value in mmol/L would lose its decimals.
  const isTooLong =
    cellAt(cells, header.length) !== "" || (maySplitAt(cells, column) && layout.unitOf(cells) !== "mgdl");
  return split >= 0 && isTooLong ? undefined : value;
}

function splitByComma(cells: string[], column: number) {
  const split = firstSplit(cells, column);
  return m.import_row_split_number({ cells: quote(cells.slice(split, split + 2).join(",")) });
}
