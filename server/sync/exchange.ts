import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { Pull } from "../../src/data/schema/api";
import { LACKS_ALL } from "../../src/data/schema/protocol";
import type { Change } from "../../src/data/schema/records";
import type { SyncReply } from "../../src/data/schema/replies";
import { accountDeleted } from "../accounts/sessions";
import type { Database } from "../database/database";
import { checkpoints, users } from "../database/tables";
import type { WillRead } from "../http/workload";
import { readCursor, toCursor } from "./cursor";
import { Page } from "./page";
import { keyOf, locateSpan, locateTimelineBefore, moveToEnd, readAt, readSpan } from "./recordStore";
import { write } from "./write";

/** Returns the checkpoint that vouches for the new position. */
async function advance(tx: Database, userId: string, head: { position: number; storedBytes: number }) {
  const checkpoint = randomUUID();
  await tx.insert(checkpoints).values({ userId, id: checkpoint });
  await tx
    .update(users)
    .set({ ...head, checkpoint })
    .where(eq(users.id, userId));
  return checkpoint;
}

/** Fills the page with the newest of the meals and imported readings that a new phone still lacks. */
async function readOlder(tx: Database, userId: string, page: Page, before: string, limit: number) {
  const waiting = await locateTimelineBefore(tx, userId, before, limit + 1);
  const taken = page.take(waiting);
  const lacksBefore = taken.length < waiting.length ? (taken.at(-1)?.timeKey ?? before) : undefined;
  return { changes: await readAt(tx, userId, taken), lacksBefore };
}

/** `writer` stands for the session. */
interface Client {
  userId: string;
  writer: string;
}

/** Takes a phone's valid changes, and returns what that phone has not seen. */
export function exchange(
  db: Database,
  { userId, writer }: Client,
  changes: Change[],
  { since, limit, lacksBefore }: Pull,
  willRead: WillRead,
) {
  return db.transaction(async (tx): Promise<SyncReply> => {
    // Writers take turns on the user's row, so positions become visible in order and no cursor can skip one.
    // A reader needs no lock: whatever is written meanwhile lies beyond the position that it has read here.
    const findUser = tx.select().from(users).where(eq(users.id, userId));
    const [user] = await (changes.length ? findUser.for("no key update") : findUser);
    if (!user) throw accountDeleted();

    const { position: readFrom, seenPosition } = await readCursor(tx, user, since);
    const written = await write(tx, user, changes, { writer, seenPosition }, willRead);
    const { applied, rejected, owed, storedBytes, position: writtenTo } = written;

    const page = new Page(limit, willRead);
    const copied = page.take(owed);
    const copies = await readAt(tx, userId, copied);
    // A copy that does not fit must come with a later page, so it may not stay behind the cursor.
    const behind = owed.slice(copied.length).filter(({ position }) => position <= readFrom);
    if (behind.length > 0) await moveToEnd(tx, userId, behind, writtenTo);
    const position = writtenTo + behind.length;
    const checkpoint =
      position > user.position ? await advance(tx, userId, { position, storedBytes }) : user.checkpoint;

    // The page ends where this request's own writes begin, so the last page does not echo them.
    const span = { first: readFrom + 1, last: user.position, skipsTimeline: lacksBefore === LACKS_ALL };
    const waiting = await locateSpan(tx, userId, span, limit + 1);
    const taken = page.take(waiting);
    const readTo = taken.at(-1)?.position ?? readFrom;
    const unseen = await readSpan(tx, userId, { ...span, last: readTo });
    const isCut = taken.length < waiting.length || copied.length < owed.length;

    // Only at the end of the log, so that whatever changes these from now on lies beyond the cursor.
    const older =
      lacksBefore && !isCut ? await readOlder(tx, userId, page, lacksBefore, limit) : { changes: [], lacksBefore };
    const once = new Map([...unseen, ...copies, ...older.changes].map((change) => [keyOf(change), change]));

    // A phone that is sending may have more to send, made before it got this news. A request without changes shows that
    // it has not.
    const sentKeys = new Set(changes.map(keyOf));
    const hasNews = seenPosition !== readFrom || unseen.some((change) => !sentKeys.has(keyOf(change)));
    const more = isCut || older.lacksBefore !== undefined || (changes.length > 0 && seenPosition !== null && hasNews);

    return {
      applied: applied.map(({ kind, id, updatedAt }) => ({ kind, id, updatedAt })),
      rejected,
      serverChanges: [...once.values()],
      now: toCursor({ position: isCut ? readTo : position, seenPosition: more ? seenPosition : position }, checkpoint),
      more,
      lacksBefore: older.lacksBefore,
    };
  });
}
