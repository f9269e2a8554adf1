import type { Unit } from "../schema/units";
import { remember } from "../time/remember";
import { looksLikeHeader } from "./frame";
import { refuseTooManySources } from "./limits";
import { quote, Refusal } from "./refusal";
import type { OnProgress, SkippedRow } from "./result";
import { cellAt, looksLikeRow, type Row } from "./rows";
import type { Table } from "./table";
import type { Timestamp } from "./timestamps";
import { parseValue, unitIn } from "./values";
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

export const unreadableTime = (text: string) =>
  text.trim() ? `${quote(text)} is not a date and time.` : "The date and time are missing.";

const namesOf = (cells: string[]) => cells.join("").replace(/[\s"]/g, "").toLowerCase();

const ROWS_PER_PROGRESS = 5000;

export interface Series {
  entries: Entry[];
  skipped: SkippedRow[];
}

/** The rows that are meant as readings, by the name of their source. That is empty if the table has no column for it. */
export function collectEntries(table: Table, onProgress?: OnProgress) {
  const { header, body, layout, time, zone } = table;
  const sources = new Map<string, Series>();
  const seriesNamed = remember((name: string) => {
    const series: Series = { entries: [], skipped: [] };
    refuseTooManySources(sources.set(name, series).size);
    return series;
  });
  const seriesOf = (cells: string[]) =>
    seriesNamed(layout.sourceColumn === undefined ? "" : cellAt(cells, layout.sourceColumn));
  const headerNames = namesOf(header);
  let otherHeaderLine: number | undefined;

  for (let index = 0; index < body.count; index += 1) {
    if (index % ROWS_PER_PROGRESS === 0) onProgress?.(index / body.count);
    const row = body.at(index);
    const { line, cells } = row;
    if (cells.length === 1 && looksLikeRow(cellAt(cells, 0))) {
      seriesOf(cells).skipped.push({
        line,
        reason: `${quote(cellAt(cells, 0))} has other separators than the header.`,
      });
      continue;
    }
    const column = layout.valueColumn(cells);
    const timeText = time.textOf(cells);
    if (!/\p{N}/u.test(timeText)) {
      const isHeader = looksLikeHeader(cells) && cells.some((cell) => unitIn(cell) && !/\d/.test(cell));
      if (isHeader) otherHeaderLine = namesOf(cells) === headerNames ? undefined : line;
      // With no digit in time or value, a row is a heading of some kind and not a spoilt reading.
      if (isHeader || !/\p{N}/u.test(cellAt(cells, column ?? -1))) continue;
    }
    if (column === undefined) continue;

    const timestamp = time.parse(timeText);
    if (timestamp && otherHeaderLine) {
      throw new Refusal(
        `A second table with other columns starts in line ${otherHeaderLine}. Save each table as a file of its own.`,
      );
    }
    const { entries, skipped } = seriesOf(cells);
    const valueText = wholeValue(table, row, column);
    if (!timestamp) skipped.push({ line, reason: unreadableTime(timeText) });
    else if (valueText === undefined) skipped.push({ line, reason: splitByComma(cells, column) });
    else {
      const value = parseValue(valueText);
      const { date, clockMs, offsetMin } = timestamp;
      const unit = value?.unit ?? layout.unitOf(cells);
      const amount = value ? value.amount * (value.unit ? 1 : (layout.factorOf?.(cells) ?? 1)) : undefined;
      entries.push({ line, timeText, date, clockMs, offsetMin, zone: zone?.zoneOf(cells), valueText, amount, unit });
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
  return `The row has more cells than the header, so ${quote(cells.slice(split, split + 2).join(","))} may be one number or two.`;
}
