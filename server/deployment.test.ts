import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { openPostgres } from "./database/postgres";
import { meal } from "./testing/changes";
import { clientOf, newAddress, signIn, times } from "./testing/client";
import { runDocumentedCommands } from "./testing/guide";
import { makeCertificate, startMailbox } from "./testing/mailbox";
import { startRelay } from "./testing/relay";
import { backUpAndRestore, killMidSync, stopMidRequest } from "./testing/scenarios";
import { buildServer } from "./testing/serverProcess";
import { createPostgresDatabase, postgresUrl, queryPostgres } from "./testing/testDatabase";

describe.runIf(postgresUrl)("a deployment on PostgreSQL and SMTP", () => {
  let built, mailbox, database;
  beforeAll(async () => void ([built, mailbox] = await Promise.all([buildServer(), startMailbox()])));
  beforeEach(async () => void (database = await createPostgresDatabase()));
  afterEach(() => built.killAll().then(database.drop));
  afterAll(() => Promise.all([built.remove(), mailbox.close()]));

  const settings = () => ({ DATABASE_URL: database.url, SMTP_URL: mailbox.url, SUPPORT_EMAIL: "help@example.org" });
  const start = async (others = {}) => ({
    ...(await built.start({ ...settings(), ...others })),
    codeFor: mailbox.codeFor,
  });

  test.each([
    ["STARTTLS", false, "?requireTLS=true"],
    ["smtps", true, ""],
  ])("mails codes over %s, and only to a server whose certificate it trusts", async (_, secure, query) => {
    const { path, key, cert } = makeCertificate(built.folder);
    const encrypted = await startMailbox({ key, cert, secure });
    onTestFinished(encrypted.close);
    const SMTP_URL = encrypted.url + query;
    const [trusting, doubting] = await Promise.all([
      start({ SMTP_URL, NODE_EXTRA_CA_CERTS: path }),
      start({ SMTP_URL }),
    ]);

    expect((await clientOf(doubting.url).askForCode(newAddress())).body.code).toBe("mail_failed");
    const { email } = await signIn({ url: trusting.url, codeFor: encrypted.codeFor });
    expect(encrypted.messages).toMatchObject([{ to: [email], isEncrypted: true }]);
  });

  test("sends no code in the clear when it is told to insist on STARTTLS", async () => {
    const { url } = await start({ SMTP_URL: `${mailbox.url}?requireTLS=true` });
    expect((await clientOf(url).askForCode(newAddress())).body.code).toBe("mail_failed");
  });

  test("answers 503 while the database is frozen, carries on when it thaws, and exits cleanly meanwhile", async () => {
    const relay = await startRelay(database.url);
    onTestFinished(relay.close);
    const METRICS_TOKEN = "a-secret-for-the-metrics";
    const server = await start({ DATABASE_URL: relay.url, METRICS_TOKEN });
    const phone = await signIn(server);
    const sync = () => phone.send("POST", "/sync", { changes: [meal("a")], since: null });
    const unavailable = { status: 503, body: { code: "unavailable" } };

    relay.freeze();
    expect(await Promise.all([phone.send("GET", "/health"), sync()])).toMatchObject([unavailable, unavailable]);
    const metrics = await fetch(`${server.url}/api/metrics`, { headers: { authorization: `Bearer ${METRICS_TOKEN}` } });
    expect((await metrics.text()).match(/^(database_|accounts).*/gm)).toEqual(["database_up 0"]);
    relay.thaw();
    expect((await sync()).status).toBe(200);

    relay.freeze();
    expect(await phone.send("GET", "/health")).toMatchObject(unavailable);
    expect((await server.stop()).code).toBe(0);
  });

  test("is migrated once when many servers start at the same moment", async () => {
    const opened = await Promise.all(times(6, () => openPostgres(database.url)));
    await Promise.all(opened.map(({ close }) => close()));
    const { rows } = await queryPostgres(
      database.url,
      "select count(*) from drizzle.__drizzle_migrations group by hash",
    );
    expect(new Set(rows.map(({ count }) => count))).toEqual(new Set(["1"]));
  });

  test("is served by two processes as one, which print no code, address or token", async () => {
    const [first, second] = await Promise.all([start(), start()]);
    const phone = await signIn(first);
    await phone.at(second.url).sync([meal("a")]);
    expect((await phone.pull()).changes).toEqual([meal("a")]);
    expect((await phone.send("GET", "/health")).body).toEqual({
      status: "ok",
      trial: false,
      needsInvitation: false,
      supportEmail: "help@example.org",
      takesMessages: false,
    });

    const { output } = await first.stop();
    expect(output).toContain("Set OPERATOR_NAME");
    expect(output).toContain("/api/auth/otp");
    expect(output).not.toMatch(new RegExp(`${phone.email}|${phone.token}|[ "]${mailbox.codeFor(phone.email)}`));
  });

  test("tells SUPPORT_EMAIL of a message, which the command answers from another machine", async () => {
    const OPERATOR_TOKEN = "a-secret-of-the-operator";
    const server = await start({ OPERATOR_TOKEN });
    const phone = await signIn(server);
    await phone.send("POST", "/support/messages", { id: crypto.randomUUID(), text: "Hello" });
    await vi.waitFor(() => expect(mailbox.lastTo("help@example.org").source).toContain(phone.userId), 10_000);

    const reply = (token) =>
      built.run({ OPERATOR_TOKEN: token, SERVER_URL: server.url }, "support", "reply", phone.userId, "Hi").exited;
    expect(await reply("not-the-secret-of-the-operator")).toEqual({ code: 1, output: expect.stringContaining("401") });
    expect((await reply(OPERATOR_TOKEN)).code).toBe(0);
    expect((await phone.send("GET", "/support/messages")).body).toMatchObject([{ text: "Hello" }, { text: "Hi" }]);
  });

  test("reports a lost database, and carries on when it is back", async () => {
    const phone = await signIn(await start());
    const name = new URL(database.url).pathname.slice(1);
    const allowConnections = (allow) => queryPostgres(postgresUrl, `alter database ${name} allow_connections ${allow}`);
    const cutConnections = () =>
      queryPostgres(
        postgresUrl,
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
      );

    const syncs = times(60, (index) => phone.send("POST", "/sync", { changes: [meal(`${index}`)], since: null }));
    await Promise.race(syncs);
    await allowConnections(false);
    await cutConnections();
    const replies = await Promise.all(syncs);
    expect(await phone.send("GET", "/health")).toMatchObject({ status: 503, body: { code: "unavailable" } });

    await allowConnections(true);
    await vi.waitFor(async () => expect((await phone.send("GET", "/health")).status).toBe(200));
    const acknowledged = replies.flatMap(({ body }) => body.applied ?? []).map(({ id }) => meal(id));
    expect((await phone.pull()).changes).toEqual(expect.arrayContaining(acknowledged));
    expect(replies.filter(({ status }) => ![200, 500, 503].includes(status))).toEqual([]);
  });

  const operator = { OPERATOR_NAME: "Example Clinic", OPERATOR_ADDRESS: "1 Example Street" };
  const run = (others, ...words) => built.run({ ...settings(), ...operator, ...others }, ...words).exited;

  test("passes its check before the first start, which changes nothing and can send a test message", async () => {
    const address = newAddress();
    expect(await run({}, "check")).toEqual({ code: 0, output: expect.stringMatching(/^(ok .*\n){3}(note .*\n)+$/) });
    expect((await run({}, "check", address)).code).toBe(0);
    expect(mailbox.lastTo(address).from).toBe("help@example.org");
    const tables = await queryPostgres(database.url, "select from pg_stat_user_tables");
    expect(tables.rowCount).toBe(0);
  });

  test("hears from its check of every problem at once, and of no password", async () => {
    const wrong = {
      DATABASE_URL: `${database.url.replace("@", ":secret@")}_gone`,
      SMTP_URL: mailbox.url.replace(/:p.*@/, ":secret@"),
      OPERATOR_ADDRESS: "",
    };
    const { code, output } = await run(wrong, "check");
    expect(code).toBe(1);
    expect(output.match(/^PROBLEM.*/gm)).toEqual([
      expect.stringMatching(/DATABASE_URL.*does not exist/),
      expect.stringMatching(/SMTP_URL.*Wrong password/),
      expect.stringContaining("OPERATOR_ADDRESS"),
    ]);
    expect(output).not.toContain("secret");

    const readOnly = `${database.url}?options=-c%20default_transaction_read_only%3Don`;
    expect((await run({ DATABASE_URL: readOnly }, "check")).output).toContain("cannot create tables");
    expect((await run({}, "check", "refused@example.org")).output).toMatch(/PROBLEM.*No refused@example.org/);
  });

  test("admits new patients by the codes that its command makes, lists and revokes", async () => {
    const INVITATIONS = "required";
    const server = await start({ INVITATIONS });
    expect((await run({ INVITATIONS }, "check")).output).toContain("No invitation is open");
    const today = new Date().toISOString().slice(0, 10);
    const [code] = /[A-Z-]{14}/.exec((await run({}, "invitations", "new", "2", "2999-01-31")).output);
    expect((await run({ INVITATIONS }, "check")).output).not.toContain("No invitation is open");

    await signIn({ ...server, invitation: code });
    expect((await run({}, "invitations", "list")).output).toContain(
      `${code}  last day (UTC): 2999-01-31  accounts left: 1`,
    );
    expect((await run({}, "invitations", "revoke", code.toLowerCase())).code).toBe(0);
    await expect(signIn({ ...server, invitation: code })).rejects.toThrow("invitation_invalid");

    expect((await run({}, "invitations", "new", "1", today)).code).toBe(0);
    for (const [terms, cause] of [
      [["0", today], "ACCOUNTS must be"],
      [["1", "31.01.2999"], "YYYY-MM-DD"],
      [["1", "2999-02-30"], "YYYY-MM-DD"],
      [["1", "2020-01-01"], "has passed"],
    ]) {
      expect(await run({}, "invitations", "new", ...terms)).toEqual({
        code: 1,
        output: expect.stringContaining(cause),
      });
    }
  });

  test("keeps all that it acknowledged when it is killed mid-sync", () => killMidSync(start));

  test("lets a request under way finish at SIGTERM", () => stopMidRequest(start, "SIGTERM"));

  test("is backed up and restored by the documented commands", () =>
    backUpAndRestore(start, "PostgreSQL", built.folder, settings()));

  test("is restored from the logs once it is lost, and only into an empty database", async () => {
    const server = await start();
    const [phone, leaver] = [await signIn(server), await signIn(server)];
    await phone.push([meal("a")]);
    runDocumentedCommands("Back up PostgreSQL", built.folder, settings());
    await leaver.send("DELETE", "/account");
    mkdirSync(join(built.folder, "logs"));
    writeFileSync(join(built.folder, "logs/1.log"), (await server.stop()).output);
    const restore = () => runDocumentedCommands("Restore a lost PostgreSQL database", built.folder, settings());
    expect(restore).toThrow("already exists");

    await database.drop();
    database = await createPostgresDatabase();
    expect(() => runDocumentedCommands("Restore PostgreSQL", built.folder, settings())).toThrow("has never run on it");
    expect(restore()).toContain("Accounts deleted again: 1.");
    expect((await (await signIn(await start(), phone.email)).pull()).changes).toEqual([meal("a")]);
  });
});
