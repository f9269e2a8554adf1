import "fake-indexeddb/auto";
import { expect, test } from "vitest";
import { newDatabase } from "../store/testing/diary";
import { save } from "../store/write";
import { day, intake, numbers } from "../testing/headaches";
import { intakesBetween } from "./queries";
import { medicineUse } from "./rules/medicineDays";
import { medicineUseText } from "./text/medicines";

test("twelve days of Tylenol #3 that 0.2.0 stored as simple are above the limit for combination painkillers", async () => {
  const db = newDatabase();
  for (const number of numbers(1, 12)) await save(db, "intake", `${number}`, intake(number, "simple", "Tylenol #3"));
  const uses = medicineUse(await intakesBetween(db, day(1), day(30)), day(30));
  expect(uses.map((use) => medicineUseText(use))).toEqual([
    "Combination painkillers on 12 of the last 30 days, above the guideline limit of 10 days.",
  ]);
});
