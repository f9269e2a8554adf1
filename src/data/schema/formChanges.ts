import { lineageAfter } from "./lineage";
import { mergeParts } from "./merge";
import { asObject, renamingOf } from "./parts";
import { LOWEST_STAMP } from "./protocol";
import type { DataOf, Kind, StoredRecord } from "./records";

/** `typed` over `known`. What it does not name stays, also within an element: a form has only this release's fields. */
export function filledIn(kind: Kind, known: object, typed: object): object {
  const fields = (Object.entries(typed) as [string, unknown][]).map(([field, value]) => {
    const earlier = (known as Record<string, unknown>)[field];
    if (!renamingOf(kind, field) || !Array.isArray(value) || !Array.isArray(earlier)) return [field, value] as const;
    const namesake = (one: object) => earlier.find((other) => asObject(other).name === asObject(one).name) as object;
    const elements = value.map((one: string | object) =>
      typeof one === "string" ? one : { ...namesake(one), ...one },
    );
    return [field, elements] as const;
  });
  return { ...known, ...Object.fromEntries(fields) };
}

/**
 * Applies to `current` only what differs between `opened` and `typed`. An open form is merged as another phone would
 * be, so whatever arrived meanwhile survives.
 */
export function withChanges<K extends Kind>(kind: K, current: DataOf<K>, opened: object, typed: Partial<DataOf<K>>) {
  // What a screen shows has more fields than the record, such as its id.
  const known = Object.fromEntries(Object.entries(opened).filter(([field]) => field in current || field in typed));
  const base = { id: "", updatedAt: LOWEST_STAMP, deleted: false, data: known } as StoredRecord;
  function version(data: object, by: string, atMs: number) {
    const edited = { ...base, data } as StoredRecord;
    return { ...edited, lineage: lineageAfter(kind, base, edited, { by, stampMs: atMs, atMs, parts: [] }) };
  }
  const [meanwhile, inForm] = [version(current, "meanwhile", 1), version(filledIn(kind, known, typed), "form", 2)];
  return mergeParts(kind, inForm, meanwhile).data as DataOf<K>;
}
