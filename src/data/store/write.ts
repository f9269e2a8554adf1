import type { SingleKind } from "../schema/ids";
import type { Kind } from "../schema/protocol";
import type { DataOf, StoredRecord, TombstoneData } from "../schema/records";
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
  return db.transaction("rw", [kind, db.outbox], async () => {
    await Promise.all([db.records(kind).bulkPut(records), markPending(db, kind, ids)]);
  });
}

type Content<K extends Kind> = { deleted: false; data: DataOf<K> } | { deleted: true; data: TombstoneData };

function write<K extends Kind>(db: Database, kind: K, id: string, content: Content<K>) {
  return db.transaction("rw", [kind, db.outbox], async () => {
    const [previous] = await db.records(kind).bulkGet([id]);
    const updatedAt = nextStamp(previous);
    await writeStamped(db, kind, [{ id, updatedAt, ...content }]);
    return previous;
  });
}

export async function save<K extends Kind>(db: Database, kind: K, id: string, data: DataOf<K>) {
  await write(db, kind, id, { deleted: false, data });
}

export const saveSingle = <K extends SingleKind>(db: Database, kind: K, data: DataOf<K>) => save(db, kind, kind, data);

/** Resolves to a function that brings the record back. */
export async function remove<K extends Kind>(db: Database, kind: K, id: string) {
  const removed = await write(db, kind, id, { deleted: true, data: null });
  return async () => {
    if (removed && !removed.deleted) await save(db, kind, id, removed.data);
  };
}
