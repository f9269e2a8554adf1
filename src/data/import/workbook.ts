import { zipSync } from "fflate";
import readWorkbook, { type CellValue } from "read-excel-file/universal";
import { toInstant } from "../time/calendar";
import { refuseTooManyRows, refuseTooManySources } from "./limits";
import { Refusal } from "./refusal";
import type { Rows } from "./rows";

const MAX_CELLS = 20_000_000;
const TOO_LONG = "This workbook is too long to open here. Export a shorter period, or save it as CSV.";
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]{1,3})(\d+)"[^<>]*(?<!\/)>/g;

/** The library fills every gap, so one stray cell far out would cost gigabytes. */
function refuseVastSheet(xml: Uint8Array) {
  let [rows, columns] = [0, 0];
  for (const [, letters = "", row] of new TextDecoder().decode(xml).matchAll(FILLED_CELL)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(
      columns,
      [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  refuseTooManyRows(rows);
  if (rows * columns > MAX_CELLS)
    throw new Refusal(
      "This workbook has too many cells. Copy the times and readings to a new one, or save them as CSV.",
    );
}

/** A workbook's times have no zone. The library gives them as UTC, and some a millisecond short. */
function textOf(cell: CellValue | null) {
  if (!(cell instanceof Date)) return String(cell ?? "");
  if (Number.isNaN(cell.getTime())) return "#VALUE!";
  const clock = toInstant(Math.round(cell.getTime() / 1000) * 1000).slice(0, 19);
  // A time of day alone falls on the day from which spreadsheets count.
  return cell.getUTCFullYear() <= 1904 ? clock.slice(11) : clock.replace("T", " ");
}

/** Takes the XML files of an unpacked .xlsx file. */
export async function sheetsOf(files: Record<string, Uint8Array>) {
  for (const [path, xml] of Object.entries(files)) if (/sheet[^/]*\.xml$/i.test(path)) refuseVastSheet(xml);
  // The library inflates a large sheet in a worker made from a blob, which the content security policy forbids.
  const stored = zipSync(files, { level: 0 });
  const sheets = await readWorkbook(stored.buffer).catch((cause: unknown) => {
    // The library goes one call deeper every few milliseconds, so a sheet that takes long enough overflows the stack.
    if (cause instanceof RangeError) throw new Refusal(TOO_LONG, { cause });
    throw new Refusal("This workbook is damaged. Export it again, or save it as CSV.", { cause });
  });
  refuseTooManySources(sheets.length);
  return sheets.map(({ sheet, data }) => {
    const rows: Rows = {
      count: data.length,
      textAt: (index) => (data[index] ?? []).map(textOf).join(),
      at(index) {
        const cells = (data[index] ?? []).map(textOf);
        return { line: index + 1, cells, width: cells.length };
      },
    };
    return { name: sheet, rows };
  });
}
