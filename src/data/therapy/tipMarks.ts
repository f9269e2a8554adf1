import type { Tip } from "../schema/report";

/** An id holds 100 UTF-16 units, and a character takes up to two. */
const FOOD_CHARACTERS_IN_ID = 45;

/** Marks belong to foods rather than to one report, so that a new report does not bring a dismissed tip back. */
export const markIdsOf = ({ kind, foods }: Tip) =>
  (kind === "pattern" ? ["breakfast"] : foods).map(
    (food) => `${kind}:${[...food].slice(0, FOOD_CHARACTERS_IN_ID).join("")}`,
  );

export function withMarks(tip: Tip, marks: readonly { id: string; tried: boolean; dismissed: boolean }[]) {
  const own = markIdsOf(tip).map((id) => marks.find((mark) => mark.id === id));
  return { ...tip, tried: own.every((mark) => mark?.tried), dismissed: own.some((mark) => mark?.dismissed) };
}
