import type { Outline } from "../outline";
import { adviceChapter } from "./adviceSection";
import { drawFrames } from "./frame";
import { flow, wideParagraph } from "./layout";
import { drawMealTable } from "./mealTable";
import { methodSections } from "./methodSections";
import { Overflow } from "./overflow";
import { Pen, type Fonts } from "./pen";
import { PAGE, TEXT } from "./style";
import { summaryPage } from "./summaryPage";

export { loadFonts } from "./fonts";

const CHAPTER_GAP = 16;

/** A one-page summary, what that had no room for, the full advice, the ranked meals and the method. */
export function reportPdf(outline: Outline, fonts: Fonts): ArrayBuffer {
  const pen = new Pen(fonts);
  const { doc } = pen;
  doc.setProperties({ title: outline.title, creator: outline.maker }).setLanguage("en");

  const overflow = new Overflow(pen);
  const summary = summaryPage(pen, overflow, outline);

  doc.addPage();
  let y = PAGE.top;
  if (overflow.blocks.length > 0) {
    y = flow(pen, [wideParagraph(pen, "Continued from page 1", TEXT.heading), ...overflow.blocks], y) + CHAPTER_GAP;
  }
  y = flow(pen, adviceChapter(pen, outline.advice), y) + CHAPTER_GAP;
  y = drawMealTable(pen, outline.ranked, y);
  flow(pen, [methodSections(pen, outline.method)], y + CHAPTER_GAP);

  doc.setPage(1);
  flow(pen, summary, PAGE.top);
  drawFrames(pen, outline);
  return doc.output("arraybuffer");
}
