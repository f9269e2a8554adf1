import { group } from "d3-array";
import type { Diet } from "../src/data/diet/rules/diet";
import { foodById } from "../src/data/food/table/foods";
import { menuOf } from "../src/data/plan/rules/menu";
import { planWeek } from "../src/data/plan/rules/planWeek";
import { keysOf, servingsOf, type Serving } from "../src/data/plan/rules/servings";
import { dishName } from "../src/data/plan/text/dishes";
import { PROGRAMME_WEEKS } from "../src/data/schema/programmeVocabulary";
import { addDays } from "../src/data/time/calendar";

function describe({ slot, option }: Serving) {
  if (!option) return [];
  const { kcal, carbG, fibreG, proteinG } = option.nutrients;
  return {
    slot,
    name: dishName(option),
    isOwn: option.own !== undefined,
    foods: option.ingredients.map(([id, grams]) => ({ name: foodById(id)!.name, grams })),
    ...Object.fromEntries(
      Object.entries({ kcal, carbG, fibreG, proteinG }).map(([name, value]) => [name, Math.round(value)]),
    ),
    chanceLarge: option.prediction.forecast.chanceLarge,
  };
}

/** Twelve weeks of seven days of dishes, each week planned as the app plans it after the ones before. */
export function evaluatePlan(diet: Diet, start: string) {
  const menu = menuOf(diet);
  const earlier: Set<string>[] = [];
  return Array.from({ length: PROGRAMME_WEEKS }, (_, week) => {
    const from = addDays(start, 7 * week);
    const days = planWeek(menu, { from, earlier });
    earlier.unshift(keysOf({ days }));
    const byDate = group(servingsOf({ from, days }, [], menu), ({ date }) => date);
    return Array.from(byDate.values(), (day) => day.flatMap(describe));
  });
}
