import { and, between, eq, sql, type SQL } from "drizzle-orm";
import { PAGE_SIZE } from "../../src/data/schema/protocol";
import { type Change, type Kind } from "../../src/data/schema/records";
import type { Database } from "../database/database";
import { records } from "../database/tables";

/** A page ends once it holds this much data, so that many reports still arrive within the phone's timeout. */
const PAGE_BYTES = 1024 * 1024;

type Key = Pick<Change, "kind" | "id">;

export const keyOf = ({ kind, id }: Key) => `${kind}/${id}`;

/** One parameter for a whole page: building and binding thousands costs more than the query itself. */
const asJson = (rows: object[]) => sql`${JSON.stringify(rows)}::text::jsonb`;

async function selectChanges(db: Database, userId: string, condition: SQL) {
  const { kind, id, updatedAt, deleted, data, lineage } = records;
  const rows = await db
    .select({ kind, id, updatedAt, deleted, data, lineage })
    .from(records)
    .where(and(eq(records.userId, userId), condition))
    .orderBy(records.position);
  // Only what `parseChange` accepted is ever stored.
  return rows.map(({ lineage, ...change }) => (lineage ? { ...change, lineage } : change)) as Change[];
}

/**
 * Stores each change that has a lineage, which must be merged already, or that is strictly later than the stored
 * copy. Returns those. Keys must not repeat.
 */
export async function storeLater(tx: Database, userId: string, changes: Change[], afterPosition: number) {
  const rows = changes.map(({ kind, id, updatedAt, deleted, data, lineage }, index) => ({
    kind,
    id,
    updated_at: updatedAt,
    deleted,
    data,
    lineage,
    size_bytes: Buffer.byteLength(JSON.stringify(data) + (lineage ? JSON.stringify(lineage) : "")),
    position: afterPosition + index + 1,
  }));
  const stored = await tx
    .insert(records)
    .select(
      sql`select ${userId}::uuid, * from jsonb_to_recordset(${asJson(rows)}) as sent
        (kind text, id text, updated_at text, deleted boolean, data jsonb, lineage jsonb, size_bytes integer, position bigint)`,
    )
    .onConflictDoUpdate({
      target: [records.userId, records.kind, records.id],
      set: {
        updatedAt: sql`excluded.updated_at`,
        deleted: sql`excluded.deleted`,
        data: sql`excluded.data`,
        lineage: sql`excluded.lineage`,
        sizeBytes: sql`excluded.size_bytes`,
        position: sql`excluded.position`,
      },
      setWhere: sql`excluded.lineage is not null or excluded.updated_at collate "C" > ${records.updatedAt}`,
    })
    .returning({ position: records.position });

  const positions = new Set(stored.map(({ position }) => position));
  return changes.filter((_, index) => positions.has(afterPosition + index + 1));
}

function isAmong(keys: Key[]) {
  const wanted = asJson(keys.map(({ kind, id }) => ({ kind, id })));
  return sql`(${records.kind}, ${records.id}) in (select * from jsonb_to_recordset(${wanted}) as wanted (kind text, id text))`;
}

export const readCopies = async (db: Database, userId: string, keys: Key[]) =>
  keys.length === 0 ? [] : selectChanges(db, userId, isAmong(keys));

/** The stored copies that these changes must be merged with. Where neither has a lineage, the stamps settle it unread. */
export async function readRivals(db: Database, userId: string, changes: Change[]) {
  const whole = changes.filter(({ lineage }) => !lineage);
  const edited = changes.filter(({ lineage }) => lineage);
  const ofWhole =
    whole.length === 0
      ? []
      : await selectChanges(db, userId, sql`${records.lineage} is not null and ${isAmong(whole)}`);
  return [...ofWhole, ...(await readCopies(db, userId, edited))];
}

/** The first page of the records in a span of positions. `cutAt` is the page's last position if more follow. */
export async function readPage(db: Database, userId: string, first: number, last: number) {
  if (first > last) return { changes: [], cutAt: undefined };
  const waiting = await db
    .select({ position: records.position, sizeBytes: records.sizeBytes })
    .from(records)
    .where(and(eq(records.userId, userId), between(records.position, first, last)))
    .orderBy(records.position)
    .limit(PAGE_SIZE + 1);

  let bytes = 0;
  const cutAt = waiting.slice(0, -1).find(({ sizeBytes }, index) => {
    bytes += sizeBytes;
    return bytes >= PAGE_BYTES || index + 1 === PAGE_SIZE;
  })?.position;
  return { changes: await selectChanges(db, userId, between(records.position, first, cutAt ?? last)), cutAt };
}

export const readKeys = (db: Database, userId: string, kind: Kind): Promise<Key[]> =>
  db
    .select({ kind: records.kind, id: records.id })
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.kind, kind)))
    .orderBy(records.position);
