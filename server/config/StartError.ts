/** A reason not to start that the operator can mend. It is printed as one line, without a stack. */
export class StartError extends Error {}

/** The first cause in plain words: Drizzle wraps a driver's error, and Node gathers those of a host's addresses. */
export function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  if (!(error instanceof Error)) return "unknown error";
  return error.cause ? reasonOf(error.cause) : error.message;
}
