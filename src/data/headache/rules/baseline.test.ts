import { expect, test } from "vitest";
import { attack, day, diaryOf, free, freeDays, numbers } from "../../testing/headaches";
import { comparedWithBaseline } from "../text/counts";
import { measurableWeeks } from "./baseline";
import { countDays } from "./days";
import { baselineOf, summarise } from "./progress";

const attacks = (...days) => days.map((number) => attack(number));

test.each([
  ["end the day before the test if the last attack is recent", attacks(-100, -10), 0],
  ["end there too if the diary runs on into the test", attacks(-100, -30, 5), 0],
  ["end with a diary that was given up", attacks(-200, -30), -30],
  ["end with the last day of a calendar", [attack(-100), free(-5)], -5],
  ["need a diary of twelve weeks", attacks(-82, 0), null],
  ["need a diary of the last half year", attacks(-400, -190), null],
  ["need an entry in them", attacks(-300, 5).concat(attack(-100)), null],
  ["are never from the test", attacks(2, 100), null],
])("the measured weeks %s", (_, days, lastDay) => {
  const weeks = measurableWeeks(days, day(1));
  expect(weeks && [weeks.from, weeks.to]).toEqual(lastDay === null ? null : [day(lastDay - 83), day(lastDay)]);
});

test.each([
  [4, "4 is fewer than the 5.7"],
  [5, "5 is no clear change from the 5.7"],
  [7, "7 is no clear change from the 5.7"],
  [8, "8 is more than the 5.7"],
])("%i migraine days are compared with a third of the measured 17, and not with the recalled 12", (count, verdict) => {
  const measured = { from: day(-83), to: day(0), migraineDays: 17, otherHeadacheDays: 0 };
  const baseline = baselineOf({ migraineDaysPerMonth: 12 }, measured);
  const diary = diaryOf([...attacks(...numbers(1, count)), ...freeDays(count + 1, 28)]);
  expect(comparedWithBaseline(summarise(diary, { from: day(1), to: day(28) }, baseline), baseline)).toBe(
    `${verdict} in four weeks that your earlier diary measured.`,
  );
});

test("a migraine without an intensity does not lower the mean", () => {
  const diary = diaryOf([attack(1, 8), { ...attack(2, 0), isUnrated: true }]);
  expect(countDays(diary, { from: day(1), to: day(2) })).toMatchObject({ migraine: 2, meanIntensity: 8 });
});
