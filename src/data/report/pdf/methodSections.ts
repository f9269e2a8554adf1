import type { Outline } from "../outline/outline";
import { paragraph, row, section, space, wideParagraph, type Block } from "./layout";
import { TEXT } from "./style";
import type { PdfWriter } from "./writer";

const ANSWER_X = 190;

export const historySection = (pdf: PdfWriter, { heading, rows }: Outline["history"]): Block =>
  section(
    pdf,
    heading,
    rows.map(([label, answer]) => row(pdf, { text: label, style: TEXT.soft }, { text: answer, x: ANSWER_X })),
  ).flat();

export function changesSection(pdf: PdfWriter, { heading, changes }: Outline["changes"]): Block[] {
  const rows = changes.map(({ sentence, outcome }) =>
    row(pdf, { text: "•", width: 8 }, { text: `${sentence}. ${outcome}`, x: 8 }),
  );
  return rows.length > 0 ? section(pdf, heading, rows) : [];
}

/** One block, so that the method is read on one page. */
export const methodSections = (pdf: PdfWriter, { heading, topics }: Outline["method"]): Block =>
  [
    [space(12)],
    wideParagraph(pdf, heading, TEXT.heading),
    ...topics.flatMap(({ name, text }) => section(pdf, name, [paragraph(pdf, text)])),
  ].flat();
