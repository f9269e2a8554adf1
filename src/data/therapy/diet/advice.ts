import { mean } from "simple-statistics";
import { foodKey } from "../../food/foodName";
import type { FoodContext } from "../../food/types";
import type { Advice } from "../../schema/advice";
import type { RatedMeal, Report, Tip } from "../../schema/report";
import { ADVICE_OF_A_KIND } from "../../schema/reportLimits";
import type { DiaryEntry } from "../forming";
import { RED_FROM_MGDL_MIN } from "../rating";
import { culpritsOf } from "./blame";
import { bestSwapFirst, ideaFor, isFilling, maySuggest, swapsFor, wasMostly } from "./choices";
import { keyOf, learn, toStored, type Learnt, type OwnDish } from "./dishes";
import { portionFinding } from "./portions";
import { chooseSteady, isSteady } from "./steady";
import { deriveTips, mealsWithIds } from "./tips";

const BACKED_FROM_CHANCE_SMALL = 0.7;
const SWAPS = 3;

export const holdsAny = (names: readonly string[], { meal }: OwnDish) =>
  meal.items.some((item) => names.some((name) => foodKey(name) === foodKey(item.name)));

export const limitedFoods = (tips: readonly Tip[]) => tips.flatMap((tip) => (tip.kind === "limit" ? tip.foods : []));

function backedTips(tips: readonly Tip[], rated: readonly RatedMeal[], { dishes, foods }: Learnt) {
  const chances = new Map(dishes.map(({ key, prediction }) => [key, prediction.forecast.chanceSmall]));
  return tips.filter(({ kind, mealIds }) => {
    const own = mealsWithIds(mealIds, rated).flatMap(({ items }) => chances.get(keyOf(items, foods)) ?? []);
    return kind === "prefer" && own.length > 0 && mean(own) >= BACKED_FROM_CHANCE_SMALL;
  });
}

/** The best few, with no meal used twice. */
function chooseSwaps(steep: readonly OwnDish[], options: readonly OwnDish[], learnt: Learnt) {
  const pairs = steep.flatMap((instead) => swapsFor(instead, options, learnt)).sort(bestSwapFirst);
  const used = new Set<OwnDish>();
  return pairs.filter(({ instead, option }) => {
    if (used.size === 2 * SWAPS || used.has(instead) || used.has(option)) return false;
    used.add(instead).add(option);
    return true;
  });
}

/** One idea for each main starch or sugar: two meals that are steep for their rice need it said once. */
function chooseIdeas(steep: readonly OwnDish[], learnt: Learnt) {
  const ideas = new Map<string, Advice["ideas"][number]>();
  for (const dish of [...steep].sort((a, b) => b.prediction.mean - a.prediction.mean)) {
    const idea = ideaFor(dish.plate, learnt);
    if (idea && !ideas.has(foodKey(idea.food))) ideas.set(foodKey(idea.food), { dish: toStored(dish), ...idea });
  }
  return [...ideas.values()].slice(0, ADVICE_OF_A_KIND);
}

/** The rest of a diet, given the two-meal tips. No meal is both one to repeat and one to change. */
export function adviceBeside({ tips, mixed }: Pick<Report, "tips" | "mixed">, rated: RatedMeal[], learnt: Learnt) {
  const { dishes, foods } = learnt;
  const portions = [...mixed.flatMap((group) => group.foods), ...limitedFoods(tips)]
    .flatMap((food) => portionFinding(food, rated, foods) ?? [])
    .slice(0, ADVICE_OF_A_KIND);
  const bySize = portions.map(({ food }) => food);
  const backed = backedTips(tips, rated, learnt);
  const preferred = new Set(backed.flatMap((tip) => tip.foods.map(foodKey)));

  const unlimited = dishes.filter((dish) => !holdsAny([...limitedFoods(tips), ...bySize], dish));
  const options = unlimited.filter((dish) => maySuggest(dish, foods));
  const toChange = dishes.filter(
    (dish) =>
      dish.rated.length > 0 &&
      dish.key !== keyOf([], foods) &&
      !wasMostly("green", dish) &&
      !(isSteady(dish) && !wasMostly("red", dish)) &&
      !culpritsOf(dish.plate).some(({ item }) => preferred.has(foodKey(item.name))),
  );

  const swaps = chooseSwaps(toChange.filter(isFilling), options, learnt);
  const swapped = new Set(swaps.flatMap(({ instead, option }) => [instead, option]));
  const steep = toChange.filter(
    (dish) => !swapped.has(dish) && (wasMostly("red", dish) || dish.prediction.forecast.typical >= RED_FROM_MGDL_MIN),
  );
  const toRepeat = unlimited.filter((dish) => !steep.includes(dish) && !swaps.some(({ instead }) => instead === dish));

  return {
    ...chooseSteady(toRepeat, foods),
    swaps: swaps.map(({ instead, option, chance }) => ({
      instead: toStored(instead),
      try: toStored(option),
      chance: Math.round(100 * chance) / 100,
    })),
    ideas: chooseIdeas(
      steep.filter((dish) => !holdsAny(bySize, dish)),
      learnt,
    ),
    portions,
    backed: backed.map(({ id }) => id),
  } satisfies Advice;
}

/** All that a report stores of a diet. `meals` are all that were formed, and `rated` those with a rating. */
export function deriveDiet(meals: readonly DiaryEntry[], rated: RatedMeal[], foods: FoodContext) {
  const counted = deriveTips(rated, foods);
  return { ...counted, advice: adviceBeside(counted, rated, learn(meals, rated, foods)) };
}
