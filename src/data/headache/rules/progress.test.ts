import fc from "fast-check";
import { expect, test } from "vitest";
import { SEEDED } from "../../testing/diaries";
import {
  anyDiary,
  attack,
  day,
  diaryOf,
  freeDays,
  intake,
  noMigraine,
  numbers,
  otherHeadache,
} from "../../testing/headaches";
import { datesBetween } from "../../time/calendar";
import { comparedWithBaseline, migraineCount, unknownDays } from "../text/counts";
import { baselineOf, leadingPeriod, periodsOf, summarise } from "./progress";

const SIX = baselineOf({ migraineDaysPerMonth: 6 });
const FOUR_WEEKS = { from: day(1), to: day(28) };
const attacks = (from, to) => numbers(from, to).map((number) => attack(number));

function said(days, intakes = [], baseline = SIX) {
  const summary = summarise(diaryOf(days, intakes), FOUR_WEEKS, baseline);
  return [migraineCount(summary), unknownDays(summary), comparedWithBaseline(summary, baseline)];
}

test("a patient who answers daily is compared with what she recalled", () => {
  expect(said([...attacks(1, 4), ...freeDays(5, 28)])).toEqual([
    "4 migraine days",
    "",
    "4 is fewer than the 6 a month that you recalled.",
  ]);
});

test("a patient who logs only attacks gets the plain count, and no rate", () => {
  expect(said(attacks(1, 4))).toEqual([
    "4 migraine days logged",
    "24 of 28 days are unknown.",
    "Comparing with the 6 a month that you recalled takes 20 answered days.",
  ]);
});

test("a patient who never answers gets no count", () => {
  expect(said([])[0]).toBe("No days answered");
});

test("a comparison takes four whole weeks and 20 answered days, and “no migraine” is an answer", () => {
  const compared = (days, to = 28) =>
    summarise(diaryOf([...attacks(1, 2), ...days]), { from: day(1), to: day(to) }, SIX).comparison;
  expect([compared(freeDays(3, 19)), compared(freeDays(3, 27), 27)]).toEqual([null, null]);
  expect(compared([...freeDays(3, 19), noMigraine(20)])).toEqual({ changeDays: -4, direction: "fewer" });
});

test("a diary of 20 headaches and no good day gives no extrapolated figure", () => {
  expect(said([...attacks(1, 12), ...numbers(13, 20).map(otherHeadache)])).toEqual([
    "12 migraine days logged",
    "8 of 28 days are unknown.",
    "12 is more than the 6 a month that you recalled.",
  ]);
});

test.each([
  [20, 20, "20 is no clear change from the 20 a month that you recalled."],
  [20, 18, "18 is no clear change from the 20 a month that you recalled."],
  [31, 28, "28 is no clear change from the 31 a month that you recalled."],
  [8, 5, "5 is fewer than the 8 a month that you recalled."],
  [8, 10, "10 is more than the 8 a month that you recalled."],
])("with %i recalled and %i logged, the comparison shows those two numbers", (recalled, logged, expected) => {
  const baseline = baselineOf({ migraineDaysPerMonth: recalled });
  expect(said([...attacks(1, logged), ...freeDays(logged + 1, 28)], [], baseline)[2]).toBe(expected);
});

test("logging only the tablets on bad days does not read as a cure", () => {
  const tablets = [...numbers(1, 6).map((number) => intake(number)), intake(6, "simple")];
  expect(said(freeDays(7, 28), tablets)).toEqual([
    "No migraine days logged",
    "6 of 28 days are unknown. You took medicine on 6 unknown days.",
    "As there may be more, 0 is no clear change from the 6 a month that you recalled.",
  ]);
});

test("triptans on days without headache do not read as a cure, until the patient says they were for something else", () => {
  const tablets = [...numbers(1, 6).map((number) => intake(number)), intake(7, "simple")];
  expect(said(freeDays(1, 28), tablets)).toEqual([
    "No migraine days logged",
    "You took a migraine medicine on 6 days marked as without migraine.",
    expect.stringContaining("no clear change"),
  ]);
  const explained = freeDays(1, 28).map((entry) => ({ ...entry, medicineNotForMigraine: true }));
  expect(said(explained, tablets)).toEqual(["No migraine days", "", expect.stringContaining("fewer")]);
});

test("skipping days makes an unchanged migraine read neither as worse nor as better", () => {
  for (const logged of [4, 6])
    expect(said([...attacks(1, logged), ...freeDays(7, 22)])[2]).toContain("no clear change");
  expect(said([...attacks(1, 8), ...freeDays(9, 20)])[2]).toContain("more than");
});

test("periods cover each day once, and none mixes days before and after the first report", () => {
  const number = fc.integer({ min: 1, max: 105 });
  fc.assert(
    fc.property(anyDiary, fc.option(number), number, (diary, advice, today) => {
      const adviceFrom = advice && day(advice);
      const periods = periodsOf(diary, { start: day(1), adviceFrom, today: day(today) }, SIX);
      const dates = periods.flatMap(({ from, to }) => datesBetween(from, to));
      expect(dates.filter((date) => date < day(today))).toEqual(datesBetween(day(1), day(today - 1)));
      for (const { from, to, length, isBeforeAdvice, answered, comparison } of periods) {
        expect(length).toBeLessThanOrEqual(28);
        expect(isBeforeAdvice ? !adviceFrom || to < adviceFrom : from >= adviceFrom).toBe(true);
        expect(comparison !== null).toBe(length === 28 && answered >= 20);
      }
    }),
    SEEDED,
  );
});

test("a period that has just begun does not displace the longer one before it", () => {
  const leading = (today) =>
    leadingPeriod(
      periodsOf(diaryOf(freeDays(1, today)), { start: day(1), adviceFrom: day(15), today: day(today) }, SIX),
    );
  expect([16, 30, 69, 70].map((today) => leading(today).from)).toEqual([1, 15, 15, 43].map(day));
});
