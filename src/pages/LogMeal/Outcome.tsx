import type { ReactNode } from "react";
import { usePatient } from "../../data/account/patient";
import { useClock } from "../../data/clock";
import { useDiaryDay } from "../../data/diary/diary";
import type { SavedMeal } from "../../data/meals/meals";
import { sharedScale } from "../../data/meals/rules/curveScale";
import { iaucText } from "../../data/meals/text/iauc";
import { WHY_HIGH_STARTS_DIFFER } from "../../data/meals/text/meals";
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

  const area = iaucText(result.iaucMgdlMin, unit);
  return (
    <Group title="What was measured" note={`The rating goes by the shaded area, so by how high and how long: ${area}.`}>
      <Cell>
        <MealResult meal={result} scale={sharedScale([result])} unit={unit} detail={riseText([result], unit)} />
        {result.startedHigh && <p className="detail">{WHY_HIGH_STARTS_DIFFER}</p>}
      </Cell>
    </Group>
  );
}
