import { and, count, desc, eq, gt, notExists, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import {
  QUESTIONS_PER_DAY,
  THREADS_PER_PAGE,
  type SupportMessage,
  type SupportThread,
} from "../../src/data/schema/support";
import { accountDeleted } from "../accounts/sessions";
import { MINUTES_PER_DAY, minutesFromNow, type Database } from "../database/database";
import { supportMessages as messages, users } from "../database/tables";
import { ApiError, wordedError } from "../http/errors";

const MESSAGES_PER_THREAD = 1000;

type NewMessage = Pick<SupportMessage, "id" | "text">;

const toMessage = ({ id, fromSupport, text, sentAt }: Omit<SupportMessage, "sentAt"> & { sentAt: Date }) => ({
  id,
  fromSupport,
  text,
  sentAt: sentAt.toISOString(),
});

export async function readMessages(db: Database, userId: string): Promise<SupportMessage[]> {
  return (await db.select().from(messages).where(eq(messages.userId, userId)).orderBy(messages.position)).map(
    toMessage,
  );
}

/** Unanswered threads first, and of those the one that has waited longest. */
export async function readThreads(db: Database, { userId, offset }: { userId?: string; offset: number }) {
  const ends = db
    .select({ position: sql<number>`max(${messages.position})`.as("last_position"), messageCount: count().as("total") })
    .from(messages)
    .where(userId ? eq(messages.userId, userId) : undefined)
    .groupBy(messages.userId)
    .as("ends");
  const rows = await db
    .select({ last: messages, messageCount: ends.messageCount })
    .from(ends)
    .innerJoin(messages, eq(messages.position, ends.position))
    .orderBy(
      messages.fromSupport,
      sql`case when not ${messages.fromSupport} then ${messages.position} end`,
      desc(messages.position),
    )
    .offset(offset)
    .limit(THREADS_PER_PAGE);
  return rows.map(({ last, messageCount }): SupportThread => ({
    userId: last.userId,
    isAnswered: last.fromSupport,
    messageCount,
    lastMessage: toMessage(last),
  }));
}

/** Since the oldest question that no reply has followed was asked, or 0. */
export async function longestWaitSec(db: Database) {
  const replies = alias(messages, "replies");
  const laterReplies = db
    .select()
    .from(replies)
    .where(
      and(eq(replies.userId, messages.userId), eq(replies.fromSupport, true), gt(replies.position, messages.position)),
    );
  const [oldest] = await db
    .select({ waitSec: sql`coalesce(floor(extract(epoch from now() - min(${messages.sentAt}))), 0)`.mapWith(Number) })
    .from(messages)
    .where(and(eq(messages.fromSupport, false), notExists(laterReplies)));
  return oldest!.waitSec;
}

/** Writers take turns on the user's row, which also keeps the account from being deleted under them. */
async function lockThread(tx: Database, userId: string) {
  const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
  const ids = await tx.select({ id: messages.id }).from(messages).where(eq(messages.userId, userId));
  return user && ids.map(({ id }) => id);
}

function refuseFull(ids: string[]) {
  if (ids.length < MESSAGES_PER_THREAD) return;
  throw wordedError(413, "thread_full");
}

/** Returns whether the message is new. A repeat changes nothing, whatever its text. */
export const addQuestion = (db: Database, userId: string, { id, text }: NewMessage) =>
  db.transaction(async (tx) => {
    const ids = await lockThread(tx, userId);
    if (!ids) throw accountDeleted();
    if (ids.includes(id)) return false;
    refuseFull(ids);

    const isRecent = gt(messages.sentAt, minutesFromNow(-MINUTES_PER_DAY));
    const recentCount = await tx.$count(
      messages,
      and(eq(messages.userId, userId), eq(messages.fromSupport, false), isRecent),
    );
    if (recentCount >= QUESTIONS_PER_DAY) {
      throw wordedError(429, "too_many_messages", { values: { limit: QUESTIONS_PER_DAY }, retryAfterSec: 60 * 60 });
    }
    await tx.insert(messages).values({ userId, id, text, fromSupport: false });
    return true;
  });

/** Support answers threads, and cannot begin one. */
export const addReply = (db: Database, userId: string, { id, text }: NewMessage) =>
  db.transaction(async (tx) => {
    const ids = await lockThread(tx, userId);
    if (!ids?.length) throw new ApiError(404, "not_found", "There is no thread for this user.");
    if (ids.includes(id)) return;
    refuseFull(ids);
    await tx.insert(messages).values({ userId, id, text, fromSupport: true });
  });
