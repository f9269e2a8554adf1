import { formatGlucoseWithUnit } from "../../format/numbers";
import { counted } from "../../format/words";
import { BASELINE_MIN, MAX_GAP_MIN, MIN_READINGS, WINDOW_MIN, type NoEvaluation } from "../../meals/rules/rating";
import type { Device, OffScale } from "../../schema/measuring";
import type { Unit } from "../../schema/units";
import { PRICKS_PER_MEAL } from "../rules/pricks";
import { stripPlan, STRIPS_FOR_A_REPORT } from "../rules/stripPlan";

export function stripsSummary(count: number | undefined) {
  const needs = `One meal takes ${PRICKS_PER_MEAL} strips, and a report ${STRIPS_FOR_A_REPORT} in all.`;
  const dishes = count === undefined ? 0 : stripPlan([], count, 1).toChoose.length;
  return dishes > 0 ? `${needs} Yours are enough to measure ${counted(dishes, "usual meal")} twice.` : needs;
}

export const OFF_SCALE_LABELS: Record<OffScale["side"], string> = { high: "HI", low: "LO" };

export const meterDisplay = (result: Pick<OffScale, "side"> | { valueMgdl: number }, unit: Unit) =>
  "side" in result ? OFF_SCALE_LABELS[result.side] : formatGlucoseWithUnit(result.valueMgdl, unit);

/** Shown in the form at once. For LO, the whole advice follows the save. */
export const OFF_SCALE_ADVICE: Record<OffScale["side"], string> = {
  high: "Wash and dry your hands, and measure again. If it still shows HI, or you feel unwell, get medical help now.",
  low: "If you feel shaky, sweaty or unwell, have sugar now. Save this to see what to do next.",
};

/** Why a meal has no rating, and what would help. `at` names the clock time of a minute of the meal. */
export function whyUnrated(
  assessment: NoEvaluation,
  { isWaiting, device }: { isWaiting: boolean; device: Device | undefined },
  at: (minute: number) => string,
): [status: string, reason: string] {
  const awaitsFile = isWaiting && device !== "meter" && device !== "none";
  const status = awaitsFile ? "Waiting for readings." : "Not rated.";
  const remedy = device === "meter" ? " If you took one, add it with its time." : "";
  switch (assessment.obstacle) {
    case "overlap":
      return [status, "Another meal is less than two hours away, so their rises mix."];
    case "inProgress":
      return ["Under way.", `Its two hours run until ${at(WINDOW_MIN)}.`];
    case "noReadings":
      if (device === "meter" || device === "none") return ["Not measured.", ""];
      return [status, `There are no readings from ${at(-BASELINE_MIN)} to ${at(WINDOW_MIN)}.`];
    case "noBaseline":
      return [status, `There is no reading in the ${BASELINE_MIN} minutes before the first bite.${remedy}`];
    case "tooFewReadings":
      return [status, `It needs at least ${MIN_READINGS} readings from ${at(0)} to ${at(WINDOW_MIN)}.`];
    case "gap": {
      const gap = `between ${at(assessment.fromMin)} and ${at(assessment.toMin)}`;
      return [status, `There is no reading ${gap}, and a gap may last ${MAX_GAP_MIN} minutes at most.${remedy}`];
    }
  }
}
