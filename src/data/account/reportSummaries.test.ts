import "fake-indexeddb/auto";
import { expect, test } from "vitest";
import { meal, report } from "../../../server/testing/changes";
import { storeImport } from "../store/importedReadings";
import { mealsBetween, readingsBetween } from "../store/queries";
import { newDatabase, sensorFile } from "../store/testing/diary";
import { remove, save } from "../store/write";
import { reportSummaries } from "./reportSummaries";

test("a period includes both its ends and no deleted entry", async () => {
  const db = newDatabase();
  const file = sensorFile(0, 5);
  await storeImport(db, file);
  for (const { atMs, valueMgdl } of file.samples) {
    await save(db, "meal", `at-${valueMgdl}`, { ...meal("").data, eatenAt: new Date(atMs).toISOString() });
  }
  const period = [file.samples[1].atMs, file.samples[3].atMs];
  await remove(db, "reading", (await readingsBetween(db, ...period))[1].id);
  await remove(db, "meal", "at-82");

  expect((await readingsBetween(db, ...period)).map(({ valueMgdl }) => valueMgdl)).toEqual([81, 83]);
  expect((await mealsBetween(db, ...period)).map(({ id }) => id)).toEqual(["at-81", "at-83"]);
});

test("reports are listed newest first", async () => {
  const db = newDatabase();
  const { data } = report("");
  const later = "2027-03-01T09:00:00.000Z";
  await save(db, "report", "a", { ...data, createdAt: later });
  await save(db, "report", "b", data);
  const { createdAt, testStart, testEnd } = data;
  expect(await reportSummaries(db)).toEqual([
    { id: "a", createdAt: later, testStart, testEnd },
    { id: "b", createdAt, testStart, testEnd },
  ]);
});
