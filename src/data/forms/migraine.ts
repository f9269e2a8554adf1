import * as z from "zod";
import { headacheDaySchema, intakeSchema } from "../schema/headache";
import { trimmedOrNull } from "./typed";

export const migraineForm = z.object({ note: trimmedOrNull.pipe(headacheDaySchema.shape.note) });

export const medicineForm = z.object({ name: z.string().trim().pipe(intakeSchema.shape.name) });
