import * as m from "#messages";
import * as z from "zod";
import { emailAddress, list, text } from "./fields";
import { PAGE_SIZE } from "./protocol";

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
  invitation: text(100).optional(),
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
