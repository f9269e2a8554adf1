import { median } from "d3-array";
import { mayServe, nutrientsOf } from "../../diet/recipes/ingredients";
import { RECIPES } from "../../diet/recipes/recipes";
import { SIDES, type Side } from "../../diet/recipes/sides";
import type { Recipe } from "../../diet/recipes/types";
import type { Diet } from "../../diet/rules/diet";
import { servedAs, slotOf, wasMostly, type Slot } from "../../diet/rules/dishes";
import { gentlerVersions } from "../../diet/rules/gentlerVersions";
import { mealMarkId } from "../../diet/rules/marks";
import type { Prediction } from "../../diet/rules/model";
import { plateMadeOf, recipePlate } from "../../diet/rules/recipePlate";
import { isSteady, toEat } from "../../diet/rules/steady";
import { comparedWithUsual } from "../../diet/rules/usual";
import type { Food, Nutrients } from "../../food/rules/types";
import { foodById } from "../../food/table/foods";
import type { Ingredient } from "../../schema/ingredients";
import type { PlannedDish } from "../../schema/plan";
import { MEAL_TYPES, type MealType } from "../../schema/vocabulary";
import { completed } from "./ownMeals";

const MAIN_FROM_G = 80;

/** A dish that this patient may be served. */
export interface Option {
  /** The recipe's id, or the mark of the patient's own meal. */
  key: string;
  kind: Slot;
  recipe?: Recipe;
  own?: { foods: Food[]; sides: Side[]; stored: NonNullable<PlannedDish["own"]> };
  ingredients: readonly Ingredient[];
  nutrients: Nutrients;
  prediction: Prediction;
}

export const toPlanned = (option: Option | undefined, slot: MealType): PlannedDish => ({
  slot,
  ...(option?.recipe && { recipe: option.recipe.id }),
  ...(option?.own && { own: option.own.stored }),
});

/** All that the planner may choose from for one patient, and what speaks for each dish. */
function menuAnew(diet: Diet) {
  const { model, foods, dishes } = diet.learnt;
  const measured = (ingredients: readonly Ingredient[], plate = plateMadeOf(ingredients, foods)) => ({
    ingredients,
    nutrients: nutrientsOf(ingredients),
    prediction: model.predict(plate),
  });

  const recipes = RECIPES.filter(
    ({ id, ingredients }) => mayServe(ingredients, foods) && !diet.isRecipeDismissed(id),
  ).map((recipe): Option => ({
    key: recipe.id,
    kind: recipe.kind,
    recipe,
    ...measured(recipe.ingredients, recipePlate(recipe, foods)),
  }));
  const byRecipe = new Map(recipes.map((option) => [option.key, option]));

  function ownOption(stored: NonNullable<PlannedDish["own"]>, slot: MealType): Option | undefined {
    const sides = SIDES.filter(({ id }) => stored.sides.includes(id));
    const ingredients = [...stored.ingredients, ...sides.flatMap((side) => side.ingredients)];
    if (!mayServe(ingredients, foods)) return undefined;
    const eat = stored.ingredients.map(([id]) => foodById(id)!);
    if (diet.marksOf({ kind: "meal", eat, leave: [] }).dismissed) return undefined;
    return { key: mealMarkId(eat), kind: slotOf(slot), own: { foods: eat, sides, stored }, ...measured(ingredients) };
  }
  const holdsFoodToLeave = (ingredients: readonly Ingredient[]) =>
    ingredients.some(([id]) => diet.toLeave.some((food) => food.id === id));
  /** Its sides can make a light meal steeper than most recipes are. */
  const isStillGentle = (option: Option) =>
    isSteady(option) ||
    option.prediction.mean <=
      (median(recipes, ({ kind, prediction }) => (kind === option.kind ? prediction.mean : null)) ?? 0);
  const own = diet.steady.flatMap((dish) => {
    const stored = completed(dish, (side) => mayServe(side, foods) && !holdsFoodToLeave(side));
    const option = stored && ownOption(stored, servedAs(dish));
    return option && isStillGentle(option) ? option : [];
  });

  const steep = dishes.filter((dish) => !wasMostly("green", dish)).sort((a, b) => a.rated.length - b.rated.length);
  const replaced = new Map(
    steep.flatMap((dish) => gentlerVersions(dish, diet.learnt, diet).map(({ recipe, food }) => [recipe.id, food])),
  );

  const comparisons = new Map(MEAL_TYPES.map((type) => [type, comparedWithUsual(diet.learnt, type)]));
  const preferred = diet.tips.flatMap((tip) =>
    tip.isBacked && !diet.marksOf({ kind: "prefer", eat: tip.foods, leave: [] }).dismissed ? tip.foods : [],
  );

  return {
    diet,
    options: [...new Map([...own, ...recipes].map((option) => [option.key, option])).values()],
    holdsFoodToLeave,
    /** Undefined if the dish may not be served today. */
    optionOf: ({ recipe, own, slot }: PlannedDish) => (own ? ownOption(own, slot) : byRecipe.get(recipe ?? "")),
    /** The steep favourite of which a recipe is the gentler version. */
    replacedBy: ({ key }: Option) => replaced.get(key),
    /** A main ingredient that gave this patient small rises. */
    preferredIn: ({ ingredients }: Option) =>
      preferred.find((food) => ingredients.some(([id, grams]) => id === food.id && grams >= MAIN_FROM_G)),
    /** The patient's own measurements of one of her meals. */
    measurementsOf: ({ key }: Option) => dishes.find((dish) => mealMarkId(toEat(dish).eat) === key)?.rated ?? [],
    /** No more than holds. */
    promiseOf(option: Option, slot: MealType) {
      if (isSteady(option)) return "steady";
      return comparisons.get(slot)!(option.prediction) === "gentler" ? "gentler" : null;
    },
  };
}

export type Menu = ReturnType<typeof menuAnew>;

const menus = new WeakMap<Diet, Menu>();

export function menuOf(diet: Diet) {
  if (!menus.has(diet)) menus.set(diet, menuAnew(diet));
  return menus.get(diet)!;
}
