import { rulesOf, type Renaming } from "./kinds";
import type { Edit, Kind } from "./records";

// A part is the least of a record that an edit can change: a field, a field of a list's element, or a list's order.

export interface Part {
  value: unknown;
  /** The edits that wrote it: more than one if phones did so without seeing each other. */
  edits: Edit[];
}

export type Fields = Map<string, Part>;

/** One food of a meal, or one name in a list. Its `edits` are the last that changed anything in it. */
export interface Element extends Part {
  /** Follows from the key under which it entered the list, so it is the same on every phone. It outlasts a renaming. */
  id: string;
  fields: Fields;
}

export interface List {
  elements: Element[];
  orderedBy: Edit[];
}

export interface Parts {
  fields: Fields;
  lists: Map<string, List>;
}

export const renamingOf = (kind: Kind, field: string) =>
  (rulesOf(kind).lists as Record<string, Renaming> | undefined)?.[field];

/** These say nothing, so they are no part, and can never overwrite what another phone has said. */
const isBlank = (value: unknown) => value === null || value === undefined || value === false;

/** A list holds names, or objects with a name. */
export const asObject = (element: unknown) =>
  (typeof element === "string" ? { name: element } : element) as { name: string };

export const nameOf = ({ value }: Pick<Part, "value">) => asObject(value).name;

/** Such as `allergies/0/Kiwi`, for the first of that name. Phones of release 0.2.0 know elements by these keys too. */
export function keysOf(field: string, elements: Pick<Part, "value">[]) {
  const counts = new Map<string, number>();
  return elements.map(nameOf).map((name) => {
    const repeat = counts.get(name) ?? 0;
    counts.set(name, repeat + 1);
    return `${field}/${repeat}/${name}`;
  });
}

/** A hash (FNV-1a), so that a name which the patient has corrected is gone. */
const hashOf = (text: string) =>
  ([...text].reduce((hash, one) => Math.imul(hash ^ one.codePointAt(0)!, 0x01000193), 0x811c9dc5) >>> 0).toString(36);

/** The id of an element that enters a list under this key. */
export function firstId(key: string) {
  const [, repeat, ...name] = key.split("/");
  return `${repeat}/${hashOf(name.join("/"))}`;
}

export const isRenamed = (element: Element) => !element.id.endsWith(`/${hashOf(nameOf(element))}`);

export const keyWithin = (elementKey: string, field: string) => `${field}@${elementKey}`;

/** Where the parts of a record came from. A list's order has the key of its field, and its keys as its value. */
export interface Origins {
  editsOf: (key: string, value: unknown) => Edit[];
  idOf?: (key: string) => string | undefined;
}

export function takeApart(kind: Kind, data: object, { editsOf, idOf }: Origins): Parts {
  const filled = (object: object) => (Object.entries(object) as [string, unknown][]).filter(([, one]) => !isBlank(one));

  function toElement(key: string, element: unknown): Element {
    const edits = editsOf(key, element);
    const fields = filled(asObject(element)).map(([field, value]) => {
      const own = editsOf(keyWithin(key, field), value);
      return [field, { value, edits: own.length > 0 ? own : edits }] as const;
    });
    return { id: idOf?.(key) ?? firstId(key), value: element, edits, fields: new Map(fields) };
  }

  const parts: Parts = { fields: new Map(), lists: new Map() };
  for (const [field, value] of filled(data)) {
    if (renamingOf(kind, field) && Array.isArray(value)) {
      const keys = keysOf(
        field,
        value.map((element: unknown) => ({ value: element })),
      );
      const elements = keys.map((key, at) => toElement(key, value[at]));
      parts.lists.set(field, { elements, orderedBy: editsOf(field, keys) });
    } else parts.fields.set(field, { value, edits: editsOf(field, value) });
  }
  return parts;
}

/** The object with these fields. One that has no part is as blank as it is in the `versions` that they came from. */
export function withFields(fields: Fields, versions: object[]): Record<string, unknown> {
  const blanks = versions.flatMap<[string, unknown]>(Object.entries).filter(([, one]) => one === null || one === false);
  return Object.fromEntries([...blanks, ...Array.from(fields, ([field, { value }]) => [field, value] as const)]);
}

export const putTogether = ({ fields, lists }: Parts, versions: object[]): object => ({
  ...withFields(fields, versions),
  ...Object.fromEntries(Array.from(lists, ([field, { elements }]) => [field, elements.map(({ value }) => value)])),
});
