import "fake-indexeddb/auto";
import { describe, expect, test, vi } from "vitest";
import { history, meal } from "../../../server/testing/changes";
import { shareServer } from "../../../server/testing/sharedServer";
import { removeImport, storeImport } from "../store/importedReadings";
import { allEntries } from "../store/queries";
import { allRecords, glucoseValues, sensorFile } from "../store/testing/diary";
import { remove, save, saveSingle } from "../store/write";
import { firstId, foods, saveMeal, syncInTurn, twoPhones } from "./testing/rounds";

const server = await shareServer();

describe("imports", () => {
  const file = sensorFile(0, 3);

  test("one file imported on two phones is stored once", async () => {
    const [a, b] = await twoPhones(server);
    for (const { db } of [a, b]) await storeImport(db, file);
    await syncInTurn(a, b, a);
    for (const { db } of [a, b]) {
      expect(await glucoseValues(db)).toEqual([80, 81, 82]);
      expect(await allEntries(db, "import")).toHaveLength(1);
    }
  });

  test("a deleted reading stays deleted when a phone that has not heard of it imports the file", async () => {
    const [a, b] = await twoPhones(server);
    await storeImport(a.db, file);
    await remove(a.db, "reading", await firstId(a, "reading"));
    await storeImport(b.db, file);
    await syncInTurn(b, a, b);
    for (const { db } of [a, b]) expect(await glucoseValues(db)).toEqual([81, 82]);
  });

  test("an undo on one phone leaves the readings of another phone's own import", async () => {
    const [a, b] = await twoPhones(server);
    await storeImport(a.db, file);
    await removeImport(a.db, await firstId(a, "import"));
    await storeImport(b.db, sensorFile(0, 2));
    await syncInTurn(a, b, a);
    for (const { db } of [a, b]) expect(await glucoseValues(db)).toEqual([80, 81]);
  });

  test("an undo reaches a phone that had only received the import", async () => {
    const [a, b] = await twoPhones(server);
    await storeImport(a.db, file);
    await syncInTurn(a, b);
    await removeImport(a.db, await firstId(a, "import"));
    await syncInTurn(a, b, a);
    for (const { db } of [a, b]) expect(await glucoseValues(db)).toEqual([]);
  });

  test("an import undone on one phone can be made again on another, without the reading deleted singly", async () => {
    const [a, b] = await twoPhones(server);
    await storeImport(a.db, file);
    await remove(a.db, "reading", await firstId(a, "reading"));
    await removeImport(a.db, await firstId(a, "import"));
    await syncInTurn(a, b);
    expect(await glucoseValues(b.db)).toEqual([]);

    await storeImport(b.db, file);
    await syncInTurn(b, a);
    for (const { db } of [a, b]) expect(await glucoseValues(db)).toEqual([81, 82]);
  });
});

describe("a later release", () => {
  test("has its fields kept through an edit, also within a list", async () => {
    const [a] = await twoPhones(server);
    const { data } = meal("1", "soup");
    const newer = { ...data, mood: "calm", items: [{ ...data.items[0], brand: "Own" }] };
    await save(a.db, "meal", "1", newer);
    await save(a.db, "meal", "1", { ...data, type: "lunch", items: [{ name: "soup", portion: "a cup" }] });
    expect(await allEntries(a.db, "meal")).toEqual([
      { ...newer, id: "1", type: "lunch", items: [{ name: "soup", portion: "a cup", brand: "Own" }] },
    ]);
  });

  test("has its fields kept by the server, for the next phone", async () => {
    const [a, b] = await twoPhones(server);
    await save(a.db, "meal", "1", { ...meal("1").data, mood: "calm" });
    await syncInTurn(a, b);
    await saveMeal(b, "1", "soup");
    await syncInTurn(b, a);
    expect(await allEntries(a.db, "meal")).toMatchObject([{ mood: "calm", items: [{ name: "soup" }] }]);
  });

  test("pulls again, once, the kinds that the release before it passed over", async () => {
    const [a, b] = await twoPhones(server);
    await saveMeal(a, "1", "soup");
    await a.sync();
    await b.sync(async (...request) => {
      const reply = await b.exchange(...request);
      return { ...reply, serverChanges: reply.serverChanges.map((change) => ({ ...change, kind: "unheardOf" })) };
    });
    await b.db.syncState.put("consent,reading", "pulledKinds");
    expect(await foods(b)).toEqual([]);

    await b.sync();
    expect(await foods(b)).toEqual(["soup"]);
    const exchange = vi.fn(b.exchange);
    await b.sync(exchange);
    expect(exchange).toHaveBeenCalledExactlyOnceWith([], expect.any(String), { limit: 1000 });
  });
});

describe("a restored server", () => {
  test("gets a lost write back even after another phone has written past it", async () => {
    const [a, b] = await twoPhones(server);
    const backup = await server.backup();
    await saveMeal(a, "1", "soup");
    await a.sync();
    await server.restore(backup);
    await saveMeal(b, "2", "eggs");
    await saveMeal(b, "3", "rice");
    await syncInTurn(b, a, b);
    for (const phone of [a, b]) expect(await foods(phone)).toEqual(["soup", "eggs", "rice"]);
  });

  test("gets the diary of an account newer than its backup at the next sign-in", async () => {
    const backup = await server.backup();
    const [a, b] = await twoPhones(server);
    await saveMeal(a, "1", "soup");
    await saveSingle(a.db, "history", history().data);
    await a.sync();
    await server.restore(backup);

    await expect(a.sync()).rejects.toMatchObject({ status: 401, code: "signed_out" });
    for (const phone of [a, b]) await phone.signIn();
    await syncInTurn(a, b);
    expect(Object.keys(await allRecords(b.db))).toEqual(["history/history", "meal/1"]);
  });
});
