import type { Food, FoodContext } from "../../food/rules/types";
import { withStarts } from "../../meals/rules/highStarts";
import { culpritsOf } from "../../meals/rules/plate";
import { RED_FROM_MGDL_MIN } from "../../meals/rules/rating";
import { countRatings } from "../../meals/rules/ratingCounts";
import type { RatedMeal } from "../../schema/report";
import type { Change } from "./change";
import { foodsIn, learn, servedAs, slotOf, SLOTS, wasMostly, type Dish, type Learnt } from "./dishes";
import { marksAmong, recipeMarkId, type IsDismissed, type StoredMarks } from "./marks";
import { portionFinding } from "./portions";
import { isFilling, isSteady, isSuggestible, mealsToRepeat, toEat } from "./steady";
import { bestSwapFirst, ideaFor, swapsFor, type Swap } from "./swaps";
import { deriveTips, isBacked } from "./tips";
import { withTypedMarks } from "./typedAdvice";

const SWAPS = 3;

const contradicts = (one: Change, other: Change) => one.eat.includes(other.leave[0]!);

/** The best few, each for another starch or sugar and with another meal. One that was dismissed takes no other's place. */
function chooseSwaps(steep: readonly Dish[], options: readonly Dish[], learnt: Learnt, isDismissed: IsDismissed) {
  const chosen: Swap[] = [];
  for (const swap of steep.flatMap((instead) => swapsFor(instead, options, learnt)).sort(bestSwapFirst)) {
    const standing = chosen.filter(({ change }) => !isDismissed(change));
    const isRepeat =
      chosen.some(({ change }) => change.leave[0] === swap.change.leave[0]) ||
      chosen.some(({ change }) => contradicts(change, swap.change) || contradicts(swap.change, change)) ||
      standing.some(({ option }) => option === swap.option);
    if (!isRepeat && standing.length < SWAPS) chosen.push(swap);
  }
  return chosen;
}

/** One idea for each starch or sugar that nothing else speaks of: two meals that are steep for their rice need one. */
function chooseIdeas(steep: readonly Dish[], spokenOf: readonly Food[], learnt: Learnt) {
  const ideas = new Map<Food, { change: Change; dish: Dish }>();
  for (const dish of steep.toSorted((a, b) => b.prediction.mean - a.prediction.mean)) {
    const change = ideaFor(dish, learnt);
    const [food] = change?.leave ?? [];
    if (change && food && !spokenOf.includes(food) && !ideas.has(food)) ideas.set(food, { change, dish });
  }
  return [...ideas.values()];
}

/**
 * All the advice that a test's rated meals give. It is worked out whenever it is shown, so it always follows today's
 * allergies, corrections and food table. No meal is both one to repeat and one to change.
 */
export function deriveDiet(rated: readonly RatedMeal[], foods: FoodContext, marks: StoredMarks = []) {
  const learnt = learn(withStarts(rated), foods);
  const marksOf = marksAmong(withTypedMarks(marks, rated, foods));
  const isDismissed = (change: Change) => marksOf(change).dismissed;

  const tips = deriveTips(learnt).map((tip) => ({ ...tip, isBacked: tip.kind === "prefer" && isBacked(tip, learnt) }));
  const foodsOfTips = (isWanted: (tip: (typeof tips)[number]) => boolean) =>
    tips.filter(isWanted).flatMap((tip) => tip.foods);
  const portions = foodsOfTips(({ kind }) => kind === "mixed" || kind === "limit").flatMap(
    (food) => portionFinding(food, learnt.meals) ?? [],
  );
  const sized = portions.map(({ food }) => food);
  const limited = [...foodsOfTips(({ kind }) => kind === "limit"), ...sized];
  function isMostlyGentle(food: Food) {
    const meals = learnt.meals.filter((meal) => foodsIn(meal).includes(food));
    return 2 * countRatings(meals).green > meals.length;
  }

  const mayOffer = (dish: Dish) => isSuggestible(dish, foods) && !foodsIn(dish).some((food) => limited.includes(food));
  const maySwapIn = (dish: Dish) => mayOffer(dish) && isFilling(dish) && !isDismissed(toEat(dish));
  const toChange = learnt.dishes.filter(
    (dish) =>
      !wasMostly("green", dish) &&
      !(isSteady(dish) && !wasMostly("red", dish)) &&
      !culpritsOf(dish.plate).some(isMostlyGentle),
  );
  const swaps = chooseSwaps(toChange.filter(isFilling), learnt.dishes.filter(maySwapIn), learnt, isDismissed);
  const steep = toChange.filter(
    (dish) =>
      !swaps.some(({ option }) => option === dish) &&
      (wasMostly("red", dish) || dish.prediction.forecast.typical >= RED_FROM_MGDL_MIN),
  );
  const swappedOut = swaps.map(({ change }) => change.leave[0]!);
  const advised = [...sized, ...swappedOut, ...swaps.flatMap(({ change }) => change.eat)];
  const ideas = chooseIdeas(steep, advised, learnt);

  const advisedAgainst = new Set([...steep, ...swaps.map(({ instead }) => instead)].map(({ plate }) => plate.dishKey));
  const toLeave = [...limited, ...swappedOut, ...ideas.flatMap(({ change }) => change.leave)];
  const mayRepeat = (dish: Dish) =>
    mayOffer(dish) && !foodsIn(dish).some((food) => toLeave.includes(food)) && !advisedAgainst.has(dish.plate.dishKey);
  const steady = SLOTS.flatMap((slot) =>
    mealsToRepeat(
      learnt.dishes.filter((dish) => mayRepeat(dish) && slotOf(servedAs(dish)) === slot),
      isDismissed,
    ),
  );

  return {
    learnt,
    marksOf,
    isRecipeDismissed: (id: string) => marks.some((mark) => mark.dismissed && mark.id === recipeMarkId(id)),
    steady,
    /** The foods that any of this advice says to have less of. */
    toLeave,
    swaps,
    ideas,
    portions,
    tips,
    /** Whether a dish, of this test or not, may be offered in place of another. */
    maySwapIn: (dish: Dish) => maySwapIn(dish) && mayRepeat(dish),
  };
}

export type Diet = ReturnType<typeof deriveDiet>;
