import { eq } from "drizzle-orm";
import type { VerifyRequest } from "../../src/data/schema/api";
import type { VerifyReply } from "../../src/data/schema/replies";
import type { Database } from "../database/database";
import { users } from "../database/tables";
import { ApiError } from "../http/errors";
import { redeemCode } from "./codes";
import { wasDeleted } from "./erasure";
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

export async function signIn(db: Database, { email, code, formerUserId }: VerifyRequest) {
  const outcome = await db.transaction(
    async (tx) => (await redeemCode(tx, email, code)) ?? startAccountSession(tx, email, formerUserId),
  );
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
