import { capitalised } from "../../format/words";
import type { MealItem } from "../../schema/diary";
import type { MealType, Rating } from "../../schema/vocabulary";

export const RATING_LABELS: Record<Rating, string> = { green: "Small rise", amber: "Medium rise", red: "Large rise" };

export const ratingText = (rating: Rating, startedHigh: boolean) =>
  startedHigh ? `${RATING_LABELS[rating]}, started high` : RATING_LABELS[rating];

export const WHY_HIGH_STARTS_DIFFER =
  "Glucose was already high at the first bite. From there it falls whatever is eaten, so a small rise says little about the meal.";

export const mealTypeLabel = (type: MealType) => capitalised(type);

/** For a meal that was logged by its photo alone. */
const UNNAMED = "Not named yet";

export const foodNames = (items: readonly MealItem[]) => items.map((item) => item.name).join(", ") || UNNAMED;

export const foodsWithPortions = (items: readonly MealItem[]) =>
  items.map(({ name, portion }) => (portion ? `${name} (${portion})` : name)).join(", ") || UNNAMED;

export const NO_MEAL = "Too slight to count as a meal, so it spoils no rating.";
