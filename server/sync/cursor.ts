import { and, eq } from "drizzle-orm";
import { CURSOR_UNKNOWN } from "../../src/data/schema/protocol";
import type { Database } from "../database/database";
import { checkpoints, type users } from "../database/tables";
import { ApiError } from "../http/errors";

/** The cursor of a user without any write. It vouches for nothing, so no restore can make it false. */
const START = "0";

const CURSOR_FORM = /^(\d{1,15})\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

/**
 * The position says how far the phone has read, and the checkpoint which writes the server held at that time.
 * A position alone would not show lost writes: after a restore, another phone can push the counter past it again.
 */
export const toCursor = (position: number, checkpoint: string | null) =>
  checkpoint ? `${position}.${checkpoint}` : START;

/** The cursor's position, provided that the server still holds every write that the cursor vouches for. */
export async function positionOf(tx: Database, user: typeof users.$inferSelect, cursor: string | null) {
  if (cursor === null || cursor === START) return 0;

  const [, position, checkpoint] = CURSOR_FORM.exec(cursor) ?? [];
  const isHeld = async (id: string) =>
    id === user.checkpoint ||
    (await tx.$count(checkpoints, and(eq(checkpoints.userId, user.id), eq(checkpoints.id, id)))) > 0;

  if (checkpoint && Number(position) <= user.position && (await isHeld(checkpoint))) return Number(position);
  throw new ApiError(409, CURSOR_UNKNOWN, "The server needs your diary again. The app will send it.");
}
