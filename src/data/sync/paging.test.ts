import "fake-indexeddb/auto";
import { describe, expect, test, vi } from "vitest";
import { meal, report } from "../../../server/testing/changes";
import { shareServer } from "../../../server/testing/sharedServer";
import { PAGE_SIZE } from "../schema/protocol";
import { StillArriving } from "../store/arrival";
import { storeImport } from "../store/importedReadings";
import { allEntries, mealsBetween } from "../store/queries";
import { allRecords, glucoseValues, sensorFile } from "../store/testing/diary";
import { remove, save } from "../store/write";
import { DAY_MS, toInstant } from "../time/calendar";
import { ApiError, TIMED_OUT } from "./apiError";
import { Pace } from "./pace";
import { syncRound } from "./round";
import { saveMeal, syncInTurn, twoPhones } from "./testing/rounds";

const server = await shareServer();

describe("paging", () => {
  test("a long import goes up in pages behind the meals, and a broken pull resumes where it stopped", async () => {
    const [a, b] = await twoPhones(server);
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

  test("a new phone opens with its recent meals, and tells nothing of older days until they have arrived", async () => {
    const [a, b] = await twoPhones(server);
    const daysAgoMs = (days) => Date.now() - days * DAY_MS;
    for (const days of [1, 30, 60]) {
      await save(a.db, "meal", `${days}`, { ...meal("").data, eatenAt: toInstant(daysAgoMs(days)) });
    }
    await a.sync();
    const idsSince = async (days) => (await mealsBetween(b.db, daysAgoMs(days), Date.now())).map(({ id }) => id);

    const twoRecords = (changes, since, wishes) => b.exchange(changes, since, { ...wishes, limit: 2 });
    const breaking = vi
      .fn()
      .mockImplementationOnce(twoRecords)
      .mockRejectedValue(new ApiError("Offline", null, null));
    await expect(b.sync(breaking)).rejects.toThrow("Offline");
    expect(await b.db.syncState.get("caughtUp")).toBeDefined();
    expect(await idsSince(20)).toEqual(["1"]);
    await expect(idsSince(70)).rejects.toThrow(StillArriving);

    await b.sync();
    expect(await idsSince(70)).toEqual(["60", "30", "1"]);
  });

  test("a round with nothing new is one empty request and one empty reply", async () => {
    const [a] = await twoPhones(server);
    await saveMeal(a, "lunch", "soup");
    await a.sync();
    const exchange = vi.fn(a.exchange);
    await a.sync(exchange);
    expect(exchange).toHaveBeenCalledExactlyOnceWith([], expect.any(String), { limit: 1000 });
    expect(exchange.mock.settledResults[0].value.serverChanges).toEqual([]);
  });

  test("pages shrink both ways after a timeout, until they get through", async () => {
    const [a, b] = await twoPhones(server);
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
    const [a, b] = await twoPhones(server);
    for (const id of ["kept", "gone"]) await save(a.db, "report", id, report(id).data);
    await syncInTurn(a, b);
    await remove(a.db, "report", "gone");
    await syncInTurn(a, b);
    expect((await allEntries(b.db, "report")).map(({ id }) => id)).toEqual(["kept"]);
  });

  test("a proxy's size limit makes requests smaller and refuses no record", async () => {
    const [a, b] = await twoPhones(server);
    await storeImport(a.db, sensorFile(0, 50));
    await a.sync((changes, since) =>
      changes.length > 10 ? Promise.reject(new ApiError("Too large", 413, null)) : a.exchange(changes, since),
    );
    await b.sync();
    expect(await a.db.outbox.toArray()).toEqual([]);
    expect(await glucoseValues(b.db)).toHaveLength(50);
  });
});
