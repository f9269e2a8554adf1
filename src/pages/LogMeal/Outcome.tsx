import type { ReactNode } from "react";
import { useClock } from "../../data/clock";
import { useDiaryDay } from "../../data/diary";
import type { SavedMeal } from "../../data/meals";
import { usePatient } from "../../data/patient";
import { sharedScale } from "../../data/report/curveScale";
import { riseText } from "../../data/report/riseText";
import { iaucText } from "../../data/text/findings";
import { WHY_HIGH_STARTS_DIFFER } from "../../data/text/meals";
import { dateOfMeal } from "../../data/time/places";
import { MealResult } from "../parts/meals/Rating";
import { Cell, Group } from "../parts/ui/Group";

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
