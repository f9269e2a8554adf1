import type { Outline } from "../outline";
import { adviceChapter } from "./adviceSection";
import { drawFrames } from "./frame";
import { flow, wideParagraph } from "./layout";
import type { Lettering } from "./lettering";
import { drawMealTable } from "./mealTable";
import { historySection, methodSections } from "./methodSections";
import { Pen, type Fonts } from "./pen";
import { PAGE, TEXT } from "./style";
import { summaryPage } from "./summaryPage";
import { testChapter } from "./testChapter";

export { loadFonts } from "./fonts";

const CHAPTER_GAP = 16;

/** A one-page summary, what that had no room for, the test, the full advice, the ranked meals and the method. */
export function reportPdf(outline: Outline, fonts: Fonts, lettering: Lettering): ArrayBuffer {
  const pen = new Pen(fonts, lettering);
  const { doc } = pen;
  doc.setProperties({ title: outline.title, creator: outline.maker }).setLanguage("en");

  const { summary, continued } = summaryPage(pen, outline);

  doc.addPage();
  let y = PAGE.top;
  if (continued.length > 0) {
    y = flow(pen, [wideParagraph(pen, "Continued from page 1", TEXT.heading), ...continued], y) + CHAPTER_GAP;
  }
  y = flow(pen, testChapter(pen, outline), y) + CHAPTER_GAP;
  y = flow(pen, adviceChapter(pen, outline.advice), y) + CHAPTER_GAP;
  y = drawMealTable(pen, outline.ranked, y) + CHAPTER_GAP;
  flow(pen, [historySection(pen, outline.history), methodSections(pen, outline.method)], y);

  doc.setPage(1);
  flow(pen, summary, PAGE.top);
  drawFrames(pen, outline);
  return doc.output("arraybuffer");
}
