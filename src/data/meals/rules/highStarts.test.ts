import { expect, test } from "vitest";
import { isEvidence, withStarts } from "./highStarts";

test("a meal started high from 15 mg/dL above the median baseline on", () => {
  const meals = withStarts([80, 85, 90, 90, 90, 104.9, 105].map((baselineMgdl) => ({ baselineMgdl })));
  expect(meals.filter(({ startedHigh }) => startedHigh)).toEqual([{ baselineMgdl: 105, startedHigh: true }]);
});

test("after a high start only a large rise is evidence", () => {
  expect(["green", "amber", "red"].map((rating) => isEvidence({ rating, startedHigh: true }))).toEqual([
    false,
    false,
    true,
  ]);
});
