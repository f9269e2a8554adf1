import type { ReactNode } from "react";
import { useClock } from "../../data/clock";
import { useDiaryDay } from "../../data/diary";
import type { SavedMeal } from "../../data/meals";
import { usePatient } from "../../data/patient";
import { sharedScale } from "../../data/report/curveScale";
import { riseText } from "../../data/report/riseText";
import { iaucText } from "../../data/text/findings";
import { dateOfMeal } from "../../data/time/places";
import { MealResult } from "../parts/meals/Rating";
import { Cell, Group } from "../parts/ui/Group";

/** What was measured after a saved meal. Only one without a rating shows `children` instead. */
export function Outcome({ entry, children }: { entry: SavedMeal; children: ReactNode }) {
  const { unit } = usePatient();
  const day = useDiaryDay(dateOfMeal(entry, useClock().zone));
  if (!day) return null;
  const meal = day.meals.find(({ id }) => id === entry.id);
  if (!meal?.showsRating || !meal.assessment.evaluable) return children;

  const { assessment } = meal;
  const area = iaucText(assessment.iaucMgdlMin, unit);
  return (
    <Group title="What was measured" note={`The rating goes by the shaded area, so by how high and how long: ${area}.`}>
      <Cell>
        <MealResult
          meal={assessment}
          scale={sharedScale([assessment])}
          unit={unit}
          detail={riseText([assessment], unit)}
        />
      </Cell>
    </Group>
  );
}
