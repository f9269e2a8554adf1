import * as m from "#messages";
import { Camera, type MediaResult } from "@capacitor/camera";
import { NotAllowed } from "../schema/notAllowed";

export type PhotoSource = "camera" | "gallery";

/** On the web the plugin has no code for this, only the message. */
const CANCELLED = ["OS-PLUG-CAMR-0006", "OS-PLUG-CAMR-0020", "User cancelled photos app"];

const FAILURES: Record<string, () => string> = {
  "OS-PLUG-CAMR-0003": m.camera_not_allowed,
  "OS-PLUG-CAMR-0005": m.camera_gallery_not_allowed,
  "OS-PLUG-CAMR-0007": m.camera_missing,
};

// In a browser, `webUseInput` opens the phone's own camera app, which asks for permission itself and can be used with
// a screen reader.
const open = async (source: PhotoSource): Promise<MediaResult | undefined> =>
  source === "camera"
    ? Camera.takePhoto({ webUseInput: true, saveToGallery: false })
    : (await Camera.chooseFromGallery({ limit: 1 })).results[0];

/** The plugin's file holds the place of the photo, and would outlast the meal and the account. Android names a bare path. */
async function removeOriginal(uri: string) {
  const { Filesystem } = await import("@capacitor/filesystem");
  await Filesystem.deleteFile({ path: new URL(uri, "file://").href });
}

const read = async (url: string) => (await fetch(url)).blob();

/**
 * The picture at its full size and with all its metadata, or null if the patient backed out. On a phone the plugin's
 * preview follows it, a JPEG of about 1,080 px: the gallery hands over HEIC and raw files, which a web view may not read.
 */
export async function pickPicture(source: PhotoSource) {
  const picked = await open(source).catch((error: Error & { code?: string }) => {
    const reason = error.code ?? error.message;
    if (CANCELLED.includes(reason)) return null;
    throw FAILURES[reason] ? new NotAllowed(FAILURES[reason]()) : error;
  });
  if (picked === null) return null;
  // The web's gallery leaves out a chosen file that is no image.
  if (!picked?.webPath) throw new NotAllowed(m.camera_not_a_picture());
  const picture = await read(picked.webPath);
  URL.revokeObjectURL(picked.webPath);
  // A picture from the gallery may be the patient's own file. And a file that stays must not cost her the photo.
  if (source === "camera" && picked.uri) await removeOriginal(picked.uri).catch(() => undefined);
  return picked.uri && picked.thumbnail
    ? [picture, await read(`data:image/jpeg;base64,${picked.thumbnail}`)]
    : [picture];
}
