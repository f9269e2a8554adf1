import * as z from "zod";
import { trimmedOrNull } from "../../forms/typed";
import { intakeSchema, typedNoteSchema } from "../../schema/headache";

export const migraineForm = z.object({ note: trimmedOrNull.pipe(typedNoteSchema) });

export const medicineForm = z.object({ name: z.string().trim().pipe(intakeSchema.shape.name) });
