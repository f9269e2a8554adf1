import { foodKey } from "../../food/rules/foodName";
import type { Assessment } from "../../meals/rules/rating";
import type { Meal } from "../../schema/diary";
import type { ExampleKind } from "../../schema/lesson";

/**
 * The latest measured meal, or the latest two measurements of one dish in the same portions, oldest first. They carry
 * their curves and no rating, since a lesson is read during the test.
 */
export function exampleMeals(kind: ExampleKind, meals: readonly (Meal & { assessment: Assessment })[]) {
  const measured = meals.flatMap(({ assessment, ...meal }) =>
    assessment.evaluable && meal.items.length > 0
      ? [{ meal, curve: assessment.curve, baselineMgdl: assessment.baselineMgdl }]
      : [],
  );
  if (kind === "latestMeal") return measured.slice(-1);

  const keys = measured.map(({ meal }) =>
    meal.items
      .map(({ name, portion }) => `${foodKey(name)} ${portion ?? ""}`)
      .sort()
      .join(),
  );
  const repeated = keys.findLast((key, index) => keys.indexOf(key) < index);
  return measured.filter((_, index) => keys[index] === repeated).slice(-2);
}
