import * as z from "zod";
import { calendarDate, count, filledText, instant, list, text, timeZone, valueMgdl } from "./fields";
import { MAX_SPANS } from "./protocol";
import { MEAL_TYPES } from "./vocabulary";

/** Where an entry was made. It keeps that place's day and clock time. One without follows the phone's zone. */
const zone = timeZone.optional();

export const mealItemSchema = z.object({
  name: filledText(300, "Name the food, or remove this line."),
  portion: text(100).nullable(),
});
export type MealItem = z.infer<typeof mealItemSchema>;

export const mealSchema = z.object({
  eatenAt: instant,
  type: z.enum(MEAL_TYPES),
  items: list(mealItemSchema, 50, "A meal holds at most 50 foods."),
  photoId: z.uuid().nullish(),
  zone,
  /** The patient spends no finger pricks on it. */
  isUnmeasured: z.boolean().optional(),
});
export type Meal = z.infer<typeof mealSchema>;

export const NEEDS_FOOD_OR_PHOTO = "Add at least one food or drink, or a photo.";

/** With a photo, the foods can be named later. */
export const loggedMealSchema = mealSchema.refine(
  ({ items, photoId }) => items.length > 0 || photoId,
  NEEDS_FOOD_OR_PHOTO,
);

export const readingSchema = z.object({
  takenAt: instant,
  valueMgdl,
  source: z.enum(["manual", "import"]),
  /** The import that added this reading. */
  importId: text(100).optional(),
  zone,
});
export type Reading = z.infer<typeof readingSchema>;

/** Over 27 years. */
export const MAX_DAYS = 10_000;

/** Days on which a file said Low or High, or held a value outside the accepted range. */
export const offScaleDaysSchema = z.object({ low: list(calendarDate, MAX_DAYS), high: list(calendarDate, MAX_DAYS) });
export type OffScaleDays = z.infer<typeof offScaleDaysSchema>;

export const importSchema = z.object({
  importedAt: instant,
  firstAt: instant,
  lastAt: instant,
  /** The stretches between the two in which it added readings. */
  spans: list(z.object({ firstAt: instant, lastAt: instant }), MAX_SPANS).optional(),
  /** Zero if its only news was a day off the scale. */
  readingCount: count,
  offScaleDays: offScaleDaysSchema,
  zone,
});
