import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { mealAt, samplesAfter, SEEDED } from "../../testing/diaries";
import { MINUTE_MS } from "../../time/calendar";
import { assessMeals, isWaitingForReadings } from "./rating";

const EATEN_MS = Date.parse("2026-03-13T08:00:00Z");
const after = (minutes) => EATEN_MS + minutes * MINUTE_MS;

const assessed = (points, nowMs = Infinity) =>
  assessMeals([mealAt(EATEN_MS)], samplesAfter(EATEN_MS, points), nowMs)[0];
const assess = (points, nowMs) => assessed(points, nowMs).assessment;

const at = (minutes, values) => minutes.map((minute, index) => [minute, values[index] ?? values]);
const HALF_HOURLY = [0, 30, 60, 90, 120];

describe("the area", () => {
  test("90 before the meal and then 120, 110, 100 and 95 is green, at 1875 mg/dL·min", () => {
    const result = assess(at(HALF_HOURLY, [90, 120, 110, 100, 95]));
    expect(result).toMatchObject({ baselineMgdl: 90, iaucMgdlMin: 1875, rating: "green" });
  });

  test.each([
    [1999.4, 1999, "green"],
    [1999.5, 2000, "amber"],
    [3999.4, 3999, "amber"],
    [3999.5, 4000, "red"],
  ])("an area of %d is rounded to %d and only then rated %s", (area, iaucMgdlMin, rating) => {
    for (const baseline of [72.3, 90, 101.7, 133.1]) {
      const values = [baseline, baseline + area / 30, baseline, baseline, baseline];
      expect(assess(at(HALF_HOURLY, values))).toMatchObject({ iaucMgdlMin, rating });
    }
  });

  test("a dip below the baseline takes nothing away", () => {
    expect(assess(at(HALF_HOURLY, [90, 130, 90, 50, 50])).iaucMgdlMin).toBe(1200);
    expect(assess(at(HALF_HOURLY, [90, 80, 70, 80, 85])).iaucMgdlMin).toBe(0);
  });

  test("a segment that crosses the baseline counts only its triangle above", () => {
    // Up to +30 in 30 minutes, then down through the baseline after another 15.
    expect(assess(at(HALF_HOURLY, [90, 120, 60, 60, 60])).iaucMgdlMin).toBe(450 + 225);
  });
});

describe("the ends of the curve", () => {
  const later = at([30, 60, 90, 120], 120);

  test("the baseline is the mean of minutes -30 to 0, both included", () => {
    expect(assess([...at([-31, -30, -10, 0], [300, 80, 90, 100]), ...later]).baselineMgdl).toBe(90);
  });

  test("readings at the same instant count as one, their mean", () => {
    expect(assess([...at([-20, -10, -10], [80, 90, 110]), ...later]).baselineMgdl).toBe(90);
    expect(assess(at([-5, 30, 30, 60, 90], 100)).obstacle).toBe("tooFewReadings");
  });

  test("the curve starts at the baseline, unless a reading falls exactly on the first bite", () => {
    expect(assess([...at([-20, -10], [80, 100]), ...later]).curve[0]).toEqual([0, 90]);
    expect(assess([...at([-20, 0], [80, 100]), ...later]).curve[0]).toEqual([0, 100]);
  });

  test.each([
    ["interpolated towards a reading 30 minutes after the last", 140, 110],
    ["held if the next reading comes later than that", 141, 120],
  ])("minute 120 is %s", (_, nextMin, valueMgdl) => {
    const points = at([0, 30, 60, 90, 110, nextMin], [90, 120, 120, 120, 120, 90]);
    expect(assess(points).curve.at(-1)).toEqual([120, valueMgdl]);
  });
});

describe("a meal that cannot be rated says why", () => {
  test.each([
    ["no reading near it", [-31, 121], { obstacle: "noReadings" }],
    ["a baseline that is 31 minutes old", [-31, 30, 60, 90, 120], { obstacle: "noBaseline" }],
    ["three readings in its two hours", [-5, 30, 60, 90], { obstacle: "tooFewReadings" }],
    ["a gap of 31 minutes", [0, 30, 61, 90, 120], { obstacle: "gap", fromMin: 30, toMin: 61 }],
    ["a first reading at minute 31", [-1, 31, 60, 90, 120], { obstacle: "gap", fromMin: 0, toMin: 31 }],
    ["readings that stop at minute 20", [0, 5, 10, 15, 20], { obstacle: "gap", fromMin: 20, toMin: 120 }],
  ])("%s", (_, minutes, reason) => expect(assess(at(minutes, 100))).toEqual({ evaluable: false, ...reason }));

  test("gaps of exactly 30 minutes are accepted, at whatever second the sensor reads", () => {
    for (let second = 1; second < 60; second++) {
      const minutes = [-30, 0, 30, 60, 90].map((minute) => minute + second / 60);
      expect(assess(at(minutes, 100)).evaluable).toBe(true);
    }
  });

  test("a meal is not rated until its two hours have passed", () => {
    expect(assess(at(HALF_HOURLY, 100), after(120) - 1).obstacle).toBe("inProgress");
    expect(assess(at(HALF_HOURLY, 100), after(120)).evaluable).toBe(true);
  });

  test.each([
    ["an hour apart are both left out", [0, 60], ["overlap", "overlap"]],
    ["at the same instant are both left out", [0, 0], ["overlap", "overlap"]],
    ["119 minutes apart are left out, and a third is not", [119, 300, 0], ["overlap", "green", "overlap"]],
    ["exactly 120 minutes apart are both rated", [0, 120], ["green", "green"]],
  ])("two meals %s", (_, minutes, outcomes) => {
    const sensor = Array.from({ length: 100 }, (_, step) => [5 * step - 30, 100]);
    const meals = minutes.map((minute) => mealAt(after(minute)));
    const results = assessMeals(meals, samplesAfter(EATEN_MS, sensor), Infinity);
    expect(results.map(({ assessment }) => assessment.rating ?? assessment.obstacle)).toEqual(outcomes);
  });
});

describe("waiting for a sensor's file", () => {
  test.each([
    ["without readings waits while no file reaches it", [], -Infinity, true],
    ["that a file covers only in part waits", [-5, 0, 5], after(5), true],
    ["that a file has passed over no longer waits", [], after(120), false],
    ["with too few finger pricks does not wait", [-5, 30], -Infinity, false],
    ["that is rated does not wait", HALF_HOURLY, -Infinity, false],
  ])("a meal %s", (_, minutes, importedUntilMs, waits) => {
    expect(isWaitingForReadings(assessed(at(minutes, 100)), [{ fromMs: -Infinity, toMs: importedUntilMs }])).toBe(
      waits,
    );
  });

  test("a meal from before the only imported file still waits for an earlier one", () => {
    expect(isWaitingForReadings(assessed([]), [{ fromMs: after(600), toMs: after(6000) }])).toBe(true);
  });

  test("a meal too close to another never waits, since no file can help it", () => {
    const [meal] = assessMeals([mealAt(EATEN_MS), mealAt(after(60))], [], Infinity);
    expect(isWaitingForReadings(meal, [])).toBe(false);
  });
});

describe("for any readings that allow a rating", () => {
  const value = fc.integer({ min: 50, max: 250 });
  const readings = fc
    .array(fc.tuple(fc.integer({ min: 5, max: 25 }), value), { minLength: 36, maxLength: 36 })
    .map((steps) => {
      let minute = -30;
      return steps.map(([gapMin, valueMgdl]) => [(minute += gapMin), valueMgdl]);
    });
  const always = (...parts) => fc.assert(fc.property(...parts), SEEDED);

  test("the iAUC agrees with numeric integration", () =>
    always(readings, (points) => {
      const before = points.filter(([minute]) => minute <= 0).map(([, valueMgdl]) => valueMgdl);
      const baseline = before.reduce((sum, one) => sum + one) / before.length;
      const knots = [points.find(([minute]) => minute === 0) ?? [0, baseline], ...points.filter(([min]) => min > 0)];
      let area = 0;
      for (let minute = 0.025; minute < 120; minute += 0.05) {
        const next = knots.findIndex(([knotMin]) => knotMin > minute);
        const [[x0, y0], [x1, y1]] = [knots[next - 1], knots[next]];
        area += 0.05 * Math.max(0, y0 + ((y1 - y0) * (minute - x0)) / (x1 - x0) - baseline);
      }
      expect(Math.abs(assess(points).iaucMgdlMin - area)).toBeLessThan(0.6);
    }));

  test("the order of the readings, and a second copy of each, change nothing", () =>
    always(
      readings.chain((points) => fc.tuple(fc.constant(points), fc.shuffledSubarray(points, { minLength: 36 }))),
      ([points, shuffled]) => void expect(assess([...shuffled, ...points])).toEqual(assess(points)),
    ));

  test("a sensor that reads too high or too low by a constant gives the same iAUC", () =>
    always(readings, fc.integer({ min: -300, max: 300 }), (points, tenths) => {
      const shifted = points.map(([minute, valueMgdl]) => [minute, valueMgdl + tenths / 10]);
      expect(assess(shifted).iaucMgdlMin).toBe(assess(points).iaucMgdlMin);
    }));

  test("higher readings after the meal never lower the iAUC", () =>
    always(readings, fc.nat(50), (points, more) => {
      const raised = points.map(([minute, valueMgdl]) => [minute, minute > 0 ? valueMgdl + more : valueMgdl]);
      expect(assess(raised).iaucMgdlMin).toBeGreaterThanOrEqual(assess(points).iaucMgdlMin);
    }));
});
