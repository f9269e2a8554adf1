import * as z from "zod";
import { intakeSchema, typedNoteSchema } from "../schema/headache";
import { trimmedOrNull } from "./typed";

export const migraineForm = z.object({ note: trimmedOrNull.pipe(typedNoteSchema) });

export const medicineForm = z.object({ name: z.string().trim().pipe(intakeSchema.shape.name) });
