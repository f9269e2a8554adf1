import { pickPicture, type PhotoSource } from "./device/camera";
import { toDataUrl } from "./device/files";
import { shrinkPicture } from "./device/shrinkPicture";

export type { PhotoSource };

/** A photo for a meal's form, which holds it until the meal is saved. Null if the patient backed out. */
export async function newPhoto(source: PhotoSource) {
  const picture = await pickPicture(source);
  return picture && { id: crypto.randomUUID(), dataUrl: await toDataUrl(await shrinkPicture(picture)) };
}
