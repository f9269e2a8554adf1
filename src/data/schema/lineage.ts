import { dequal } from "dequal/lite";
import { partsOf } from "./parts";
import type { Content, Edit, Kind, StoredRecord } from "./records";

export const partsOfRecord = (kind: Kind, record: Content<Kind> | undefined) =>
  partsOf(kind, record && !record.deleted ? record.data : {});

/** The edit that stands for a record written whole: by an import, by release 0.1.0 or by another program. */
export function wholeEdit({ updatedAt }: StoredRecord) {
  return { by: "", stampMs: Date.parse(updatedAt), atMs: Date.parse(updatedAt) };
}

export const lineageOf = (kind: Kind, record: StoredRecord): Edit[] =>
  record.lineage ?? [{ ...wholeEdit(record), parts: [...partsOfRecord(kind, record).keys()] }];

export const hasSeen = (lineage: Edit[], { by, stampMs }: Edit) =>
  lineage.some((edit) => edit.by === by && edit.stampMs >= stampMs);

/** Leaves each edit the parts that `holds` grants it, and drops those that then say nothing which a later one does not. */
export function pruned(edits: Edit[], holds: (edit: Edit, key: string) => boolean) {
  const inOrder = edits.toSorted((a, b) => a.stampMs - b.stampMs);
  const isLast = (edit: Edit) => inOrder.findLast(({ by }) => by === edit.by) === edit;
  return inOrder.flatMap((edit) => {
    const parts = edit.parts.filter((key) => holds(edit, key));
    return parts.length > 0 || isLast(edit) ? [{ ...edit, parts }] : [];
  });
}

/** The lineage of the version that `edit` makes of `previous`. */
export function lineageAfter(
  kind: Kind,
  previous: StoredRecord | undefined,
  content: Content<Kind>,
  edit: Omit<Edit, "parts">,
) {
  const [before, after] = [partsOfRecord(kind, previous), partsOfRecord(kind, content)];
  const own = { ...edit, parts: [...after.keys()].filter((key) => !dequal(before.get(key), after.get(key))) };
  const earlier = previous ? lineageOf(kind, previous) : [];
  return pruned([...earlier, own], (one, key) => one === own || (after.has(key) && !own.parts.includes(key)));
}
