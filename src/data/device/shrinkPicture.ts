import { NotAllowed } from "../schema/notAllowed";
import { NOT_A_PICTURE } from "./camera";

/** Several times what a phone's camera writes. */
const MAX_ORIGINAL_MB = 50;

/**
 * Draws the first readable version of a picture anew, upright and small. Only its pixels carry over, so its location,
 * time and camera are gone. A worker does it, so that the form stays usable meanwhile.
 */
export async function shrinkPicture(versions: Blob[]) {
  const smallEnough = versions.filter(({ size }) => size <= MAX_ORIGINAL_MB * 1e6);
  if (smallEnough.length === 0) {
    throw new NotAllowed(`This picture is larger than ${MAX_ORIGINAL_MB} MB. Choose a smaller one.`);
  }
  const worker = new Worker(new URL("./shrinkPicture.worker.ts", import.meta.url), { type: "module" });
  return new Promise<Blob>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<Blob | null>) =>
      data ? resolve(data) : reject(new NotAllowed(NOT_A_PICTURE));
    worker.onerror = (event) => {
      // Else it would also count as a crash of the page.
      event.preventDefault();
      reject(new Error(event.message));
    };
    worker.postMessage(smallEnough);
  }).finally(() => worker.terminate());
}
