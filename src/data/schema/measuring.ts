import * as z from "zod";
import { countUpTo, instant, timeZone } from "./fields";

export const stripCount = countUpTo(1000);

/** How the patient measures glucose. With "none" the test waits. */
export const measuringSchema = z.object({
  device: z.enum(["sensor", "meter", "none"]),
  /** A meter's strips as last counted. Each reading typed since then has used one. */
  strips: z.object({ count: stripCount, countedAt: instant }).optional(),
});
export type Measuring = z.infer<typeof measuringSchema>;
export type Device = Measuring["device"];

/** A meter showed HI or LO instead of a number. It rates no meal, but the doctor should hear of it. */
export const offScaleSchema = z.object({ takenAt: instant, side: z.enum(["low", "high"]), zone: timeZone });
export type OffScale = z.infer<typeof offScaleSchema>;
