import type { Unit } from "../schema/units";
import { quote, Refusal } from "./refusal";
import type { SkippedRow } from "./result";
import { cellAt, looksLikeRow, type Row } from "./rows";
import { looksLikeHeader, type Table } from "./table";
import type { Timestamp } from "./timestamps";
import { parseValue, unitIn } from "./values";

/** A row that is meant as a reading, before its date order, zone and unit are applied. */
export interface Entry extends Timestamp {
  line: number;
  timeText: string;
  valueText: string;
  /** Undefined if the value is not a number. */
  amount: number | undefined;
  unit: Unit | undefined;
}

export const unreadableTime = (text: string) =>
  text.trim() ? `${quote(text)} is not a date and time.` : "The date and time are missing.";

const namesOf = (cells: string[]) => cells.join("").replace(/[\s"]/g, "").toLowerCase();

export function collectEntries(table: Table) {
  const { header, body, layout, time } = table;
  const entries: Entry[] = [];
  const skipped: SkippedRow[] = [];
  const headerNames = namesOf(header);
  let otherHeaderLine: number | undefined;

  for (const row of body) {
    const { line, cells } = row;
    if (cells.length === 1 && looksLikeRow(cellAt(cells, 0))) {
      skipped.push({ line, reason: `${quote(cellAt(cells, 0))} has other separators than the header.` });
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
    const valueText = wholeValue(table, row, column);
    if (!timestamp) skipped.push({ line, reason: unreadableTime(timeText) });
    else if (valueText === null) skipped.push({ line, reason: splitByComma(cells, column) });
    else {
      const value = parseValue(valueText);
      const { date, clockMs, offsetMin } = timestamp;
      const unit = value?.unit ?? layout.unitOf(cells);
      entries.push({ line, timeText, date, clockMs, offsetMin, valueText, amount: value?.amount, unit });
    }
  }
  return { entries, skipped };
}

/** Between commas, 5,4 without quotes falls into two cells. Joins them again, or returns null where that is a guess. */
function wholeValue({ delimiter, header, layout }: Table, { cells, width }: Row, column: number) {
  const value = cellAt(cells, column);
  const next = cellAt(cells, column + 1);
  if (delimiter !== "," || !/^\d+$/.test(next) || !/^\d+$/.test(value)) return value;
  if (layout.nextCellIsEmpty || column === header.length - 1) return `${value},${next}`;
  // An empty last cell may be a mere trailing comma. In mg/dL, where decimals hardly matter, it is taken for one.
  const isTooLong = layout.unitOf(cells) === "mgdl" ? cellAt(cells, header.length) !== "" : width > header.length;
  return isTooLong ? null : value;
}

const splitByComma = (cells: string[], column: number) =>
  `The row has more cells than the header, so ${quote(cells.slice(column, column + 2).join(","))} may be one number or two.`;
