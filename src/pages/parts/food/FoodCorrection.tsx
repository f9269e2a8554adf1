import * as m from "#messages";
import { correctName } from "../../../data/food/corrections";
import { isCorrected } from "../../../data/food/rules/identify";
import { foodsLike, searchFoods } from "../../../data/food/rules/search";
import type { FoodContext, TypedName } from "../../../data/food/rules/types";
import { foundFoodLabel } from "../../../data/food/text/foods";
import type { Meaning } from "../../../data/schema/foodCorrection";
import { useAttempt } from "../feedback/feedback";
import { FoodPicker } from "./FoodPicker";

interface Props {
  typed: TypedName;
  context: FoodContext;
  onDone: () => void;
}

/** Asks what a name in the diary stands for. */
export function FoodCorrection({ typed, context, onDone }: Props) {
  const attempt = useAttempt();
  const answer = (label: string, meaning: Meaning | null) => ({
    label,
    pick: () => attempt(correctName(typed, meaning).then(onDone)),
  });
  return (
    <FoodPicker
      question={m.food_question({ name: typed.name })}
      note={m.food_question_note()}
      foodsFor={(search) =>
        (search ? searchFoods(search) : foodsLike(typed)).map((found) =>
          answer(foundFoodLabel(found), { is: "food", food: found.food.id }),
        )
      }
      others={[
        answer(m.food_is_medicine(), { is: "medicine" }),
        answer(m.food_is_unlisted(), { is: "unlisted" }),
        ...(isCorrected(typed, context) ? [answer(m.food_forget_answer(), null)] : []),
      ]}
    />
  );
}
