import type { Meal } from "../../schema/diary";
import type { RatedMeal } from "../../schema/report";
import { FOODS_IN_A_MEAL } from "../../schema/reportLimits";
import type { Assessed, CurvePoint } from "./rating";

export type AssessedMeal = Assessed<Meal & { id: string }>;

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
