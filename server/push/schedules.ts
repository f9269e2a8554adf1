import { and, eq, isNotNull, lte, ne, notInArray, sql } from "drizzle-orm";
import type { PushSchedule } from "../../src/data/schema/push";
import { MINUTE_MS } from "../../src/data/time/calendar";
import { isUnexpired, minutesFromNow, type Database } from "../database/database";
import { pushReminders, pushSubscriptions } from "../database/tables";

/** A phone plans two weeks ahead. */
const MAX_AHEAD_MS = 31 * 24 * 60 * MINUTE_MS;

interface Session {
  tokenHash: string;
  userId: string;
}

/** A browser keeps its address when it signs in again, and can change it while it is signed in. */
async function saveSubscription(tx: Database, session: Session, subscription: PushSchedule["subscription"]) {
  const { tokenHash, endpoint, id } = pushSubscriptions;
  await tx.delete(pushSubscriptions).where(and(eq(tokenHash, session.tokenHash), ne(endpoint, subscription.endpoint)));
  const values = { ...session, ...subscription };
  const [saved] = await tx
    .insert(pushSubscriptions)
    .values(values)
    .onConflictDoUpdate({ target: endpoint, set: values })
    .returning({ id, nowMs: sql`extract(epoch from now()) * 1000`.mapWith(Number) });
  return saved!;
}

/**
 * Replaces the reminders that have not gone out. Each is due at a whole minute that is still to come, so no number of
 * uploads makes the server send more than one schedule's worth in a minute.
 */
export async function saveSchedule(tx: Database, session: Session, { subscription, now, reminders }: PushSchedule) {
  const { id: subscriptionId, nowMs } = await saveSubscription(tx, session, subscription);
  // Meals are timed by the phone's clock, so a finger prick is due by that clock, however wrong it is.
  const phoneBehindMin = Math.round((nowMs - Date.parse(now)) / MINUTE_MS);
  const byId = new Map(reminders.map((reminder) => [reminder.id, reminder]));
  const rows = Array.from(byId.values(), ({ at, validForMin, ...message }) => {
    const dueMs = (Math.floor(Date.parse(at) / MINUTE_MS) + phoneBehindMin) * MINUTE_MS;
    const [dueAt, expiresAt] = [new Date(dueMs), new Date(dueMs + validForMin * MINUTE_MS)];
    return { subscriptionId, id: message.id, dueAt, expiresAt, message };
  }).filter(({ dueAt }) => +dueAt > nowMs && +dueAt < nowMs + MAX_AHEAD_MS);

  // One that is due this very moment, and that the phone still wants, stays as it is.
  const isReplaced = sql`(${pushReminders.dueAt} > now() or ${notInArray(pushReminders.id, [...byId.keys()])})`;
  await tx
    .delete(pushReminders)
    .where(and(eq(pushReminders.subscriptionId, subscriptionId), isNotNull(pushReminders.dueAt), isReplaced));
  if (rows.length > 0) await tx.insert(pushReminders).values(rows).onConflictDoNothing();
}

export async function endSubscription(db: Database, by: "id" | "tokenHash", value: string) {
  await db.delete(pushSubscriptions).where(eq(pushSubscriptions[by], value));
}

/**
 * Takes due reminders for this server alone, the most urgent first. That is committed before any is sent: a server that
 * dies loses the few that it holds, and none is ever sent twice.
 */
export function takeDue(db: Database, limit: number) {
  const { subscriptionId, id, dueAt, expiresAt, message } = pushReminders;
  const due = db.$with("due").as(
    db
      .select({ subscriptionId, id })
      .from(pushReminders)
      .where(and(lte(dueAt, sql`now()`), isUnexpired(pushReminders)))
      .orderBy(expiresAt)
      .limit(limit)
      .for("update", { skipLocked: true }),
  );
  return db
    .with(due)
    .update(pushReminders)
    .set({ dueAt: null })
    .from(due)
    .innerJoin(pushSubscriptions, eq(pushSubscriptions.id, due.subscriptionId))
    .where(and(eq(subscriptionId, due.subscriptionId), eq(id, due.id)))
    .returning({
      subscriptionId,
      endpoint: pushSubscriptions.endpoint,
      keys: pushSubscriptions.keys,
      message,
      validForSec: sql`floor(extract(epoch from ${expiresAt} - now()))`.mapWith(Number),
    });
}

export type DueReminder = Awaited<ReturnType<typeof takeDue>>[number];

/** For a reminder that certainly has not been delivered. */
export async function tryAgainLater(db: Database, { subscriptionId, message }: DueReminder) {
  await db
    .update(pushReminders)
    .set({ dueAt: minutesFromNow(1) })
    .where(and(eq(pushReminders.subscriptionId, subscriptionId), eq(pushReminders.id, message.id)));
}
