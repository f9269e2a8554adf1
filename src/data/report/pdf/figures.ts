import type { jsPDF } from "jspdf";
import { fitCurve, type CurveScale } from "../../meals/rules/curveScale";
import type { RatedMeal } from "../../schema/report";
import type { Rating } from "../../schema/vocabulary";
import { decorated, type Block } from "./layout";
import { BODY, COLOURS, RATING_COLOURS, TEXT } from "./style";

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

export function trace(doc: jsPDF, points: Point[]) {
  points.forEach(({ x, y }, index) => (index === 0 ? doc.moveTo(x, y) : doc.lineTo(x, y)));
  return doc;
}

/** The width to leave for a shape before its word. */
export const SHAPE_WIDTH = 12;

/** Outline, tint and solid as well as circle, diamond and triangle, so that a photocopy keeps the ratings apart. */
export function drawShape(doc: jsPDF, rating: Rating, left: number, y: number) {
  const x = left + 4;
  const colour = RATING_COLOURS[rating];
  doc.setDrawColor(colour).setLineWidth(0.9);
  if (rating === "green") doc.circle(x, y, 3, "S");
  if (rating === "amber") {
    const corners = [
      { x, y: y - 3.5 },
      { x: x + 3.5, y },
      { x, y: y + 3.5 },
      { x: x - 3.5, y },
    ];
    trace(doc.setFillColor(COLOURS.amberTint), corners).close().fillStroke();
  }
  if (rating === "red") doc.setFillColor(colour).triangle(x, y - 3.8, x + 4, y + 3.2, x - 4, y + 3.2, "F");
}

/** Puts a rating's shape on the first line of a block, `x` from the left of the section's body. */
export const withShape = (doc: jsPDF, rating: Rating, x: number, block: Block) =>
  decorated(block, (top) => drawShape(doc, rating, BODY.left + x, top + TEXT.body.lineHeight / 2));

/** The shaded part is the iAUC. Returns the height at which the baseline runs. */
export function drawCurve(doc: jsPDF, meal: RatedMeal, scale: CurveScale, { x, y, width, height }: Box) {
  const fitted = fitCurve(meal, scale, width, height);
  const points = fitted.points.map((point) => ({ x: x + point.x, y: y + point.y }));
  const baselineY = y + fitted.baselineY;

  doc.saveGraphicsState().rect(x, y, width, fitted.baselineY, null).clip().discardPath();
  trace(doc.setFillColor(COLOURS.shade), [{ x, y: baselineY }, ...points, { x: x + width, y: baselineY }]).fill();
  doc.restoreGraphicsState();

  doc.setDrawColor(COLOURS.soft).setLineWidth(0.5).setLineDashPattern([1, 1.5], 0);
  doc.line(x, baselineY, x + width, baselineY).setLineDashPattern([], 0);
  trace(doc.setDrawColor(RATING_COLOURS[meal.rating]).setLineWidth(1).setLineJoin("round"), points).stroke();
  return baselineY;
}
