import { currentDb } from "../store/session";
import { catchUp, syncNow } from "../sync/schedule";
import { previewCopy, saveCopy, type CopyPreview, type OnProgress } from "./mergeCopy";

export async function previewReadBack(file: File, onProgress: OnProgress) {
  const db = currentDb();
  // So that the counts take in what other phones have added. Offline, the server settles that later.
  await catchUp();
  await db.requireSince("");
  return previewCopy(db, file, onProgress);
}

export async function readBack(preview: CopyPreview, carriesOn: boolean, onProgress: OnProgress) {
  const db = currentDb();
  // Sync waits, as it would compete for the database.
  await navigator.locks.request(db.name, () => saveCopy(db, preview, carriesOn, onProgress));
  void syncNow();
}
