import type { Food } from "../../food/rules/types";
import { isSlight } from "../../meals/rules/plate";
import { toStoredChange, type Change } from "./change";

// Marks belong to foods and meals rather than to one report, so that a new report does not bring a dismissed tip back.

export interface Marks {
  tried: boolean;
  dismissed: boolean;
}

export type StoredMarks = readonly (Marks & { id: string })[];

/** A few digits that stand for a text of any length, in an id or an address. */
export const digestOf = (text: string) =>
  String([...text].reduce((digest, character) => (Math.imul(digest, 31) + character.codePointAt(0)!) >>> 0, 0));

export const foodMarkId = (kind: string, { id }: Food) => `${kind}/${id}`;

export const recipeMarkId = (id: string) => `recipe/${id}`;

function isGarnish(food: Food) {
  const share = food.servingG / 100;
  return isSlight({ carbG: share * food.per100g.carbG, kcal: share * food.per100g.kcal }, [food]);
}

/** The same with or without a garnish. */
export function mealMarkId(foods: readonly Food[]) {
  const telling = foods.every(isGarnish) ? foods : foods.filter((food) => !isGarnish(food));
  const ids = telling.map(({ id }) => id);
  return `meal/${digestOf(ids.sort().join())}`;
}

/** Where the marks of a change are kept. A tip to prefer some foods shares one with the meal of just those foods. */
export function markIdsOf({ kind, eat, leave }: Change) {
  switch (kind) {
    case "meal":
    case "starter":
      return [mealMarkId(eat)];
    case "prefer":
      return [...eat.map((food) => foodMarkId(kind, food)), mealMarkId(eat)];
    case "limit":
    case "portion":
      return leave.map((food) => foodMarkId("limit", food));
    case "swap":
    case "idea":
      return [foodMarkId(kind, leave[0]!)];
    case "pattern":
      return ["pattern:breakfast"];
  }
}

/** Looks up the marks of a change. Of two marks with one id, the later in the list holds. */
export function marksAmong(stored: StoredMarks) {
  const byId = new Map(stored.map((mark) => [mark.id, mark]));
  return (change: Change): Marks => {
    const own = markIdsOf(change).map((id) => byId.get(id));
    const offersDismissedMeal = change.kind === "swap" && byId.get(mealMarkId(change.eat))?.dismissed;
    return {
      tried: own.some((mark) => mark?.tried),
      dismissed: offersDismissedMeal || own.some((mark) => mark?.dismissed),
    };
  };
}

export type IsDismissed = (change: Change) => boolean;

/** The same in every report that gives this advice. */
export const changeId = (change: Change) => `${change.kind}/${digestOf(JSON.stringify(toStoredChange(change)))}`;
