import { sql } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { ACCOUNT_DELETED } from "../../src/data/schema/protocol";
import { exchange } from "../sync/exchange";
import { history, meal, readings, report } from "../testing/changes";
import { clientOf, signIn, times } from "../testing/client";
import { shareServer } from "../testing/sharedServer";
import { deleteExpired } from "./erasure";
import { hash } from "./hash";

const server = await shareServer();
beforeEach(() => server.restore({}));

const SIGNED_IN_ROUTES = [
  ["POST", "/sync", { changes: [], since: null }],
  ["PUT", "/anamnesis", history()],
  ["GET", "/anamnesis"],
  ["POST", "/reports", report("report")],
  ["GET", "/reports"],
  ["GET", "/support/messages"],
  ["POST", "/support/messages", { id: crypto.randomUUID(), text: "Hello" }],
];

/** Asks the database for its tables, so that one added later is searched too. */
async function everythingStored() {
  const { rows } = await server.db.execute(sql`
    select query_to_xml(format('select * from %I.%I', schemaname, tablename), true, true, '')::text as content
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
  return rows.map(({ content }) => content).join();
}

describe("a token", () => {
  test.each([...SIGNED_IN_ROUTES, ["DELETE", "/account"]])("is needed for %s %s", async (method, path, body) => {
    const expired = await signIn(server);
    await server.passTime("30 days");
    for (const client of [clientOf(server.url), clientOf(server.url, { authorization: "Bearer unknown" }), expired]) {
      expect(await client.send(method, path, body)).toMatchObject({ status: 401, body: { code: "signed_out" } });
    }
  });

  test("lasts for as long as it is used within 30 days", async () => {
    const phone = await signIn(server);
    for (let month = 0; month < 3; month++) {
      await server.passTime("29 days");
      expect((await phone.send("GET", "/reports")).status).toBe(200);
    }
  });

  test("ends at sign-out, which is safe to repeat and leaves the other phone signed in", async () => {
    const phone = await signIn(server);
    const tablet = await signIn(server, phone.email);
    expect((await phone.send("POST", "/auth/logout")).status).toBe(204);
    expect((await phone.send("POST", "/auth/logout")).status).toBe(204);
    expect((await phone.send("GET", "/reports")).body.code).toBe("signed_out");
    expect((await tablet.send("GET", "/reports")).status).toBe(200);
  });

  test.each(["application/json", "application/x-www-form-urlencoded"])(
    "can be ended by an empty request that calls itself %s",
    async (type) => {
      const { token } = await signIn(server);
      const client = clientOf(server.url, { authorization: `Bearer ${token}`, "content-type": type });
      expect((await client.send("DELETE", "/account")).status).toBe(204);
      expect((await client.send("POST", "/auth/logout")).status).toBe(204);
    },
  );
});

describe("deleting an account", () => {
  test("leaves nothing of it in any table, and leaves other accounts whole", async () => {
    const [phone, neighbour] = [await signIn(server), await signIn(server)];
    await neighbour.sync([meal("meal", "rye bread")]);
    await phone.sync([meal("meal", "żurek"), ...readings(3)]);
    await phone.putHistory(history());
    await phone.postReport(report("report"));
    await phone.send("POST", "/support/messages", { id: crypto.randomUUID(), text: "My question" });
    await phone.askForCode(phone.email);
    await phone.verify(phone.email, "111111");

    const traces = [
      phone.email,
      hash(phone.email),
      phone.userId,
      "żurek",
      "topiramate",
      "valueMgdl",
      "iauc",
      "My question",
    ];
    const tracesLeft = (stored) => traces.filter((trace) => stored.includes(trace));
    expect(tracesLeft(await everythingStored())).toEqual(traces);
    expect((await phone.send("DELETE", "/account")).status).toBe(204);
    expect(tracesLeft(await everythingStored())).toEqual([]);
    expect((await neighbour.pull()).changes).toEqual([meal("meal", "rye bread")]);
  });

  test.each(SIGNED_IN_ROUTES)("is told to the other phone at %s %s, months later too", async (method, path, body) => {
    const phone = await signIn(server);
    const tablet = await signIn(server, phone.email);
    await phone.send("DELETE", "/account");
    await server.passTime("300 days");
    await deleteExpired(server.db);
    expect(await tablet.send(method, path, body)).toMatchObject({ status: 401, body: { code: ACCOUNT_DELETED } });
  });

  test("is safe to repeat, and a repeat spares a new account with the same address", async () => {
    const phone = await signIn(server);
    await phone.sync([meal("old")]);
    const replies = await Promise.all(times(5, () => phone.send("DELETE", "/account")));
    expect(replies.map(({ status }) => status)).toEqual([204, 204, 204, 204, 204]);

    const fresh = await signIn(server, phone.email);
    await fresh.sync([meal("new")]);
    await phone.send("POST", "/auth/logout");
    expect((await phone.send("DELETE", "/account")).status).toBe(204);
    expect((await fresh.pull()).changes).toEqual([meal("new")]);
  });

  async function isToldOfDeletion({ email, userId }) {
    const { askForCode, verify } = clientOf(server.url);
    await askForCode(email);
    return (await verify(email, server.codeFor(), userId)).body.formerAccountDeleted;
  }

  test("is told at sign-in to a phone whose session had expired, years later too", async () => {
    const [phone, neighbour] = [await signIn(server), await signIn(server)];
    await phone.send("DELETE", "/account");
    await server.passTime("5 years");
    await deleteExpired(server.db);
    expect([await isToldOfDeletion(phone), await isToldOfDeletion(phone)]).toEqual([true, true]);
    expect(await isToldOfDeletion(neighbour)).toBe(false);
  });

  test("is told to a phone that knew the account by the id that it had before a restore", async () => {
    const phone = await signIn(server);
    await server.restore({});
    expect(await isToldOfDeletion(phone)).toBe(false);
    await (await signIn(server, phone.email)).send("DELETE", "/account");
    expect(await isToldOfDeletion(phone)).toBe(true);
  });

  test("marks no other patient's id, whatever the phone named", async () => {
    const [phone, neighbour] = [await signIn(server), await signIn(server)];
    await server.restore({});
    await isToldOfDeletion({ email: phone.email, userId: neighbour.userId });
    await (await signIn(server, phone.email)).send("DELETE", "/account");
    expect(await isToldOfDeletion(neighbour)).toBe(false);
  });

  test("in the midst of syncs keeps none of their records", async () => {
    const phone = await signIn(server);
    const sync = (index) => phone.send("POST", "/sync", { changes: [meal(`${index}`), ...readings(200)], since: null });
    const early = times(6, sync);
    await Promise.race(early);
    const [deletion, ...syncs] = await Promise.all([phone.send("DELETE", "/account"), ...early, ...times(20, sync)]);

    expect(deletion.status).toBe(204);
    expect(syncs.filter(({ status, body }) => status !== 200 && body.code !== ACCOUNT_DELETED)).toEqual([]);
    expect(await everythingStored()).not.toContain(phone.userId);
  });

  test("stops a sync whose token was checked just before", async () => {
    const phone = await signIn(server);
    await phone.send("DELETE", "/account");
    await expect(
      exchange(
        server.db,
        { userId: phone.userId, writer: "" },
        [meal("late")],
        { since: null, limit: 1 },
        () => undefined,
      ),
    ).rejects.toMatchObject({
      code: ACCOUNT_DELETED,
    });
  });
});

test("the clean-up removes expired rows and no others", async () => {
  const phone = await signIn(server);
  await phone.sync([meal("meal")]);
  await phone.askForCode(phone.email);
  const before = await server.backup();
  await deleteExpired(server.db);
  expect(await server.backup()).toEqual(before);

  await server.passTime("30 days");
  await deleteExpired(server.db);
  expect(await server.backup()).toEqual({ ...before, sessions: "[]", sign_in_codes: "[]", attempts: "[]" });
});

test("whoever knows an account's id and address can ask whether it is gone, without a token", async () => {
  const phone = await signIn(server);
  const ask = async (email, userId) =>
    (await clientOf(server.url).send("POST", "/auth/deleted", { email, userId })).body;
  expect(await ask(phone.email, phone.userId)).toEqual({ isDeleted: false });
  await phone.send("DELETE", "/account");
  expect(await ask(phone.email, phone.userId)).toEqual({ isDeleted: true });
  expect(await ask(phone.email, crypto.randomUUID())).toEqual({ isDeleted: false });
});
