import "fake-indexeddb/auto";
import { describe, expect, test, vi } from "vitest";
import { history, report } from "../../../server/testing/changes";
import { shareServer } from "../../../server/testing/sharedServer";
import { save, saveSingle } from "../store/write";
import { ApiError } from "./apiError";
import { firstId, foods, saveMeal, syncInTurn, twoPhones } from "./testing/rounds";

const server = await shareServer();

describe("refusals", () => {
  const REFUSED = "half an emoji \ud83d";

  test("a refused record stays with the server's message, holds up nothing, and goes once it is mended", async () => {
    const [a, b] = await twoPhones(server);
    await saveMeal(a, "1", REFUSED);
    await saveMeal(a, "2", "soup");
    await syncInTurn(a, b);
    expect(await a.db.outbox.toArray()).toEqual([
      { key: "meal/1", code: "invalid_record", refusal: expect.stringMatching(/cannot be saved/) },
    ]);
    expect(await foods(b)).toEqual(["soup"]);

    await saveMeal(a, "1", "eggs");
    await syncInTurn(a, b);
    expect(await a.db.outbox.toArray()).toEqual([]);
    expect(await foods(b)).toEqual(["eggs", "soup"]);
  });

  test("a refused record is neither sent again nor overwritten by a pull", async () => {
    const [a, b] = await twoPhones(server);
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
    const [a, b] = await twoPhones(server);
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
    const [a, b] = await twoPhones(server);
    await saveMeal(b, "1", "soup");
    await saveSingle(a.db, "history", history(5).data);
    await save(a.db, "report", "1", { ...report("1").data, testStart: "soon" });
    await save(a.db, "report", "2", report("2").data);
    await syncInTurn(b, a, b);
    expect(await a.db.outbox.toArray()).toEqual([
      { key: "history/history", code: "invalid_record", refusal: expect.stringMatching(/^Enter your weight/) },
      { key: "report/1", code: "invalid_record", refusal: expect.stringMatching(/testStart/) },
    ]);
    expect(await foods(a)).toEqual(["soup"]);
    expect(await firstId(b, "report")).toBe("2");
  });

  test("when one record makes the server refuse a whole request, only that record is marked", async () => {
    const [a, b] = await twoPhones(server);
    for (const id of ["1", "2", "3", "4", "5"]) await saveMeal(a, id, `food ${id}`);
    await a.sync((changes, since) =>
      changes.some(({ id }) => id === "3") ? Promise.reject(new ApiError("No", 400, null)) : a.exchange(changes, since),
    );
    await b.sync();
    expect(await a.db.outbox.toArray()).toEqual([{ key: "meal/3", code: "", refusal: "No" }]);
    expect(await foods(b)).toEqual(["food 1", "food 2", "food 4", "food 5"]);
  });

  test.each([null, 401, 403, 408, 429, 500, 503])("a failure with status %s marks nothing", async (status) => {
    const [a] = await twoPhones(server);
    await saveMeal(a, "1", "soup");
    await expect(a.sync(() => Promise.reject(new ApiError("Failed", status, null)))).rejects.toThrow("Failed");
    expect(await a.db.outbox.toArray()).toEqual([{ key: "meal/1" }]);
  });

  test("a reply that passes over a change ends the round, to be tried later", async () => {
    const [a] = await twoPhones(server);
    await saveMeal(a, "1", "soup");
    await expect(a.sync((_changes, since) => a.exchange([], since))).rejects.toMatchObject({ isPassing: true });
    expect(await a.db.outbox.toArray()).toEqual([{ key: "meal/1" }]);
  });
});
