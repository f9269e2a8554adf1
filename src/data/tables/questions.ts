import * as m from "#messages";
import { columnsOf, type Column } from "./columns";
import { dateRange, type DatedRow } from "./dateOrder";
import type { DateOrder } from "./dates";
import { shown } from "./importError";
import type { ColumnChoice, DateOrderQuestion, TableStart } from "./result";
import { cellAt } from "./rows";

export const SHOWN_ROWS = 3;
export const SHOWN_COLUMNS = 30;

export const nameOf = ({ name, index }: Pick<Column, "name" | "index">) =>
  shown(name) || m.import_unnamed_column({ number: index + 1 });

export function startOfTable(header: string[], rows: string[][]): TableStart {
  const start = rows.slice(0, SHOWN_ROWS);
  const columns = columnsOf(header, start)
    .filter(({ cells }) => cells.length > 0)
    .slice(0, SHOWN_COLUMNS);
  return {
    names: columns.map(nameOf),
    rows: start.map((cells) => columns.map(({ index }) => shown(cellAt(cells, index)))),
  };
}

export const choiceOf = (column: Column): ColumnChoice => ({
  columns: [column.index],
  name: nameOf(column),
  examples: column.cells.slice(0, SHOWN_ROWS).map((cell) => shown(cell)),
});

export const askDateOrder = (rows: DatedRow[], orders: DateOrder[]): DateOrderQuestion => ({
  status: "askDateOrder",
  message: orders.includes("ymd") ? m.import_ask_day_month_or_year() : m.import_ask_day_or_month(),
  ranges: orders.map((order) => dateRange(rows, order)),
});
