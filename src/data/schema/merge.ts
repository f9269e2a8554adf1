import { rulesOf, type Renaming } from "./kinds";
import { dataOf, editsOf, isSameEdit, newsTo, partsOf, toLineage } from "./lineage";
import { haveSameName, haveSimilarNames, pairUp } from "./pairing";
import type { Element, Fields, List, Part } from "./parts";
import { asObject, isRenamed, nameOf, putTogether, renamingOf, withFields } from "./parts";
import type { Edit, Kind, StoredRecord } from "./records";

/** One of two versions, as it stands to the other. */
interface Side {
  /** Those of its own edits that the other version has not seen. */
  newsAmong: (edits: Edit[]) => Edit[];
  /** Whether a part that only this version has stays. Otherwise the other has seen it, and removed it. */
  keeps: (part: Part) => boolean;
}
type Sides = [first: Side, second: Side];

type Combine = (earlier: unknown, later: unknown) => unknown;

/** When a side last wrote something that the other has not seen. */
const newsAtMs = (side: Side, edits: Edit[]) => Math.max(...side.newsAmong(edits).map(({ atMs }) => atMs));

const isNews = (side: Side, part: Part | undefined) => side.newsAmong(part?.edits ?? []).length > 0;

/** An edit falls away where the other version has seen it, and has written over it. */
function standingEdits([first, second]: Sides, a: Edit[], b: Edit[]) {
  const shared = a.filter((edit) => b.some((other) => isSameEdit(edit, other)));
  const standing = [...shared, ...first.newsAmong(a), ...second.newsAmong(b)];
  return standing.length > 0 ? standing : a;
}

function mergePart(sides: Sides, a: Part | undefined, b: Part | undefined, combine?: Combine) {
  const [first, second] = sides;
  if (!a || !b) return (a && first.keeps(a)) || (b && second.keeps(b)) ? (a ?? b) : undefined;
  const later = newsAtMs(second, b.edits) > newsAtMs(first, a.edits) ? b : a;
  const areRivals = isNews(first, a) && isNews(second, b);
  const value = areRivals && combine ? combine(later === a ? b.value : a.value, later.value) : later.value;
  return { value, edits: standingEdits(sides, a.edits, b.edits) };
}

function mergeFields(sides: Sides, a: Fields, b: Fields, combiners: Map<string, Combine>): Fields {
  const merged = [...new Set([...a.keys(), ...b.keys()])].flatMap((field) => {
    const part = mergePart(sides, a.get(field), b.get(field), combiners.get(field));
    return part ? [[field, part] as const] : [];
  });
  return new Map(merged);
}

/** A food's language says how to read its name, so of two names the one that stands brings its own. */
function keepLanguageWithName(merged: Fields, a: Element, b: Element) {
  if (haveSameName(a, b)) return;
  const language = (merged.get("name")?.value === nameOf(a) ? a : b).fields.get("language");
  if (language) merged.set("language", language);
  else merged.delete("language");
}

function mergeElement(sides: Sides, a: Element, b: Element): Element {
  const renamed = [a, b].find(isRenamed);
  // Release 0.2.0 claims the name of a food whose portion it changed. That must not undo a new name.
  const hasFirstName = a.id === b.id && isRenamed(a) !== isRenamed(b);
  const name: Combine = (_earlier, later) => (renamed && hasFirstName ? nameOf(renamed) : later);
  const fields = mergeFields(sides, a.fields, b.fields, new Map([["name", name]]));
  keepLanguageWithName(fields, a, b);
  const value = withFields(fields, [asObject(b.value), asObject(a.value)]);
  return {
    id: (renamed ?? (isNews(sides[0], a.fields.get("name")) ? b : a)).id,
    value: typeof a.value === "string" ? value.name : value,
    edits: standingEdits(sides, a.edits, b.edits),
    fields,
  };
}

function pairElements([first, second]: Sides, renaming: Renaming, ofFirst: Element[], ofSecond: Element[]) {
  // Earlier releases and programs do not say what they renamed. It shows as a new name beside an old one that is gone.
  const hasNewName = (side: Side, element: Element) => isNews(side, element.fields.get("name"));
  const mayBeRenamed = (a: Element, b: Element, wasThere: (side: Side, element: Element) => boolean) =>
    (wasThere(first, a) && hasNewName(second, b) && !isRenamed(b)) ||
    (wasThere(second, b) && hasNewName(first, a) && !isRenamed(a));
  return pairUp(ofFirst, ofSecond, [
    (a, b) => haveSameName(a, b) && a.id === b.id,
    haveSameName,
    (a, b) => a.id === b.id,
    (a, b) =>
      renaming !== "never" &&
      haveSimilarNames(a, b) &&
      mayBeRenamed(a, b, (side, element) => isRenamed(element) || !hasNewName(side, element)),
    (a, b, isSamePlace) =>
      renaming === "anyName" && isSamePlace && mayBeRenamed(a, b, (side, element) => !hasNewName(side, element)),
  ]);
}

const NO_LIST: List = { elements: [], orderedBy: [] };

function mergeList(sides: Sides, renaming: Renaming, a = NO_LIST, b = NO_LIST): List {
  const [first, second] = sides;
  const merged = new Map<Element, Element>();
  for (const [one, other] of pairElements(sides, renaming, a.elements, b.elements)) {
    const element = mergeElement(sides, one, other);
    merged.set(one, element).set(other, element);
  }
  const standing = (side: Side, { elements }: List) =>
    elements.flatMap((element) => merged.get(element) ?? (side.keeps(element) ? element : []));
  const inOrder = [standing(first, a), standing(second, b)];

  // Release 0.2.0 does not say who ordered a list. Its order may be new, unlike one that both versions have seen.
  const orderedAtMs = (side: Side, { orderedBy }: List) => (orderedBy.length > 0 ? newsAtMs(side, orderedBy) : 0);
  if (orderedAtMs(second, b) > orderedAtMs(first, a)) inOrder.reverse();
  return { elements: [...new Set(inOrder.flat())], orderedBy: standingEdits(sides, a.orderedBy, b.orderedBy) };
}

/** Both texts, without a line that the other repeats or continues. */
function bothNotes(earlier: string, later: string) {
  const notIn = (others: string[]) => (line: string) => !others.some((other) => other.startsWith(line));
  const ofEarlier = earlier.split("\n").filter(notIn(later.split("\n")));
  return [...ofEarlier, ...later.split("\n").filter(notIn(ofEarlier))].join("\n");
}

interface Options {
  /** For a field that both versions wrote, in place of the later value. */
  worse?: object;
  /** Nothing is taken out of the first version. */
  keepsFirstWhole?: boolean;
}

/** Merges two standing versions part by part. `first` is the later one, and leads where nothing else decides. */
export function mergeParts(kind: Kind, first: StoredRecord, second: StoredRecord, options: Options = {}) {
  function sideAgainst(other: StoredRecord, keepsAll = false): Side {
    const newsAmong = newsTo(other);
    // A part that no edit is named for cannot be known to have been seen.
    return { newsAmong, keeps: ({ edits }) => keepsAll || edits.length === 0 || newsAmong(edits).length > 0 };
  }
  const sides: Sides = [sideAgainst(second, options.keepsFirstWhole), sideAgainst(first)];
  const [a, b] = [partsOf(kind, first), partsOf(kind, second)];
  const lists = [...new Set([...a.lists.keys(), ...b.lists.keys()])].map(
    (field) => [field, mergeList(sides, renamingOf(kind, field)!, a.lists.get(field), b.lists.get(field))] as const,
  );
  const notes = (rulesOf(kind).notes ?? []).map((field) => [field, bothNotes] as const);
  const combiners = new Map([...notes, ...Object.entries(options.worse ?? {})] as [string, Combine][]);
  const parts = { fields: mergeFields(sides, a.fields, b.fields, combiners), lists: new Map(lists) };
  return {
    data: putTogether(parts, [dataOf(second), dataOf(first)]),
    lineage: toLineage(parts, [...editsOf(first), ...editsOf(second)]),
  };
}
