// An earlier diary's days and medicines in the database. They never take the place of what the patient entered.
import { intakeId, medicineKey } from "../medicine/rules/medicineDays";
import type { HeadacheDay, Intake, MeasuredWeeks } from "../schema/headache";
import { LOWEST_STAMP } from "../schema/protocol";
import type { StoredRecord } from "../schema/records";
import { toEntries, type Database } from "../store/database";
import { entryById } from "../store/queries";
import { remove, save, writeStamped } from "../store/write";
import { addDays, toInstant } from "../time/calendar";
import { datesOf, type Span } from "../time/spans";
import type { HeadacheDiary } from "./rules/days";

type DiaryKind = "migraineDay" | "intake";

/** With their tombstones. The ids of both kinds begin with the date. */
const recordsIn = <K extends DiaryKind>(db: Database, kind: K, { from, to }: Span) =>
  db.indexed(kind).where("id").between(from, addDays(to, 1)).toArray();

/** The least that follows a version, so that it loses to whatever the patient has entered on any phone. */
const leastStampAfter = (previous: { updatedAt: string } | undefined) =>
  previous ? toInstant(Date.parse(previous.updatedAt) + 1) : LOWEST_STAMP;

export function spanOf({ days, intakes }: HeadacheDiary): Span {
  const dates = datesOf([...days, ...intakes]);
  return { from: dates[0]!, to: dates.at(-1)! };
}

/** What she has deleted stays deleted, while an undone import can be made again. */
function unknownAmong<Data>(entries: readonly Data[], idOf: (entry: Data) => string, stored: StoredRecord[]) {
  const byId = new Map(stored.map((record) => [record.id, record]));
  return entries.flatMap((data) => {
    const known = byId.get(idOf(data));
    if (known && !(known.deleted && known.data?.undone)) return [];
    // Two long names can have one id.
    byId.set(idOf(data), { id: "", updatedAt: "", deleted: true, data: null });
    return { id: idOf(data), updatedAt: leastStampAfter(known), deleted: false as const, data };
  });
}

/** The file's entries that the diary lacks. "Sumatriptan" and "Sumatriptan 50 mg" on one day are one medicine. */
export async function sortOutKnown(db: Database, file: HeadacheDiary) {
  const span = spanOf(file);
  const [days, intakes] = await Promise.all([recordsIn(db, "migraineDay", span), recordsIn(db, "intake", span)]);
  const firstWordOn = ({ date, name }: Intake) => `${date} ${medicineKey(name).split(/[^\p{L}]/u)[0]}`;
  const taken = new Set(toEntries<"intake">(intakes).map(firstWordOn));
  return {
    days: unknownAmong<HeadacheDay>(file.days, ({ date }) => date, days),
    intakes: unknownAmong(
      file.intakes.filter((intake) => !taken.has(firstWordOn(intake))),
      intakeId,
      intakes,
    ),
  };
}

/** Saves what is new, whole or not at all. The id follows from the file, so that on two phones it is one import. */
export function storeDiary(db: Database, file: HeadacheDiary, measured: MeasuredWeeks | undefined) {
  const span = spanOf(file);
  const importId = `${span.from}_${span.to}_${file.days.length}`;
  const marked = <Data>(records: { id: string; updatedAt: string; deleted: false; data: Data }[]) =>
    records.map((record) => ({ ...record, data: { ...record.data, importId } }));
  return db.atomically(async () => {
    const { days, intakes } = await sortOutKnown(db, file);
    await save(db, "diaryImport", importId, {
      importedAt: toInstant(Date.now()),
      ...span,
      ...(measured && { measured }),
    });
    await Promise.all([writeStamped(db, "migraineDay", marked(days)), writeStamped(db, "intake", marked(intakes))]);
  });
}

/** Choosing a medicine's kind changes all of its days, and says nothing about any of them. */
const isOwnAnswer = ({ lineage = [] }: StoredRecord) =>
  lineage.some(({ by, parts }) => by && parts.some((part) => part !== "medicineClass" && part !== "isClassChosen"));

/** A copy does not say who wrote what, so what she has changed goes into it as her own, safe from a later undo. */
export async function entriesToCopy<K extends DiaryKind>(db: Database, kind: K) {
  const records = await db.records(kind).toArray();
  const ownIds = new Set(records.filter(isOwnAnswer).map(({ id }) => id));
  return toEntries<K>(records).map((entry) => (ownIds.has(entry.id) ? { ...entry, importId: undefined } : entry));
}

/** Removes what an import added and the patient has not changed since, and its baseline. */
export function removeDiary(db: Database, importId: string) {
  async function removeAdded(kind: DiaryKind, span: Span) {
    const added = (await recordsIn(db, kind, span)).filter(
      (record) => !record.deleted && record.data.importId === importId && !isOwnAnswer(record),
    );
    const tombstones = added.map((record): StoredRecord<DiaryKind> => {
      return { id: record.id, updatedAt: leastStampAfter(record), deleted: true, data: { undone: true } };
    });
    await writeStamped(db, kind, tombstones);
  }
  return db.atomically(async () => {
    const span = await entryById(db, "diaryImport", importId);
    if (!span) return;
    await Promise.all([removeAdded("migraineDay", span), removeAdded("intake", span)]);
    await remove(db, "diaryImport", importId);
  });
}
