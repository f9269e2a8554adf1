// The two ends of a worker that reads one file, so that the screen stays responsive.
import { getLocale, type Locale } from "#language";
import * as m from "#messages";
import { region, setLanguage } from "../format/locale";
import type { Failure, OnProgress } from "../tables/result";

interface Call<Request> {
  id: number;
  file: Blob;
  request: Request;
  /** The page's language, in which causes and skipped rows are worded. */
  language: Locale;
  region: string | undefined;
}

type Reply<Result> = { id: number } & ({ progress: number } | { result: Result });

/** The page's end. The file stays open in the worker until `close`. */
export function openInWorker<Request, Result>(worker: Worker, file: Blob) {
  let latestId = 0;
  return {
    /** A later call takes the place of an unfinished one, which then never settles. */
    read: (request: Request, onProgress: OnProgress) =>
      new Promise<Result | Failure>((resolve) => {
        const id = (latestId += 1);
        worker.onmessage = ({ data }: MessageEvent<Reply<Result>>) => {
          if (data.id !== id) return;
          if ("result" in data) resolve(data.result);
          else onProgress(data.progress);
        };
        worker.onerror = (event) => {
          // Else it would also count as a crash of the page.
          event.preventDefault();
          resolve({ status: "failed", message: m.import_error_not_opened() });
        };
        worker.postMessage({ id, file, request, language: getLocale(), region: region() } satisfies Call<Request>);
      }),
    close: () => worker.terminate(),
  };
}

/** The worker's end. A result's typed arrays are handed over, not copied. */
export function serveFile<Request, Result extends object>(
  open: (file: Blob) => (request: Request, onProgress: OnProgress) => Promise<Result>,
) {
  const reply = (message: Reply<Result>, transfer: Transferable[] = []) => postMessage(message, { transfer });
  let read: ReturnType<typeof open> | undefined;

  async function answer({ id, file, request, language, region }: Call<Request>) {
    setLanguage(language, region);
    let reportedPercent = 0;
    const result = await (read ??= open(file))(request, (progress) => {
      const percent = Math.floor(progress * 100);
      if (percent > reportedPercent) reply({ id, progress });
      reportedPercent = percent;
    });
    const buffers = Object.values(result).flatMap((value) => (ArrayBuffer.isView(value) ? value.buffer : []));
    reply({ id, result }, buffers);
  }

  // A rejected promise alone would not reach the page's `onerror`.
  onmessage = ({ data }: MessageEvent<Call<Request>>) => answer(data).catch(reportError);
}
