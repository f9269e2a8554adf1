import { errorReply, type ErrorReply } from "../../src/data/schema/errors";
import { isImportedReadingId } from "../../src/data/schema/ids";
import { rulesOf } from "../../src/data/schema/kinds";
import type { Change } from "../../src/data/schema/records";
import { ACCOUNT_FULL, hasRoom, ROW_BYTES } from "../accounts/quota";
import type { Database } from "../database/database";
import type { users } from "../database/tables";
import { tooLarge } from "../http/errors";
import type { WillRead } from "../http/workload";
import { setUnusedPhotosAside } from "../photos/photoStore";
import { merge } from "./merge";
import { keyOf, locate, readAt, sizeOf, store, type Placed } from "./recordStore";
import { printsSeenBy, trailAfter, type Sender, type Trail } from "./trail";

/** Merging reads the stored copies whole. A phone answers the refusal with smaller batches. */
const MAX_MERGED_BYTES = 16 * 1024 * 1024;

/** Merging compares each element of a list, or line of a note, with each other. This many take a fraction of a second. */
const MAX_COMPARISONS = 1_000_000;

const TOO_MUCH_TO_MERGE = errorReply("invalid_record", { cause: "too_long_to_merge" });

type Place = Awaited<ReturnType<typeof locate>>[number];

/** It never changes, and a file must not revive one that was deleted. So its stamp alone decides. */
const isImportedReading = ({ kind, id }: Change) => kind === "reading" && isImportedReadingId(id);

const trailOf = (place: Place | undefined): Trail => (place ? (place.trail ?? [{ position: place.position }]) : []);

/** The stored copies that the changes meet, but for those where the stamps settle it. */
async function readRivals(
  tx: Database,
  userId: string,
  changes: Change[],
  stored: Map<string, Place>,
  willRead: WillRead,
) {
  const mayChange = (change: Change, place: Place) =>
    change.lineage || place.hasLineage || (!isImportedReading(change) && change.updatedAt > place.updatedAt);
  const needed = new Set<Place>();
  for (const change of changes) {
    const place = stored.get(keyOf(change));
    if (place && mayChange(change, place)) needed.add(place);
  }
  if (needed.size > 1 && [...needed].reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) > MAX_MERGED_BYTES)
    throw tooLarge();
  willRead([...needed]);
  return new Map((await readAt(tx, userId, [...needed])).map((rival) => [keyOf(rival), rival]));
}

function elementCount({ kind, data }: Change) {
  const { lists = {}, notes = [] } = rulesOf(kind);
  const fields = (data ?? {}) as Record<string, unknown[] | string | null | undefined>;
  return [...Object.keys(lists), ...notes]
    .map((field) => fields[field] ?? [])
    .reduce((sum, value) => sum + (typeof value === "string" ? value.split("\n") : value).length, 0);
}

/** What each record becomes, without those that stay as they are, and why some changes cannot be taken. */
function mergeAll(changes: Change[], stored: Map<string, Place>, rivals: Map<string, Change>, sender: Sender) {
  const outcomes = new Map<string, { version: Change; replaced?: Change; writer?: string }>();
  const refusals = new Map<string, ErrorReply>();
  let comparisons = 0;
  for (const change of changes) {
    const key = keyOf(change);
    const [place, replaced] = [stored.get(key), rivals.get(key)];
    if (place && !replaced && change.updatedAt <= place.updatedAt) continue;

    const goesByCursor = !change.lineage && !isImportedReading(change);
    const seenPrints = goesByCursor ? printsSeenBy(sender, trailOf(place)) : null;
    const current = outcomes.get(key)?.version ?? replaced;
    if (current) comparisons += (elementCount(current) + elementCount(change)) ** 2;
    if (comparisons > MAX_COMPARISONS && changes.length > 1) throw tooLarge();
    const version = merge(current, change, seenPrints);
    const writer = goesByCursor && !seenPrints ? sender.writer : undefined;
    if (!version) refusals.set(key, TOO_MUCH_TO_MERGE);
    else if (version !== current) outcomes.set(key, { version, replaced, writer });
  }
  for (const key of refusals.keys()) outcomes.delete(key);
  return { outcomes, refusals };
}

/** Stores what wins and has room. `owed` is where the records lie that now differ from what the phone sent. */
export async function write(
  tx: Database,
  user: typeof users.$inferSelect,
  changes: Change[],
  sender: Sender,
  willRead: WillRead,
) {
  const stored = new Map((await locate(tx, user.id, changes)).map((place) => [keyOf(place), place]));
  const rivals = await readRivals(tx, user.id, changes, stored, willRead);
  const { outcomes, refusals } = mergeAll(changes, stored, rivals, sender);
  const written = new Map<string, Placed & { version: Change; trail: Trail | null }>();
  let { position, storedBytes } = user;

  for (const [key, { version, replaced, writer }] of outcomes) {
    const place = stored.get(key);
    const { kind, id, deleted } = version;
    const sizeBytes = sizeOf(version);
    const growthBytes = sizeBytes - (place?.sizeBytes ?? -ROW_BYTES);
    if (!hasRoom(storedBytes, growthBytes, deleted)) {
      refusals.set(key, ACCOUNT_FULL);
      continue;
    }
    storedBytes += growthBytes;
    position += 1;
    const trail = trailAfter(trailOf(place), replaced, { position, writer, deleted });
    written.set(key, { kind, id, version, sizeBytes, position, trail });
  }
  if (written.size > 0) await store(tx, user.id, [...written.values()]);
  const changesMeal = [...written].some(([key, { kind }]) => kind === "meal" && stored.has(key));
  if (changesMeal) storedBytes += await setUnusedPhotosAside(tx, user.id);

  const applied = changes.filter((change) => !refusals.has(keyOf(change)));
  const rejected = changes.flatMap(({ kind, id }) => {
    const refusal = refusals.get(keyOf({ kind, id }));
    return refusal ? [{ kind, id, ...refusal }] : [];
  });
  const owedKeys = new Set(applied.filter((change) => written.get(keyOf(change))?.version !== change).map(keyOf));
  const owed = [...owedKeys].map((key): Placed => written.get(key) ?? stored.get(key)!);
  return { applied, rejected, owed, position, storedBytes };
}
