/* eslint-disable no-control-regex -- File signatures hold control characters. */
import { ImportError } from "./importError";

const EXPORT_CSV = "Export the readings from your sensor or meter app as a CSV file.";

/** How each format starts once decoded as UTF-8, which turns a stray byte into U+FFFD. The first match counts. */
const OTHER_FORMATS: [RegExp, string][] = [
  [
    /^\uFFFD\uFFFD\x11/,
    "This is a spreadsheet in Excel's old format, or one with a password. Open it and save it as CSV or as .xlsx.",
  ],
  [
    /^(\x1f\uFFFD|Rar!|7z\uFFFD)/,
    "This is an archive other than a ZIP file. Unpack it and choose the file with the glucose readings.",
  ],
  [/^%PDF/, `This is a PDF. ${EXPORT_CSV}`],
  [/^(\uFFFDPNG|\uFFFD{3,4}\0|GIF8|RIFF.{1,4}WEBP|\0...ftyp)/s, `This is a picture. ${EXPORT_CSV}`],
  [/^[^]{0,200}\0.?\0/s, "This is not a text file, or its encoding is unusual. Save or export it as CSV (UTF-8)."],
  [/^\s*(<[?!a-z]|\{|\[\s*\{)/i, `This is a web page, or an XML, JSON or rich-text file. ${EXPORT_CSV}`],
  [
    /\b(BWZ|t:slim|t:connect)\b/,
    `This is an insulin pump's export (CareLink or Tandem), which this app does not read. ${EXPORT_CSV}`,
  ],
];

export function refuseOtherFormats(text: string) {
  const start = text.slice(0, 2000);
  const format = OTHER_FORMATS.find(([signature]) => signature.test(start));
  if (format) throw new ImportError(format[1]);
}
