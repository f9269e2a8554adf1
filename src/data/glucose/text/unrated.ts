import * as m from "#messages";
import { BASELINE_MIN, MAX_GAP_MIN, MIN_READINGS, WINDOW_MIN, type NoEvaluation } from "../../meals/rules/rating";
import type { Device } from "../../schema/measuring";

/** Why a meal has no rating, and what would help. `at` names the clock time of a minute of the meal. */
export function whyUnrated(
  assessment: NoEvaluation,
  { isWaiting, device }: { isWaiting: boolean; device: Device | undefined },
  at: (minute: number) => string,
): [status: string, ...reasons: string[]] {
  const hasNoSensor = device === "meter" || device === "none";
  const status = isWaiting && !hasNoSensor ? m.unrated_status_waiting() : m.unrated_status_not_rated();
  const remedy = device === "meter" ? [m.unrated_add_missing_reading()] : [];
  switch (assessment.obstacle) {
    case "overlap":
      return [status, m.unrated_overlap()];
    case "inProgress":
      return [m.unrated_status_under_way(), m.unrated_runs_until({ time: at(WINDOW_MIN) })];
    case "noReadings":
      if (hasNoSensor) return [m.unrated_status_not_measured()];
      return [status, m.unrated_no_readings({ from: at(-BASELINE_MIN), to: at(WINDOW_MIN) })];
    case "noBaseline":
      return [status, m.unrated_no_baseline({ minutes: BASELINE_MIN }), ...remedy];
    case "tooFewReadings":
      return [status, m.unrated_too_few_readings({ needed: MIN_READINGS, from: at(0), to: at(WINDOW_MIN) })];
    case "gap": {
      const gap = { from: at(assessment.fromMin), to: at(assessment.toMin) };
      return [status, m.unrated_gap({ ...gap, minutes: MAX_GAP_MIN }), ...remedy];
    }
  }
}
