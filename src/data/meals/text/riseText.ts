import { formatGlucoseWithUnit } from "../../format/numbers";
import type { RatedMeal } from "../../schema/report";
import type { Unit } from "../../schema/units";
import { peakOf } from "../rules/curveScale";

/** How far the highest of these curves rose above its level before the meal. */
export function riseText(meals: readonly Pick<RatedMeal, "curve" | "baselineMgdl">[], unit: Unit) {
  const riseMgdl = Math.max(...meals.map((meal) => peakOf(meal)[1] - meal.baselineMgdl));
  return riseMgdl < 1
    ? "No rise"
    : `Up by ${meals.length > 1 ? "at most " : ""}${formatGlucoseWithUnit(riseMgdl, unit)}`;
}
