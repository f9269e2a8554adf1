import * as z from "zod";
import { filledText, instant, list } from "./fields";
import { DIET_TYPES } from "./vocabulary";

const yesOrNo = z.boolean("Choose yes or no.");
const names = list(filledText(100), 30);

const daysMessage = "Enter a whole number from 0 to 31.";
const heightMessage = "Enter your height in centimetres, from 100 to 250.";
const weightMessage = "Enter your weight in kilograms, from 25 to 350.";

export const answersSchema = z.object({
  doctorDiagnosis: yesOrNo,
  migraineDaysPerMonth: z.int(daysMessage).min(0, daysMessage).max(31, daysMessage),
  aura: yesOrNo,
  preventiveMeds: names,
  diabetes: yesOrNo,
  pregnant: yesOrNo,
  eatingDisorder: yesOrNo,
  dietType: z.enum(DIET_TYPES, "Choose how you eat."),
  allergies: names,
  heightCm: z.int(heightMessage).min(100, heightMessage).max(250, heightMessage),
  weightKg: z.number(weightMessage).min(25, weightMessage).max(350, weightMessage),
});
export type Answers = z.infer<typeof answersSchema>;

/** The submitted answers. */
export const historySchema = answersSchema.extend({ completedAt: instant });
export type History = z.infer<typeof historySchema>;

/** A record of its own, so that a half-filled form on one phone never replaces answers submitted on another. */
export const historyDraftSchema = z.object({ step: z.int().min(0).max(20), answers: answersSchema.partial() });
export type HistoryDraft = z.infer<typeof historyDraftSchema>;
