import * as m from "#messages";
import type { Outline } from "../outline/outline";
import { trace } from "./figures";
import { paragraph, row, section, wideParagraph, type Block } from "./layout";
import { BODY, COLOURS, TEXT, type TextStyle } from "./style";
import type { PdfWriter } from "./writer";

type Test = Outline["test"];

const CHART_HEIGHT = 96;
const AXIS_WIDTH = 20;
const EPISODE_XS = [0, 150, 260, 350];
const COLUMN_XS = [0, 150, 290];

function profileChart(pdf: PdfWriter, { median, band, levels, times }: NonNullable<Test["profile"]>): Block {
  const { doc } = pdf;
  const [left, width] = [BODY.left + AXIS_WIDTH, BODY.width - AXIS_WIDTH - 10];

  function draw(top: number) {
    const placed = (points: typeof median) =>
      points.map(({ x, y }) => ({ x: left + x * width, y: top + y * CHART_HEIGHT }));
    trace(doc.setFillColor(COLOURS.shade), placed(band)).fill();
    doc.setDrawColor(COLOURS.hairline).setLineWidth(0.5).rect(left, top, width, CHART_HEIGHT, "S");
    doc.setDrawColor(COLOURS.soft).setLineDashPattern([1, 1.5], 0);
    for (const { y, label } of levels) {
      doc.line(left, top + y * CHART_HEIGHT, left + width, top + y * CHART_HEIGHT);
      pdf.write(label, TEXT.note, left - 3, top + y * CHART_HEIGHT - TEXT.note.lineHeight / 2, "right");
    }
    trace(doc.setLineDashPattern([], 0).setDrawColor(COLOURS.ink).setLineWidth(1.2), placed(median)).stroke();
    for (const { x, label } of times) pdf.write(label, TEXT.note, left + x * width, top + CHART_HEIGHT + 1, "center");
  }
  return [{ height: CHART_HEIGHT + TEXT.note.lineHeight + 4, draw }];
}

function comparisonTable(pdf: PdfWriter, { columns, rows, caveat }: NonNullable<Test["comparison"]>) {
  const line = (texts: string[], style: TextStyle = TEXT.body) =>
    row(pdf, ...texts.map((text, index) => ({ text, x: COLUMN_XS[index], style: index > 0 ? style : TEXT.soft })));
  return [line(columns, TEXT.strong), ...rows.map((texts) => line(texts)), paragraph(pdf, caveat, TEXT.note)];
}

function episodeTable(pdf: PdfWriter, { columns, rows, note }: NonNullable<Test["episodes"]>) {
  const line = (
    { when, extreme, length, device }: Record<keyof typeof columns, string>,
    style: TextStyle = TEXT.body,
  ) => row(pdf, ...[when, extreme, length, device].map((text, index) => ({ text, x: EPISODE_XS[index], style })));
  return [line(columns, TEXT.strong), ...rows.map((one) => line(one)), note ? paragraph(pdf, note, TEXT.note) : []];
}

export function testChapter(pdf: PdfWriter, { purpose, test }: Outline): Block[] {
  const { title, completeness, profile, episodes, comparison } = test;
  return [
    [
      wideParagraph(pdf, title, TEXT.heading),
      ...section(pdf, m.pdf_meals_heading(), [paragraph(pdf, purpose), paragraph(pdf, completeness)]),
    ],
    profile ? section(pdf, profile.heading, [profileChart(pdf, profile), paragraph(pdf, profile.note, TEXT.note)]) : [],
    episodes ? section(pdf, episodes.heading, episodeTable(pdf, episodes)) : [],
    comparison ? section(pdf, comparison.heading, comparisonTable(pdf, comparison)) : [],
  ].map((blocks) => blocks.flat());
}
