import type { Outline } from "../outline";
import { paragraph, section, wideParagraph, type Block } from "./layout";
import type { Pen } from "./pen";
import { TEXT } from "./style";

/** One block, so that the method is read on one page. */
export const methodSections = (pen: Pen, { heading, topics }: Outline["method"]): Block =>
  [
    wideParagraph(pen, heading, TEXT.heading),
    ...topics.flatMap(({ name, text }) => section(pen, name, [paragraph(pen, text)])),
  ].flat();
