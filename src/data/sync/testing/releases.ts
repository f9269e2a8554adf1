import { isDeepStrictEqual } from "node:util";
import { parseOutboxKey } from "../../store/database";
import { allRecords } from "../../store/testing/diary";

const LISTS = ["items", "allergies", "preventiveMeds", "acuteMeds", "earlierPreventives"];

function partsIn020(record) {
  const parts = new Map();
  for (const [field, value] of Object.entries<never[]>(record?.deleted === false ? record.data : {})) {
    if (!LISTS.includes(field)) {
      if (![null, undefined, false].includes(value as never)) parts.set(field, value);
      continue;
    }
    for (const element of value ?? []) {
      let repeat = 0;
      while (parts.has(`${field}/${repeat}/${element["name"] ?? element}`)) repeat += 1;
      parts.set(`${field}/${repeat}/${element["name"] ?? element}`, element);
    }
  }
  return parts;
}

/** How release 0.2.0 wrote a lineage. It knows no ids, no order and no fields of an element, and drops their keys. */
export function lineageIn020(previous, next, edit) {
  const [before, after] = [partsIn020(previous), partsIn020(next)];
  const parts = [...after.keys()].filter((key) => !isDeepStrictEqual(before.get(key), after.get(key)));
  const stampMs = Date.parse(previous?.updatedAt);
  const earlier = previous ? (previous.lineage ?? [{ by: "", stampMs, atMs: stampMs, parts: [...before.keys()] }]) : [];
  const kept = earlier
    .map((one) => ({ ...one, parts: one.parts.filter((key) => after.has(key) && !parts.includes(key)) }))
    .concat({ by: edit.by, stampMs: edit.stampMs, atMs: edit.atMs, parts });
  return kept.filter((one) => one.parts.length > 0 || kept.findLast(({ by }) => by === one.by) === one);
}

/** Makes `write` leave its records as an earlier release would have. */
export const inRelease = (release: "0.1.0" | "0.2.0" | "today", write) => async (db) => {
  const before = await allRecords(db);
  const result = await write(db);
  if (release === "today") return result;
  for (const [key, { lineage, ...record }] of Object.entries(await allRecords(db))) {
    if (!lineage || record.updatedAt === before[key]?.updatedAt) continue;
    const old =
      release === "0.2.0" ? { ...record, lineage: lineageIn020(before[key], record, lineage.at(-1)) } : record;
    await db.atomically(() => db.records(parseOutboxKey(key).kind).bulkPut([old]));
  }
  return result;
};
