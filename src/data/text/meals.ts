import type { MealItem } from "../schema/diary";
import type { MealType, Rating } from "../schema/vocabulary";
import { capitalised } from "./words";

export const RATING_LABELS: Record<Rating, string> = { green: "Small rise", amber: "Medium rise", red: "Large rise" };

export const mealTypeLabel = (type: MealType) => capitalised(type);

export const foodNames = (items: readonly MealItem[]) => items.map((item) => item.name).join(", ");

export const foodsWithPortions = (items: readonly MealItem[]) =>
  items.map(({ name, portion }) => (portion ? `${name} (${portion})` : name)).join(", ");

export const NO_MEAL = "Too slight to count as a meal, so it spoils no rating.";
