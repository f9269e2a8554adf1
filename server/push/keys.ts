import { generateVAPIDKeys, type VapidKeys } from "web-push";
import type { Database } from "../database/database";
import { pushKeys } from "../database/tables";

/** Makes the keys if there are none. Of servers that start at once, the first one's stand. */
export async function loadPushKeys(db: Database): Promise<VapidKeys> {
  const [keys] = await db.select().from(pushKeys);
  if (keys) return keys;
  await db.insert(pushKeys).values(generateVAPIDKeys()).onConflictDoNothing();
  return loadPushKeys(db);
}
