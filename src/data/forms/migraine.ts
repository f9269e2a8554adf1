import * as z from "zod";
import { headacheDaySchema } from "../schema/headache";
import { trimmedOrNull } from "./typed";

export const migraineForm = z.object({ note: trimmedOrNull.pipe(headacheDaySchema.shape.note) });
