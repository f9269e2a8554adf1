import type { Outline } from "../outline";
import type { Pen } from "./pen";
import { COLOURS, PAGE, TEXT } from "./style";

const NAME_WIDTH = 300;

/** What each sheet needs in order to be filed on its own. Call it last: it counts the pages. */
export function drawFrames(pen: Pen, { patient, madeOn, banner }: Outline) {
  const pages = pen.doc.getNumberOfPages();
  const [name = ""] = pen.wrap(patient.name, TEXT.note, NAME_WIDTH, 1);
  for (let page = 1; page <= pages; page++) {
    pen.doc.setPage(page);
    pen.write(name, TEXT.note, PAGE.left, PAGE.footerY);
    pen.write(`Report of ${madeOn} · Page ${page} of ${pages}`, TEXT.note, PAGE.right, PAGE.footerY, "right");
    if (banner) {
      pen.doc.setFillColor(COLOURS.shade).rect(PAGE.left, PAGE.bannerY, PAGE.right - PAGE.left, 12, "F");
      pen.write(banner, TEXT.strong, (PAGE.left + PAGE.right) / 2, PAGE.bannerY, "center");
    }
  }
}
