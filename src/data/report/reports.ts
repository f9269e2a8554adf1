import type { Locale } from "#language";
import * as m from "#messages";
import { loadPatient } from "../account/patient";
import { readClock } from "../clock";
import { shareFile } from "../device/files";
import { loadFoodContext } from "../food/context";
import { inLanguage } from "../format/locale";
import { loadEpisodes } from "../glucose/episodes";
import { MIN_EVALUABLE_MEALS, missingForReport, TEST_DAYS, testDayOf } from "../glucose/rules/phase";
import { testsOf, unreportedSince, type Tests } from "../glucose/rules/testMeals";
import { loadTestEvidence } from "../glucose/testEvidence";
import { loadHeadacheDiary, loadMeasuredBaseline } from "../headache/queries";
import { rankMeals } from "../meals/rules/rankMeals";
import { NotAllowed } from "../schema/notAllowed";
import type { Report } from "../schema/report";
import { REPORT_DIARY_DAYS } from "../schema/reportLimits";
import { acknowledge, acknowledgedFacts } from "../store/acknowledgements";
import type { Database } from "../store/database";
import { allEntries, entryById } from "../store/queries";
import { currentDb, useQuery } from "../store/session";
import { remove, save, saveSingle } from "../store/write";
import { lastDays } from "../time/spans";
import { deviceTextRenderer } from "./deviceTextRenderer";
import { withName } from "./outline/background";
import type { Outline } from "./outline/outline";
import { buildReport, figuresOf, testEndOf, testFindings } from "./rules/report";
import { changesBetween } from "./rules/reportChanges";

type Clock = ReturnType<typeof readClock>;

/** Of the earliest test that had a report. Each report hands on which that was, as the first test's own can be deleted. */
async function loadFirstTest(db: Database, start: string, tests: Tests, nowMs: number, last?: Report) {
  const handedOn = tests.starts.findLast((date) => last?.firstTest && date <= last.firstTest.from);
  const [first] = [handedOn ?? start, ...tests.reports.map(({ testStart }) => testStart)].sort();
  if (!first || first >= start) return undefined;
  const { meals, ...evidence } = await loadTestEvidence(db, first, tests, nowMs);
  const rated = rankMeals(meals);
  if (rated.length === 0) return undefined;
  return figuresOf({ ...evidence, testStart: first, testEnd: testEndOf(first, rated, tests.zone), meals: rated });
}

/** The report as it would be made now: on the current test, or in place of the report `renewedId`. */
async function draftReport(db: Database, { nowMs, today, ...clock }: Clock, renewedId?: string) {
  const patient = await loadPatient(db);
  const { email, unit, history, testStart, reports, programme } = patient;
  if (!history || !testStart) throw new NotAllowed(m.report_make_not_begun());
  const lastId = renewedId ?? reports[0]?.id;
  const last = (lastId && (await entryById(db, "report", lastId))) || undefined;
  const start = renewedId && last ? last.testStart : testStart.date;
  const stored = last?.testStart === start ? last : undefined;
  // A journey since then must not make a report differ.
  const zone = stored?.zone ?? clock.zone;
  const tests = testsOf({ testStart, reports }, zone);

  // All is worked out from the diary, so that nothing that was deleted outlives an update.
  const [evidence, foods, entries, weeks, episodes] = await Promise.all([
    loadTestEvidence(db, start, tests, nowMs),
    loadFoodContext(db),
    loadHeadacheDiary(db, lastDays(REPORT_DIARY_DAYS, today)),
    allEntries(db, "week"),
    loadEpisodes(db, unreportedSince(start, tests), zone),
  ]);
  // Not with the others: loading two tests at once makes the enclosing transaction fail.
  const firstTest = await loadFirstTest(db, start, tests, nowMs, last);
  const measuredBaseline = await loadMeasuredBaseline(db);
  const findings = testFindings({ ...evidence, foods, zone, testStart: start });
  const fresh = buildReport({
    // The new report must be the latest, even if the clock has been set back.
    nowMs: Math.max(nowMs, last ? Date.parse(last.createdAt) + 1 : 0),
    ...{ zone, unit, email, history, findings, firstTest, episodes },
    diary: {
      ...entries,
      ...(measuredBaseline && { measuredBaseline }),
      weeks,
      start: tests.starts[0]!,
      adviceFrom: programme.start ?? today,
      today,
    },
  });
  return { fresh, changes: stored && changesBetween(stored, fresh) };
}

/** The twelve weeks count from the first report, which may be deleted. */
async function keepProgrammeStart(db: Database) {
  const { start } = (await loadPatient(db)).programme;
  if (start) await saveSingle(db, "programme", { start });
}

/** Stores a report unless it would only repeat the one that it follows. Resolves to the id of the one that now stands. */
export function storeReport(db: Database, clock: Clock, renewedId?: string) {
  return db.atomically(async () => {
    const { fresh, changes } = await draftReport(db, clock, renewedId);
    if (changes?.length === 0) return renewedId;
    // An update needs no meals: deleted readings must not keep the headache days from the doctor.
    if (!changes && !missingForReport(testDayOf(fresh.testStart, clock.today), fresh.meals.length).nothing) {
      throw new NotAllowed(m.report_make_too_early({ days: TEST_DAYS, meals: MIN_EVALUABLE_MEALS }));
    }
    const id = crypto.randomUUID();
    await save(db, "report", id, fresh);
    await keepProgrammeStart(db);
    return id;
  });
}

export const makeReport = (renewedId?: string) => storeReport(currentDb(), readClock(), renewedId);

export const changesSinceReport = (id: string, db = currentDb()) =>
  db.consistently(async () => (await draftReport(db, readClock(), id)).changes ?? []);

/** It makes a whole report to find out, so it runs only while `isWatched`. Undefined until it is known. */
export function useChangesSinceReport(id: string, isWatched: boolean) {
  const found = useQuery(
    async (db) => (isWatched ? { id, changes: await changesSinceReport(id, db) } : undefined),
    [id, isWatched],
  );
  return isWatched && found?.id === id ? found.changes : undefined;
}

/** Resolves to a function that brings it back. */
export function deleteReport(id: string) {
  const db = currentDb();
  return db.atomically(async () => {
    await keepProgrammeStart(db);
    return remove(db, "report", id);
  });
}

const loadPdfWriter = () => import("./pdf/reportPdf");

/** Loads the PDF's code and fonts ahead of the tap: browsers open the share sheet only soon after one. */
export const preparePdf = () => loadPdfWriter().then(({ loadFonts }) => loadFonts());

const NAME_QUESTION = { topic: "nameForPdf", facts: ["declined"] };

/** She is asked once. The sample patient's PDF goes to no doctor. */
export async function needsNameForPdf() {
  const db = currentDb();
  const [{ email, history }, answers] = await Promise.all([
    loadPatient(db),
    acknowledgedFacts(db, NAME_QUESTION.topic),
  ]);
  return email !== null && !history?.name && answers.length === 0;
}

/** Null is the answer that she wants none on it. */
export function answerNameForPdf(name: string | null) {
  const db = currentDb();
  return db.atomically(async () => {
    if (name) await saveSingle(db, "history", { ...(await db.single("history"))!, name });
    else await acknowledge(db, [NAME_QUESTION]);
  });
}

/** Under her name of today, which she may have given or changed since the report was made. */
export async function sharePdf(makeOutline: () => Outline, language: Locale) {
  const name = (await currentDb().single("history"))?.name;
  const { reportPdf, loadFonts } = await loadPdfWriter();
  const fonts = await loadFonts();
  const file = inLanguage(language, () => {
    const outline = makeOutline();
    const pdf = reportPdf({ ...outline, patient: withName(outline.patient, name) }, fonts, deviceTextRenderer());
    return new File([pdf], outline.fileName, { type: "application/pdf" });
  });
  await shareFile(file);
}
