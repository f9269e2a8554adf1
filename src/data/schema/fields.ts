import * as z from "zod";
import { MAX_MGDL, MIN_MGDL } from "./units";

/** Always UTC with milliseconds, so that instants sort as text. */
export const instant = z.iso.datetime({ precision: 3 });

export const calendarDate = z.iso.date();

export const count = z.int().min(0);

export const valueMgdl = z.number().min(MIN_MGDL).max(MAX_MGDL);

/** PostgreSQL aborts a whole transaction on a NUL or on half of a surrogate pair. */
const isStorable = (value: string) => !value.includes("\0") && !/\p{Surrogate}/u.test(value);

export const text = (maxLength: number) =>
  z
    .string()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(isStorable, "This holds a character that cannot be saved. Please type it again.");

export const filledText = (maxLength: number, whenEmpty = "This cannot be empty.") =>
  text(maxLength).refine((value) => value.trim() !== "", whenEmpty);

export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, "This e-mail address is too long.")
  .pipe(z.email({ pattern: z.regexes.html5Email, error: "Enter an e-mail address, such as name@example.org." }));
