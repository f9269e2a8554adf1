import type { Database } from "../store/database";
import { namedPhotoIds } from "../store/photos";
import { ApiError } from "../sync/apiError";
import { loadPhoto } from "../sync/loadPhoto";

/**
 * The elements of the JSON export's `photos`, each as a blob, which the browser keeps outside the page's memory. A photo
 * that cannot be fetched is left out and counted: being offline must not keep a patient from the rest of their data.
 */
export async function photoParts(db: Database) {
  const parts: Blob[] = [];
  const ids = new Set(await namedPhotoIds(db));
  let isReachable = true;
  for (const id of ids) {
    if (!isReachable && !(await db.photos.get(id))) continue;
    try {
      const photo = JSON.stringify({ id, dataUrl: await loadPhoto(db, id) });
      parts.push(new Blob([parts.length === 0 ? "\n" : ",\n", photo]));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      isReachable = !error.isPassing;
    }
  }
  return { parts, leftOutCount: ids.size - parts.length };
}
