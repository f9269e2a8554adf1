import * as m from "#messages";
import { greatest, group, sum } from "d3-array";
import { namesOf } from "../../tables/columns";
import { monthNamed } from "../../tables/dates";
import { ImportError, quote, shown, toFailure } from "../../tables/importError";
import { openFile } from "../../tables/openFile";
import { nameOf } from "../../tables/questions";
import { ALL_PARTS, type OnProgress } from "../../tables/result";
import { findColumns, verdictColumns, withDateParts, withHeadacheColumn } from "./columns";
import { MAX_NOTE_LENGTH, toEntries } from "./days";
import { asMigraineBuddy } from "./migraineBuddy";
import { dateOrderOf, readRows, withDates, type DiaryTable } from "./readRows";
import { Unanswered, type DiaryOptions, type DiaryResult, type ReadDiary } from "./result";
import { namesDay, tablesIn, type Table } from "./tables";
import { COUNT_OF_DAYS, GLUCOSE, PART_OF_DIARY, plain } from "./words";

/** Over fifty years of a row a day. */
const MAX_ROWS = 20_000;
const MAX_TABLES = 200;
/** A title can have a date, as in "Printed on". */
const MAX_DATED_TITLES = 3;

const sheetOf = ({ rows }: Table) => rows[0]!.sheet;

async function openTables(file: Blob, onProgress: OnProgress) {
  const opened = await openFile(file, { fileName: /migr|head|kopf/i, maxCellLength: MAX_NOTE_LENGTH }, onProgress);
  if (opened.kind === "appleHealth") throw new ImportError(m.diary_error_no_table());
  const sheets = opened.tables.map((table) => ({ name: shown(table.name), rows: table.rows() }));
  if (sum(sheets, ({ rows }) => rows.count) > MAX_ROWS) {
    const isGlucose = sheets.some(({ rows }) => GLUCOSE.test(plain([0, 1, 2].map((at) => rows.textAt(at)).join())));
    throw new ImportError(isGlucose ? m.diary_error_glucose() : m.diary_error_too_many_rows({ count: MAX_ROWS }));
  }
  const tables = sheets.flatMap(({ name, rows }) => tablesIn(name, rows));
  if (tables.length > MAX_TABLES) throw new ImportError(m.import_error_too_many_sources());
  return tables;
}

/** Sheets that are named after years or months are one diary. Other names may be those of people. */
function onChosenSheets(tables: DiaryTable[], { source }: DiaryOptions) {
  const bySheet = group(
    tables.filter(({ rowsAre }) => rowsAre !== "medicines"),
    sheetOf,
  );
  const ownWords = (name: string) =>
    (name.toLowerCase().match(/\p{L}+/gu) ?? []).filter((word) => !monthNamed(word) && !PART_OF_DIARY.test(word));
  if (source === ALL_PARTS || new Set([...bySheet.keys()].map((name) => ownWords(name).join())).size <= 1)
    return tables;
  if (source !== undefined && bySheet.has(source)) return tables.filter((table) => sheetOf(table) === source);
  const sheets = Array.from(bySheet, ([name, own]) => ({ name, rowCount: sum(own, ({ rows }) => rows.length) }));
  throw new Unanswered({
    status: "askSheet",
    message: m.diary_ask_sheet({ sheets: sheets.map(({ name }) => quote(name)).join(", ") }),
    sheets,
  });
}

/** The tables that are about headaches or medicines, and the dated ones that are not. */
function sortTables(found: Table[], options: DiaryOptions): { used: DiaryTable[]; others: Table[] } {
  const exported = found.flatMap((table) => asMigraineBuddy(table) ?? []);
  if (exported.length > 0)
    return {
      used: exported.map((table) => ({ ...table, columns: findColumns(table), rowsAre: "attacks" })),
      others: [],
    };

  const all = found
    .map(withDateParts)
    .map((table) => ({ ...table, columns: findColumns(table), rowsAre: "open" as const }));
  const dated = all.filter(({ columns }) => columns.date.length > 0);
  // A sheet whose dates cannot be read must not go unnoticed beside one that is read.
  const undated = all.find(
    ({ columns, header }) => columns.date.length === 0 && verdictColumns(columns).length > 0 && header.some(namesDay),
  );
  if (undated) throw new ImportError(m.diary_error_no_year({ line: undated.rows[0]!.line }));

  let diaries = dated.filter(({ columns }) => verdictColumns(columns).length > 0);
  if (diaries.length === 0) {
    if (found.some(({ header }) => GLUCOSE.test(plain(header.join())))) throw new ImportError(m.diary_error_glucose());
    const longest = greatest(dated, ({ rows, header }) => rows.length + (header.length > 0 ? MAX_DATED_TITLES : 0));
    if (!longest) throw new ImportError(m.diary_error_no_table());
    diaries = dated.filter(({ header }) => namesOf(header) === namesOf(longest.header));
  }
  const rest = dated.filter(
    (table) => !diaries.includes(table) && (table.header.length > 0 || table.rows.length > MAX_DATED_TITLES),
  );
  const used = [
    ...diaries.map((table) =>
      verdictColumns(table.columns).length > 0
        ? table
        : { ...table, columns: withHeadacheColumn(table, table.columns, options) },
    ),
    ...rest.flatMap((table) => (table.columns.medicine.length > 0 ? { ...table, rowsAre: "medicines" as const } : [])),
  ];
  return { used, others: rest.filter(({ columns }) => columns.medicine.length === 0) };
}

function refuseSeveralPeople({ columns }: DiaryTable) {
  const names = columns.person.find(({ cells }) => new Set(cells.map(plain)).size > 1);
  if (names) throw new ImportError(m.diary_error_several_people({ column: quote(nameOf(names)) }));
}

function refuseTotals({ columns }: DiaryTable) {
  const totals = [...columns.migraine, ...columns.headache, ...columns.otherHeadache].find(
    ({ name, cells }) => COUNT_OF_DAYS.test(plain(name)) && cells.some((cell) => Number(cell) > 1),
  );
  if (totals) throw new ImportError(m.diary_error_totals({ column: quote(nameOf(totals)) }));
}

function readDiary(found: Table[], options: DiaryOptions): ReadDiary {
  const { used, others } = sortTables(found, options);
  const tables = onChosenSheets(used, options).map((table) => withDates(table, options));
  tables.forEach(refuseSeveralPeople);
  tables.forEach(refuseTotals);
  const order = dateOrderOf(tables, options);
  const read = tables.map((table) => readRows(table, order, options));
  const episodes = read.flatMap(({ episodes }) => episodes);

  const ofRows = read.flatMap(({ remarks }) => remarks);
  const leftOut = ofRows.filter(({ isLeftOut }) => isLeftOut);
  if (leftOut.length > episodes.length / 2) throw new ImportError(m.diary_error_most_rows_unusable(leftOut[0]!));
  const { days, intakes } = toEntries(episodes);
  if (days.length + intakes.length === 0) throw new ImportError(m.diary_error_no_days());

  const hasSheets = new Set(found.map(sheetOf)).size > 1;
  const remarks = [...others.map(({ rows }) => ({ ...rows[0]!, reason: m.diary_row_other_table() })), ...ofRows].map(
    ({ sheet, line, reason }) => ({
      line,
      reason: hasSheets ? `${reason} ${m.import_row_is_in_part({ part: quote(sheet) })}` : reason,
    }),
  );
  const assumedCount = sum(read, ({ assumedCount }) => assumedCount);
  return { status: "read", isMigraineBuddy: used[0]!.rowsAre === "attacks", days, intakes, assumedCount, remarks };
}

/**
 * Returns a function that turns a headache diary into days and medicines, a question for the patient, or the reason why
 * it can't. The file is opened once, however often it is then read with other answers.
 */
export function diaryFileReader(file: Blob) {
  let opened: Promise<Table[]> | undefined;
  return async (options: DiaryOptions, onProgress: OnProgress = () => {}): Promise<DiaryResult> => {
    try {
      return readDiary(await (opened ??= openTables(file, onProgress)), options);
    } catch (error) {
      return error instanceof Unanswered ? error.question : toFailure(error);
    }
  };
}
