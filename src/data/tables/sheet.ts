import { DAY_MS, toInstant } from "../time/calendar";
import type { PackedFile } from "./archive";
import { MAX_COLUMNS } from "./limits";
import type { Rows } from "./rows";
import { readXml } from "./xml";

/** What the sheets of a workbook share. */
export interface Workbook {
  strings: string[];
  /** By the index of a cell's style. */
  isDateStyle: boolean[];
  /** The day from which its dates are counted. */
  dayZeroMs: number;
  maxCellLength: number;
  onRow(): void;
  onChunk: (bytes: number) => void;
}

const LAST_DAY_COUNT = 110_000;

/** A workbook's times have no zone. They are counts of days, and a time of day alone falls on day zero. */
function dateText(days: number, dayZeroMs: number) {
  if (!(days >= 0 && days < LAST_DAY_COUNT)) return "#VALUE!";
  const instant = toInstant(dayZeroMs + Math.round((days * DAY_MS) / 1000) * 1000);
  const [date, clock] = [instant.slice(0, 10), instant.slice(11, 19)];
  return days < 1 ? clock : [date, clock].join(" ");
}

function cellText(written: string, type: string, style: number, { strings, isDateStyle, dayZeroMs }: Workbook) {
  if (type === "s") return strings[Number(written)] ?? "";
  if (type === "b") return String(written === "1");
  if (type !== "n") return written;
  // Programs write 5.1 as 5.0999999999999996.
  return isDateStyle[style] ? dateText(Number(written), dayZeroMs) : String(Number(written));
}

/** Of an address such as AB12, counted from 0. */
function columnOf(address: string) {
  let number = 0;
  for (let at = 0; address.charCodeAt(at) >= 65; at += 1) number = number * 26 + address.charCodeAt(at) - 64;
  return number - 1;
}

/** Holds the filled cells alone, so that a far address costs no more than a near one. Empty rows count as one. */
export async function readSheet(file: PackedFile, workbook: Workbook): Promise<Rows> {
  const texts: string[] = [];
  const columns: number[] = [];
  const lines: number[] = [];
  const firstCells: number[] = [];
  let [line, column, type, style, written] = [0, -1, "n", 0, ""];

  function addRow(rowLine: number) {
    workbook.onRow();
    lines.push(rowLine);
    firstCells.push(texts.length);
  }

  function addCell() {
    const lastLine = lines.at(-1) ?? 0;
    if (line > lastLine + 1) addRow(line - 1);
    if (line !== lastLine) addRow(line);
    texts.push(cellText(written, type, style, workbook));
    columns.push(column);
  }

  await readXml(
    file,
    {
      open(tag, attributes) {
        if (tag === "row") [line, column] = [Number(attributes().r) || line + 1, -1];
        if (tag !== "c") return;
        const { r: address, t = "n", s = 0 } = attributes();
        [column, type, style, written] = [address ? columnOf(address) : column + 1, t, Number(s), ""];
      },
      text(text, path) {
        if (path.at(-1) === "v" || isShownText(path)) written = (written + text).slice(0, workbook.maxCellLength);
      },
      close(tag) {
        if (tag === "c" && written && column >= 0 && column < MAX_COLUMNS) addCell();
      },
    },
    workbook.onChunk,
  );

  const textsOf = (index: number) => texts.slice(firstCells[index], firstCells[index + 1]);
  return {
    count: lines.length,
    textAt: (index) => textsOf(index).join(),
    at(index) {
      const cells: string[] = [];
      textsOf(index).forEach((text, place) => {
        const at = columns[(firstCells[index] ?? 0) + place] ?? 0;
        while (cells.length < at) cells.push("");
        cells[at] = text;
      });
      return { line: lines[index] ?? 0, cells, width: cells.length };
    },
  };
}

/** Japanese workbooks keep a text's pronunciation beside it. */
export const isShownText = (path: string[]) => path.at(-1) === "t" && path.at(-2) !== "rPh";
