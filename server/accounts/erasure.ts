import { and, eq, not } from "drizzle-orm";
import { isUnexpired, MINUTES_PER_DAY, minutesFromNow, type Database } from "../database/database";
import {
  attempts,
  deletedAccounts,
  invitations,
  longCodes,
  photos,
  pushReminders,
  sessions,
  signInCodes,
  users,
} from "../database/tables";
import { forgetAttempts, lockSubject } from "./attempts";
import { forgetCodes } from "./codes";
import { hash } from "./hash";

/** A phone that lay in a drawer for months learns from its token alone that it has to wipe its diary. */
const DELETION_NOTICE_MIN = 365 * MINUTES_PER_DAY;

/**
 * Stands for an account without naming it. The id is random and is erased, so trying addresses reveals nothing. The
 * address is in it so that nobody can have another patient's id marked.
 */
const markOf = (userId: string, email: string) => hash(`${userId} ${email}`);

export const marksOf = ({ id, formerIds, email }: Pick<typeof users.$inferSelect, "id" | "formerIds" | "email">) =>
  [id, ...formerIds].map((userId) => markOf(userId, email));

export const wasDeleted = async (db: Database, userId: string, email: string) =>
  (await db.$count(deletedAccounts, eq(deletedAccounts.mark, markOf(userId, email)))) > 0;

export async function storeMarks(db: Database, marks: string[]) {
  await db
    .insert(deletedAccounts)
    .values(marks.map((mark) => ({ mark })))
    .onConflictDoNothing();
}

/** `announce` comes before the commit, so that no deletion is known to the database alone. */
export async function deleteAccount(db: Database, userId: string, announce: (mark: string) => void) {
  await db.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId));
    if (!user) return;

    const addressHash = hash(user.email);
    await lockSubject(tx, addressHash);
    await forgetCodes(tx, addressHash);
    await forgetAttempts(tx, addressHash, "failure");
    await tx
      .update(sessions)
      .set({ expiresAt: minutesFromNow(DELETION_NOTICE_MIN) })
      .where(and(eq(sessions.userId, userId), isUnexpired(sessions)));
    // Waits for a sync that holds the row, and cascades to what that sync wrote. A later sync finds no row.
    for (const deleted of await tx.delete(users).where(eq(users.id, userId)).returning()) {
      const marks = marksOf(deleted);
      await storeMarks(tx, marks);
      marks.forEach((mark) => announce(mark));
    }
  });
}

export async function deleteExpired(db: Database) {
  for (const table of [sessions, signInCodes, longCodes, attempts, photos, pushReminders, invitations]) {
    await db.delete(table).where(not(isUnexpired(table)));
  }
}
