const MAX_MEGABYTES = 5;

/** Why a file of this size is refused, or null. Ask before reading the file. */
export function sizeRefusal(bytes: number): string | null {
  return bytes > MAX_MEGABYTES * 1024 * 1024
    ? `This file is larger than ${MAX_MEGABYTES} MB. Export a shorter period, or delete older rows in a spreadsheet program and save it as CSV.`
    : null;
}
