import type { Outline } from "../outline";
import { paragraph, row, section, space, wideParagraph, type Block } from "./layout";
import type { Pen } from "./pen";
import { TEXT } from "./style";

const ANSWER_X = 190;

export const historySection = (pen: Pen, { heading, rows }: Outline["history"]): Block =>
  section(
    pen,
    heading,
    rows.map(([label, answer]) => row(pen, { text: label, style: TEXT.soft }, { text: answer, x: ANSWER_X })),
  ).flat();

/** One block, so that the method is read on one page. */
export const methodSections = (pen: Pen, { heading, topics }: Outline["method"]): Block =>
  [
    [space(12)],
    wideParagraph(pen, heading, TEXT.heading),
    ...topics.flatMap(({ name, text }) => section(pen, name, [paragraph(pen, text)])),
  ].flat();
