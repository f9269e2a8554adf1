import * as m from "#messages";
import { memo, useEffect } from "react";
import { useEatenBefore } from "../../data/meals/meals";
import type { MealFields } from "../../data/meals/rules/mealForm";
import { suggestMealType } from "../../data/meals/rules/mealTiming";
import { mealTypeLabel } from "../../data/meals/text/meals";
import { MEAL_TYPES, type MealType } from "../../data/schema/vocabulary";
import { dateOf } from "../../data/time/calendar";
import { dateOfMeal } from "../../data/time/places";
import { Below } from "../parts/controls/Group";
import { ChoiceField } from "../parts/forms/ChoiceField";
import { useKept } from "../parts/forms/draft";
import { usePreset } from "../parts/forms/Form";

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
  const options = Object.fromEntries(MEAL_TYPES.map((type) => [type, mealTypeLabel(type)]));
  return (
    <Below>
      <ChoiceField name="type" label={m.log_meal_type_label()} options={options} onChoose={() => setSuggested(false)} />
    </Below>
  );
});
