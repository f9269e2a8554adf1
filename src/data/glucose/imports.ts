import { readClock } from "../clock";
import { openInWorker } from "../device/fileWorker";
import { loadEvidence } from "../meals/evidence";
import { assessEvidence } from "../meals/rules/assessDiary";
import { readingSpan, WINDOW_MIN } from "../meals/rules/rating";
import type { Database } from "../store/database";
import { removeImport, sortOutKnown, storeImport, type FreshReading } from "../store/importedReadings";
import { newOffScaleSpans } from "../store/offScaleMarks";
import { allEntries } from "../store/queries";
import { currentDb, useQuery } from "../store/session";
import type { OnProgress } from "../tables/result";
import { dateOf, MINUTE_MS } from "../time/calendar";
import type { Period, TakenFile } from "./import/period";
import type { ReadOptions } from "./import/result";
import { endWaitIfMeasured } from "./measuring";
import type { WorkerRequest, WorkerResult } from "./readFile.worker";

/** An hour of a sensor's readings. Fewer beside an earlier file's are the edges of a gap being filled. */
const OVERLAP_FROM_READINGS = 12;

async function effectOnMeals(db: Database, { samples }: TakenFile, fresh: FreshReading[], nowMs: number) {
  const [first, last] = [samples[0], samples.at(-1)];
  if (!first || !last) return { mealsCovered: 0, mealsGained: 0 };
  const evidence = await loadEvidence(db, first.atMs - WINDOW_MIN * MINUTE_MS, last.atMs);
  const before = assessEvidence(evidence, nowMs);
  const unrated = new Set(before.filter(({ assessment }) => !assessment.evaluable).map(({ id }) => id));

  const { fromMs } = readingSpan(Date.parse(before[0]?.eatenAt ?? ""));
  const added = fresh.filter(({ atMs }) => atMs >= fromMs);
  const after = assessEvidence({ ...evidence, samples: [...evidence.samples, ...added] }, nowMs);
  return {
    mealsCovered: before.length,
    mealsGained: after.filter(({ id, assessment }) => assessment.evaluable && unrated.has(id)).length,
  };
}

/** What importing a file that was read in `fileZone` would change. */
async function previewOf(db: Database, file: TakenFile, fileZone: string) {
  const { nowMs, zone } = readClock();
  const { fresh, alreadyStored, deletedEarlier, besideImported } = await sortOutKnown(db, file.samples);
  const newSpans = await newOffScaleSpans(db, file.offScale);
  return {
    ...file,
    ...(await effectOnMeals(db, file, fresh, nowMs)),
    /** If all readings lie in the future, the patient must still see when. */
    shownSamples: file.samples.length > 0 ? file.samples : file.futureSamples,
    // Nobody lives in UTC: a file that is written in it says nothing of where its sensor was worn.
    zone: fileZone === "UTC" ? zone : fileZone,
    // The same readings in another zone are no duplicates, and two series in one would flatten every curve.
    mixesWithEarlier: besideImported >= Math.max(OVERLAP_FROM_READINGS, alreadyStored),
    newCount: fresh.length,
    newOffScaleDayCount: new Set(newSpans.map(({ firstAt }) => dateOf(Date.parse(firstAt), zone))).size,
    duplicateCount: file.duplicates + alreadyStored,
    deletedEarlier,
  };
}

export type Preview = Awaited<ReturnType<typeof previewOf>>;

export type GlucoseOptions = ReadOptions & { period: Period };

/** Keeps a file open until `close`, so that an answer or another period does not start all over. Saves nothing. */
export function openGlucoseFile(file: Blob) {
  const worker = new Worker(new URL("./readFile.worker.ts", import.meta.url), { type: "module" });
  const { read, close } = openInWorker<WorkerRequest, WorkerResult>(worker, file);
  async function preview({ period, ...options }: GlucoseOptions, onProgress: OnProgress) {
    const db = currentDb();
    const { nowMs, zone, today } = readClock();
    const testStart = (await db.single("testStart"))?.date ?? today;
    const result = await read({ options, wanted: { period, testStart, nowMs, zone } }, onProgress);
    if (result.status !== "read") return result;
    const { timesMs, valuesMgdl, ...rest } = result;
    const samples = Array.from(timesMs, (atMs, index) => ({ atMs, valueMgdl: valuesMgdl[index]! }));
    return previewOf(db, { ...rest, samples }, options.zone);
  }
  return { preview, close };
}

/** Returns the number of readings added. */
export async function confirmImport(preview: Preview, onProgress: OnProgress) {
  const count = await storeImport(currentDb(), preview, onProgress);
  await endWaitIfMeasured();
  return count;
}

export const undoImport = (id: string) => removeImport(currentDb(), id);

/** Latest first. */
export const useImports = () =>
  useQuery(async (db) => (await allEntries(db, "import")).sort((a, b) => b.importedAt.localeCompare(a.importedAt)), []);
