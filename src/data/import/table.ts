import { recogniseLayout, type Layout } from "./layouts";
import { quote, Refusal } from "./refusal";
import { cellAt, splitRows, type Row } from "./rows";
import { findTimeColumns, type TimeColumns } from "./timeColumns";
import { isDate, parseNumericTime, parseTimestamp } from "./timestamps";
import { isUnit, parseValue } from "./values";

export interface Table {
  delimiter: string;
  header: string[];
  /** The rows below the header. */
  body: Row[];
  /** All rows of the file, empty ones included. */
  rowCount: number;
  time: TimeColumns;
  layout: Layout;
}

const DELIMITERS = ["\t", ";", ",", "|"];
const START_CHARACTERS = 30_000;
const START_ROWS = 100;
const EXAMPLE_ROWS = 200;
const MAX_COLUMNS = 100;
const MAX_HEADERS_TRIED = 10;

const holdsDate = (cell: string) => parseTimestamp(cell) !== null || isDate(cell) || parseNumericTime(cell) !== null;
const filledCells = (cells: string[]) =>
  cells
    .slice(0, MAX_COLUMNS)
    .map((_, column) => cellAt(cells, column))
    .filter(Boolean);

/** Two or more names, and no date or number. */
export function looksLikeHeader(cells: string[]) {
  const filled = filledCells(cells);
  return filled.length > 1 && !filled.some((cell) => parseValue(cell) ?? holdsDate(cell));
}

const looksLikeData = ({ cells, width }: Row) => width > 1 && filledCells(cells).some(holdsDate);

/** Titles and decimal commas mislead a count of separators. The right one is that which sets the dates free. */
function chooseDelimiter(text: string) {
  const start = text.slice(0, START_CHARACTERS);
  const scores = DELIMITERS.map((delimiter) => {
    const rows = start.includes(delimiter) ? splitRows(start, delimiter).rows.slice(0, START_ROWS) : [];
    return rows.filter(looksLikeData).length + rows.filter(({ width }) => width > 1).length / 1000;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ",";
}

function examplesOf(body: Row[]) {
  const step = Math.ceil(body.length / EXAMPLE_ROWS);
  // The first rows always count, so that a step cannot miss a kind of row that alternates with others.
  return body.filter((_, index) => index < 20 || index % step === 0).map(({ cells }) => cells);
}

/** Finds the header, below any titles, and what its columns hold. */
export function findTable(fileText: string, onProgress?: (fraction: number) => void): Table {
  const text = fileText
    .replace(/^\uFEFF+/, "")
    .replaceAll("\r\n", "\n")
    .replaceAll("\r", "\n");
  const delimiter = chooseDelimiter(text);
  const { rows, emptyLines } = splitRows(text, delimiter, onProgress);

  let refusal: string | undefined;
  for (const index of likelyHeaders(rows.slice(0, START_ROWS)).slice(0, MAX_HEADERS_TRIED)) {
    const { header, body } = splitAtHeader(rows, index);
    const layout = recogniseLayout({ header, body, examples: examplesOf(body) });
    if (!layout) continue;
    const readings = body.filter(({ cells }) => layout.valueColumn(cells) !== undefined);
    const time = findTimeColumns(header, examplesOf(readings));
    if (time) return { delimiter, header, body, rowCount: rows.length + emptyLines, time, layout };
    refusal ??= readings[0] ? noTimes(readings[0]) : NO_READINGS;
  }
  throw new Refusal(refusal ?? (rows.length === 0 ? EMPTY : NO_GLUCOSE_COLUMN));
}

/** A row of units right below the names is part of the header. */
function splitAtHeader(rows: Row[], index: number) {
  const { cells = [], width = 0 } = rows[index] ?? {};
  const names = Array.from({ length: Math.min(width, MAX_COLUMNS) }, (_, column) => cellAt(cells, column));
  const below = rows[index + 1]?.cells ?? [];
  if (!filledCells(below).some(isUnit) || /\d/.test(below.join()))
    return { header: names, body: rows.slice(index + 1) };
  return { header: names.map((name, column) => `${name} ${cellAt(below, column)}`), body: rows.slice(index + 2) };
}

/** The rows that look like a header. Titles can too, so those that dated numbers follow come first. */
function likelyHeaders(rows: Row[]) {
  const headers: { index: number; hasData: boolean }[] = [];
  rows.forEach((row, index) => {
    const latest = headers.at(-1);
    if (looksLikeHeader(row.cells)) headers.push({ index, hasData: false });
    else if (latest) latest.hasData ||= looksLikeData(row) && filledCells(row.cells).some(parseValue);
  });
  return headers.sort((a, b) => Number(b.hasData) - Number(a.hasData)).map(({ index }) => index);
}

const EMPTY = "This file is empty, so it has no glucose readings. Export it again.";
const NO_GLUCOSE_COLUMN =
  "Found no glucose readings: no column is headed as glucose. Choose the CSV export of your sensor or meter app, or give your own file a header row such as “Time,Glucose (mg/dL)”.";

const NO_READINGS = "This file has no glucose readings in it. Export a period in which you measured.";

const noTimes = ({ line, cells }: Row) =>
  `Found no glucose readings with a date and a time of day. Line ${line} reads ${quote(filledCells(cells).join(", "))}. Write times like 2026-03-13 08:15, or export the file again.`;
