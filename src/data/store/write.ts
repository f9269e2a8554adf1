import { dequal } from "dequal/lite";
import { withChanges } from "../schema/formChanges";
import type { SingleKind } from "../schema/kinds";
import { editsOf, lineageAfter, partsOf, toLineage } from "../schema/lineage";
import type { Content, DataOf, Edit, Kind, StoredRecord } from "../schema/records";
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

type Version<K extends Kind> = Content<K> & { lineage: Edit[] };

/** `versionAfter` gives null to leave the record as it is. Resolves to the record as it was. */
function write<K extends Kind>(
  db: Database,
  kind: K,
  id: string,
  versionAfter: (previous: StoredRecord<K> | undefined, edit: Edit) => Version<K> | null,
) {
  return db.atomically(async () => {
    const [[previous], by] = await Promise.all([db.records(kind).bulkGet([id]), phoneId(db)]);
    const updatedAt = nextStamp(previous);
    const version = versionAfter(previous, { by, stampMs: Date.parse(updatedAt), atMs: Date.now(), parts: [] });
    if (version) await writeStamped(db, kind, [{ id, updatedAt, ...version }]);
    return previous;
  });
}

/**
 * Fields that `data` does not name keep their values. A form passes what it `opened` with, or `{}` for a new entry, and
 * only its differences are then written.
 */
export async function save<K extends Kind>(db: Database, kind: K, id: string, data: DataOf<K>, opened?: object) {
  await write(db, kind, id, (previous, edit) => {
    const current = previous && !previous.deleted ? previous.data : undefined;
    const content = {
      deleted: false,
      data: current ? withChanges(kind, current, opened ?? current, data) : data,
    } as const;
    // A save that changes nothing is no edit, and must not outlive a deletion on another phone.
    return dequal(content.data, current) ? null : { ...content, lineage: lineageAfter(kind, previous, content, edit) };
  });
}

export const saveSingle = <K extends SingleKind>(db: Database, kind: K, data: DataOf<K>, opened?: object) =>
  save(db, kind, kind, data, opened);

const TOMBSTONE = { deleted: true, data: null } as const;

/** Resolves to a function that brings the record back, unless another phone's edit has done so meanwhile. */
export async function remove<K extends Kind>(db: Database, kind: K, id: string) {
  const removed = await write(db, kind, id, (previous, edit) => ({
    ...TOMBSTONE,
    lineage: lineageAfter(kind, previous, TOMBSTONE, edit),
  }));
  return async () => {
    await write(db, kind, id, (tombstone, edit) => {
      if (!removed || removed.deleted || !tombstone?.deleted) return null;
      // The parts return as the work of their own edits. As news, they would undo what other phones have changed.
      const lineage = toLineage(partsOf(kind, removed), [...editsOf(removed), ...editsOf(tombstone), edit]);
      return { deleted: false, data: removed.data, lineage };
    });
  };
}
