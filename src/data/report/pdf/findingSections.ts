import type { Observed, Report } from "../../schema/report";
import { RATINGS, type Rating } from "../../schema/vocabulary";
import { dateRange } from "../../text/dates";
import {
  baselineComparison,
  completeness,
  followUps,
  historyRows,
  OBSERVED_EXPLAINED,
  observedText,
  ratingLimits,
} from "../../text/findings";
import { RATING_LABELS } from "../../text/meals";
import { counted, listed } from "../../text/words";
import { countRatings } from "../../therapy/evidence";
import { drawWeekBar, SHAPE_WIDTH, withShape } from "./figures";
import { decorated, paragraph, row, section, space, type Block } from "./layout";
import type { Overflow } from "./overflow";
import type { Pen } from "./pen";
import { BODY, TEXT, type TextStyle } from "./style";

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
  const shown = names.findIndex((_, index) => rowOf(index + 1).length >= LINES_FOR_A_LIST);
  const rest = names.slice(shown);
  const pointer = overflow.add(label, [paragraph(pen, rest.join(", "))], { shown, left: rest.length }, ANSWER_X);
  return shown > 0 ? [...rowOf(shown), pointer] : decorated(rowOf(0), (top) => pointer.draw(top));
}

export function historySection(pen: Pen, overflow: Overflow, { history }: Report) {
  const short: [string, string][] = [];
  const lists: Block[] = [];
  for (const [label, answer] of historyRows(history)) {
    const names = [history.preventiveMeds, history.allergies].find((list) => (list.join(", ") || "None") === answer);
    if (names) lists.push(listRow(pen, overflow, label, names.length > 0 ? names : [answer]));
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
  const cut = { shown: WEEKS_IN_A_ROW, left: earlier.length };
  return section(pen, "Migraine days", [
    paragraph(pen, `${observedText(total)}, ${dateRange(total.from, total.to)}`, TEXT.strong),
    paragraph(pen, baselineComparison(report)),
    weekRow(pen, weeks.slice(-WEEKS_IN_A_ROW)),
    earlier.length > 0 ? [overflow.add("Migraine days, earlier weeks", earlierRows, cut)] : [],
    paragraph(pen, `Dark: migraine days. Grey: other observed days. ${OBSERVED_EXPLAINED}`, TEXT.note),
  ]);
}

const RATING_WIDTH = BODY.width / RATINGS.length;

export function dataSection(pen: Pen, report: Report) {
  const counts = countRatings(report.meals);
  const limits = ratingLimits(report.unit);
  const perRating = (textOf: (rating: Rating) => string, style: TextStyle) =>
    row(pen, ...RATINGS.map((rating, at) => ({ text: textOf(rating), style, x: at * RATING_WIDTH + SHAPE_WIDTH })));
  const tally = RATINGS.reduce(
    (block, rating, index) => withShape(pen.doc, rating, index * RATING_WIDTH, block),
    perRating((rating) => `${RATING_LABELS[rating]}: ${counted(counts[rating], "meal")}`, TEXT.strong),
  );
  const { manual, import: imported } = report.readingCounts;
  const sources = [
    imported > 0 && `${counted(imported, "reading")} from a file`,
    manual > 0 && `${counted(manual, "reading")} entered by hand`,
  ].filter((source) => source !== false);
  return section(pen, "Meals and readings", [
    [...tally, ...perRating((rating) => `iAUC ${limits[rating]}`, TEXT.note), space(3)],
    paragraph(pen, `${completeness(report)} Around the meals: ${listed(sources) || "no readings"}.`),
  ]);
}
