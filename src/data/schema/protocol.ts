/** The most changes in one request, and the most unseen changes in one reply. */
export const PAGE_SIZE = 1000;

/** The largest body of a request that carries records. */
export const MAX_SYNC_BODY_BYTES = 4 * 1024 * 1024;

/** What a new phone gives as `lacksBefore`. It sorts after every other value, as those begin with an instant. */
export const LACKS_ALL = "all";

/** The most stretches of readings that an import records. */
export const MAX_SPANS = 100;

/** The most runs of Low or High that an import records. */
export const MAX_OFF_SCALE_SPANS = 1000;

/** A record takes this many times the list or note that its form does, so that merging full ones drops nothing. */
export const ROOM_TO_MERGE = 4;

export const LOWEST_STAMP = "1970-01-01T00:00:00.000Z";

/** 401: the token belonged to an account that has been deleted. */
export const ACCOUNT_DELETED = "account_deleted";

/** 409: the server does not know the cursor, so it has lost writes. The phone sends everything again. */
export const CURSOR_UNKNOWN = "cursor_unknown";
