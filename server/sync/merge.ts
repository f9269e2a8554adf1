import { parseChange } from "../../src/data/schema/changes";
import { filledIn } from "../../src/data/schema/formChanges";
import { rulesOf } from "../../src/data/schema/kinds";
import { editsOf, latestOf, lineageAfter, newsTo, partsOf, toLineage, wholeEdit } from "../../src/data/schema/lineage";
import { mergeParts } from "../../src/data/schema/merge";
import type { Change } from "../../src/data/schema/records";
import { EARLIEST_DATE, toInstant } from "../../src/data/time/calendar";
import { asEditOf } from "./trail";

/** Of two versions that each hold an edit which the other has not seen. `first` has the later of those edits. */
function reconcile(first: Change, second: Change) {
  const { kind } = first;
  const updatedAt = first.updatedAt > second.updatedAt ? first.updatedAt : second.updatedAt;
  const whole = (version: Change): Change => ({
    ...version,
    updatedAt,
    lineage: toLineage(partsOf(kind, version), [...editsOf(first), ...editsOf(second)]),
  });

  // A deletion does not take what it has not seen.
  if (first.deleted || second.deleted) return whole(first.deleted && !second.deleted ? second : first);
  const { outranks, worse } = rulesOf(kind);
  if (outranks) return whole(outranks(second.data, first.data) ? second : first);

  // Two valid edits can take too much away, as from a meal of which each removed another food.
  for (const keepsFirstWhole of [false, true]) {
    const merged = { ...first, updatedAt, ...mergeParts(kind, first, second, { worse, keepsFirstWhole }) } as Change;
    if ("change" in parseChange(merged)) return merged;
  }
  return null;
}

function mergeByLineage(stored: Change, sent: Change) {
  const [kept, news] = [newsTo(sent)(editsOf(stored)), newsTo(stored)(editsOf(sent))];
  if (news.length === 0) return stored;
  if (kept.length === 0) return sent;
  return latestOf(kept).atMs > latestOf(news).atMs ? reconcile(stored, sent) : reconcile(sent, stored);
}

/** Its author may not know every field, and cannot mean to erase those. */
const withUnnamedFields = (stored: Change, sent: Change) =>
  stored.deleted || sent.deleted ? sent : { ...sent, data: filledIn(sent.kind, stored.data, sent.data) };

/** The version that follows `stored`, by an edit of someone who sends no lineage. */
function following(stored: Change, { kind, id, deleted, data }: Change, sent: Change) {
  const edit = wholeEdit(sent);
  const stampMs = Math.max(edit.stampMs, Date.parse(stored.updatedAt) + 1);
  const next = { kind, id, updatedAt: toInstant(stampMs), deleted, data } as Change;
  return stored.lineage ? { ...next, lineage: lineageAfter(kind, stored, next, { ...edit, stampMs }) } : next;
}

/** The sender had seen what is stored, or does not say. So the stamps alone decide. */
function overwrite(stored: Change, sent: Change) {
  if (sent.updatedAt <= stored.updatedAt) return stored;
  return stored.lineage ? following(stored, withUnnamedFields(stored, sent), sent) : sent;
}

/** The sender had an earlier version, with these prints. What differs from that is what each side has changed. */
function mergeByPrints(stored: Change, sent: Change, prints: Set<string>) {
  const isRepeatOrOlder = newsTo(stored)(editsOf(sent)).length === 0;
  if (isRepeatOrOlder) return stored;
  const merged = mergeByLineage(
    asEditOf(prints, stored, "stored"),
    asEditOf(prints, withUnnamedFields(stored, sent), "sent"),
  );
  return merged && following(stored, merged, sent);
}

/** A day or medicine of an earlier diary as it was imported, or its undo. Either carries the least stamp it can. */
const isAsImported = ({ kind, lineage, updatedAt, deleted, data }: Change) =>
  (kind === "migraineDay" || kind === "intake") &&
  !lineage &&
  updatedAt < EARLIEST_DATE &&
  (deleted || "importId" in data);

/**
 * What the server should hold once `sent` has arrived. It is `stored` or `sent` itself if one of them stands whole, and
 * null if both together are more than a record can hold. `seenPrints` is for a change without a lineage.
 */
export function merge(stored: Change | undefined, sent: Change, seenPrints: Set<string> | null) {
  if (!stored) return sent;
  // Merged, its attack would beat the "no headache" that the patient answered on another phone.
  if (isAsImported(stored) || isAsImported(sent)) return sent.updatedAt > stored.updatedAt ? sent : stored;
  if (sent.lineage) return mergeByLineage(stored, sent);
  return seenPrints ? mergeByPrints(stored, sent, seenPrints) : overwrite(stored, sent);
}
