import * as z from "zod";
import { calendarDate, filledText, instant, list } from "./fields";
import { ingredientsSchema } from "./ingredients";
import { MEAL_TYPES } from "./vocabulary";

const id = filledText(100);
const MOST_DISHES_A_DAY = 10;

/** A recipe, or a meal of the patient's own with the sides that complete it. With neither, nothing suited her. */
const plannedDishSchema = z.object({
  slot: z.enum(MEAL_TYPES),
  recipe: id.optional(),
  own: z.object({ ingredients: ingredientsSchema, sides: list(id, 10) }).optional(),
});
export type PlannedDish = z.infer<typeof plannedDishSchema>;

/** A week's plan as it was first made, under the date of its first day. */
export const planSchema = z.object({
  from: calendarDate,
  madeAt: instant,
  days: list(list(plannedDishSchema, MOST_DISHES_A_DAY), 7),
});
export type Plan = z.infer<typeof planSchema>;

/** Another dish for one place of a day. It is a record of its own, so that two phones' choices both stand. */
export const planChoiceSchema = z.object({
  date: calendarDate,
  place: z.int().min(0).max(MOST_DISHES_A_DAY),
  dish: plannedDishSchema,
});
export type PlanChoice = z.infer<typeof planChoiceSchema>;

export const MOST_PEOPLE = 12;

/** A week's shopping, under the date of its first day. Without `dates`, it is for all the days that are left. */
export const shoppingSchema = z.object({
  people: z.int().min(1).max(MOST_PEOPLE).optional(),
  dates: list(calendarDate, 7).optional(),
  /** What is in the basket: a food's id, and the grams that the list asked for when it was ticked. */
  ticked: list(z.object({ name: id, grams: z.number().min(0) }), 400).optional(),
});
export type Shopping = z.infer<typeof shoppingSchema>;
