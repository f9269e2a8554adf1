import { readFileSync } from "node:fs";

/**
 * What release 0.2.0 left in Chromium in week 1, but for 27 of the cached lessons, and its own JSON export of that. It has
 * a report, a picked change, a food correction, photos and a support thread, and unsent entries and drafts. Its server
 * is in `server/testing/release-0.2.0`. Never edit the file: every later release must open it.
 */
export const VERSION_3 = JSON.parse(readFileSync(new URL("version3.json", import.meta.url), "utf8"), (_key, value) =>
  value?.Float64Array ? new Float64Array(value.Float64Array) : value,
);
