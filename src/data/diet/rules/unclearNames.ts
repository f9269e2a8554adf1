import { group } from "d3-array";
import { isCorrected } from "../../food/rules/identify";
import { correctionKey } from "../../food/rules/ownWords";
import { mayCutDown, maySuggest } from "../../food/rules/safety";
import { countRatings, MEALS_FOR_A_TIP } from "../../meals/rules/ratingCounts";
import { wasMostly, type Dish, type Learnt, type MeasuredMeal } from "./dishes";
import { isSteady } from "./steady";

const NAMES_ASKED_ABOUT = 3;

const unclearLines = ({ plate }: Pick<MeasuredMeal, "plate">) =>
  plate.lines.filter(({ certainty }) => certainty !== "known");

/** The few unknown or guessed names whose meaning could earn a tip, or is all that a steady meal lacks. */
export function unclearNames({ meals, dishes, foods }: Learnt) {
  const looksFine = ({ plate }: Dish) =>
    plate.lines.every(({ parts }) => parts.every(({ food }) => mayCutDown(food, foods))) &&
    unclearLines({ plate }).every(({ parts }) => parts.every(({ food }) => maySuggest(food, foods)));
  const steady = dishes.filter(
    (dish) => isSteady(dish) && wasMostly("green", dish) && unclearLines(dish).length === 1 && looksFine(dish),
  );
  const uses = meals
    .filter(({ items }) => items.length > 0)
    .flatMap((meal) =>
      unclearLines(meal).map(({ item }) => ({ name: item.name.trim(), language: item.language, meal })),
    )
    .filter((use) => !isCorrected(use, foods));
  return Array.from(group(uses, (use) => correctionKey(use)).values(), (own) => {
    const its = [...new Set(own.map(({ meal }) => meal))];
    const { green, red } = countRatings(its);
    const holdsBackMeal = steady.some(({ rated }) => its.includes(rated[0]!));
    return {
      name: own[0]!.name,
      language: own[0]!.language,
      mealCount: its.length,
      matters: holdsBackMeal || Math.max(green, red) >= MEALS_FOR_A_TIP,
    };
  })
    .filter(({ matters }) => matters)
    .sort((a, b) => b.mealCount - a.mealCount)
    .slice(0, NAMES_ASKED_ABOUT);
}
