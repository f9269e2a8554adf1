import * as m from "#messages";
import { listed } from "../../format/lists";
import type { FoundFood } from "../rules/search";
import { shownName, type NamedFood } from "../rules/shownName";
import type { IdentifiedItem } from "../rules/types";

const NAMES_IN_A_LIST = 4;

/** The table's names are as they stand inside a sentence. */
export const asTitle = (name: string) => name.replace(/^./u, (first) => first.toUpperCase());

/** Such as "egg, bacon and toast". A name that is a list itself, such as "fish and chips", needs another sign. */
export function foodList(foods: readonly NamedFood[]) {
  const names = foods.map(shownName);
  const more = names.length - NAMES_IN_A_LIST;
  const shown = more > 1 ? [...names.slice(0, NAMES_IN_A_LIST), m.food_list_more({ count: more })] : names;
  const and = listed(["", ""]);
  return shown.some((name) => name.includes(and)) ? shown.join(" + ") : listed(shown);
}

export const foodsTitle = (foods: readonly NamedFood[]) => asTitle(foodList(foods));

/** What the app took a line of a meal for. */
export function takenAs({ certainty, parts, medicine }: IdentifiedItem) {
  if (certainty === "unknown") return m.food_unknown();
  const foods = listed([
    ...new Set(parts.map((part) => shownName(part.food))),
    ...(medicine ? [m.food_a_medicine_in_list()] : []),
  ]);
  return certainty === "known" ? m.food_taken_as({ foods }) : m.food_guessed_as({ foods });
}

/** The food's own name, and the one that was searched for if that is another: "Crisps (potato chips)". */
export const foundFoodLabel = ({ name, food }: FoundFood) =>
  asTitle(name === shownName(food) ? name : m.food_with_other_name({ name: shownName(food), otherName: name }));
