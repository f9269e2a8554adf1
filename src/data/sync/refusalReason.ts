import { wordRefusal } from "../schema/errors";
import { parseOutboxKey, type Database, type OutboxEntry } from "../store/database";

/** The phone has the server's schemas, and so can say in the patient's language what is wrong with a record. */
async function faultOf(db: Database, key: string) {
  const { kind, id } = parseOutboxKey(key);
  const [record] = await db.records(kind).bulkGet([id]);
  const schemas = await import("../schema/changes").catch(() => null);
  const parsed = record && schemas?.parseChange({ kind, ...record });
  return parsed && "message" in parsed ? parsed.message : null;
}

export async function refusalReason(db: Database, mark: OutboxEntry) {
  return (mark.code === "invalid_record" && (await faultOf(db, mark.key))) || wordRefusal(mark);
}
