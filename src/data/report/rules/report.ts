import { learn } from "../../diet/rules/dishes";
import { deriveTips, isHint } from "../../diet/rules/tips";
import type { FoodContext } from "../../food/rules/types";
import { daysOf } from "../../glucose/rules/episodes";
import { TEST_DAYS } from "../../glucose/rules/phase";
import { quantile } from "../../glucose/rules/summary";
import { countDays } from "../../headache/rules/days";
import { PERIOD_DAYS } from "../../headache/rules/progress";
import { withStarts } from "../../meals/rules/highStarts";
import { rankMeals, type AssessedMeal } from "../../meals/rules/rankMeals";
import { countObstacles } from "../../meals/rules/rating";
import { countRatings } from "../../meals/rules/ratingCounts";
import type { RatedMeal, Report } from "../../schema/report";
import { MAX_EPISODES } from "../../schema/reportLimits";
import type { GlucoseEpisode, GlucoseSummary, ReportDiary, TestFigures } from "../../schema/reportParts";
import type { SourcedSample } from "../../schema/vocabulary";
import { addDays, toInstant } from "../../time/calendar";
import { dateOfMeal } from "../../time/places";
import type { Span } from "../../time/spans";
import { lastDays } from "../../time/spans";

interface TestInput {
  zone: string;
  foods: FoodContext;
  testStart: string;
  mealsFrom?: string;
  meals: readonly AssessedMeal[];
  /** The readings around those meals. */
  samples: readonly SourcedSample[];
  glucose: GlucoseSummary;
}

/** The part of a report that comes from its test's meals and readings. */
type Findings = Pick<
  Report,
  "testStart" | "testEnd" | "mealsFrom" | "meals" | "leftOut" | "readingCounts" | "glucose" | "tips" | "mixed"
>;

/** Day 14, or the last day after it with a rated meal. */
export const testEndOf = (testStart: string, rated: readonly RatedMeal[], zone: string) =>
  rated.map((meal) => dateOfMeal(meal, zone)).reduce((a, b) => (a > b ? a : b), addDays(testStart, TEST_DAYS - 1));

function recordOfTips(rated: readonly RatedMeal[], context: FoodContext) {
  const record: Pick<Report, "tips" | "mixed"> = { tips: [], mixed: [] };
  for (const tip of deriveTips(learn(withStarts(rated), context))) {
    const { kind, foods, meals, counts } = tip;
    const evidence = {
      foodIds: foods.map(({ id }) => id),
      foods: foods.map(({ name }) => name),
      mealIds: meals.map(({ id }) => id),
      counts,
    };
    const strength = isHint(tip) ? "hint" : "consistent";
    if (kind === "mixed") record.mixed.push(evidence);
    else record.tips.push({ ...evidence, id: String(record.tips.length + 1), kind, strength });
  }
  return record;
}

export function testFindings({ zone, foods, meals, samples, ...copied }: TestInput): Findings {
  const rated = rankMeals(meals);
  const manualCount = samples.filter(({ source }) => source === "manual").length;
  return {
    ...copied,
    testEnd: testEndOf(copied.testStart, rated, zone),
    meals: rated,
    leftOut: countObstacles(meals),
    readingCounts: { manual: manualCount, import: samples.length - manualCount },
    ...recordOfTips(rated, foods),
  };
}

export function figuresOf({
  testStart,
  mealsFrom,
  testEnd,
  meals,
  glucose,
}: Pick<Findings, "testStart" | "mealsFrom" | "testEnd" | "meals" | "glucose">): TestFigures {
  const rises = meals.map(({ iaucMgdlMin }) => iaucMgdlMin);
  return {
    from: mealsFrom ?? testStart,
    to: testEnd,
    counts: countRatings(meals),
    medianIaucMgdlMin: rises.length > 0 ? Math.round(quantile(rises, 0.5)) : 0,
    sensor: glucose?.sensor ?? null,
  };
}

/** The totals that every report holds, whichever release reads it. A day is observed if it was answered. */
function migraineTotals(diary: ReportDiary, testStart: string): Report["migraine"] {
  function observed(span: Span) {
    const { migraine, answered } = countDays(diary, span);
    return { ...span, migraineDays: migraine, observedDays: answered };
  }
  const last28 = observed(lastDays(PERIOD_DAYS, diary.today));
  return {
    total: observed({ from: testStart, to: diary.today }),
    weeks: [],
    last28,
    ratePer30Days: last28.observedDays === PERIOD_DAYS ? (30 * last28.migraineDays) / PERIOD_DAYS : null,
  };
}

const withoutId = <T extends object>(entry: T) =>
  Object.fromEntries(Object.entries(entry).filter(([key]) => key !== "id")) as T;

interface ReportInput extends Pick<Report, "zone" | "unit" | "email" | "history" | "firstTest"> {
  nowMs: number;
  findings: Findings;
  episodes: GlucoseEpisode[];
  diary: ReportDiary;
}

export function buildReport({ nowMs, findings, episodes, diary, firstTest, ...copied }: ReportInput) {
  const glucoseEpisodes = episodes.slice(-MAX_EPISODES);
  return {
    ...copied,
    ...findings,
    ...(firstTest && { firstTest }),
    glucoseEpisodes,
    unusualDays: daysOf(glucoseEpisodes),
    createdAt: toInstant(nowMs),
    migraine: migraineTotals(diary, findings.testStart),
    diary: {
      ...diary,
      // Notes are the patient's own, and are not for the doctor.
      days: diary.days.map((day) => ({ ...withoutId(day), note: null })),
      intakes: diary.intakes.map(withoutId),
      weeks: diary.weeks.map(withoutId),
    },
  } satisfies Report;
}
