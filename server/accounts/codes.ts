import type { Locale } from "#language";
import { and, eq, lt, sql } from "drizzle-orm";
import { randomInt } from "node:crypto";
import { CODE_DIGITS } from "../../src/data/schema/api";
import type { ErrorValues } from "../../src/data/schema/errors";
import { isUnexpired, minutesFromNow, type Database } from "../database/database";
import { longCodes, signInCodes } from "../database/tables";
import { wordedError } from "../http/errors";
import { forgetAttempts, lockSubject, recentAttempts, recordAttempt, WINDOW_MIN, withdrawAttempts } from "./attempts";
import { hash } from "./hash";

/*
 * Anyone can ask for an address's codes and guess at them, so every limit on a short code is also a way to keep the
 * patient out. Before a limit can do that, the address is sent a long code, which needs none.
 */

const TRIES_PER_CODE = 5;
const FAILURES_PER_DAY = 9;

/** A long code lasts for as long as its sending counts: while sending is refused, the newest code works. */
const LIFETIME_MIN = { short: 10, long: WINDOW_MIN.send };

export interface CodeSender {
  makeCode: (digits: number) => string;
  deliver: (email: string, code: string, lifetimeMin: number, locale: Locale) => Promise<void> | void;
  perAddressPerHour: number;
  perClientPerHour: number;
}

export const randomCode = (digits: number) => Array.from({ length: digits }, () => randomInt(10)).join("");

const hashCode = (email: string, code: string) => hash(`${code} ${email}`);

const tooManyCodes = (values: ErrorValues, retryAfterSec: number) =>
  wordedError(429, "too_many_codes", { values, retryAfterSec });

/** Counts the sending against both limits, and decides the code's length. */
async function admit(tx: Database, sender: CodeSender, addressHash: string, clientHash: string) {
  await lockSubject(tx, addressHash);
  await lockSubject(tx, clientHash);

  const toAddress = await recentAttempts(tx, addressHash, "send");
  if (toAddress.total >= sender.perAddressPerHour) throw tooManyCodes({ cause: "address" }, toAddress.waitSec);
  const byClient = await recentAttempts(tx, clientHash, "send");
  if (byClient.total >= sender.perClientPerHour) {
    throw tooManyCodes({ cause: "network", minutes: Math.ceil(byClient.waitSec / 60) }, byClient.waitSec);
  }

  const failures = await recentAttempts(tx, addressHash, "failure");
  const isLong = toAddress.total + 1 === sender.perAddressPerHour || failures.total + TRIES_PER_CODE > FAILURES_PER_DAY;
  const attemptIds = [await recordAttempt(tx, clientHash, "send"), await recordAttempt(tx, addressHash, "send")];
  return { length: isLong ? "long" : "short", attemptIds } as const;
}

/** Never looks at the accounts, so known and unknown addresses cannot be told apart. */
export async function sendCode(db: Database, sender: CodeSender, email: string, client: string, locale: Locale) {
  const addressHash = hash(email);
  const { length, attemptIds } = await db.transaction((tx) => admit(tx, sender, addressHash, hash(client)));
  const code = sender.makeCode(CODE_DIGITS[length]);

  try {
    await sender.deliver(email, code, LIFETIME_MIN[length], locale);
  } catch (error) {
    // A patient who keeps trying while mail is down must not be locked out once it is back.
    await withdrawAttempts(db, attemptIds);
    throw error;
  }

  // Only now, so that a code which was never delivered does not replace one that was.
  const stored = { addressHash, codeHash: hashCode(email, code), expiresAt: minutesFromNow(LIFETIME_MIN[length]) };
  if (length === "long") await db.insert(longCodes).values(stored).onConflictDoNothing();
  else {
    const fresh = { ...stored, tries: 0 };
    await db.insert(signInCodes).values(fresh).onConflictDoUpdate({ target: signInCodes.addressHash, set: fresh });
  }
}

const codeExpired = () => wordedError(400, "code_expired");

const wrongCode = (values?: ErrorValues) => wordedError(400, "wrong_code", { values });

async function refusalOfShort(tx: Database, addressHash: string, codeHash: string) {
  if ((await recentAttempts(tx, addressHash, "failure")).total >= FAILURES_PER_DAY) return codeExpired();
  const [sent] = await tx
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(
      and(eq(signInCodes.addressHash, addressHash), isUnexpired(signInCodes), lt(signInCodes.tries, TRIES_PER_CODE)),
    )
    .returning();
  if (!sent) return codeExpired();
  if (sent.codeHash === codeHash) return null;
  await recordAttempt(tx, addressHash, "failure");
  return sent.tries < TRIES_PER_CODE ? wrongCode() : wrongCode({ cause: "no_tries_left" });
}

async function refusalOfLong(tx: Database, addressHash: string, codeHash: string) {
  const sent = await tx
    .select()
    .from(longCodes)
    .where(and(eq(longCodes.addressHash, addressHash), isUnexpired(longCodes)));
  if (sent.length === 0) return codeExpired();
  return sent.some((one) => one.codeHash === codeHash) ? null : wrongCode();
}

export async function forgetCodes(tx: Database, addressHash: string) {
  for (const table of [signInCodes, longCodes]) await tx.delete(table).where(eq(table.addressHash, addressHash));
  // With no code left, a new one must be had at once. Failures stay, or each sign-in would give a guesser new tries.
  await forgetAttempts(tx, addressHash, "send");
}

/** Uses the code up. A refusal is returned, because throwing it would roll back the count of the try. */
export async function redeemCode(tx: Database, email: string, code: string) {
  const addressHash = hash(email);
  await lockSubject(tx, addressHash);
  const refusalOf = code.length === CODE_DIGITS.long ? refusalOfLong : refusalOfShort;
  const refusal = await refusalOf(tx, addressHash, hashCode(email, code));
  if (!refusal) await forgetCodes(tx, addressHash);
  return refusal;
}
