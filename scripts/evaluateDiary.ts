import type { FoodContext } from "../src/data/food/types";
import type { Dish } from "../src/data/schema/advice";
import type { Tip } from "../src/data/schema/report";
import type { Sample } from "../src/data/schema/vocabulary";
import { adviceBeside } from "../src/data/therapy/diet/advice";
import { learn } from "../src/data/therapy/diet/dishes";
import { plateOf } from "../src/data/therapy/diet/plate";
import { deriveTips } from "../src/data/therapy/diet/tips";
import type { DiaryEntry } from "../src/data/therapy/forming";
import { assessMeals } from "../src/data/therapy/rating";
import { formDiary } from "../src/data/therapy/results/assessDiary";
import { rankMeals } from "../src/data/therapy/results/report";

const UNRATED = { iaucMgdlMin: null, rating: "not_evaluable" };

/** What the app makes of a diary, as `evaluate` prints it. */
export function evaluateDiary(entries: DiaryEntry[], samples: Sample[], allergies: string[]) {
  const foods: FoodContext = { allergies, dietType: "omnivore", medicines: [], corrections: [] };
  const { meals, roles } = formDiary(entries, foods);
  const assessed = assessMeals(meals, samples, Infinity);
  const rated = rankMeals(assessed);
  const learnt = learn(meals, rated, foods);
  const { tips, mixed } = deriveTips(rated, foods);
  const advice = adviceBeside({ tips, mixed }, rated, learnt);
  const mealById = new Map(assessed.map((meal) => [meal.id, meal]));

  function describe({ id, eatenAt }: DiaryEntry) {
    const { countedAs } = roles.get(id)!;
    const meal = mealById.get(id);
    if (!meal) return { eatenAt, ...UNRATED, countedAs };
    const { assessment, items } = meal;
    const result = assessment.evaluable
      ? { iaucMgdlMin: assessment.iaucMgdlMin, rating: assessment.rating }
      : { ...UNRATED, obstacle: assessment.obstacle };
    return { eatenAt, ...result, countedAs, forecast: learnt.model.predict(plateOf(items, foods)).forecast };
  }

  const foodsOf = (isWanted: (tip: Tip) => boolean) => tips.filter(isWanted).flatMap((tip) => tip.foods);
  const indexOf = ({ mealId }: Dish) => entries.findIndex(({ id }) => id === mealId);
  return {
    meals: entries.map(describe),
    tips: {
      prefer: foodsOf(({ kind }) => kind === "prefer"),
      limit: foodsOf(({ kind }) => kind === "limit"),
      mixed: mixed.flatMap((group) => group.foods),
      breakfastPattern: tips.some(({ kind }) => kind === "pattern"),
      backed: foodsOf(({ id }) => advice.backed.includes(id)),
    },
    advice: {
      steady: advice.steady.map(indexOf),
      swaps: advice.swaps.map((swap) => ({
        instead: indexOf(swap.instead),
        try: indexOf(swap.try),
        chance: swap.chance,
      })),
    },
  };
}
