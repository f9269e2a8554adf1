import * as m from "#messages";
import { ImportError } from "./importError";

const MEGABYTE = 1024 * 1024;

/** Tables are held in memory whole, and Apple's XML passes through as a stream. Both limits count unpacked bytes. */
const LIMITS = {
  table: { bytes: 100 * MEGABYTE, message: m.import_error_table_too_large },
  appleHealth: { bytes: 2048 * MEGABYTE, message: m.import_error_apple_too_large },
};

export function refuseOversize(bytes: number, kind: keyof typeof LIMITS) {
  if (bytes > LIMITS[kind].bytes) throw new ImportError(LIMITS[kind].message());
}

/** Nearly four years of a reading a minute. Millions of tiny rows fit into the size limit, and would exhaust a phone. */
const MAX_ROWS = 2_000_000;

export function refuseTooManyRows(count: number) {
  if (count > MAX_ROWS) throw new ImportError(m.import_error_too_many_rows());
}

/** A health app's export has a column for each thing that it can measure. */
export const MAX_COLUMNS = 300;

const MAX_SOURCES = 50;

export function refuseTooManySources(count: number) {
  if (count > MAX_SOURCES) throw new ImportError(m.import_error_too_many_sources());
}
