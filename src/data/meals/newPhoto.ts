import { toDataUrl } from "../device/files";
import { shrinkPicture } from "../device/shrinkPicture";

export { pickPicture, type PhotoSource } from "../device/camera";

/** A photo for a meal's form, which holds it until the meal is saved. */
export const newPhoto = async (versions: Blob[]) => ({
  id: crypto.randomUUID(),
  dataUrl: await toDataUrl(await shrinkPicture(versions)),
});
