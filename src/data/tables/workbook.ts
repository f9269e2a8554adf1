import { decode } from "saxen";
import { damaged, type PackedFile } from "./archive";
import { refuseTooManyRows, refuseTooManySources } from "./limits";
import type { OnProgress } from "./result";
import { isShownText, readSheet, type Workbook } from "./sheet";
import { readXml } from "./xml";

// The libraries that read workbooks fill every gap between cells, so one far cell would cost gigabytes.

const DAY_ZERO_MS = { usual: Date.UTC(1899, 11, 30), oldMac: Date.UTC(1904, 0, 1) };

/** The number formats that need no definition, and show a date or a time. */
const BUILT_IN_DATE_FORMAT = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;

/** Quoted and escaped text, colours and locales can have the letters of a date too. */
const showsDate = (format: string) => /[dmyhs]/i.test(format.replace(/"[^"]*"|[\\_*].|\[[^[\]]*\]/g, ""));

async function readDateStyles(file: PackedFile | undefined) {
  const isDateFormat = new Map<string, boolean>();
  const isDateStyle: boolean[] = [];
  if (!file) return isDateStyle;
  await readXml(file, {
    open(tag, attributes, path) {
      const { numFmtId = "", formatCode = "" } = attributes();
      if (path.at(-2) === "numFmts") isDateFormat.set(numFmtId, showsDate(decode(formatCode)));
      if (tag === "xf" && path.at(-2) === "cellXfs")
        isDateStyle.push(isDateFormat.get(numFmtId) ?? BUILT_IN_DATE_FORMAT.test(numFmtId));
    },
  });
  return isDateStyle;
}

async function readSharedStrings(file: PackedFile | undefined, maxLength: number) {
  const strings: string[] = [];
  if (!file) return strings;
  await readXml(file, {
    open: (tag) => void (tag === "si" && strings.push("")),
    text(text, path) {
      if (isShownText(path)) strings.push(((strings.pop() ?? "") + text).slice(0, maxLength));
    },
  });
  return strings;
}

/** The workbook's parts, by their ids and by their types, such as "styles". Their file names are free. */
async function readRelations(fileAt: (path: string) => PackedFile | undefined) {
  const parts = new Map<string, PackedFile>();
  await readXml(fileAt("xl/_rels/workbook.xml.rels") ?? damaged(new Error("The list of parts is missing.")), {
    open(_tag, attributes) {
      const { Id = "", Type = "", Target = "" } = attributes();
      const file = fileAt(Target.startsWith("/") ? Target.slice(1) : `xl/${Target}`);
      if (file) parts.set(`#${Id}`, file).set(Type.slice(Type.lastIndexOf("/") + 1), file);
    },
  });
  return parts;
}

/** Takes the XML files of an .xlsx archive. */
export async function sheetsOf(files: PackedFile[], maxCellLength: number, onProgress: OnProgress) {
  const byPath = new Map(files.map((file) => [file.path, file]));
  const parts = await readRelations((path) => byPath.get(path));

  const names = new Map<PackedFile, string>();
  let dayZeroMs = DAY_ZERO_MS.usual;
  await readXml(byPath.get("xl/workbook.xml")!, {
    open(tag, attributes) {
      const { name = "", date1904, ...others } = attributes();
      if (tag === "workbookPr" && (date1904 === "1" || date1904 === "true")) dayZeroMs = DAY_ZERO_MS.oldMac;
      if (tag !== "sheet") return;
      const [, id] = Object.entries(others).find(([key]) => key.endsWith(":id")) ?? [];
      const part = parts.get(`#${id}`) ?? damaged(new Error("A sheet is missing."));
      refuseTooManySources(names.set(part, decode(name)).size);
    },
  });
  if (names.size === 0) damaged(new Error("There is no sheet."));

  const sheetBytes = [...names.keys()].reduce((sum, { size }) => sum + size, 0);
  let [rowCount, bytesRead] = [0, 0];
  const workbook: Workbook = {
    strings: await readSharedStrings(parts.get("sharedStrings"), maxCellLength),
    isDateStyle: await readDateStyles(parts.get("styles")),
    dayZeroMs,
    maxCellLength,
    onRow: () => refuseTooManyRows((rowCount += 1)),
    onChunk: (bytes) => onProgress((bytesRead += bytes) / sheetBytes),
  };
  const sheets = [];
  for (const [file, name] of names) sheets.push({ name, rows: await readSheet(file, workbook) });
  return sheets;
}
