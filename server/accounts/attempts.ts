import { and, count, eq, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { isUnexpired, minutesFromNow, MINUTES_PER_DAY, type Database } from "../database/database";
import { attempts } from "../database/tables";
import { ApiError } from "../http/errors";

const PURPOSES = {
  send: { windowMin: 60, code: "too_many_codes", reason: "Several codes have been requested already." },
  failure: { windowMin: MINUTES_PER_DAY, code: "too_many_failures", reason: "A wrong code was entered too often." },
};
type Purpose = keyof typeof PURPOSES;

/** Held to the end of the transaction and across all servers, so that counting and recording are one step. */
export async function lockSubject(tx: Database, subjectHash: string) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${subjectHash}, 0))`);
}

function inWords(waitSec: number) {
  const minutes = Math.ceil(waitSec / 60);
  const format = new Intl.RelativeTimeFormat("en");
  return minutes <= 60 ? format.format(minutes, "minute") : format.format(Math.ceil(minutes / 60), "hour");
}

export async function refuseAtLimit(tx: Database, subjectHash: string, purpose: Purpose, limit: number) {
  const [recent] = await tx
    .select({
      total: count(),
      waitSec: sql`ceil(extract(epoch from min(${attempts.expiresAt}) - now()))`.mapWith(Number),
    })
    .from(attempts)
    .where(and(eq(attempts.subjectHash, subjectHash), eq(attempts.purpose, purpose), isUnexpired(attempts)));
  if (!recent || recent.total < limit) return;
  const { code, reason } = PURPOSES[purpose];
  throw new ApiError(429, code, `${reason} Please try again ${inWords(recent.waitSec)}.`, recent.waitSec);
}

export async function recordAttempt(tx: Database, subjectHash: string, purpose: Purpose) {
  const id = randomUUID();
  await tx
    .insert(attempts)
    .values({ id, subjectHash, purpose, expiresAt: minutesFromNow(PURPOSES[purpose].windowMin) });
  return id;
}

export async function withdrawAttempt(db: Database, id: string) {
  await db.delete(attempts).where(eq(attempts.id, id));
}
