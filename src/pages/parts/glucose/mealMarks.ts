import type { Plugin } from "chart.js";
import { windowEndMs } from "../../../data/meals/rules/rating";
import type { Rating } from "../../../data/schema/vocabulary";
import { SHAPES } from "../meals/shapes";

export interface MealMark {
  atMs: number;
  /** The list below the chart names each meal under this. */
  time: string;
  /** Null while it is hidden or missing. */
  rating: Rating | null;
}

export interface MealMarkOptions {
  meals: MealMark[];
  colours: Record<Rating | "unrated" | "ink", string>;
  font: string;
}

/** Neighbours take turns between the lines, which gives each time room up to the next meal but one. */
const LINES = 2;
const LINE_HEIGHT = 17;
const SHAPE_WIDTH = 15;

export const MEAL_MARKS_HEIGHT = LINES * LINE_HEIGHT;

/** Shades each meal's two hours, and writes its rating's shape and its time above them. A time that has no room is left out. */
export const mealMarks: Plugin<"line", MealMarkOptions> = {
  id: "mealMarks",
  beforeDatasetsDraw({ ctx, chartArea, scales, width }, _args, { meals, colours, font }) {
    const xOf = (atMs: number) => Math.min(chartArea.right, scales.x!.getPixelForValue(atMs));
    meals.forEach(({ atMs, time, rating }, index) => {
      const [left, top] = [xOf(atMs), (index % LINES) * LINE_HEIGHT];
      const next = meals[index + LINES];
      ctx.save();
      ctx.translate(left, top);
      ctx.fillStyle = colours[rating ?? "unrated"];
      ctx.fill(new Path2D(SHAPES[rating ?? "unrated"]));
      ctx.globalAlpha = 0.14;
      ctx.fillRect(0, LINE_HEIGHT - 2, xOf(windowEndMs(atMs)) - left, chartArea.bottom - top - LINE_HEIGHT + 2);
      Object.assign(ctx, { globalAlpha: 1, fillStyle: colours.ink, font, textBaseline: "middle" });
      const room = (next ? xOf(next.atMs) - 4 : width) - left - SHAPE_WIDTH;
      if (ctx.measureText(time).width <= room) ctx.fillText(time, SHAPE_WIDTH, 7);
      ctx.restore();
    });
  },
};
