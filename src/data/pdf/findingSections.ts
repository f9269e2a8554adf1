import type { Observed, Report } from "../schema/report";
import { countRatings } from "../therapy/tips";
import { RATINGS } from "../therapy/vocabulary";
import { counted, dateRange, RATING_LABELS } from "../therapy/wording/basics";
import {
  baselineComparison,
  completeness,
  followUps,
  historyRows,
  OBSERVED_EXPLAINED,
  observedText,
} from "../therapy/wording/findings";
import { drawShape, drawWeekBar, SHAPE_WIDTH } from "./figures";
import { decorated, paragraph, row, section, space, type Block } from "./layout";
import type { Overflow } from "./overflow";
import type { Pen } from "./pen";
import { BODY, TEXT } from "./style";

export function followUpSection(pen: Pen, report: Report) {
  const points = followUps(report).map((text) => row(pen, { text: "•", width: 8 }, { text, style: TEXT.strong, x: 8 }));
  const nothing = paragraph(pen, "The app flagged nothing in the history or the readings.");
  return section(pen, "To follow up", points.length > 0 ? points : [nothing]);
}

const ANSWER_X = 150;
const SECOND_LABEL_X = 232;
const SECOND_ANSWER_X = 328;
const LINES_FOR_A_LIST = 3;

/** Whole names only: half the name of a medicine could be taken for another. */
function listRow(pen: Pen, overflow: Overflow, label: string, names: string[]): Block {
  const rowOf = (count: number) =>
    row(pen, { text: label, style: TEXT.soft }, { text: names.slice(0, count).join(", "), x: ANSWER_X });
  if (rowOf(names.length).length <= LINES_FOR_A_LIST) return rowOf(names.length);
  const shown = Math.max(
    1,
    names.findIndex((_, index) => rowOf(index + 1).length >= LINES_FOR_A_LIST),
  );
  const rest = names.slice(shown);
  if (rest.length === 0) return rowOf(shown);
  const restBlock = [...paragraph(pen, rest.join(", ")), space(TEXT.label.lineHeight)];
  return [...rowOf(shown), overflow.add(label, [restBlock], rest.length, ANSWER_X)];
}

export function historySection(pen: Pen, overflow: Overflow, { history }: Report) {
  const short: [string, string][] = [];
  const lists: Block[] = [];
  for (const [label, answer] of historyRows(history)) {
    const names = [history.preventiveMeds, history.allergies].find((list) => list.join(", ") === answer);
    if (names) lists.push(listRow(pen, overflow, label, names));
    else short.push([label, answer]);
  }
  const second = short.splice(Math.ceil(short.length / 2));
  const pairs = short.map(([label, answer], index) => {
    const [secondLabel = "", secondAnswer = ""] = second[index] ?? [];
    return row(
      pen,
      { text: label, style: TEXT.soft },
      { text: answer, x: ANSWER_X },
      { text: secondLabel, style: TEXT.soft, x: SECOND_LABEL_X },
      { text: secondAnswer, x: SECOND_ANSWER_X },
    );
  });
  return section(pen, "History, self-reported", [...pairs, ...lists]);
}

const WEEKS_IN_A_ROW = 4;
const WEEK_WIDTH = BODY.width / WEEKS_IN_A_ROW;

function weekRow(pen: Pen, weeks: Observed[]): Block {
  const cells = (textOf: (week: Observed) => string, style = TEXT.note) =>
    row(pen, ...weeks.map((week, index) => ({ text: textOf(week), style, x: index * WEEK_WIDTH, width: WEEK_WIDTH })));
  const bars = decorated([space(8)], (top) =>
    weeks.forEach((week, index) => {
      const x = BODY.left + index * WEEK_WIDTH;
      drawWeekBar(pen.doc, week, { x, y: top + 1, width: WEEK_WIDTH - 14, height: 5 });
    }),
  );
  return [space(3), ...cells(({ from, to }) => dateRange(from, to)), ...bars, ...cells(observedText), space(3)];
}

export function migraineSection(pen: Pen, overflow: Overflow, report: Report) {
  const { total, weeks } = report.migraine;
  const earlier = weeks.slice(0, -WEEKS_IN_A_ROW);
  const earlierRows = Array.from({ length: Math.ceil(earlier.length / WEEKS_IN_A_ROW) }, (_, index) =>
    weekRow(pen, earlier.slice(index * WEEKS_IN_A_ROW, (index + 1) * WEEKS_IN_A_ROW)),
  );
  return section(pen, "Migraine days", [
    paragraph(pen, `${observedText(total)}, ${dateRange(total.from, total.to)}`, TEXT.strong),
    paragraph(pen, baselineComparison(report)),
    weekRow(pen, weeks.slice(-WEEKS_IN_A_ROW)),
    earlier.length > 0 ? [overflow.add("Migraine days, earlier weeks", earlierRows, earlier.length)] : [],
    paragraph(pen, `Dark: migraine days. Grey: other observed days. ${OBSERVED_EXPLAINED}`, TEXT.note),
  ]);
}

export function dataSection(pen: Pen, report: Report) {
  const counts = countRatings(report.meals);
  const { manual, import: imported } = report.readingCounts;
  const tally = RATINGS.map((rating, index) => ({
    text: `${RATING_LABELS[rating]}: ${counts[rating]}`,
    style: TEXT.strong,
    x: index * WEEK_WIDTH + SHAPE_WIDTH,
  }));
  const shapes = (top: number) =>
    RATINGS.forEach((rating, index) => {
      drawShape(pen.doc, rating, BODY.left + index * WEEK_WIDTH, top + TEXT.strong.lineHeight / 2);
    });
  const readings = `${counted(imported, "reading")} from a file and ${manual.toLocaleString("en")} entered by hand`;
  return section(pen, "Meals and readings", [
    [...decorated(row(pen, ...tally), shapes), space(2)],
    paragraph(pen, `${completeness(report)} Around the meals: ${readings}.`),
  ]);
}
