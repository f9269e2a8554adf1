import { listed } from "../../format/lists";
import { capitalised } from "../../format/words";
import type { FoundFood } from "../rules/search";
import type { IdentifiedItem } from "../rules/types";

/** What the app took a line of a meal for. */
export function takenAs({ certainty, parts, medicine }: IdentifiedItem) {
  if (certainty === "unknown") return "Not a food that the app knows";
  const things = listed([...new Set(parts.map((part) => part.food.name)), ...(medicine ? ["a medicine"] : [])]);
  return `${certainty === "known" ? "Taken as" : "Guessed as"} ${things}`;
}

/** The food's own name, and the one that was searched for if that is another: "Crisps (potato chips)". */
export const foundFoodLabel = ({ name, food }: FoundFood) =>
  capitalised(name === food.name ? name : `${food.name} (${name})`);
