import type { Database } from "../store/database";
import { namedPhotoIds } from "../store/photos";
import { ApiError } from "../sync/apiError";
import { loadPhoto } from "../sync/loadPhoto";

const RETRY_MS = 5000;
/** The server counts requests by the minute. */
const LONGEST_WAIT_MS = 90_000;

/** Some years of photos are more requests than the server takes in a minute. */
async function loadInTurn(db: Database, id: string, waitedMs = 0): Promise<string> {
  try {
    return await loadPhoto(db, id);
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 429 || waitedMs >= LONGEST_WAIT_MS) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    return loadInTurn(db, id, waitedMs + RETRY_MS);
  }
}

export type PhotoProgress = (progress: { done: number; total: number }) => void;

/**
 * The elements of the JSON export's `photos`, each as a blob, which the browser keeps outside the page's memory. A photo
 * that cannot be fetched is left out and counted.
 */
export async function photoParts(db: Database, onPhoto: PhotoProgress) {
  const parts: Blob[] = [];
  const ids = new Set(await namedPhotoIds(db));
  let isReachable = true;
  for (const id of ids) {
    if (!isReachable && !(await db.photos.get(id))) continue;
    try {
      const photo = JSON.stringify({ id, dataUrl: await loadInTurn(db, id) });
      parts.push(new Blob([parts.length === 0 ? "\n" : ",\n", photo]));
      onPhoto({ done: parts.length, total: ids.size });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      isReachable = !error.isPassing;
    }
  }
  return { parts, leftOutCount: ids.size - parts.length };
}
