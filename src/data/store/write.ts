import { dequal } from "dequal/lite";
import type { SingleKind } from "../schema/kinds";
import { lineageAfter } from "../schema/lineage";
import { withChanges } from "../schema/parts";
import type { Content, DataOf, Kind, StoredRecord } from "../schema/records";
import { toInstant } from "../time/calendar";
import { outboxKey, type Database } from "./database";

/** Later than every version that this phone has seen, however wrong its clock is. */
export const nextStamp = (previous: { updatedAt: string } | undefined) =>
  toInstant(Math.max(Date.now(), previous ? Date.parse(previous.updatedAt) + 1 : 0));

export const markPending = (db: Database, kind: Kind, ids: string[]) =>
  db.outbox.bulkPut(ids.map((id) => ({ key: outboxKey(kind, id) })));

/** Stores records that already carry their stamps, together with their outbox entries. */
export function writeStamped<K extends Kind>(db: Database, kind: K, records: StoredRecord<K>[]) {
  const ids = records.map((record) => record.id);
  return db.atomically(async () => {
    await Promise.all([db.records(kind).bulkPut(records), markPending(db, kind, ids)]);
  });
}

/** Tells this copy of the diary from the others in a record's lineage. */
async function phoneId(db: Database) {
  const id = await db.syncState.get("phoneId");
  if (id) return id;
  const fresh = crypto.randomUUID().slice(0, 8);
  await db.syncState.put(fresh, "phoneId");
  return fresh;
}

/** Resolves to what the record held before, if anything. */
function write<K extends Kind>(db: Database, kind: K, id: string, contentOf: (current?: DataOf<K>) => Content<K>) {
  return db.atomically(async () => {
    const [[previous], by] = await Promise.all([db.records(kind).bulkGet([id]), phoneId(db)]);
    const current = previous && !previous.deleted ? previous.data : undefined;
    const content = contentOf(current);
    // A save that changes nothing is no edit, and must not outlive a deletion on another phone.
    if (current && dequal(content.data, current)) return current;
    const updatedAt = nextStamp(previous);
    const lineage = lineageAfter(kind, previous, content, { by, stampMs: Date.parse(updatedAt), atMs: Date.now() });
    await writeStamped(db, kind, [{ id, updatedAt, ...content, lineage }]);
    return current;
  });
}

/**
 * Fields that `data` does not name keep their values. A form passes what it `opened` with, or `{}` for a new entry, and
 * only its differences are then written.
 */
export async function save<K extends Kind>(db: Database, kind: K, id: string, data: DataOf<K>, opened?: object) {
  await write(db, kind, id, (current) => ({
    deleted: false,
    data: current ? withChanges(kind, current, opened ?? current, data) : data,
  }));
}

export const saveSingle = <K extends SingleKind>(db: Database, kind: K, data: DataOf<K>, opened?: object) =>
  save(db, kind, kind, data, opened);

/** Resolves to a function that brings the record back. */
export async function remove<K extends Kind>(db: Database, kind: K, id: string) {
  const removed = await write(db, kind, id, () => ({ deleted: true, data: null }));
  return async () => {
    if (removed) await save(db, kind, id, removed, {});
  };
}
