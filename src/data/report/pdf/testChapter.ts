import type { Outline } from "../outline";
import { trace } from "./figures";
import { paragraph, row, section, wideParagraph, type Block } from "./layout";
import type { Pen } from "./pen";
import { BODY, COLOURS, TEXT, type TextStyle } from "./style";

type Test = Outline["test"];

const CHART_HEIGHT = 96;
const AXIS_WIDTH = 20;
const EPISODE_XS = [0, 150, 260, 350];
const COLUMN_XS = [0, 150, 290];

function profileChart(pen: Pen, { median, band, levels, times }: NonNullable<Test["profile"]>): Block {
  const { doc } = pen;
  const [left, width] = [BODY.left + AXIS_WIDTH, BODY.width - AXIS_WIDTH - 10];

  function draw(top: number) {
    const placed = (points: typeof median) =>
      points.map(({ x, y }) => ({ x: left + x * width, y: top + y * CHART_HEIGHT }));
    trace(doc.setFillColor(COLOURS.shade), placed(band)).fill();
    doc.setDrawColor(COLOURS.hairline).setLineWidth(0.5).rect(left, top, width, CHART_HEIGHT, "S");
    doc.setDrawColor(COLOURS.soft).setLineDashPattern([1, 1.5], 0);
    for (const { y, label } of levels) {
      doc.line(left, top + y * CHART_HEIGHT, left + width, top + y * CHART_HEIGHT);
      pen.write(label, TEXT.note, left - 3, top + y * CHART_HEIGHT - TEXT.note.lineHeight / 2, "right");
    }
    trace(doc.setLineDashPattern([], 0).setDrawColor(COLOURS.ink).setLineWidth(1.2), placed(median)).stroke();
    for (const { x, label } of times) pen.write(label, TEXT.note, left + x * width, top + CHART_HEIGHT + 1, "center");
  }
  return [{ height: CHART_HEIGHT + TEXT.note.lineHeight + 4, draw }];
}

function comparisonTable(pen: Pen, { columns, rows, caveat }: NonNullable<Test["comparison"]>) {
  const line = (texts: string[], style: TextStyle = TEXT.body) =>
    row(pen, ...texts.map((text, index) => ({ text, x: COLUMN_XS[index], style: index > 0 ? style : TEXT.soft })));
  return [line(columns, TEXT.strong), ...rows.map((texts) => line(texts)), paragraph(pen, caveat, TEXT.note)];
}

function episodeTable(pen: Pen, { columns, rows, note }: NonNullable<Test["episodes"]>) {
  const line = ({ when, extreme, length, device }: typeof columns, style: TextStyle = TEXT.body) =>
    row(pen, ...[when, extreme, length, device].map((text, index) => ({ text, x: EPISODE_XS[index], style })));
  return [line(columns, TEXT.strong), ...rows.map((one) => line(one)), note ? paragraph(pen, note, TEXT.note) : []];
}

export function testChapter(pen: Pen, { purpose, test }: Outline): Block[] {
  const { heading, period, completeness, profile, episodes, comparison } = test;
  return [
    [
      wideParagraph(pen, `${heading}, ${period}`, TEXT.heading),
      ...section(pen, "Meals", [paragraph(pen, purpose), paragraph(pen, completeness)]),
    ],
    profile ? section(pen, profile.heading, [profileChart(pen, profile), paragraph(pen, profile.note, TEXT.note)]) : [],
    episodes ? section(pen, episodes.heading, episodeTable(pen, episodes)) : [],
    comparison ? section(pen, comparison.heading, comparisonTable(pen, comparison)) : [],
  ].map((blocks) => blocks.flat());
}
