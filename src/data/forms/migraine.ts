import * as z from "zod";
import { migraineDaySchema } from "../schema/diary";
import { trimmedOrNull } from "./typed";

export const migraineForm = z.object({ note: trimmedOrNull.pipe(migraineDaySchema.shape.note) });
