import fc from "fast-check";
import { expect, test } from "vitest";
import { baselineComparison, observedText } from "../text/findings";
import { addDays } from "../time/calendar";
import { migraineTrend } from "./migraineTrend";
import { HISTORY, SEEDED, START } from "./testing/diaries";

const day = (number) => addDays(START, number - 1);
const entry = (number, intensity) => ({ date: day(number), intensity, note: null });
const days = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => day(from + index));

test("migraine days are counted week by week, with the days observed", () => {
  const { total, weeks } = migraineTrend([entry(2, 5), entry(7, 5), entry(8, 5)], days(1, 14), START, day(16));
  expect(observedText(total)).toBe("3 in 14 days observed");
  expect(weeks).toEqual([
    { from: day(1), to: day(7), migraineDays: 2, observedDays: 7 },
    { from: day(8), to: day(14), migraineDays: 1, observedDays: 7 },
    { from: day(15), to: day(16), migraineDays: 0, observedDays: 0 },
  ]);
});

test("a day is observed, once, if it has a meal, a migraine or “no migraine”", () => {
  const { total } = migraineTrend([entry(1, 4), entry(2, null)], [day(1), day(3), day(3)], START, day(14));
  expect(total).toMatchObject({ migraineDays: 1, observedDays: 3 });
});

test("an attack without pain, such as aura alone, is a migraine day", () => {
  expect(migraineTrend([entry(1, 0)], [], START, day(1)).total.migraineDays).toBe(1);
});

test("with 23 of the last 28 days observed, nothing is compared with the recalled baseline", () => {
  const migraine = migraineTrend([entry(10, 6)], days(6, 28), START, day(28));
  expect(migraine.ratePer30Days).toBeNull();
  expect(baselineComparison({ history: HISTORY, migraine, zone: "UTC" })).not.toContain("per 30");
});

test("with 24, the comparison is a rate per 30 observed days, beside a baseline labelled as recalled", () => {
  const migraine = migraineTrend([entry(10, 6), entry(20, 6)], days(5, 28), START, day(28));
  expect(migraine.ratePer30Days).toBe(2.5);
  expect(baselineComparison({ history: HISTORY, migraine, zone: "UTC" })).toMatch(
    /as recalled.*2\.5 per 30 observed days/,
  );
});

test("an abandoned diary does not look like a cure", () => {
  const { last28, ratePer30Days } = migraineTrend([entry(3, 7)], days(1, 30), START, day(70));
  expect([observedText(last28), ratePer30Days]).toEqual(["No entries", null]);
});

test("days before a restart count towards the last 28, but not towards the new test", () => {
  const { total, last28 } = migraineTrend([entry(3, 7)], days(1, 28), day(15), day(28));
  expect([total.migraineDays, last28.migraineDays, last28.observedDays]).toEqual([0, 1, 28]);
});

test("the weeks always add up to the total, and no week has more migraine days than observed ones", () => {
  const number = fc.integer({ min: -10, max: 70 });
  fc.assert(
    fc.property(fc.uniqueArray(number), fc.array(number), fc.integer({ min: 1, max: 60 }), (attacks, meals, today) => {
      const entries = attacks.map((attack) => entry(attack, 5));
      const { total, weeks } = migraineTrend(entries, meals.map(day), START, day(today));
      const sum = (key) => weeks.reduce((all, week) => all + week[key], 0);
      expect(total).toMatchObject({ migraineDays: sum("migraineDays"), observedDays: sum("observedDays") });
      expect(total.migraineDays).toBe(attacks.filter((attack) => attack >= 1 && attack <= today).length);
      expect(weeks.filter((week) => week.migraineDays > week.observedDays)).toEqual([]);
    }),
    SEEDED,
  );
});
