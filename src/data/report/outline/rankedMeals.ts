import * as m from "#messages";
import { weekdayAndDate } from "../../format/dates";
import { formatGlucose, formatGlucoseWithUnit } from "../../format/numbers";
import { peakOf, sharedScale } from "../../meals/rules/curveScale";
import { withStarts, type WithStart } from "../../meals/rules/highStarts";
import { WINDOW_MIN } from "../../meals/rules/rating";
import { formatIauc, iaucUnit } from "../../meals/text/iauc";
import { foodsWithPortions, mealTypeLabel, ratingText } from "../../meals/text/meals";
import type { RatedMeal, Report } from "../../schema/report";
import { UNIT_LABELS } from "../../schema/units";
import { wallClock } from "../../time/calendar";

export function rankedOutline({ meals: rated, unit, zone }: Report) {
  const all = withStarts(rated);
  const meals = all.filter(({ startedHigh }) => !startedHigh);
  const ranks = new Map(meals.map(({ id }, index) => [id, String(index + 1)]));
  const scale = sharedScale(all);
  const top = `+${formatGlucoseWithUnit(scale.aboveMgdl, unit)}`;
  const bottom = `−${formatGlucoseWithUnit(scale.belowMgdl, unit)}`;

  function describe(meal: WithStart<RatedMeal>) {
    const [peakMin, peakMgdl] = peakOf(meal);
    const [date = "", time = ""] = wallClock(Date.parse(meal.eatenAt), meal.zone ?? zone).split("T");
    const hasRisen = peakMgdl > meal.baselineMgdl;
    return {
      rank: ranks.get(meal.id) ?? "",
      day: weekdayAndDate(date),
      time,
      type: mealTypeLabel(meal.type),
      foods: foodsWithPortions(meal.items),
      rating: ratingText(meal.rating, meal.startedHigh),
      iauc: formatIauc(meal.iaucMgdlMin, unit),
      baseline: formatGlucose(meal.baselineMgdl, unit),
      peak: hasRisen
        ? [formatGlucose(peakMgdl, unit), m.report_ranked_minutes({ minutes: Math.round(peakMin) })]
        : [m.report_ranked_no_rise()],
    };
  }

  return {
    heading: m.report_ranked_heading(),
    note: m.report_ranked_note({ minutes: WINDOW_MIN, bottom, top }),
    axes: {
      top,
      baseline: m.report_ranked_glucose_baseline(),
      start: "0",
      end: m.report_ranked_minutes({ minutes: WINDOW_MIN }),
    },
    columns: {
      rank: [m.report_ranked_column_rank()],
      when: [m.report_ranked_column_eaten()],
      foods: [m.report_ranked_column_foods()],
      rating: [m.report_ranked_column_rating()],
      iauc: [m.report_ranked_column_iauc(), iaucUnit(unit)],
      baseline: [m.report_ranked_glucose_baseline(), UNIT_LABELS[unit]],
      peak: [m.report_ranked_column_peak(), UNIT_LABELS[unit]],
      curve: [m.report_ranked_column_curve()],
    },
    meals,
    highStarts: {
      heading: m.report_ranked_high_starts_heading(),
      note: `${m.rating_started_high_explained()} ${m.report_ranked_high_starts_note()}`,
      meals: all.filter(({ startedHigh }) => startedHigh),
    },
    scale,
    unit,
    /** Words a meal when it is drawn, since a screen shows only the first few of a year's thousand. */
    describe,
  };
}

export type RankedOutline = ReturnType<typeof rankedOutline>;
