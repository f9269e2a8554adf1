import { parseChange } from "../../src/data/schema/changes";
import { rulesOf } from "../../src/data/schema/kinds";
import { hasSeen, lineageAfter, lineageOf, partsOfRecord, pruned, wholeEdit } from "../../src/data/schema/lineage";
import { fromParts, withChanges, type Part } from "../../src/data/schema/parts";
import type { Change, Edit } from "../../src/data/schema/records";

/** A change without a lineage claims to have seen everything, so its stamp alone decides. */
function overwrite(stored: Change, sent: Change): Change {
  if (sent.updatedAt <= stored.updatedAt) return stored;
  if (!stored.lineage) return sent;
  const { kind } = sent;
  // Its author may not know every field, and cannot mean to erase those.
  const next =
    stored.deleted || sent.deleted ? sent : { ...sent, data: withChanges(kind, stored.data, stored.data, sent.data) };
  return { ...next, lineage: lineageAfter(kind, stored, next, wholeEdit(sent)) };
}

interface Side {
  version: Change;
  lineage: Edit[];
}

/** By the phones' clocks and not by their stamps, which one wrong clock pushes ahead for good. */
const isLater = (a: Edit, b: Edit) => a.atMs > b.atMs;

const unseenBy = (other: Side, { lineage }: Side) => lineage.filter((edit) => !hasSeen(other.lineage, edit));

const latestOf = (edits: Edit[]) => edits.reduce((latest, edit) => (isLater(edit, latest) ? edit : latest));

function partsWithEdits({ version, lineage }: Side) {
  const editOf = (key: string) => lineage.find(({ parts }) => parts.includes(key)) ?? latestOf(lineage);
  return new Map([...partsOfRecord(version.kind, version)].map(([key, part]) => [key, { part, edit: editOf(key) }]));
}

/** A part falls only to a version that has seen it, or to a later value for the same part. */
function survivingParts(first: Side, second: Side) {
  const [ofFirst, ofSecond] = [partsWithEdits(first), partsWithEdits(second)];
  const survivors = new Map<string, { part: Part; edit: Edit }>();
  for (const key of new Set([...ofFirst.keys(), ...ofSecond.keys()])) {
    const [a, b] = [ofFirst.get(key), ofSecond.get(key)];
    const news = [a && !hasSeen(second.lineage, a.edit) && a, b && !hasSeen(first.lineage, b.edit) && b];
    const rivals = news.some(Boolean) ? news.filter((one) => !!one) : a && b ? [a, b] : [];
    if (rivals.length > 0)
      survivors.set(
        key,
        rivals.reduce((one, other) => (isLater(other.edit, one.edit) ? other : one)),
      );
  }
  return survivors;
}

/** Of two versions that each hold an edit which the other has not seen. `first` has the later of those edits. */
function reconcile(first: Side, second: Side): Change {
  const [a, b] = [first.version, second.version];
  const edits = [...first.lineage, ...second.lineage];
  const updatedAt = a.updatedAt > b.updatedAt ? a.updatedAt : b.updatedAt;
  const whole = ({ version, lineage }: Side) => ({
    ...version,
    updatedAt,
    lineage: pruned(edits, (edit) => lineage.includes(edit)),
  });

  // A deletion does not take what it has not seen.
  if (a.deleted || b.deleted) return whole(a.deleted && !b.deleted ? second : first);
  const { outranks } = rulesOf(a.kind);
  if (outranks) return whole(outranks(b.data, a.data) ? second : first);

  const survivors = survivingParts(first, second);
  const parts = [...survivors.values()].map(({ part }) => part);
  const merged = {
    ...a,
    updatedAt,
    data: fromParts(a.kind, parts, [b.data, a.data]),
    lineage: pruned(edits, (edit, key) => survivors.get(key)?.edit === edit),
  };
  // Two valid edits can add up to an invalid record, such as a meal from which each took another food.
  return "change" in parseChange(merged) ? merged : whole(first);
}

/** What the server should hold once `sent` has arrived. It is `stored` or `sent` itself if one of them stands whole. */
export function merge(stored: Change | undefined, sent: Change): Change {
  if (!stored) return sent;
  if (!sent.lineage) return overwrite(stored, sent);
  const [ours, theirs] = [stored, sent].map((version) => ({ version, lineage: lineageOf(version.kind, version) }));
  const [kept, news] = [unseenBy(theirs!, ours!), unseenBy(ours!, theirs!)];
  if (news.length === 0) return stored;
  if (kept.length === 0) return sent;
  return isLater(latestOf(kept), latestOf(news)) ? reconcile(ours!, theirs!) : reconcile(theirs!, ours!);
}
