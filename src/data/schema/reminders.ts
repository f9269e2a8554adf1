import * as m from "#messages";
import * as z from "zod";

const timeOfDay = z.iso.time({ precision: -1, error: m.invalid_time_of_day });

export const reminderChoicesSchema = z.object({
  fingerPrick: z.boolean(),
  lesson: z.boolean(),
  lessonTime: timeOfDay,
  evening: z.boolean(),
  eveningTime: timeOfDay,
});
export type ReminderChoices = z.infer<typeof reminderChoicesSchema>;
