import { autoTable, type CellHookData, type Styles } from "jspdf-autotable";
import type { RatedMeal } from "../../schema/report";
import type { RankedOutline } from "../rankedMeals";
import { drawCurve, drawShape, SHAPE_WIDTH } from "./figures";
import { decorated, flow, heightOf, row, space, wideParagraph, type Block } from "./layout";
import { FONT_NAME, type Pen } from "./pen";
import { BODY, COLOURS, PAGE, TEXT } from "./style";

const CURVE = { width: 78, height: 32 };
const PADDING = 3;
const ROW_HEIGHT = CURVE.height + 2 * PADDING;
const TABLE_HEAD_HEIGHT = 26;
const KEY_HEIGHT = 52;

const COLUMN_STYLES: Record<keyof RankedOutline["columns"], Partial<Styles>> = {
  rank: { cellWidth: 27, halign: "right" },
  when: { cellWidth: 74, cellPadding: { vertical: PADDING, left: 7 } },
  foods: { cellWidth: 114 },
  rating: { cellWidth: 65, cellPadding: { vertical: PADDING, left: PADDING + SHAPE_WIDTH } },
  iauc: { cellWidth: 50, halign: "right", fontStyle: "bold" },
  baseline: { cellWidth: 42, halign: "right" },
  peak: { cellWidth: 40, halign: "right" },
  curve: { cellWidth: CURVE.width + 9, halign: "center" },
};

/** The heading, and the steepest meal's curve with its axes named: the key to all the curves below. */
function introduction(pen: Pen, { heading, note, axes, meals, scale }: RankedOutline): Block {
  const explanation = row(pen, { text: note, style: TEXT.soft, x: PAGE.left - BODY.left, width: 320 });

  function drawKey(top: number) {
    const box = { x: PAGE.right - CURVE.width - 2, y: top + 5, width: CURVE.width, height: KEY_HEIGHT };
    const label = (name: string, y: number) => pen.write(name, TEXT.note, box.x - 4, y - 5, "right");
    const bottom = box.y + box.height;
    pen.doc.setDrawColor(COLOURS.hairline).setLineWidth(0.5).rect(box.x, box.y, box.width, box.height, "S");
    const baselineY = drawCurve(pen.doc, meals.at(-1)!, scale, box);
    label(axes.top, box.y);
    label(axes.baseline, baselineY);
    pen.write(axes.start, TEXT.note, box.x, bottom);
    pen.write(axes.end, TEXT.note, box.x + box.width, bottom, "right");
  }

  const block = [...wideParagraph(pen, heading, TEXT.heading), ...explanation];
  return decorated([...block, space(Math.max(4, KEY_HEIGHT + 20 - heightOf(block)))], drawKey);
}

function cellsOf(pen: Pen, ranked: RankedOutline, meal: RatedMeal) {
  const { day, time, type, foods, peak, ...others } = ranked.describe(meal);
  return { ...others, when: `${day}\n${time} ${type}`, foods: pen.printable(foods), peak: peak.join("\n"), curve: "" };
}

/** Draws from `top` on, and returns where the table ends on its last page. */
export function drawMealTable(pen: Pen, ranked: RankedOutline, top: number) {
  const { meals, scale, columns } = ranked;
  if (meals.length === 0) return top;
  const { doc } = pen;
  const firstRows = TABLE_HEAD_HEIGHT + 2 * ROW_HEIGHT;
  const startY = flow(pen, [[...introduction(pen, ranked), space(firstRows)]], top) - firstRows;
  let endY = startY;

  function drawFigures({ section, row, column, cell }: CellHookData) {
    endY = cell.y + cell.height;
    // The part of a row that runs on to another page has the index -1.
    const meal = section === "body" ? meals[row.index] : undefined;
    if (!meal) return;
    const middleY = cell.y + cell.height / 2;
    if (column.dataKey === "rating") drawShape(doc, meal.rating, cell.x + PADDING, middleY - 0.5);
    if (column.dataKey === "curve") {
      drawCurve(doc, meal, scale, { ...CURVE, x: PAGE.right - CURVE.width - 2, y: middleY - CURVE.height / 2 });
    }
  }

  const head = Object.entries(COLUMN_STYLES).map(
    ([key, styles]) => [key, { content: columns[key as keyof typeof columns].join("\n"), styles }] as const,
  );
  autoTable(doc, {
    startY,
    theme: "plain",
    rowPageBreak: "avoid",
    margin: {
      left: PAGE.left,
      right: doc.internal.pageSize.getWidth() - PAGE.right,
      top: PAGE.top,
      bottom: doc.internal.pageSize.getHeight() - PAGE.bottom,
    },
    styles: { font: FONT_NAME, fontSize: 8.5, cellPadding: PADDING, valign: "middle", textColor: COLOURS.ink },
    headStyles: { fontSize: 8, textColor: COLOURS.accent, lineColor: COLOURS.accent, lineWidth: { bottom: 1.5 } },
    bodyStyles: { minCellHeight: ROW_HEIGHT, lineColor: COLOURS.hairline, lineWidth: { bottom: 0.4 } },
    columnStyles: COLUMN_STYLES,
    head: [Object.fromEntries(head)],
    body: meals.map((meal) => cellsOf(pen, ranked, meal)),
    didDrawCell: drawFigures,
  });
  return endY;
}
