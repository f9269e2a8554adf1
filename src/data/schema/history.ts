import * as m from "#messages";
import * as z from "zod";
import { calendarDate, countUpTo, filledText, instant, list } from "./fields";
import { CONTRACEPTIONS, SEXES } from "./headacheVocabulary";
import { ROOM_TO_MERGE } from "./protocol";
import { DIET_TYPES } from "./vocabulary";

const yesOrNo = z.boolean({ error: m.invalid_yes_or_no });
export const MAX_NAMES = 30;
export const typedNamesSchema = list(filledText(100), MAX_NAMES);
const names = list(filledText(100), MAX_NAMES * ROOM_TO_MERGE);

const heightMessage = { error: m.invalid_height };
const weightMessage = { error: m.invalid_weight };

const daysPerMonth = countUpTo(31);

export const answersSchema = z.object({
  doctorDiagnosis: yesOrNo,
  migraineDaysPerMonth: daysPerMonth,
  aura: yesOrNo,
  preventiveMeds: names,
  diabetes: yesOrNo,
  pregnant: yesOrNo,
  eatingDisorder: yesOrNo,
  dietType: z.enum(DIET_TYPES, { error: m.invalid_diet_type }),
  allergies: names,
  heightCm: z.int(heightMessage).min(100, heightMessage).max(250, heightMessage),
  weightKg: z.number(weightMessage).min(25, weightMessage).max(350, weightMessage),
  // The rest is optional. Null is a question that was left blank, and a missing field one that was never asked.
  otherHeadacheDaysPerMonth: daysPerMonth.nullish(),
  acuteMeds: names.optional(),
  earlierPreventives: names.optional(),
  contraception: z.enum(CONTRACEPTIONS).nullish(),
  caffeineDrinksPerDay: countUpTo(30).nullish(),
  name: filledText(100).nullish(),
  birthDate: calendarDate.nullish(),
  sex: z.enum(SEXES).nullish(),
});
export type Answers = z.infer<typeof answersSchema>;

/** A stretch of taking one preventive in one dose, which is part of its name. A date that is missing is not known. */
const courseSchema = z.object({
  name: filledText(100),
  startedOn: calendarDate.nullish(),
  /** The day of the first history, if that named it. */
  startedBy: calendarDate.nullish(),
  stoppedOn: calendarDate.nullish(),
});

export type StoredCourse = z.infer<typeof courseSchema>;

export const MAX_COURSES = 60;

/** The submitted answers. `completedAt` dates the baseline, so only a change of the migraine days moves it. */
export const historySchema = answersSchema.extend({
  completedAt: instant,
  /** Only dates: `preventiveMeds` says what is taken now, as earlier releases and programs change that alone. */
  preventiveCourses: list(courseSchema, MAX_COURSES * ROOM_TO_MERGE).optional(),
});
export type History = z.infer<typeof historySchema>;

/** A record of its own, so that a half-filled form on one phone never replaces answers submitted on another. */
export const historyDraftSchema = z.object({ step: z.int().min(0).max(20), answers: answersSchema.partial() });
export type HistoryDraft = z.infer<typeof historyDraftSchema>;
