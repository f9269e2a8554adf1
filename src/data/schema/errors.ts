import * as m from "#messages";
import type * as z from "zod";
import type { errorReplySchema } from "./replies";

export type ErrorReply = z.infer<typeof errorReplySchema>;

export type ErrorValues = NonNullable<ErrorReply["values"]>;

/** An entry gives nothing where the server, which may be of another release, has not sent what its sentence needs. */
const SENTENCES = {
  account_deleted: m.error_account_deleted,
  code_expired: m.error_code_expired,
  cursor_unknown: m.error_cursor_unknown,
  invalid_request: m.error_invalid_request,
  invitation_invalid: m.error_invitation_invalid,
  invitation_needed: m.error_invitation_needed,
  mail_failed: m.error_mail_failed,
  server_error: m.error_server_error,
  signed_out: m.error_signed_out,
  thread_full: m.error_thread_full,
  too_large: m.error_too_large,
  too_many_requests: m.error_too_many_requests,
  unavailable: m.error_unavailable,
  account_full: ({ limit }) => limit && m.error_account_full({ gigabytes: limit }),
  invalid_record: ({ cause }) => cause === "too_long_to_merge" && m.error_too_long_to_merge(),
  not_found: ({ cause }) => (cause === "support_off" ? m.error_support_off() : m.error_not_found()),
  too_many_codes: ({ cause, minutes }) =>
    cause === "address"
      ? m.error_too_many_codes_to_address()
      : minutes && m.error_too_many_codes_on_network({ minutes }),
  too_many_messages: ({ limit }) => limit && m.error_too_many_messages({ limit }),
  wrong_code: ({ cause }) => (cause === "no_tries_left" ? m.error_wrong_code_used_up() : m.error_wrong_code()),
  /** The phone's own code for an answer that has none, such as a proxy's. */
  unexplained: ({ status }) => status && m.error_unexplained({ status }),
} satisfies Record<string, (values: ErrorValues) => string | false | number | undefined>;

export type ErrorCode = keyof typeof SENTENCES;

/** In the patient's language. An error that this release has no sentence for keeps its message. */
export function wordError({ code = "", values = {}, message }: Partial<ErrorReply> & { message: string }) {
  const sentence = Object.hasOwn(SENTENCES, code) && SENTENCES[code as ErrorCode](values);
  return typeof sentence === "string" ? sentence : message;
}

export const errorReply = (code: ErrorCode, values?: ErrorValues): ErrorReply => ({
  code,
  message: wordError({ code, values, message: code }),
  values,
});

/** How the phone stores why the server refused something. Up to 0.2.0 the message was all that it kept. */
export type Refusal = { refusal: string } & Partial<Omit<ErrorReply, "message">>;

export const toRefusal = ({ message, code, values }: ErrorReply): Refusal => ({ refusal: message, code, values });

export const wordRefusal = ({ refusal = "", ...reply }: Partial<Refusal>) => wordError({ ...reply, message: refusal });
