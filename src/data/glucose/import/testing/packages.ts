import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from "@zip.js/zip.js/lib/zip-core-native.js";
import { formatGlucose } from "../../../format/numbers";
import type { Unit } from "../../../schema/units";
import type { Sample } from "../../../schema/vocabulary";
import { DAY_MS, MINUTE_MS, toInstant } from "../../../time/calendar";

export async function writeZip(files: Record<string, string | Uint8Array>) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), {
    useWebWorkers: false,
    dataDescriptor: false,
    zip64: false,
    lastModDate: new Date(2026, 0),
  });
  for (const [path, content] of Object.entries(files))
    await writer.add(path, new Uint8ArrayReader(Buffer.from(content)));
  return Buffer.from(await writer.close());
}

/** A date is written as Excel does it: as a count of days in a date format, which shows its UTC clock. */
type Cell = string | number | Date;

function cellXml(cell: Cell, address: string) {
  if (typeof cell === "string") return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === "number") return `<c r="${address}"><v>${cell}</v></c>`;
  return `<c r="${address}" s="1"><v>${cell.getTime() / DAY_MS + 25_569}</v></c>`;
}

const SPREADSHEET = "http://schemas.openxmlformats.org/spreadsheetml/2006/main";
const RELATIONS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

/** The files of an .xlsx archive. */
export function workbookFiles(sheets: Record<string, Cell[][]>) {
  const rowXml = (cells: Cell[], row: number) =>
    `<row r="${row + 1}">${cells.map((cell, column) => cellXml(cell, `${"ABCDEFGH"[column]}${row + 1}`)).join("")}</row>`;
  const each = (xmlOf: (name: string, id: number) => string) =>
    Object.keys(sheets)
      .map((name, index) => xmlOf(name, index + 1))
      .join("");
  return {
    "[Content_Types].xml": "<Types/>",
    "xl/workbook.xml": `<workbook xmlns="${SPREADSHEET}" xmlns:r="${RELATIONS}"><sheets>${each((name, id) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`)}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships><Relationship Id="styles" Type="${RELATIONS}/styles" Target="styles.xml"/>${each((_, id) => `<Relationship Id="rId${id}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}</Relationships>`,
    "xl/styles.xml": `<styleSheet xmlns="${SPREADSHEET}"><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      Object.values(sheets).map((rows, index) => [
        `xl/worksheets/sheet${index + 1}.xml`,
        `<worksheet xmlns="${SPREADSHEET}"><sheetData>${rows.map(rowXml).join("")}</sheetData></worksheet>`,
      ]),
    ),
  };
}

export const writeWorkbook = (sheets: Record<string, Cell[][]>) => writeZip(workbookFiles(sheets));

/** Each is a few kilobytes, with a table of readings and one cell or row very far from it. */
export function farFlungWorkbooks(rows: Cell[][]) {
  const sheetsWith = (xml: string, count: number) => {
    const files = workbookFiles(Object.fromEntries(Array.from({ length: count }, (_, at) => [`Sheet${at}`, rows])));
    return Object.entries(files).map(([path, content]) => [path, content.replace("</sheetData>", `${xml}$&`)] as const);
  };
  const farCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  const changed = (change: (text: string) => string) =>
    sheetsWith(farCell, 1).map(([path, content]) => [change(path), change(content)] as const);
  return Object.entries({
    "twelve sheets with a cell at S1048576": sheetsWith(farCell.replace("XFD", "S"), 12),
    "a cell at XFD1048576 in data.xml": changed((text) => text.replace("sheet1.xml", "data.xml")),
    "the same in single quotes": changed((text) => text.replaceAll('"', "'")),
    "row 2,000,000,000": sheetsWith('<row r="2000000000"/><row><c><v>1</v></c></row>', 1),
  }).map(([name, files]) => [name, Object.fromEntries(files)] as const);
}

/** With the unclosed declaration that iOS 16 writes. */
export const APPLE_START = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE HealthData [
<!ATTLIST Record
  type CDATA #REQUIRED
<!ELEMENT Workout EMPTY>
]>
<HealthData locale="en_GB">
`;
export const APPLE_END = "</HealthData>\n";

function appleRecord(type: string, source: string, unit: string, atMs: number, value: string) {
  const [start, created] = [atMs, atMs + 180 * MINUTE_MS].map(
    (ms) =>
      `${toInstant(ms + 60 * MINUTE_MS)
        .slice(0, 19)
        .replace("T", " ")} +0100`,
  );
  return ` <Record type="HKQuantityTypeIdentifier${type}" sourceName="${source}" sourceVersion="4.1" unit="${unit}" creationDate="${created}" startDate="${start}" endDate="${start}" value="${value}">
  <MetadataEntry key="HKTimeZone" value="Europe/Berlin"/>
 </Record>
`;
}

const APPLE_UNITS = { mgdl: "mg/dL", mmol: "mmol&lt;180.1558800000541&gt;/L" };

/** Each reading, and after it a heart rate that could pass for one. */
export const appleRecords = (source: string, samples: Sample[], unit: Unit = "mgdl") =>
  samples
    .map(
      ({ atMs, valueMgdl }) =>
        appleRecord("BloodGlucose", source, APPLE_UNITS[unit], atMs, formatGlucose(valueMgdl, unit)) +
        appleRecord("HeartRate", "Watch", "count/min", atMs, "72"),
    )
    .join("");

export const writeAppleXml = (...records: string[]) => APPLE_START + records.join("") + APPLE_END;

/** Named as on a Finnish phone. */
export const writeAppleZip = (...records: string[]) =>
  writeZip({
    "apple_health_export/electrocardiograms/ecg_2026-03-13.csv": "Name,Sample\nSample Rate,512 hertz\n",
    "apple_health_export/export_cda.xml": `<ClinicalDocument>${" ".repeat(5000)}</ClinicalDocument>`,
    "apple_health_export/vienti.xml": writeAppleXml(...records),
  });
