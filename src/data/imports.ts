import { readClock } from "./clock";
import { readFile } from "./device/readFile";
import type { ReadFile, ReadOptions, ReadResult } from "./import/result";
import { sizeRefusal } from "./import/sizeLimit";
import { adoptUnit } from "./patient";
import { toSample } from "./schema/vocabulary";
import { loadEvidence } from "./store/assessment";
import { removeImport, sortOutKnown, storeImport } from "./store/importedReadings";
import { allEntries } from "./store/queries";
import { currentDb, useQuery } from "./store/session";
import { assessEvidence, formDiary } from "./therapy/assessDiary";
import { assessMeals, WINDOW_MIN } from "./therapy/rating";
import { isInFuture, MINUTE_MS } from "./time/calendar";

/** An hour of a sensor's readings. Fewer within an earlier file's period are a gap being filled. */
const OVERLAP_FROM_READINGS = 12;

async function previewOf(file: ReadFile, zone: string) {
  const db = currentDb();
  const nowMs = Date.now();
  const [firstMs, lastMs] = [file.samples[0]!.atMs, file.samples.at(-1)!.atMs];
  const { fresh, alreadyStored, deletedEarlier } = await sortOutKnown(db, file.samples);

  const evidence = await loadEvidence(db, firstMs - WINDOW_MIN * MINUTE_MS, lastMs);
  const covered = assessEvidence(evidence, nowMs);
  const unrated = new Set(covered.filter(({ assessment }) => !assessment.evaluable).map(({ id }) => id));
  const { meals } = formDiary(evidence.meals, evidence.foods);
  const after = assessMeals(meals, [...evidence.readings.map(toSample), ...fresh], nowMs);
  const inEarlierImport = fresh.filter(({ atMs }) =>
    evidence.imported.some(({ fromMs, toMs }) => atMs > fromMs && atMs < toMs),
  );
  return {
    ...file,
    // Nobody lives in UTC: a file that is written in it says nothing of where its sensor was worn.
    zone: zone === "UTC" ? readClock().zone : zone,
    // The same readings in another zone are no duplicates, and two series in one would flatten every curve.
    mixesWithEarlier: inEarlierImport.length >= Math.max(OVERLAP_FROM_READINGS, alreadyStored),
    firstMs,
    lastMs,
    newCount: fresh.length,
    duplicateCount: file.duplicates + alreadyStored,
    deletedEarlier,
    futureCount: file.samples.filter(({ atMs }) => isInFuture(atMs, nowMs)).length,
    mealsCovered: covered.length,
    mealsGained: after.filter(({ id, assessment }) => assessment.evaluable && unrated.has(id)).length,
  };
}

export type Preview = Awaited<ReturnType<typeof previewOf>>;
export type ImportStep = Exclude<ReadResult, ReadFile> | Preview;

/** Saves nothing. */
export async function previewImport(
  file: Blob,
  options: ReadOptions,
  onProgress: (fraction: number) => void,
): Promise<ImportStep> {
  const tooLarge = sizeRefusal(file.size);
  if (tooLarge) return { status: "refused", message: tooLarge };
  const result = await readFile(file, options, onProgress);
  return result.status === "read" ? previewOf(result, options.zone) : result;
}

/** Returns the number of readings added. */
export function confirmImport(preview: Preview, onProgress: (fraction: number) => void) {
  const db = currentDb();
  return db.atomically(async () => {
    await adoptUnit(db, preview.unit);
    return storeImport(db, preview, onProgress);
  });
}

export const undoImport = (id: string) => removeImport(currentDb(), id);

/** Latest first. */
export const useImports = () =>
  useQuery(async (db) => (await allEntries(db, "import")).sort((a, b) => b.importedAt.localeCompare(a.importedAt)), []);
