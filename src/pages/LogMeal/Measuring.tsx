import { useClock } from "../../data/clock";
import { useFoodContext } from "../../data/food/foods";
import { useTestProgress } from "../../data/glucose/currentTest";
import { pricksFor } from "../../data/glucose/rules/pricks";
import { isPlanned } from "../../data/glucose/rules/stripPlan";
import { plateOf } from "../../data/meals/rules/plate";
import { windowEndMs } from "../../data/meals/rules/rating";
import type { Meal } from "../../data/schema/diary";
import { Cell, Group } from "../parts/controls/Group";
import { MeasuringTimes } from "../parts/meals/MeasuringTimes";

/** During a test, what this meal needs in the way of readings. */
export function Measuring({ eatenAtMs, meal }: { eatenAtMs: number; meal: Meal }) {
  const { nowMs } = useClock();
  const progress = useTestProgress();
  const foods = useFoodContext();
  if (!progress || !foods || progress.device === "none" || windowEndMs(eatenAtMs) < nowMs) return null;
  if (progress.device === "sensor") return <p className="detail">Your sensor measures this meal by itself.</p>;
  if (!progress.plan)
    return <p className="detail">To be rated, a meal needs glucose readings from before and after.</p>;

  if (!isPlanned({ ...meal, dishKey: plateOf(meal.items, foods).dishKey }, progress.plan)) {
    return meal.items.length > 0 && <p className="detail">Your plan needs no strips for this one.</p>;
  }
  return (
    <Group title="Measure this meal">
      <Cell>
        <p>Just before the first bite, then at</p>
        <MeasuringTimes timesMs={pricksFor(eatenAtMs, [], eatenAtMs).dueMs} />
      </Cell>
    </Group>
  );
}
