import { formMeals, type DiaryEntry } from "./forming";
import { mealsOverlap } from "./rating";

/** What an entry that is being typed would count as. `whole` is the meal that it would begin or belong to. */
export type Placement<E> =
  | { kind: "nothing" }
  | { kind: "alone"; whole: E }
  /** With "movesStart" it would become the first bite of `other`, whose readings may not reach back that far. */
  | { kind: "part" | "movesStart" | "overlaps"; whole: E; other: E };

/** `stored` holds the entry's own earlier version, if it is being edited. */
export function placementOf<E extends DiaryEntry>(
  draft: E,
  stored: readonly E[],
  isNoMeal: (entry: E) => boolean,
): Placement<E> {
  const { meals, roles } = formMeals([...stored.filter(({ id }) => id !== draft.id), draft], isNoMeal);
  function mealOf({ id }: E) {
    const role = roles.get(id);
    return role?.countedAs === "nothing" ? undefined : role?.meal;
  }
  const whole = mealOf(draft);
  if (!whole) return { kind: "nothing" };

  const joined = formMeals(stored, isNoMeal).meals.find((meal) => meal.id !== draft.id && mealOf(meal) === whole);
  if (joined) return { kind: draft.eatenAt < joined.eatenAt ? "movesStart" : "part", whole, other: joined };

  const atMs = Date.parse(whole.eatenAt);
  const other = meals.find((meal) => meal !== whole && mealsOverlap(Date.parse(meal.eatenAt), atMs));
  return other ? { kind: "overlaps", whole, other } : { kind: "alone", whole };
}
