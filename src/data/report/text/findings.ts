import { listed } from "../../format/lists";
import { counted } from "../../format/words";
import { MAX_GAP_MIN, MIN_READINGS } from "../../meals/rules/rating";
import type { Report } from "../../schema/report";
import { OBSTACLES, type Obstacle } from "../../schema/vocabulary";

const LEFT_OUT_REASONS: Record<Obstacle, string> = {
  overlap: "within two hours of another meal",
  inProgress: "whose two hours had not passed",
  noReadings: "without readings",
  noBaseline: "without a reading before the first bite",
  tooFewReadings: `with fewer than ${MIN_READINGS} readings`,
  gap: `with a gap of over ${MAX_GAP_MIN} minutes in the readings`,
};

export const leftOutReasons = (leftOut: Report["leftOut"]) =>
  listed(OBSTACLES.filter((why) => leftOut[why] > 0).map((why) => `${leftOut[why]} ${LEFT_OUT_REASONS[why]}`));

export function completeness({ meals, leftOut }: Report) {
  const left = OBSTACLES.reduce((sum, why) => sum + leftOut[why], 0);
  const rated = `${meals.length} of ${counted(meals.length + left, "logged meal")} could be rated.`;
  return left === 0 ? rated : `${rated} Left out: ${leftOutReasons(leftOut)}.`;
}
