/** In the order in which the phone sends them: a long import must not hold up anything else. */
export const KINDS = [
  "consent",
  "testStart",
  "unit",
  "history",
  "historyDraft",
  "meal",
  "migraineDay",
  "report",
  "recommendation",
  "import",
  "reading",
] as const;
export type Kind = (typeof KINDS)[number];

/** These travel one at a time through routes of their own, not through `POST /sync`. */
const DOCUMENT_KINDS = ["history", "report"] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const isDocumentKind = (kind: Kind): kind is DocumentKind => DOCUMENT_KINDS.some((other) => other === kind);

/** The most changes in one request, and the most unseen changes in one reply. */
export const PAGE_SIZE = 1000;

/** The largest body of a request that carries records. */
export const MAX_SYNC_BODY_BYTES = 4 * 1024 * 1024;

export const LOWEST_STAMP = "1970-01-01T00:00:00.000Z";

/** 401: the token belonged to an account that has been deleted. */
export const ACCOUNT_DELETED = "account_deleted";

/** 409: the server does not know the cursor, so it has lost writes. The phone sends everything again. */
export const CURSOR_UNKNOWN = "cursor_unknown";
