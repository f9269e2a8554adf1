/** The code of a request that the phone gave up on. */
export const TIMED_OUT = "timed_out";

/** A request that failed. Its message is fit to show to the patient. */
export class ApiError extends Error {
  constructor(
    message: string,
    /** Null if no answer came. */
    readonly status: number | null,
    readonly code: string | null,
  ) {
    super(message);
  }

  /** Whether the same request may succeed later. */
  get isPassing() {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}
