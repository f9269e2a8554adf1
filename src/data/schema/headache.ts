import * as m from "#messages";
import * as z from "zod";
import { calendarDate, filledText, list, text } from "./fields";
import { DURATIONS, MAX_FACTS, MEDICINE_CLASSES, RELIEFS } from "./headacheVocabulary";
import { ROOM_TO_MERGE } from "./protocol";

/** Set or empty, never false: in a merge a value beats an empty field, so no phone clears what it had not seen. */
const flag = z.literal(true).nullish();

const MAX_NOTE_LENGTH = 2000;
export const typedNoteSchema = text(MAX_NOTE_LENGTH).nullable();

/** Each answer has a field of its own. Where two phones answered differently, the worse answer counts. */
export const headacheDaySchema = z.object({
  date: calendarDate,
  /** Null is no migraine. Zero is a migraine day without pain, such as aura alone. */
  intensity: z.int().min(0).max(10).nullable(),
  note: text(MAX_NOTE_LENGTH * ROOM_TO_MERGE).nullable(),
  otherHeadache: flag,
  headacheFree: flag,
  duration: z.enum(DURATIONS).nullish(),
  aura: flag,
  nausea: flag,
  lightAndNoise: flag,
  period: flag,
  dayLost: flag,
  /** The patient was asked about the day's triptan or the like, and said that it was not for a migraine. */
  medicineNotForMigraine: flag,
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
});
export type Intake = z.infer<typeof intakeSchema>;

/** What the patient has seen of a note or a question on Home. Its id is the topic. */
export const acknowledgementSchema = z.object({ facts: list(text(40), MAX_FACTS) });
