import * as m from "#messages";
import { risesSeen } from "../../diet/text/advice";
import { shownName } from "../../food/rules/shownName";
import { foodList, foodsTitle } from "../../food/text/foods";
import { listed } from "../../format/lists";
import { countRatings } from "../../meals/rules/ratingCounts";
import type { MealType } from "../../schema/vocabulary";
import type { Menu, Option } from "../rules/menu";
import type { Serving } from "../rules/servings";

export function dishName({ recipe, own }: Option) {
  if (!own) return recipe!.name();
  const [foods, sides] = [foodsTitle(own.foods), listed(own.sides.map(({ name }) => name()))];
  return sides ? m.plan_own_with_sides({ foods, sides }) : foods;
}

export const stepsOf = ({ recipe }: Pick<Option, "recipe">) => recipe?.steps().split("\n") ?? [m.plan_own_steps()];

export const batchLabel = ({ batch }: Serving) =>
  batch && (batch === "cookTwice" ? m.plan_cook_twice() : m.plan_leftovers());

/** Why a dish is in this patient's plan, if there is more to that than its being a gentle recipe. */
export function reasonFor(option: Option, menu: Menu) {
  const [replaced, preferred] = [menu.replacedBy(option), menu.preferredIn(option)];
  if (option.own) {
    const measured = menu.measurementsOf(option);
    return measured.length > 0
      ? m.plan_reason_own_measured({ rises: risesSeen(countRatings(measured)) })
      : m.plan_reason_own();
  }
  if (replaced) return m.plan_reason_gentler_version({ food: shownName(replaced) });
  return preferred && m.plan_reason_preferred({ food: shownName(preferred) });
}

export function promiseFor(option: Option, slot: MealType, menu: Menu) {
  const promise = menu.promiseOf(option, slot);
  return promise && (promise === "steady" ? m.plan_steady() : m.plan_gentler({ slot }));
}

/** What makes a week this patient's own. */
export function weekSummary(week: readonly Serving[], menu: Menu) {
  const options = [...new Set(week.flatMap(({ option }) => option ?? []))];
  const ownCount = options.filter(({ own }) => own).length;
  const replaced = [...new Set(options.flatMap((option) => menu.replacedBy(option) ?? []))];
  const preferred = [...new Set(options.flatMap((option) => menu.preferredIn(option) ?? []))];
  const left = [...new Set(menu.diet.toLeave)].filter(
    (food) =>
      !replaced.includes(food) && !options.some(({ ingredients }) => ingredients.some(([id]) => id === food.id)),
  );
  const { allergies, dietType } = menu.diet.learnt.foods;
  return [
    m.plan_summary_basis({ count: menu.diet.learnt.rated.length }),
    ownCount > 0 && m.plan_summary_own({ count: ownCount }),
    replaced.length > 0 && m.plan_summary_versions({ foods: foodList(replaced) }),
    preferred.length > 0 && m.plan_summary_preferred({ foods: foodList(preferred) }),
    left.length > 0 && m.plan_summary_left_out({ foods: foodList(left) }),
    (allergies.length > 0 || dietType !== "omnivore") && m.plan_summary_filtered(),
    dietType === "vegan" && m.plan_summary_vegan(),
  ].filter((sentence) => sentence !== false);
}
