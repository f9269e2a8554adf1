import * as m from "#messages";
import type { Pull } from "../schema/api";
import { toRefusal } from "../schema/errors";
import { KINDS, rulesOf } from "../schema/kinds";
import { CURSOR_UNKNOWN, LACKS_ALL, MAX_SYNC_BODY_BYTES, PAGE_SIZE } from "../schema/protocol";
import type { Change, Kind, StoredRecord } from "../schema/records";
import type { SyncReply } from "../schema/replies";
import { ownRouteOf } from "../schema/routes";
import { lacksBefore, setLacksBefore } from "../store/arrival";
import { outboxKey, parseOutboxKey, type Database } from "../store/database";
import { readingsOutlivingUndo } from "../store/importedReadings";
import { keysAmong } from "../store/queries";
import { markPending, writeStamped } from "../store/write";
import { DAY_MS, toInstant } from "../time/calendar";
import { ApiError, TIMED_OUT } from "./apiError";
import { Pace } from "./pace";

/** Sends a batch, which is either one document or any number of other changes. */
export type Exchange = (changes: Change[], since: string | null, wishes?: Omit<Pull, "since">) => Promise<SyncReply>;

/** A batch's share for each change. A character takes up to three bytes, and the last change may overshoot. */
const CHARACTERS_PER_CHANGE = MAX_SYNC_BODY_BYTES / 8 / PAGE_SIZE;

/** A new phone opens once it has this much of the diary, which covers a running test. The rest follows behind. */
const RECENT_MS = 17 * DAY_MS;

async function pendingChanges(db: Database, kind: Kind, limit: number) {
  const refusedCount = await db.outbox.orderBy("refusal").count();
  const entries = await db.outbox
    .where("key")
    .startsWith(outboxKey(kind, ""))
    .limit(limit + refusedCount)
    .toArray();
  const ids = entries.filter((entry) => entry.refusal === undefined).map((entry) => parseOutboxKey(entry.key).id);
  const records = await db.records(kind).bulkGet(ids.slice(0, limit));
  return records.flatMap((record): Change[] => (record ? [{ kind, ...record }] : []));
}

function nextBatch(db: Database, maxSize: number) {
  return db.consistently(async () => {
    const batch: Change[] = [];
    if (!(await db.outbox.limit(1).first())) return batch;
    let characters = 0;
    for (const kind of KINDS) {
      for (const change of await pendingChanges(db, kind, rulesOf(kind).route ? 1 : maxSize)) {
        if (ownRouteOf(change)) return batch.length > 0 ? batch : [change];
        characters += JSON.stringify(change).length;
        if (batch.push(change) === maxSize || characters > maxSize * CHARACTERS_PER_CHANGE) return batch;
      }
    }
    return batch;
  });
}

function byKind<T extends { kind: string }>(list: T[]) {
  return KINDS.map((kind) => [kind, list.filter((one) => one.kind === kind)] as const).filter(([, own]) => own.length);
}

/** The outbox keys of the records that have not been edited since they were sent. */
async function keysStillAsSent(db: Database, sent: { kind: Kind; id: string; updatedAt: string }[]) {
  const keys: string[] = [];
  for (const [kind, own] of byKind(sent)) {
    const records = await db.records(kind).bulkGet(own.map(({ id }) => id));
    for (const [index, { id, updatedAt }] of own.entries()) {
      if (records[index]?.updatedAt === updatedAt) keys.push(outboxKey(kind, id));
    }
  }
  return keys;
}

function markRefused(db: Database, batch: Change[], rejected: SyncReply["rejected"]) {
  return db.atomically(async () => {
    for (const { kind, id, ...reply } of rejected) {
      const sent = batch.filter((change) => change.kind === kind && change.id === id);
      for (const key of await keysStillAsSent(db, sent)) await db.outbox.put({ key, ...toRefusal(reply) });
    }
  });
}

const toRecord = ({ id, updatedAt, deleted, data, lineage }: Change) =>
  ({ id, updatedAt, deleted, data, ...(lineage && { lineage }) }) as StoredRecord;

async function takeServerChanges(db: Database, changes: Change[]) {
  for (const [kind, own] of byKind(changes)) {
    const ids = own.map(({ id }) => id);
    const keys = ids.map((id) => outboxKey(kind, id));
    const pending = new Set(await keysAmong(db.outbox, keys));
    // Readings are looked up a day at a time as it is.
    const local = await db.records(kind).bulkGet(kind === "reading" ? ids : await keysAmong(db.indexed(kind), ids));
    const stamps = new Map(local.map((record) => [record?.id, record?.updatedAt]));
    // A pending record stays: once it is sent, the server answers with what it has made of both.
    const taken = own.filter(
      ({ id, updatedAt }) => !pending.has(outboxKey(kind, id)) && updatedAt >= (stamps.get(id) ?? ""),
    );
    const records = taken.map(toRecord);
    const outlived = kind === "reading" ? await readingsOutlivingUndo(db, records) : [];
    await db.records(kind).bulkPut(records);
    if (outlived.length > 0) await writeStamped(db, "reading", outlived);
  }
}

function applyReply(db: Database, batch: Change[], reply: SyncReply) {
  return db.atomically(async () => {
    // Acknowledgements come first, so that the server's copy can replace a change that lost.
    await db.outbox.bulkDelete(await keysStillAsSent(db, reply.applied));
    await markRefused(db, batch, reply.rejected);
    await takeServerChanges(db, reply.serverChanges);
    await db.syncState.put(reply.now, "cursor");
    await setLacksBefore(db.table("syncState"), reply.lacksBefore);
    const hasRecent = reply.lacksBefore !== undefined && reply.lacksBefore < toInstant(Date.now() - RECENT_MS);
    if ((hasRecent || !reply.more) && !(await db.syncState.get("caughtUp"))) await db.syncState.put("yes", "caughtUp");
  });
}

/** The server has lost writes, and this phone may hold the only copy of any record. */
function queueEverything(db: Database) {
  return db.atomically(async () => {
    for (const kind of KINDS) {
      const records = await db.records(kind).toArray();
      await markPending(
        db,
        kind,
        records.map(({ id }) => id),
      );
    }
    await db.syncState.delete("cursor");
  });
}

/** The cursor moves on past kinds that a release does not know, so a release that knows more starts from the beginning. */
function rewindForNewKinds(db: Database) {
  return db.transaction("rw", db.syncState, async () => {
    if ((await db.syncState.get("pulledKinds")) === KINDS.join()) return false;
    await db.syncState.put(KINDS.join(), "pulledKinds");
    await db.syncState.delete("cursor");
    return true;
  });
}

const isRefusalOfBody = ({ status }: ApiError) => status === 400 || status === 413 || status === 422;

/** A change that a reply passes over would be sent again at once, without end. */
function answersAll({ applied, rejected }: SyncReply, batch: Change[]) {
  const answered = new Set([...applied, ...rejected].map(({ kind, id }) => outboxKey(kind as Kind, id)));
  return batch.every(({ kind, id }) => answered.has(outboxKey(kind, id)));
}

/** Sends all that is pending and fetches all that is new. If it throws, running it again is safe. */
export async function syncRound(db: Database, exchange: Exchange, pace = new Pace()) {
  let more = true;
  if (!(await db.syncState.get("cursor"))) await rewindForNewKinds(db);
  for (;;) {
    const batch = await nextBatch(db, pace.size);
    // The old cursor is used up first, as only it can show that the server has lost writes.
    if (!more && batch.length === 0 && !(await rewindForNewKinds(db))) return;
    const since = (await db.syncState.get("cursor")) ?? null;
    const isNewPhone = since === null && !(await db.syncState.get("caughtUp"));
    const wishes = { limit: pace.size, lacksBefore: isNewPhone ? LACKS_ALL : await lacksBefore(db.table("syncState")) };
    try {
      const reply = await pace.time(exchange(batch, since, wishes));
      if (!answersAll(reply, batch)) throw new ApiError(m.error_incomplete_answer(), null, null);
      await applyReply(db, batch, reply);
      more = reply.more;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code === TIMED_OUT) pace.shrink(pace.size / 4);
      if (error.code === CURSOR_UNKNOWN && since) await queueEverything(db);
      else if (!isRefusalOfBody(error) || batch.length === 0) throw error;
      // A proxy's size limit refuses a whole request. Only a record that is refused on its own is to blame.
      else if (batch.length > 1) pace.shrink(batch.length / 2);
      else await markRefused(db, batch, [{ ...batch[0]!, ...error.reply }]);
      more = true;
    }
  }
}
