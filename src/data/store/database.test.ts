import "fake-indexeddb/auto";
import { Dexie } from "dexie";
import { expect, test } from "vitest";
import { Database } from "./database";
import { mealsBetween, readingsBetween } from "./queries";

// What 0.1.0 leaves on a phone. Never edit this: a later layout must open it through an upgrade.
const VERSION_1 = {
  stores: {
    consent: "id",
    testStart: "id",
    unit: "id",
    history: "id",
    historyDraft: "id",
    meal: "id, data.eatenAt",
    migraineDay: "id",
    report: "id, [data.createdAt+data.testStart+data.testEnd]",
    recommendation: "id",
    import: "id",
    reading: "date, lowestMgdl, highestMgdl",
    outbox: "key, refusal",
    syncState: "",
  },
  at: "2027-01-05T08:00:00.000Z",
};

test("a diary stored in version 1 opens whole, with what was still to be sent", async () => {
  const { stores, at } = VERSION_1;
  const record = (id, data) => ({ id, updatedAt: at, deleted: false, data });
  const meal = { eatenAt: at, type: "breakfast", items: [{ name: "Eggs", portion: null }] };
  const reading = { takenAt: at, valueMgdl: 95, source: "manual" };
  const old = new Dexie("old");
  old.version(1).stores(stores);
  await old.table("testStart").put(record("testStart", { date: "2027-01-05", earlier: [] }));
  await old.table("meal").put(record("m", meal));
  await old
    .table("reading")
    .put({ date: "2027-01-05", readings: [record(`${at}_r`, reading)], lowestMgdl: 95, highestMgdl: 95 });
  await old.table("outbox").put({ key: "meal/m" });
  old.close();

  const db = new Database("old");
  const instant = [Date.parse(at), Date.parse(at)];
  expect(await db.single("testStart")).toEqual({ date: "2027-01-05", earlier: [] });
  expect(await mealsBetween(db, ...instant)).toEqual([{ id: "m", ...meal }]);
  expect(await readingsBetween(db, ...instant)).toEqual([{ id: `${at}_r`, ...reading }]);
  expect(await db.outbox.toArray()).toEqual([{ key: "meal/m" }]);
});
