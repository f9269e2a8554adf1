import * as m from "#messages";
import { foodList, foodsTitle } from "../../food/text/foods";
import type { WithStart } from "../../meals/rules/highStarts";
import { countRatings } from "../../meals/rules/ratingCounts";
import type { RatedMeal } from "../../schema/report";
import type { Rating } from "../../schema/vocabulary";
import type { Change } from "../rules/change";
import type { Dish } from "../rules/dishes";
import type { Forecast } from "../rules/model";
import type { PortionFinding } from "../rules/portions";
import { isFilling, toEat } from "../rules/steady";
import type { Swap } from "../rules/swaps";
import type { Tip } from "../rules/tips";
import * as text from "../text/advice";
import { changeText } from "../text/change";

type ShownMeal = WithStart<RatedMeal>;

/** Meals whose curves are drawn alike. An item with two such sides compares them, the one to leave first. */
export interface Side {
  label: string;
  /** Smallest rise first. */
  meals: ShownMeal[];
}

/** One piece of advice in words, with its evidence. */
export interface AdviceItem {
  change: Change;
  title: string;
  /** The rise that the item is about, if it is about one. */
  rating?: Rating;
  evidence: string;
  note?: string;
  sides: Side[];
  forecast?: Forecast;
}

/** A side with only its most typical meal. */
export const middleOf = ({ label, meals }: Side): Side => ({
  label,
  meals: meals.filter((_, index) => index === meals.length >> 1),
});

const side = (label: string, meals: readonly ShownMeal[]): Side => ({
  label,
  meals: meals.toSorted((a, b) => a.iaucMgdlMin - b.iaucMgdlMin),
});

const seen = (meals: readonly ShownMeal[]) => text.risesSeenTitle(countRatings(meals));
const seenInSentence = (meals: readonly ShownMeal[]) => text.risesSeen(countRatings(meals));

export function mealItem(dish: Dish): AdviceItem {
  const change = toEat(dish);
  const own = side(foodsTitle(change.eat), dish.rated);
  return {
    change,
    title: own.label,
    rating: middleOf(own).meals[0]?.rating,
    evidence: seen(dish.rated),
    note: isFilling(dish) || change.type === "snack" ? undefined : m.advice_light_note(),
    sides: [own],
    forecast: dish.prediction.forecast,
  };
}

export const swapItem = ({ change, instead, option }: Swap): AdviceItem => ({
  change,
  title: m.advice_swap_title({ foods: foodsTitle(change.eat), replaced: foodList(change.leave) }),
  evidence: m.advice_swap_evidence({ rises: seen(option.rated), replacedRises: seenInSentence(instead.rated) }),
  sides: [side(foodsTitle(change.leave), instead.rated), side(foodsTitle(change.eat), option.rated)],
});

export function ideaItem(change: Change, meals: readonly ShownMeal[]): AdviceItem {
  const food = foodList(change.leave);
  return {
    change,
    title: changeText(change),
    evidence: m.advice_idea_evidence({ food, rises: seenInSentence(meals) }),
    sides: [side(m.advice_idea_meal({ food }), meals)],
  };
}

export const portionItem = (finding: PortionFinding): AdviceItem => ({
  change: { kind: "portion", eat: [], leave: [finding.food] },
  title: foodsTitle([finding.food]),
  evidence: text.portionEvidence(finding),
  sides: [side(m.advice_large_portions(), finding.large.meals), side(m.advice_small_portions(), finding.small.meals)],
});

export function tipItem(tip: Tip): AdviceItem {
  const { kind, foods, meals } = tip;
  const change: Change =
    kind === "prefer"
      ? { kind, eat: foods, leave: [] }
      : { kind: kind === "mixed" ? "limit" : kind, eat: [], leave: foods };
  const title = kind === "pattern" ? changeText(change) : foodsTitle(foods);
  const sides = [side(kind === "pattern" ? m.advice_breakfasts() : title, meals)];
  if (kind === "mixed") return { change, title, evidence: seen(meals), sides };
  const rating = kind === "prefer" ? "green" : "red";
  return { change, title, rating, evidence: text.tipEvidence(tip), note: text.tipNote(tip), sides };
}
