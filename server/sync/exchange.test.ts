import { describe, expect, test } from "vitest";
import { CURSOR_UNKNOWN } from "../../src/data/schema/protocol";
import { history, meal, readings, report, stamp } from "../testing/changes";
import { signIn, times } from "../testing/client";
import { shareServer } from "../testing/sharedServer";

const server = await shareServer();

const receipt = ({ kind, id, updatedAt }) => ({ kind, id, updatedAt });
const withData = (fields) => ({ ...meal("bad"), data: { ...meal("bad").data, ...fields } });
const unknownFields = (count) => Object.fromEntries(times(count, (index) => [`later${index}`, index]));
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

  test("keeps 100 unknown fields", async () => {
    const phone = await signIn(server);
    await phone.sync([withData(unknownFields(100))]);
    expect((await phone.pull()).changes).toEqual([withData(unknownFields(100))]);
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
    ["101 unknown fields", withData(unknownFields(101)), "more than this server can keep"],
    ["150 unknown fields", withData(unknownFields(150)), "more than this server can keep"],
    ["a large unknown field", withData({ later: "x".repeat(5000) }), "more than this server can keep"],
  ])("that holds %s is rejected by name and holds up no other", async (_, bad, message) => {
    const phone = await signIn(server);
    const { applied, rejected } = await phone.sync([meal("a"), bad, meal("b")]);
    expect(rejected).toEqual([
      { kind: bad?.kind ?? "", id: bad?.id ?? "", code: "invalid_record", message: expect.stringContaining(message) },
    ]);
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
