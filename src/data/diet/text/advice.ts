import type { Food } from "../../food/rules/types";
import { listed, listedWithOr } from "../../format/lists";
import { formatGlucoseWithUnit } from "../../format/numbers";
import { capitalised, timesOf } from "../../format/words";
import { HIGH_START_FROM_MGDL } from "../../meals/rules/highStarts";
import { MEALS_FOR_A_TIP } from "../../meals/rules/ratingCounts";
import { RATING_LABELS } from "../../meals/text/meals";
import type { Unit } from "../../schema/units";
import { RATINGS, type Rating } from "../../schema/vocabulary";
import type { Change } from "../rules/change";
import type { PortionFinding } from "../rules/portions";
import { isHint, supportOf, type Tip } from "../rules/tips";

export const LIST_HEADINGS = {
  breakfast: "Steady breakfasts",
  main: "Steady main meals",
  snack: "Steady snacks",
  swaps: "Swaps",
  ideas: "Ideas for a smaller rise",
  portions: "Foods to keep small",
  prefer: "Foods to prefer",
  limit: "Foods to limit",
  pattern: "Meal patterns",
  unconfirmed: "Not confirmed",
};
export type ListKind = keyof typeof LIST_HEADINGS;

export const LIST_NOTES: Partial<Record<ListKind, string>> = {
  swaps: "Such a swap gives the smaller rise about 3 times in 4.",
  ideas: "General advice, not measured.",
  unconfirmed: "These went both ways, or may owe their small rises to luck or to small meals.",
};

const NAMES_IN_A_TITLE = 4;

/** Such as "egg, bacon and toast". */
export function foodList(foods: readonly Food[]) {
  const names = foods.map(({ name }) => name);
  const more = names.length - NAMES_IN_A_TITLE;
  const shown = more > 1 ? [...names.slice(0, NAMES_IN_A_TITLE), `${more} more`] : names;
  return shown.some((name) => name.includes(" and ")) ? shown.join(" + ") : listed(shown);
}

export const foodsTitle = (foods: readonly Food[]) => capitalised(foodList(foods));

export function changeText({ kind, eat, leave, type }: Change) {
  switch (kind) {
    case "meal":
      return type && type !== "snack" ? `Have ${foodList(eat)} for ${type}` : `Have ${foodList(eat)} as a snack`;
    case "starter":
      return `Try ${foodList(eat)}`;
    case "swap":
      return `Have ${foodList(eat)} instead of ${foodList(leave)}`;
    case "idea":
      return eat.length > 0
        ? `Have a smaller portion of ${foodList(leave)}, or try ${listedWithOr(eat.map(({ name }) => name))}`
        : `Have a smaller portion of ${foodList(leave)}`;
    case "portion":
      return `Keep the portion of ${foodList(leave)} small`;
    case "limit":
      return `Have ${foodList(leave)} less often`;
    case "prefer":
      return `Have a meal with ${foodList(eat)}`;
    case "pattern":
      return "Try a different breakfast";
  }
}

/** Such as "Small rise in 3 of 4 meals". Meals that point the other way are named too. */
export function tipEvidence(tip: Tip) {
  const [own, opposite] = tip.kind === "prefer" ? (["green", "red"] as const) : (["red", "green"] as const);
  const meals = tip.kind === "pattern" ? "breakfasts" : "meals";
  const against = tip.counts[opposite] ? `, ${RATING_LABELS[opposite].toLowerCase()} in ${tip.counts[opposite]}` : "";
  return `${RATING_LABELS[own]} in ${supportOf(tip)} of ${tip.meals.length} ${meals}${against}`;
}

const BREAKFAST_ADVICE =
  "A breakfast with less sugar and white flour, and more protein or fibre, usually raises glucose less.";

export const tipNote = (tip: Tip) =>
  [
    tip.kind === "pattern" && BREAKFAST_ADVICE,
    tip.foods.length > 1 && "Always eaten together, so the test cannot tell them apart.",
    isHint(tip) && "An early hint, from few meals.",
  ]
    .filter((sentence) => sentence !== false)
    .join(" ");

/** Such as "Small rise twice, medium rise once". */
export function risesSeen(counts: Record<Rating, number>) {
  const rises = RATINGS.filter((rating) => counts[rating] > 0).map(
    (rating) => `${RATING_LABELS[rating].toLowerCase()} ${timesOf(counts[rating])}`,
  );
  return capitalised(rises.join(", "));
}

export const LIGHT_NOTE = "It is light, so add vegetables or protein rather than go hungry.";
export const GENTLEST_NOTE = "The smallest rise of its kind so far, though it can still be large.";
export const STARTER_EVIDENCE = "General advice, not measured";
export const STARTER_NOTE = "Too few of your own meals at this time of day gave a small rise and fit your diet.";

export const swapEvidence = (instead: string, option: string) =>
  `${option}. The meal that it replaces: ${instead.toLowerCase()}`;

export const swapTitle = ({ eat, leave }: Change) => `${foodsTitle(eat)} instead of ${foodList(leave)}`;

const toTens = (grams: number) => 10 * Math.max(1, Math.round(grams / 10));

export const portionEvidence = ({ small, large }: PortionFinding) =>
  `Mostly a small rise up to about ${toTens(small.grams)} g, and a large rise from about ${toTens(large.grams)} g`;

export const NO_ADVICE = "Nothing stood out in the rated meals. More meals with readings would help.";

export const CAVEAT =
  "The same meal can rise differently from day to day, so these are things to try, not rules. The app knows foods " +
  "only by their names: check each one against your allergies.";

export const unclearAllergiesText = (allergies: readonly string[]) =>
  `No food is suggested, because the app does not recognise the allergy ${listed(allergies.map((one) => `“${one}”`))}. ` +
  "Explain it in the medical history.";

export const adviceMethod = (unit: Unit) =>
  "Entries within 30 minutes of a first bite are one meal; water, black coffee and medicines are none. A model " +
  "forecasts a meal's rise from its estimated carbohydrate and the patient's rated meals. A steady meal has a chance " +
  "of a large rise of at most 10%, and a swap a chance of 70% or more of rising less. A food in " +
  `${MEALS_FOR_A_TIP} or more meals with a small rise is one to prefer if the model agrees; one that brought much of ` +
  `the carbohydrate to ${MEALS_FOR_A_TIP} or more with a large rise is one to limit. A meal that started ` +
  `${formatGlucoseWithUnit(HIGH_START_FROM_MGDL, unit)} or more above the test's median baseline is no evidence, unless its rise was large. ` +
  "Advice names only foods of the app's table that it recognised beyond doubt. Allergens, foods against the diet, " +
  "alcohol, sweets, sugary drinks, caffeine and medicines are never suggested. The food table's names and allergens " +
  "are model-labelled and can be wrong; its nutrients are from USDA.";
