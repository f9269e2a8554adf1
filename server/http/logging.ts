import type { FastifyReply, FastifyRequest } from "fastify";

export interface LogOptions {
  level: string;
  stream?: { write: (line: string) => void };
}

export const codesOf = (error: unknown): unknown[] =>
  error instanceof Error ? [...("code" in error ? [error.code] : []), ...codesOf(error.cause)] : [];

/** Messages stay out of the log: Drizzle's quote a query's parameters, and a mail server's quote the address. */
function describeError(error: Error) {
  const [, ...frames] = (error.stack ?? "").replace(error.message, "").split("\n");
  return { type: error.constructor.name, message: codesOf(error).join(" "), stack: frames.join("\n") };
}

export const loggerOptions = (options: LogOptions) => ({
  ...options,
  serializers: { err: describeError, req: ({ method }: FastifyRequest) => ({ method }) },
});

/** The route's pattern stands for the URL, because the app's own paths hold dates and ids from the diary. */
export function logResponse(request: FastifyRequest, reply: FastifyReply, done: () => void) {
  const { method, routeOptions } = request;
  const durationMs = Math.round(reply.elapsedTime);
  request.log.info({ method, route: routeOptions.url, status: reply.statusCode, durationMs }, "request");
  done();
}
