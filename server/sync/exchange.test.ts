import { gzipSync } from "node:zlib";
import { describe, expect, test } from "vitest";
import { CURSOR_UNKNOWN, LACKS_ALL, MAX_SYNC_BODY_BYTES, PAGE_SIZE } from "../../src/data/schema/protocol";
import { history, meal, readings, report, stamp } from "../testing/changes";
import { signIn, times } from "../testing/client";
import { shareServer } from "../testing/sharedServer";

const server = await shareServer();

const receipt = ({ kind, id, updatedAt }) => ({ kind, id, updatedAt });
const withData = (fields) => ({ ...meal("bad"), data: { ...meal("bad").data, ...fields } });
const reportWith = (fields) => ({ ...report("a"), data: { ...report("a").data, ...fields } });
const idsOf = (changes) => changes.map(({ id }) => id);

describe("a change", () => {
  test("is acknowledged without an echo, and reaches another phone once and unaltered", async () => {
    const phone = await signIn(server);
    const tablet = await signIn(server, phone.email);
    const change = meal('it\'s "1" \\', "żurek, борщ 🥣 '); -- <b> \\u0000 $1");
    const reply = await phone.sync([change]);
    expect(reply).toMatchObject({ applied: [receipt(change)], rejected: [], serverChanges: [], more: false });
    expect(await phone.sync([], reply.now)).toMatchObject({ serverChanges: [], now: reply.now });

    const pulled = await tablet.pull();
    expect(pulled.changes).toEqual([change]);
    expect((await tablet.pull(pulled.now)).changes).toEqual([]);
  });

  test.each([stamp(1), "9999-12-31T23:59:59.999Z"])("with the later stamp %s wins and keeps it", async (updatedAt) => {
    const phone = await signIn(server);
    const { now } = await phone.sync([meal("a", "toast")]);
    await phone.sync([meal("a", "eggs", updatedAt)], now);
    expect((await phone.pull(now)).changes).toEqual([meal("a", "eggs", updatedAt)]);
  });

  test.each([
    ["an earlier", stamp(4)],
    ["an equal", stamp(5)],
  ])("with %s stamp is acknowledged, loses, and brings back the server's copy once", async (_, updatedAt) => {
    const phone = await signIn(server);
    const [kept, loser] = [meal("a", "toast", stamp(5)), meal("a", "eggs", updatedAt)];
    const { now } = await phone.sync([kept]);
    for (const since of [now, null]) {
      expect(await phone.sync([loser], since)).toMatchObject({ applied: [receipt(loser)], serverChanges: [kept], now });
    }
  });

  test("sent several times in one request ends as its latest version", async () => {
    const phone = await signIn(server);
    const versions = [meal("a", "toast", stamp(1)), meal("a", "eggs", stamp(3)), meal("a", "rice", stamp(3))];
    expect(await phone.sync(versions)).toMatchObject({ applied: versions.map(receipt), serverChanges: [versions[1]] });
    expect((await phone.pull()).changes).toEqual([versions[1]]);
  });

  test("does not replace a record of another kind with the same id", async () => {
    const phone = await signIn(server);
    await phone.postReport(report("a"));
    await phone.sync([meal("a", "toast", stamp(9))]);
    expect((await phone.pull()).changes.map(({ kind }) => kind)).toEqual(["report", "meal"]);
  });

  test("that deletes keeps nothing but the mark of an undone import, and a re-import revives nothing", async () => {
    const phone = await signIn(server);
    const imported = readings(2);
    await phone.sync(imported);
    const [single, undone] = imported.map((reading) => ({ ...reading, updatedAt: stamp(1), deleted: true }));
    await phone.sync([single, { ...undone, data: { ...undone.data, undone: true } }]);
    await phone.sync(imported);
    expect((await phone.pull()).changes).toEqual([
      { ...single, data: null },
      { ...undone, data: { undone: true } },
    ]);
  });

  test.each([
    ["a NUL", meal("bad", "a\0b"), "cannot be saved"],
    ["half an emoji", meal("bad", "\ud83e"), "cannot be saved"],
    ["a NUL in its id", meal("a\0b"), "cannot be saved"],
    ["a stamp with an offset", meal("bad", "toast", "2027-01-05T09:00:00.000+01:00"), "“updatedAt”"],
    ["an unknown kind", { ...meal("bad"), kind: "lesson" }, "“kind”"],
    ["a history", history(), "its own route"],
    ["a report", report("bad"), "its own route"],
    ["no record at all", null, "not a record"],
    ["an unknown zone", withData({ zone: "Mars/Olympus" }), "“zone”"],
    ["a NUL in an unknown field", withData({ later: { a: ["\0"] } }), "more than this server can keep"],
    ["a large unknown field", withData({ later: "x".repeat(5000) }), "more than this server can keep"],
  ])("that holds %s is rejected by name and holds up no other", async (_, bad, message) => {
    const phone = await signIn(server);
    const { applied, rejected } = await phone.sync([meal("a"), bad, meal("b")]);
    expect(rejected).toEqual([{ kind: bad?.kind ?? "", id: bad?.id ?? "", message: expect.stringContaining(message) }]);
    expect(idsOf(applied)).toEqual(["a", "b"]);
    expect((await phone.pull()).changes).toEqual([meal("a"), meal("b")]);
  });
});

describe("the history and reports", () => {
  test("follow the same rules on their own routes, and reach another phone", async () => {
    const phone = await signIn(server);
    expect((await phone.send("GET", "/anamnesis")).body).toEqual([]);
    const newer = history(70, stamp(2));
    const { now } = await phone.putHistory(newer);
    expect(await phone.putHistory(history(), now)).toMatchObject({
      applied: [receipt(history())],
      serverChanges: [newer],
    });
    for (const id of ["first", "first", "second"]) await phone.postReport(report(id));

    const tablet = await signIn(server, phone.email);
    expect((await tablet.pull()).changes).toEqual([newer, report("first"), report("second")]);
    expect((await tablet.send("GET", "/anamnesis")).body).toEqual([newer]);
    expect((await tablet.send("GET", "/reports")).body).toEqual([report("first"), report("second")]);
  });

  test.each([
    ["PUT", "/anamnesis", history(5), "Enter your weight"],
    ["POST", "/reports", { ...report("a"), data: {} }, "“createdAt”"],
    ["POST", "/reports", reportWith({ meals: Array(20_001).fill({}) }), "List at most"],
    ["POST", "/reports", reportWith({ meals: Array(5000).fill({ items: Array(50).fill({}) }) }), "“meals 0 eatenAt”"],
  ])("are refused by %s %s when invalid", async (method, path, document, message) => {
    const phone = await signIn(server);
    const body = { code: "invalid_record", message: expect.stringContaining(message) };
    expect(await phone.send(method, path, document)).toMatchObject({ status: 400, body });
    expect((await phone.pull()).changes).toEqual([]);
  });
});

test("a report with a million empty meals is refused unread", async () => {
  const phone = await signIn(server);
  const refusal = await phone.send("POST", "/reports", reportWith({ meals: Array(1_000_000).fill({}) }));
  expect(refusal).toMatchObject({ status: 413, body: { code: "too_large" } });
});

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

  test("brings a new phone its imported readings last, newest first, with whatever changes meanwhile", async () => {
    const phone = await signIn(server);
    const imported = readings(25);
    const typed = { ...imported[0], id: "typed", data: { ...imported[0].data, source: "manual" } };
    await phone.push([...imported, typed, meal("a")]);
    const next = async ({ now, lacksBefore }) =>
      (await phone.send("POST", "/sync", { changes: [], since: now, limit: 10, lacksBefore })).body;

    const first = await next({ now: null, lacksBefore: LACKS_ALL });
    expect(first).toMatchObject({
      serverChanges: [typed, meal("a"), ...imported.slice(17)],
      lacksBefore: imported[17].id,
    });
    const [early, late] = [3, 20].map((index) => ({
      ...imported[index],
      updatedAt: stamp(1),
      deleted: true,
      data: null,
    }));
    await phone.sync([early, late]);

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

test("phones that write at once through two servers miss nothing, and nor does one that only reads", async () => {
  const phone = await signIn(server);
  const urls = [server.url, (await server.another()).url];
  const [writers, rounds] = [8, 15];

  const views = await Promise.all(
    times(writers + 1, async (number) => {
      const client = phone.at(urls[number % 2]);
      const view = { seen: [], now: null };
      for (let round = 0; round < rounds; round++) {
        const own = number < writers ? [meal(`${number}-${round}`)] : [];
        const { serverChanges, now } = await client.sync(own, view.now);
        view.seen.push(...idsOf(own), ...idsOf(serverChanges));
        view.now = now;
      }
      return view;
    }),
  );

  const all = times(writers, (number) => times(rounds, (round) => `${number}-${round}`)).flat();
  for (const { seen, now } of views) {
    expect([...seen, ...idsOf((await phone.pull(now)).changes)].sort()).toEqual(all.sort());
  }
});

describe("after a restore", () => {
  test("a newer cursor is refused on every route, though another phone has pushed the counter past it", async () => {
    const phone = await signIn(server);
    const tablet = await signIn(server, phone.email);
    const olderCursor = await phone.push([meal("kept")]);
    const backup = await server.backup();
    const since = await phone.push([meal("lost")], olderCursor);
    await server.restore(backup);
    await tablet.push(readings(5), olderCursor);

    await expect(phone.sync([meal("new")], since)).rejects.toThrow(new RegExp(`409.*${CURSOR_UNKNOWN}`));
    await expect(phone.putHistory(history(), since)).rejects.toThrow(CURSOR_UNKNOWN);
    await expect(phone.postReport(report("a"), since)).rejects.toThrow(CURSOR_UNKNOWN);
    expect((await tablet.pull(olderCursor)).changes).toEqual(readings(5));
  });

  test("a cursor from the middle of a pull is refused if the write that came with it is lost", async () => {
    const phone = await signIn(server);
    await phone.push(readings(PAGE_SIZE + 1));
    const backup = await server.backup();
    const { now, more } = await phone.sync([meal("lost")]);
    await server.restore(backup);
    expect(more).toBe(true);
    await expect(phone.sync([], now)).rejects.toThrow(CURSOR_UNKNOWN);
  });

  test("the cursor of a user who had written nothing still holds", async () => {
    const phone = await signIn(server);
    const backup = await server.backup();
    const { now } = await phone.sync();
    await server.restore(backup);
    await phone.sync([meal("a")]);
    expect((await phone.pull(now)).changes).toEqual([meal("a")]);
  });

  test("an account newer than the backup is asked for its diary when it signs in again", async () => {
    const backup = await server.backup();
    const phone = await signIn(server);
    const since = await phone.push([meal("a")]);
    await server.restore(backup);
    await expect(phone.sync([], since)).rejects.toThrow("signed_out");
    await expect((await signIn(server, phone.email)).sync([], since)).rejects.toThrow(CURSOR_UNKNOWN);
  });
});

test("a malformed cursor is refused like a lost one", async () => {
  const phone = await signIn(server);
  const { now } = await phone.sync([meal("a")]);
  for (const since of ["", "1", stamp(0), "1.\0", `${now}0`, `-${now}`, `9${now}`, "9".repeat(30) + now]) {
    await expect(phone.sync([], since)).rejects.toThrow(CURSOR_UNKNOWN);
  }
});

test("no route gives or changes another user's records, even under the same ids", async () => {
  const [owner, other] = [await signIn(server), await signIn(server)];
  const owned = [meal("a", "żurek", stamp(5)), meal("b"), history(64, stamp(5)), report("a", 2)];
  await owner.sync(owned.slice(0, 2));
  await owner.putHistory(owned[2]);
  const { now } = await owner.postReport(owned[3]);

  for (const path of ["/anamnesis", "/reports"]) expect((await other.send("GET", path)).body).toEqual([]);
  expect((await other.pull()).changes).toEqual([]);

  const own = [meal("a"), { ...meal("b", "", stamp(9)), deleted: true, data: null }, history(90), report("a")];
  await other.sync(own.slice(0, 2));
  await other.putHistory(own[2]);
  const ownCursor = (await other.postReport(own[3])).now;
  expect((await other.sync([own[0]], ownCursor)).serverChanges).toEqual([own[0]]);
  expect((await other.putHistory(own[2], ownCursor)).serverChanges).toEqual([own[2]]);
  expect((await other.postReport(own[3], ownCursor)).serverChanges).toEqual([own[3]]);
  expect((await other.send("GET", "/reports")).body).toEqual([own[3]]);
  expect((await other.pull()).changes).toEqual(own);
  await expect(other.sync([], now)).rejects.toThrow(CURSOR_UNKNOWN);

  await other.send("DELETE", "/account");
  expect((await owner.pull()).changes).toEqual(owned);
});
