import "fake-indexeddb/auto";
import { randomUUID } from "node:crypto";
import { KINDS } from "../../schema/kinds";
import type { StoredRecord } from "../../schema/records";
import { Database, outboxKey } from "../database";
import { allEntries } from "../queries";

export const newDatabase = () => new Database(randomUUID());

/** A sensor's file with a reading every five minutes. Files agree wherever they overlap. */
export const sensorFile = (firstIndex: number, count: number) => ({
  samples: Array.from({ length: count }, (_, offset) => {
    const index = firstIndex + offset;
    return { atMs: Date.UTC(2027, 0, 5, 0, index * 5), valueMgdl: 80 + (index % 70) };
  }),
});

export const glucoseValues = async (db: Database) =>
  (await allEntries(db, "reading")).map(({ valueMgdl }) => valueMgdl);

/** Every record, tombstones included, by its outbox key. */
export function allRecords(db: Database) {
  return db.consistently(async () => {
    const records: Record<string, StoredRecord> = {};
    for (const kind of KINDS) {
      for (const record of await db.records(kind).toArray()) records[outboxKey(kind, record.id)] = record;
    }
    return records;
  });
}
