import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "../../time/calendar";
import { LESSON_COUNT, lessonsStart, openCount, opensOn, stateOf } from "./lessons";

const START = "2027-03-20";

test("one lesson opens each calendar day, across a clock change, until all 28 are open", () => {
  expect([-1, 0, 1, 8, 9, 27, 28, 400].map((days) => openCount(START, addDays(START, days)))).toEqual([
    1, 1, 2, 9, 10, 28, 28, 28,
  ]);
});

test("a lesson is locked until the day that the list names, and open on it", () => {
  for (let order = 2; order <= LESSON_COUNT; order++) {
    const date = opensOn(order, START);
    expect([addDays(date, -1), date].map((today) => stateOf(order, false, START, today))).toEqual(["locked", "open"]);
  }
});

test("a finished lesson stays readable when the date goes back", () => {
  expect(stateOf(5, true, START, START)).toBe("done");
});

test("no restart of the test locks a lesson again", () => {
  const laterDates = fc.array(fc.nat(400).map((days) => addDays(START, days)));
  fc.assert(
    fc.property(laterDates, (restarts) => {
      const starts = [START, ...restarts];
      expect(lessonsStart({ date: starts.at(-1), earlier: starts.slice(0, -1) })).toBe(START);
    }),
    { seed: 11 },
  );
});
