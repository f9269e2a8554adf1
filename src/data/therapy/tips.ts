import { mayLimit, mayPrefer, type Restrictions } from "../food/foodFilter";
import { plainName } from "../food/foodName";
import type { MixedFoods, RatedMeal, Tip } from "../schema/report";
import { countRatings, MEALS_FOR_A_TIP, MEALS_FOR_CONSISTENCY, supportOf } from "./evidence";

const evidenceOf = (meals: readonly RatedMeal[]) => ({
  mealIds: meals.map((meal) => meal.id),
  counts: countRatings(meals),
});

function toTip(kind: Tip["kind"], evidence: MixedFoods): Omit<Tip, "id"> {
  const { green, red } = evidence.counts;
  const total = evidence.mealIds.length;
  const clearMajority = kind === "prefer" ? red === 0 && 3 * green >= 2 * total : 2 * red >= total && red > green;
  const consistent = clearMajority && supportOf({ kind, counts: evidence.counts }) >= MEALS_FOR_CONSISTENCY;
  return { kind, ...evidence, strength: consistent ? "consistent" : "hint" };
}

/** Foods that were eaten in exactly the same meals form one group: the data cannot tell them apart. */
function groupFoods(meals: readonly RatedMeal[]): MixedFoods[] {
  const mealsByFood = new Map<string, RatedMeal[]>();
  for (const meal of meals) {
    for (const food of new Set(meal.items.map((item) => plainName(item.name)))) {
      if (!mealsByFood.has(food)) mealsByFood.set(food, []);
      mealsByFood.get(food)!.push(meal);
    }
  }
  const groups = new Map<string, MixedFoods>();
  for (const [food, itsMeals] of mealsByFood) {
    const evidence = evidenceOf(itsMeals);
    const key = JSON.stringify(evidence.mealIds);
    groups.set(key, { ...evidence, foods: [...(groups.get(key)?.foods ?? []), food] });
  }
  return [...groups.values()];
}

/** Takes out the foods that a tip must not name, and the tips that are then empty. */
export function restrictTips<T extends Pick<Tip, "kind" | "foods">>(tips: readonly T[], restrictions: Restrictions) {
  return tips.flatMap((tip) => {
    if (tip.kind === "pattern") return [tip];
    const foods = tip.foods.filter((food) => (tip.kind === "prefer" ? mayPrefer(food, restrictions) : mayLimit(food)));
    return foods.length > 0 ? [{ ...tip, foods }] : [];
  });
}

export function deriveTips(meals: readonly RatedMeal[], restrictions: Restrictions) {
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

  const tips: Tip[] = restrictTips(candidates, restrictions)
    .sort((a, b) => Number(a.strength === "hint") - Number(b.strength === "hint") || supportOf(b) - supportOf(a))
    .map((tip, index) => ({ id: String(index + 1), ...tip }));
  return { tips, mixed };
}
