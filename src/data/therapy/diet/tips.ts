import { foodKey, plainName } from "../../food/foodName";
import { identify } from "../../food/identify";
import { refusalOf } from "../../food/safety";
import type { FoodContext } from "../../food/types";
import type { MixedFoods, RatedMeal, Tip } from "../../schema/report";
import { countRatings, MEALS_FOR_A_TIP, MEALS_FOR_CONSISTENCY, supportOf } from "../evidence";
import { isCulprit } from "./blame";
import { isNoMeal } from "./plate";

const evidenceOf = (meals: readonly RatedMeal[]) => ({
  mealIds: meals.map((meal) => meal.id),
  counts: countRatings(meals),
});

export function mealsWithIds(ids: readonly string[], meals: readonly RatedMeal[]) {
  const wanted = new Set(ids);
  return meals.filter(({ id }) => wanted.has(id));
}

function toTip(kind: Tip["kind"], evidence: MixedFoods): Omit<Tip, "id"> {
  const { green, red } = evidence.counts;
  const total = evidence.mealIds.length;
  const clearMajority = kind === "prefer" ? red === 0 && 3 * green >= 2 * total : 2 * red >= total && red > green;
  const consistent = clearMajority && supportOf({ kind, counts: evidence.counts }) >= MEALS_FOR_CONSISTENCY;
  return { kind, ...evidence, strength: consistent ? "consistent" : "hint" };
}

/** Foods that were eaten in exactly the same meals form one group: the data cannot tell them apart. */
function groupFoods(meals: readonly RatedMeal[]): MixedFoods[] {
  const byFood = new Map<string, { name: string; meals: Set<RatedMeal> }>();
  for (const meal of meals) {
    for (const { name } of meal.items) {
      const food = byFood.get(foodKey(name)) ?? { name: plainName(name), meals: new Set() };
      food.meals.add(meal);
      byFood.set(foodKey(name), food);
    }
  }
  const groups = new Map<string, MixedFoods>();
  for (const food of byFood.values()) {
    const evidence = evidenceOf([...food.meals]);
    const key = JSON.stringify(evidence.mealIds);
    groups.set(key, { ...evidence, foods: [...(groups.get(key)?.foods ?? []), food.name] });
  }
  return [...groups.values()];
}

function keepingFoods<T extends MixedFoods>(group: T, mayName: (food: string) => boolean) {
  const foods = group.foods.filter(mayName);
  return foods.length > 0 ? [{ ...group, foods }] : [];
}

/** A portion such as "50 mg" can be all that shows a name to be a medicine. */
function mayPrefer(food: string, meals: readonly RatedMeal[], foods: FoodContext) {
  const lines = meals.flatMap((meal) => meal.items).filter(({ name }) => foodKey(name) === foodKey(food));
  return [null, ...lines.map((line) => line.portion)].every((portion) => refusalOf(food, foods, portion) === null);
}

/** Takes out the foods that a tip must not name, and the tips that are then empty. */
export const restrictTips = <T extends Omit<Tip, "id">>(
  tips: readonly T[],
  meals: readonly RatedMeal[],
  foods: FoodContext,
) =>
  tips.flatMap((tip) => {
    if (tip.kind === "pattern") return [tip];
    const own = mealsWithIds(tip.mealIds, meals);
    if (tip.kind === "prefer") return keepingFoods(tip, (food) => mayPrefer(food, own, foods));
    const red = own.filter(({ rating }) => rating === "red");
    return keepingFoods(tip, (food) => red.filter((meal) => isCulprit(food, meal, foods)).length >= MEALS_FOR_A_TIP);
  });

/** That a tablet or a black coffee went with all sorts of meals is no finding. */
export const restrictMixed = (mixed: readonly MixedFoods[], foods: FoodContext) =>
  mixed.flatMap((group) =>
    keepingFoods(group, (name) => {
      const item = { name, portion: null };
      return !identify(item, foods).medicine && !isNoMeal([item], foods);
    }),
  );

export function deriveTips(meals: readonly RatedMeal[], foods: FoodContext) {
  const candidates: Omit<Tip, "id">[] = [];
  const mixed: MixedFoods[] = [];
  for (const group of groupFoods(meals)) {
    const gentle = group.counts.green >= MEALS_FOR_A_TIP;
    const steep = group.counts.red >= MEALS_FOR_A_TIP;
    if (gentle && steep) mixed.push(group);
    else if (gentle || steep) candidates.push(toTip(gentle ? "prefer" : "limit", group));
  }

  const breakfasts = evidenceOf(meals.filter((meal) => meal.type === "breakfast"));
  if (breakfasts.counts.red >= MEALS_FOR_A_TIP) candidates.push(toTip("pattern", { ...breakfasts, foods: [] }));

  const tips: Tip[] = restrictTips(candidates, meals, foods)
    .sort((a, b) => Number(a.strength === "hint") - Number(b.strength === "hint") || supportOf(b) - supportOf(a))
    .map((tip, index) => ({ id: String(index + 1), ...tip }));
  return { tips, mixed: restrictMixed(mixed, foods) };
}
