import { expect, test } from "vitest";
import { VERSION_1 } from "../../store/testing/version1";
import { diaryOf, HISTORY, morningOfDay, reportOn } from "../../testing/diaries";
import { attack, intake } from "../../testing/headaches";
import { changesBetween } from "./reportChanges";

const MEALS = [
  ["green", ["Eggs"]],
  ["red", ["Rice"]],
];
const diary = { ...diaryOf(MEALS), migraineDays: [attack(3)] };
const stored = JSON.parse(JSON.stringify(reportOn(diary)));

test("with no new entry, a report is up to date for four weeks", () => {
  const changesOn = (number) => changesBetween(stored, reportOn(diary, { nowMs: morningOfDay(number) }));
  expect([16, 42, 43, 1000].map(changesOn)).toEqual([[], [], ["age"], ["age"]]);
});

test.each([
  ["headaches", { migraineDays: [attack(3, 9)] }, {}],
  ["headaches", { migraineDays: [] }, {}],
  ["headaches", { intakes: [intake(3)] }, {}],
  ["weeks", { weeks: [{ number: 1, change: { id: "walk", sentence: "Walk", foods: [] } }] }, {}],
  ["meals", diaryOf([...MEALS, MEALS[0]]), {}],
  ["history", {}, { history: { ...HISTORY, aura: true } }],
  ["unit", {}, { unit: "mmol" }],
])("a change of the %s is found: %j", (part, entries, changes) => {
  expect(changesBetween(stored, reportOn({ ...diary, ...entries }, changes))).toContain(part);
});

test("reading a review is no change", () => {
  expect(changesBetween(stored, reportOn({ ...diary, weeks: [{ number: 4, reviewedOn: "2026-04-13" }] }))).toEqual([]);
});

test("a report that holds no diary can be brought up to date", () => {
  expect(changesBetween(VERSION_1.exported.reports[0], reportOn(diary))).toContain("headaches");
});
