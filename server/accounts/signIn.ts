import { and, eq, lt, sql } from "drizzle-orm";
import { randomInt } from "node:crypto";
import type { VerifyReply } from "../../src/data/schema/api";
import { isUnexpired, minutesFromNow, type Database } from "../database/database";
import { signInCodes, users } from "../database/tables";
import { ApiError } from "../http/errors";
import { lockSubject, recordAttempt, refuseAtLimit, withdrawAttempt } from "./attempts";
import { hash } from "./hash";
import { startSession } from "./sessions";

export const CODE_LIFETIME_MIN = 10;
const TRIES_PER_CODE = 5;
const FAILURES_PER_DAY = 10;

export interface CodeSender {
  makeCode: () => string;
  deliver: (email: string, code: string) => Promise<void> | void;
  perAddressPerHour: number;
  perClientPerHour: number;
}

export const randomCode = () => String(randomInt(1_000_000)).padStart(6, "0");

const hashCode = (email: string, code: string) => hash(`${code} ${email}`);

/** Never looks at the accounts, so known and unknown addresses cannot be told apart. */
export async function sendCode(db: Database, sender: CodeSender, email: string, client: string) {
  const [addressHash, clientHash] = [hash(email), hash(client)];
  const code = sender.makeCode();

  const attemptId = await db.transaction(async (tx) => {
    await lockSubject(tx, addressHash);
    await lockSubject(tx, clientHash);
    await refuseAtLimit(tx, addressHash, "failure", FAILURES_PER_DAY);
    await refuseAtLimit(tx, addressHash, "send", sender.perAddressPerHour);
    await refuseAtLimit(tx, clientHash, "send", sender.perClientPerHour);

    const fresh = { codeHash: hashCode(email, code), tries: 0, expiresAt: minutesFromNow(CODE_LIFETIME_MIN) };
    await tx
      .insert(signInCodes)
      .values({ addressHash, ...fresh })
      .onConflictDoUpdate({ target: signInCodes.addressHash, set: fresh });
    await recordAttempt(tx, clientHash, "send");
    return recordAttempt(tx, addressHash, "send");
  });

  try {
    await sender.deliver(email, code);
  } catch (error) {
    // A patient who keeps trying while mail is down must not be locked out once it is back.
    await withdrawAttempt(db, attemptId);
    throw error;
  }
}

async function signIn(tx: Database, email: string): Promise<VerifyReply> {
  const [user] = await tx
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  if (!user) throw new Error("The upsert returned no user.");
  const token = await startSession(tx, user.id);
  return { token, user: { id: user.id, email, createdAt: user.createdAt.toISOString() } };
}

export async function verifyCode(db: Database, email: string, code: string) {
  const addressHash = hash(email);
  const ofAddress = eq(signInCodes.addressHash, addressHash);

  // A refusal is returned, because throwing it would roll back the count of the try.
  const outcome = await db.transaction(async (tx) => {
    await lockSubject(tx, addressHash);
    await refuseAtLimit(tx, addressHash, "failure", FAILURES_PER_DAY);
    const [sent] = await tx
      .update(signInCodes)
      .set({ tries: sql`${signInCodes.tries} + 1` })
      .where(and(ofAddress, isUnexpired(signInCodes), lt(signInCodes.tries, TRIES_PER_CODE)))
      .returning();

    if (sent?.codeHash === hashCode(email, code)) {
      await tx.delete(signInCodes).where(ofAddress);
      return signIn(tx, email);
    }
    await recordAttempt(tx, addressHash, "failure");
    if (!sent) return new ApiError(400, "code_expired", "This code is no longer valid. Please ask for a new one.");
    const advice = sent.tries < TRIES_PER_CODE ? "check the newest code and try again" : "ask for a new one";
    return new ApiError(400, "wrong_code", `That code is not right. Please ${advice}.`);
  });

  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
