import * as z from "zod";
import { stripCount } from "../schema/measuring";
import { typedNumber } from "./typed";

export const stripsForm = z.object({
  count: z
    .string()
    .transform((typed) => typedNumber(typed, "strips"))
    .pipe(stripCount),
});
