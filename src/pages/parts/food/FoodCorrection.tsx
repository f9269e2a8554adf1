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
      question={`What is “${name}”?`}
      note="Your answer holds for every meal with this name."
      foodsFor={(search) =>
        (search ? searchFoods(search) : foodsLike(name)).map((found) =>
          answer(foundFoodLabel(found), { is: "food", food: found.food.id }),
        )
      }
      others={[
        answer("A medicine, not a food", { is: "medicine" }),
        answer("None of these", { is: "unlisted" }),
        ...(isCorrected(name, context) ? [answer("Forget my earlier answer", null)] : []),
      ]}
    />
  );
}
