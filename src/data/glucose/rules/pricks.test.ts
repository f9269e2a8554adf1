import fc from "fast-check";
import { expect, test } from "vitest";
import { assessMeals } from "../../meals/rules/rating";
import { mealAt, samplesAfter, SEEDED } from "../../testing/diaries";
import { MINUTE_MS } from "../../time/calendar";
import { pricksFor } from "./pricks";

const EATEN_MS = Date.parse("2027-03-01T08:00Z");
const at = (minute) => EATEN_MS + Math.round(minute * MINUTE_MS);

function pricks(taken, nowMin) {
  const { state, dueMs } = pricksFor(EATEN_MS, taken.map(at), at(nowMin));
  return { state, due: dueMs.map((atMs) => (atMs - EATEN_MS) / MINUTE_MS) };
}

const assess = (points, nowMin) =>
  assessMeals([mealAt(EATEN_MS)], samplesAfter(EATEN_MS, points), at(nowMin))[0].assessment;

const flat = (minutes) => minutes.map((minute) => [minute, 100]);

test.each([
  ["the reading from before the first bite is asked for, however late", [], 15, "baseline", [20, 45, 70, 95, 120]],
  ["a reading after the first bite cannot stand for it", [15], 16, "baseline", [43, 70, 95, 120]],
  ["a reading taken a little early stands for its suggested time", [0, 18], 30, "measure", [45, 70, 95, 120]],
  ["after a very early reading the next comes early too", [0, 12], 30, "measure", [40, 68, 95, 120]],
  ["a second into minute 30 a reading still counts", [0], 30 + 1 / 60, "measure", [30, 45, 70, 95, 120]],
  ["at minute 31 it no longer does", [0], 31, "missed", []],
  ["the last one is asked for when it is due", [0, 20, 45, 70, 95], 120, "measure", [120]],
  ["and for as long as it counts", [0, 20, 45, 70, 95], 125.9, "measure", [125]],
  ["after which the meal does without it", [0, 20, 45, 70, 95], 126, "done", []],
])("%s", (_, taken, nowMin, state, due) => expect(pricks(taken, nowMin)).toEqual({ state, due }));

test("the rating waits for the last finger prick, without which a falling curve would be red", () => {
  const sofar = [0, 20, 45, 70, 95].map((minute, index) => [minute, [90, 125, 130, 128, 128][index]]);
  expect(assess(sofar, 120).obstacle).toBe("inProgress");
  expect(assess([...sofar, [120, 90]], 120).rating).toBe("amber");
  expect(assess(sofar, 126).rating).toBe("red");
});

test("a patient who is up to five minutes late for any of them still gets a rating", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5 * MINUTE_MS), { minLength: 5, maxLength: 5 }), (lateMs) => {
      const times = [
        EATEN_MS - MINUTE_MS,
        ...pricksFor(EATEN_MS, [], EATEN_MS).dueMs.map((atMs, index) => atMs + lateMs[index]),
      ];
      const samples = times.map((atMs) => ({ atMs, valueMgdl: 100 }));
      expect(assessMeals([mealAt(EATEN_MS)], samples, Infinity)[0].assessment.evaluable).toBe(true);
    }),
    SEEDED,
  );
});

const situations = fc
  .record({
    baseline: fc.integer({ min: -30, max: 0 }),
    waits: fc.array(fc.integer({ min: 12, max: 32 }), { maxLength: 7, size: "max" }),
    secondsSince: fc.nat(33 * 60),
  })
  .map(({ baseline, waits, secondsSince }) => {
    const after = waits.map((_, index) => waits.slice(0, index + 1).reduce((sum, wait) => sum + wait));
    return { taken: [baseline, ...after], nowMin: (after.at(-1) ?? 0) + secondsSince / 60 };
  });

test("prompts and the rating rule agree", () => {
  const states = new Set();
  fc.assert(
    fc.property(situations, ({ taken, nowMin }) => {
      const { state, due } = pricks(taken, nowMin);
      states.add(state);
      if (state === "missed") {
        const everyMinuteFromNow = Array.from({ length: 150 }, (_, minute) => Math.floor(nowMin) + minute);
        expect(assess(flat([...taken, ...everyMinuteFromNow]), Infinity).evaluable, "nothing could save it").toBe(
          false,
        );
      } else {
        expect(assess(flat([...taken, ...due]), Infinity).evaluable, "following them rates the meal").toBe(true);
        const isRated = assess(flat(taken), Math.max(nowMin, 120)).evaluable;
        if (nowMin >= 120 || state === "done") expect(isRated, "it is rated once none is due").toBe(state === "done");
      }
    }),
    { ...SEEDED, numRuns: 2000 },
  );
  expect([...states].sort()).toEqual(["done", "measure", "missed"]);
});
