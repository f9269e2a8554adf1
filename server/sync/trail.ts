import { createHash } from "node:crypto";
import { dataOf, idsIn, toLineage } from "../../src/data/schema/lineage";
import { takeApart } from "../../src/data/schema/parts";
import type { Change, Edit } from "../../src/data/schema/records";
import type { records } from "../database/tables";

/**
 * A change without a lineage does not say what it changed. To tell, the server keeps a trail of each record's versions,
 * oldest first: where each was written, by which session if it is just what that session sent, and once it has been
 * replaced, a short hash of each of its parts. The last is the stored version.
 */
export type Trail = NonNullable<typeof records.$inferSelect.trail>;

/** About 4 kB, or the last twenty versions of a history. */
const MAX_PRINTS = 400;
const MAX_VERSIONS = 20;

/** PostgreSQL reorders an object's keys. */
const withSortedKeys = (_key: string, value: unknown) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

const printOf = (key: string, value: unknown) =>
  createHash("sha256")
    .update(JSON.stringify([key, value], withSortedKeys))
    .digest("base64url")
    .slice(0, 7);

function printsOf(version: Change) {
  const prints: string[] = [];
  function editsOf(key: string, value: unknown) {
    prints.push(printOf(key, value));
    return [];
  }
  takeApart(version.kind, dataOf(version), { editsOf });
  return prints;
}

/** `trail` once `replaced` has given way to `next`. A tombstone keeps no trace of what its record held. */
export function trailAfter(trail: Trail, replaced: Change | undefined, next: Trail[number] & { deleted: boolean }) {
  const { deleted, ...last } = next;
  const earlier = deleted || !replaced ? [] : trail.with(-1, { ...trail.at(-1)!, prints: printsOf(replaced) });
  const printCount = () => earlier.reduce((sum, { prints = [] }) => sum + prints.length, 0);
  while (earlier.length > MAX_VERSIONS || printCount() > MAX_PRINTS) earlier.shift();
  return earlier.length > 0 || last.writer ? [...earlier, last] : null;
}

/** Who sends a change. */
export interface Sender {
  /** Stands for its session. */
  writer: string;
  /** Up to where it had read when it made the change. Null if it does not say. */
  seenPosition: number | null;
}

/** The prints of the last version that the sender had, and none if it had none. Null if that is the stored one. */
export function printsSeenBy({ writer, seenPosition }: Sender, trail: Trail) {
  if (seenPosition === null) return null;
  const seen = trail.findLast((version) => version.position <= seenPosition || version.writer === writer);
  return seen === trail.at(-1) ? null : new Set(seen?.prints);
}

const SEEN: Edit = { by: "seen", stampMs: 0, atMs: 0, parts: [] };

/** `version` as if one edit had made it of the version that has these prints. */
export function asEditOf(prints: Set<string>, version: Change, by: string): Change {
  const stampMs = Date.parse(version.updatedAt);
  const edit = { by, stampMs, atMs: stampMs, parts: [] };
  const parts = takeApart(version.kind, dataOf(version), {
    editsOf: (key, value) => [prints.has(printOf(key, value)) ? SEEN : edit],
    idOf: idsIn(version.lineage),
  });
  return { ...version, lineage: toLineage(parts, [SEEN, edit]) };
}
