import type { FastifyReply, FastifyRequest } from "fastify";
import { ZodError } from "zod";
import type { ErrorReply } from "../../src/data/schema/api";
import { codesOf } from "./logging";

/** The app shows the message to the patient as it stands. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly retryAfterSec?: number,
  ) {
    super(message);
  }
}

export const notFound = () => new ApiError(404, "not_found", "There is nothing at this address.");

export const tooLarge = () => new ApiError(413, "too_large", "This is too large to send to the server.");

export const unavailable = () =>
  new ApiError(503, "unavailable", "The server is not available right now. Please try again in a moment.");

/** PostgreSQL's classes for a lost connection, a full disk and a shutdown, and Node's codes for a failed connection. */
const isOutage = (error: Error) => codesOf(error).some((code) => /^(08|53|57P|ECONN|ETIMEDOUT)/.test(String(code)));

/** Fastify's and Drizzle's own messages may quote the request, so none of them is passed on. */
function toApiError(error: Error & { statusCode?: number }) {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return new ApiError(400, "invalid_request", error.issues[0]?.message ?? error.message);
  const { statusCode = 500 } = error;
  if (statusCode === 404) return notFound();
  if (statusCode === 413) return tooLarge();
  if (statusCode < 500) return new ApiError(statusCode, "invalid_request", "The server could not read this request.");
  if (isOutage(error)) return unavailable();
  return new ApiError(500, "server_error", "Something went wrong on the server. Please try again in a moment.");
}

export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message, retryAfterSec } = toApiError(error);
  if (statusCode >= 500 && !(error instanceof ApiError)) request.log.error({ err: error }, "request failed");
  if (retryAfterSec) reply.header("retry-after", retryAfterSec);
  reply.code(statusCode).send({ code, message } satisfies ErrorReply);
}
