import * as m from "#messages";
import type { MealItem } from "../../schema/diary";
import type { MealType, Rating } from "../../schema/vocabulary";

const RATINGS = { green: m.rating_small, amber: m.rating_medium, red: m.rating_large };

export const ratingText = (rating: Rating, startedHigh = false) =>
  startedHigh ? m.rating_started_high({ rating: RATINGS[rating]() }) : RATINGS[rating]();

const TYPES = { breakfast: m.meal_breakfast, lunch: m.meal_lunch, dinner: m.meal_dinner, snack: m.meal_snack };

export const mealTypeLabel = (type: MealType) => TYPES[type]();

/** A meal that was logged by its photo alone has none. */
export const foodNames = (items: readonly MealItem[]) => items.map((item) => item.name).join(", ") || m.meal_unnamed();

export const foodsWithPortions = (items: readonly MealItem[]) =>
  items.map(({ name, portion }) => (portion ? `${name} (${portion})` : name)).join(", ") || m.meal_unnamed();
