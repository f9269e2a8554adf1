import { expect, test } from "vitest";
import { fitCurve, peakOf, sharedScale } from "./curveScale";

const meal = (...values) => ({ baselineMgdl: values[0], curve: values.map((value, index) => [60 * index, value]) });

test("the steepest rise and the deepest dip of all the meals just fill the box", () => {
  const [steep, dipping] = [meal(90, 210, 90), meal(130, 130, 90)];
  const scale = sharedScale([steep, dipping]);
  expect(fitCurve(steep, scale, 100, 40).points[1]).toEqual({ x: 50, y: 0 });
  expect(fitCurve(dipping, scale, 100, 40).points[2]).toEqual({ x: 100, y: 40 });
});

test("equal rises from different baselines look alike", () => {
  const meals = [meal(80, 120, 85), meal(115, 155, 120)];
  const [first, second] = meals.map((one) => fitCurve(one, sharedScale(meals), 100, 40));
  expect(first).toEqual(second);
});

test("a small rise looks small even when it is the steepest", () => {
  const gentle = meal(90, 100, 90);
  const { baselineY, points } = fitCurve(gentle, sharedScale([gentle]), 100, 40);
  expect(baselineY - points[1].y).toBeLessThan(40 / 4);
});

test("the peak is the first time that the highest value is reached", () => {
  expect(peakOf(meal(90, 140, 140))).toEqual([60, 140]);
});
