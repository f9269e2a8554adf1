import type { Outline } from "../outline";
import { MISSING_GLYPH_MARK, type Pen } from "./pen";
import { COLOURS, PAGE, TEXT } from "./style";

const ADDRESS_WIDTH = 300;

/** What each sheet needs in order to be filed on its own. Call it last: it counts the pages and the marks. */
export function drawFrames(pen: Pen, { patient, madeOn, banner }: Outline) {
  const pages = pen.doc.getNumberOfPages();
  const [address = ""] = pen.wrap(patient, TEXT.note, ADDRESS_WIDTH, 1);
  for (let page = 1; page <= pages; page++) {
    pen.doc.setPage(page);
    pen.write(address, TEXT.note, PAGE.left, PAGE.footerY);
    pen.write(`Report of ${madeOn} · Page ${page} of ${pages}`, TEXT.note, PAGE.right, PAGE.footerY, "right");
    if (banner) {
      pen.doc.setFillColor(COLOURS.shade).rect(PAGE.left, PAGE.bannerY, PAGE.right - PAGE.left, 12, "F");
      pen.write(banner, TEXT.strong, (PAGE.left + PAGE.right) / 2, PAGE.bannerY, "center");
    }
  }
  if (pen.hasMarkedGlyph) {
    pen.doc.setPage(1);
    const text = `${MISSING_GLYPH_MARK} stands for a character that this typeface cannot print. The app shows the original.`;
    pen.write(text, TEXT.note, PAGE.left, PAGE.footerY - TEXT.note.lineHeight);
  }
}
