import type { Report } from "../../schema/report";
import { APP_NAME } from "../../text/notices";
import { drawFrames, REPORT_TITLE } from "./frame";
import { flow, wideParagraph } from "./layout";
import { drawMealTable } from "./mealTable";
import { methodSections } from "./methodSections";
import { Overflow } from "./overflow";
import { Pen, type Fonts } from "./pen";
import { PAGE, TEXT } from "./style";
import { summaryPage } from "./summaryPage";

export { loadFonts } from "./fonts";

const CHAPTER_GAP = 16;

/** A one-page summary, what that had no room for, the ranked meals and the method. */
export function reportPdf(report: Report, fonts: Fonts): ArrayBuffer {
  const pen = new Pen(fonts);
  const { doc } = pen;
  doc.setProperties({ title: REPORT_TITLE, creator: APP_NAME }).setLanguage("en");

  const overflow = new Overflow(pen);
  const summary = summaryPage(pen, overflow, report);

  doc.addPage();
  let y = PAGE.top;
  if (overflow.blocks.length > 0) {
    y = flow(pen, [wideParagraph(pen, "Continued from page 1", TEXT.heading), ...overflow.blocks], y) + CHAPTER_GAP;
  }
  y = drawMealTable(pen, report, y);
  flow(pen, [methodSections(pen, report)], y + CHAPTER_GAP);

  doc.setPage(1);
  flow(pen, summary, PAGE.top);
  drawFrames(pen, report);
  return doc.output("arraybuffer");
}
