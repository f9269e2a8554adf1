// The server's replies. These schemas parse nothing: the app takes its types from them, and the OpenAPI document its text.
import * as z from "zod";
import { envelopeSchema, undoneSchema } from "./changes";
import { instant } from "./fields";
import { KINDS } from "./kinds";
import { dataSchemas, type Change } from "./records";

export const errorReplySchema = z.object({
  code: z.string(),
  message: z.string().describe("In English."),
  values: z
    .object({
      cause: z.enum(["address", "network", "no_tries_left", "support_off", "too_long_to_merge"]),
      limit: z.number(),
      minutes: z.number(),
      status: z.number(),
    })
    .partial()
    .describe("What the sentence needs beside its code. A cause tells apart the sentences of one code.")
    .optional(),
});

export const changeSchema = z.union([
  ...KINDS.map((kind) =>
    envelopeSchema.extend({ kind: z.literal(kind), deleted: z.literal(false), data: dataSchemas[kind] }),
  ),
  envelopeSchema.extend({ deleted: z.literal(true), data: undoneSchema.nullish() }),
]) as z.ZodType<Change>;

export const syncReplySchema = z.object({
  applied: envelopeSchema
    .pick({ kind: true, id: true, updatedAt: true })
    .array()
    .describe("Each valid change, with its stamp as sent, whether it won or lost."),
  rejected: errorReplySchema
    .extend({ kind: z.string(), id: z.string() })
    .array()
    .describe("Each change that is invalid, over the quota or too long to merge. It holds up no other."),
  serverChanges: changeSchema
    .array()
    .describe("One page: the server's copies of changes that lost or were merged, and records written after `since`."),
  now: z.string().describe("The next `since`. It is opaque."),
  more: z.boolean().describe("Whether to ask again at once, with `now` and any further changes."),
  lacksBefore: z.string().optional().describe("For the next request. Absent once the phone has the whole diary."),
});
export type SyncReply = z.infer<typeof syncReplySchema>;

export const verifyReplySchema = z.object({
  token: z.string(),
  user: z.object({ id: z.uuid(), email: z.string(), createdAt: instant }),
  formerAccountDeleted: z
    .boolean()
    .describe("Whether `formerUserId` names an account that was deleted. The phone must then remove that diary."),
});
export type VerifyReply = z.infer<typeof verifyReplySchema>;

export const deletedReplySchema = z.object({ isDeleted: z.boolean() });

export const missingPhotosReplySchema = z.object({ ids: z.uuid().array() });
export type MissingPhotosReply = z.infer<typeof missingPhotosReplySchema>;

const crashCollectorSchema = z
  .object({ apiKey: z.string(), endpoint: z.url() })
  .describe("Where the app sends the crash reports of patients who opt in. Bugsnag's key is public by design.");
export type CrashCollector = z.infer<typeof crashCollectorSchema>;

export const healthReplySchema = z.object({
  status: z.literal("ok"),
  trial: z.boolean().describe("A trial prints sign-in codes in its terminal."),
  needsInvitation: z.boolean().describe("Whether a new account needs an invitation code."),
  operatorName: z.string().optional().describe("Whom patients give their consent to."),
  supportEmail: z.string(),
  takesMessages: z.boolean().describe("Whether somebody answers support threads. If not, there is only the address."),
  crashCollector: crashCollectorSchema.optional(),
});
export type HealthReply = z.infer<typeof healthReplySchema>;
