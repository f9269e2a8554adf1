import * as m from "#messages";
import type { ReactNode } from "react";
import { usePatient } from "../../data/account/patient";
import { useClock } from "../../data/clock";
import { useDiaryDay } from "../../data/diary/diary";
import type { SavedMeal } from "../../data/meals/meals";
import { sharedScale } from "../../data/meals/rules/curveScale";
import { iaucText } from "../../data/meals/text/iauc";
import { riseText } from "../../data/meals/text/riseText";
import { dateOfMeal } from "../../data/time/places";
import { Cell, Group } from "../parts/controls/Group";
import { MealResult } from "../parts/meals/Rating";

/** What was measured after a saved meal. Only one without a rating shows `children` instead. */
export function Outcome({ entry, children }: { entry: SavedMeal; children: ReactNode }) {
  const { unit } = usePatient();
  const day = useDiaryDay(dateOfMeal(entry, useClock().zone));
  if (!day) return null;
  const result = day.meals.find(({ id }) => id === entry.id)?.result;
  if (!result) return children;

  const iauc = iaucText(result.iaucMgdlMin, unit);
  return (
    <Group title={m.log_meal_outcome_heading()} note={m.log_meal_outcome_note({ iauc })}>
      <Cell>
        <MealResult meal={result} scale={sharedScale([result])} unit={unit} detail={riseText([result], unit)} />
        {result.startedHigh && <p className="detail">{m.rating_started_high_explained()}</p>}
      </Cell>
    </Group>
  );
}
