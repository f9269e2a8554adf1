import * as z from "zod";
import { calendarDate, count, filledText, instant, text, valueMgdl } from "./fields";
import { MEAL_TYPES } from "./vocabulary";

export const mealItemSchema = z.object({
  name: filledText(300, "Name the food, or remove this line."),
  portion: text(100).nullable(),
});
export type MealItem = z.infer<typeof mealItemSchema>;

export const mealSchema = z.object({
  eatenAt: instant,
  type: z.enum(MEAL_TYPES),
  items: z.array(mealItemSchema).min(1, "Add at least one food or drink.").max(50, "A meal holds at most 50 foods."),
});
export type Meal = z.infer<typeof mealSchema>;

export const readingSchema = z.object({
  takenAt: instant,
  valueMgdl,
  source: z.enum(["manual", "import"]),
  /** The import that added this reading. */
  importId: text(100).optional(),
});
export type Reading = z.infer<typeof readingSchema>;

/** Days on which a file said Low or High, or held a value outside the accepted range. */
export const offScaleDaysSchema = z.object({ low: z.array(calendarDate), high: z.array(calendarDate) });
export type OffScaleDays = z.infer<typeof offScaleDaysSchema>;

export const importSchema = z.object({
  importedAt: instant,
  firstAt: instant,
  lastAt: instant,
  readingCount: count,
  offScaleDays: offScaleDaysSchema,
});

export const migraineDaySchema = z.object({
  date: calendarDate,
  /** Null is "no migraine today". Zero is a migraine day without pain, such as aura alone. */
  intensity: z.int().min(0).max(10).nullable(),
  note: text(2000).nullable(),
});
export type MigraineDay = z.infer<typeof migraineDaySchema>;
