import { memo, useEffect } from "react";
import type { MealFields } from "../../data/forms/meal";
import { useEatenBefore } from "../../data/meals";
import { MEAL_TYPES, type MealType } from "../../data/schema/vocabulary";
import { labelled } from "../../data/text/words";
import { suggestMealType } from "../../data/therapy/mealTiming";
import { dateOf } from "../../data/time/calendar";
import { dateOfMeal } from "../../data/time/places";
import { ChoiceField } from "../parts/forms/ChoiceField";
import { usePreset } from "../parts/forms/Form";
import { useKept } from "../parts/shell/draft";
import { Below } from "../parts/ui/Group";

interface Props {
  atMs: number | null;
  zone: string;
  /** The type of the earlier meal whose foods were taken. */
  repeated: MealType | undefined;
  isNew: boolean;
}

/** A new meal's type is suggested until the patient chooses. Ionic's radios are too slow to draw again at each key. */
export const MealTypeField = memo(function MealTypeField({ atMs, zone, repeated, isNew }: Props) {
  const preset = usePreset<MealFields>();
  const meals = useEatenBefore()?.meals;
  const [isSuggested, setSuggested] = useKept("followsClock", isNew);
  useEffect(() => {
    if (!isSuggested || atMs === null) return;
    const had = meals?.filter((meal) => dateOfMeal(meal, zone) === dateOf(atMs, zone)).map(({ type }) => type);
    preset("type", suggestMealType(atMs, zone, { had, repeated }));
  }, [isSuggested, atMs, zone, meals, repeated, preset]);
  return (
    <Below>
      <ChoiceField name="type" label="Meal type" options={labelled(MEAL_TYPES)} onChoose={() => setSuggested(false)} />
    </Below>
  );
});
