import { readFileSync } from "node:fs";
import { createServer } from "node:http";
import { SourceMap } from "node:module";
import { startTestServer } from "../server/testing/testServer";
import { expect, test as withoutKey } from "./support/fixtures";

const API_KEY = "0123456789abcdef0123456789abcdef";

const test = withoutKey.extend({
  /** Takes reports as Bugsnag's service does, on this machine. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  collector: async ({}, use) => {
    const received = [];
    const server = createServer(async (request, reply) => {
      const body = Buffer.concat(await request.toArray()).toString();
      if (request.method === "POST") received.push({ headers: request.headers, ...JSON.parse(body) });
      reply.writeHead(200, { "access-control-allow-origin": "*", "access-control-allow-headers": "*" }).end();
    });
    await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
    await use({ endpoint: `http://127.0.0.1:${server.address().port}/`, received });
    server.close();
  },
  baseURL: async ({ server, collector: { endpoint } }, use) => {
    const withKey = await startTestServer({ db: server.db, crashCollector: { apiKey: API_KEY, endpoint } });
    await use(withKey.url);
    await withKey.close();
  },
});

const optIn = (page) => page.getByRole("checkbox", { name: "Send crash reports" });

/** Returns once the page has raised it, and takes it off the errors that would fail the test. */
async function crash(phone, raise, argument?) {
  await phone.page.evaluate(raise, argument);
  await expect.poll(() => phone.uncaughtErrors.length).toBeGreaterThan(0);
  phone.uncaughtErrors.length = 0;
}

const throwNamed = (name) =>
  queueMicrotask(() => {
    throw new window[name]();
  });

test("errors that quote a meal, a reading and an address send none of them", async ({ phone, page, collector }) => {
  const email = await phone.startTest();
  const secret = `Lentil soup 137.25 ${email}`;
  await phone.goTo("Settings");
  await optIn(page).click();
  await phone.syncNow();
  await phone.goTo("Diary");
  await page.evaluate((text) => history.replaceState(history.state, "", `/diary?${text}`), secret);

  await crash(
    phone,
    (text) => void Promise.reject(new TypeError(`${text}\n    at ${text} (${text}:1:2)`, { cause: text })),
    secret,
  );
  await crash(phone, (text) => void Promise.reject({ items: [{ name: text }] }), secret);
  await crash(phone, (text) => void Promise.reject({ name: text, message: text }), secret);
  await crash(
    phone,
    (text) =>
      queueMicrotask(() => {
        throw text;
      }),
    secret,
  );
  // A screen that fails while it is drawn: the Diary writes out the day that it shows.
  await page.evaluate((text) => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, "format", {
      get() {
        throw new RangeError(text);
      },
    });
  }, secret);
  await phone.fill("Day", "2027-02-01");
  await expect(phone.text("This screen could not be shown")).toBeVisible();

  const events = () => collector.received.flatMap((report) => report.events);
  const classes = () => events().map(({ exceptions }) => exceptions[0].errorClass);
  await expect.poll(classes).toEqual(["TypeError", "InvalidError", "Error", "Error", "RangeError"]);
  expect(JSON.stringify(collector.received)).not.toMatch(/lentil|soup|137\.25|example\.org|patient-/i);

  const last = events().at(-1);
  const { userId } = await page.evaluate(() => JSON.parse(localStorage.session));
  expect(last).toMatchObject({ unhandled: true, severity: "error" });
  expect([last.user, last.device, last.metaData, last.request]).toEqual([
    { id: userId },
    {},
    {},
    { clientIp: "[REDACTED]" },
  ]);
  expect(last.exceptions[0].stacktrace[0]).toEqual({
    file: expect.stringMatching(/^\/assets\/.+\.js$/),
    lineNumber: expect.any(Number),
    columnNumber: expect.any(Number),
  });
  const sources = last.exceptions[0].stacktrace.map(({ file, lineNumber, columnNumber }) => {
    const map = new SourceMap(JSON.parse(readFileSync(`dist/sourcemaps/web${file}.map`, "utf8")));
    const { originalSource, originalLine } = map.findEntry(lineNumber - 1, columnNumber - 1);
    return map.payload.sourcesContent[map.payload.sources.indexOf(originalSource)]?.split("\n")[originalLine];
  });
  expect(sources[0]).toContain(".format(");
  expect((await page.request.get(`${last.exceptions[0].stacktrace[0].file}.map`)).status()).toBe(404);
  expect(last.breadcrumbs.map(({ name }) => name)).toEqual(expect.arrayContaining(["Synced", "/diary"]));
  expect(collector.received[0].headers["bugsnag-api-key"]).toBe(API_KEY);
});

test("nothing is sent or loaded before the opt-in, after it is withdrawn, or for the next user", async ({
  phone,
  page,
  collector,
}) => {
  const loaded = [];
  page.on("request", (request) => /bugsnag/i.test(request.url()) && loaded.push(request.url()));
  await phone.startTest();
  await phone.goTo("Settings");
  await expect(optIn(page)).not.toBeChecked();
  await crash(phone, throwNamed, "SyntaxError");
  expect(loaded).toEqual([]);

  await optIn(page).click();
  await phone.restart();
  await phone.goTo("Settings");
  await crash(phone, throwNamed, "TypeError");
  await expect.poll(() => collector.received.length).toBe(1);
  await optIn(page).click();
  await crash(phone, throwNamed, "EvalError");

  await optIn(page).click();
  await phone.syncNow();
  await phone.tap("Sign out");
  await phone.answer("Sign out");
  await phone.startTest();
  await crash(phone, throwNamed, "URIError");
  await phone.goTo("Settings");
  await optIn(page).click();
  await crash(phone, throwNamed, "RangeError");

  const classes = () => collector.received.map(({ events }) => events[0].exceptions[0].errorClass);
  await expect.poll(classes).toEqual(["TypeError", "RangeError"]);
  expect(new Set(collector.received.map(({ events }) => events[0].user.id)).size).toBe(2);
});

withoutKey("without the operator's key there is nothing to opt in to", async ({ phone, page }) => {
  await phone.startTest();
  await phone.goTo("Settings");
  await expect(phone.text("About this app")).toBeVisible();
  await expect(optIn(page)).toHaveCount(0);
});

test.describe("the installed web app", () => {
  test.use({ serviceWorkers: "allow" });

  test("sends reports from its next start once the operator has set a key", async ({ page, server, collector }) => {
    const before = await startTestServer({ db: server.db });
    const mayReport = () =>
      page.evaluate(
        (url) =>
          fetch(url).then(
            ({ ok }) => ok,
            () => false,
          ),
        collector.endpoint,
      );
    await page.goto(before.url);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await before.close();

    const port = Number(new URL(before.url).port);
    const after = await startTestServer({
      db: server.db,
      port,
      crashCollector: { apiKey: API_KEY, endpoint: collector.endpoint },
    });
    await page.reload();
    expect(await mayReport()).toBe(false);
    // The browser would look for an update by itself, some seconds after the start.
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect.poll(() => page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting)).toBe(true);
    // The new worker takes over only while the app is closed, so that is where the pauses between the starts lie.
    const startAndClose = () =>
      page
        .goto(after.url)
        .then(mayReport)
        .finally(() => page.goto("about:blank"));
    await expect.poll(startAndClose, { timeout: 60_000 }).toBe(true);
    await after.close();
  });
});
