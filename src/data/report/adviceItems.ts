import { plainName } from "../food/foodName";
import type { Dish, Forecast, Idea, PortionFinding, Swap } from "../schema/advice";
import type { MixedFoods, RatedMeal, Tip } from "../schema/report";
import type { MealType, Rating } from "../schema/vocabulary";
import * as text from "../text/advice";
import { foodsWithPortions } from "../text/meals";
import { capitalised } from "../text/words";
import { dishMarkId, foodMarkId, tipMarkIds } from "../therapy/diet/marks";
import { mealsWithIds } from "../therapy/diet/tips";
import { countRatings } from "../therapy/evidence";

/** Meals whose curves are drawn alike. An item with two such sides compares them, the one to leave first. */
export interface Side {
  label: string;
  meals: RatedMeal[];
}

export interface AdviceItem {
  /** The same in every report that gives this advice. */
  id: string;
  /** Where "tried" and "dismissed" are kept. None if the item advises nothing. */
  markIds: string[];
  title: string;
  /** The rise that the item is about, if it is about one. */
  rating?: Rating;
  evidence: string;
  note?: string;
  /** The advice as something to do. */
  change?: string;
  /** The foods that it suggests eating. */
  suggested?: string[];
  sides: Side[];
  /** What a swap replaces, as it reads inside a sentence. */
  replaces?: string;
  /** Set if the item is a meal to eat. */
  meal?: { type?: MealType; portions?: string; forecast?: Forecast };
}

/** A side with only its most typical meal. Its meals are in the order of their rises. */
export const middleOf = ({ label, meals }: Side): Side => ({
  label,
  meals: meals.filter((_, index) => index === meals.length >> 1),
});

const namesOf = ({ items }: Dish) => items.map(({ name }) => name);

const marked = (...markIds: string[]) => ({ id: markIds[0]!, markIds });

/** Words each kind of advice, and finds its evidence among a report's rated meals. */
export function itemsAmong(meals: readonly RatedMeal[]) {
  const side = (label: string, ids: readonly string[]): Side => ({ label, meals: mealsWithIds(ids, meals) });
  const sideOf = (dish: Dish) => side(capitalised(text.dishName(dish.items)), dish.ratedIds);
  const seen = (dish: Dish) => text.risesSeen(countRatings(sideOf(dish).meals));
  // Tips name foods in lower case, which would turn "BBQ" into "Bbq".
  const typed = new Map(meals.flatMap(({ items }) => items.map(({ name }) => [plainName(name), name] as const)));
  const spelt = (food: string) => text.inSentence(typed.get(food) ?? food);

  return {
    meal: (dish: Dish, note?: string): AdviceItem => ({
      ...marked(dishMarkId("meal", dish.items)),
      title: sideOf(dish).label,
      rating: middleOf(sideOf(dish)).meals[0]?.rating,
      evidence: seen(dish),
      note,
      change: `Have ${text.dishName(dish.items)} ${dish.type === "snack" ? "as a snack" : `for ${dish.type}`}`,
      suggested: namesOf(dish),
      sides: [sideOf(dish)],
      meal: { type: dish.type, portions: foodsWithPortions(dish.items), forecast: dish.forecast },
    }),

    starter: (names: string[]): AdviceItem => {
      const items = names.map((name) => ({ name }));
      return {
        ...marked(dishMarkId("meal", items)),
        title: text.foodsTitle(names),
        evidence: text.STARTER_EVIDENCE,
        note: text.STARTER_NOTE,
        change: `Try ${text.dishName(items)}`,
        suggested: names,
        sides: [],
        meal: {},
      };
    },

    swap: ({ instead, try: option }: Swap): AdviceItem => {
      const [from, to] = [text.dishName(instead.items), text.dishName(option.items)];
      return {
        ...marked(dishMarkId("swap", instead.items)),
        title: text.swapTitle(from, to),
        evidence: text.swapEvidence(seen(instead), seen(option)),
        change: `Have ${to} instead of ${from}`,
        replaces: from,
        suggested: namesOf(option),
        sides: [sideOf(instead), sideOf(option)],
      };
    },

    idea: (idea: Idea): AdviceItem => ({
      ...marked(foodMarkId("idea", idea.food.toLowerCase())),
      title: text.ideaText(idea),
      evidence: `${sideOf(idea.dish).label}: ${seen(idea.dish).toLowerCase()}`,
      change: text.ideaText(idea),
      suggested: idea.gentler,
      sides: [sideOf(idea.dish)],
    }),

    portion: (finding: PortionFinding): AdviceItem => ({
      // It takes the place of a tip to limit the food, and so inherits that tip's marks.
      ...marked(foodMarkId("limit", finding.food)),
      title: capitalised(spelt(finding.food)),
      evidence: text.portionEvidence(finding),
      change: text.portionTitle(spelt(finding.food)),
      sides: [side("Large portions", finding.large.mealIds), side("Small portions", finding.small.mealIds)],
    }),

    tip: (tip: Tip): AdviceItem => {
      const shown = { ...tip, foods: tip.foods.map(spelt) };
      return {
        ...marked(...tipMarkIds(tip)),
        title: text.tipTitle(shown),
        rating: tip.kind === "prefer" ? "green" : "red",
        evidence: text.tipEvidence(tip),
        note: text.tipNote(tip),
        change: text.tipChange(shown),
        suggested: tip.kind === "prefer" ? tip.foods : [],
        sides: [side(tip.kind === "pattern" ? "Breakfasts" : text.tipTitle(shown), tip.mealIds)],
      };
    },

    mixed: ({ foods, counts, mealIds }: MixedFoods): AdviceItem => ({
      id: foodMarkId("mixed", foods[0]!),
      markIds: [],
      title: text.foodsTitle(foods.map(spelt)),
      evidence: text.risesSeen(counts),
      sides: [side(text.foodsTitle(foods.map(spelt)), mealIds)],
    }),
  };
}
