import * as m from "#messages";
import * as z from "zod";
import type { ErrorReply } from "./errors";
import { emailAddress, list, text } from "./fields";
import { PAGE_SIZE } from "./protocol";
import type { Change, Kind } from "./records";

export const otpRequestSchema = z.object({ email: emailAddress });

export const CODE_DIGITS = { short: 6, long: 16 };

const CODE_FORM = new RegExp(`^(\\d{${CODE_DIGITS.short}}|\\d{${CODE_DIGITS.long}})$`);

const signInCode = z
  .string()
  .transform((code) => code.replace(/[\s-]/g, ""))
  .pipe(z.string().regex(CODE_FORM, { error: m.invalid_sign_in_code }));

export const verifyRequestSchema = z.object({
  email: emailAddress,
  code: signInCode,
  /** The account whose diary the phone still holds for this address. */
  formerUserId: z.uuid().toLowerCase().optional(),
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const deletedRequestSchema = z.object({ email: emailAddress, userId: z.uuid().toLowerCase() });

const since = z.string().max(200).nullable();

const pullSchema = z.object({
  since,
  /** A phone on a slow connection asks for smaller pages. */
  limit: z.int().min(1).max(PAGE_SIZE).default(PAGE_SIZE),
  /** The phone lacks the imported readings before this id, and wants them last, newest first. */
  lacksBefore: text(200).optional(),
});
export type Pull = z.infer<typeof pullSchema>;

/** The changes stay unchecked here: `parseChange` takes them one by one. */
export const syncRequestSchema = pullSchema.extend({
  changes: list(z.unknown(), PAGE_SIZE, m.invalid_too_many_changes),
});

/** The body of `PUT /anamnesis` and `POST /reports`. Both answer as `POST /sync` does. */
export const documentRequestSchema = pullSchema.extend({
  id: z.string(),
  updatedAt: z.string(),
  data: z.unknown(),
  lineage: z.unknown().optional(),
  since: since.default(null),
});

export interface SyncReply {
  applied: { kind: Kind; id: string; updatedAt: string }[];
  rejected: ({ kind: string; id: string } & ErrorReply)[];
  serverChanges: Change[];
  now: string;
  more: boolean;
  /** For the next request. Absent once the phone has every imported reading. */
  lacksBefore?: string;
}

export interface VerifyReply {
  token: string;
  user: { id: string; email: string; createdAt: string };
  /** Whether `formerUserId` names an account that was deleted. The phone must then remove that diary. */
  formerAccountDeleted: boolean;
}

/** Where the app sends the crash reports of patients who opt in. Bugsnag's key for that is public by design. */
export interface CrashCollector {
  apiKey: string;
  endpoint: string;
}

export interface HealthReply {
  status: "ok";
  /** A trial server prints sign-in codes in its terminal, and the app then offers the sample patient. */
  trial: boolean;
  supportEmail: string;
  /** Whether somebody can answer a support thread. If not, the app offers the address alone. */
  takesMessages: boolean;
  crashCollector?: CrashCollector;
}
