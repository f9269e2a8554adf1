import { expect, test } from "vitest";
import { formatGlucose, formatGlucoseRange } from "../format/numbers";
import { formatIauc } from "../meals/text/iauc";
import { isInRange, toMgdl, UNITS } from "./units";

test("6.0 mmol/L is stored as about 108.1 mg/dL", () => expect(toMgdl(6, "mmol")).toBeCloseTo(108.1, 1));

test("every value that a meter shows in mmol/L is shown again as it was typed", () => {
  const typed = Array.from({ length: 322 }, (_, step) => ((12 + step) / 10).toFixed(1));
  expect(typed.map((value) => formatGlucose(toMgdl(Number(value), "mmol"), "mmol"))).toEqual(typed);
});

test("readings from 20 to 600 mg/dL are accepted, and no others", () => {
  expect([19.9, 20, 600, 600.1, 700, NaN].filter(isInRange)).toEqual([20, 600]);
});

test.each(UNITS)("both ends of the range that is named in %s are accepted", (unit) => {
  const ends = formatGlucoseRange(unit)
    .match(/[\d.]+/g)
    .map((end) => isInRange(toMgdl(Number(end), unit)));
  expect(ends).toEqual([true, true]);
});

test.each(UNITS)("in %s, two areas that differ in rating never print alike", (unit) => {
  expect(new Set([1999, 2000, 3999, 4000].map((area) => formatIauc(area, unit))).size).toBe(4);
});
