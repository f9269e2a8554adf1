import { eq } from "drizzle-orm";
import type { VerifyRequest } from "../../src/data/schema/api";
import type { VerifyReply } from "../../src/data/schema/replies";
import type { Database } from "../database/database";
import { users } from "../database/tables";
import { ApiError, wordedError } from "../http/errors";
import { redeemCode } from "./codes";
import { wasDeleted } from "./erasure";
import { takePlace } from "./invitations";
import { startSession } from "./sessions";

/** An account gains one for each restore that lost it, so this only stops a script. */
const MAX_FORMER_IDS = 20;

async function startAccountSession(tx: Database, email: string, formerUserId?: string): Promise<VerifyReply> {
  const [user] = await tx
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  if (!user) throw new Error("The upsert returned no user.");

  const isAnotherAccount = formerUserId !== undefined && ![user.id, ...user.formerIds].includes(formerUserId);
  const formerAccountDeleted = isAnotherAccount && (await wasDeleted(tx, formerUserId, email));
  if (isAnotherAccount && !formerAccountDeleted) {
    // A restore lost that account. Its diary now goes into this one, and is deleted with this one.
    const formerIds = [...user.formerIds, formerUserId].slice(-MAX_FORMER_IDS);
    await tx.update(users).set({ formerIds }).where(eq(users.id, user.id));
  }

  const token = await startSession(tx, user.id);
  return { token, user: { id: user.id, email, createdAt: user.createdAt.toISOString() }, formerAccountDeleted };
}

/**
 * Comes after the address has been proved, so only its owner learns that it has no account. A refusal is thrown, which
 * undoes the use of the sign-in code: the patient can send that again with an invitation.
 */
async function admitInvited(tx: Database, { email, invitation }: VerifyRequest) {
  if ((await tx.$count(users, eq(users.email, email))) > 0) return;
  if (!invitation?.trim()) throw wordedError(403, "invitation_needed");
  if (!(await takePlace(tx, invitation))) throw wordedError(403, "invitation_invalid");
}

export async function signIn(db: Database, request: VerifyRequest, needsInvitation: boolean) {
  const { email, code, formerUserId } = request;
  const outcome = await db.transaction(async (tx) => {
    const refusal = await redeemCode(tx, email, code);
    if (refusal) return refusal;
    if (needsInvitation) await admitInvited(tx, request);
    return startAccountSession(tx, email, formerUserId);
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
