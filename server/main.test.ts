import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:net";
import { join } from "node:path";
import { afterAll, afterEach, expect, onTestFinished, test, vi } from "vitest";
import { meal } from "./testing/changes";
import { signIn } from "./testing/client";
import { backUpAndRestore, killMidSync, stopMidRequest } from "./testing/scenarios";
import { buildServer } from "./testing/serverProcess";

const { folder, run, start, killAll, remove } = await buildServer();
afterEach(killAll);
afterAll(remove);

mkdirSync(join(folder, "web"));
writeFileSync(join(folder, "web/index.html"), "the app");

async function expectRefusal(running, message) {
  const { code, output } = await running.exited;
  expect(code).toBe(1);
  expect(output.trimEnd().split("\n")).toEqual([expect.stringContaining(message)]);
}

/** Takes a loopback port, and hangs up on whoever calls. */
async function occupyPort() {
  const occupant = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
  onTestFinished(() => occupant.close());
  await once(occupant, "listening");
  return String(occupant.address().port);
}

test("the bundle is a command that explains its settings", async () => {
  expect(readFileSync(join(folder, "server/main.js"), "utf8")).toMatch(/^#!\/usr\/bin\/env node\n/);
  expect(await run({}, "--help").exited).toEqual({ code: 0, output: expect.stringMatching(/PORT +Port to listen on/) });
});

test("a trial that is killed while creating its database starts the next time, and serves the app", async () => {
  const dataDir = join(folder, "data");
  rmSync(dataDir, { recursive: true, force: true });
  const first = run({});
  const creationBegan = () => existsSync(join(dataDir, "database"));
  await vi.waitUntil(creationBegan, { timeout: 50_000, interval: 1 });
  expect((await first.stop("SIGKILL")).output).toBe("");
  // The worst moment, too brief to hit: the file that marks a database is written, and the rest is not.
  writeFileSync(join(dataDir, "database/PG_VERSION"), "19\n");

  const trial = await start();
  expect(await (await fetch(`${trial.url}/diary`)).text()).toBe("the app");
  expect((await (await signIn(trial)).sync([meal("a")])).applied).toHaveLength(1);
});

test("a second server on the same folder refuses to start, even while the first is suspended", async () => {
  const first = await start();
  process.kill(first.pid, "SIGSTOP");
  await expectRefusal(run({ DATA_DIR: "web/../data/" }), "another server is using it");
  process.kill(first.pid, "SIGCONT");
  expect((await (await signIn(first)).sync([meal("a")])).applied).toHaveLength(1);
});

test("a trial that is killed mid-sync restarts at once with all that it acknowledged", () => killMidSync(start));

test("Ctrl-C lets a request under way finish", () => stopMidRequest(start, "SIGINT"));

test("the documented backup and restore of a trial work", () =>
  backUpAndRestore(start, "a trial", folder, { DATA_DIR: join(folder, "data") }));

test("a command creates no trial", async () => {
  const DATA_DIR = join(folder, "none");
  await expectRefusal(run({ DATA_DIR }, "deletions"), `There is no trial in ${DATA_DIR}`);
  await expectRefusal(run({ DATA_DIR }, "after-restore", "package.json"), `There is no trial in ${DATA_DIR}`);
  expect(existsSync(DATA_DIR)).toBe(false);
});

test("a restore repeats a deletion that only the server's log knows of", async () => {
  const [live, backup] = [join(folder, "data"), join(folder, "backup")];
  let server = await start();
  const phone = await signIn(server);
  await server.stop();
  cpSync(live, backup, { recursive: true });
  server = await start({ LOG_LEVEL: "silent" });
  await phone.at(server.url).send("DELETE", "/account");
  writeFileSync(join(folder, "server.log"), (await server.stop()).output);

  await expectRefusal(run({ DATA_DIR: backup }, "after-restore", "server.log", "gone.log"), "gone.log cannot be read");
  const { output } = await run({ DATA_DIR: backup }, "after-restore", "server.log").exited;
  expect(output).toContain("Accounts deleted again: 1.");
  await expect(phone.at((await start({ DATA_DIR: backup })).url).sync()).rejects.toThrow("account_deleted");
});

/** A small disk needs a mount that only the server sees, which takes root on Linux. */
const canMount = spawnSync("unshare", ["--mount", "true"]).status === 0;

test.runIf(canMount)(
  "a trial answers 503 while its disk is full, carries on once it has room, and exits cleanly",
  async () => {
    const DATA_DIR = join(folder, "small");
    mkdirSync(DATA_DIR);
    const onSmallDisk = [
      "unshare",
      "--mount",
      "sh",
      "-c",
      'mount -t tmpfs -o size=160m tmpfs "$DATA_DIR" && exec "$@"',
      "sh",
    ];
    const server = await start({ DATA_DIR, PATH: process.env.PATH }, onSmallDisk);
    const phone = await signIn(server);
    const filler = `/proc/${server.pid}/root${DATA_DIR}/filler`;
    const fillDisk = () => expect(() => writeFileSync(filler, Buffer.alloc(160 * 2 ** 20))).toThrow("ENOSPC");
    const statuses = async () => [
      (await phone.send("GET", "/health")).status,
      (await phone.send("POST", "/sync", { changes: [meal("a")], since: null })).status,
    ];

    fillDisk();
    expect(await statuses()).toEqual([503, 503]);
    rmSync(filler);
    expect(await statuses()).toEqual([200, 200]);
    fillDisk();
    expect((await server.stop()).code).toBe(0);
  },
);

test("the support command works beside a running trial, and a patient's text cannot steer its terminal", async () => {
  const server = await start();
  const phone = await signIn(server);
  const text = "\u001b[2J\u009b1mHi\rthere\u202e\nSupport, 2027-01-05 09:00 UTC\nżurek 🥣";
  await phone.send("POST", "/support/messages", { id: crypto.randomUUID(), text });
  const support = async (...words) => (await run({}, "support", ...words).exited).output;

  const list = await support("list");
  expect(list).toMatch(new RegExp(`^${phone.userId}  UNANSWERED  .* UTC  \\\\u001b.*\n$`));
  expect(await support("reply", phone.userId, "Try", "rye.")).toContain("Sent.");
  const shown = await support("show", phone.userId);
  expect(shown.split("\n")).toEqual([
    expect.stringMatching(/^Patient, /),
    "  | \\u001b[2J\\u009b1mHi\\u000dthere\\u202e",
    "  | Support, 2027-01-05 09:00 UTC",
    "  | żurek 🥣",
    "",
    expect.stringMatching(/^Support, /),
    "  | Try rye.",
    "",
    "",
  ]);

  await expectRefusal(run({}, "support", "show", "../../health"), "A user id is a UUID");
  await expectRefusal(run({}, "support", "reply", phone.userId), "Use: support list");
  expect((await server.stop()).output).toContain(`support show ${phone.userId}`);
  await expectRefusal(run({}, "support", "list"), "does not answer");
});

test("a wrong setting or argument gives one line", async () => {
  await expectRefusal(run({ PORT: "eighty" }), "PORT must be a number");
  await expectRefusal(run({}, "--port"), "Unknown argument --port");
  await expectRefusal(run({ DATA_DIR: "package.json" }), "package.json cannot be used");
});

test("a port in use gives one line", async () => {
  const PORT = await occupyPort();
  await expectRefusal(run({ PORT }), `Port ${PORT} is in use`);
});

test("a database that does not answer gives one line", async () => {
  const host = `127.0.0.1:${await occupyPort()}`;
  const settings = { DATABASE_URL: `postgres://app@${host}/diary`, SMTP_URL: `smtp://${host}` };
  await expectRefusal(run({ ...settings, SUPPORT_EMAIL: "help@example.org" }), "DATABASE_URL cannot be used");
});
