import * as m from "#messages";
import * as z from "zod";
import { MAX_MGDL, MIN_MGDL } from "./units";

/** Always UTC with milliseconds, so that instants sort as text. */
export const instant = z.iso.datetime({ precision: 3 });

export const calendarDate = z.iso.date();

export const count = z.int().min(0);

/** A count that a patient types. */
export function countUpTo(most: number) {
  const invalid = { error: () => m.invalid_whole_number({ most }) };
  return z.int(invalid).min(0, invalid).max(most, invalid);
}

export const valueMgdl = z.number().min(MIN_MGDL).max(MAX_MGDL);

/** PostgreSQL aborts a whole transaction on a NUL or on half of a surrogate pair. */
export const isStorable = (value: string) => !value.includes("\0") && !/\p{Surrogate}/u.test(value);

export const text = (maxLength: number) =>
  z
    .string()
    .max(maxLength, { error: () => m.invalid_text_too_long({ count: maxLength }) })
    .refine(isStorable, { error: m.invalid_character });

export const filledText = (maxLength: number, whenEmpty: () => string = m.invalid_empty) =>
  text(maxLength).refine((value) => value.trim() !== "", { error: whenEmpty });

/** Stands in for zod's own messages, which are not written for patients. */
const withPlainMessages = { error: m.invalid_value };

/** Parsing with options takes five times as long, so only a fault is parsed again for its message. */
export function parsePlainly<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const parsed = schema.safeParse(input);
  return parsed.success ? parsed : schema.safeParse(input, withPlainMessages);
}

/** For the API's description, which cannot see into a custom check. */
export const plainForms = new WeakMap<z.core.$ZodType, () => z.ZodType>();

/** A check that is written for speed, with the ordinary schema that says the same. */
export function fastCheck<Value>(check: (value: unknown) => boolean, plainForm: () => z.ZodType) {
  const schema = z.custom<Value>(check);
  plainForms.set(schema, plainForm);
  return schema;
}

/** Unlike `z.array`, it refuses a long list unread and stops at the first fault, so bad input costs no time. */
export const list = <Element extends z.ZodType>(
  element: Element,
  max: number,
  whenLong: (limit: { count: number }) => string = m.invalid_list_too_long,
) =>
  fastCheck<z.input<Element>[]>(Array.isArray, () => element.array().max(max)).transform((elements, context) => {
    const parsed: z.output<Element>[] = [];
    if (elements.length > max) context.addIssue({ code: "custom", message: whenLong({ count: max }) });
    for (let index = 0; index < elements.length && context.issues.length === 0; index++) {
      const { data, error } = parsePlainly(element, elements[index]);
      const issue = error?.issues[0];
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
  .max(254, { error: m.invalid_email_too_long })
  .pipe(z.email({ pattern: z.regexes.html5Email, error: m.invalid_email }));
