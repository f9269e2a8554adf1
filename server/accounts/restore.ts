import { isNotNull } from "drizzle-orm";
import type { Database } from "../database/database";
import { deletedAccounts, longCodes, sessions, signInCodes, users } from "../database/tables";
import { deleteAccount, marksOf, storeMarks } from "./erasure";

/** How a deletion is written outside the database. It is found again inside a line of any log format. */
export const deletionLine = (mark: string) => `deleted-account:${mark}`;

export const marksIn = (line: string) => line.match(/(?<=deleted-account:)[\da-f]{64}/g) ?? [];

export const storedMarks = async (db: Database) => (await db.select().from(deletedAccounts)).map(({ mark }) => mark);

/** Undoes what a backup must not bring back: accounts that were deleted since, and every token and code. */
export function finishRestore(db: Database, marksFromOutside: Iterable<string>, announce: (mark: string) => void) {
  return db.transaction(async (tx) => {
    for (const mark of marksFromOutside) await storeMarks(tx, [mark]);
    const marks = new Set(await storedMarks(tx));
    const revived = (await tx.select().from(users)).filter((user) => marksOf(user).some((mark) => marks.has(mark)));
    for (const { id } of revived) await deleteAccount(tx, id, announce);

    for (const table of [signInCodes, longCodes]) await tx.delete(table);
    // A deleted account's tokens open nothing, and stay to tell its phones.
    const ended = await tx.delete(sessions).where(isNotNull(sessions.userId)).returning();
    return { accountCount: revived.length, sessionCount: ended.length };
  });
}
