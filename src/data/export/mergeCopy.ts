import { group } from "d3-array";
import { dequal } from "dequal/lite";
import { historySchema, type History, type StoredCourse } from "../schema/history";
import { isImportedReadingId } from "../schema/ids";
import { rulesOf } from "../schema/kinds";
import type { StoredPhoto } from "../schema/photo";
import type { DataOf, Kind, StoredRecord } from "../schema/records";
import type { Database } from "../store/database";
import { namedPhotoIds } from "../store/photos";
import { save, saveSingle, writeStamped } from "../store/write";
import { readCopy, type CopiedRecord } from "./readCopy";

/** These are between the patient and the operator of the account that the copy is from, or are no entries yet. */
const LEFT_BEHIND: Kind[] = ["consent", "supportRead", "historyDraft"];

/** More than a first day's. The test that was begun here is then more than a by-product of signing up. */
const MEALS_OF_A_BEGUN_TEST = 4;

// Each write makes the screens count all that is pending again, which can be half a million readings.
const READINGS_AT_ONCE = 5000;
const PHOTOS_AT_ONCE = 25;

/** Such an id says nothing, so the same entry has another wherever it was typed a second time. */
const hasRandomId = ({ id }: { id: string }) => /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(id);

const isSensorReading = ({ kind, id }: CopiedRecord) => kind === "reading" && isImportedReadingId(id);

const toStored = ({ id, updatedAt, deleted, data }: CopiedRecord): StoredRecord => ({ id, updatedAt, deleted, data });

/** Those that the diary neither holds nor has deleted. */
async function lacking(db: Database, kind: Kind, records: CopiedRecord[]) {
  const held = await db.records(kind).bulkGet(records.map(({ id }) => id));
  const fresh = records.filter((_, index) => !held[index]);
  if (!fresh.some(hasRandomId)) return fresh;
  const own = await (kind === "reading" ? db.readings.typedSince("") : db.records(kind).toArray());
  // One that the copy has under its own id is no twin of another: two equal entries stay two.
  const ids = new Set(records.map(({ id }) => id));
  const others = own.filter(({ id }) => !ids.has(id));
  return fresh.filter((record) => !hasRandomId(record) || !others.some(({ data }) => dequal(data, record.data)));
}

const dataOf = <K extends Kind>(entries: CopiedRecord[], kind: K) =>
  entries.find((entry) => entry.kind === kind)?.data as DataOf<K> | undefined;

async function newEntries(db: Database, entries: CopiedRecord[]) {
  const [own, copied] = [await db.single("programme"), dataOf(entries, "programme")];
  // Weeks go by their numbers, which mean other days in another programme.
  const isOtherProgramme = own !== null && own.start !== copied?.start;
  const byKind = group(entries, ({ kind }) => kind);
  if (isOtherProgramme) byKind.delete("week");
  const fresh = await Promise.all(Array.from(byKind, ([kind, records]) => lacking(db, kind, records)));
  return fresh.flat();
}

/**
 * Signing up begins a test, so an account that a patient moves to has one. Unless that has its report, she is asked
 * whether to carry on with the copy's instead.
 */
async function choiceOfTest(db: Database, entries: CopiedRecord[]) {
  const [own, copied] = [await db.single("testStart"), dataOf(entries, "testStart")];
  if (!own || !copied || !rulesOf("testStart").outranks?.(copied, own)) return null;
  if ((await db.indexed("report").count()) > 0) return null;
  const isBegun = Boolean(own.restarts) || (await db.indexed("meal").count()) >= MEALS_OF_A_BEGUN_TEST;
  return { copiedStart: copied.date, ownStart: own.date, isCopyLikelier: !isBegun };
}

/** Signing up names only what is taken now, with no start. Without the copy's dates, a drug's effect would look like the diet's. */
function withEarlierCourses(own: StoredCourse[], copied: StoredCourse[]) {
  const continues = (mine: StoredCourse, theirs: StoredCourse) =>
    mine.name === theirs.name && (mine.startedOn ? mine.startedOn === theirs.startedOn : !theirs.stoppedOn);
  const earlier = copied.map((theirs) => {
    const stoppedOn = own.find((mine) => continues(mine, theirs))?.stoppedOn;
    return stoppedOn ? { ...theirs, stoppedOn } : theirs;
  });
  return [...earlier, ...own.filter((mine) => !copied.some((theirs) => continues(mine, theirs)))];
}

/** Her answers here are the newer ones, and stand. The copy adds what is optional and was left blank. */
function completed(own: History, copied: History): History {
  const isBlank = (value: unknown) => value == null || dequal(value, []);
  const added = Object.entries(historySchema.shape).flatMap(([field, schema]) => {
    const [mine, theirs] = [own, copied].map((history) => history[field as keyof History]);
    return schema.safeParse(undefined).success && isBlank(mine) && !isBlank(theirs) ? [[field, theirs] as const] : [];
  });
  // As in the history's form, only another number of migraine days is a new baseline.
  const { completedAt } = own.migraineDaysPerMonth === copied.migraineDaysPerMonth ? copied : own;
  const courses = copied.preventiveCourses && {
    preventiveCourses: withEarlierCourses(own.preventiveCourses ?? [], copied.preventiveCourses),
  };
  // One that she left out at sign-up, counting on the copy, must not get into her meal plan.
  const allergies = [...new Set([...own.allergies, ...copied.allergies])];
  return { ...own, ...Object.fromEntries(added), ...courses, allergies, completedAt };
}

async function carryOnWithTest(db: Database, entries: CopiedRecord[]) {
  const [start, history, ownHistory] = [
    dataOf(entries, "testStart"),
    dataOf(entries, "history"),
    await db.single("history"),
  ];
  if (start) await save(db, "testStart", "testStart", start);
  if (history && ownHistory) await saveSingle(db, "history", completed(ownHistory, history));
}

export type OnProgress = (fraction: number) => void;

/** Reads and checks the whole file, and says what it would add. It writes nothing. */
export async function previewCopy(db: Database, file: Blob, onProgress: OnProgress) {
  /** All but the sensor's readings and the photos, which are read again when they are saved. */
  const entries: CopiedRecord[] = [];
  const photoIds = new Set<string>();
  let [sensorCount, newSensorCount] = [0, 0];
  const source = await readCopy(file, async ({ records, photos, fraction }) => {
    const readings = records.filter(isSensorReading);
    entries.push(...records.filter((record) => !isSensorReading(record) && !LEFT_BEHIND.includes(record.kind)));
    photos.forEach(({ id }) => photoIds.add(id));
    sensorCount += readings.length;
    newSensorCount += (await lacking(db, "reading", readings)).length;
    onProgress(fraction);
  });

  const fresh = await newEntries(db, entries);
  const newCounts = new Map(
    Array.from(
      group(fresh, ({ kind }) => kind),
      ([kind, own]) => [kind, own.length],
    ),
  );
  newCounts.set("reading", (newCounts.get("reading") ?? 0) + newSensorCount);
  const ofNewMeals = fresh.flatMap(({ kind, data }) => (kind === "meal" && (data as DataOf<"meal">).photoId) || []);
  const held = new Set(await db.photos.toCollection().primaryKeys());
  const newPhotoIds = new Set(
    [...ofNewMeals, ...(await namedPhotoIds(db))].filter((id) => photoIds.has(id) && !held.has(id)),
  );
  const knownCount =
    sensorCount -
    newSensorCount +
    entries.filter(({ kind }) => !rulesOf(kind).isSingle).length -
    fresh.filter(({ kind }) => !rulesOf(kind).isSingle).length;
  return { ...source, file, entries, newCounts, newPhotoIds, knownCount, tests: await choiceOfTest(db, entries) };
}

export type CopyPreview = Awaited<ReturnType<typeof previewCopy>>;

/**
 * Adds what the diary lacks. Readings come before the meals that they rate, and photos after the meals that name them.
 * If it is cut short, the same file adds the rest.
 */
export async function saveCopy(
  db: Database,
  { file, entries, newPhotoIds }: CopyPreview,
  carriesOn: boolean,
  onProgress: OnProgress,
) {
  const readings: CopiedRecord[] = [];
  const photos: StoredPhoto[] = [];
  let areEntriesSaved = false;

  const add = async (kind: Kind, records: CopiedRecord[]) => writeStamped(db, kind, records.map(toStored));
  async function saveReadings() {
    const batch = readings.splice(0);
    if (batch.length > 0) await db.atomically(async () => add("reading", await lacking(db, "reading", batch)));
  }
  async function saveEntries() {
    for (const [kind, records] of group(await newEntries(db, entries), ({ kind }) => kind)) await add(kind, records);
    if (carriesOn) await carryOnWithTest(db, entries);
  }
  async function saveEntriesAndPhotos() {
    await saveReadings();
    if (!areEntriesSaved) await db.atomically(saveEntries);
    areEntriesSaved = true;
    await db.photos.bulkPut(photos.splice(0));
  }

  await readCopy(file, async (piece) => {
    readings.push(...piece.records.filter(isSensorReading));
    if (readings.length >= READINGS_AT_ONCE) await saveReadings();
    for (const photo of piece.photos) if (newPhotoIds.has(photo.id)) photos.push({ ...photo, isSent: 0 });
    if (photos.length >= PHOTOS_AT_ONCE) await saveEntriesAndPhotos();
    onProgress(piece.fraction);
  });
  await saveEntriesAndPhotos();
}
