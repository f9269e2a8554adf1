import { COLOURS, PAGE, TEXT } from "./style";
import type { PdfWriter } from "./writer";

const NAME_WIDTH = 300;

/** What each sheet needs in order to be filed on its own. Call it last: it counts the pages. */
export function drawFrames(
  pdf: PdfWriter,
  name: string,
  numbering: (page: number, pages: number) => string,
  banner?: string | null,
) {
  const pages = pdf.doc.getNumberOfPages();
  const [shortened = ""] = pdf.wrap(name, TEXT.note, NAME_WIDTH, 1);
  for (let page = 1; page <= pages; page++) {
    pdf.doc.setPage(page);
    pdf.write(shortened, TEXT.note, PAGE.left, PAGE.footerY);
    pdf.write(numbering(page, pages), TEXT.note, PAGE.right, PAGE.footerY, "right");
    if (banner) {
      pdf.doc.setFillColor(COLOURS.shade).rect(PAGE.left, PAGE.bannerY, PAGE.right - PAGE.left, 12, "F");
      pdf.write(banner, TEXT.strong, (PAGE.left + PAGE.right) / 2, PAGE.bannerY, "center");
    }
  }
}
