import { locales } from "#language";
import * as m from "#messages";
import * as z from "zod";
import { calendarDate, count, filledText, instant, list, text, timeZone, valueMgdl } from "./fields";
import { ingredientsSchema } from "./ingredients";
import { MAX_OFF_SCALE_SPANS, MAX_SPANS, ROOM_TO_MERGE } from "./protocol";
import { UNITS } from "./units";
import { MEAL_TYPES } from "./vocabulary";

/** Where an entry was made. It keeps that place's day and clock time. One without follows the phone's zone. */
const zone = timeZone.optional();

export const mealItemSchema = z.object({
  name: filledText(300, m.invalid_food_name),
  portion: text(100).nullable(),
  /** The app's language when the name was typed, which decides what "Chips" are. Without one it is English. */
  language: z.enum(locales).optional(),
  /** One serving of a dish of the plan. It holds while the line keeps this name. */
  madeOf: z.object({ name: text(300), ingredients: ingredientsSchema }).optional(),
});
export type MealItem = z.infer<typeof mealItemSchema>;

const MAX_FOODS = 50;
export const typedItemsSchema = list(mealItemSchema, MAX_FOODS, m.invalid_too_many_foods);

export const mealSchema = z.object({
  eatenAt: instant,
  type: z.enum(MEAL_TYPES),
  items: list(mealItemSchema, MAX_FOODS * ROOM_TO_MERGE),
  photoId: z.uuid().nullish(),
  zone,
  /** The patient spends no finger pricks on it. */
  isUnmeasured: z.boolean().optional(),
});
export type Meal = z.infer<typeof mealSchema>;

/** With a photo, the foods can be named later. */
export const loggedMealSchema = mealSchema.refine(({ items, photoId }) => items.length > 0 || photoId, {
  error: m.invalid_meal_empty,
});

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

/** Days on which a file said Low or High. */
export const offScaleDaysSchema = z.object({ low: list(calendarDate, MAX_DAYS), high: list(calendarDate, MAX_DAYS) });
export type OffScaleDays = z.infer<typeof offScaleDaysSchema>;

/** From the first to the last of a run of Low or High. For a single one, both are the same. */
const offScaleSpanSchema = z.object({ side: z.enum(["low", "high"]), firstAt: instant, lastAt: instant });
export type OffScaleSpan = z.infer<typeof offScaleSpanSchema>;

export const importSchema = z.object({
  importedAt: instant,
  firstAt: instant,
  lastAt: instant,
  /** The stretches between the two in which it added readings. */
  spans: list(z.object({ firstAt: instant, lastAt: instant }), MAX_SPANS).optional(),
  /** Zero if its only news was a Low or a High. */
  readingCount: count,
  offScaleDays: offScaleDaysSchema,
  /** In time order. Imports made before 0.3.0 have only the days, and a longer history only the latest runs. */
  offScaleSpans: list(offScaleSpanSchema, MAX_OFF_SCALE_SPANS).optional(),
  /** The unit of the file. */
  unit: z.enum(UNITS).optional(),
  zone,
});
