import "fake-indexeddb/auto";
import { expect, test } from "vitest";
import { newDatabase } from "../store/testing/diary";
import { csvParts } from "./csv";
import { loadEverything } from "./everything";

test("the CSV holds the support thread, with its text as text", async () => {
  const db = newDatabase();
  await db.supportMessages.bulkAdd([
    { id: "a", fromSupport: false, text: "=1+1", sentAt: "2027-03-01T08:00:00.000Z" },
    { id: "b", fromSupport: true, text: "Two", sentAt: "2027-03-01T09:00:00.000Z" },
  ]);
  const csv = await new Blob(await csvParts(db, await loadEverything(db, null, 0), "Europe/Berlin")).text();
  expect(csv.split("\r\n").slice(2)).toEqual([
    "2027-03-01T09:00:00+01:00,Message to support,,'=1+1,",
    "2027-03-01T10:00:00+01:00,Reply from support,,Two,",
  ]);
});
