import { dishKey, foodKey } from "../../food/foodName";
import type { Tip } from "../../schema/report";

// Marks belong to foods and meals rather than to one report, so that a new report does not bring a dismissed tip back.

/** An id holds 100 UTF-16 units, and a character takes up to two. */
const FOOD_CHARACTERS_IN_ID = 45;

export const foodMarkId = (kind: string, food: string) =>
  `${kind}:${[...food].slice(0, FOOD_CHARACTERS_IN_ID).join("")}`;

export const tipMarkIds = ({ kind, foods }: Tip) =>
  (kind === "pattern" ? ["breakfast"] : foods).map((food) => foodMarkId(kind, food));

/** A few digits that stand for a text of any length, in an id or an address. */
export const digestOf = (text: string) =>
  String([...text].reduce((digest, character) => (Math.imul(digest, 31) + character.codePointAt(0)!) >>> 0, 0));

export const dishMarkId = (kind: "meal" | "swap", items: readonly { name: string }[]) =>
  `${kind}:${digestOf(dishKey({ items }))}`;

export interface Marks {
  tried: boolean;
  dismissed: boolean;
}

/** The same for "prefer:tomato soups" and "prefer:tomato soup". */
function subjectOf(id: string) {
  const [kind, ...name] = id.split(":");
  return `${kind}:${foodKey(name.join(":"))}`;
}

/** Looks up the marks of a piece of advice, which can be about several foods. */
export function marksAmong(stored: readonly (Marks & { id: string })[]) {
  const byId = new Map(stored.map((mark) => [mark.id, mark]));
  const bySubject = new Map(stored.map((mark) => [subjectOf(mark.id), mark]));
  return (markIds: readonly string[]): Marks => {
    const own = markIds.map((id) => byId.get(id) ?? bySubject.get(subjectOf(id)));
    return {
      tried: own.length > 0 && own.every((mark) => mark?.tried),
      dismissed: own.some((mark) => mark?.dismissed),
    };
  };
}
