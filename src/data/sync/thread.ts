import { toRefusal } from "../schema/errors";
import type { SupportMessage } from "../schema/support";
import type { Database } from "../store/database";
import { ApiError } from "./apiError";

export interface ThreadCalls {
  fetch: () => Promise<SupportMessage[]>;
  send: (message: SupportMessage) => Promise<void>;
}

function takeThread(db: Database, fromServer: SupportMessage[]) {
  return db.transaction("rw", db.supportMessages, async () => {
    const held = (await db.supportMessages.orderBy("sentAt").toArray()).filter(({ unsent }) => !unsent);
    const [heldIds, serverIds] = [new Set(held.map(({ id }) => id)), new Set(fromServer.map(({ id }) => id))];
    // A restore can lose messages. The phone keeps them all, and asks again what had no answer yet.
    const unanswered = held.slice(held.findLastIndex(({ fromSupport }) => fromSupport) + 1);
    await db.supportMessages.bulkPut([
      ...fromServer.filter(({ id }) => !heldIds.has(id)),
      ...unanswered.filter(({ id }) => !serverIds.has(id)).map((lost) => ({ ...lost, unsent: {} })),
    ]);
  });
}

/** A message counts as sent once the server lists it. Its id makes sending it twice harmless. */
export async function syncThread(db: Database, calls: ThreadCalls) {
  await takeThread(db, await calls.fetch());
  const queued = await db.supportMessages
    .orderBy("sentAt")
    .filter(({ unsent }) => unsent !== undefined && unsent.refusal === undefined)
    .toArray();
  for (const [index, message] of queued.entries()) {
    await calls.send(message).catch(async (error: unknown) => {
      if (error instanceof ApiError && error.code === "too_many_messages") {
        const changes = { unsent: { isOverLimit: true } } as const;
        await db.supportMessages.bulkUpdate(queued.slice(index).map(({ id }) => ({ key: id, changes })));
      }
      if (!(error instanceof ApiError) || error.isPassing || error.status === 401) throw error;
      await db.supportMessages.update(message.id, { unsent: toRefusal(error.reply) });
    });
  }
  if (queued.length > 0) await takeThread(db, await calls.fetch());
}
