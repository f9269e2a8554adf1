import "fake-indexeddb/auto";
import { expect, test } from "vitest";
import { generateDiary } from "../sample/generateDiary";
import { storeImport } from "../store/importedReadings";
import { newDatabase } from "../store/testing/diary";
import { morningOfDay, START, ZONE } from "../testing/diaries";
import { day } from "../testing/headaches";
import { toInstant } from "../time/calendar";
import { dateOfMeal } from "../time/places";
import { loadTestEvidence } from "./testEvidence";

/** Meals on every day up to `lastDay`, and a sensor on the stretches of days given. */
async function evidenceOf(lastDay, stretches, tests = { starts: [START], reports: [] }) {
  const db = newDatabase();
  const { meals, samples } = generateDiary(START, day(lastDay), ZONE);
  await db.records("meal").bulkPut(meals.map((data) => ({ id: data.eatenAt, updatedAt: "", deleted: false, data })));
  const isWorn = ({ atMs }) =>
    stretches.some(([from, to]) => atMs >= morningOfDay(from, "00:00") && atMs < morningOfDay(to + 1, "00:00"));
  await storeImport(db, { samples: samples.filter(isWorn) });
  const evidence = await loadTestEvidence(db, tests.starts.at(-1), { ...tests, zone: ZONE }, morningOfDay(lastDay + 1));
  return { ...evidence, dates: [...new Set(evidence.meals.map((meal) => dateOfMeal(meal, ZONE)))] };
}

test("months of meals without readings add nothing to a test", async () => {
  const [soon, late] = [await evidenceOf(14, [[1, 14]]), await evidenceOf(200, [[1, 14]])];
  expect(soon.dates).toHaveLength(14);
  expect([late.meals, late.glucose, late.mealsFrom]).toEqual([soon.meals, soon.glucose, undefined]);
});

test("a test day without readings counts, and so does a day that was measured months later", async () => {
  const { dates, glucose } = await evidenceOf(120, [
    [1, 10],
    [100, 101],
  ]);
  expect(dates.slice(12)).toEqual([13, 14, 100, 101].map(day));
  expect(glucose.sensor.days).toBe(12);
});

test("of a sensor that is worn on and on, the latest three weeks are held", async () => {
  const { dates, mealsFrom } = await evidenceOf(70, [[1, 70]]);
  expect([mealsFrom, dates[0], dates.at(-1)]).toEqual([50, 50, 70].map(day));
});

test("a breakfast that the first test's report holds is not in the test that began that day", async () => {
  const reports = [{ testStart: START, createdAt: toInstant(morningOfDay(15, "11:00")) }];
  const { meals } = await evidenceOf(28, [[1, 28]], { starts: [START, day(15)], reports });
  expect([dateOfMeal(meals[0], ZONE), meals[0].type]).toEqual([day(15), "lunch"]);
});
