import { and, eq, not } from "drizzle-orm";
import { isUnexpired, minutesFromNow, MINUTES_PER_DAY, type Database } from "../database/database";
import { attempts, sessions, signInCodes, users } from "../database/tables";
import { lockSubject } from "./attempts";
import { hash } from "./hash";

/** A phone that lay in a drawer for months must still learn that it has to wipe its diary. */
const DELETION_NOTICE_MIN = 365 * MINUTES_PER_DAY;

export async function deleteAccount(db: Database, userId: string) {
  await db.transaction(async (tx) => {
    const [user] = await tx.select({ email: users.email }).from(users).where(eq(users.id, userId));
    if (!user) return;

    const addressHash = hash(user.email);
    await lockSubject(tx, addressHash);
    await tx.delete(signInCodes).where(eq(signInCodes.addressHash, addressHash));
    await tx.delete(attempts).where(eq(attempts.subjectHash, addressHash));
    await tx
      .update(sessions)
      .set({ expiresAt: minutesFromNow(DELETION_NOTICE_MIN) })
      .where(and(eq(sessions.userId, userId), isUnexpired(sessions)));
    // Waits for a sync that holds the row, and cascades to what that sync wrote. A later sync finds no row.
    await tx.delete(users).where(eq(users.id, userId));
  });
}

export async function deleteExpired(db: Database) {
  for (const table of [sessions, signInCodes, attempts]) await db.delete(table).where(not(isUnexpired(table)));
}
