import Papa from "papaparse";

export interface Row {
  line: number;
  cells: string[];
}

export interface Rows {
  /** Without the empty lines. */
  rows: Row[];
  emptyLines: number;
}

const ROWS_PER_PROGRESS = 2000;

export function cellAt(cells: string[], column: number) {
  const cell = cells[column]?.trim() ?? "";
  // Quotes stay in a cell if a space precedes them, or the = that stops a spreadsheet from converting it.
  return cell.endsWith('"') ? cell.replace(/^=?"(.*)"$/, "$1").trim() : cell;
}

/** Whether a third of a column's filled cells pass the test. That leaves room for many bad rows. */
export function columnHolds(examples: string[][], column: number, test: (cell: string) => unknown) {
  const filled = examples.map((cells) => cellAt(cells, column)).filter(Boolean);
  return filled.length > 0 && filled.filter((cell) => test(cell)).length >= filled.length / 3;
}

/** Whether an unsplit line has a date, a time and a separator. */
export function looksLikeRow(line: string) {
  const start = line.slice(0, 200);
  return /[,;\t|]/.test(start) && /\d[-/.]\d+[-/.]\d.*\d:\d\d/.test(start);
}

/** Splits text whose lines end in `\n`. */
export function splitRows(text: string, delimiter: string, onProgress?: (fraction: number) => void): Rows {
  const config = { delimiter, newline: "\n" } as const;
  const splitLine = (line: string) =>
    line.includes('"') ? (Papa.parse<string[]>(line, config).data[0] ?? []) : line.split(delimiter);

  const rows: Row[] = [];
  let emptyLines = 0;
  let line = 1;
  let start = 0;

  function add(cells: string[]) {
    const [first = ""] = cells;
    if (cells.length > 1) rows.push({ line, cells });
    // A spreadsheet that expects another separator takes a whole row for one cell, and saves it in quotes.
    else if (first) rows.push({ line, cells: splitLine(first) });
    else emptyLines += 1;
    line += 1;
  }

  Papa.parse<string[]>(text, {
    ...config,
    // The fast mode first splits the whole text into lines, and is slower for it.
    fastMode: false,
    step({ data, errors, meta }) {
      if (start === text.length) return;
      const lines = text.slice(start, text[meta.cursor - 1] === "\n" ? meta.cursor - 1 : meta.cursor).split("\n");
      start = meta.cursor;
      // A stray quote swallows the rows up to the next quote. Taken line by line, none is lost.
      if (lines.length > 1 && (errors.length > 0 || lines.slice(1).some(looksLikeRow))) {
        for (const swallowed of lines) add(splitLine(swallowed));
      } else {
        add(data);
        line += lines.length - 1;
      }
      if ((rows.length + emptyLines) % ROWS_PER_PROGRESS === 0) onProgress?.(start / text.length);
    },
  });
  return { rows, emptyLines };
}
