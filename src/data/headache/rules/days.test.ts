import fc from "fast-check";
import { expect, test } from "vitest";
import { SEEDED } from "../../testing/diaries";
import {
  anyDiary,
  attack,
  day,
  diaryOf,
  free,
  freeDays,
  intake,
  noMigraine,
  otherHeadache,
} from "../../testing/headaches";
import { calendarDays, countDays, kindOf, openWeek } from "./days";

const anySpan = fc
  .tuple(fc.integer({ min: 1, max: 60 }), fc.nat(45))
  .map(([first, more]) => ({ from: day(first), to: day(first + more) }));

test("the four kinds of day add up to the period, and agree with the calendar", () => {
  fc.assert(
    fc.property(anyDiary, anySpan, (diary, span) => {
      const counts = countDays(diary, span);
      const kinds = calendarDays(diary, span).map(({ kind }) => kind);
      expect(counts.migraine + counts.otherHeadache + counts.free + counts.unknown).toBe(kinds.length);
      for (const kind of ["migraine", "otherHeadache", "free", "unknown"]) {
        expect(counts[kind]).toBe(kinds.filter((one) => one === kind).length);
      }
    }),
    SEEDED,
  );
});

test("a day is free of headache only if the patient said so", () => {
  fc.assert(
    fc.property(anyDiary, anySpan, (diary, span) => {
      const unsaid = diary.days.map((entry) => ({ ...entry, headacheFree: null }));
      expect(countDays({ ...diary, days: unsaid }, span).free).toBe(0);
    }),
    SEEDED,
  );
});

test("a second medicine on a day adds no medicine day", () => {
  fc.assert(
    fc.property(anyDiary, anySpan, (diary, span) => {
      const doubled = diary.intakes.flatMap((one) => [one, { ...one, name: "Another", medicineClass: "opioid" }]);
      expect(countDays({ ...diary, intakes: doubled }, span)).toEqual(countDays(diary, span));
    }),
    SEEDED,
  );
});

test("where two phones answered differently, the worse answer counts", () => {
  expect(kindOf({ ...free(1), ...attack(1, 0) })).toBe("migraine");
  expect(kindOf({ ...free(1), ...otherHeadache(1) })).toBe("otherHeadache");
});

test("“no migraine” answers for migraine, but does not make a day free of headache", () => {
  const counts = countDays(diaryOf([noMigraine(1), free(2)]), { from: day(1), to: day(3) });
  expect(counts).toMatchObject({ answered: 2, free: 1, unknown: 2 });
});

test("intensity is the mean of the migraine days, and only a day with a headache can be lost", () => {
  const days = [attack(1, 8), { ...attack(2, 3), dayLost: true }, otherHeadache(3), { ...free(4), dayLost: true }];
  expect(countDays(diaryOf(days), { from: day(1), to: day(4) })).toMatchObject({
    meanIntensity: 5.5,
    lost: 1,
    headache: 3,
  });
});

test("the weekly question covers the last full week's unknown days, but none with a medicine", () => {
  const diary = diaryOf([attack(9), free(10), noMigraine(11)], [intake(12)]);
  expect(openWeek(diary, day(1), day(7))).toBeNull();
  expect(openWeek(diary, day(1), day(17))).toEqual({ from: day(8), to: day(14), dates: [8, 11, 13, 14].map(day) });
  expect(openWeek(diaryOf(freeDays(1, 7)), day(1), day(8))).toBeNull();
});
