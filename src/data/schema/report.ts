import * as z from "zod";
import { mealSchema, offScaleDaysSchema } from "./diary";
import { calendarDate, count, instant, text } from "./fields";
import { historySchema } from "./history";
import { UNITS } from "./units";
import { OBSTACLES, RATINGS } from "./vocabulary";

const id = text(100);
const foodName = text(1000);

const ratedMealSchema = mealSchema.extend({
  id,
  baselineMgdl: z.number(),
  iaucMgdlMin: count,
  rating: z.enum(RATINGS),
  /** Pairs of minute and mg/dL, from minute 0 to minute 120. */
  curve: z.array(z.tuple([z.number(), z.number()])),
});
export type RatedMeal = z.infer<typeof ratedMealSchema>;

const evidenceSchema = z.object({
  /** Every rated meal that the tip is about, whether it supports the tip or not. */
  mealIds: z.array(id),
  counts: z.record(z.enum(RATINGS), count),
});

const tipSchema = evidenceSchema.extend({
  id,
  /** "pattern" is the breakfast pattern, and names no foods. */
  kind: z.enum(["prefer", "limit", "pattern"]),
  foods: z.array(foodName),
  strength: z.enum(["consistent", "hint"]),
});
export type Tip = z.infer<typeof tipSchema>;

const mixedFoodsSchema = evidenceSchema.extend({ foods: z.array(foodName) });
export type MixedFoods = z.infer<typeof mixedFoodsSchema>;

const observedSchema = z.object({ from: calendarDate, to: calendarDate, migraineDays: count, observedDays: count });
export type Observed = z.infer<typeof observedSchema>;

const migraineTrendSchema = z.object({
  total: observedSchema,
  weeks: z.array(observedSchema),
  last28: observedSchema,
  /** Null when too few of the last 28 days were observed to compare with the recalled baseline. */
  ratePer30Days: z.number().nullable(),
});
export type MigraineTrend = z.infer<typeof migraineTrendSchema>;

/** A full copy: the screen and the PDF need nothing else. */
export const reportSchema = z.object({
  createdAt: instant,
  zone: text(100),
  unit: z.enum(UNITS),
  /** Null for the sample patient. */
  email: text(254).nullable(),
  history: historySchema,
  testStart: calendarDate,
  testEnd: calendarDate,
  /** Smallest rise first. */
  meals: z.array(ratedMealSchema),
  leftOut: z.record(z.enum(OBSTACLES), count),
  /** The readings around the logged meals, by where they came from. */
  readingCounts: z.object({ manual: count, import: count }),
  tips: z.array(tipSchema),
  mixed: z.array(mixedFoodsSchema),
  migraine: migraineTrendSchema,
  /** Days with a reading below 54 or from 200 mg/dL, or with a sensor's Low or High. */
  unusualDays: offScaleDaysSchema,
});
export type Report = z.infer<typeof reportSchema>;
