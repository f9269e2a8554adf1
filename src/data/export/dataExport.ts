import { readClock } from "../clock";
import { shareFile } from "../device/files";
import { currentDb, session } from "../store/session";
import { catchUp } from "../sync/schedule";
import { loadEverything, type Everything } from "./everything";
import { jsonParts } from "./json";
import { photoParts, type PhotoProgress } from "./photos";

/** Resolves to what the file may lack: being offline must not keep a patient from the data that this phone has. */
export async function exportData(format: "json" | "csv", onPhoto: PhotoProgress) {
  const db = currentDb();
  const isCaughtUp = await catchUp();
  const { nowMs, zone, today } = readClock();
  // Or the photos of meals that arrive meanwhile would be missing.
  await db.requireSince("");
  const read = (write: (all: Everything) => Promise<BlobPart[]>) =>
    db.consistently(async () => write(await loadEverything(db, session.get()?.email ?? null, nowMs)));
  const share = (parts: BlobPart[], type: string) =>
    shareFile(new File(parts, `migraine-diary-${today}.${format}`, { type }));

  if (format === "csv") {
    const { csvParts } = await import("./csv");
    await share(await read((all) => csvParts(db, all, zone)), "text/csv");
    return { isCaughtUp, missingPhotoCount: 0 };
  }
  const photos = await photoParts(db, onPhoto);
  await share(await read((all) => jsonParts(db, all, photos.parts)), "application/json");
  return { isCaughtUp, missingPhotoCount: photos.leftOutCount };
}
