import * as m from "#messages";
import { filledCells } from "../../tables/columns";
import { possibleDateOrders, type DatedRow } from "../../tables/dateOrder";
import { DATE_ORDERS, type DateOrder } from "../../tables/dates";
import { ImportError, quote } from "../../tables/importError";
import { askDateOrder } from "../../tables/questions";
import { DAY_MS, EARLIEST_DATE } from "../../time/calendar";
import { dateColumnOf, verdictColumns, type Columns } from "./columns";
import { courseReader } from "./course";
import type { Episode } from "./days";
import { medicineReader } from "./medicines";
import { Unanswered, type DiaryOptions } from "./result";
import type { DiaryRow, Table } from "./tables";
import { parseDateCell, runsDaily, type When } from "./times";
import { meaningOf, symptomReader, verdictReader } from "./verdicts";
import { plain, SUM } from "./words";

export interface DiaryTable extends Table {
  columns: Columns;
  /** What a row is that does not say: always an attack, perhaps one, or only a day with a medicine. */
  rowsAre: "attacks" | "open" | "medicines";
}

type Remark = Pick<DiaryRow, "sheet" | "line"> & { reason: string; isLeftOut?: true };

const DITTO = /^["“”„〃'-]*$/;
/** From one row to the next, dates that take their year from a title have then crossed into another. */
const NEW_YEAR_STEP_MS = 200 * DAY_MS;
const DAILY_FROM_DAYS = 7;

export function withDates(table: DiaryTable, options: DiaryOptions) {
  const { index } = dateColumnOf(table, table.columns, options);
  const rows = table.rows.map((row) => ({
    ...row,
    dateCell: row.cells[index] ?? "",
    when: parseDateCell(row.cells[index] ?? "", row.heading),
  }));
  return { ...table, rows };
}

type DatedTable = ReturnType<typeof withDates>;

/** One order for the whole file. A diary spans years, so a first number that could be a year decides nothing. */
export function dateOrderOf(tables: DatedTable[], { dateOrder }: DiaryOptions): DateOrder {
  const dated = tables.flatMap(({ rows, columns }) =>
    rows.flatMap(({ line, when, cells, heading }): DatedRow[] => {
      const ends = columns.endDate.map(({ index }) => parseDateCell(cells[index] ?? "", heading)?.start);
      return [when?.start, when?.end, ...ends].flatMap((moment) => (moment ? { line, date: moment.date } : []));
    }),
  );
  const open = dated.filter(({ date }) => !date.isCertain);
  const fits = (order: DateOrder) =>
    open.every(({ date }) => !Number.isNaN(date[order]) && !(date.isDotted && order === "mdy"));
  const likely = possibleDateOrders(dated);
  const orders =
    open.length > 0 && likely.join() === "ymd" ? DATE_ORDERS.filter((order) => order === "ymd" || fits(order)) : likely;
  const order = orders.find((order) => orders.length === 1 || order === dateOrder);
  if (order) return order;
  throw new Unanswered(askDateOrder(dated, orders));
}

function refuseNewYear(rows: { line: number; when: When; startMs: number; heading: DiaryRow["heading"] }[]) {
  const crossing = rows.find((row, at) => {
    const above = rows[at - 1];
    return (
      above &&
      row.when.start.isCompleted &&
      above.heading === row.heading &&
      Math.abs(row.startMs - above.startMs) > NEW_YEAR_STEP_MS
    );
  });
  if (crossing) throw new ImportError(m.diary_error_no_year({ line: crossing.line }));
}

/** A sum, a heading, or the empty row that a calendar has for the 30th of February. */
const isNoEntry = (dateCell: string, filled: string[]) =>
  filled.some((cell) => SUM.test(plain(cell))) || (filled.length === 1 && /^(\D+|(29|3[01])\.?)$/.test(dateCell));

export function readRows(table: DatedTable, order: DateOrder, options: DiaryOptions) {
  const { columns, rowsAre, header } = table;
  const [courseIn, medicinesIn, symptomsIn] = [
    courseReader(columns, order, options),
    medicineReader(columns),
    symptomReader(columns),
  ];
  const remarks: Remark[] = [];
  const isAddition = (dateCell: string, cells: string[]) =>
    DITTO.test(dateCell) && !verdictColumns(columns).some(({ index }) => cells[index]);

  const dated: (DiaryRow & NonNullable<ReturnType<typeof courseIn>> & Pick<Episode, "medicines"> & { when: When })[] =
    [];
  for (const { dateCell, when, ...row } of table.rows) {
    const course = when && courseIn(row, when);
    const [medicines, above] = [medicinesIn(row.cells), dated.at(-1)];
    if (course && course.startMs >= Date.parse(EARLIEST_DATE)) dated.push({ ...row, ...course, when, medicines });
    else if (above && medicines.length > 0 && isAddition(dateCell, row.cells)) above.medicines.push(...medicines);
    else if (!isNoEntry(dateCell, filledCells(row.cells))) {
      const reason = dateCell ? m.diary_row_not_a_date({ cell: quote(dateCell) }) : m.diary_row_no_date();
      remarks.push({ ...row, isLeftOut: true, reason });
    }
  }
  refuseNewYear(dated);

  const verdictIn = verdictReader({ ...table, rows: dated }, columns, options, rowsAre !== "attacks");
  const rows = dated.map((row) => {
    const note = columns.note.flatMap(({ index }) => row.cells[index] || []).join("\n");
    const details = symptomsIn(row.cells);
    const hasCourse = row.endMs !== undefined && row.endMs > row.startMs;
    const isBare = !hasCourse && !row.isStartKnown && !note && details.length + row.medicines.length === 0;
    return { ...row, ...verdictIn(row.cells), note, details, hasCourse, isBare };
  });

  const isDaily = runsDaily(rows.map(({ startMs }) => startMs));
  const hasVerdicts = verdictColumns(columns).length > 0;
  const isCalendar =
    (isDaily && rows.length >= DAILY_FROM_DAYS) || rows.some(({ kind }) => kind === "free" || kind === "noMigraine");
  const bare = rows.filter(({ kind, isBare }) => !kind && isBare);
  const areBareInDoubt =
    bare.length < rows.length ? isDaily || bare.length > 2 || bare.length >= rows.length / 3 : isCalendar;

  /** A row is a migraine unless it says otherwise. An empty day of a calendar says nothing. */
  function kindOf({ kind, details, hasCourse, isBare }: (typeof rows)[number]) {
    if (rowsAre === "medicines") return "nothing";
    if (rowsAre === "attacks") return kind === "migraine" || kind === "otherHeadache" ? kind : "headache";
    if (kind) return kind === "free" && details.includes("aura") ? "migraine" : kind;
    if (hasCourse) return "headache";
    if (isCalendar && bare.length < rows.length && (hasVerdicts || isBare)) return "nothing";
    if (!isBare || !areBareInDoubt) return "headache";
    return meaningOf(
      "",
      m.diary_ask_bare_rows(),
      bare.map(({ cells }) => cells),
      header,
      options,
    );
  }

  let assumedCount = 0;
  const episodes = rows.map((row): Episode => {
    const kind = kindOf(row);
    if (kind === "headache") assumedCount += 1;
    const hasHeadache = kind === "headache" || kind === "migraine" || kind === "otherHeadache";
    if (row.remark && hasHeadache) remarks.push({ ...row, reason: row.remark });
    return {
      ...row,
      endMs: hasHeadache ? row.endMs : undefined,
      kind: kind === "headache" ? "migraine" : kind === "nothing" ? undefined : kind,
    };
  });
  return { episodes, assumedCount, remarks };
}
