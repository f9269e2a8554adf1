import * as m from "#messages";
import { listed } from "../../format/lists";
import type { Column } from "../../tables/columns";
import { quote, shown } from "../../tables/importError";
import { choiceOf, nameOf, SHOWN_COLUMNS, SHOWN_ROWS, startOfTable } from "../../tables/questions";
import { cellAt } from "../../tables/rows";
import { MINUTE_MS } from "../../time/calendar";
import type { Delays } from "./delays";
import type { Frame } from "./frame";
import type { ColumnQuestion, DelayQuestion } from "./result";
import type { TimeColumns } from "./timeColumns";

const quotedNames = (columns: Column[]) => columns.map((column) => quote(nameOf(column))).join(", ");

export function askGlucoseColumn(
  { header, examples }: Frame,
  columns: Column[],
  isHeadedAsGlucose: boolean,
): ColumnQuestion {
  const choices = columns.slice(0, SHOWN_COLUMNS);
  const valued = examples.filter((cells) => choices.some(({ index }) => /\d/.test(cellAt(cells, index))));
  const unmarked = header.length > 0 ? m.import_ask_column_none_headed() : m.import_ask_column_no_header();
  const cause =
    isHeadedAsGlucose && choices.length > 1 ? m.import_ask_column_several({ columns: quotedNames(choices) }) : unmarked;
  return {
    status: "askGlucoseColumn",
    message: `${cause} ${m.import_ask_column()}`,
    isHeadedAsGlucose,
    firstRows: startOfTable(header, valued),
    choices: choices.map(choiceOf),
  };
}

export const askTimeColumn = (header: string[], rows: string[][], candidates: TimeColumns[]): ColumnQuestion => ({
  status: "askTimeColumn",
  message: m.import_ask_time_column(),
  isHeadedAsGlucose: true,
  firstRows: startOfTable(header, rows),
  choices: candidates.map((time) => ({
    columns: time.columns.map(({ index }) => index),
    name: listed(time.columns.map(nameOf)),
    examples: rows
      .map((cells) => shown(time.textOf(cells)))
      .filter(Boolean)
      .slice(0, SHOWN_ROWS),
  })),
});

export function askDelays(
  header: string[],
  rows: string[][],
  time: TimeColumns,
  value: Column,
  delays: Delays,
): DelayQuestion {
  const examplesOf = (valuesIn: Delays["valuesIn"]) =>
    rows
      .flatMap((cells) =>
        valuesIn(cells).map(({ column, delayMin }) => ({
          clockMs: (time.parse(time.textOf(cells))?.clockMs ?? NaN) + delayMin * MINUTE_MS,
          value: shown(cellAt(cells, column)),
        })),
      )
      .filter(({ clockMs }) => !Number.isNaN(clockMs))
      .slice(0, SHOWN_ROWS);
  return {
    status: "askDelays",
    message: m.import_ask_delays({ columns: quotedNames(delays.columns) }),
    columnNames: quotedNames(delays.columns),
    firstRows: startOfTable(header, rows),
    examples: {
      add: examplesOf((cells) => delays.valuesIn(cells)),
      ignore: examplesOf(() => [{ column: value.index, delayMin: 0 }]),
    },
  };
}
