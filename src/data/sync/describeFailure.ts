import { NotAllowed } from "../schema/notAllowed";
import { StillArriving } from "../store/arrival";
import { ApiError } from "./apiError";

const OUT_OF_SPACE = "This could not be saved, as your phone is out of space. Free some and try again.";
const OFFLINE = "This needs a connection, and your phone has none. Try again when you are online.";
const UNKNOWN = "That did not work. Please try again, and restart the app if it keeps happening.";

/** Dexie wraps the browser's error as `inner`, in the error of the transaction that it ended. */
function isOutOfSpace(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return error.name === "QuotaExceededError" || isOutOfSpace("inner" in error ? error.inner : error.cause);
}

/** What to tell the patient about any failure. `otherwise` is for one whose cause is not known. */
export function describeFailure(error: unknown, otherwise = UNKNOWN) {
  if (error instanceof ApiError || error instanceof NotAllowed || error instanceof StillArriving) return error.message;
  if (isOutOfSpace(error)) return OUT_OF_SPACE;
  // Browsers report a file or a part of the app that could not be fetched as a TypeError.
  return error instanceof TypeError && !navigator.onLine ? OFFLINE : otherwise;
}
