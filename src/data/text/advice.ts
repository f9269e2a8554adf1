import type { MixedFoods, Tip } from "../schema/report";
import { RATINGS } from "../schema/vocabulary";
import { MEALS_FOR_A_TIP, MEALS_FOR_CONSISTENCY, supportOf } from "../therapy/evidence";
import { RATING_LABELS } from "./meals";
import { capitalised, listed } from "./words";

export const TIP_HEADINGS: Record<Tip["kind"], string> = {
  prefer: "Foods to prefer",
  limit: "Foods to limit",
  pattern: "Meal patterns",
};

export const STRENGTH_LABELS: Record<Tip["strength"], string> = { consistent: "Consistent", hint: "Early hint" };

export const foodsTitle = (foods: readonly string[]) => capitalised(listed(foods));

export const tipTitle = (tip: Tip) => (tip.kind === "pattern" ? "Try a different breakfast" : foodsTitle(tip.foods));

/** Such as "Small rise in 3 of 4 meals". Meals that point the other way are named too. */
export function tipEvidence(tip: Tip) {
  const [own, opposite] = tip.kind === "prefer" ? (["green", "red"] as const) : (["red", "green"] as const);
  const meals = tip.kind === "pattern" ? "breakfasts" : "meals";
  const against = tip.counts[opposite] ? `, ${RATING_LABELS[opposite].toLowerCase()} in ${tip.counts[opposite]}` : "";
  return `${RATING_LABELS[own]} in ${supportOf(tip)} of ${tip.mealIds.length} ${meals}${against}`;
}

const BREAKFAST_ADVICE =
  "A breakfast with less sugar and white flour, and more protein or fibre, usually raises glucose less.";

/** What to make of a tip, one sentence each. */
export function tipNotes(tip: Tip) {
  return [
    tip.kind === "pattern" && BREAKFAST_ADVICE,
    tip.foods.length > 1 && "Always eaten together, so the test cannot tell them apart.",
    tip.strength === "hint" && "If you repeat the meal, measure again to see whether this holds.",
  ].filter((note) => note !== false);
}

export const MIXED_HEADING = "Mixed results";

export function mixedEvidence({ counts, mealIds }: MixedFoods) {
  const rises = RATINGS.filter((rating) => counts[rating] > 0).map(
    (rating) => `${RATING_LABELS[rating].toLowerCase()} in ${counts[rating]}`,
  );
  return `Of ${mealIds.length} meals: ${rises.join(", ")}`;
}

export const HIGHLIGHT_HEADINGS = {
  gentlest: "Gentlest meals",
  steepest: "Steepest meals",
  toRepeat: "Worth measuring again",
};

export const NO_FOOD_TIPS =
  "No food earned a tip yet. That takes two small rises, or two large ones, with the same food. Sweets, sugary " +
  "drinks, alcohol, medicines and foods against an allergy or diet are left out. The gentlest and steepest meals show where to start.";

export const REPEAT_ADVICE = "Rated only once so far. Repeat the meal with readings to see whether the result holds.";

export const EVIDENCE_CAVEAT =
  "The same meal does not always get the same rating, so treat each tip as something to try, not as a rule.";

export const ADVICE_METHOD =
  `A food in ${MEALS_FOR_A_TIP} or more green meals is one to prefer, in ${MEALS_FOR_A_TIP} or more red meals one to ` +
  `limit, and mixed if both hold. The breakfast tip takes ${MEALS_FOR_A_TIP} or more red breakfasts. ` +
  `“${STRENGTH_LABELS.consistent}” takes ${MEALS_FOR_CONSISTENCY} or more supporting meals and a clear majority: to ` +
  "prefer, two thirds green and none red; to limit, half red and more red than green. English word lists keep " +
  "listed allergies, foods against the diet, alcohol, sweets, sugary drinks, medicines and supplements out of the " +
  "foods to prefer and the gentlest meals. They can miss a name.";

export const WITHHELD =
  "Some advice is left out, because it does not fit the allergies, diet or medicines listed today.";
