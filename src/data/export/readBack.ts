import { currentDb } from "../store/session";
import { catchUp, syncNow } from "../sync/schedule";
import { previewCopy, saveCopy, type CopyPreview, type OnProgress } from "./mergeCopy";

/** About a pixel of the bar. Drawing it again for each of a file's thousands of pieces costs time and memory. */
const PROGRESS_STEP = 1 / 300;

function inSteps(onProgress: OnProgress): OnProgress {
  let told = 0;
  return (fraction) => {
    if (fraction >= told + PROGRESS_STEP) onProgress((told = fraction));
  };
}

export async function previewReadBack(file: File, onProgress: OnProgress) {
  const db = currentDb();
  // So that the counts take in what other phones have added. Offline, the server settles that later.
  await catchUp();
  await db.requireSince("");
  return previewCopy(db, file, inSteps(onProgress));
}

export async function readBack(preview: CopyPreview, carriesOn: boolean, onProgress: OnProgress) {
  const db = currentDb();
  // Sync waits, as it would compete for the database.
  await navigator.locks.request(db.name, () => saveCopy(db, preview, carriesOn, inSteps(onProgress)));
  void syncNow();
}
