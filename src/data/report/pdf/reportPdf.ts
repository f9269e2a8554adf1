import * as m from "#messages";
import type { Outline } from "../outline/outline";
import { adviceChapter } from "./adviceSection";
import { drawFrames } from "./frame";
import { flow, wideParagraph } from "./layout";
import { drawMealTable } from "./mealTable";
import { changesSection, historySection, methodSections } from "./methodSections";
import { PAGE, TEXT } from "./style";
import { summaryPage } from "./summaryPage";
import { testChapter } from "./testChapter";
import type { TextRenderer } from "./textRenderer";
import { PdfWriter, type Fonts } from "./writer";

export { loadFonts } from "./fonts";

const CHAPTER_GAP = 16;

/** A one-page summary, what that had no room for, the test, the full advice, the ranked meals and the method. */
export function reportPdf(outline: Outline, fonts: Fonts, renderer: TextRenderer): ArrayBuffer {
  const pdf = new PdfWriter(fonts, renderer);
  const { doc } = pdf;
  pdf.describe(outline.title);

  const { summary, continued } = summaryPage(pdf, outline);

  doc.addPage();
  let y = PAGE.top;
  if (continued.length > 0) {
    y = flow(pdf, [wideParagraph(pdf, m.pdf_continued_heading(), TEXT.heading), ...continued], y) + CHAPTER_GAP;
  }
  y = flow(pdf, testChapter(pdf, outline), y) + CHAPTER_GAP;
  y = flow(pdf, [...adviceChapter(pdf, outline), ...changesSection(pdf, outline.changes)], y) + CHAPTER_GAP;
  y = drawMealTable(pdf, outline.ranked, y) + CHAPTER_GAP;
  flow(pdf, [historySection(pdf, outline.history), methodSections(pdf, outline.method)], y);

  doc.setPage(1);
  flow(pdf, summary, PAGE.top);
  drawFrames(
    pdf,
    outline.patient.name,
    (page, pages) => m.pdf_footer({ date: outline.madeOn, page, pages }),
    outline.banner,
  );
  return doc.output("arraybuffer");
}
