import { toFailure } from "../../../tables/importError";
import { rowsOfText } from "../../../tables/text";
import { glucoseFileReader } from "../glucoseFile";
import { readTable } from "../readTable";
import type { ReadOptions, ReadResult } from "../result";
import { pickSource } from "../sources";

export const HEADER = "time,glucose (mg/dL)";

export function attempt(lines: string | string[], options: Partial<ReadOptions> = {}): ReadResult {
  try {
    return pickSource(readTable(rowsOfText([lines].flat().join("\n")), { zone: "UTC", ...options }), options.source);
  } catch (error) {
    return toFailure(error);
  }
}

export const attemptFile = async (content: BlobPart | Promise<BlobPart>, options: Partial<ReadOptions> = {}) =>
  glucoseFileReader(new Blob([await content]))({ zone: "UTC", ...options });

function asRead(result: ReadResult) {
  if (result.status !== "read") throw new Error(`${result.status}: ${result.message}`);
  return result;
}

export const read = (lines: string | string[], options: Partial<ReadOptions> = {}) => asRead(attempt(lines, options));

/** Each reading as `2026-03-13T08:00 95`: UTC, and mg/dL to one decimal. */
export const readingsOf = (result: ReadResult) =>
  asRead(result).samples.map(
    ({ atMs, valueMgdl }) => `${new Date(atMs).toISOString().slice(0, 16)} ${Number(valueMgdl.toFixed(1))}`,
  );

export const readings = (lines: string | string[], options: Partial<ReadOptions> = {}) =>
  readingsOf(attempt(lines, options));

export function failure(lines: string | string[], options: Partial<ReadOptions> = {}) {
  const result = attempt(lines, options);
  if (result.status !== "failed") throw new Error(`It did not fail, but is ${result.status}.`);
  return result.message;
}
