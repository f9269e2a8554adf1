import "fake-indexeddb/auto";
import { randomUUID } from "node:crypto";
import { describe, expect, test, vi } from "vitest";
import { history, meal, report } from "../../../server/testing/changes";
import { shareServer } from "../../../server/testing/sharedServer";
import { PAGE_SIZE } from "../schema/protocol";
import { removeImport, storeImport } from "../store/importedReadings";
import { allEntries } from "../store/queries";
import { allRecords, glucoseValues, sensorFile } from "../store/testing/diary";
import { remove, save, saveSingle } from "../store/write";
import { ApiError, TIMED_OUT } from "./apiError";
import { Pace } from "./pace";
import { syncRound } from "./round";
import { newPhone } from "./testing/phone";

const server = await shareServer();

async function twoPhones() {
  const email = `${randomUUID()}@example.org`;
  return [await newPhone(server.url, email), await newPhone(server.url, email)];
}

async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync();
}

const saveMeal = ({ db }, id, food) => save(db, "meal", id, meal(id, food).data);
const foods = async ({ db }) => (await allEntries(db, "meal")).map(({ items }) => items[0].name);
const firstId = async ({ db }, kind) => (await allEntries(db, kind))[0].id;

describe("imports", () => {
  const file = sensorFile(0, 3);

  test("one file imported on two phones is stored once", async () => {
    const [a, b] = await twoPhones();
    for (const { db } of [a, b]) await storeImport(db, file);
    await syncInTurn(a, b, a);
    for (const { db } of [a, b]) {
      expect(await glucoseValues(db)).toEqual([80, 81, 82]);
      expect(await allEntries(db, "import")).toHaveLength(1);
    }
  });

  test("a deleted reading stays deleted when a phone that has not heard of it imports the file", async () => {
    const [a, b] = await twoPhones();
    await storeImport(a.db, file);
    await remove(a.db, "reading", await firstId(a, "reading"));
    await storeImport(b.db, file);
    await syncInTurn(b, a, b);
    for (const { db } of [a, b]) expect(await glucoseValues(db)).toEqual([81, 82]);
  });

  test("an undo on one phone leaves the readings of another phone's own import", async () => {
    const [a, b] = await twoPhones();
    await storeImport(a.db, file);
    await removeImport(a.db, await firstId(a, "import"));
    await storeImport(b.db, sensorFile(0, 2));
    await syncInTurn(a, b, a);
    for (const { db } of [a, b]) expect(await glucoseValues(db)).toEqual([80, 81]);
  });

  test("an undo reaches a phone that had only received the import", async () => {
    const [a, b] = await twoPhones();
    await storeImport(a.db, file);
    await syncInTurn(a, b);
    await removeImport(a.db, await firstId(a, "import"));
    await syncInTurn(a, b, a);
    for (const { db } of [a, b]) expect(await glucoseValues(db)).toEqual([]);
  });

  test("an import undone on one phone can be made again on another, without the reading deleted singly", async () => {
    const [a, b] = await twoPhones();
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
    const [a] = await twoPhones();
    const { data } = meal("1", "soup");
    const newer = { ...data, mood: "calm", items: [{ ...data.items[0], brand: "Own" }] };
    await save(a.db, "meal", "1", newer);
    await save(a.db, "meal", "1", { ...data, type: "lunch", items: [{ name: "soup", portion: "a cup" }] });
    expect(await allEntries(a.db, "meal")).toEqual([
      { ...newer, id: "1", type: "lunch", items: [{ name: "soup", portion: "a cup", brand: "Own" }] },
    ]);
  });

  test("has its fields kept by the server, for the next phone", async () => {
    const [a, b] = await twoPhones();
    await save(a.db, "meal", "1", { ...meal("1").data, mood: "calm" });
    await syncInTurn(a, b);
    await saveMeal(b, "1", "soup");
    await syncInTurn(b, a);
    expect(await allEntries(a.db, "meal")).toMatchObject([{ mood: "calm", items: [{ name: "soup" }] }]);
  });

  test("pulls again, once, the kinds that the release before it passed over", async () => {
    const [a, b] = await twoPhones();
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

describe("paging", () => {
  test("a long import goes up in pages behind the meals, and a broken pull resumes where it stopped", async () => {
    const [a, b] = await twoPhones();
    await storeImport(a.db, sensorFile(0, 2 * PAGE_SIZE));
    await saveMeal(a, "lunch", "soup");
    const sent = vi.fn(a.exchange);
    await a.sync(sent);
    expect(sent.mock.calls.map(([changes]) => changes.length)).toEqual([PAGE_SIZE, PAGE_SIZE, 2]);
    expect(sent.mock.calls[0][0][0].kind).toBe("meal");

    const breaking = vi
      .fn()
      .mockImplementationOnce(b.exchange)
      .mockRejectedValue(new ApiError("Offline", null, null));
    await expect(b.sync(breaking)).rejects.toThrow("Offline");
    expect(await b.db.syncState.get("caughtUp")).toBeUndefined();

    const resumed = vi.fn(b.exchange);
    await b.sync(resumed);
    expect(resumed.mock.settledResults.map(({ value }) => value.serverChanges.length)).toEqual([PAGE_SIZE, 2]);
    expect(await b.db.syncState.get("caughtUp")).toBeDefined();
    expect(await allRecords(b.db)).toEqual(await allRecords(a.db));
  });

  test("a round with nothing new is one empty request and one empty reply", async () => {
    const [a] = await twoPhones();
    await saveMeal(a, "lunch", "soup");
    await a.sync();
    const exchange = vi.fn(a.exchange);
    await a.sync(exchange);
    expect(exchange).toHaveBeenCalledExactlyOnceWith([], expect.any(String), { limit: 1000 });
    expect(exchange.mock.settledResults[0].value.serverChanges).toEqual([]);
  });

  test("pages shrink both ways after a timeout, until they get through", async () => {
    const [a, b] = await twoPhones();
    await storeImport(a.db, sensorFile(0, 300));
    for (const phone of [a, b]) {
      const pace = new Pace();
      // The request arrives, and its answer comes too late.
      const slowLine = async (...request) => {
        const reply = await phone.exchange(...request);
        if (reply.applied.length + reply.serverChanges.length > 150) throw new ApiError("Too slow", null, TIMED_OUT);
        return reply;
      };
      await expect(syncRound(phone.db, slowLine, pace)).rejects.toThrow("Too slow");
      await vi.waitFor(() => syncRound(phone.db, slowLine, pace), { timeout: 30_000, interval: 1 });
    }
    expect(await a.db.outbox.count()).toBe(0);
    expect(await glucoseValues(b.db)).toHaveLength(300);
  });

  test("a report's deletion reaches the other phone", async () => {
    const [a, b] = await twoPhones();
    for (const id of ["kept", "gone"]) await save(a.db, "report", id, report(id).data);
    await syncInTurn(a, b);
    await remove(a.db, "report", "gone");
    await syncInTurn(a, b);
    expect((await allEntries(b.db, "report")).map(({ id }) => id)).toEqual(["kept"]);
  });

  test("a proxy's size limit makes requests smaller and refuses no record", async () => {
    const [a, b] = await twoPhones();
    await storeImport(a.db, sensorFile(0, 50));
    await a.sync((changes, since) =>
      changes.length > 10 ? Promise.reject(new ApiError("Too large", 413, null)) : a.exchange(changes, since),
    );
    await b.sync();
    expect(await a.db.outbox.toArray()).toEqual([]);
    expect(await glucoseValues(b.db)).toHaveLength(50);
  });
});

describe("refusals", () => {
  const REFUSED = "half an emoji \ud83d";

  test("a refused record stays with the server's message, holds up nothing, and goes once it is mended", async () => {
    const [a, b] = await twoPhones();
    await saveMeal(a, "1", REFUSED);
    await saveMeal(a, "2", "soup");
    await syncInTurn(a, b);
    expect(await a.db.outbox.toArray()).toEqual([{ key: "meal/1", refusal: expect.stringMatching(/cannot be saved/) }]);
    expect(await foods(b)).toEqual(["soup"]);

    await saveMeal(a, "1", "eggs");
    await syncInTurn(a, b);
    expect(await a.db.outbox.toArray()).toEqual([]);
    expect(await foods(b)).toEqual(["eggs", "soup"]);
  });

  test("a refused record is neither sent again nor overwritten by a pull", async () => {
    const [a, b] = await twoPhones();
    await saveMeal(a, "1", REFUSED);
    await a.sync();
    await saveMeal(b, "1", "soup");
    await b.sync();
    const exchange = vi.fn(a.exchange);
    await a.sync(exchange);
    expect(exchange).toHaveBeenCalledExactlyOnceWith([], expect.any(String), { limit: 1000 });
    expect(await foods(a)).toEqual([REFUSED]);
  });

  test("a record mended while it is being refused is sent again", async () => {
    const [a, b] = await twoPhones();
    await saveMeal(a, "1", REFUSED);
    const exchange = vi.fn(a.exchange).mockImplementationOnce(async (...request) => {
      await saveMeal(a, "1", "eggs");
      return a.exchange(...request);
    });
    await a.sync(exchange);
    await b.sync();
    expect(await foods(b)).toEqual(["eggs"]);
  });

  test("a refused history or report holds up neither the next report nor the pull", async () => {
    const [a, b] = await twoPhones();
    await saveMeal(b, "1", "soup");
    await saveSingle(a.db, "history", history(5).data);
    await save(a.db, "report", "1", { ...report("1").data, testStart: "soon" });
    await save(a.db, "report", "2", report("2").data);
    await syncInTurn(b, a, b);
    expect(await a.db.outbox.toArray()).toEqual([
      { key: "history/history", refusal: expect.stringMatching(/^Enter your weight/) },
      { key: "report/1", refusal: expect.stringMatching(/testStart/) },
    ]);
    expect(await foods(a)).toEqual(["soup"]);
    expect(await firstId(b, "report")).toBe("2");
  });

  test("when one record makes the server refuse a whole request, only that record is marked", async () => {
    const [a, b] = await twoPhones();
    for (const id of ["1", "2", "3", "4", "5"]) await saveMeal(a, id, `food ${id}`);
    await a.sync((changes, since) =>
      changes.some(({ id }) => id === "3") ? Promise.reject(new ApiError("No", 400, null)) : a.exchange(changes, since),
    );
    await b.sync();
    expect(await a.db.outbox.toArray()).toEqual([{ key: "meal/3", refusal: "No" }]);
    expect(await foods(b)).toEqual(["food 1", "food 2", "food 4", "food 5"]);
  });

  test.each([null, 401, 403, 408, 429, 500, 503])("a failure with status %s marks nothing", async (status) => {
    const [a] = await twoPhones();
    await saveMeal(a, "1", "soup");
    await expect(a.sync(() => Promise.reject(new ApiError("Failed", status, null)))).rejects.toThrow("Failed");
    expect(await a.db.outbox.toArray()).toEqual([{ key: "meal/1" }]);
  });

  test("a reply that passes over a change ends the round, to be tried later", async () => {
    const [a] = await twoPhones();
    await saveMeal(a, "1", "soup");
    await expect(a.sync((_changes, since) => a.exchange([], since))).rejects.toMatchObject({ isPassing: true });
    expect(await a.db.outbox.toArray()).toEqual([{ key: "meal/1" }]);
  });
});

describe("a restored server", () => {
  test("gets a lost write back even after another phone has written past it", async () => {
    const [a, b] = await twoPhones();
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
    const [a, b] = await twoPhones();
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
