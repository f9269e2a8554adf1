import type { RankedOutline } from "../outline/rankedMeals";
import { drawCurve, drawShape, SHAPE_WIDTH } from "./figures";
import { decorated, flow, heightOf, MARGIN_X, row, space, wideParagraph, type Block, type Cell } from "./layout";
import { BODY, COLOURS, PAGE, TEXT, type TextStyle } from "./style";
import type { PdfWriter } from "./writer";

const CURVE = { width: 78, height: 24 };
const PADDING = 3;
const KEY_HEIGHT = 52;

type Column = keyof RankedOutline["columns"];

const PLACES: Record<Column, Omit<Cell, "text">> = {
  rank: { x: MARGIN_X, width: 20, align: "right" },
  when: { x: MARGIN_X + 26, width: 77 },
  foods: { x: MARGIN_X + 105, width: 128 },
  rating: { x: MARGIN_X + 236 + SHAPE_WIDTH, width: 60 },
  iauc: { x: MARGIN_X + 296, width: 44, align: "right", style: TEXT.figure },
  baseline: { x: MARGIN_X + 340, width: 38, align: "right" },
  peak: { x: MARGIN_X + 378, width: 34, align: "right" },
  curve: { x: BODY.width - CURVE.width - 2 },
};

const cellsOf = (texts: Record<Column, Cell["text"]>, style?: TextStyle) =>
  (Object.keys(PLACES) as Column[]).map((column): Cell => ({
    ...PLACES[column],
    text: texts[column],
    style: style ?? PLACES[column].style ?? TEXT.table,
  }));

/** The heading, and the steepest meal's curve with its axes named: the key to all the curves below. */
function introduction(pdf: PdfWriter, { heading, note, axes, meals, scale }: RankedOutline): Block {
  const explanation = row(pdf, { text: note, style: TEXT.soft, x: MARGIN_X, width: 320 });

  function drawKey(top: number) {
    const box = { x: PAGE.right - CURVE.width - 2, y: top + 5, width: CURVE.width, height: KEY_HEIGHT };
    const label = (name: string, y: number) => pdf.write(name, TEXT.note, box.x - 4, y - 5, "right");
    const bottom = box.y + box.height;
    pdf.doc.setDrawColor(COLOURS.hairline).setLineWidth(0.5).rect(box.x, box.y, box.width, box.height, "S");
    const baselineY = drawCurve(pdf.doc, meals.at(-1)!, scale, box);
    label(axes.top, box.y);
    label(axes.baseline, baselineY);
    pdf.write(axes.start, TEXT.note, box.x, bottom);
    pdf.write(axes.end, TEXT.note, box.x + box.width, bottom, "right");
  }

  const block = [...wideParagraph(pdf, heading, TEXT.heading), ...explanation];
  return decorated([...block, space(Math.max(4, KEY_HEIGHT + 20 - heightOf(block)))], drawKey);
}

function mealRow(pdf: PdfWriter, ranked: RankedOutline, meal: RankedOutline["meals"][number]): Block {
  const { day, time, type, ...others } = ranked.describe(meal);
  const lines = row(pdf, ...cellsOf({ ...others, when: [day, `${time} ${type}`], curve: [] }));
  const filler = space(PADDING + Math.max(0, CURVE.height - heightOf(lines)));
  const drawn = decorated(lines, (top) => {
    drawShape(pdf.doc, meal.rating, BODY.left + PLACES.rating.x! - SHAPE_WIDTH, top + TEXT.table.lineHeight / 2);
    drawCurve(pdf.doc, meal, ranked.scale, { ...CURVE, x: BODY.left + PLACES.curve.x!, y: top });
  });
  return [space(PADDING), ...drawn, filler, { height: 0, draw: (top) => pdf.rule(top) }];
}

/** Draws from `top` on, and returns where the table ends on its last page. */
export function drawMealTable(pdf: PdfWriter, ranked: RankedOutline, top: number) {
  const header: Block = [
    ...row(pdf, ...cellsOf(ranked.columns, TEXT.column)),
    { height: PADDING, draw: (y) => pdf.rule(y + PADDING, COLOURS.accent, 1) },
  ];
  function drawTable(meals: RankedOutline["meals"], opening: () => Block, from: number) {
    const [first, ...others] = meals.map((meal) => mealRow(pdf, ranked, meal));
    return first ? flow(pdf, others, flow(pdf, [[...opening(), ...header, ...first]], from), header) : from;
  }
  const { heading, note, meals } = ranked.highStarts;
  const apart = () => [
    space(4 * PADDING),
    ...wideParagraph(pdf, heading, TEXT.heading),
    ...wideParagraph(pdf, note, TEXT.soft),
    space(PADDING),
  ];
  return drawTable(
    meals,
    apart,
    drawTable(ranked.meals, () => introduction(pdf, ranked), top),
  );
}
