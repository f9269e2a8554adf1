import type { ReadOptions, ReadResult } from "../import/result";
import type { WorkerReply } from "./readFile.worker";

/** Reads a glucose file in a worker, so that the screen stays responsive. */
export function readFile(file: Blob, options: ReadOptions, onProgress: (fraction: number) => void) {
  const worker = new Worker(new URL("./readFile.worker.ts", import.meta.url), { type: "module" });
  return new Promise<ReadResult>((resolve) => {
    worker.onmessage = ({ data }: MessageEvent<WorkerReply>) =>
      "result" in data ? resolve(data.result) : onProgress(data.progress);
    worker.onerror = () =>
      resolve({
        status: "refused",
        message: "This file could not be opened. Save it to this phone, then pick it again.",
      });
    worker.postMessage({ file, options });
  }).finally(() => worker.terminate());
}
