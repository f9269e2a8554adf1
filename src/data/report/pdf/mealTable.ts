import { autoTable, type CellHookData, type Styles } from "jspdf-autotable";
import type { RatedMeal, Report } from "../../schema/report";
import { formatGlucose, formatGlucoseWithUnit, UNIT_LABELS, type Unit } from "../../schema/units";
import { weekdayAndDate } from "../../text/dates";
import { formatIauc, iaucUnit } from "../../text/findings";
import { foodsWithPortions, mealTypeLabel, RATING_LABELS } from "../../text/meals";
import { WINDOW_MIN } from "../../therapy/rating";
import { wallClock } from "../../time/calendar";
import { peakOf, sharedScale, type CurveScale } from "../curveScale";
import { drawCurve, drawShape, SHAPE_WIDTH } from "./figures";
import { decorated, flow, heightOf, row, space, wideParagraph, type Block } from "./layout";
import { FONT_NAME, type Pen } from "./pen";
import { BODY, COLOURS, PAGE, TEXT } from "./style";

const CURVE = { width: 78, height: 32 };
const PADDING = 3;
const ROW_HEIGHT = CURVE.height + 2 * PADDING;
const TABLE_HEAD_HEIGHT = 26;
const KEY_HEIGHT = 52;

const columnsIn = (unit: Unit) =>
  ({
    rank: ["Rank", { cellWidth: 27, halign: "right" }],
    when: ["Eaten", { cellWidth: 74, cellPadding: { vertical: PADDING, left: 7 } }],
    foods: ["Foods (portions)", { cellWidth: 114 }],
    rating: ["Rating", { cellWidth: 65, cellPadding: { vertical: PADDING, left: PADDING + SHAPE_WIDTH } }],
    iauc: [`iAUC\n${iaucUnit(unit)}`, { cellWidth: 50, halign: "right", fontStyle: "bold" }],
    baseline: [`Baseline\n${UNIT_LABELS[unit]}`, { cellWidth: 42, halign: "right" }],
    peak: [`Peak\n${UNIT_LABELS[unit]}`, { cellWidth: 40, halign: "right" }],
    curve: ["Two-hour curve", { cellWidth: CURVE.width + 9, halign: "center" }],
  }) satisfies Record<string, [heading: string, Partial<Styles>]>;

/** The heading, and the steepest meal's curve with its axes named: the key to all the curves below. */
function introduction(pen: Pen, { meals, unit, zone }: Report, scale: CurveScale): Block {
  const signed = (sign: string, valueMgdl: number) => sign + formatGlucoseWithUnit(valueMgdl, unit);
  const [above, below] = [signed("+", scale.aboveMgdl), signed("−", scale.belowMgdl)];
  const text =
    `Smallest rise first. Times are the first bite, in the zone ${zone}. All curves share one scale: ` +
    `${WINDOW_MIN} minutes across, and from ${below} to ${above} around the meal's own baseline, which is dotted. ` +
    "The shaded area is the iAUC. Under each peak is its time after the first bite.";
  const explanation = row(pen, { text, style: TEXT.soft, x: PAGE.left - BODY.left, width: 320 });

  function drawKey(top: number) {
    const box = { x: PAGE.right - CURVE.width - 2, y: top + 5, width: CURVE.width, height: KEY_HEIGHT };
    const label = (name: string, y: number) => pen.write(name, TEXT.note, box.x - 4, y - 5, "right");
    const bottom = box.y + box.height;
    pen.doc.setDrawColor(COLOURS.hairline).setLineWidth(0.5).rect(box.x, box.y, box.width, box.height, "S");
    const baselineY = drawCurve(pen.doc, meals.at(-1)!, scale, box);
    label(above, box.y);
    label("Baseline", baselineY);
    pen.write("0", TEXT.note, box.x, bottom);
    pen.write(`${WINDOW_MIN} min`, TEXT.note, box.x + box.width, bottom, "right");
  }

  const block = [...wideParagraph(pen, "Ranked meals", TEXT.heading), ...explanation];
  return decorated([...block, space(Math.max(4, KEY_HEIGHT + 20 - heightOf(block)))], drawKey);
}

function cellsOf(pen: Pen, meal: RatedMeal, index: number, { zone, unit }: Report) {
  const [date = "", time] = wallClock(Date.parse(meal.eatenAt), zone).split("T");
  const [peakMin, peakMgdl] = peakOf(meal);
  const peak =
    peakMgdl > meal.baselineMgdl ? `${formatGlucose(peakMgdl, unit)}\n${Math.round(peakMin)} min` : "no rise";
  return {
    rank: String(index + 1),
    when: `${weekdayAndDate(date)}\n${time} ${mealTypeLabel(meal.type)}`,
    foods: pen.printable(foodsWithPortions(meal.items)),
    rating: RATING_LABELS[meal.rating],
    iauc: formatIauc(meal.iaucMgdlMin, unit),
    baseline: formatGlucose(meal.baselineMgdl, unit),
    peak,
    curve: "",
  };
}

/** Draws from `top` on, and returns where the table ends on its last page. */
export function drawMealTable(pen: Pen, report: Report, top: number) {
  const { meals, unit } = report;
  if (meals.length === 0) return top;
  const { doc } = pen;
  const scale = sharedScale(meals);
  const firstRows = TABLE_HEAD_HEIGHT + 2 * ROW_HEIGHT;
  const startY = flow(pen, [[...introduction(pen, report, scale), space(firstRows)]], top) - firstRows;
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

  const columns = Object.entries(columnsIn(unit));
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
    columnStyles: Object.fromEntries(columns.map(([key, [, styles]]) => [key, styles])),
    head: [Object.fromEntries(columns.map(([key, [content, styles]]) => [key, { content, styles }]))],
    body: meals.map((meal, index) => cellsOf(pen, meal, index, report)),
    didDrawCell: drawFigures,
  });
  return endY;
}
