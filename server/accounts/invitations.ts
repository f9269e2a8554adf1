import { and, eq, gt, sql } from "drizzle-orm";
import { randomInt } from "node:crypto";
import { isUnexpired, type Database } from "../database/database";
import { invitations } from "../database/tables";

/** Consonants alone, so that a code spells no word, and none of its letters looks like a digit. */
const LETTERS = "CDFHJKMNPRTVWX";

/** Nearly 47 bits. At the limit on requests, one client would guess for decades at a thousand open codes. */
const CODE_LENGTH = 12;

/** A code is typed from paper, in any case and with or without its hyphens. */
const asStored = (code: string) => code.toUpperCase().replace(/[^\p{L}\d]/gu, "");

export const readable = (code: string) => code.replace(/.{4}(?=.)/g, "$&-");

const isOpen = and(isUnexpired(invitations), gt(invitations.accountsLeft, 0));

export async function createInvitation(db: Database, accountsLeft: number, expiresAt: Date) {
  const code = Array.from({ length: CODE_LENGTH }, () => LETTERS[randomInt(LETTERS.length)]).join("");
  const invitation = { code, accountsLeft, expiresAt };
  await db.insert(invitations).values(invitation);
  return invitation;
}

export const openInvitations = (db: Database) =>
  db.select().from(invitations).where(isOpen).orderBy(invitations.expiresAt, invitations.code);

/** Returns whether there was such a code. */
export const revokeInvitation = async (db: Database, code: string) =>
  (
    await db
      .delete(invitations)
      .where(eq(invitations.code, asStored(code)))
      .returning()
  ).length > 0;

/** Returns whether it had a place left. Nothing records whose account took the place. */
export async function takePlace(tx: Database, code: string) {
  const taken = await tx
    .update(invitations)
    .set({ accountsLeft: sql`${invitations.accountsLeft} - 1` })
    .where(and(eq(invitations.code, asStored(code)), isOpen))
    .returning();
  return taken.length > 0;
}
