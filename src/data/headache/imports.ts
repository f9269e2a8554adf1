import * as m from "#messages";
import { loadPatient } from "../account/patient";
import { readClock } from "../clock";
import { openInWorker } from "../device/fileWorker";
import { recentIntakes } from "../medicine/queries";
import { medicineKey, medicinesTaken } from "../medicine/rules/medicineDays";
import type { Intake } from "../schema/headache";
import type { MedicineClass } from "../schema/headacheVocabulary";
import type { Database } from "../store/database";
import { currentDb, useQuery } from "../store/session";
import type { OnProgress } from "../tables/result";
import { EARLIEST_DATE } from "../time/calendar";
import { within } from "../time/spans";
import type { DiaryOptions, DiaryResult, ReadDiary } from "./import/result";
import { removeDiary, sortOutKnown, spanOf, storeDiary } from "./importedDays";
import { diaryImports } from "./queries";
import { measurableWeeks } from "./rules/baseline";
import { countDays } from "./rules/days";

/** Classes that the patient has chosen, by the medicine's name. */
export type ChosenClasses = ReadonlyMap<string, MedicineClass>;

const withClasses = (intakes: Intake[], chosen: ChosenClasses) =>
  intakes.map((intake): Intake => {
    const medicineClass = chosen.get(medicineKey(intake.name));
    return medicineClass ? { ...intake, medicineClass, isClassChosen: true } : intake;
  });

async function previewOf(db: Database, file: ReadDiary) {
  const { today } = readClock();
  const [{ testStart }, recent] = await Promise.all([loadPatient(db), recentIntakes(db)]);
  const chosen = recent.filter(({ isClassChosen }) => isClassChosen);
  const past = { from: EARLIEST_DATE, to: today };
  const days = within(file.days, past);
  const intakes = withClasses(
    within(file.intakes, past),
    new Map(chosen.map(({ name, medicineClass }) => [medicineKey(name), medicineClass])),
  );
  if (days.length + intakes.length === 0) return { status: "failed", message: m.diary_error_all_in_future() } as const;

  const fresh = await sortOutKnown(db, { days, intakes });
  return {
    ...file,
    days,
    intakes,
    counts: countDays({ days, intakes }, spanOf({ days, intakes })),
    medicines: medicinesTaken(intakes),
    futureCount: file.days.length - days.length,
    knownCount: days.length - fresh.days.length,
    hasNews: fresh.days.length + fresh.intakes.length > 0,
    measurable: measurableWeeks(days, testStart?.earlier[0] ?? testStart?.date ?? today),
  };
}

export type DiaryPreview = Extract<Awaited<ReturnType<typeof previewOf>>, { status: "read" }>;

/** Keeps a file open until `close`, so that an answer does not start all over. Saves nothing. */
export function openDiaryFile(file: Blob) {
  const worker = new Worker(new URL("./readDiary.worker.ts", import.meta.url), { type: "module" });
  const { read, close } = openInWorker<DiaryOptions, DiaryResult>(worker, file);
  async function preview(options: DiaryOptions, onProgress: OnProgress) {
    const db = currentDb();
    const result = await read(options, onProgress);
    return result.status === "read" ? previewOf(db, result) : result;
  }
  return { preview, close };
}

/** `isComplete` is the patient's word that she logged every attack of the measurable weeks. */
export const confirmDiaryImport = (
  { days, intakes, measurable }: DiaryPreview,
  chosen: ChosenClasses,
  isComplete: boolean,
) => storeDiary(currentDb(), { days, intakes: withClasses(intakes, chosen) }, (isComplete && measurable) || undefined);

export const undoDiaryImport = (id: string) => removeDiary(currentDb(), id);

export const useDiaryImports = () => useQuery(diaryImports, []);
