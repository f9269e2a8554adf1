import { columnsOf, filledCells, findFrame, type Column, type Frame } from "./frame";
import { headedColumns, markedColumns, possibleColumns, settleColumn } from "./glucoseColumn";
import { makersLayout, type Layout } from "./layouts";
import { plainLayout } from "./plainLayout";
import { quote, Refusal, shown } from "./refusal";
import type { Answers, ColumnQuestion } from "./result";
import { cellAt, findRow, firstRows, rowsFrom, type Row, type Rows } from "./rows";
import { settleTime, timeCandidates, type TimeColumns } from "./timeColumns";
import { findZoneColumn, zoneInTitles, type ZoneColumn } from "./zoneColumn";

export interface Table extends Frame {
  layout: Layout;
  valueName: string;
  time: TimeColumns;
  zone: ZoneColumn | undefined;
}

const SHOWN_ROWS = 3;
const SHOWN_COLUMNS = 30;
const ROWS_NEAR_RARE_READING = 1000;

const nameOf = ({ name, index }: Column) => shown(name) || `Column ${index + 1}`;

function startOfTable(header: string[], rows: string[][]) {
  const start = rows.slice(0, SHOWN_ROWS);
  const columns = columnsOf(header, start)
    .filter(({ cells }) => cells.length > 0)
    .slice(0, SHOWN_COLUMNS);
  return {
    names: columns.map(nameOf),
    rows: start.map((cells) => columns.map(({ index }) => shown(cellAt(cells, index)))),
  };
}

function askGlucoseColumn({ header, examples }: Frame, columns: Column[], marked: Column[]): ColumnQuestion {
  const unmarked =
    header.length > 0 ? "No column is headed as single glucose readings." : "This file has no header row.";
  const cause = marked.length > 1 ? "This file has several glucose columns." : unmarked;
  const choices = columns.slice(0, SHOWN_COLUMNS);
  const valued = examples.filter((cells) => choices.some(({ index }) => /\d/.test(cellAt(cells, index))));
  return {
    status: "askGlucoseColumn",
    message: `${cause} Which column holds the glucose readings?`,
    isHeadedAsGlucose: marked.length > 0,
    firstRows: startOfTable(header, valued),
    choices: choices.map((column) => ({
      columns: [column.index],
      name: nameOf(column),
      examples: column.cells.slice(0, SHOWN_ROWS).map((cell) => shown(cell)),
    })),
  };
}

const askTimeColumn = (header: string[], rows: string[][], candidates: TimeColumns[]): ColumnQuestion => ({
  status: "askTimeColumn",
  message: "The dates and times in a row of this file differ. Which column says when a reading was taken?",
  isHeadedAsGlucose: true,
  firstRows: startOfTable(header, rows),
  choices: candidates.map((time) => ({
    columns: time.columns.map(({ index }) => index),
    name: time.columns.map(nameOf).join(" and "),
    examples: rows
      .map((cells) => shown(time.textOf(cells)))
      .filter(Boolean)
      .slice(0, SHOWN_ROWS),
  })),
});

function findLayout(frame: Frame, { glucoseColumn }: Answers): Layout | ColumnQuestion {
  if (glucoseColumn !== undefined) {
    const picked = frame.columns[glucoseColumn];
    if (!picked) throw new Refusal(`This file has no column ${glucoseColumn + 1}.`);
    return plainLayout(frame, picked);
  }
  const makers = makersLayout(frame);
  if (makers) return makers;

  const marked = markedColumns(frame);
  const settled = settleColumn(frame, marked);
  if (settled) return plainLayout(frame, settled);

  const choices = marked.length > 0 ? marked.filter(({ cells }) => cells.length > 0) : possibleColumns(frame.columns);
  if (choices.length === 0) throw new Refusal(marked.length > 0 ? NO_READINGS : NO_GLUCOSE_COLUMN);
  if (timeCandidates(frame.columns).length === 0)
    throw new Refusal(marked.length > 0 ? noTimes(frame.body.at(0)) : NO_GLUCOSE_COLUMN);
  return askGlucoseColumn(frame, choices, marked);
}

/** Finds the header, below any titles, and what its columns hold, or asks. */
export function findTable(rows: Rows, answers: Answers): Table | ColumnQuestion {
  if (findRow(rows, (cells) => cells.some((cell) => cell.trim())) === undefined) throw new Refusal(EMPTY);
  const frame = findFrame(
    rows,
    (frame) => makersLayout(frame) !== undefined || headedColumns(frame.columns).length > 0,
  );
  const layout = findLayout(frame, answers);
  if ("status" in layout) return layout;

  const { header, body, examples } = frame;
  const isReading = (cells: string[]) => layout.valueColumn(cells) !== undefined;
  const firstIndex = findRow(body, isReading);
  if (firstIndex === undefined) throw new Refusal(NO_READINGS);
  const first = body.at(firstIndex);
  // The examples can miss every reading of a meter among the steps and heartbeats of a health app's export.
  const candidateRows = examples.some(isReading)
    ? examples
    : firstRows(rowsFrom(body, firstIndex), ROWS_NEAR_RARE_READING).map(({ cells }) => cells);
  const readingRows = candidateRows.filter(isReading);

  const value = layout.valueColumn(first.cells);
  const columns = columnsOf(header, readingRows).filter(({ index }) => index !== value);
  const candidates = timeCandidates(columns);
  if (candidates.length === 0) throw new Refusal(noTimes(first));
  const picked = answers.timeColumns?.join();
  const time =
    picked === undefined
      ? settleTime(candidates, columns, readingRows)
      : candidates.find((candidate) => candidate.columns.map(({ index }) => index).join() === picked);
  if (!time) return askTimeColumn(header, readingRows, candidates);

  const valueName = nameOf({ index: value ?? 0, name: cellAt(header, value ?? 0), cells: [] });
  return {
    ...frame,
    layout,
    valueName,
    time,
    zone: findZoneColumn(columns, time.columns) ?? zoneInTitles(frame.titles),
  };
}

const EMPTY = "This file is empty, so it has no glucose readings. Export it again.";
const NO_GLUCOSE_COLUMN =
  "Found no glucose readings: no column is headed as glucose or looks like it. Choose the export of your sensor or meter app, or give your own file a header row such as “Time,Glucose (mg/dL)”.";

export const NO_READINGS = "This file has no glucose readings in it. Export a period in which you measured.";

const noTimes = ({ line, cells }: Row) =>
  `Found no glucose readings with a date and a time of day. Line ${line} reads ${quote(filledCells(cells).join(", "))}. Write times like 2026-03-13 08:15, or export the file again.`;
