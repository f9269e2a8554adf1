import { deriveDiet, type Diet } from "../src/data/diet/rules/diet";
import type { Dish } from "../src/data/diet/rules/dishes";
import { findingsOf } from "../src/data/diet/rules/findings";
import { isFilling } from "../src/data/diet/rules/steady";
import { plainName } from "../src/data/food/rules/foodName";
import { mayCutDown, maySuggest } from "../src/data/food/rules/safety";
import type { FoodContext } from "../src/data/food/rules/types";
import { formDiary } from "../src/data/meals/rules/assessDiary";
import type { DiaryEntry } from "../src/data/meals/rules/forming";
import { withStarts } from "../src/data/meals/rules/highStarts";
import { plateOf } from "../src/data/meals/rules/plate";
import { rankMeals } from "../src/data/meals/rules/rankMeals";
import { assessMeals } from "../src/data/meals/rules/rating";
import type { Sample } from "../src/data/schema/vocabulary";
import { addDays, EARLIEST_DATE } from "../src/data/time/calendar";
import { dateOfMeal } from "../src/data/time/places";
import { evaluatePlan } from "./evaluatePlan";

const UNRATED = { iaucMgdlMin: null, rating: "not_evaluable" };

/** For each food of the tips, the shortest typed line that holds it, if one holds nothing that the tip may not name. */
function asTyped(tips: Diet["tips"], context: FoodContext) {
  const names = tips.flatMap(({ kind, foods, meals }) => {
    const mayName = kind === "prefer" ? maySuggest : mayCutDown;
    const lines = meals
      .filter(({ rating }) => rating === (kind === "limit" ? "red" : "green"))
      .flatMap(({ plate }) => plate.lines)
      .filter(({ certainty, medicine }) => certainty === "known" && !medicine)
      .filter(({ parts }) => parts.every(({ food }) => mayName(food, context)))
      .sort((a, b) => a.parts.length - b.parts.length);
    return foods.flatMap(
      (food) => lines.find(({ parts }) => parts.some((part) => part.food === food))?.item.name ?? [],
    );
  });
  return [...new Set(names.map(plainName))];
}

/** What the app makes of a diary, as `evaluate` prints it. */
export function evaluateDiary(
  entries: DiaryEntry[],
  samples: Sample[],
  zone: string,
  answers: Pick<FoodContext, "allergies" | "dietType">,
) {
  const foods: FoodContext = { ...answers, medicines: [], corrections: [] };
  const { meals, roles } = formDiary(entries, foods);
  const assessed = assessMeals(meals, samples, Infinity);
  const rated = withStarts(rankMeals(assessed));
  const diet = deriveDiet(rated, foods);
  const { learnt, tips, steady, swaps } = diet;
  const mealById = new Map(assessed.map((meal) => [meal.id, meal]));
  const ratedById = new Map(rated.map((meal) => [meal.id, meal]));

  function describe({ id, eatenAt }: DiaryEntry) {
    const { countedAs } = roles.get(id)!;
    const meal = mealById.get(id);
    if (!meal) return { eatenAt, ...UNRATED, countedAs };
    const { assessment, items } = meal;
    const { baselineMgdl, startedHigh } = ratedById.get(id) ?? {};
    const result = assessment.evaluable
      ? { iaucMgdlMin: assessment.iaucMgdlMin, rating: assessment.rating, baselineMgdl, startedHigh }
      : { ...UNRATED, obstacle: assessment.obstacle };
    const plate = plateOf(items, foods);
    return {
      eatenAt,
      ...result,
      countedAs,
      kcal: Math.round(plate.kcal),
      forecast: learnt.model.predict(plate).forecast,
    };
  }

  const foodsOf = (kind: string) =>
    asTyped(
      tips.filter((tip) => tip.kind === kind),
      foods,
    );
  const indexOf = ({ rated: [latest] }: Dish) => entries.findIndex(({ id }) => id === latest!.id);
  const lastDate = entries.map((entry) => dateOfMeal(entry, zone)).reduce((a, b) => (a > b ? a : b), EARLIEST_DATE);
  return {
    meals: entries.map(describe),
    tips: {
      prefer: foodsOf("prefer"),
      limit: foodsOf("limit"),
      mixed: foodsOf("mixed"),
      breakfastPattern: tips.some(({ kind }) => kind === "pattern"),
      backed: asTyped(
        tips.filter(({ isBacked }) => isBacked),
        foods,
      ),
      all: tips.map((tip) => ({ kind: tip.kind, foodIds: tip.foods.map(({ id }) => id) })),
    },
    advice: {
      steady: steady.filter(isFilling).map(indexOf),
      swaps: swaps.map(({ instead, option, chance }) => ({
        instead: indexOf(instead),
        try: indexOf(option),
        chance: Math.round(100 * chance) / 100,
      })),
    },
    findings: findingsOf(entries, learnt, zone).map(({ code }) => code),
    plan: evaluatePlan(diet, addDays(lastDate, 1)),
  };
}
