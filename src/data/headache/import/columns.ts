import * as m from "#messages";
import { recogniseMedicine } from "../../medicine/rules/recognise";
import { columnsOf, holds, spread, type Column } from "../../tables/columns";
import { DATE_ORDERS } from "../../tables/dates";
import { choiceOf, startOfTable } from "../../tables/questions";
import { kindIn, readMark } from "./marks";
import { Unanswered, type DiaryAnswers } from "./result";
import type { DiaryRow, Table } from "./tables";
import { parseClocks, parseDateCell, parseWhen, runsDaily, yearAndMonthIn } from "./times";
import {
  DATE_HEADING,
  DATE_PARTS,
  ENTERED_AT,
  HEADINGS,
  PAIN,
  PART_OF_DAY,
  plain,
  SYMPTOMS,
  WORDS_OF_AN_ATTACK,
} from "./words";

type Heading = keyof typeof HEADINGS;
type Role = Heading | "date" | "endDate" | "doseTime" | "symptom" | "unexplained";

/** A table's columns by what they hold. Empty ones are left out. */
export type Columns = Record<Role, Column[]>;

export const VERDICT_ROLES = ["type", "migraine", "otherHeadache", "headache", "pain", "free"] as const;

export const verdictColumns = (columns: Columns) => VERDICT_ROLES.flatMap((role) => columns[role]);

const headingOf = (name: string) => (Object.keys(HEADINGS) as Heading[]).find((role) => HEADINGS[role].test(name));

/** A diary also gives the times and strengths of other things than attacks. */
function isOfSomethingElse(name: string, heading: Heading | undefined) {
  const isGeneral = ["duration", "start", "end"].includes(heading ?? "") || (heading === "pain" && !PAIN.test(name));
  return isGeneral && name.replace(WORDS_OF_AN_ATTACK, "") !== "";
}

/** A table can give the year and the month columns of their own. */
export function withDateParts(table: Table): Table {
  const [year = -1, month = -1] = [DATE_PARTS.year, DATE_PARTS.month].map((word) =>
    table.header.findIndex((name) => word.test(plain(name))),
  );
  if (year < 0 && month < 0) return table;
  let above: DiaryRow["heading"] = {};
  const rows = table.rows.map((row) => {
    const [yearCell = "", monthCell = ""] = [row.cells[year], row.cells[month]];
    const numbered = /^\d\d?$/.test(monthCell) && { month: Number(monthCell) };
    above = { ...above, ...yearAndMonthIn(yearCell), ...yearAndMonthIn(monthCell), ...numbered };
    return { ...row, heading: { ...row.heading, ...above } };
  });
  return { ...table, rows, header: table.header.map((name, at) => (at === year || at === month ? "" : name)) };
}

const holdsClocks = (column: Column) =>
  holds(column, (cell) => /:|uhr|[ap]m/i.test(cell) && parseClocks(cell)[0] !== undefined);

const isMedicine = (text: string) => recogniseMedicine(text.slice(0, 100)) !== "unknown";

const isCode = (cell: string) => cell.length <= 3;

function roleOf(column: Column, { header, rows }: Table): Role {
  const name = plain(column.name);
  const heading = headingOf(name);
  if (heading === "unused" || (header.length > 0 && name === "#")) return "unused";

  const examples = spread(rows.length, 100)
    .map((at) => rows[at]!)
    .filter(({ cells }) => cells[column.index]);
  const parse = DATE_HEADING.test(name) || heading === "end" ? parseDateCell : (cell: string) => parseWhen(cell);
  const dated = examples.filter((row) => parse(row.cells[column.index]!, /\bda[yt]|tag/.test(name) ? row.heading : {}));

  if (dated.length > examples.length / 3 && heading !== "duration")
    return heading === "end" ? "endDate" : heading === "medicine" ? "unused" : "date";

  if (heading === "medicine" || heading === "effect")
    return /time|zeit/.test(name) || (holdsClocks(column) && !holds(column, isMedicine)) ? "doseTime" : heading;
  if (heading === "note" || heading === "symptoms") return heading;
  if (!/\b(mit|with|ohne)\b/.test(name) && Object.values(SYMPTOMS).some((word) => word.test(name))) return "symptom";
  if (isMedicine(column.name.replace(/\s*[([?].*/, "")) && heading === undefined) return "medicine";
  if (isOfSomethingElse(name, heading)) return heading === "pain" ? "unexplained" : "unused";
  if (heading === "duration" || heading === "start" || heading === "end") return heading;
  if (heading && heading !== "person") {
    // "Kind of pain" may hold "throbbing", which says nothing of the day.
    const says = (cell: string) => kindIn(cell) ?? (heading !== "type" && readMark(cell));
    return column.cells.some(says) || column.cells.every(isCode) ? heading : "unused";
  }
  if (holds(column, (cell) => cell.length < 30 && kindIn(cell))) return "type";
  if (holds(column, isMedicine)) return "medicine";
  return heading ?? (header.length === 0 && holdsClocks(column) ? "start" : "unexplained");
}

/** By a column's header, and where that says nothing by its cells. */
export function findColumns(table: Table): Columns {
  const roles = [...Object.keys(HEADINGS), "date", "endDate", "doseTime", "symptom", "unexplained"];
  const found = Object.fromEntries(roles.map((role) => [role, [] as Column[]])) as Columns;
  const all = columnsOf(
    table.header,
    table.rows.map(({ cells }) => cells),
  );
  for (const column of all) {
    const isUnnamed = table.header.length > 0 && !column.name;
    const role = column.cells.length === 0 ? undefined : roleOf(column, table);
    if (role && !(isUnnamed && role !== "date")) found[role].push(column);
  }
  return found;
}

const firstRowsOf = ({ header, rows }: Table) =>
  startOfTable(
    header,
    rows.map(({ cells }) => cells),
  );

const startIn = ({ cells, heading }: DiaryRow, { index }: Column) => parseDateCell(cells[index] ?? "", heading)?.start;

/** Several columns of dates must name the same days, as "Date" and "Start" do. One with times of day then counts. */
export function dateColumnOf(table: Table, columns: Columns, { dateColumn }: DiaryAnswers) {
  const givesWay = ({ name, cells }: Column) => ENTERED_AT.test(plain(name)) || cells.every(isCode);
  const date = columns.date.every(givesWay) ? columns.date : columns.date.filter((column) => !givesWay(column));
  const picked = date.find(({ index }) => index === dateColumn) ?? (date.length === 1 ? date[0] : undefined);
  if (picked) return picked;

  const daysIn = (row: DiaryRow) =>
    date.flatMap((column) => startIn(row, column)?.date ?? []).map(({ dmy, mdy }) => [dmy, mdy].join());
  if (table.rows.every((row) => new Set(daysIn(row)).size <= 1)) {
    const fullest = date.filter(({ cells }) => date.every((other) => other.cells.length <= cells.length));
    return fullest.find((column) => table.rows.some((row) => startIn(row, column)?.clockMs)) ?? fullest[0]!;
  }
  const message = m.diary_ask_date_column();
  throw new Unanswered({
    status: "askDateColumn",
    message,
    firstRows: firstRowsOf(table),
    choices: date.map(choiceOf),
  });
}

/** For a table in which no column is known to say whether there was a headache. It may be about something else. */
export function withHeadacheColumn(table: Table, columns: Columns, { headacheColumn }: DiaryAnswers): Columns {
  const choices = [...columns.unexplained, ...columns.note];
  const picked = choices.find(({ index }) => index === headacheColumn);
  const isPartOfDay = ({ name }: Column) => PART_OF_DAY.test(plain(name));
  if (picked) return { ...columns, headache: isPartOfDay(picked) ? choices.filter(isPartOfDay) : [picked] };

  const mayBeAnswers = columns.unexplained.some((column) => holds(column, readMark));
  const describesAttacks = [columns.medicine, columns.symptom, columns.symptoms].some(({ length }) => length > 0);
  const isDaily = DATE_ORDERS.some((order) =>
    runsDaily(table.rows.map((row) => startIn(row, columns.date[0]!)?.date[order] ?? NaN)),
  );
  const isTitled = [...table.titles, ...table.header].some((text) => kindIn(text));
  const isListOfAttacks = choices.length === 0 || (!mayBeAnswers && !isDaily && (describesAttacks || isTitled));
  if (headacheColumn === null || isListOfAttacks) return columns;
  const message = m.diary_ask_headache_column();
  throw new Unanswered({
    status: "askHeadacheColumn",
    message,
    firstRows: firstRowsOf(table),
    choices: choices.map(choiceOf),
  });
}
