import { importedReadingId } from "../schema/ids";
import { LOWEST_STAMP, MAX_SPANS } from "../schema/protocol";
import type { StoredRecord } from "../schema/records";
import type { Unit } from "../schema/units";
import type { OffScaleMark, Sample } from "../schema/vocabulary";
import { DAY_MS, MINUTE_MS, toInstant } from "../time/calendar";
import type { Database } from "./database";
import { newOffScaleSpans, offScaleDaysOf, offScaleSpansOf } from "./offScaleMarks";
import { allEntries, readingRecordsBetween } from "./queries";
import { nextStamp, remove, save, writeStamped } from "./write";

/** Between two chunks the browser gets to paint and to answer taps. */
const CHUNK_SIZE = 1500;

function* chunksOf<T>(list: readonly T[]) {
  for (let start = 0; start < list.length; start += CHUNK_SIZE) yield list.slice(start, start + CHUNK_SIZE);
}

/** Just over half of the longest step between a sensor's readings. */
const BESIDE_MS = 8 * MINUTE_MS;

export type FreshReading = Sample & { id: string; takenAt: string; updatedAt: string };

/** How many of the samples lie close to one of the times. Both lists are in time order. */
function countBeside(samples: readonly Sample[], timesMs: number[]) {
  let next = 0;
  return samples.filter(({ atMs }) => {
    while ((timesMs[next] ?? Infinity) < atMs - BESIDE_MS) next += 1;
    return (timesMs[next] ?? Infinity) <= atMs + BESIDE_MS;
  }).length;
}

/** Splits a file's samples, which are in time order, into those to add and those that the diary already knows. */
export async function sortOutKnown(db: Database, samples: readonly Sample[]) {
  const fresh: FreshReading[] = [];
  const importedTimesMs: number[] = [];
  let deletedEarlier = 0;
  for (const chunk of chunksOf(samples)) {
    // A typed reading has a random id, so it is looked up by the id that an import would give it.
    const stored = new Map<string, StoredRecord<"reading">>();
    for (const record of await readingRecordsBetween(db, chunk[0]!.atMs, chunk.at(-1)!.atMs)) {
      if (!record.deleted) stored.set(importedReadingId(record.data.takenAt, record.data.valueMgdl), record);
      else if (!stored.has(record.id)) stored.set(record.id, record);
      if (!record.deleted && record.data.source === "import") importedTimesMs.push(Date.parse(record.data.takenAt));
    }
    for (const { atMs, valueMgdl } of chunk) {
      const takenAt = toInstant(atMs);
      const id = importedReadingId(takenAt, valueMgdl);
      const known = stored.get(id);
      // The lowest stamp loses to everything, so a file never revives a reading that was deleted on another phone.
      if (!known) fresh.push({ atMs, valueMgdl, id, takenAt, updatedAt: LOWEST_STAMP });
      else if (known.deleted && known.data?.undone) {
        fresh.push({ atMs, valueMgdl, id, takenAt, updatedAt: nextStamp(known) });
      } else if (known.deleted) deletedEarlier += 1;
    }
  }
  return {
    fresh,
    deletedEarlier,
    alreadyStored: samples.length - fresh.length - deletedEarlier,
    /** New readings at times for which an earlier import has others. */
    besideImported: countBeside(
      fresh,
      importedTimesMs.sort((a, b) => a - b),
    ),
  };
}

/** The stretches without a gap of a day. What lies in a gap may belong to another import, and go when that is undone. */
function spansOf(fresh: FreshReading[]) {
  const spans: { firstAt: string; lastAt: string }[] = [];
  fresh.forEach(({ atMs, takenAt }, index) => {
    const span = spans.at(-1);
    if (span && (atMs - fresh[index - 1]!.atMs <= DAY_MS || spans.length === MAX_SPANS)) span.lastAt = takenAt;
    else spans.push({ firstAt: takenAt, lastAt: takenAt });
  });
  return spans;
}

/**
 * An import's id and period, or null if it adds nothing. The id follows from what it adds, so that one file imported on
 * two phones is one import.
 */
async function newsOf(db: Database, fresh: FreshReading[], offScale: readonly OffScaleMark[]) {
  const [first, last] = [fresh[0], fresh.at(-1)];
  if (first && last) {
    return { id: `${first.id}_${fresh.length}`, firstAt: first.takenAt, lastAt: last.takenAt, spans: spansOf(fresh) };
  }
  const spans = await newOffScaleSpans(db, offScale);
  const [firstSpan, lastSpan] = [spans[0], spans.at(-1)];
  if (!firstSpan || !lastSpan) return null;
  return { id: `${firstSpan.firstAt}_${lastSpan.lastAt}`, firstAt: firstSpan.firstAt, lastAt: lastSpan.lastAt };
}

interface FileToStore {
  samples: readonly Sample[];
  offScale?: readonly OffScaleMark[];
  zone?: string;
  unit?: Unit;
}

/** Saves a file's new readings and its Lows and Highs, whole or not at all. Returns the number of readings. */
export function storeImport(
  db: Database,
  { samples, offScale = [], zone, unit }: FileToStore,
  onProgress?: (fraction: number) => void,
) {
  return db.atomically(async () => {
    const { fresh } = await sortOutKnown(db, samples);
    const news = await newsOf(db, fresh, offScale);
    if (!news) return 0;

    const { id: importId, ...period } = news;
    await save(db, "import", importId, {
      importedAt: toInstant(Date.now()),
      ...period,
      readingCount: fresh.length,
      offScaleDays: offScaleDaysOf(offScale, zone ?? "UTC"),
      offScaleSpans: offScaleSpansOf(offScale),
      zone,
      unit,
    });
    let saved = 0;
    for (const chunk of chunksOf(fresh)) {
      const records = chunk.map(({ id, updatedAt, takenAt, valueMgdl }): StoredRecord<"reading"> => {
        return { id, updatedAt, deleted: false, data: { takenAt, valueMgdl, source: "import", importId } };
      });
      await writeStamped(db, "reading", records);
      saved += chunk.length;
      onProgress?.(saved / fresh.length);
    }
    return saved;
  });
}

/**
 * An undo on another phone beats the lowest stamp, but only this phone knows that its own import of the same readings
 * still stands. Returns those readings, stamped to win.
 */
export async function readingsOutlivingUndo(db: Database, arriving: StoredRecord[]) {
  const undone = arriving.filter((record) => record.deleted && record.data?.undone);
  if (undone.length === 0) return [];
  const standing = new Set<string | undefined>((await allEntries(db, "import")).map(({ id }) => id));
  const own = await db.records("reading").bulkGet(undone.map(({ id }) => id));
  return own.flatMap((reading, index) =>
    reading?.updatedAt === LOWEST_STAMP && !reading.deleted && standing.has(reading.data.importId)
      ? [{ ...reading, updatedAt: nextStamp(undone[index]) }]
      : [],
  );
}

/** Removes what an import added, in such a way that a later import brings it back. Returns the number removed. */
export function removeImport(db: Database, importId: string) {
  return db.atomically(async () => {
    const record = await db.indexed("import").get(importId);
    if (!record || record.deleted) return 0;
    const inPeriod = await readingRecordsBetween(db, Date.parse(record.data.firstAt), Date.parse(record.data.lastAt));
    const added = inPeriod.filter((reading) => !reading.deleted && reading.data.importId === importId);
    for (const chunk of chunksOf(added)) {
      const tombstones = chunk.map((reading): StoredRecord<"reading"> => {
        return { id: reading.id, updatedAt: nextStamp(reading), deleted: true, data: { undone: true } };
      });
      await writeStamped(db, "reading", tombstones);
    }
    await remove(db, "import", importId);
    return added.length;
  });
}
