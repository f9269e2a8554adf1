import { weekdayAndDate } from "../../format/dates";
import { formatGlucose, formatGlucoseWithUnit } from "../../format/numbers";
import { peakOf, sharedScale } from "../../meals/rules/curveScale";
import { withStarts, type WithStart } from "../../meals/rules/highStarts";
import { WINDOW_MIN } from "../../meals/rules/rating";
import { formatIauc, iaucUnit } from "../../meals/text/iauc";
import { foodsWithPortions, mealTypeLabel, ratingText, WHY_HIGH_STARTS_DIFFER } from "../../meals/text/meals";
import type { RatedMeal, Report } from "../../schema/report";
import { UNIT_LABELS } from "../../schema/units";
import { wallClock } from "../../time/calendar";

export function rankedOutline({ meals: rated, unit, zone }: Report) {
  const all = withStarts(rated);
  const meals = all.filter(({ startedHigh }) => !startedHigh);
  const scale = sharedScale(all);
  const top = `+${formatGlucoseWithUnit(scale.aboveMgdl, unit)}`;
  const bottom = `−${formatGlucoseWithUnit(scale.belowMgdl, unit)}`;

  function describe(meal: WithStart<RatedMeal>) {
    const [peakMin, peakMgdl] = peakOf(meal);
    const [date = "", time = ""] = wallClock(Date.parse(meal.eatenAt), meal.zone ?? zone).split("T");
    const hasRisen = peakMgdl > meal.baselineMgdl;
    return {
      rank: meal.startedHigh ? "" : String(meals.findIndex(({ id }) => id === meal.id) + 1),
      day: weekdayAndDate(date),
      time,
      type: mealTypeLabel(meal.type),
      foods: foodsWithPortions(meal.items),
      rating: ratingText(meal.rating, meal.startedHigh),
      iauc: formatIauc(meal.iaucMgdlMin, unit),
      baseline: formatGlucose(meal.baselineMgdl, unit),
      peak: hasRisen ? [formatGlucose(peakMgdl, unit), `${Math.round(peakMin)} min`] : ["no rise"],
    };
  }

  return {
    heading: "All meals, smallest rise first",
    note:
      `Times are the first bite, in local time. All curves share one scale: ${WINDOW_MIN} minutes across, and ` +
      `from ${bottom} to ${top} around the level before the meal, which is dotted. The shaded area is the iAUC.`,
    axes: { top, baseline: "Baseline", start: "0", end: `${WINDOW_MIN} min` },
    columns: {
      rank: ["Rank"],
      when: ["Eaten"],
      foods: ["Foods (portions)"],
      rating: ["Rating"],
      iauc: ["iAUC", iaucUnit(unit)],
      baseline: ["Baseline", UNIT_LABELS[unit]],
      peak: ["Peak", UNIT_LABELS[unit]],
      curve: ["Two-hour curve"],
    },
    meals,
    highStarts: {
      heading: "Meals that started high",
      note: `${WHY_HIGH_STARTS_DIFFER} These meals are not ranked.`,
      meals: all.filter(({ startedHigh }) => startedHigh),
    },
    scale,
    unit,
    /** Words a meal when it is drawn, since a screen shows only the first few of a year's thousand. */
    describe,
  };
}

export type RankedOutline = ReturnType<typeof rankedOutline>;
