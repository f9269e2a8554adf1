import { setLocale, type Locale } from "#language";
import { glucoseFileReader } from "./import/glucoseFile";
import { takePeriod, type TakenFile, type Wanted } from "./import/period";
import type { ReadFile, ReadOptions, ReadResult } from "./import/result";

export interface WorkerRequest {
  id: number;
  file: Blob;
  options: ReadOptions;
  wanted: Wanted;
  /** The page's language, in which causes and skipped rows are worded. */
  locale: Locale;
}

/** Cloning a million small objects would freeze the screen for seconds. Their numbers are handed over at no cost. */
type PackedFile = Omit<TakenFile, "samples"> & { timesMs: Float64Array; valuesMgdl: Float64Array };

export type WorkerReply = { id: number } & (
  { progress: number } | { result: Exclude<ReadResult, ReadFile> | PackedFile }
);

const reply = (message: WorkerReply, transfer: Transferable[] = []) => postMessage(message, { transfer });

/** A worker serves one file. */
let read: ReturnType<typeof glucoseFileReader> | undefined;

async function answer({ id, file, options, wanted, locale }: WorkerRequest) {
  await setLocale(locale, { reload: false });
  let reportedPercent = 0;
  const result = await (read ??= glucoseFileReader(file))(options, (progress) => {
    const percent = Math.floor(progress * 100);
    if (percent > reportedPercent) reply({ id, progress });
    reportedPercent = percent;
  });
  if (result.status !== "read") return reply({ id, result });
  const { samples, ...rest } = takePeriod(result, wanted);
  const timesMs = Float64Array.from(samples, ({ atMs }) => atMs);
  const valuesMgdl = Float64Array.from(samples, ({ valueMgdl }) => valueMgdl);
  reply({ id, result: { ...rest, timesMs, valuesMgdl } }, [timesMs.buffer, valuesMgdl.buffer]);
}

// A rejected promise alone would not reach the page's `onerror`.
onmessage = ({ data }: MessageEvent<WorkerRequest>) => answer(data).catch(reportError);
