import * as m from "#messages";
import { listed } from "../../format/lists";
import { MAX_GAP_MIN, MIN_READINGS } from "../../meals/rules/rating";
import type { Report } from "../../schema/report";
import { OBSTACLES, type Obstacle } from "../../schema/vocabulary";

const LEFT_OUT_REASONS: Record<Obstacle, (values: { count: number }) => string> = {
  overlap: m.report_meals_left_out_overlap,
  inProgress: m.report_meals_left_out_in_progress,
  noReadings: m.report_meals_left_out_no_readings,
  noBaseline: m.report_meals_left_out_no_baseline,
  tooFewReadings: ({ count }) => m.report_meals_left_out_too_few_readings({ count, readings: MIN_READINGS }),
  gap: ({ count }) => m.report_meals_left_out_gap({ count, minutes: MAX_GAP_MIN }),
};

export const leftOutReasons = (leftOut: Report["leftOut"]) =>
  listed(OBSTACLES.filter((why) => leftOut[why] > 0).map((why) => LEFT_OUT_REASONS[why]({ count: leftOut[why] })));

export function completeness({ meals, leftOut }: Report) {
  const left = OBSTACLES.reduce((sum, why) => sum + leftOut[why], 0);
  const rated = m.report_test_rated({ count: meals.length, total: meals.length + left });
  return left === 0 ? rated : `${rated} ${m.report_test_left_out({ mealsByReason: leftOutReasons(leftOut) })}`;
}
