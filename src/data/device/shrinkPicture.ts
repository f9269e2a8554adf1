import * as m from "#messages";
import { NotAllowed } from "../schema/notAllowed";

/** Several times what a phone's camera writes. */
const MAX_ORIGINAL_MB = 50;

/**
 * Draws the first readable version of a picture anew, upright and small. Only its pixels carry over, so its location,
 * time and camera are gone. A worker does it, so that the form stays usable meanwhile.
 */
export async function shrinkPicture(versions: Blob[]) {
  const smallEnough = versions.filter(({ size }) => size <= MAX_ORIGINAL_MB * 1e6);
  if (smallEnough.length === 0) {
    throw new NotAllowed(m.camera_picture_too_large({ megabytes: MAX_ORIGINAL_MB }));
  }
  const worker = new Worker(new URL("./shrinkPicture.worker.ts", import.meta.url), { type: "module" });
  return new Promise<Blob>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<Blob | null>) =>
      data ? resolve(data) : reject(new NotAllowed(m.camera_not_a_picture()));
    worker.onerror = (event) => {
      // Else it would also count as a crash of the page.
      event.preventDefault();
      reject(new Error(event.message));
    };
    worker.postMessage(smallEnough);
  }).finally(() => worker.terminate());
}
