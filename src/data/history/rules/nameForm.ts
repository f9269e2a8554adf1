import * as z from "zod";
import { answersSchema } from "../../schema/history";

export const nameForm = z.object({ name: z.string().trim().pipe(answersSchema.shape.name.unwrap().unwrap()) });
