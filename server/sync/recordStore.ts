import { and, between, eq, sql, type SQL } from "drizzle-orm";
import { PAGE_SIZE, type Kind } from "../../src/data/schema/protocol";
import type { Change } from "../../src/data/schema/records";
import type { Database } from "../database/database";
import { records } from "../database/tables";

/** A page ends once it holds this much data, so that many reports still arrive within the phone's timeout. */
const PAGE_BYTES = 1024 * 1024;

type Key = Pick<Change, "kind" | "id">;

export const keyOf = ({ kind, id }: Key) => `${kind}/${id}`;

/** One parameter for a whole page: building and binding thousands costs more than the query itself. */
const asJson = (rows: object[]) => sql`${JSON.stringify(rows)}::text::jsonb`;

async function selectChanges(db: Database, userId: string, condition: SQL) {
  const { kind, id, updatedAt, deleted, data } = records;
  const rows = await db
    .select({ kind, id, updatedAt, deleted, data })
    .from(records)
    .where(and(eq(records.userId, userId), condition))
    .orderBy(records.position);
  // Only what `parseChange` accepted is ever stored.
  return rows as Change[];
}

/** Stores each change that is strictly later than the stored copy, and returns those. Keys must not repeat. */
export async function storeLater(tx: Database, userId: string, changes: Change[], afterPosition: number) {
  const rows = changes.map(({ kind, id, updatedAt, deleted, data }, index) => ({
    kind,
    id,
    updated_at: updatedAt,
    deleted,
    data,
    size_bytes: Buffer.byteLength(JSON.stringify(data)),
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
        sizeBytes: sql`excluded.size_bytes`,
        position: sql`excluded.position`,
      },
      setWhere: sql`excluded.updated_at collate "C" > ${records.updatedAt}`,
    })
    .returning({ position: records.position });

  const positions = new Set(stored.map(({ position }) => position));
  return changes.filter((_, index) => positions.has(afterPosition + index + 1));
}

export async function readCopies(db: Database, userId: string, keys: Key[]) {
  if (keys.length === 0) return [];
  const wanted = asJson(keys.map(({ kind, id }) => ({ kind, id })));
  return selectChanges(
    db,
    userId,
    sql`(${records.kind}, ${records.id}) in (select * from jsonb_to_recordset(${wanted}) as wanted (kind text, id text))`,
  );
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
