import Papa from "papaparse";
import { refuseTooManyRows } from "./limits";

export interface Row {
  line: number;
  /** May lack the empty cells at the end. */
  cells: string[];
  /** The number of cells as written. */
  width: number;
}

/** A row is split into cells each time it is asked for, so that a long file's cells are never all in memory. */
export interface Rows {
  count: number;
  at(index: number): Row;
  /** The row before it is split, for a quick look. */
  textAt(index: number): string;
  /** What separates the cells, if the rows come from text. */
  delimiter?: string;
}

export const rowsFrom = (rows: Rows, start: number): Rows => ({
  ...rows,
  count: Math.max(0, rows.count - start),
  at: (index) => rows.at(start + index),
  textAt: (index) => rows.textAt(start + index),
});

export const firstRows = (rows: Rows, count: number) =>
  Array.from({ length: Math.min(count, rows.count) }, (_, index) => rows.at(index));

export function findRow(rows: Rows, test: (cells: string[]) => unknown) {
  for (let index = 0; index < rows.count; index += 1) if (test(rows.at(index).cells)) return index;
  return undefined;
}

export function cellAt(cells: string[], column: number) {
  const cell = cells[column]?.trim();
  if (!cell) return "";
  // Quotes stay in a cell if a space precedes them, or the = that stops a spreadsheet from converting it.
  return cell.endsWith('"') ? cell.replace(/^=?"(.*)"$/, "$1").trim() : cell;
}

/** Whether an unsplit line has a date, a time and a separator. */
export function looksLikeRow(line: string) {
  const start = line.slice(0, 200);
  return /[,;\t|]/.test(start) && /(\d[-/.]\w+[-/.]\d|\b20\d\d\b).*\d:\d\d/.test(start);
}

function hasOddQuotes(line: string) {
  let isOdd = false;
  for (let at = line.indexOf('"'); at >= 0; at = line.indexOf('"', at + 1)) isOdd = !isOdd;
  return isOdd;
}

function splitLines(text: string) {
  const starts = [0];
  const lineEnd = /\r\n?|\n/g;
  while (lineEnd.test(text)) refuseTooManyRows(starts.push(lineEnd.lastIndex) - 1);
  if (starts.at(-1) !== text.length) starts.push(text.length);

  /** The text from line `first` to line `last`, without the final line end. */
  function between(first: number, last: number) {
    const start = starts[first] ?? 0;
    let end = starts[last + 1] ?? 0;
    while (end > start && (text[end - 1] === "\n" || text[end - 1] === "\r")) end -= 1;
    return text.slice(start, end);
  }
  return { count: starts.length - 1, between };
}

/** Goes line by line, so that a stray quote cannot swallow the rows below it. */
export function splitRows(text: string, delimiter: string): Rows {
  const lines = splitLines(text);
  const parser = new Papa.Parser({ delimiter, newline: "\n" });
  const parse = (record: string) => parser.parse(record, 0, false) as Papa.ParseResult<string[]>;

  /** The index of the line that closes a quoted cell opened at `first`, or `first` if none properly does. */
  function lastLineOfRow(first: number) {
    if (!hasOddQuotes(lines.between(first, first))) return first;
    for (let last = first + 1; last < lines.count; last += 1) {
      const line = lines.between(last, last);
      if (looksLikeRow(line)) break;
      if (!hasOddQuotes(line)) continue;
      const { data, errors } = parse(lines.between(first, last));
      return data.length === 1 && errors.length === 0 ? last : first;
    }
    return first;
  }

  const firstLines: number[] = [];
  for (let first = 0; first < lines.count; first = lastLineOfRow(first) + 1) firstLines.push(first);

  const textAt = (index: number) =>
    lines.between(firstLines[index] ?? lines.count, (firstLines[index + 1] ?? lines.count) - 1);

  function at(index: number): Row {
    const record = textAt(index);
    // Most cells of a sensor's row are empty ones at its end. Leaving them out halves the time.
    let end = record.length;
    while (record[end - 1] === delimiter) end -= 1;
    const filled = record.slice(0, end);
    let cells = filled.includes('"') ? (parse(filled).data[0] ?? []) : filled.split(delimiter);
    // A spreadsheet that expects another separator takes a whole row for one cell, and saves it in quotes.
    if (cells.length === 1 && cells[0]?.includes(delimiter)) cells = parse(cells[0]).data[0] ?? [];
    return { line: (firstLines[index] ?? lines.count) + 1, cells, width: cells.length + record.length - end };
  }
  return { count: firstLines.length, at, textAt, delimiter };
}
