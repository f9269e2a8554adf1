import { dequal } from "dequal/lite";
import { rulesOf } from "./kinds";
import type { DataOf, Kind } from "./records";

// A part is the least of a record that an edit can change: a field, or one element of a list.

export interface Part {
  field: string;
  value: unknown;
}

type Lists = Record<string, ((element: unknown) => string) | undefined>;

const listsOf = (kind: Kind) => (rulesOf(kind).lists ?? {}) as Lists;

/** These say nothing, so they are no part, and can never overwrite what another phone has said. */
const isBlank = (value: unknown) => value === null || value === undefined || value === false;

/** By a key that is the same on every phone. A list's elements come in their order. */
export function partsOf(kind: Kind, data: object) {
  const parts = new Map<string, Part>();
  for (const [field, value] of Object.entries(data) as [string, unknown][]) {
    const nameOf = listsOf(kind)[field];
    if (nameOf && Array.isArray(value)) {
      for (const element of value) {
        let repeat = 0;
        while (parts.has(`${field}/${repeat}/${nameOf(element)}`)) repeat += 1;
        parts.set(`${field}/${repeat}/${nameOf(element)}`, { field, value: element });
      }
    } else if (!isBlank(value)) parts.set(field, { field, value });
  }
  return parts;
}

/** The record that holds these parts. A field without any is as blank as it is in the `versions` they came from. */
export function fromParts<K extends Kind>(kind: K, parts: Iterable<Part>, versions: object[]) {
  const data: Record<string, unknown> = {};
  const isList = (field: string) => listsOf(kind)[field] !== undefined;
  for (const [field, value] of versions.flatMap<[string, unknown]>(Object.entries)) {
    if (isList(field) && Array.isArray(value)) data[field] = [];
    else if (value === null || value === false) data[field] = value;
  }
  for (const { field, value } of parts) {
    data[field] = isList(field) ? [...(data[field] as unknown[]), value] : value;
  }
  return data as DataOf<K>;
}

const isObject = (value: unknown): value is object => typeof value === "object" && !Array.isArray(value);

/** A form knows only this release's fields of a list's element. Any others stay. */
const over = (kind: Kind, old: Part | undefined, typed: Part): Part =>
  listsOf(kind)[typed.field] && isObject(old?.value) && isObject(typed.value)
    ? { ...typed, value: { ...old.value, ...typed.value } }
    : typed;

/**
 * Applies to `current` only what differs between `opened` and `typed`, so that whatever arrived while a form was open
 * survives. So does any field that `typed` does not name.
 */
export function withChanges<K extends Kind>(kind: K, current: DataOf<K>, opened: object, typed: Partial<DataOf<K>>) {
  const [now, before] = [partsOf(kind, current), partsOf(kind, opened)];
  const next = new Map<string, Part>();
  const wanted = partsOf(kind, typed);
  for (const [key, part] of wanted) {
    const isChanged = !dequal(over(kind, before.get(key), part), before.get(key));
    const kept = isChanged ? over(kind, now.get(key), part) : now.get(key);
    if (kept) next.set(key, kept);
  }
  for (const [key, part] of now) {
    const isRemoved = before.has(key) && part.field in typed;
    if (!wanted.has(key) && !isRemoved) next.set(key, part);
  }
  return fromParts(kind, next.values(), [current, typed]);
}
