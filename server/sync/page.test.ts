import { gzipSync } from "node:zlib";
import { describe, expect, test } from "vitest";
import { LACKS_ALL, MAX_SYNC_BODY_BYTES, PAGE_SIZE } from "../../src/data/schema/protocol";
import { meal, readings, report, stamp } from "../testing/changes";
import { signIn, times } from "../testing/client";
import { shareServer } from "../testing/sharedServer";

const server = await shareServer();

const idsOf = (changes) => changes.map(({ id }) => id);

describe("paging", () => {
  test.each([
    [PAGE_SIZE, [PAGE_SIZE]],
    [2 * PAGE_SIZE + 1, [PAGE_SIZE, PAGE_SIZE, 1]],
  ])("delivers %i records in pages of %j", async (count, sizes) => {
    const phone = await signIn(server);
    await phone.push(readings(count));
    const { pages, changes } = await phone.pull();
    expect(pages.map((page) => page.serverChanges.length)).toEqual(sizes);
    expect(changes).toEqual(readings(count));
  });

  test("misses nothing when a phone writes while it is pages behind, and returns its loser at once", async () => {
    const phone = await signIn(server);
    const stored = [...readings(PAGE_SIZE + 5), meal("last", "toast", stamp(9))];
    await phone.push(stored);
    const first = await phone.sync([meal("last"), meal("new")]);
    expect(first.more).toBe(true);
    expect(first.serverChanges).toEqual([...stored.slice(0, PAGE_SIZE - 1), stored.at(-1)]);
    expect((await phone.pull(first.now)).changes).toEqual([...stored.slice(PAGE_SIZE - 1), meal("new")]);
  });

  test("spreads large reports over replies of bounded size", async () => {
    const phone = await signIn(server);
    const reports = [...times(7, (index) => report(`${index}`, 250)), report("huge", 1000), report("small")];
    for (const each of reports) await phone.postReport(each);
    const { pages, changes } = await phone.pull();
    expect(idsOf(changes)).toEqual(idsOf(reports));
    expect(pages.map((page) => page.serverChanges.length)).toEqual([3, 3, 2, 1]);
  });

  test.each([0, 0.5, 1])(
    "keeps losers' copies to a page too, and a phone that had read %d of them gets all",
    async (share) => {
      const phone = await signIn(server);
      const large = (id, updatedAt) => {
        const change = meal(id, "", updatedAt);
        return {
          ...change,
          data: { ...change.data, items: times(50, (item) => ({ name: `${item}`.padEnd(300, "漢"), portion: null })) },
        };
      };
      const stored = times(60, (index) => large(`${index}`, stamp(5)));
      const since = await phone.push(stored.slice(0, share * 60));
      await phone.push(stored.slice(share * 60));

      const first = await phone.sync([...stored.map(({ id }) => meal(id)), meal("new")], since);
      const { pages, changes } = await phone.pull(first.now);
      expect([first.applied.length, first.more]).toEqual([61, true]);
      for (const page of [first, ...pages]) expect(Buffer.byteLength(JSON.stringify(page))).toBeLessThan(1.1 * 2 ** 20);
      expect([...first.serverChanges, ...changes]).toEqual(expect.arrayContaining(stored));
    },
  );

  test("brings a new phone its meals and imported readings last, newest first, with whatever changes meanwhile", async () => {
    const phone = await signIn(server);
    const imported = readings(25);
    const typed = { ...imported[0], id: "typed", data: { ...imported[0].data, source: "manual" } };
    const mealAt = (id, minute, updatedAt?) => ({
      ...meal(id, "soup", updatedAt),
      data: { ...meal(id).data, eatenAt: stamp(minute) },
    });
    const [old, recent] = [mealAt("old", 1), mealAt("recent", 101)];
    await phone.push([...imported, typed, old, recent, mealAt("moved", 2)]);
    const next = async ({ now, lacksBefore }) =>
      (await phone.send("POST", "/sync", { changes: [], since: now, limit: 10, lacksBefore })).body;

    const first = await next({ now: null, lacksBefore: LACKS_ALL });
    expect(first).toMatchObject({
      serverChanges: [typed, ...imported.slice(17), recent],
      lacksBefore: imported[17].id,
    });
    const deleted = [3, 20].map((index) => ({ ...imported[index], updatedAt: stamp(1), deleted: true, data: null }));
    await phone.sync([...deleted, mealAt("moved", 110, stamp(1))]);

    const held = new Map(first.serverChanges.map((change) => [change.id, change]));
    for (let page = first; page.more; page.serverChanges.forEach((change) => held.set(change.id, change)))
      page = await next(page);
    expect(held).toEqual(new Map((await phone.pull()).changes.map((change) => [change.id, change])));
  });

  test("is as small as the phone asks, in records and in bytes", async () => {
    const phone = await signIn(server);
    await phone.push(readings(30));
    for (const id of ["first", "second"]) await phone.postReport(report(id, 20));
    const sizes = [];
    for (let page = { now: null, more: true }; page.more; sizes.push(page.serverChanges.length)) {
      page = (await phone.send("POST", "/sync", { changes: [], since: page.now, limit: 20 })).body;
    }
    expect(sizes).toEqual([20, 11, 1]);
  });

  test("takes and gives gzip, and holds the inflated body to the limit", async () => {
    const { token } = await signIn(server);
    const headers = {
      authorization: `Bearer ${token}`,
      "content-type": "application/json",
      "content-encoding": "gzip",
    };
    const send = (body) => fetch(`${server.url}/api/sync`, { method: "POST", headers, body });
    const zipped = (changes) => gzipSync(JSON.stringify({ changes, since: null }));
    const response = await send(zipped(readings(100)));
    expect([response.headers.get("content-encoding"), (await response.json()).applied.length]).toEqual(["gzip", 100]);
    expect((await send(zipped([" ".repeat(10 * MAX_SYNC_BODY_BYTES)]))).status).toBe(413);
    expect((await send(zipped([]).subarray(0, 20))).status).toBe(400);
  });

  test("refuses a request with too many changes or bytes, and applies none of it", async () => {
    const phone = await signIn(server);
    await expect(phone.sync(readings(PAGE_SIZE + 1))).rejects.toThrow(/400.*at most 1000/);
    await expect(phone.sync([meal("a"), "x".repeat(MAX_SYNC_BODY_BYTES)])).rejects.toThrow(/413.*too_large/);
    expect((await phone.pull()).changes).toEqual([]);
  });
});
