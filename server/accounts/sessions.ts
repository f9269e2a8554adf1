import { and, eq, isNotNull, lt } from "drizzle-orm";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { randomBytes } from "node:crypto";
import { ACCOUNT_DELETED } from "../../src/data/schema/protocol";
import { isUnexpired, MINUTES_PER_DAY, minutesFromNow, type Database } from "../database/database";
import { sessions } from "../database/tables";
import { wordedError } from "../http/errors";
import { describeAccess } from "../openapi/document";
import { hash } from "./hash";

export const IDLE_LIFETIME_MIN = 30 * MINUTES_PER_DAY;

/** Use extends a session at most this often, so that most requests write nothing. */
const RENEWAL_INTERVAL_MIN = 60;

export const accountDeleted = () => wordedError(401, ACCOUNT_DELETED);

const signedOut = () => wordedError(401, "signed_out");

export const bearerOf = (authorization = "") => authorization.replace(/^Bearer +/i, "");

const ofBearer = (authorization?: string) => eq(sessions.tokenHash, hash(bearerOf(authorization)));

export async function startSession(db: Database, userId: string) {
  const token = randomBytes(32).toString("base64url");
  await db.insert(sessions).values({ tokenHash: hash(token), userId, expiresAt: minutesFromNow(IDLE_LIFETIME_MIN) });
  return token;
}

/** The id of the token's user, or null if that account has been deleted. */
export async function authenticate(db: Database, authorization?: string) {
  const isDue = lt(sessions.expiresAt, minutesFromNow(IDLE_LIFETIME_MIN - RENEWAL_INTERVAL_MIN));
  const [session] = await db
    .select({ userId: sessions.userId, isDue: isDue.mapWith(Boolean) })
    .from(sessions)
    .where(and(ofBearer(authorization), isUnexpired(sessions)));
  if (!session) throw signedOut();

  if (session.isDue) {
    const expiresAt = minutesFromNow(IDLE_LIFETIME_MIN);
    await db
      .update(sessions)
      .set({ expiresAt })
      .where(and(ofBearer(authorization), isDue));
  }
  return session.userId;
}

/** Keeps a session from ending, and its other requests waiting, until the transaction is over. */
export async function lockSession(tx: Database, authorization?: string) {
  const [session] = await tx.select().from(sessions).where(ofBearer(authorization)).for("update");
  if (!session) throw signedOut();
  if (!session.userId) throw accountDeleted();
  return { tokenHash: session.tokenHash, userId: session.userId };
}

/** A deleted account's token stays, so that a repeat of the deletion is still answered. */
export async function endSession(db: Database, authorization?: string) {
  await db.delete(sessions).where(and(ofBearer(authorization), isNotNull(sessions.userId)));
}

/** Closes a scope's routes to all but signed-in phones, before a body is read, so that no stranger can send megabytes. */
export function requireAccount(scope: FastifyInstance, db: Database) {
  describeAccess(scope, "session");
  scope.decorateRequest("userId", "");
  scope.addHook("preParsing", async (request) => {
    const userId = await authenticate(db, request.headers.authorization);
    if (!userId) throw accountDeleted();
    request.setDecorator("userId", userId);
  });
}

export const userIdOf = (request: FastifyRequest) => request.getDecorator<string>("userId");
