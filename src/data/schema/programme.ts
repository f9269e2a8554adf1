import * as z from "zod";
import { storedChangeSchema } from "./advice";
import { calendarDate, filledText, list } from "./fields";
import { IMPRESSIONS, KEEPINGS, PROGRAMME_WEEKS } from "./programmeVocabulary";

/** `start` is the day of the first report. It is kept apart, as that report can be deleted. */
export const programmeSchema = z.object({ start: calendarDate });

/** A copy, since the report that advised it can be replaced. A habit from the lessons needs only its id. */
const pickedChangeSchema = z.object({
  id: filledText(100),
  advice: storedChangeSchema.optional(),
  /** Up to 0.2.0 these two were all there was: the sentence, and the foods that it says to eat. Neither is shown. */
  sentence: filledText(4000),
  foods: list(filledText(1000), 1000),
});
export type PickedChange = z.infer<typeof pickedChangeSchema>;

export const weekSchema = z.object({
  number: z.int().min(1).max(PROGRAMME_WEEKS),
  change: pickedChangeSchema.nullish(),
  kept: z.enum(KEEPINGS).nullish(),
  /** Only in a week that ends with a review. */
  reviewedOn: calendarDate.nullish(),
  // The rest is only in the last week.
  impression: z.enum(IMPRESSIONS).nullish(),
  /** The patient chose to go on without a new test. */
  isDiaryAlone: z.literal(true).nullish(),
});
export type Week = z.infer<typeof weekSchema>;
