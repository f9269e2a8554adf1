import * as m from "#messages";
import { correctName } from "../../../data/food/corrections";
import { isCorrected } from "../../../data/food/rules/identify";
import { foodsLike, searchFoods } from "../../../data/food/rules/search";
import type { FoodContext } from "../../../data/food/rules/types";
import { foundFoodLabel } from "../../../data/food/text/foods";
import type { Meaning } from "../../../data/schema/foodCorrection";
import { useAttempt } from "../feedback/feedback";
import { FoodPicker } from "./FoodPicker";

interface Props {
  name: string;
  context: FoodContext;
  onDone: () => void;
}

/** Asks what a name in the diary stands for. */
export function FoodCorrection({ name, context, onDone }: Props) {
  const attempt = useAttempt();
  const answer = (label: string, meaning: Meaning | null) => ({
    label,
    pick: () => attempt(correctName(name, meaning).then(onDone)),
  });
  return (
    <FoodPicker
      question={m.food_question({ name })}
      note={m.food_question_note()}
      foodsFor={(search) =>
        (search ? searchFoods(search) : foodsLike(name)).map((found) =>
          answer(foundFoodLabel(found), { is: "food", food: found.food.id }),
        )
      }
      others={[
        answer(m.food_is_medicine(), { is: "medicine" }),
        answer(m.food_is_unlisted(), { is: "unlisted" }),
        ...(isCorrected(name, context) ? [answer(m.food_forget_answer(), null)] : []),
      ]}
    />
  );
}
