import { readFile } from "./device/readFile";
import type { ReadFile, ReadOptions, ReadResult } from "./import/result";
import { sizeRefusal } from "./import/sizeLimit";
import { adoptUnit } from "./patient";
import { assessEvidence, loadEvidence } from "./store/assessment";
import { removeImport, sortOutKnown, storeImport } from "./store/importedReadings";
import { allEntries, toSample } from "./store/queries";
import { currentDb, useQuery } from "./store/session";
import { MINUTE_MS } from "./therapy/calendar";
import { assessMeals, WINDOW_MIN } from "./therapy/rating";

/** A sensor's clock and the phone's may differ by this much without anything being wrong. */
const CLOCK_SLACK_MS = 15 * MINUTE_MS;

async function previewOf(file: ReadFile) {
  const db = currentDb();
  const nowMs = Date.now();
  const [firstMs, lastMs] = [file.samples[0]!.atMs, file.samples.at(-1)!.atMs];
  const { fresh, alreadyStored, deletedEarlier } = await sortOutKnown(db, file.samples);

  const evidence = await loadEvidence(db, firstMs - WINDOW_MIN * MINUTE_MS, lastMs);
  const covered = assessEvidence(evidence, nowMs);
  const unrated = new Set(covered.filter(({ assessment }) => !assessment.evaluable).map(({ id }) => id));
  const after = assessMeals(evidence.meals, [...evidence.readings.map(toSample), ...fresh], nowMs);
  return {
    ...file,
    firstMs,
    lastMs,
    newCount: fresh.length,
    duplicateCount: file.duplicates + alreadyStored,
    deletedEarlier,
    futureCount: file.samples.filter(({ atMs }) => atMs > nowMs + CLOCK_SLACK_MS).length,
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
  return result.status === "read" ? previewOf(result) : result;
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
