import Papa from "papaparse";
import { Refusal } from "./refusal";

export interface Row {
  line: number;
  /** May lack the empty cells at the end. */
  cells: string[];
  /** The number of cells as written. */
  width: number;
}

export interface Rows {
  /** Without the empty lines. */
  rows: Row[];
  emptyLines: number;
}

/** More than the shortest readings could fill within the size limit. Millions of tiny rows would exhaust a phone. */
const MAX_LINES = 500_000;
const LINES_PER_PROGRESS = 2000;

export function cellAt(cells: string[], column: number) {
  const cell = cells[column]?.trim();
  if (!cell) return "";
  // Quotes stay in a cell if a space precedes them, or the = that stops a spreadsheet from converting it.
  return cell.endsWith('"') ? cell.replace(/^=?"(.*)"$/, "$1").trim() : cell;
}

/** Whether a third of a column's filled cells pass the test. That leaves room for many bad rows. */
export function columnHolds(examples: string[][], column: number, test: (cell: string) => unknown) {
  const filled = examples.map((cells) => cellAt(cells, column)).filter(Boolean);
  return filled.length > 0 && filled.filter((cell) => test(cell)).length >= filled.length / 3;
}

/** Whether an unsplit line has a date, a time and a separator. */
export function looksLikeRow(line: string) {
  const start = line.slice(0, 200);
  return /[,;\t|]/.test(start) && /(\d[-/.]\w+[-/.]\d|\b20\d\d\b).*\d:\d\d/.test(start);
}

const hasOddQuotes = (line: string) => line.includes('"') && line.split('"').length % 2 === 0;

/** Splits text whose lines end in `\n`. It goes line by line, so that a stray quote cannot swallow the rows below it. */
export function splitRows(text: string, delimiter: string, onProgress?: (fraction: number) => void): Rows {
  const lines = text.split("\n");
  if (lines.at(-1) === "") lines.pop();
  if (lines.length > MAX_LINES)
    throw new Refusal("This file has too many lines to be a glucose export. Choose another file.");
  const parser = new Papa.Parser({ delimiter, newline: "\n" });
  const parse = (record: string) => parser.parse(record, 0, false) as Papa.ParseResult<string[]>;

  /** The index of the line that closes a quoted cell opened at `first`, or `first` if none properly does. */
  function lastLineOfRow(first: number) {
    if (!hasOddQuotes(lines[first] ?? "")) return first;
    for (let last = first + 1; last < lines.length && !looksLikeRow(lines[last] ?? ""); last += 1) {
      if (!hasOddQuotes(lines[last] ?? "")) continue;
      const { data, errors } = parse(lines.slice(first, last + 1).join("\n"));
      return data.length === 1 && errors.length === 0 ? last : first;
    }
    return first;
  }

  function toRow(line: number, record: string): Row {
    // Most cells of a sensor's row are empty ones at its end. Leaving them out halves time and memory.
    let end = record.length;
    while (record[end - 1] === delimiter) end -= 1;
    const filled = record.slice(0, end);
    let cells = filled.includes('"') ? (parse(filled).data[0] ?? []) : filled.split(delimiter);
    // A spreadsheet that expects another separator takes a whole row for one cell, and saves it in quotes.
    if (cells.length === 1 && cells[0]?.includes(delimiter)) cells = parse(cells[0]).data[0] ?? [];
    return { line, cells, width: cells.length + record.length - end };
  }

  const rows: Row[] = [];
  let emptyLines = 0;
  for (let first = 0; first < lines.length; first += 1) {
    const last = lastLineOfRow(first);
    const record = last === first ? lines[first] : lines.slice(first, last + 1).join("\n");
    if (record) rows.push(toRow(first + 1, record));
    else emptyLines += 1;
    if (first % LINES_PER_PROGRESS === 0) onProgress?.(first / lines.length);
    first = last;
  }
  return { rows, emptyLines };
}
