import { expect, test } from "vitest";
import { toMgdl } from "../schema/units";
import { START, ZONE } from "./testing/diaries";
import { unusualDays } from "./unusualGlucose";

const NOW_MS = Date.parse("2026-03-10T12:00Z");
const reading = (time, valueMgdl) => ({ atMs: Date.parse(time), valueMgdl });

test.each([
  [53.9, "mgdl", "low"],
  [54, "mgdl", "usual"],
  [199.9, "mgdl", "usual"],
  [200, "mgdl", "high"],
  [2.9, "mmol", "low"],
  [3, "mmol", "usual"],
  [11, "mmol", "usual"],
  [11.1, "mmol", "high"],
])("a reading of %d %s is %s", (value, unit, side) => {
  const days = unusualDays([reading("2026-03-05T12:00Z", toMgdl(value, unit))], [], START, ZONE, NOW_MS);
  expect(days).toEqual({ low: side === "low" ? ["2026-03-05"] : [], high: side === "high" ? ["2026-03-05"] : [] });
});

test("a sensor's Low and High count like readings, and each day is named once, in order", () => {
  const offScale = [{ low: ["2026-03-09", "2026-03-03"], high: ["2026-03-04"] }];
  expect(unusualDays([reading("2026-03-09T03:00Z", 48)], offScale, START, ZONE, NOW_MS)).toEqual({
    low: ["2026-03-03", "2026-03-09"],
    high: ["2026-03-04"],
  });
});

test("only days of the test count, by the patient's own clock", () => {
  const readings = [reading("2026-03-01T22:30Z", 250), reading("2026-03-01T23:30Z", 45)];
  expect(unusualDays(readings, [{ low: [], high: ["2026-02-20"] }], START, ZONE, NOW_MS)).toEqual({
    low: [START],
    high: [],
  });
});

test("what is dated in the future is nothing that happened", () => {
  const offScale = [{ low: ["2026-03-10"], high: ["2026-03-11"] }];
  const days = unusualDays([reading("2026-03-10T15:00Z", 250)], offScale, START, ZONE, NOW_MS);
  expect(days).toEqual({ low: ["2026-03-10"], high: [] });
});
