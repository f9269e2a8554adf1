import type { ErrorReply, ErrorValues } from "../schema/errors";

/** The code of a request that the phone gave up on. */
export const TIMED_OUT = "timed_out";

/** A request that failed. Its message is fit to show to the patient. */
export class ApiError extends Error {
  constructor(
    message: string,
    /** Null if no answer came. */
    readonly status: number | null,
    readonly code: string | null,
    readonly values?: ErrorValues,
  ) {
    super(message);
  }

  /** What the phone keeps of it. */
  get reply(): ErrorReply {
    return { code: this.code ?? "", message: this.message, values: this.values };
  }

  /** Whether the same request may succeed later. */
  get isPassing() {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}
