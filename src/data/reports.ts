import { readClock } from "./clock";
import { shareFile } from "./device/files";
import { NotAllowed } from "./failure";
import { loadPatient } from "./patient";
import type { Outline } from "./report/outline";
import { loadEvidence, loadUnusualDays } from "./store/assessment";
import type { Database } from "./store/database";
import { END_OF_TIME_MS, entryById, mealsBetween, migraineDaysBetween } from "./store/queries";
import { currentDb, useQuery } from "./store/session";
import { save } from "./store/write";
import { assessEvidence } from "./therapy/assessDiary";
import { RECENT_DAYS } from "./therapy/migraineTrend";
import { MIN_EVALUABLE_MEALS, missingForReport, TEST_DAYS, testDayOf } from "./therapy/phase";
import { buildReport } from "./therapy/report";
import { addDays, startOfDate } from "./time/calendar";

export const useReport = (id: string) => useQuery((db) => entryById(db, "report", id), [id]);

async function gatherReport(db: Database) {
  const { nowMs, zone, today } = readClock();
  const { email, unit, history, testStart } = await loadPatient(db);
  if (!history || !testStart) throw new NotAllowed("The test has not begun.");
  const start = testStart.date;
  const startMs = startOfDate(start, zone);
  const recentFrom = addDays(today, 1 - RECENT_DAYS);
  const [evidence, earlierMeals, migraineDays, unusualDays] = await Promise.all([
    loadEvidence(db, startMs, END_OF_TIME_MS),
    mealsBetween(db, startOfDate(recentFrom, zone), startMs - 1),
    migraineDaysBetween(db, recentFrom < start ? recentFrom : start, today),
    loadUnusualDays(db, start, zone),
  ]);
  const report = buildReport({
    ...{ nowMs, zone, unit, email, history, testStart: start, earlierMeals, migraineDays, unusualDays },
    meals: assessEvidence(evidence, nowMs),
    foods: evidence.foods,
    readings: evidence.readings,
  });
  if (!missingForReport(testDayOf(start, today), report.meals.length).nothing) {
    throw new NotAllowed(`A report needs ${TEST_DAYS} days and ${MIN_EVALUABLE_MEALS} meals that can be rated.`);
  }
  return report;
}

export async function makeReport(db = currentDb()) {
  const report = await db.consistently(() => gatherReport(db));
  await save(db, "report", crypto.randomUUID(), report);
}

const loadPdfWriter = () => import("./report/pdf/reportPdf");

/** Loads the PDF's code and fonts ahead of the tap: browsers open the share sheet only soon after one. */
export const preparePdf = () => loadPdfWriter().then(({ loadFonts }) => loadFonts());

export async function sharePdf(outline: Outline) {
  const { reportPdf, loadFonts } = await loadPdfWriter();
  await shareFile(new File([reportPdf(outline, await loadFonts())], outline.fileName, { type: "application/pdf" }));
}
