import type { Report } from "../../schema/report";
import { dateRange } from "../../text/dates";
import { iaucUnit } from "../../text/findings";
import { APP_NAME, DISCLAIMER } from "../../text/notices";
import { adviceSection } from "./adviceSection";
import { dataSection, followUpSection, historySection, migraineSection } from "./findingSections";
import { patientName, REPORT_TITLE } from "./frame";
import { decorated, heightOf, space, wideParagraph, type Block } from "./layout";
import type { Overflow } from "./overflow";
import type { Pen } from "./pen";
import { PAGE, TEXT } from "./style";

const purpose = ({ unit }: Report) =>
  "To support migraine prevention, the patient logged meals and glucose readings at home. Each meal is rated by the " +
  `rise in glucose over the next two hours: the incremental area under the curve (iAUC), in ${iaucUnit(unit)}.`;

function masthead(pen: Pen, report: Report): Block {
  const period = `Test period: ${dateRange(report.testStart, report.testEnd)}`;
  return [
    ...decorated(wideParagraph(pen, REPORT_TITLE, TEXT.title), (top) => {
      pen.write(APP_NAME, TEXT.label, PAGE.right, top - 2, "right");
      pen.write(period, TEXT.strong, PAGE.right, top + 10, "right");
    }),
    ...wideParagraph(pen, patientName(report), TEXT.patient, 2),
    space(2),
    ...wideParagraph(pen, purpose(report), TEXT.soft),
    space(7),
  ];
}

/** Exactly one page. Every other section has a bounded height, and the advice takes the room that they leave. */
export function summaryPage(pen: Pen, overflow: Overflow, report: Report): Block[] {
  const findings = [
    masthead(pen, report),
    ...followUpSection(pen, report),
    ...historySection(pen, overflow, report),
    ...migraineSection(pen, overflow, report),
    ...dataSection(pen, report),
  ];
  const disclaimer = decorated([space(5), ...wideParagraph(pen, DISCLAIMER, TEXT.note)], (top) => pen.rule(top));
  const room = PAGE.bottom - PAGE.top - heightOf([...findings.flat(), ...disclaimer]);
  return [...findings, ...adviceSection(pen, overflow, report, room), disclaimer];
}
