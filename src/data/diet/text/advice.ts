import * as m from "#messages";
import { asTitle } from "../../food/text/foods";
import { listed } from "../../format/lists";
import { formatGlucoseWithUnit } from "../../format/numbers";
import { HIGH_START_FROM_MGDL } from "../../meals/rules/highStarts";
import { MEALS_FOR_A_TIP } from "../../meals/rules/ratingCounts";
import type { Unit } from "../../schema/units";
import { RATINGS, type Rating } from "../../schema/vocabulary";
import type { PortionFinding } from "../rules/portions";
import { isHint, type Tip } from "../rules/tips";

export const LIST_HEADINGS = {
  breakfast: m.advice_list_breakfast,
  main: m.advice_list_main,
  snack: m.advice_list_snack,
  swaps: m.advice_list_swaps,
  ideas: m.advice_list_ideas,
  portions: m.advice_list_portions,
  prefer: m.advice_list_prefer,
  limit: m.advice_list_limit,
  pattern: m.advice_list_pattern,
  unconfirmed: m.advice_list_unconfirmed,
};
export type ListKind = keyof typeof LIST_HEADINGS;

export const LIST_NOTES: Partial<Record<ListKind, () => string>> = {
  swaps: m.advice_note_swaps,
  ideas: m.advice_note_ideas,
  unconfirmed: m.advice_note_unconfirmed,
};

/** Meals that point the other way are named too. */
export function tipEvidence({ kind, counts: { green, red }, meals: { length: total } }: Tip) {
  if (kind === "prefer") return m.advice_prefer_evidence({ count: green, total, against: red });
  const message = kind === "pattern" ? m.advice_pattern_evidence : m.advice_limit_evidence;
  return message({ count: red, total, against: green });
}

export const tipNote = (tip: Tip) =>
  [
    tip.kind === "pattern" && m.advice_pattern_note(),
    tip.foods.length > 1 && m.advice_together_note(),
    isHint(tip) && m.advice_hint_note(),
  ]
    .filter((sentence) => sentence !== false)
    .join(" ");

const SEEN = {
  green: m.advice_seen_small_in_list,
  amber: m.advice_seen_medium_in_list,
  red: m.advice_seen_large_in_list,
};

/** Such as "small rise twice, medium rise once". */
export const risesSeen = (counts: Record<Rating, number>) =>
  RATINGS.filter((rating) => counts[rating] > 0)
    .map((rating) => SEEN[rating]({ count: counts[rating] }))
    .join(", ");

export const risesSeenTitle = (counts: Record<Rating, number>) => asTitle(risesSeen(counts));

const toTens = (grams: number) => 10 * Math.max(1, Math.round(grams / 10));

export const portionEvidence = ({ small, large }: PortionFinding) =>
  m.advice_portion_evidence({ smallGrams: toTens(small.grams), largeGrams: toTens(large.grams) });

export const typedNames = (names: readonly string[]) =>
  listed(names.map((name) => m.advice_typed_name({ name: name.trim() })));

export const adviceMethod = (unit: Unit) =>
  m.advice_method({ meals: MEALS_FOR_A_TIP, highStart: formatGlucoseWithUnit(HIGH_START_FROM_MGDL, unit) });
