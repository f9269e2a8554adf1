import { dequal } from "dequal/lite";
import type { Renaming } from "./kinds";
import { haveSameName, haveSimilarNames, pairUp } from "./pairing";
import type { Fields, List, Part, Parts } from "./parts";
import { firstId, keysOf, keyWithin, renamingOf, takeApart } from "./parts";
import type { Content, Edit, Kind, StoredRecord } from "./records";

export const isSameEdit = (a: Edit, b: Edit) => a.by === b.by && a.stampMs === b.stampMs;

/** By the phones' clocks and not by their stamps, which one wrong clock pushes ahead for good. */
export const latestOf = (edits: Edit[]) => edits.reduce((latest, edit) => (edit.atMs > latest.atMs ? edit : latest));

/** The edit that stands for a record written whole: by an import, by release 0.1.0 or by another program. */
export function wholeEdit({ updatedAt }: { updatedAt: string }): Edit {
  return { by: "", stampMs: Date.parse(updatedAt), atMs: Date.parse(updatedAt), parts: [] };
}

export const editsOf = (record: StoredRecord) => record.lineage ?? [wholeEdit(record)];

/** Picks out the edits that `record` has not seen. */
export function newsTo(record: StoredRecord) {
  const inOrder = editsOf(record).toSorted((a, b) => a.stampMs - b.stampMs);
  const lastStamps = new Map(inOrder.map(({ by, stampMs }) => [by, stampMs]));
  return (edits: Edit[]) => edits.filter(({ by, stampMs }) => stampMs > (lastStamps.get(by) ?? -Infinity));
}

export const dataOf = (content: Content<Kind> | undefined): object => (content && !content.deleted ? content.data : {});

const writtenBy = (kind: Kind, data: object, edit: Edit) => takeApart(kind, data, { editsOf: () => [edit] });

export function idsIn(lineage: Edit[] = []) {
  const ids = new Map(lineage.flatMap(({ renamed = [] }) => renamed));
  return (key: string) => ids.get(key);
}

/** More phones than a patient has. It keeps a made-up lineage from costing time. */
const MAX_EDITS_OF_A_PART = 8;

/** A record's parts, each with the edits that its lineage names for it. */
export function partsOf(kind: Kind, record: StoredRecord) {
  const { lineage } = record;
  if (!lineage) return writtenBy(kind, dataOf(record), wholeEdit(record));
  const edits = new Map<string, Edit[]>();
  for (const edit of lineage) {
    for (const key of new Set(edit.parts))
      edits.set(key, [...(edits.get(key) ?? []), edit].slice(-MAX_EDITS_OF_A_PART));
  }
  return takeApart(kind, dataOf(record), { editsOf: (key) => edits.get(key) ?? [], idOf: idsIn(lineage) });
}

const haveSameEdits = (a: Part, b: Part) =>
  a.edits.length === b.edits.length && a.edits.every((edit) => b.edits.some((other) => isSameEdit(edit, other)));

/** The reverse of `partsOf`. Of the edits that were `seen` it keeps those that hold a part, and each phone's last. */
export function toLineage({ fields, lists }: Parts, seen: Edit[]) {
  const lineage = seen
    .filter((edit, at) => seen.findIndex((other) => isSameEdit(edit, other)) === at)
    .map(({ by, stampMs, atMs }): Edit => ({ by, stampMs, atMs, parts: [] }))
    .sort((a, b) => a.stampMs - b.stampMs);
  const among = (edits: Edit[]) => lineage.filter((edit) => edits.some((other) => isSameEdit(edit, other)));
  const credit = (key: string, edits: Edit[]) => among(edits).forEach(({ parts }) => parts.push(key));

  for (const [field, { edits }] of fields) credit(field, edits);
  for (const [field, { elements, orderedBy }] of lists) {
    if (elements.length > 1) credit(field, orderedBy);
    keysOf(field, elements).forEach((key, at) => {
      const element = elements[at]!;
      credit(key, element.edits);
      for (const [name, part] of element.fields) {
        if (!haveSameEdits(part, element)) credit(keyWithin(key, name), part.edits);
      }
      const [holder] = among(element.edits);
      if (holder && element.id !== firstId(key)) (holder.renamed ??= []).push([key, element.id]);
    });
  }
  return lineage.filter((edit) => edit.parts.length > 0 || lineage.findLast(({ by }) => by === edit.by) === edit);
}

const unlessUnchanged = <Same extends Part>(before: Part | undefined, after: Same): Same =>
  before && dequal(before.value, after.value) ? { ...after, edits: before.edits } : after;

const inheritFields = (before: Fields, after: Fields): Fields =>
  new Map(Array.from(after, ([field, part]) => [field, unlessUnchanged(before.get(field), part)]));

/** Forms hand over whole lists, and some are typed as one text. So which element was changed is told by likeness. */
function inheritList(renaming: Renaming, before: List, after: List, lastEdit: Edit): List {
  const earlier = pairUp(after.elements, before.elements, [
    (a, b) => dequal(a.value, b.value),
    haveSameName,
    (a, b) => renaming !== "never" && haveSimilarNames(a, b),
    (_a, _b, isSamePlace) => renaming === "anyName" && isSamePlace,
  ]);
  const elements = after.elements.map((element) => {
    const was = earlier.get(element);
    if (!was) return element;
    return { ...unlessUnchanged(was, element), id: was.id, fields: inheritFields(was.fields, element.fields) };
  });
  // Adding at the end says nothing about the order.
  const kept = new Set(earlier.values());
  const isInOrder = before.elements
    .filter((was) => kept.has(was))
    .every((was, at) => earlier.get(after.elements[at]!) === was);
  return {
    elements,
    orderedBy: !isInOrder ? after.orderedBy : before.orderedBy.length ? before.orderedBy : [lastEdit],
  };
}

/** The lineage of the version that `edit` makes of `previous`. */
export function lineageAfter(kind: Kind, previous: StoredRecord | undefined, content: Content<Kind>, edit: Edit) {
  const after = writtenBy(kind, dataOf(content), edit);
  if (!previous) return toLineage(after, [edit]);

  const [before, seen] = [partsOf(kind, previous), editsOf(previous)];
  const lists = Array.from(after.lists, ([field, list]) => {
    const was = before.lists.get(field);
    return [field, was ? inheritList(renamingOf(kind, field)!, was, list, latestOf(seen)) : list] as const;
  });
  return toLineage({ fields: inheritFields(before.fields, after.fields), lists: new Map(lists) }, [...seen, edit]);
}
