import { serveFile } from "../device/fileWorker";
import { glucoseFileReader } from "./import/glucoseFile";
import { takePeriod, type TakenFile, type Wanted } from "./import/period";
import type { ReadFile, ReadOptions, ReadResult } from "./import/result";

export interface WorkerRequest {
  options: ReadOptions;
  wanted: Wanted;
}

/** Cloning a million small objects would freeze the screen for seconds. Their numbers are handed over at no cost. */
type PackedFile = Omit<TakenFile, "samples"> & { timesMs: Float64Array; valuesMgdl: Float64Array };

export type WorkerResult = Exclude<ReadResult, ReadFile> | PackedFile;

serveFile<WorkerRequest, WorkerResult>((file) => {
  const read = glucoseFileReader(file);
  return async ({ options, wanted }, onProgress) => {
    const result = await read(options, onProgress);
    if (result.status !== "read") return result;
    const { samples, ...rest } = takePeriod(result, wanted);
    const timesMs = Float64Array.from(samples, ({ atMs }) => atMs);
    const valuesMgdl = Float64Array.from(samples, ({ valueMgdl }) => valueMgdl);
    return { ...rest, timesMs, valuesMgdl };
  };
});
