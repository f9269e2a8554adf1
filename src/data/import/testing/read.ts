import { readExport } from "../readExport";
import type { ReadOptions } from "../result";

export const HEADER = "time,glucose (mg/dL)";

export const attempt = (lines: string | string[], options: Partial<ReadOptions> = {}) =>
  readExport([lines].flat().join("\n"), { zone: "UTC", ...options });

export function read(lines: string | string[], options: Partial<ReadOptions> = {}) {
  const result = attempt(lines, options);
  if (result.status !== "read") throw new Error(`${result.status}: ${result.message}`);
  return result;
}

/** Each reading as `2026-03-13T08:00 95`: UTC, and mg/dL to one decimal. */
export const readings = (lines: string | string[], options: Partial<ReadOptions> = {}) =>
  read(lines, options).samples.map(
    ({ atMs, valueMgdl }) => `${new Date(atMs).toISOString().slice(0, 16)} ${Number(valueMgdl.toFixed(1))}`,
  );

export function refusal(lines: string | string[], options: Partial<ReadOptions> = {}) {
  const result = attempt(lines, options);
  if (result.status !== "refused") throw new Error(`Not refused, but ${result.status}.`);
  return result.message;
}
