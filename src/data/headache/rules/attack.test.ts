import { expect, test } from "vitest";
import { attack, day, free } from "../../testing/headaches";
import { currentAttack } from "./attack";
import { migraineFormOn } from "./dayForm";

const ongoing = (number, fields = {}) => ({ ...attack(number), isOngoing: true, ...fields });
const at = (number, time) => `${day(number)}T${time}`;

test("an attack lasts until it is ended, is asked about after midnight, and lapses at noon", () => {
  expect(currentAttack([ongoing(1)], at(1, "23:59"))).toMatchObject({ isOvernight: false });
  expect(currentAttack([ongoing(1)], at(2, "11:59"))).toMatchObject({ isOvernight: true, day: { date: day(1) } });
  expect(currentAttack([ongoing(1)], at(2, "12:00"))).toBeNull();
  expect(currentAttack([ongoing(1)], at(3, "08:00"))).toBeNull();
});

test.each([
  ["one that an earlier release or an import stored", [attack(2)]],
  ["one that another phone has ended", [ongoing(2, { endTime: "07:00" })]],
  ["one that was corrected to no headache", [{ ...free(2), isOngoing: true }]],
  ["yesterday's, once today is answered", [ongoing(1), free(2)]],
  ["yesterday's, filled in afterwards", [attack(1)]],
])("no attack is going on with %s", (_, days) => {
  expect(currentAttack(days, at(2, "08:00"))).toBeNull();
});

test("an attack is long from its fourth date, but four attacks in a row are not", () => {
  const continued = [2, 3, 4].map((number) => ongoing(number, { isContinued: true }));
  const isLong = (days, number) => currentAttack(days, at(number, "08:00")).isLong;
  expect(isLong([ongoing(1), ...continued.slice(0, 2)], 3)).toBe(false);
  expect(isLong([ongoing(1), ...continued.slice(0, 2)], 4)).toBe(true);
  expect(isLong([ongoing(1), ...continued], 4)).toBe(true);
  expect(
    isLong(
      [1, 2, 3, 4].map((number) => ongoing(number)),
      4,
    ),
  ).toBe(false);
});

test("a day's form refuses a time that is still to come and an end before the start, and takes a draft of 0.2.0", () => {
  const parsed = (fields) => migraineFormOn(day(1), at(1, "15:00")).safeParse({ note: "", ...fields });
  expect(parsed({ startTime: "15:01", endTime: "" }).error.issues).toMatchObject([{ path: ["startTime"] }]);
  expect(parsed({ startTime: "14:00", endTime: "02:00" }).error.issues).toMatchObject([{ path: ["endTime"] }]);
  expect(parsed({ startTime: "", endTime: "15:00" }).data).toEqual({ note: null, startTime: null, endTime: "15:00" });
  expect(parsed({}).data).toEqual({ note: null, startTime: null, endTime: null });
});
