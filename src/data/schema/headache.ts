import * as m from "#messages";
import * as z from "zod";
import { calendarDate, filledText, instant, list, text } from "./fields";
import {
  DURATIONS,
  MAX_DOSES,
  MAX_FACTS,
  MEASURED_DAYS,
  MEDICINE_CLASSES,
  RELIEFS,
  UNKNOWN_TIME,
} from "./headacheVocabulary";
import { ROOM_TO_MERGE } from "./protocol";

/** Set or empty, never false: in a merge a value beats an empty field, so no phone clears what it had not seen. */
const flag = z.literal(true).nullish();

/** Such as `14:05`, by the clock of the place where the patient was on that day. */
const timeOfDay = z.iso.time({ precision: -1 });

/** The import of an earlier diary that brought the entry. */
const importId = text(100).optional();

const MAX_NOTE_LENGTH = 2000;
export const typedNoteSchema = text(MAX_NOTE_LENGTH).nullable();

/** Each answer has a field of its own. Where two phones answered differently, the worse answer counts. */
export const headacheDaySchema = z.object({
  date: calendarDate,
  /** Null is no migraine. Zero is a migraine day without pain, such as aura alone. */
  intensity: z.int().min(0).max(10).nullable(),
  /** An imported migraine has no intensity from 0 to 10. It stores 0, which any answer beats in a merge. */
  isUnrated: flag,
  note: text(MAX_NOTE_LENGTH * ROOM_TO_MERGE).nullable(),
  otherHeadache: flag,
  headacheFree: flag,
  duration: z.enum(DURATIONS).nullish(),
  /** Set on the day on which the attack began, and `endTime` on the day on which it ended. */
  startTime: timeOfDay.nullish(),
  endTime: timeOfDay.nullish(),
  /** The attack of the day before went on past midnight. */
  isContinued: flag,
  /** It was logged while it lasted, and the patient has not said since that it is over. */
  isOngoing: flag,
  aura: flag,
  nausea: flag,
  vomiting: flag,
  light: flag,
  noise: flag,
  /** Up to 0.2.0 one mark stood for both, so it does not say which hurt. */
  lightAndNoise: flag,
  period: flag,
  dayLost: flag,
  /** The patient was asked about the day's triptan or the like, and said that it was not for a migraine. */
  medicineNotForMigraine: flag,
  importId,
});
export type HeadacheDay = z.infer<typeof headacheDaySchema>;

/** One medicine on one day, however many doses. It says nothing of the day's headache. */
export const intakeSchema = z.object({
  date: calendarDate,
  name: filledText(100, m.invalid_medicine_name),
  medicineClass: z.enum(MEDICINE_CLASSES, { error: m.invalid_medicine_class }),
  /** The patient has said so, and the name no longer decides. */
  isClassChosen: flag,
  helped: z.enum(RELIEFS).nullable(),
  /** One for each dose, in any order. Without any, neither the number of doses nor their times are known. */
  doseTimes: list(timeOfDay.or(z.literal(UNKNOWN_TIME)), MAX_DOSES * ROOM_TO_MERGE).optional(),
  importId,
});
export type Intake = z.infer<typeof intakeSchema>;

/** The file's own days, as some may have come into the diary with another import, and go when that is undone. */
const measuredWeeksSchema = z.object({
  from: calendarDate,
  to: calendarDate,
  migraineDates: list(calendarDate, MEASURED_DAYS),
  otherHeadacheDates: list(calendarDate, MEASURED_DAYS),
});
export type MeasuredWeeks = z.infer<typeof measuredWeeksSchema>;

/** An earlier diary's file. `measured` is set if the patient said that she logged every attack of those weeks. */
export const diaryImportSchema = z.object({
  importedAt: instant,
  from: calendarDate,
  to: calendarDate,
  measured: measuredWeeksSchema.optional(),
});

/** What the patient has seen of a note or a question on Home. Its id is the topic. */
export const acknowledgementSchema = z.object({ facts: list(text(40), MAX_FACTS) });
