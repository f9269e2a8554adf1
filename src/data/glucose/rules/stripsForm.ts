import * as m from "#messages";
import * as z from "zod";
import { typedNumber } from "../../forms/typed";
import { stripCount } from "../../schema/measuring";

export const stripsForm = z.object({
  count: z
    .string()
    .transform((typed) => typedNumber(typed, m.strips_word_after_number()))
    .pipe(stripCount),
});
