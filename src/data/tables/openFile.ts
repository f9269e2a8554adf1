import { legacyHookDecode } from "@exodus/bytes/encoding-browser.js";
import { contentsOf, nameOf, type PackedFile } from "./archive";
import { refuseOversize } from "./limits";
import { isAppleHealth, refuseOtherFormats } from "./otherFormats";
import type { OnProgress } from "./result";
import type { Rows } from "./rows";
import { rowsOfText } from "./text";
import { sheetsOf } from "./workbook";

/** A sheet, a packed file or a whole file. Asking for its rows throws if a packed file is no table after all. */
interface NamedTable {
  name: string;
  rows(): Rows;
}

export type Stream = Pick<PackedFile, "size" | "streamTo">;

type Opened = { kind: "tables"; tables: NamedTable[] } | { kind: "appleHealth"; file: Stream };

interface Sought {
  /** If some files of an archive have such a name, the others are passed over. */
  fileName: RegExp;
  /** Many cells of a workbook can point to one long text, so no more of it is kept. */
  maxCellLength: number;
}

const START_BYTES = 8192;
// eslint-disable-next-line no-control-regex -- A signature holds control characters.
const ZIP_START = /^PK(\x03\x04|\x05\x06)/;
/** The shares of the time that it takes to open a file, before its rows are read. */
const OPENING_SHARES = { text: 0.1, unpacking: 0.2, workbook: 0.8 };

/** As a browser's FileReader does it: by the byte-order mark, else as UTF-8. */
const decode = (bytes: Uint8Array) => legacyHookDecode(bytes, "utf-8");

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

function textTable(name: string, bytes: Uint8Array): NamedTable {
  const text = decode(bytes);
  return { name, rows: () => rowsOfText(text) };
}

async function openArchive(archive: Blob, sought: Sought, onProgress: OnProgress): Promise<Opened> {
  const contents = await contentsOf(archive, sought.fileName);
  if (contents.kind === "appleHealth") return contents;

  if (contents.kind === "tables") {
    const tables = await Promise.all(contents.files.map(async (file) => textTable(nameOf(file), await file.bytes())));
    onProgress(OPENING_SHARES.unpacking);
    return { kind: "tables", tables };
  }
  const onRead = (fraction: number) => onProgress(fraction * OPENING_SHARES.workbook);
  const sheets = await sheetsOf(contents.files, sought.maxCellLength, onRead);
  return { kind: "tables", tables: sheets.map(({ name, rows }) => ({ name, rows: () => rows })) };
}

/** A file's name says little: Sibionics calls a workbook .xls, and phones drop or change endings. */
export async function openFile(file: Blob, sought: Sought, onProgress: OnProgress): Promise<Opened> {
  const start = decode(await bytesOf(file.slice(0, START_BYTES)));
  if (ZIP_START.test(start)) return openArchive(file, sought, onProgress);
  if (isAppleHealth(start)) {
    refuseOversize(file.size, "appleHealth");
    return { kind: "appleHealth", file: { size: file.size, streamTo: (sink) => file.stream().pipeTo(sink) } };
  }
  refuseOtherFormats(start);
  refuseOversize(file.size, "table");
  const table = textTable("", await bytesOf(file));
  onProgress(OPENING_SHARES.text);
  return { kind: "tables", tables: [table] };
}
