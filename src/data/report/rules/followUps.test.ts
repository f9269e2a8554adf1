import { expect, test } from "vitest";
import { HISTORY } from "../../testing/diaries";
import { attack, day, diaryOf, intake, numbers, otherHeadache } from "../../testing/headaches";
import { followUpsOf, groundsOf, isNew } from "./followUps";

const notes = (answers, diary = diaryOf([]), today = 30) =>
  followUpsOf({ ...HISTORY, ...answers }, { diary, episodes: [], today: day(today) });
const codes = (...given) => notes(...given).map(({ code }) => code);

test.each([
  [true, "combined", true],
  [true, "unsure", true],
  [true, "progestogen", false],
  [true, undefined, false],
  [false, "combined", false],
])("aura %s with contraception %s brings a note: %s", (aura, contraception, expected) => {
  expect(codes({ aura, contraception }).includes("auraWithContraception")).toBe(expected);
});

test("an aura in the diary counts, though the history says there is none", () => {
  const diary = diaryOf([{ ...attack(3), aura: true }]);
  expect(codes({ aura: false, contraception: "combined" }, diary)).toEqual(["auraWithContraception"]);
});

test("15 recalled headache days of any kind bring one note", () => {
  expect(codes({ migraineDaysPerMonth: 6, otherHeadacheDaysPerMonth: 8 })).toEqual([]);
  expect(codes({ migraineDaysPerMonth: 6, otherHeadacheDaysPerMonth: 9 })).toEqual(["frequentHeadache"]);
  expect(codes({ migraineDaysPerMonth: 15, otherHeadacheDaysPerMonth: 9 })).toEqual(["frequentMigraine"]);
});

test("15 logged headache days in 30 bring a note, and a diary of 14 attacks and nothing else does not", () => {
  const attacks = numbers(1, 14).map((number) => attack(number));
  expect(codes({}, diaryOf(attacks))).toEqual([]);
  expect(codes({}, diaryOf([...attacks, otherHeadache(30)]))).toEqual(["frequentInDiary"]);
});

test("an acknowledged medicine note comes back only when later days reach the limit by themselves", () => {
  const noteOn = (today) =>
    notes(
      {},
      diaryOf(
        [],
        numbers(1, today).map((number) => intake(number)),
      ),
      today,
    )[0];
  const { facts } = groundsOf(noteOn(10));
  expect([10, 19, 20].map((today) => isNew(noteOn(today), facts))).toEqual([false, false, true]);
});

test("an acknowledged glucose note comes back with another day, even an earlier one", () => {
  const lowOn = (number) => ({ side: "low", device: "meter", date: day(number), time: "08:00" });
  const noteOf = (days) => followUpsOf(HISTORY, { diary: diaryOf([]), episodes: days.map(lowOn), today: day(9) })[0];
  // As 0.2.0 stored it.
  const facts = [`${day(5)} low`];
  expect([[5], [2, 5]].map((low) => isNew(noteOf(low), facts))).toEqual([false, true]);
});
