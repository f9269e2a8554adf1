import { getLocale } from "#language";
import * as m from "#messages";
import type { TakenFile, Wanted } from "./import/period";
import type { OnProgress, ReadFile, ReadOptions, ReadResult } from "./import/result";
import type { WorkerReply, WorkerRequest } from "./readFile.worker";

type Outcome = Exclude<ReadResult, ReadFile> | TakenFile;

function unpack({ result }: Extract<WorkerReply, { result: unknown }>): Outcome {
  if (result.status !== "read") return result;
  const { timesMs, valuesMgdl, ...rest } = result;
  return { ...rest, samples: Array.from(timesMs, (atMs, index) => ({ atMs, valueMgdl: valuesMgdl[index]! })) };
}

/** Reads a glucose file in a worker, so that the screen stays responsive. The file stays open there until `close`. */
export function openInWorker(file: Blob) {
  const worker = new Worker(new URL("./readFile.worker.ts", import.meta.url), { type: "module" });
  let latestId = 0;
  return {
    /** A later call takes the place of an unfinished one, which then never settles. */
    read: (options: ReadOptions, wanted: Wanted, onProgress: OnProgress) =>
      new Promise<Outcome>((resolve) => {
        const id = (latestId += 1);
        worker.onmessage = ({ data }: MessageEvent<WorkerReply>) => {
          if (data.id !== id) return;
          if ("result" in data) resolve(unpack(data));
          else onProgress(data.progress);
        };
        worker.onerror = (event) => {
          // Else it would also count as a crash of the page.
          event.preventDefault();
          resolve({ status: "failed", message: m.import_error_not_opened() });
        };
        worker.postMessage({ id, file, options, wanted, locale: getLocale() } satisfies WorkerRequest);
      }),
    close: () => worker.terminate(),
  };
}
