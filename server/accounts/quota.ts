import { errorReply } from "../../src/data/schema/errors";
import { wordedError } from "../http/errors";

/** Five years of sensor readings count as 0.2 GB, and five photos a day for that long as at most 2.8 GB. */
export const QUOTA_BYTES = 10e9;

/** What a row and its index entries take beside the data, so that empty records are not free. */
export const ROW_BYTES = 200;

/** A deletion can take a little room itself, and must work in a full account. */
const DELETION_QUOTA_BYTES = 1.01 * QUOTA_BYTES;

export const ACCOUNT_FULL = errorReply("account_full", { limit: QUOTA_BYTES / 1e9 });

export const accountFull = () => wordedError(413, "account_full", { values: ACCOUNT_FULL.values });

export const hasRoom = (storedBytes: number, growthBytes: number, isDeletion: boolean) =>
  growthBytes <= 0 || storedBytes + growthBytes <= (isDeletion ? DELETION_QUOTA_BYTES : QUOTA_BYTES);
