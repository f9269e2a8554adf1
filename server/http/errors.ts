import type { FastifyReply, FastifyRequest } from "fastify";
import { ZodError } from "zod";
import { errorReply, type ErrorCode, type ErrorReply, type ErrorValues } from "../../src/data/schema/errors";
import { codesOf } from "./logging";

export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: { values?: ErrorValues; retryAfterSec?: number } = {},
  ) {
    super(message);
  }
}

/** An error that a patient may read. Her phone words it from the code and the values, as this does in English. */
export const wordedError = (statusCode: number, code: ErrorCode, details?: ApiError["details"]) =>
  new ApiError(statusCode, code, errorReply(code, details?.values).message, details);

export const notFound = () => wordedError(404, "not_found");

export const tooLarge = () => wordedError(413, "too_large");

export const unavailable = () => wordedError(503, "unavailable");

/** PostgreSQL's classes for a lost connection, a full disk and a shutdown, and Node's codes for a failed connection. */
const isOutage = (error: Error) => codesOf(error).some((code) => /^(08|53|57P|ECONN|ETIMEDOUT)/.test(String(code)));

/** Fastify's and Drizzle's own messages may quote the request, so none of them is passed on. */
function toApiError(error: Error & { statusCode?: number }) {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return new ApiError(400, "invalid_request", error.issues[0]?.message ?? error.message);
  const { statusCode = 500 } = error;
  if (statusCode === 404) return notFound();
  if (statusCode === 413) return tooLarge();
  if (statusCode < 500) return wordedError(statusCode, "invalid_request");
  if (isOutage(error)) return unavailable();
  return wordedError(500, "server_error");
}

export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply) {
  // Phones often hang up before their reply. The server has not failed, and there is nobody to tell.
  if (reply.raw.destroyed && codesOf(error).includes("ERR_STREAM_PREMATURE_CLOSE")) return;
  const { statusCode, code, message, details } = toApiError(error);
  const { values, retryAfterSec } = details;
  if (statusCode >= 500 && !(error instanceof ApiError)) request.log.error({ err: error }, "request failed");
  if (retryAfterSec) reply.header("retry-after", retryAfterSec);
  reply.code(statusCode).send({ code, message, values } satisfies ErrorReply);
}
