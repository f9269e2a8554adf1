import * as m from "#messages";
import { formatGlucoseWithUnit } from "../../format/numbers";
import type { RatedMeal } from "../../schema/report";
import type { Unit } from "../../schema/units";
import { peakOf } from "../rules/curveScale";

/** How far the highest of these curves rose above its level before the meal. */
export function riseText(meals: readonly Pick<RatedMeal, "curve" | "baselineMgdl">[], unit: Unit) {
  const riseMgdl = Math.max(...meals.map((meal) => peakOf(meal)[1] - meal.baselineMgdl));
  if (riseMgdl < 1) return m.rise_none();
  const rise = formatGlucoseWithUnit(riseMgdl, unit);
  return meals.length > 1 ? m.rise_at_most({ rise }) : m.rise_by({ rise });
}
