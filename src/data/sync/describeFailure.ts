import * as m from "#messages";
import { NotAllowed } from "../schema/notAllowed";
import { StillArriving } from "../store/arrival";
import { ApiError } from "./apiError";

/** Dexie wraps the browser's error as `inner`, in the error of the transaction that it ended. */
function isOutOfSpace(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return error.name === "QuotaExceededError" || isOutOfSpace("inner" in error ? error.inner : error.cause);
}

/** What to tell the patient about any failure. `otherwise` is for one whose cause is not known. */
export function describeFailure(error: unknown, otherwise?: string) {
  if (error instanceof ApiError || error instanceof NotAllowed) return error.message;
  if (error instanceof StillArriving) return m.failure_still_arriving();
  if (isOutOfSpace(error)) return m.failure_out_of_space();
  // Browsers report a file or a part of the app that could not be fetched as a TypeError.
  return error instanceof TypeError && !navigator.onLine ? m.failure_offline() : (otherwise ?? m.failure_unknown());
}
