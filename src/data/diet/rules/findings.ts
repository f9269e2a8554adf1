import { greatest, group, pairs, sum } from "d3-array";
import { usualContents } from "../../food/rules/contents";
import { isDrink } from "../../food/rules/families";
import { gentlerFoods, mayCutDown } from "../../food/rules/safety";
import type { Food, FoodPart } from "../../food/rules/types";
import { foodById } from "../../food/table/foods";
import { formDiary } from "../../meals/rules/assessDiary";
import type { DiaryEntry } from "../../meals/rules/forming";
import { culpritsOf, plateOf } from "../../meals/rules/plate";
import { countRatings, MEALS_FOR_A_TIP } from "../../meals/rules/ratingCounts";
import type { MealType } from "../../schema/vocabulary";
import { HOUR_MS } from "../../time/calendar";
import { dateOfMeal } from "../../time/places";
import type { Learnt, MeasuredMeal } from "./dishes";

/** What she can change comes before what she does well. */
const MOST_USEFUL_FIRST: Finding["code"][] = [
  "sweetDrinks",
  "steepBreakfasts",
  "starch",
  "gentle",
  "sweetSnacks",
  "longGaps",
  "rises",
  "gentleMealtime",
  "regular",
];
const FINDINGS_SHOWN = 3;
const SWEET_FROM_CARB_G = 10;
const HABIT_FROM = { times: 5, aDay: 1 / 3 };
export const LONG_GAP_HOURS = 6;
const GAPS_FROM_DAYS = 3;
const MEALS_OF_A_WHOLE_DAY = 3;
const GENTLE_FROM_SHARE = 2 / 3;
const GENTLE_UP_TO_SHARE_LARGE = 0.1;
const GENTLER_FOODS_NAMED = 2;
const MEALS_OF_A_TYPE = 3;

/** How often something was had on each day that has an entry. */
type Daily = { date: string; count: number }[];

export type Finding =
  | { code: "sweetDrinks" | "sweetSnacks"; count: number; daily: Daily }
  | { code: "gentleMealtime"; type: MealType; meals: Learnt["rated"] }
  | { code: "longGaps" | "regular"; days: { date: string; meals: DiaryEntry[] }[]; dayCount: number }
  | { code: "steepBreakfasts" | "gentle" | "rises"; meals: Learnt["rated"] }
  | { code: "starch"; food: Food; gentler: Food[]; meals: MeasuredMeal[]; largeCount: number };

/** A guess is enough to count a drink as sweet, as no finding names it. */
function habit(
  code: "sweetDrinks" | "sweetSnacks",
  days: Map<string, DiaryEntry[]>,
  isOne: (part: FoodPart) => boolean,
  { foods }: Learnt,
): Finding | null {
  const timesIn = ({ items }: DiaryEntry) =>
    plateOf(items, foods).lines.filter(({ parts }) => parts.some(isOne)).length;
  const daily = Array.from(days, ([date, entries]) => ({ date, count: sum(entries, timesIn) }));
  const count = sum(daily, (day) => day.count);
  const isHabit = count >= Math.min(2 * HABIT_FROM.times, Math.max(HABIT_FROM.times, HABIT_FROM.aDay * daily.length));
  return isHabit ? { code, count, daily } : null;
}

const isSweetDrink = ({ food, carbG }: FoodPart) => food.traits.includes("sugary") && carbG >= SWEET_FROM_CARB_G;

const isSweetSnack = ({ food, carbG }: FoodPart) =>
  !isDrink(food) &&
  carbG >= SWEET_FROM_CARB_G &&
  ["snack", "biscuit", "cake", "dessert", "confectionery", "bar"].includes(food.family);

const isBreakfast = ({ type }: { type: string }) => type === "breakfast";

// A small rise after a high start is no evidence, so findings go by `meals`. They count as the report does, by `rated`.

function steepBreakfasts({ meals: all, rated }: Learnt): Finding | null {
  const meals = all.filter(isBreakfast);
  const { green, red } = countRatings(meals);
  const isSteep =
    (red >= MEALS_FOR_A_TIP && 4 * red >= meals.length) ||
    (meals.length >= MEALS_OF_A_TYPE && 3 * green <= meals.length);
  return isSteep ? { code: "steepBreakfasts", meals: rated.filter(isBreakfast) } : null;
}

/** Each stands for all the foods that are made of it. */
const STARCHES = { cereal: "cereal", "white-rice": "white-rice", pasta: "pasta", potato: "potato", dough: "bread" };

function starchOf(food: Food | undefined) {
  if (!food || food.traits.includes("sweet") || food.traits.includes("gentle") || isDrink(food)) return undefined;
  const [, id] = Object.entries(STARCHES).find(([of]) => food.family === of || usualContents(food.id).has(of)) ?? [];
  return id && foodById(id);
}

function steepStarch({ meals: all, foods }: Learnt): Finding | null {
  const culpritOf = ({ plate }: MeasuredMeal) => culpritsOf(plate)[0];
  const starchy = all.filter((meal) => starchOf(culpritOf(meal)));
  const largeIn = (meals: MeasuredMeal[]) => countRatings(meals).red;
  // Of equals the first is taken, so rolls are named rather than all bread if they alone were steep.
  const candidates = [...group(starchy, culpritOf), ...group(starchy, (meal) => starchOf(culpritOf(meal)))];
  const [food, meals = []] = greatest(candidates, ([, own]) => largeIn(own)) ?? [];
  if (!food || !mayCutDown(food, foods) || largeIn(meals) < Math.max(MEALS_FOR_A_TIP, largeIn(all) / 3)) return null;
  const blamed = meals.flatMap(({ rating, plate }) => (rating === "red" ? culpritsOf(plate) : []));
  const gentler = gentlerFoods(food, foods).filter((other) => !blamed.includes(other));
  return {
    code: "starch",
    food,
    gentler: gentler.slice(0, GENTLER_FOODS_NAMED),
    meals,
    largeCount: largeIn(all),
  };
}

/** The hours before a breakfast are the night, whenever the last snack was. */
function mealtimes(byDate: Map<string, DiaryEntry[]>): Finding | null {
  const isLong = ([a, b]: [DiaryEntry, DiaryEntry]) =>
    b.type !== "breakfast" && Date.parse(b.eatenAt) - Date.parse(a.eatenAt) > LONG_GAP_HOURS * HOUR_MS;
  const days = Array.from(byDate, ([date, meals]) => ({ date, meals }));
  const withGap = days.filter(({ meals }) => pairs(meals).some(isLong));
  // A day with fewer meals shows no gap, and no regularity either.
  const regular = days.filter((day) => !withGap.includes(day) && day.meals.length >= MEALS_OF_A_WHOLE_DAY);
  const dayCount = days.length;
  if (withGap.length >= Math.max(GAPS_FROM_DAYS, dayCount / 3)) return { code: "longGaps", days: withGap, dayCount };
  return regular.length > dayCount / 2 ? { code: "regular", days: regular, dayCount } : null;
}

const isGentle = (meals: readonly MeasuredMeal[]) => {
  const { green, red } = countRatings(meals);
  return green >= GENTLE_FROM_SHARE * meals.length && red <= GENTLE_UP_TO_SHARE_LARGE * meals.length;
};

function gentlestMealtime({ meals: all, rated }: Learnt): Finding | null {
  const gentle = [...group(all, ({ type }) => type)].filter(
    ([type, meals]) => type !== "snack" && meals.length >= MEALS_OF_A_TYPE && isGentle(meals),
  );
  const [type] = greatest(gentle, ([, meals]) => countRatings(meals).green / meals.length) ?? [];
  return type && !isGentle(all)
    ? { code: "gentleMealtime", type, meals: rated.filter((meal) => meal.type === type) }
    : null;
}

function overall({ meals, rated }: Learnt): Finding | null {
  return meals.length > 0 ? { code: isGentle(meals) ? "gentle" : "rises", meals: rated } : null;
}

/** What stands out in a test's whole diary, the most useful first. `entries` has the unrated meals and the drinks too. */
export function findingsOf(entries: readonly DiaryEntry[], learnt: Learnt, phoneZone: string): Finding[] {
  const byDate = (some: readonly DiaryEntry[]) =>
    group(
      some.toSorted((a, b) => a.eatenAt.localeCompare(b.eatenAt)),
      (entry) => dateOfMeal(entry, phoneZone),
    );
  const days = byDate(entries);
  return [
    habit("sweetDrinks", days, isSweetDrink, learnt),
    habit("sweetSnacks", days, isSweetSnack, learnt),
    steepBreakfasts(learnt),
    steepStarch(learnt),
    overall(learnt),
    gentlestMealtime(learnt),
    mealtimes(byDate(formDiary(entries, learnt.foods).meals)),
  ]
    .filter((finding) => finding !== null)
    .sort((a, b) => MOST_USEFUL_FIRST.indexOf(a.code) - MOST_USEFUL_FIRST.indexOf(b.code))
    .slice(0, FINDINGS_SHOWN);
}
