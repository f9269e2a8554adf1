import { toDataUrl } from "../device/files";
import { PHOTO_TYPE } from "../schema/photo";
import type { Database } from "../store/database";
import { session } from "../store/session";
import { api } from "./api";

/** From this phone, or else from the server, after which this phone keeps it. */
export async function loadPhoto(db: Database, id: string) {
  const held = await db.photos.get(id);
  if (held) return held.dataUrl;
  const token = session.get()?.token;
  if (!token) throw new Error("Nobody is signed in.");
  const dataUrl = await toDataUrl(new Blob([await api.photosFor(token).download(id)], { type: PHOTO_TYPE }));
  await db.photos.put({ id, dataUrl, isSent: 1 });
  return dataUrl;
}
