import * as m from "#messages";
import * as z from "zod";
import { refuse, trimmedOrNull } from "../../forms/typed";
import { intakeSchema, typedNoteSchema } from "../../schema/headache";

/** `now` is the patient's clock, such as `2027-01-05T08:30`. */
export const timeError = (date: string, time: string, now: string) =>
  `${date}T${time}` > now ? m.attack_invalid_future_time() : undefined;

/** What a day's sheet holds beside its taps. */
export function migraineFormOn(date: string, now: string) {
  // A draft that an earlier release kept has no times.
  const time = trimmedOrNull
    .transform((typed, context) => {
      const error = typed && timeError(date, typed, now);
      return error ? refuse(context, error) : typed;
    })
    .default(null);
  return z
    .object({ note: trimmedOrNull.pipe(typedNoteSchema), startTime: time, endTime: time })
    .refine(({ startTime, endTime }) => !startTime || !endTime || startTime <= endTime, {
      path: ["endTime"],
      error: m.attack_invalid_end,
    });
}

export type MigraineFields = z.input<ReturnType<typeof migraineFormOn>>;
export type MigraineTyped = z.output<ReturnType<typeof migraineFormOn>>;

export const medicineForm = z.object({ name: z.string().trim().pipe(intakeSchema.shape.name) });
