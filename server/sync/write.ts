import type { Change } from "../../src/data/schema/records";
import { hasRoom, ROW_BYTES } from "../accounts/quota";
import type { Database } from "../database/database";
import type { users } from "../database/tables";
import { tooLarge } from "../http/errors";
import { eraseUnusedPhotos } from "../photos/photoStore";
import { merge } from "./merge";
import { keyOf, locate, readAt, sizeOf, store, type Placed } from "./recordStore";

/** Merging reads the stored copies whole. A phone answers the refusal with smaller batches. */
const MAX_MERGED_BYTES = 16 * 1024 * 1024;

type Stored = Map<string, Awaited<ReturnType<typeof locate>>[number]>;

/** What each record becomes, once each, without those that stay as they are. */
async function newVersions(tx: Database, userId: string, changes: Change[], stored: Stored) {
  // Where neither side has a lineage, the stamps settle it and the stored copy stays unread.
  const edited = new Set(changes.filter(({ lineage }) => lineage).map(keyOf));
  const needed = [...stored.values()].filter((place) => place.hasLineage || edited.has(keyOf(place)));
  if (needed.length > 1 && needed.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) > MAX_MERGED_BYTES)
    throw tooLarge();

  const rivals = new Map((await readAt(tx, userId, needed)).map((rival) => [keyOf(rival), rival]));
  const versions = new Map(rivals);
  for (const change of changes) versions.set(keyOf(change), merge(versions.get(keyOf(change)), change));
  return [...versions]
    .filter(([key, version]) =>
      rivals.has(key) ? version !== rivals.get(key) : version.updatedAt > (stored.get(key)?.updatedAt ?? ""),
    )
    .map(([, version]) => version);
}

/** Stores what wins and has room. `owed` is where the records lie that now differ from what the phone sent. */
export async function write(tx: Database, user: typeof users.$inferSelect, changes: Change[]) {
  const stored: Stored = new Map((await locate(tx, user.id, changes)).map((place) => [keyOf(place), place]));
  const written = new Map<string, Placed & { version: Change }>();
  const keysWithoutRoom = new Set<string>();
  let { position, storedBytes } = user;

  const versions = await newVersions(tx, user.id, changes, stored);
  for (const version of versions) {
    const { kind, id, deleted } = version;
    const [key, sizeBytes] = [keyOf(version), sizeOf(version)];
    const growthBytes = sizeBytes - (stored.get(key)?.sizeBytes ?? -ROW_BYTES);
    if (hasRoom(storedBytes, growthBytes, deleted)) {
      storedBytes += growthBytes;
      written.set(key, { kind, id, version, sizeBytes, position: ++position });
    } else keysWithoutRoom.add(key);
  }
  if (written.size > 0) await store(tx, user.id, [...written.values()]);
  const changesMeal = [...written].some(([key, { kind }]) => kind === "meal" && stored.has(key));
  if (changesMeal) storedBytes -= await eraseUnusedPhotos(tx, user.id);

  const applied = changes.filter((change) => !keysWithoutRoom.has(keyOf(change)));
  const refused = changes.filter((change) => keysWithoutRoom.has(keyOf(change)));
  const owedKeys = new Set(applied.filter((change) => written.get(keyOf(change))?.version !== change).map(keyOf));
  const owed = [...owedKeys].map((key): Placed => written.get(key) ?? stored.get(key)!);
  return { applied, refused, owed, position, storedBytes };
}
