import { foodKey } from "../../food/foodName";
import { identify } from "../../food/identify";
import { refusalOf } from "../../food/safety";
import type { FoodContext } from "../../food/types";
import type { Advice, Dish } from "../../schema/advice";
import type { Report } from "../../schema/report";
import { adviceBeside } from "./advice";
import { mayCutDown } from "./blame";
import { asSuggested } from "./choices";
import { learn, substanceOf } from "./dishes";
import { restrictMixed, restrictTips } from "./tips";

/** A report from before there was a model holds its rated meals, which is all that it takes to work the advice out. */
function storedAdvice(report: Report, foods: FoodContext): Advice {
  if (report.advice) return report.advice;
  const { meals, history } = report;
  const then = { ...foods, dietType: history.dietType, allergies: history.allergies };
  const counted = { tips: restrictTips(report.tips, meals, then), mixed: restrictMixed(report.mixed, then) };
  return adviceBeside(counted, meals, learn(meals, meals, then));
}

/** A medicine that has been stopped since is still no food. */
function withMedicinesOf({ history }: Report, foods: FoodContext) {
  const stopped = [...history.preventiveMeds, ...(history.acuteMeds ?? [])].filter(
    (name) => !foods.medicines.includes(name),
  );
  return stopped.length === 0 ? foods : { ...foods, medicines: [...foods.medicines, ...stopped] };
}

const sizeOf = ({ tips, steady, light, gentlest, swaps, ideas, portions }: Pick<Report, "tips"> & Advice) =>
  [
    tips.flatMap((tip) => tip.foods),
    steady,
    light,
    gentlest,
    swaps,
    ideas,
    ideas.flatMap((one) => one.gentler),
    portions,
  ].flat().length;

/**
 * A report's advice as it may be given today, with each meal's items as they may be named. The only way from a stored
 * report to a screen or a file: allergies, medicines and the table itself can all have changed since it was made.
 */
export function safeToday(report: Report, today: FoodContext) {
  const foods = withMedicinesOf(report, today);
  const stored = storedAdvice(report, foods);

  const kcalOf = (item: Dish["items"][number]) => identify(item, foods).kcal;
  // The weightiest food comes first, since a title has room for only a few.
  const named = (dish: Dish, items: Dish["items"] | null) =>
    items?.length ? [{ ...dish, items: [...items].sort((a, b) => kcalOf(b) - kcalOf(a)) }] : [];
  const toEat = (dish: Dish) => named(dish, asSuggested(dish.items, foods));
  const toChange = (dish: Dish) => named(dish, substanceOf(dish.items, foods));

  const tips = restrictTips(report.tips, report.meals, foods);
  const advice: Advice = {
    steady: stored.steady.flatMap(toEat),
    light: stored.light.flatMap(toEat),
    gentlest: stored.gentlest.flatMap(toEat),
    swaps: stored.swaps.flatMap(({ chance, ...swap }) =>
      toChange(swap.instead).flatMap((instead) => toEat(swap.try).map((option) => ({ instead, try: option, chance }))),
    ),
    ideas: stored.ideas
      .filter(({ food }) => mayCutDown(food, foods))
      .flatMap(({ dish, food, gentler }) =>
        toChange(dish).map((steep) => ({
          dish: steep,
          food,
          gentler: gentler.filter((name) => refusalOf(name, foods) === null),
        })),
      ),
    portions: stored.portions.filter(({ food }) => mayCutDown(food, foods)),
    backed: stored.backed,
  };
  const isWithheld = sizeOf({ tips, ...advice }) < sizeOf({ tips: report.tips, ...stored });

  // "Keep it small" says more than "limit" or "mixed", and takes their place.
  const bySize = new Set(advice.portions.map(({ food }) => foodKey(food)));
  const withoutSized = <T extends { foods: string[] }>(groups: T[]) =>
    groups.flatMap((group) => {
      const left = group.foods.filter((food) => !bySize.has(foodKey(food)));
      return left.length > 0 || group.foods.length === 0 ? [{ ...group, foods: left }] : [];
    });
  return { ...advice, tips: withoutSized(tips), mixed: withoutSized(restrictMixed(report.mixed, foods)), isWithheld };
}

export type SafeAdvice = ReturnType<typeof safeToday>;
