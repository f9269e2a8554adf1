import { and, count, eq, inArray, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { isUnexpired, MINUTES_PER_DAY, minutesFromNow, type Database } from "../database/database";
import { attempts } from "../database/tables";

export const WINDOW_MIN = { send: 60, failure: MINUTES_PER_DAY };
type Purpose = keyof typeof WINDOW_MIN;

const madeBy = (subjectHash: string, purpose: Purpose) =>
  and(eq(attempts.subjectHash, subjectHash), eq(attempts.purpose, purpose));

/** Held to the end of the transaction and across all servers, so that counting and recording are one step. */
export async function lockSubject(tx: Database, subjectHash: string) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${subjectHash}, 0))`);
}

/** `waitSec` is the time until the oldest of them no longer counts. */
export async function recentAttempts(tx: Database, subjectHash: string, purpose: Purpose) {
  const [recent] = await tx
    .select({
      total: count(),
      waitSec: sql`ceil(extract(epoch from min(${attempts.expiresAt}) - now()))`.mapWith(Number),
    })
    .from(attempts)
    .where(and(madeBy(subjectHash, purpose), isUnexpired(attempts)));
  return recent!;
}

export async function recordAttempt(tx: Database, subjectHash: string, purpose: Purpose) {
  const id = randomUUID();
  await tx.insert(attempts).values({ id, subjectHash, purpose, expiresAt: minutesFromNow(WINDOW_MIN[purpose]) });
  return id;
}

export async function withdrawAttempts(db: Database, ids: string[]) {
  await db.delete(attempts).where(inArray(attempts.id, ids));
}

export async function forgetAttempts(tx: Database, subjectHash: string, purpose: Purpose) {
  await tx.delete(attempts).where(madeBy(subjectHash, purpose));
}
