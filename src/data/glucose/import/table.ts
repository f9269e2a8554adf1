import * as m from "#messages";
import { columnsOf, filledCells, type Column } from "../../tables/columns";
import { ImportError, noReadings, quote } from "../../tables/importError";
import { nameOf } from "../../tables/questions";
import { cellAt, findRow, firstRows, rowsFrom, type Row } from "../../tables/rows";
import { askDelays, askGlucoseColumn, askTimeColumn } from "./columnQuestions";
import { delayMinIn, delaysInColumn, delaysInHeader, namesDuration, type Delays } from "./delays";
import { findFrame, type Frame } from "./frame";
import { headedColumns, markedColumns, possibleColumns, settleColumn } from "./glucoseColumn";
import { makersLayout, type Layout } from "./layouts";
import { clockTimesMs, columnsAlike, isSensorSeries, refusePeriods } from "./otherColumns";
import { plainLayout } from "./plainLayout";
import type { Answers, ColumnQuestion, Question } from "./result";
import type { Section } from "./sections";
import { settleTime, timeCandidates, type TimeColumns } from "./timeColumns";
import { MEAL } from "./words";
import { findZoneColumn, zoneInTitles, type ZoneColumn } from "./zoneColumn";

export interface Table extends Frame {
  layout: Layout;
  valueName: string;
  time: TimeColumns;
  zone: ZoneColumn | undefined;
  delays?: Delays;
}

const ROWS_NEAR_RARE_READING = 1000;
/** That many examples follow each other in the file. */
const ADJACENT_ROWS = 20;

function findLayout(frame: Frame, { glucoseColumn }: Answers): Layout | ColumnQuestion {
  if (glucoseColumn !== undefined) {
    const picked = frame.columns[glucoseColumn];
    if (!picked) throw new ImportError(m.import_error_no_such_column({ number: glucoseColumn + 1 }));
    return plainLayout(frame, picked);
  }
  const makers = makersLayout(frame);
  if (makers) return makers;

  const marked = markedColumns(frame);
  const undelayed = marked.filter(({ name }) => delayMinIn(name) === undefined);
  const settled = settleColumn(frame, undelayed.length > 0 ? undelayed : marked);
  if (settled) return plainLayout(frame, settled);

  const choices =
    marked.length > 0
      ? marked.filter(({ cells }) => cells.length > 0)
      : possibleColumns(frame.columns).filter((column) => !namesDuration(column));
  if (choices.length === 0)
    throw marked.length > 0 ? noReadings() : new ImportError(m.import_error_no_glucose_column());
  if (timeCandidates(frame.columns).length === 0)
    throw new ImportError(marked.length > 0 ? noTimes(frame.body.at(0)) : m.import_error_no_glucose_column());
  return askGlucoseColumn(frame, choices, marked.length > 0);
}

/** Finds the header, below any titles, and what its columns hold, or asks. */
export function findTable({ rows, fileTitles }: Section, answers: Answers): Table | Question {
  if (findRow(rows, (cells) => cells.some((cell) => cell.trim())) === undefined)
    throw new ImportError(m.import_error_empty());
  const frame = findFrame(
    rows,
    (frame) => makersLayout(frame) !== undefined || headedColumns(frame.columns).length > 0,
  );
  const layout = findLayout(frame, answers);
  if ("status" in layout) return layout;

  const { header, body, examples } = frame;
  const isReading = (cells: string[]) => layout.valueColumn(cells) !== undefined;
  const firstIndex = findRow(body, isReading);
  if (firstIndex === undefined) throw noReadings();
  const first = body.at(firstIndex);
  // The examples can miss every reading of a meter among the steps and heartbeats of a health app's export.
  const candidateRows = examples.some(isReading)
    ? examples
    : firstRows(rowsFrom(body, firstIndex), ROWS_NEAR_RARE_READING).map(({ cells }) => cells);
  const readingRows = candidateRows.filter(isReading);

  const value = layout.valueColumn(first.cells);
  const columns = columnsOf(header, readingRows).filter(({ index }) => index !== value);
  const candidates = timeCandidates(columns);
  if (candidates.length === 0) throw new ImportError(noTimes(first));
  refusePeriods(candidates, readingRows);
  const picked = answers.timeColumns?.join();
  const time =
    picked === undefined
      ? settleTime(candidates, columns, readingRows)
      : candidates.find((candidate) => candidate.columns.map(({ index }) => index).join() === picked);
  if (!time) return askTimeColumn(header, readingRows, candidates);

  const valueName = nameOf({ index: value ?? 0, name: cellAt(header, value ?? 0) });
  const zone = findZoneColumn(columns, time.columns) ?? zoneInTitles([...frame.titles, ...fileTitles]);
  const table = { ...frame, layout, valueName, time, zone };
  if (!layout.soleColumn) return table;
  const explained = [layout.soleColumn, ...candidates.flatMap((candidate) => candidate.columns)].map(
    ({ index }) => index,
  );
  const others = frame.columns.filter(({ index }) => !explained.includes(index));
  return explainLog(table, layout.soleColumn, others, readingRows, answers);
}

/** In a log that a person keeps, other columns can hold more readings, or move their times. None is passed over unasked. */
function explainLog(
  table: Table,
  value: Column,
  others: Column[],
  rows: string[][],
  answers: Answers,
): Table | Question {
  const { header, time } = table;
  const timesMs = clockTimesMs(time, rows);
  if (isSensorSeries(timesMs.slice(0, ADJACENT_ROWS))) return table;

  const alike = columnsAlike(value, others, table.examples);
  const delays = delaysInColumn(value, others, rows, timesMs) ?? delaysInHeader(value, alike);
  const unexplained = alike.filter((column) => !delays?.columns.includes(column));
  if (unexplained.length > 0 && answers.glucoseColumn === undefined)
    return askGlucoseColumn(table, [value, ...unexplained], true);
  if (delays && !answers.delays) return askDelays(header, rows, time, value, delays);
  if (!delays && !answers.timeColumns && time.columns.some(({ name }) => MEAL.test(name)))
    return askTimeColumn(header, rows, [time]);
  if (!delays || answers.delays === "ignore") return table;
  // Minutes under "Offset" are then no time zone.
  return {
    ...table,
    delays,
    zone: delays.columns.some(({ name }) => name === table.zone?.name) ? undefined : table.zone,
  };
}

const noTimes = ({ line, cells }: Row) => m.import_error_no_times({ line, row: quote(filledCells(cells).join(", ")) });
