import { group } from "d3-array";
import type { Theme } from "../../programme/text/themes";
import type { Serving } from "./servings";

const DISHES_SHOWN = 3;
const QUICK_UP_TO_MIN = { dish: 10, main: 20 };

const takesUpTo = (minutes: number, { option }: Serving) => (option?.recipe?.minutes ?? Infinity) <= minutes;

const CONCERNS: Partial<Record<Theme["id"], (serving: Serving) => boolean>> = {
  start: ({ slot }) => slot === "dinner",
  breakfast: ({ slot }) => slot === "breakfast",
  regular: ({ slot }) => slot === "snack",
  cooking: ({ batch }) => batch === "cookTwice",
  attackDays: (serving) => takesUpTo(QUICK_UP_TO_MIN.dish, serving),
  company: ({ slot }) => slot === "dinner",
  stress: (serving) => serving.slot !== "snack" && takesUpTo(QUICK_UP_TO_MIN.main, serving),
};

/** The dishes of the week that its theme is about, those that are still to come first. */
export function dishesOfTheme({ id }: Theme, week: readonly Serving[], today: string) {
  const concerned = week.filter((serving) => serving.option && CONCERNS[id]?.(serving));
  const inOrder = concerned.toSorted((a, b) => Number(a.date < today) - Number(b.date < today));
  return Array.from(group(inOrder, ({ option }) => option).values(), ([next]) => next!).slice(0, DISHES_SHOWN);
}
