import * as m from "#messages";
import { filledCells, holdsDate, namesOf } from "../../tables/columns";
import { monthNamed } from "../../tables/dates";
import { shown } from "../../tables/importError";
import { refuseTooManySources } from "../../tables/limits";
import type { Rows } from "../../tables/rows";
import { isClock } from "../../tables/timestamps";
import { looksLikeHeader } from "./frame";
import { parseValue, unitIn } from "./values";
import { OTHER_QUANTITY, OTHER_SUBSTANCE, PART_OF_LOG, TIME_HEADING } from "./words";

/** One of the tables that stand below each other in a file. */
export interface Section {
  /** Empty if it is the only one. */
  name: string;
  /** From its titles on. One without a header of its own gets that of the section above. */
  rows: Rows;
  /** The same for tables with the same columns. Empty if there is no header. */
  columnNames: string;
  /** The titles of the whole file. */
  fileTitles: string[];
  /** A few rows above the first table, such as the meter's number and the day of the export. */
  isPreamble: boolean;
}

/** What stands between two rows of data. */
interface Heading {
  start: number;
  /** The indexes of the header's rows. */
  header: number[];
  titles: string[];
  /** The first title that may begin another table, and is no mere remark among the rows. */
  name: string | undefined;
}

const MAX_HEADING_ROWS = 100;
const MAX_PREAMBLE_ROWS = 3;
const PLAINLY_DATA = /\d[:.]\d\d|\d[-/]\d|\d{5}/;

const isTimed = (cells: string[]) => cells.some((cell) => holdsDate(cell) || (cell.includes(":") && isClock(cell)));

const isHeader = (cells: string[]) =>
  looksLikeHeader(cells) && cells.some((cell) => TIME_HEADING.test(cell) || (unitIn(cell) && !/\d/.test(cell)));

/** "Week 2", "Monday" and "Lunch" divide one log. */
const dividesLog = (title: string) =>
  (title.toLowerCase().match(/\p{L}+/gu) ?? []).every((word) => PART_OF_LOG.test(word) || monthNamed(word));

function headingBetween(rows: Rows, start: number, end: number): Heading {
  const heading: Heading = { start, header: [], titles: [], name: undefined };
  let standsApart = start === 0;
  for (let index = Math.max(start, end - MAX_HEADING_ROWS); index < end; index += 1) {
    const cells = filledCells(rows.at(index).cells);
    if (cells.length === 0) standsApart = true;
    else if (isHeader(cells) || (index - 1 === heading.header.at(-1) && cells.some(unitIn) && !/\d/.test(cells.join())))
      heading.header.push(index);
    else if (!isTimed(cells) && !cells.some(parseValue)) {
      const title = cells.join(" ");
      heading.titles.push(title);
      const isAboveHeader = index + 1 < end && isHeader(filledCells(rows.at(index + 1).cells));
      const namesQuantity =
        /^\S+( \S+){0,2}$/.test(rows.at(index).cells[0] ?? "") &&
        (OTHER_SUBSTANCE.test(title) || OTHER_QUANTITY.test(title));
      if ((standsApart || isAboveHeader || namesQuantity) && !dividesLog(title)) heading.name ??= title;
    }
  }
  return heading;
}

interface Table extends Heading {
  dataRows: number;
}

function tablesIn(rows: Rows, columnNamesOf: (heading: Heading) => string) {
  const tables: Table[] = [];
  let gapStart: number | undefined = 0;
  for (let index = 0; index < rows.count; index += 1) {
    let table = tables.at(-1);
    // Splitting each row into cells would take as long as reading the file.
    const text = rows.textAt(index);
    const isPlainlyData = table && table.dataRows > MAX_PREAMBLE_ROWS && PLAINLY_DATA.test(text);
    const cells = isPlainlyData || !/\p{N}/u.test(text) ? [] : filledCells(rows.at(index).cells);
    if (!isPlainlyData && !(isTimed(cells) && cells.some(parseValue))) {
      gapStart ??= index;
      continue;
    }
    if (gapStart !== undefined || !table) {
      const heading = headingBetween(rows, gapStart ?? 0, index);
      const hasHeader = heading.header.length > 0;
      if (table?.start === 0 && table.header.length === 0 && table.dataRows <= MAX_PREAMBLE_ROWS && hasHeader) {
        // Those rows were titles with a date and a number.
        Object.assign(table, { header: heading.header, dataRows: 0, titles: table.titles.concat(heading.titles) });
      } else if (
        !table ||
        (hasHeader && columnNamesOf(heading) !== columnNamesOf(table)) ||
        (heading.name !== undefined && !table.titles.includes(heading.name))
      ) {
        table = { ...heading, header: hasHeader ? heading.header : (table?.header ?? []), dataRows: 0 };
        refuseTooManySources(tables.push(table));
      }
    }
    gapStart = undefined;
    table.dataRows += 1;
  }
  return tables;
}

/** Cuts a file where another header or a title of its own begins, as the rows below may hold anything. */
export function sectionsOf(rows: Rows): Section[] {
  const headerCells = ({ header }: Heading) => (header.length > 0 ? rows.at(header.at(-1)!).cells : []);
  const columnNamesOf = (heading: Heading) => namesOf(headerCells(heading));
  const tables = tablesIn(rows, columnNamesOf);
  const [first] = tables;
  if (!first || tables.length === 1)
    return [{ name: "", rows, columnNames: first ? columnNamesOf(first) : "", fileTitles: [], isPreamble: false }];

  const names = tables.map((table) => shown(table.name ?? filledCells(headerCells(table)).join(", ")));
  return tables.map((table, place) => {
    const name = names[place] ?? "";
    const inherited = table.header.filter((index) => index < table.start);
    const end = tables[place + 1]?.start ?? rows.count;
    const indexOf = (index: number) => inherited[index] ?? table.start + index - inherited.length;
    return {
      name:
        name && names.indexOf(name) === place
          ? name
          : m.import_section_at_line({ name, line: rows.at(table.start).line }).trim(),
      rows: {
        ...rows,
        count: inherited.length + end - table.start,
        at: (index) => rows.at(indexOf(index)),
        textAt: (index) => rows.textAt(indexOf(index)),
      },
      columnNames: columnNamesOf(table),
      fileTitles: first.titles,
      isPreamble: place === 0 && table.dataRows <= MAX_PREAMBLE_ROWS,
    };
  });
}
