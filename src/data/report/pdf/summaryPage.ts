import type { Outline } from "../outline";
import { adviceSummary } from "./adviceSection";
import { dataSection, followUpSection, historySection, migraineSection } from "./findingSections";
import { decorated, space, wideParagraph, type Block } from "./layout";
import type { Overflow } from "./overflow";
import type { Pen } from "./pen";
import { PAGE, TEXT } from "./style";

function masthead(pen: Pen, { title, maker, period, patient, purpose }: Outline): Block {
  return [
    ...decorated(wideParagraph(pen, title, TEXT.title), (top) => {
      pen.write(maker, TEXT.label, PAGE.right, top - 2, "right");
      pen.write(`Test period: ${period}`, TEXT.strong, PAGE.right, top + 10, "right");
    }),
    ...wideParagraph(pen, patient, TEXT.patient, 2),
    space(2),
    ...wideParagraph(pen, purpose, TEXT.soft),
    space(7),
  ];
}

/** Exactly one page: every section has a bounded height. */
export const summaryPage = (pen: Pen, overflow: Overflow, outline: Outline): Block[] => [
  masthead(pen, outline),
  ...followUpSection(pen, outline.followUps),
  ...historySection(pen, overflow, outline.history),
  ...migraineSection(pen, overflow, outline.migraine),
  ...dataSection(pen, outline.overview),
  ...adviceSummary(pen, outline.advice),
  decorated([space(5), ...wideParagraph(pen, outline.disclaimer, TEXT.note)], (top) => pen.rule(top)),
];
