import fc from "fast-check";
import { expect, test } from "vitest";
import { comparedWithBaseline, migraineCount, unknownDays } from "../../text/headache";
import { datesBetween } from "../../time/calendar";
import { SEEDED } from "../testing/diaries";
import { anyDiary, attack, day, diaryOf, freeDays, intake, noMigraine, numbers } from "../testing/headaches";
import { baselineOf, leadingPeriod, periodsOf, summarise } from "./progress";

const SIX = baselineOf({ migraineDaysPerMonth: 6 });
const FOUR_WEEKS = { from: day(1), to: day(28) };
const attacks = (from, to) => numbers(from, to).map((number) => attack(number));

function said(days, intakes = []) {
  const summary = summarise(diaryOf(days, intakes), FOUR_WEEKS, SIX);
  return [migraineCount(summary), unknownDays(summary), comparedWithBaseline(summary, SIX)];
}

test("a patient who answers daily is compared with what she recalled", () => {
  expect(said([...attacks(1, 4), ...freeDays(5, 28)])).toEqual([
    "4 migraine days",
    "",
    "That is fewer than the 6 a month that you recalled.",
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

test("a rate takes 20 answered days, and “no migraine” is an answer", () => {
  const rateWith = (days) => summarise(diaryOf([...attacks(1, 2), ...days]), FOUR_WEEKS, SIX).comparison;
  expect(rateWith(freeDays(3, 19))).toBeNull();
  expect(rateWith([...freeDays(3, 19), noMigraine(20)])).toMatchObject({ migraineRate: 2.8, direction: "fewer" });
});

test("logging only the tablets on bad days does not read as a cure", () => {
  const tablets = [...numbers(1, 6).map((number) => intake(number)), intake(6, "simple"), intake(7)];
  expect(said(freeDays(7, 28), tablets)[2]).toBe(
    "You took medicine on 6 unknown days. If you had a migraine then, it is about 6 in four weeks: " +
      "no clear change from the 6 a month that you recalled.",
  );
});

test("skipping good days does not make an unchanged migraine read as worse", () => {
  expect(said([...attacks(1, 6), ...freeDays(7, 20)])[2]).toContain("no clear change");
  expect(said([...attacks(1, 7), ...freeDays(8, 20)])[2]).toContain("more than");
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
        expect(comparison !== null).toBe(answered >= 20);
      }
    }),
    SEEDED,
  );
});

test("a period that has just begun does not displace the whole one before it", () => {
  const leading = (today) =>
    leadingPeriod(
      periodsOf(diaryOf(freeDays(1, today)), { start: day(1), adviceFrom: day(15), today: day(today) }, SIX),
    );
  expect([16, 45, 62].map((today) => leading(today).from)).toEqual([15, 15, 43].map(day));
});
