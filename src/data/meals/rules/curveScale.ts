import type { RatedMeal } from "../../schema/report";
import { WINDOW_MIN } from "./rating";

type Curved = Pick<RatedMeal, "curve" | "baselineMgdl">;

/** How far above and below its baseline a drawn curve may reach. */
export interface CurveScale {
  aboveMgdl: number;
  belowMgdl: number;
}

/** One scale for all the meals shown together, and never so fine that a small rise looks steep. */
export function sharedScale(meals: readonly Curved[]): CurveScale {
  const scale = { aboveMgdl: 70, belowMgdl: 15 };
  for (const { curve, baselineMgdl } of meals) {
    for (const [, valueMgdl] of curve) {
      scale.aboveMgdl = Math.max(scale.aboveMgdl, valueMgdl - baselineMgdl);
      scale.belowMgdl = Math.max(scale.belowMgdl, baselineMgdl - valueMgdl);
    }
  }
  return scale;
}

/** The curve within a box whose origin is at the top left. */
export function fitCurve({ curve, baselineMgdl }: Curved, scale: CurveScale, width: number, height: number) {
  const yOf = (valueMgdl: number) =>
    (height * (scale.aboveMgdl - (valueMgdl - baselineMgdl))) / (scale.aboveMgdl + scale.belowMgdl);
  return {
    baselineY: yOf(baselineMgdl),
    points: curve.map(([minute, valueMgdl]) => ({ x: (width * minute) / WINDOW_MIN, y: yOf(valueMgdl) })),
  };
}

export const svgPoints = (points: readonly { x: number; y: number }[]) =>
  points.map(({ x, y }) => `${x},${y}`).join(" ");

export const polylineOf = (...fit: Parameters<typeof fitCurve>) => svgPoints(fitCurve(...fit).points);

export const peakOf = ({ curve }: Curved) => curve.reduce((peak, point) => (point[1] > peak[1] ? point : peak));
