import type { AdviceItem } from "../../diet/outline/adviceItems";
import type { Outline } from "../outline/outline";
import { SHAPE_WIDTH, withShape } from "./figures";
import type { Part } from "./fitting";
import { paragraph, row, section, space, wideParagraph, type Block } from "./layout";
import { TEXT } from "./style";
import type { PdfWriter } from "./writer";

const LABEL_WIDTH = 84;
const LINES_FOR_A_POINT = 3;
const TITLE_WIDTH = 200;
const ITEM_GAP = 4;

/** The main advice for page 1. Its height is bounded, whatever the foods are called. */
export function adviceSummary(pdf: PdfWriter, { advice: { heading, withheld }, diet }: Outline): Part {
  const points = diet.summary.map(({ label, text }) =>
    row(
      pdf,
      { text: label, style: TEXT.soft, width: LABEL_WIDTH },
      { text, x: LABEL_WIDTH, maxLines: LINES_FOR_A_POINT },
    ),
  );
  const note = withheld ? [row(pdf, { text: withheld, style: TEXT.note, maxLines: LINES_FOR_A_POINT })] : [];
  return { name: heading, items: [...points, ...note] };
}

function itemBlock(pdf: PdfWriter, title: string, detail: string, rating?: AdviceItem["rating"]): Block {
  const cells = row(
    pdf,
    { text: title, x: SHAPE_WIDTH, width: TITLE_WIDTH },
    { text: detail, style: TEXT.soft, x: SHAPE_WIDTH + TITLE_WIDTH + 2 * ITEM_GAP },
  );
  return [...(rating ? withShape(pdf.doc, rating, 0, cells) : cells), space(ITEM_GAP)];
}

/** All of the advice, over as many pages as it takes. */
export function adviceChapter(pdf: PdfWriter, { advice, diet: { findings } }: Outline): Block[] {
  const { heading, caveat, withheld, lists } = advice;
  const opening = [
    ...wideParagraph(pdf, heading, TEXT.heading),
    ...wideParagraph(pdf, `${caveat} ${withheld ?? ""}`, TEXT.soft),
    space(ITEM_GAP),
  ];
  const found = findings.items.map(({ found, action }) => itemBlock(pdf, found, action));
  const advised = ({ title, rating, evidence, note }: AdviceItem) =>
    itemBlock(pdf, title, `${evidence}. ${note ?? ""}`, rating);
  const [first = [], ...others] = [
    ...(found.length > 0 ? section(pdf, findings.heading, found) : []),
    ...lists.flatMap(({ heading, items, note }) =>
      section(pdf, heading, [...items.map(advised), note ? paragraph(pdf, note, TEXT.note) : []]),
    ),
  ];
  return [[...opening, ...first], ...others];
}
