import * as m from "#messages";
import * as z from "zod";

const timeOfDay = z.iso.time({ precision: -1, error: m.invalid_time_of_day });

export const reminderChoicesSchema = z.object({
  fingerPrick: z.boolean(),
  lesson: z.boolean(),
  lessonTime: timeOfDay,
  evening: z.boolean(),
  eveningTime: timeOfDay,
  /** Release 0.2.0 wrote neither. */
  checkIn: z.boolean().optional(),
  checkInTime: timeOfDay.optional(),
});
export type ReminderChoices = Required<z.infer<typeof reminderChoicesSchema>>;
