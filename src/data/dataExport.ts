import { readClock } from "./clock";
import { shareFile } from "./device/files";
import { loadEverything, type Everything } from "./export/everything";
import { jsonParts } from "./export/json";
import { photoParts } from "./export/photos";
import { currentDb, session } from "./store/session";

/** Resolves to the number of photos that could not be fetched for a complete copy. */
export async function exportData(format: "json" | "csv") {
  const { nowMs, zone, today } = readClock();
  const db = currentDb();
  // Or the photos of meals that arrive meanwhile would be missing.
  await db.requireSince("");
  const read = (write: (all: Everything) => Promise<BlobPart[]>) =>
    db.consistently(async () => write(await loadEverything(db, session.get()?.email ?? null, nowMs)));
  const share = (parts: BlobPart[], type: string) =>
    shareFile(new File(parts, `migraine-diary-${today}.${format}`, { type }));

  if (format === "csv") {
    const { csvParts } = await import("./export/csv");
    await share(await read((all) => csvParts(db, all, zone)), "text/csv");
    return 0;
  }
  const photos = await photoParts(db);
  await share(await read((all) => jsonParts(db, all, photos.parts)), "application/json");
  return photos.leftOutCount;
}
