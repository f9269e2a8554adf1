import * as z from "zod";
import { emailAddress, list } from "./fields";
import { PAGE_SIZE } from "./protocol";
import { type Change, type Kind } from "./records";

export const otpRequestSchema = z.object({ email: emailAddress });

const signInCode = z
  .string()
  .transform((code) => code.replace(/[\s-]/g, ""))
  .pipe(z.string().regex(/^\d{6}$/, "Enter the six digits of your code."));

export const verifyRequestSchema = z.object({ email: emailAddress, code: signInCode });

const since = z.string().max(200).nullable();

/** The changes stay unchecked here: `parseChange` takes them one by one. */
export const syncRequestSchema = z.object({
  changes: list(z.unknown(), PAGE_SIZE, `Send at most ${PAGE_SIZE} changes at a time.`),
  since,
});

/** The body of `PUT /anamnesis` and `POST /reports`. Both answer as `POST /sync` does. */
export const documentRequestSchema = z.object({
  id: z.string(),
  updatedAt: z.string(),
  data: z.unknown(),
  lineage: z.unknown().optional(),
  since: since.default(null),
});

export interface SyncReply {
  applied: { kind: Kind; id: string; updatedAt: string }[];
  rejected: { kind: string; id: string; message: string }[];
  serverChanges: Change[];
  now: string;
  more: boolean;
}

export interface VerifyReply {
  token: string;
  user: { id: string; email: string; createdAt: string };
}

export interface HealthReply {
  status: "ok";
  /** A trial server prints sign-in codes in its terminal, and the app then offers the sample patient. */
  trial: boolean;
  supportEmail: string;
}

export interface ErrorReply {
  code: string;
  message: string;
}
