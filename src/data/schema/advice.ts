import * as z from "zod";
import { filledText, list } from "./fields";
import { FOODS_IN_A_MEAL } from "./reportLimits";
import { MEAL_TYPES } from "./vocabulary";

export const foodIds = list(filledText(100), FOODS_IN_A_MEAL);

/** A piece of advice, by its kind and the ids of its foods. It is worded when it is shown. */
export const storedChangeSchema = z.object({
  kind: z.enum(["meal", "starter", "swap", "idea", "portion", "limit", "prefer", "pattern"]),
  eat: foodIds,
  leave: foodIds,
  /** When to eat a meal. */
  type: z.enum(MEAL_TYPES).optional(),
});
export type StoredChange = z.infer<typeof storedChangeSchema>;
