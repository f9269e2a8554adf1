import type { Outline } from "../outline";
import { drawWeekBar, SHAPE_WIDTH, withShape } from "./figures";
import { decorated, paragraph, row, section, space, type Block } from "./layout";
import type { Overflow } from "./overflow";
import type { Pen } from "./pen";
import { BODY, TEXT, type TextStyle } from "./style";

export function followUpSection(pen: Pen, { heading, points, whenNone }: Outline["followUps"]) {
  const rows = points.map((text) => row(pen, { text: "•", width: 8 }, { text, style: TEXT.strong, x: 8 }));
  return section(pen, heading, rows.length > 0 ? rows : [paragraph(pen, whenNone)]);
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

export function historySection(pen: Pen, overflow: Overflow, { heading, rows }: Outline["history"]) {
  const short: [string, string][] = [];
  const lists: Block[] = [];
  for (const { label, answer, names } of rows) {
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
  return section(pen, heading, [...pairs, ...lists]);
}

const WEEKS_IN_A_ROW = 4;
const WEEK_WIDTH = BODY.width / WEEKS_IN_A_ROW;

type Week = Outline["migraine"]["weeks"][number];

function weekRow(pen: Pen, weeks: Week[]): Block {
  const cells = (textOf: (week: Week) => string, style = TEXT.note) =>
    row(pen, ...weeks.map((week, index) => ({ text: textOf(week), style, x: index * WEEK_WIDTH, width: WEEK_WIDTH })));
  const bars = decorated([space(8)], (top) =>
    weeks.forEach((week, index) => {
      const x = BODY.left + index * WEEK_WIDTH;
      drawWeekBar(pen.doc, week, { x, y: top + 1, width: WEEK_WIDTH - 14, height: 5 });
    }),
  );
  return [space(3), ...cells((week) => week.period), ...bars, ...cells((week) => week.finding), space(3)];
}

export function migraineSection(pen: Pen, overflow: Overflow, migraine: Outline["migraine"]) {
  const { heading, finding, comparison, weeks, note } = migraine;
  const earlier = weeks.slice(0, -WEEKS_IN_A_ROW);
  const earlierRows = Array.from({ length: Math.ceil(earlier.length / WEEKS_IN_A_ROW) }, (_, index) =>
    weekRow(pen, earlier.slice(index * WEEKS_IN_A_ROW, (index + 1) * WEEKS_IN_A_ROW)),
  );
  const cut = { shown: WEEKS_IN_A_ROW, left: earlier.length };
  return section(pen, heading, [
    paragraph(pen, finding, TEXT.strong),
    paragraph(pen, comparison),
    weekRow(pen, weeks.slice(-WEEKS_IN_A_ROW)),
    earlier.length > 0 ? [overflow.add(`${heading}, earlier weeks`, earlierRows, cut)] : [],
    paragraph(pen, note, TEXT.note),
  ]);
}

export function dataSection(pen: Pen, { heading, ratings, note }: Outline["overview"]) {
  const width = BODY.width / ratings.length;
  const perRating = (textOf: (one: (typeof ratings)[number]) => string, style: TextStyle) =>
    row(
      pen,
      ...ratings.map((one, at) => ({
        text: textOf(one),
        style,
        x: at * width + SHAPE_WIDTH,
        width: width - SHAPE_WIDTH,
      })),
    );
  const tally = ratings.reduce(
    (block, { rating }, index) => withShape(pen.doc, rating, index * width, block),
    perRating(({ label, count }) => `${label}: ${count}`, TEXT.strong),
  );
  return section(pen, heading, [
    [...tally, ...perRating(({ limits }) => limits, TEXT.note), space(3)],
    paragraph(pen, note),
  ]);
}
