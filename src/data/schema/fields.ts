import * as z from "zod";
import { MAX_MGDL, MIN_MGDL } from "./units";

/** Always UTC with milliseconds, so that instants sort as text. */
export const instant = z.iso.datetime({ precision: 3 });

export const calendarDate = z.iso.date();

export const count = z.int().min(0);

export const valueMgdl = z.number().min(MIN_MGDL).max(MAX_MGDL);

/** PostgreSQL aborts a whole transaction on a NUL or on half of a surrogate pair. */
export const isStorable = (value: string) => !value.includes("\0") && !/\p{Surrogate}/u.test(value);

export const text = (maxLength: number) =>
  z
    .string()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(isStorable, "This holds a character that cannot be saved. Please type it again.");

export const filledText = (maxLength: number, whenEmpty = "This cannot be empty.") =>
  text(maxLength).refine((value) => value.trim() !== "", whenEmpty);

/** Stands in for zod's own messages, which are not written for patients. */
export const INVALID = "This value is not valid.";
export const withPlainMessages = { error: () => INVALID };

/** Unlike `z.array`, it refuses a long list unread and stops at the first fault, so a refusal costs no time. */
export const list = <Element extends z.ZodType>(element: Element, max: number, whenLong = `List at most ${max}.`) =>
  z.custom<z.input<Element>[]>(Array.isArray).transform((elements, context) => {
    const parsed: z.output<Element>[] = [];
    if (elements.length > max) context.addIssue({ code: "custom", message: whenLong });
    for (let index = 0; index < elements.length && context.issues.length === 0; index++) {
      // Parsing with options takes five times as long, so only a fault is parsed again for its message.
      const { data, success } = element.safeParse(elements[index]);
      const issue = success ? undefined : element.safeParse(elements[index], withPlainMessages).error?.issues[0];
      if (issue) context.addIssue({ code: "custom", message: issue.message, path: [index, ...issue.path] });
      else parsed.push(data as z.output<Element>);
    }
    return parsed;
  });

/** Building a formatter is slow, so only a name that is not on this list, such as an alias, is tried that way. */
let listedZones: Set<string> | undefined;

function isZone(timeZone: string) {
  listedZones ??= new Set(Intl.supportedValuesOf("timeZone")).add("UTC");
  try {
    return listedZones.has(timeZone) || Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

export const timeZone = z.string().max(100).refine(isZone);

export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, "This e-mail address is too long.")
  .pipe(z.email({ pattern: z.regexes.html5Email, error: "Enter an e-mail address, such as name@example.org." }));
