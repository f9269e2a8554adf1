import { filledCells, namesOf } from "../../tables/columns";
import { MAX_COLUMNS } from "../../tables/limits";
import { cellAt, type Rows } from "../../tables/rows";
import { parseWhen, yearAndMonthIn, type YearAndMonth } from "./times";
import { DATE_HEADING, plain } from "./words";

export interface DiaryRow {
  sheet: string;
  line: number;
  cells: string[];
  heading: YearAndMonth;
}

/** The rows below one header, however often it is repeated. */
export interface Table {
  /** Empty if the rows have none. */
  header: string[];
  /** Its sheet's name, and the text above it. */
  titles: string[];
  rows: DiaryRow[];
}

const ANY_YEAR = { year: 2000 };
const MAX_NAME_LENGTH = 200;

const isDated = (filled: string[]) => filled.some((cell) => !/^\d+([.,]\d)?$/.test(cell) && parseWhen(cell, ANY_YEAR));

export const namesDay = (cell: string) => DATE_HEADING.test(plain(cell));

const isHeader = (filled: string[]) => filled.some(namesDay) || (filled[0] === "#" && filled.length > 2);

const namesIn = (cells: string[]) => cells.map((cell) => cell.slice(0, MAX_NAME_LENGTH));

/** A name can stand above several others, as "Pain" does above "Morning" and "Evening". */
function joinHeaders(upper: string[], lower: string[]) {
  let above = "";
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, column) => {
    above = upper[column] || (lower[column] ? above : "");
    return `${above} ${lower[column] ?? ""}`.trim();
  });
}

/** Splits a sheet at its headers. A row of names that has no word for the day is a header only above the first dates. */
export function tablesIn(sheet: string, rows: Rows): Table[] {
  const tables: Table[] = [];
  const titles = [sheet];
  let heading = yearAndMonthIn(sheet);
  let namesAbove: string[] = [];
  let table: Table | undefined;

  function begin(header: string[]) {
    table = tables.find((earlier) => namesOf(earlier.header) === namesOf(header));
    if (!table) tables.push((table = { header, titles, rows: [] }));
    return table;
  }

  for (let index = 0; index < rows.count; index += 1) {
    const row = rows.at(index);
    const cells = row.cells.slice(0, MAX_COLUMNS).map((_, column) => cellAt(row.cells, column));
    const filled = filledCells(cells);
    if (filled.length === 0) continue;
    const hasDate = isDated(filled);
    const isText = !hasDate && !filled.some((cell) => /^\d+\.?$/.test(cell));
    const dayColumn = table?.header.findIndex(namesDay) ?? -1;
    const stated = hasDate || filled.length > 4 ? {} : yearAndMonthIn(filled.join(" "));

    if (!hasDate && isHeader(filled) && (isText || !table?.header.length)) {
      begin(namesIn(cells));
    } else if (table?.rows.length === 0 && isText && dayColumn >= 0 && !cells[dayColumn] && !stated.month) {
      table.header = joinHeaders(table.header, namesIn(cells));
    } else if (!hasDate && (!table?.header.length || (filled.length === 1 && (stated.year ?? stated.month)))) {
      heading = { ...heading, ...stated };
      if (!table?.header.length) titles.push(...namesIn(filled));
      namesAbove = filled.length > 1 && isText ? namesIn(cells) : namesAbove;
    } else {
      const isBelowNames = !table || (table.header.length === 0 && namesAbove.length > 0);
      (isBelowNames ? begin(namesAbove) : table!).rows.push({ sheet, line: row.line, cells, heading });
      namesAbove = [];
    }
  }
  return tables.filter(({ rows }) => rows.length > 0);
}
