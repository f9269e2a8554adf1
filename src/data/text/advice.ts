import type { Idea, PortionFinding } from "../schema/advice";
import type { MealItem } from "../schema/diary";
import type { Tip } from "../schema/report";
import { RATINGS, type Rating } from "../schema/vocabulary";
import { MEALS_FOR_A_TIP, supportOf } from "../therapy/evidence";
import { RATING_LABELS } from "./meals";
import { capitalised, listed, LOCALE, once, timesOf } from "./words";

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

/** "Eggs" loses its capital inside a sentence, while "Big Mac" and "M&Ms" keep theirs. */
export const inSentence = (name: string) =>
  name
    .trim()
    .replace(/\s+/g, " ")
    .replace(/^\p{Lu}[^ \p{Lu}]*(?=$| \P{Lu})/u, (word) => word.toLowerCase());

/** Such as "eggs, bacon and toast". */
export function dishName(items: readonly Pick<MealItem, "name">[]) {
  const names = [...new Set(items.map(({ name }) => inSentence(name)))];
  const more = names.length - NAMES_IN_A_TITLE;
  const shown = more > 1 ? [...names.slice(0, NAMES_IN_A_TITLE), `${more} more`] : names;
  return shown.some((name) => /,| and /.test(name)) ? shown.join(" + ") : listed(shown);
}

export const foodsTitle = (foods: readonly string[]) => capitalised(listed(foods));

export const tipTitle = (tip: Tip) => (tip.kind === "pattern" ? "Try a different breakfast" : foodsTitle(tip.foods));

export const tipChange = ({ kind, foods }: Tip) =>
  ({
    prefer: `Have a meal with ${listed(foods)}`,
    limit: `Have ${listed(foods)} less often`,
    pattern: "Try a different breakfast",
  })[kind];

/** Such as "Small rise in 3 of 4 meals". Meals that point the other way are named too. */
export function tipEvidence(tip: Tip) {
  const [own, opposite] = tip.kind === "prefer" ? (["green", "red"] as const) : (["red", "green"] as const);
  const meals = tip.kind === "pattern" ? "breakfasts" : "meals";
  const against = tip.counts[opposite] ? `, ${RATING_LABELS[opposite].toLowerCase()} in ${tip.counts[opposite]}` : "";
  return `${RATING_LABELS[own]} in ${supportOf(tip)} of ${tip.mealIds.length} ${meals}${against}`;
}

const BREAKFAST_ADVICE =
  "A breakfast with less sugar and white flour, and more protein or fibre, usually raises glucose less.";

export const tipNote = (tip: Tip) =>
  [
    tip.kind === "pattern" && BREAKFAST_ADVICE,
    tip.foods.length > 1 && "Always eaten together, so the test cannot tell them apart.",
    tip.strength === "hint" && "An early hint, from few meals.",
  ]
    .filter((sentence) => sentence !== false)
    .join(" ");

/** Such as "Small rise twice, medium rise once". */
export function risesSeen(counts: Record<Rating, number>) {
  const rises = RATINGS.filter((rating) => counts[rating] > 0).map(
    (rating) => `${RATING_LABELS[rating].toLowerCase()} ${timesOf(counts[rating])}`,
  );
  return rises.length > 0 ? capitalised(rises.join(", ")) : "Not measured, but probably a small rise";
}

export const LIGHT_NOTE = "It is light, so add vegetables or protein rather than go hungry.";
export const GENTLEST_NOTE = "The smallest rise of its kind so far, though it can still be large.";
export const STARTER_EVIDENCE = "General advice, not measured";
export const STARTER_NOTE = "Too few of your own meals at this time of day gave a small rise and fit your diet.";

export const swapEvidence = (instead: string, option: string) =>
  `${option}. The meal that it replaces: ${instead.toLowerCase()}`;

export const swapTitle = (instead: string, option: string) => `${capitalised(option)} instead of ${instead}`;

const alternatives = once(() => new Intl.ListFormat(LOCALE, { type: "disjunction" }));

export function ideaText({ food, gentler }: Pick<Idea, "food" | "gentler">) {
  const less = `Have a smaller portion of ${inSentence(food)}`;
  return gentler.length > 0 ? `${less}, or try ${alternatives().format(gentler)}` : less;
}

export const portionTitle = (food: string) => `Keep the portion of ${food} small`;

export function portionEvidence({ small, large }: PortionFinding) {
  const upTo = small.portion ? `up to ${small.portion}` : "in small portions";
  return `Mostly a small rise ${upTo}, and a large rise ${large.portion ? `from ${large.portion}` : "in large portions"}`;
}

export const NO_ADVICE = "Nothing stood out in the rated meals. More meals with readings would help.";

export const CAVEAT =
  "The same meal can rise differently from day to day, so these are things to try, not rules. The app knows foods " +
  "only by their names: check each one against your allergies.";

export const WITHHELD =
  "Some advice is left out. It does not fit the allergies, diet or medicines listed today, or what the app now knows " +
  "of these foods. A new report works the advice out afresh.";

export const unclearAllergiesText = (allergies: readonly string[]) =>
  `No food is suggested, because the app does not recognise the allergy ${listed(allergies.map((one) => `“${one}”`))}. ` +
  "Explain it in the medical history, then update your report.";

export const ADVICE_METHOD =
  "Entries within 30 minutes of a first bite are one meal; water, black coffee and medicines are none. A model " +
  "forecasts a meal's rise from its estimated carbohydrate and the patient's rated meals. A steady meal has a chance " +
  "of a large rise of at most 10%, and a swap a chance of 70% or more of rising less. A food in " +
  `${MEALS_FOR_A_TIP} or more meals with a small rise is one to prefer if the model agrees; one that brought much of ` +
  `the carbohydrate to ${MEALS_FOR_A_TIP} or more with a large rise is one to limit. Allergens, foods against the diet, ` +
  "alcohol, sweets, sugary drinks, caffeine and medicines are never suggested. The food table's names and allergens " +
  "are model-labelled and can be wrong; its nutrients are from USDA.";
