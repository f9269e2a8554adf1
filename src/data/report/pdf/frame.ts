import type { Report } from "../../schema/report";
import { fullDate } from "../../text/dates";
import { dateOf } from "../../time/calendar";
import { MISSING_GLYPH_MARK, type Pen } from "./pen";
import { COLOURS, PAGE, TEXT } from "./style";

export const REPORT_TITLE = "Glucose test report";

export const patientName = ({ email }: Report) => email ?? "Sample patient";

const SAMPLE_BANNER = "SAMPLE: generated data, not a real patient";
const ADDRESS_WIDTH = 300;

/** What each sheet needs in order to be filed on its own. Call it last: it counts the pages and the marks. */
export function drawFrames(pen: Pen, report: Report) {
  const pages = pen.doc.getNumberOfPages();
  const [address = ""] = pen.wrap(patientName(report), TEXT.note, ADDRESS_WIDTH, 1);
  const date = fullDate(dateOf(Date.parse(report.createdAt), report.zone));
  for (let page = 1; page <= pages; page++) {
    pen.doc.setPage(page);
    pen.write(address, TEXT.note, PAGE.left, PAGE.footerY);
    pen.write(`Report of ${date} · Page ${page} of ${pages}`, TEXT.note, PAGE.right, PAGE.footerY, "right");
    if (report.email === null) {
      pen.doc.setFillColor(COLOURS.shade).rect(PAGE.left, PAGE.bannerY, PAGE.right - PAGE.left, 12, "F");
      pen.write(SAMPLE_BANNER, TEXT.strong, (PAGE.left + PAGE.right) / 2, PAGE.bannerY, "center");
    }
  }
  if (pen.hasMarkedGlyph) {
    pen.doc.setPage(1);
    const text = `${MISSING_GLYPH_MARK} stands for a character that this typeface cannot print. The app shows the original.`;
    pen.write(text, TEXT.note, PAGE.left, PAGE.footerY - TEXT.note.lineHeight);
  }
}
