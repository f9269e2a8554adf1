import { and, eq } from "drizzle-orm";
import { CURSOR_UNKNOWN } from "../../src/data/schema/protocol";
import type { Database } from "../database/database";
import { checkpoints, type users } from "../database/tables";
import { wordedError } from "../http/errors";

/** The cursor of a user without any write. It vouches for nothing, so no restore can make it false. */
const START = "0";

const CURSOR_FORM = /^(\d{1,15})\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})(?:\.(\d{1,15}|null))?$/;

interface Progress {
  /** How far the client has read. */
  position: number;
  /**
   * Its position when it was last told that nothing more waits, or null if it began without a cursor. What came since
   * may be unknown to its changes: a phone passes over news of a record that it has yet to send.
   */
  seenPosition: number | null;
}

/**
 * The checkpoint says which writes the server held at the time. A position alone would not show lost writes: after a
 * restore, another phone can push the counter past it again.
 */
export function toCursor({ position, seenPosition }: Progress, checkpoint: string | null) {
  if (!checkpoint) return START;
  return seenPosition === position ? `${position}.${checkpoint}` : `${position}.${checkpoint}.${seenPosition}`;
}

/** Fails unless the server still holds every write that the cursor vouches for. */
export async function readCursor(
  tx: Database,
  user: typeof users.$inferSelect,
  cursor: string | null,
): Promise<Progress> {
  if (cursor === null) return { position: 0, seenPosition: null };
  if (cursor === START) return { position: 0, seenPosition: 0 };

  const [, position, checkpoint, seen = position] = CURSOR_FORM.exec(cursor) ?? [];
  const isHeld = async (id: string) =>
    id === user.checkpoint ||
    (await tx.$count(checkpoints, and(eq(checkpoints.userId, user.id), eq(checkpoints.id, id)))) > 0;

  if (checkpoint && Number(position) <= user.position && (await isHeld(checkpoint))) {
    return { position: Number(position), seenPosition: seen === "null" ? null : Number(seen) };
  }
  throw wordedError(409, CURSOR_UNKNOWN);
}
