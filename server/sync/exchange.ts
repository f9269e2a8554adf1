import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { SyncReply } from "../../src/data/schema/api";
import type { Change } from "../../src/data/schema/records";
import { accountDeleted } from "../accounts/sessions";
import type { Database } from "../database/database";
import { checkpoints, users } from "../database/tables";
import { positionOf, toCursor } from "./cursor";
import { merge } from "./merge";
import { keyOf, readCopies, readPage, readRivals, storeLater } from "./recordStore";

type User = typeof users.$inferSelect;

/** What each record becomes, once each, without those that stay as they are. */
async function mergedWithStored(tx: Database, userId: string, changes: Change[]) {
  const rivals = await readRivals(tx, userId, changes);
  const versions = new Map(rivals.map((rival) => [keyOf(rival), rival]));
  for (const change of changes) versions.set(keyOf(change), merge(versions.get(keyOf(change)), change));
  const unchanged = new Set(rivals);
  return [...versions.values()].filter((version) => !unchanged.has(version));
}

/** Returns the changes that were not stored as sent, and the user's position and checkpoint after the write. */
async function write(tx: Database, user: User, changes: Change[]) {
  const candidates = await mergedWithStored(tx, user.id, changes);
  const winners = new Set(candidates.length ? await storeLater(tx, user.id, candidates, user.position) : []);
  const losers = changes.filter((change) => !winners.has(change));
  if (winners.size === 0) return { losers, position: user.position, checkpoint: user.checkpoint };

  const head = { position: user.position + candidates.length, checkpoint: randomUUID() };
  await tx.insert(checkpoints).values({ userId: user.id, id: head.checkpoint });
  await tx.update(users).set(head).where(eq(users.id, user.id));
  return { losers, ...head };
}

/** Takes a phone's valid changes, and returns what that phone has not seen. */
export function exchange(db: Database, userId: string, changes: Change[], since: string | null) {
  return db.transaction(async (tx): Promise<SyncReply> => {
    // Writers take turns on the user's row, so positions become visible in order and no cursor can skip one.
    // A reader needs no lock: whatever is written meanwhile lies beyond the position that it has read here.
    const findUser = tx.select().from(users).where(eq(users.id, userId));
    const [user] = await (changes.length ? findUser.for("no key update") : findUser);
    if (!user) throw accountDeleted();

    const seenPosition = await positionOf(tx, user, since);
    const { losers, position, checkpoint } = await write(tx, user, changes);

    // The page ends where this request's own writes begin, so the last page does not echo them.
    const page = await readPage(tx, userId, seenPosition + 1, user.position);
    const onPage = new Set(page.changes.map(keyOf));
    const copies = await readCopies(
      tx,
      userId,
      losers.filter((loser) => !onPage.has(keyOf(loser))),
    );

    return {
      applied: changes.map(({ kind, id, updatedAt }) => ({ kind, id, updatedAt })),
      rejected: [],
      serverChanges: [...page.changes, ...copies],
      now: toCursor(page.cutAt ?? position, checkpoint),
      more: page.cutAt !== undefined,
    };
  });
}
