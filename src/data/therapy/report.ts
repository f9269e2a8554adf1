import type { FoodContext } from "../food/types";
import { FOODS_IN_A_MEAL } from "../schema/advice";
import type { Meal, OffScaleDays, Reading } from "../schema/diary";
import type { HeadacheDay } from "../schema/headache";
import type { History } from "../schema/history";
import type { RatedMeal, Report } from "../schema/report";
import type { Unit } from "../schema/units";
import { addDays, dateOf, toInstant } from "../time/calendar";
import { dateOfMeal } from "../time/places";
import { deriveDiet } from "./diet/advice";
import { migraineTrend } from "./migraineTrend";
import { TEST_DAYS } from "./phase";
import { countObstacles, type Assessed, type CurvePoint } from "./rating";

type AssessedMeal = Assessed<Meal & { id: string }>;

const toHundredths = (value: number) => Math.round(value * 100) / 100;

/** The evaluable meals, smallest rise first. */
export function rankMeals(meals: readonly AssessedMeal[]): RatedMeal[] {
  return meals
    .flatMap(({ id, eatenAt, type, items, zone, assessment }) => {
      if (!assessment.evaluable) return [];
      const { baselineMgdl, iaucMgdlMin, rating } = assessment;
      const curve = assessment.curve.map(([minute, value]): CurvePoint => [toHundredths(minute), toHundredths(value)]);
      return [
        {
          id,
          eatenAt,
          type,
          items: items.slice(0, FOODS_IN_A_MEAL),
          ...(zone && { zone }),
          baselineMgdl: toHundredths(baselineMgdl),
          iaucMgdlMin,
          rating,
          curve,
        },
      ];
    })
    .sort((a, b) => a.iaucMgdlMin - b.iaucMgdlMin || a.eatenAt.localeCompare(b.eatenAt));
}

export interface ReportInput {
  nowMs: number;
  zone: string;
  unit: Unit;
  email: string | null;
  history: History;
  foods: FoodContext;
  testStart: string;
  /** The meals since `testStart`. */
  meals: readonly AssessedMeal[];
  /** Meals of the last 28 days from before `testStart`: they mark days as observed, and nothing more. */
  earlierMeals: readonly Meal[];
  migraineDays: readonly HeadacheDay[];
  /** The readings around those meals. */
  readings: readonly Reading[];
  unusualDays: OffScaleDays;
}

export function buildReport({
  nowMs,
  meals,
  earlierMeals,
  migraineDays,
  readings,
  foods,
  ...copied
}: ReportInput): Report {
  const { zone, testStart } = copied;
  const dayOf = (meal: Meal) => dateOfMeal(meal, zone);
  const rated = rankMeals(meals);
  const manualCount = readings.filter((reading) => reading.source === "manual").length;
  const lastTestDay = addDays(testStart, TEST_DAYS - 1);
  return {
    ...copied,
    createdAt: toInstant(nowMs),
    testEnd: rated.map(dayOf).reduce((latest, date) => (date > latest ? date : latest), lastTestDay),
    meals: rated,
    leftOut: countObstacles(meals),
    readingCounts: { manual: manualCount, import: readings.length - manualCount },
    ...deriveDiet(meals, rated, foods),
    migraine: migraineTrend(migraineDays, [...earlierMeals, ...meals].map(dayOf), testStart, dateOf(nowMs, zone)),
  };
}
