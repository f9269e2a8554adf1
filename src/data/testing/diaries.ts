import { summariseGlucose } from "../glucose/rules/summary";
import { assessMeals } from "../meals/rules/rating";
import { buildReport, testFindings } from "../report/rules/report";
import { generateDiary, SAMPLE_ANSWERS } from "../sample/generateDiary";
import { REPORT_DIARY_DAYS } from "../schema/reportLimits";
import { addDays, dateOf, datesBetween, instantOfWallClock, MINUTE_MS, startOfDate, toInstant } from "../time/calendar";
import { lastDays, within } from "../time/spans";

export const START = "2026-03-02";
export const ZONE = "Europe/Berlin";
export const HISTORY = { ...SAMPLE_ANSWERS, allergies: [], completedAt: "2026-03-02T06:00:00.000Z" };

/** What is personal about foods for a patient with these answers. */
export function foodsOf(answers = {}) {
  const { dietType, allergies, preventiveMeds, corrections = [] } = { ...HISTORY, ...answers };
  return { dietType, allergies, medicines: preventiveMeds, corrections };
}

/** Every property test draws the same cases on every run. */
export const SEEDED = { seed: 20260302, numRuns: 200 };

export const mealAt = (atMs, foods = ["toast"], type = "lunch") => ({
  id: `meal-${atMs}`,
  eatenAt: toInstant(atMs),
  type,
  items: foods.map((food) => (typeof food === "string" ? { name: food, portion: null } : food)),
});

/** Readings from pairs of minutes after `atMs` and mg/dL. */
export const samplesAfter = (atMs, points) =>
  points.map(([minute, valueMgdl]) => ({ atMs: atMs + Math.round(minute * MINUTE_MS), valueMgdl }));

const RISE_MGDL = { green: 10, amber: 30, red: 60 };

/** One meal every three hours, each given as its rating, its foods, and perhaps its type and its baseline. */
export function diaryOf(entries) {
  const timeOf = (index) => instantOfWallClock(`${START}T06:00`, ZONE) + index * 180 * MINUTE_MS;
  const curveOf = ([rating, , , baselineMgdl = 90]) =>
    [0, 30, 60, 90, 120].map((minute) => [minute, baselineMgdl + (minute ? RISE_MGDL[rating] : 0)]);
  return {
    meals: entries.map(([, foods, type], index) => mealAt(timeOf(index), foods, type)),
    samples: entries.flatMap((entry, index) => samplesAfter(timeOf(index), curveOf(entry))),
  };
}

export const morningOfDay = (number, time = "09:00") =>
  instantOfWallClock(`${addDays(START, number - 1)}T${time}`, ZONE);

/** The report on a diary, made on the morning of day 15 unless `changes` says otherwise. */
export function reportOn({ meals, samples, migraineDays = [], intakes = [], weeks = [] }, changes = {}) {
  const { nowMs = morningOfDay(15), zone = ZONE, foods = foodsOf(changes.history), readings, ...others } = changes;
  const today = dateOf(nowMs, zone);
  const findings = testFindings({
    ...{ zone, foods, testStart: START },
    meals: assessMeals(meals, samples, nowMs),
    samples: readings ?? samples.map(() => ({ source: "import" })),
    glucose: summariseGlucose(
      samples.toSorted((a, b) => a.atMs - b.atMs),
      datesBetween(START, addDays(START, 13)).map((date) => startOfDate(date, zone)),
    ),
  });
  const days = within(migraineDays, lastDays(REPORT_DIARY_DAYS, today));
  return buildReport({
    ...{ nowMs, zone, findings, unit: "mgdl", email: "patient@example.org", history: HISTORY },
    episodes: [],
    diary: { start: START, adviceFrom: addDays(START, 14), today, days, intakes, weeks },
    ...others,
  });
}

/** The report of the sample patient's diary, kept for `days` days. */
export function sampleReport(changes = {}, days = 14) {
  const diary = generateDiary(START, addDays(START, days - 1), ZONE);
  const meals = diary.meals.map((meal, index) => ({ ...meal, id: String(index) }));
  const nowMs = morningOfDay(days + 1);
  return reportOn({ ...diary, meals }, { nowMs, ...changes });
}
