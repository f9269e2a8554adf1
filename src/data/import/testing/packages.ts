import { strToU8, zipSync } from "fflate";
import { formatGlucose, type Unit } from "../../schema/units";
import type { Sample } from "../../schema/vocabulary";
import { DAY_MS, MINUTE_MS, toInstant } from "../../time/calendar";

export const writeZip = (files: Record<string, string | Uint8Array>) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([path, content]) => [path, typeof content === "string" ? strToU8(content) : content]),
    ),
    { level: 1 },
  );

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
