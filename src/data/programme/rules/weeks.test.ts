import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { SEEDED, START } from "../../testing/diaries";
import { day } from "../../testing/headaches";
import { changesTried, inOrderOfOffer, spanOfWeeks, weekOf, weekStep } from "./weeks";

const change = (id) => ({ id, sentence: `Do ${id}`, foods: [] });
const stepOn = (number, weeks = [], testStart = day(-13)) =>
  weekStep({ start: START, today: day(number), testStart, weeks });

test("the day of the first report opens week 1, and every day lies in the span of its week", () => {
  expect([0, 1, 7, 8, 84, 85].map((number) => weekOf(START, day(number)))).toEqual([1, 1, 1, 2, 12, 13]);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 400 }), (number) => {
      const { from, to } = spanOfWeeks(START, weekOf(START, day(number)));
      expect(from <= day(number) && day(number) <= to).toBe(true);
    }),
    SEEDED,
  );
});

describe("the next step", () => {
  const walking = { number: 1, change: change("walk") };

  test("is to pick a change, to keep to it, and then to say how it went", () => {
    expect(stepOn(1)).toEqual({ step: "pick", week: 1 });
    expect(stepOn(7, [walking])).toMatchObject({ step: "practise", week: 1 });
    expect(stepOn(8, [walking])).toMatchObject({ step: "checkIn", week: 1 });
    expect(stepOn(8, [{ ...walking, kept: "none" }])).toEqual({ step: "pick", week: 2 });
  });

  test("asks nothing about missed weeks", () => {
    expect(stepOn(15, [walking])).toEqual({ step: "pick", week: 3 });
    expect(stepOn(43, [walking])).toEqual({ step: "pick", week: 7 });
  });

  test("is a review once weeks 4, 8 and 12 are over, after the check-in", () => {
    expect([28, 29, 57, 85].map((number) => stepOn(number))).toEqual([
      { step: "pick", week: 4 },
      ...[4, 8, 12].map((week) => ({ step: "review", week })),
    ]);
    expect(stepOn(29, [{ ...walking, number: 4 }]).step).toBe("checkIn");
    expect(stepOn(29, [{ number: 4, reviewedOn: day(29) }])).toEqual({ step: "pick", week: 5 });
  });

  test("keeps the last review for a patient who returns months later", () => {
    expect(stepOn(300)).toEqual({ step: "review", week: 12 });
  });

  test("then offers a new test until one is begun or the diary alone is chosen", () => {
    const reviewed = { number: 12, reviewedOn: day(85) };
    expect(stepOn(86, [reviewed]).step).toBe("whatNext");
    expect(stepOn(86, [reviewed], day(10)).step).toBe("whatNext");
    expect(stepOn(110, [reviewed], day(86)).step).toBe("diary");
    expect(stepOn(86, [{ ...reviewed, isDiaryAlone: true }]).step).toBe("diary");
  });
});

test("a change that was picked for several weeks is listed once", () => {
  const weeks = [3, 1, 2, 4].map((number) => ({ number, change: number < 4 ? change(number % 2 ? "a" : "b") : null }));
  const tried = changesTried(weeks).map((one) => [one.change.id, one.weeks.map(({ number }) => number)]);
  expect(tried).toEqual([
    ["a", [1, 3]],
    ["b", [2]],
  ]);
});

test("changes that are new to the patient are offered first, and none is lost", () => {
  const [changes, weeks] = [["a", "b", "c"].map(change), [{ number: 1, change: change("a") }]];
  const offered = (turn) => inOrderOfOffer(changes, weeks, turn).map(({ id }) => id);
  expect([offered(0), offered(1)]).toEqual([
    ["b", "c", "a"],
    ["c", "b", "a"],
  ]);
});
