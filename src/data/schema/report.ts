import * as z from "zod";
import { foodIds } from "./advice";
import { MAX_DAYS, mealItemSchema, mealSchema, offScaleDaysSchema } from "./diary";
import { calendarDate, count, fastCheck, instant, list, text } from "./fields";
import { historySchema } from "./history";
import { FOODS_IN_A_MEAL, MAX_EPISODES, MAX_MEALS } from "./reportLimits";
import { glucoseEpisodeSchema, glucoseSummarySchema, reportDiarySchema, testFiguresSchema } from "./reportParts";
import { typedAdviceSchema } from "./typedAdvice";
import { UNITS } from "./units";
import { OBSTACLES, RATINGS } from "./vocabulary";

/** A reading every second. */
const MAX_CURVE_POINTS = 7201;

const id = text(100);

/** `z.tuple` would copy each of a report's many points into a list three times its size. */
const point = fastCheck<[number, number]>(
  (pair) => Array.isArray(pair) && pair.length === 2 && pair.every(Number.isFinite),
  () => z.number().array().length(2),
);

const ratedMealSchema = mealSchema.extend({
  id,
  items: list(mealItemSchema, FOODS_IN_A_MEAL),
  baselineMgdl: z.number(),
  iaucMgdlMin: count,
  rating: z.enum(RATINGS),
  /** Pairs of minute and mg/dL, from minute 0 to minute 120. */
  curve: list(point, MAX_CURVE_POINTS),
});
export type RatedMeal = z.infer<typeof ratedMealSchema>;

const evidenceSchema = z.object({
  /** Every rated meal that the tip is about, whether it supports the tip or not. */
  mealIds: list(id, MAX_MEALS),
  counts: z.record(z.enum(RATINGS), count),
  /** The table's English names. Reports up to 0.2.0 have typed names here, and no ids. */
  foods: list(text(1000), 1000),
  foodIds: foodIds.optional(),
});

const tipSchema = evidenceSchema.extend({
  id,
  /** "pattern" is the breakfast pattern, and names no foods. */
  kind: z.enum(["prefer", "limit", "pattern"]),
  strength: z.enum(["consistent", "hint"]),
});

const observedSchema = z.object({ from: calendarDate, to: calendarDate, migraineDays: count, observedDays: count });

const migraineTrendSchema = z.object({
  total: observedSchema,
  weeks: list(observedSchema, MAX_DAYS),
  last28: observedSchema,
  /** Null when too few of the last 28 days were observed to compare with the recalled baseline. */
  ratePer30Days: z.number().nullable(),
});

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
  meals: list(ratedMealSchema, MAX_MEALS),
  leftOut: z.record(z.enum(OBSTACLES), count),
  /** The readings around the logged meals, by where they came from. */
  readingCounts: z.object({ manual: count, import: count }),
  /** A record of the tips on that day. What is shown is worked out from `meals`, with today's allergies. */
  tips: list(tipSchema, MAX_MEALS),
  mixed: list(evidenceSchema, MAX_MEALS),
  advice: typedAdviceSchema.optional(),
  migraine: migraineTrendSchema,
  /** The days of the lows and highs, which is all that reports up to 0.2.0 hold of them. */
  unusualDays: offScaleDaysSchema,
  /** Oldest first. */
  glucoseEpisodes: list(glucoseEpisodeSchema, MAX_EPISODES).optional(),
  // The reports of 0.1.0 have none of the rest.
  diary: reportDiarySchema.optional(),
  glucose: glucoseSummarySchema.optional(),
  /** Set if the test ran for so long that only its meals from this day on are held. */
  mealsFrom: calendarDate.optional(),
  /** Set in the reports of later tests. */
  firstTest: testFiguresSchema.optional(),
});
export type Report = z.infer<typeof reportSchema>;
