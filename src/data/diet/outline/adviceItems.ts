import type { WithStart } from "../../meals/rules/highStarts";
import { countRatings } from "../../meals/rules/ratingCounts";
import type { RatedMeal } from "../../schema/report";
import type { Rating } from "../../schema/vocabulary";
import type { Change } from "../rules/change";
import type { Forecast } from "../rules/model";
import type { PortionFinding } from "../rules/portions";
import type { MealToRepeat } from "../rules/steady";
import type { Swap } from "../rules/swaps";
import type { Tip } from "../rules/tips";
import * as text from "../text/advice";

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

const seen = (meals: readonly ShownMeal[]) => text.risesSeen(countRatings(meals));

export function mealItem({ change, dish, standing }: MealToRepeat): AdviceItem {
  const own = side(text.foodsTitle(change.eat), dish.rated);
  const notes = { steady: undefined, light: text.LIGHT_NOTE, gentlest: text.GENTLEST_NOTE };
  return {
    change,
    title: own.label,
    rating: middleOf(own).meals[0]?.rating,
    evidence: seen(dish.rated),
    note: standing === "light" && change.type === "snack" ? undefined : notes[standing],
    sides: [own],
    forecast: dish.prediction.forecast,
  };
}

export const starterItem = (change: Change): AdviceItem => ({
  change,
  title: text.foodsTitle(change.eat),
  evidence: text.STARTER_EVIDENCE,
  note: text.STARTER_NOTE,
  sides: [],
});

export const swapItem = ({ change, instead, option }: Swap): AdviceItem => ({
  change,
  title: text.swapTitle(change),
  evidence: text.swapEvidence(seen(instead.rated), seen(option.rated)),
  sides: [side(text.foodsTitle(change.leave), instead.rated), side(text.foodsTitle(change.eat), option.rated)],
});

export function ideaItem(change: Change, meals: readonly ShownMeal[]): AdviceItem {
  const label = `A meal with ${text.foodList(change.leave)}`;
  return {
    change,
    title: text.changeText(change),
    evidence: `${label}: ${seen(meals).toLowerCase()}`,
    sides: [side(label, meals)],
  };
}

export const portionItem = (finding: PortionFinding): AdviceItem => ({
  change: { kind: "portion", eat: [], leave: [finding.food] },
  title: text.foodsTitle([finding.food]),
  evidence: text.portionEvidence(finding),
  sides: [side("Large portions", finding.large.meals), side("Small portions", finding.small.meals)],
});

export function tipItem(tip: Tip): AdviceItem {
  const { kind, foods, meals } = tip;
  const change: Change =
    kind === "prefer"
      ? { kind, eat: foods, leave: [] }
      : { kind: kind === "mixed" ? "limit" : kind, eat: [], leave: foods };
  const title = kind === "pattern" ? text.changeText(change) : text.foodsTitle(foods);
  const sides = [side(kind === "pattern" ? "Breakfasts" : title, meals)];
  if (kind === "mixed") return { change, title, evidence: seen(meals), sides };
  const rating = kind === "prefer" ? "green" : "red";
  return { change, title, rating, evidence: text.tipEvidence(tip), note: text.tipNote(tip), sides };
}
