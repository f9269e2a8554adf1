/* eslint-disable no-control-regex -- File signatures hold control characters. */
import * as m from "#messages";
import { ImportError } from "./importError";

/** How each format starts once decoded as UTF-8, which turns a stray byte into U+FFFD. The first match counts. */
const OTHER_FORMATS: [RegExp, () => string][] = [
  [/^\uFFFD\uFFFD\x11/, m.import_error_old_excel],
  [/^(\x1f\uFFFD|Rar!|7z\uFFFD)/, m.import_error_other_archive],
  [/^%PDF/, m.import_error_pdf],
  [/^(\uFFFDPNG|\uFFFD{3,4}\0|GIF8|RIFF.{1,4}WEBP|\0...ftyp)/s, m.import_error_picture],
  [/^[^]{0,200}\0.?\0/s, m.import_error_not_text],
  [/^\s*(<[?!a-z]|\{|\[\s*\{)/i, m.import_error_markup],
  [/\b(BWZ|t:slim|t:connect)\b/, m.import_error_insulin_pump],
];

export const isAppleHealth = (start: string) => /<(!DOCTYPE )?HealthData\b/.test(start);

export function refuseOtherFormats(text: string) {
  const start = text.slice(0, 2000);
  const format = OTHER_FORMATS.find(([signature]) => signature.test(start));
  if (format) throw new ImportError(format[1]());
}
