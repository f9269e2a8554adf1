import * as z from "zod";
import { filledText, instant, list } from "./fields";

/** Two weeks of daily reminders, and the finger pricks of several meals. */
const MAX_REMINDERS = 100;

/** RFC 8291 gives a browser's key 65 bytes and its secret 16. */
const subscriptionSchema = z.object({
  endpoint: z
    .url()
    .max(2000)
    .regex(/^[!-~]+$/),
  keys: z.object({ p256dh: z.base64url().length(87), auth: z.base64url().length(22) }),
});

const reminderSchema = z.object({
  /** Stays the same in every upload, which is how a reminder is sent only once. */
  id: z.int32(),
  at: instant,
  /** How much later it is still worth showing. */
  validForMin: z
    .int()
    .min(1)
    .max(24 * 60),
  title: filledText(100),
  body: filledText(200),
  /** Tells the app which screen a tap opens. */
  kind: filledText(20),
});

/** All of one browser's reminders. `now` is what its clock shows, as the times are by that clock. */
export const pushScheduleSchema = z.object({
  subscription: subscriptionSchema,
  now: instant,
  reminders: list(reminderSchema, MAX_REMINDERS),
});
export type PushSchedule = z.infer<typeof pushScheduleSchema>;

/** What the service worker receives. */
export type PushMessage = Pick<z.infer<typeof reminderSchema>, "id" | "title" | "body" | "kind">;

export const pushKeyReplySchema = z.object({ publicKey: z.base64url() });
