import * as m from "#messages";
import type { Outline } from "../outline/outline";
import { adviceSummary } from "./adviceSection";
import { calendar } from "./calendar";
import { dayTable } from "./dayTable";
import { SHAPE_WIDTH, withShape } from "./figures";
import { fit, type Cut, type Part } from "./fitting";
import { decorated, heightOf, MARGIN_X, paragraph, row, section, space, wideParagraph, type Block } from "./layout";
import { BODY, PAGE, TEXT } from "./style";
import type { PdfWriter } from "./writer";

const LABEL_WIDTH = 104;
const RATING_XS = [116, 215, 326];

function masthead(pdf: PdfWriter, { title, maker, madeOn, patient }: Outline): Block {
  const upTo = m.pdf_entries_up_to({ date: madeOn });
  const width = PAGE.right - PAGE.left - Math.max(pdf.widthOf(maker, TEXT.label), pdf.widthOf(upTo, TEXT.strong));
  return [
    ...decorated(row(pdf, { text: title, style: TEXT.title, x: MARGIN_X, width }), (top) => {
      pdf.write(maker, TEXT.label, PAGE.right, top - 2, "right");
      pdf.write(upTo, TEXT.strong, PAGE.right, top + 10, "right");
    }),
    ...wideParagraph(pdf, patient.name, TEXT.patient, 2),
    ...(patient.details ? wideParagraph(pdf, patient.details, TEXT.soft, 1) : []),
    space(5),
  ];
}

function followUps(pdf: PdfWriter, { heading, points, whenNone }: Outline["followUps"]) {
  const rows = points.map((text) => row(pdf, { text: "•", width: 8 }, { text, style: TEXT.strong, x: 8 }));
  return section(pdf, heading, rows.length > 0 ? rows : [paragraph(pdf, whenNone)]);
}

const history = (pdf: PdfWriter, { brief, nutrition }: Outline["history"]): Part => ({
  name: m.pdf_history_heading(),
  items: [paragraph(pdf, brief), paragraph(pdf, nutrition)],
});

const medicines = (pdf: PdfWriter, { heading, facts }: Outline["medicines"]): Part => ({
  name: heading,
  items: facts.map(({ label, text }) =>
    row(pdf, { text: label, style: TEXT.soft, width: LABEL_WIDTH }, { text, x: LABEL_WIDTH }),
  ),
});

const keeping = (pdf: PdfWriter, changes: Outline["changes"]): Part => ({
  name: m.report_keeping_heading(),
  items: changes.keeping ? [paragraph(pdf, changes.keeping)] : [],
});

function test(pdf: PdfWriter, outline: Outline["test"]): Part {
  const { heading, period, ratings, shortfall, highStarts, glucose, episodes, comparison } = outline;
  const xOf = (index: number) => RATING_XS[index]!;
  const cells = ratings.map(({ label, count }, index) => {
    const x = xOf(index) + SHAPE_WIDTH;
    const width = (RATING_XS[index + 1] ?? BODY.width) - x;
    const line = `${label}: ${count}`;
    return { text: pdf.widthOf(line, TEXT.body) > width ? [`${label}:`, count] : line, x, width };
  });
  const tally = ratings.reduce(
    (block, { rating }, index) => withShape(pdf.doc, rating, xOf(index), block),
    row(pdf, { text: period, width: xOf(0) }, ...cells),
  );
  const texts = [
    `${highStarts} ${glucose}`.trim(),
    ...(episodes?.minor ?? []),
    ...(comparison ? [`${comparison.finding} ${comparison.caveat}`] : []),
  ];
  const opening = shortfall ? [...tally, ...paragraph(pdf, shortfall, TEXT.strong)] : tally;
  return { name: heading, items: [opening, ...texts.map((text) => paragraph(pdf, text))] };
}

/** Exactly one page. What the doctor should follow up is never cut, and each other section can shrink to one line. */
export function summaryPage(pdf: PdfWriter, outline: Outline) {
  const opening = [masthead(pdf, outline), ...followUps(pdf, outline.followUps)];
  const closing = decorated([space(4), ...wideParagraph(pdf, outline.disclaimer, TEXT.note)], (top) => pdf.rule(top));
  const parts = {
    days: dayTable(pdf, outline.headaches),
    calendar: calendar(pdf, outline.headaches.months),
    medicines: medicines(pdf, outline.medicines),
    history: history(pdf, outline.history),
    keeping: keeping(pdf, outline.changes),
    test: test(pdf, outline.test),
    advice: adviceSummary(pdf, outline),
  };
  const cuts: Cut[] = [
    // An item of more than six lines goes first, so that it does not crowd out all the rest.
    ...[parts.medicines, parts.history].map((part): Cut => {
      const tooLong = part.items.findIndex((item) => heightOf(item) > 6 * TEXT.body.lineHeight);
      return [part, tooLong < 0 ? part.items.length : tooLong];
    }),
    [parts.medicines, 7],
    [parts.advice, 2],
    [parts.calendar, 4],
    [parts.days, 4],
    [parts.medicines, 4],
    [parts.calendar, 2],
    [parts.advice, 0],
    [parts.calendar, 0],
    [parts.days, 1],
    ...[parts.test, parts.history, parts.medicines, parts.days].map((part): Cut => [part, 0]),
  ];
  const room = PAGE.bottom - PAGE.top - heightOf([...opening, closing].flat());
  const { fitted, continued } = fit(pdf, Object.values(parts), cuts, room);
  return { summary: [...opening, ...fitted, closing], continued };
}
