import "fake-indexeddb/auto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { meal } from "../../../server/testing/changes";
import { newDatabase } from "../store/testing/diary";
import { save, saveSingle } from "../store/write";
import { csvParts } from "./csv";
import { loadEverything } from "./everything";

async function rowsOf(db) {
  const csv = await new Blob(await csvParts(db, await loadEverything(db, null, 0), "Europe/Berlin")).text();
  return csv.split("\r\n").slice(2);
}

test("the CSV holds the support thread, with its text as text", async () => {
  const db = newDatabase();
  await db.supportMessages.bulkAdd([
    { id: "a", fromSupport: false, text: "=1+1", sentAt: "2027-03-01T08:00:00.000Z" },
    { id: "b", fromSupport: true, text: "Two", sentAt: "2027-03-01T09:00:00.000Z" },
  ]);
  expect(await rowsOf(db)).toEqual([
    "2027-03-01T09:00:00+01:00,Message to support,,'=1+1,",
    "2027-03-01T10:00:00+01:00,Reply from support,,Two,",
  ]);
});

test("the CSV holds the count of strips, a meal that is not measured, and every answer about a day or a week", async () => {
  const db = newDatabase();
  await save(db, "meal", "a", { ...meal("a", "Toast").data, isUnmeasured: true });
  await saveSingle(db, "measuring", { device: "meter", strips: { count: 0, countedAt: "2027-01-05T08:00:00.000Z" } });
  const day = { date: "2027-01-05", intensity: null, note: null, headacheFree: true, medicineNotForMigraine: true };
  await save(db, "migraineDay", day.date, day);
  await saveSingle(db, "programme", { start: "2027-01-04" });
  await save(db, "week", "12", { number: 12, kept: "some", reviewedOn: "2027-03-29", isDiaryAlone: true });
  expect(await rowsOf(db)).toEqual([
    "2027-01-05T10:00:00+01:00,Meal,,Toast,Breakfast",
    "2027-01-05T10:00:00+01:00,Not measuring this one,,Toast,",
    "2027-01-05,No headache,,,",
    "2027-01-05,Medicine was not for a migraine,,,",
    "2027-01-04,Twelve weeks start,,,",
    "2027-03-22,Weekly change,,,Week 12: kept on some days.",
    "2027-03-29,Review,,Week 12,",
    "2027-03-29,After the twelve weeks,,Keep the diary alone,",
    ",Measures with,,Meter,",
    "2027-01-05T09:00:00+01:00,Strips counted,,0,",
  ]);
});

test("no text starts a formula, wherever a spreadsheet splits the line", async () => {
  const db = newDatabase();
  const texts = fc.string({ unit: fc.constantFrom(...'\t\r\n,;" \u00a0=+-@＝1'), minLength: 1, maxLength: 6 });
  const isSafe = async (text) => {
    await db.supportMessages.put({ id: "a", fromSupport: false, text, sentAt: "2027-03-01T08:00:00.000Z" });
    const cells = (await rowsOf(db)).join("\r\n").split(/[,;\t\r\n]/);
    expect(cells.filter((cell) => /^[\s"]*[=+\-@＝]/.test(cell))).toEqual([]);
  };
  await fc.assert(fc.asyncProperty(texts, isSafe), { seed: 1, numRuns: 200, examples: [["\t=1+1"], ["\r\t@1"]] });
});
