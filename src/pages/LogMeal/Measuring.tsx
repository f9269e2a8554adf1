import * as m from "#messages";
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
  if (progress.device === "sensor") return <p className="detail">{m.log_meal_sensor_measures()}</p>;
  if (!progress.plan) return <p className="detail">{m.log_meal_needs_readings()}</p>;

  if (!isPlanned({ ...meal, dishKey: plateOf(meal.items, foods).dishKey }, progress.plan)) {
    return meal.items.length > 0 && <p className="detail">{m.log_meal_needs_no_strips()}</p>;
  }
  return (
    <Group title={m.log_meal_measure_heading()}>
      <Cell>
        <p>{m.log_meal_measure_above_times()}</p>
        <MeasuringTimes timesMs={pricksFor(eatenAtMs, [], eatenAtMs).dueMs} />
      </Cell>
    </Group>
  );
}
