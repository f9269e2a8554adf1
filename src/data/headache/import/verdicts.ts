// What a row says of its day: which kind of headache, how strong, and with which symptoms.
import * as m from "#messages";
import type { DayDetail } from "../../schema/headacheVocabulary";
import type { Column } from "../../tables/columns";
import { quote, shown } from "../../tables/importError";
import { nameOf, startOfTable } from "../../tables/questions";
import { VERDICT_ROLES, type Columns } from "./columns";
import { kindIn, readMark, statementsIn, worstOf, type Kind } from "./marks";
import { Unanswered, type DiaryAnswers, type Meaning } from "./result";
import type { Table } from "./tables";
import { COUNT_OF, NO_ENTRY, NOTED_AS_OTHER, plain, SYMPTOMS, UNSURE } from "./words";

/** "headache" is one of no stated kind. Undefined is a row that gives no answer. */
export type Verdict = { kind: Kind | "headache" | "nothing" | undefined; intensity?: number };

/** More different texts than this are remarks, not codes. */
const MAX_TEXTS_ASKED = 8;
/** Among that many, a scale up to 10 would show a value above 5. */
const LEVELS_THAT_SHOW_A_SCALE = 10;

export function meaningOf(text: string, message: string, rows: string[][], header: string[], answers: DiaryAnswers) {
  const { meanings: earlier } = answers;
  if (earlier && Object.hasOwn(earlier, text)) return earlier[text] as Meaning;
  throw new Unanswered({ status: "askMeaning", message, text, firstRows: startOfTable(header, rows), earlier });
}

/** A strength on another scale is not converted: 2 of 3 is no 6 or 7 of 10. */
function isOutOfTen({ name, cells }: Column) {
  const [, top] = /\b[01] ?(?:[-–]|to|bis|\.\.+) ?(\d+)/.exec(plain(name)) ?? [];
  if (top ?? COUNT_OF.test(plain(name))) return top === "10";
  const levels = cells.flatMap((cell) => readMark(cell)?.level || []);
  const areLow =
    levels.length > 0 && levels.every((level) => level <= (levels.length < LEVELS_THAT_SHOW_A_SCALE ? 1 : 5));
  return !areLow && levels.filter((level) => level > 10).length <= levels.length / 3;
}

function cellReader(column: Column, isType: boolean, table: Table, answers: DiaryAnswers, mayAsk: boolean) {
  const keyOf = (cell: string) => shown(cell).toLowerCase();
  // In a column of kinds, 1 and 2 are codes.
  const markIn = (cell: string) => (isType && readMark(cell)?.isYes && cell.length <= 3 ? null : readMark(cell));
  const isKnown = (cell: string) =>
    kindIn(cell) ?? markIn(cell) ?? (UNSURE.test(plain(cell)) || NO_ENTRY.test(plain(cell)));
  const isAsked = mayAsk && new Set(column.cells.filter((cell) => !isKnown(cell)).map(keyOf)).size <= MAX_TEXTS_ASKED;
  const hasScale = isOutOfTen(column);

  return (cells: string[]): { isYes?: boolean; kind?: Kind | "nothing"; intensity?: number } => {
    const cell = cells[column.index] ?? "";
    if (!cell) return {};
    if (isKnown(cell)) {
      const { isYes, level = Infinity, outOf } = markIn(cell) ?? {};
      const isRated = !isType && level <= 10 && (outOf === undefined ? hasScale : outOf === 10);
      return { isYes, kind: kindIn(cell), intensity: isRated ? Math.max(Math.round(level), isYes ? 1 : 0) : undefined };
    }
    if (!isAsked) return isType ? {} : { isYes: true };
    const message = m.diary_ask_meaning({ text: quote(cell), column: quote(nameOf(column)) });
    return { kind: meaningOf(keyOf(cell), message, [cells], table.header, answers) };
  };
}

/** Migraine Buddy has a row only for an attack, so nothing in it is asked about. */
export function verdictReader(table: Table, columns: Columns, answers: DiaryAnswers, mayAsk: boolean) {
  const readers = VERDICT_ROLES.flatMap((role) =>
    columns[role].map((column) => ({ role, read: cellReader(column, role === "type", table, answers, mayAsk) })),
  );
  // Where migraines are only ticked, a headache without the tick is another.
  const isMigraineTicked =
    columns.migraine.length > 0 && columns.migraine.every(({ cells }) => cells.every((cell) => readMark(cell)?.isYes));

  return (cells: string[]): Verdict => {
    const said = readers.map(({ role, read }) => ({ role, ...read(cells) }));
    const has = (isYes: boolean, ...roles: string[]) =>
      said.some((one) => one.isYes === isYes && !one.kind && roles.includes(one.role));
    const rated = said.flatMap(({ intensity }) => intensity ?? []);
    const intensity = rated.length > 0 ? Math.max(...rated) : undefined;
    const named = worstOf(said.map(({ kind }) => (kind === "nothing" ? undefined : kind)));
    const notes = columns.note.map(({ index }) => cells[index] ?? "");

    function kind(): Verdict["kind"] {
      if (named === "migraine" || has(true, "migraine")) return "migraine";
      if (named === "otherHeadache" || has(true, "otherHeadache")) return "otherHeadache";
      if (said.some((one) => one.kind === "nothing")) return "nothing";
      const isNoMigraine = named === "noMigraine" || has(false, "migraine");
      const isNotedOther = notes.some((note) => NOTED_AS_OTHER.test(plain(note)) && kindIn(note) !== "migraine");
      if (has(true, "headache", "pain", "type") || has(false, "free"))
        return isNoMigraine || isMigraineTicked || isNotedOther ? "otherHeadache" : "headache";
      if (named === "free" || has(true, "free") || has(false, "headache", "pain", "type")) return "free";
      if (isNoMigraine) return has(false, "otherHeadache") ? "free" : "noMigraine";
      if (notes.some((note) => note.length < 25 && !/\d/.test(note) && kindIn(note) === "free")) return "free";
      if (isNotedOther) return worstOf(notes.map(kindIn));
      return isMigraineTicked || has(false, "otherHeadache") ? "nothing" : undefined;
    }
    return { kind: kind(), intensity };
  };
}

const detailsIn = (text: string) =>
  (Object.keys(SYMPTOMS) as (keyof typeof SYMPTOMS)[]).filter((detail) => SYMPTOMS[detail].test(text));

/** From lists of symptoms, and from columns that are headed by one. */
export function symptomReader({ symptom, symptoms, type, migraine }: Columns) {
  const headed = [...symptom, ...migraine].map(({ index, name }) => {
    const details: DayDetail[] = statementsIn(name).flatMap(({ stated }) => detailsIn(stated));
    return {
      index,
      details: details.includes("light") && details.includes("noise") ? (["lightAndNoise"] as const) : details,
    };
  });
  const listedIn = (cells: string[], columns: Column[]) =>
    columns.flatMap(({ index }) => statementsIn(cells[index] ?? "").flatMap(({ stated }) => detailsIn(stated)));
  return (cells: string[]): DayDetail[] => [
    ...headed.flatMap(({ index, details }) => (readMark(cells[index] ?? "")?.isYes ? details : [])),
    ...listedIn(cells, symptoms),
    ...listedIn(cells, type).filter((detail) => detail === "aura" || detail === "period"),
  ];
}
