import { greatest, sum } from "d3-array";
import { slotOf } from "../../diet/rules/dishes";
import type { PlannedDish } from "../../schema/plan";
import type { MealType } from "../../schema/vocabulary";
import { toPlanned, type Menu, type Option } from "./menu";
import { ranked, type Circumstances, type Place } from "./ranking";

const SLOTS: MealType[] = ["breakfast", "lunch", "dinner", "snack", "snack"];

/** A letter is a dish. Few of them keep the shopping short, and a lunch that was the dinner before is its leftovers. */
const PATTERN = ["adflm", "bfgmn", "aghnl", "bdilm", "cijmn", "ajknl", "ceolm"];

/** Less would be a low-carbohydrate diet, or a slimming one. Further snacks make up for a day that falls short. */
const DAILY_FROM = { carbG: 150, kcal: 1600 };
const MOST_SNACKS = 4;

/** The options for a place, best first: those that the week does not have yet, and of those the ones that fit it. */
export function optionsFor(place: Place, week: readonly Option[], menu: Menu, circumstances: Circumstances) {
  const { slot, isCookedTwice } = place;
  const fits = ({ recipe }: Option) =>
    isCookedTwice ? recipe?.keeps : slot !== "lunch" || !recipe || recipe.suitsLunch;
  const timesServed = ({ key }: Option) => week.filter((other) => other.key === key).length;
  const ofKind = menu.options.filter(({ kind }) => kind === slotOf(slot));
  return ranked(ofKind, place, week, menu, circumstances).sort(
    (a, b) => timesServed(a) - timesServed(b) || Number(!fits(a)) - Number(!fits(b)),
  );
}

function placeOf(letter: string) {
  const places = PATTERN.flatMap((day) => (day.includes(letter) ? SLOTS[day.indexOf(letter)]! : []));
  return { slot: places[0]!, isCookedTwice: places[0] === "dinner" && places.length > 1, times: places.length };
}

function withEnough(day: PlannedDish[], options: Option[], snacks: readonly Option[]) {
  const lacks = (nutrient: keyof typeof DAILY_FROM) =>
    sum(options, ({ nutrients }) => nutrients[nutrient]) < DAILY_FROM[nutrient];
  while ((lacks("carbG") || lacks("kcal")) && day.filter(({ slot }) => slot === "snack").length < MOST_SNACKS) {
    const unused = snacks.filter((snack) => !options.includes(snack));
    const snack = greatest(unused.length > 0 ? unused : snacks, ({ nutrients }) => nutrients.carbG);
    if (!snack) break;
    options.push(snack);
    day.push(toPlanned(snack, "snack"));
  }
  return day;
}

/** Seven days of dishes. The same patient and the same weeks before give the same plan. */
export function planWeek(menu: Menu, circumstances: Circumstances): PlannedDish[][] {
  const letters = [...new Set(PATTERN.join(""))];
  // Main dishes come first, as they decide most of the shopping.
  const inOrder = letters.sort(
    (a, b) => Number(slotOf(placeOf(b).slot) === "main") - Number(slotOf(placeOf(a).slot) === "main"),
  );
  const chosen = new Map<string, Option | undefined>();
  const week: Option[] = [];
  for (const letter of inOrder) {
    const sameDays = PATTERN.filter((day) => day.includes(letter)).join("");
    const place = { ...placeOf(letter), beside: [...sameDays].flatMap((other) => chosen.get(other) ?? []) };
    const [best] = optionsFor(place, week, menu, circumstances);
    chosen.set(letter, best);
    if (best) week.push(...Array<Option>(place.times).fill(best));
  }
  const snacks = [...new Set(week)].filter(({ kind }) => kind === "snack");
  return PATTERN.map((day) => {
    const options = [...day].map((letter) => chosen.get(letter));
    const dishes = options.map((option, index) => toPlanned(option, SLOTS[index]!));
    return withEnough(
      dishes,
      options.filter((option) => option !== undefined),
      snacks,
    );
  });
}
