import { sql } from "drizzle-orm";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { meal } from "./testing/changes";
import { clientOf, signIn, times } from "./testing/client";
import { logInto, shareServer } from "./testing/sharedServer";

const server = await shareServer();

const webDir = mkdtempSync(join(tmpdir(), "web-"));
afterAll(() => rmSync(webDir, { recursive: true }));
mkdirSync(join(webDir, "assets"));
for (const name of ["index.html", "assets/app-1a2b.js"]) {
  writeFileSync(join(webDir, name), name);
  writeFileSync(join(webDir, `${name}.br`), brotliCompressSync(name));
}

describe("the web app", () => {
  test.each([
    ["/", "index.html", "no-cache"],
    ["/diary/2027-01-05?from=a.b", "index.html", "no-cache"],
    ["/assets/app-1a2b.js", "assets/app-1a2b.js", "public, max-age=31536000, immutable"],
  ])("answers %s with %s, compressed if the browser can read that", async (path, file, caching) => {
    const { url } = await server.another({ webDir });
    for (const encoding of ["br", "identity"]) {
      const response = await fetch(url + path, { headers: { "accept-encoding": encoding } });
      expect([response.status, await response.text()]).toEqual([200, file]);
      expect(response.headers.get("cache-control")).toBe(caching);
      expect(response.headers.get("content-encoding") ?? "identity").toBe(encoding);
      expect(response.headers.get("content-type")).toMatch(file.endsWith(".js") ? /javascript/ : /html/);
    }
  });

  test("opens a screen whose path ends like a file name", async () => {
    const { url } = await server.another({ webDir });
    const response = await fetch(`${url}/readings/2027-01-05T09:00:00.000Z_900`, { headers: { accept: "text/html" } });
    expect(await response.text()).toBe("index.html");
  });

  test.each(["/assets/gone.js", "/assets/gone", "/gone.png", "/api", "/api/gone"])(
    "is not sent for %s",
    async (path) => {
      const response = await fetch((await server.another({ webDir })).url + path);
      expect([response.status, (await response.json()).code]).toEqual([404, "not_found"]);
      expect(response.headers.get("cache-control") ?? "").not.toContain("immutable");
    },
  );

  test("is a 404 when it has not been built", async () => {
    const { url } = await server.another({ webDir: join(webDir, "missing") });
    expect((await fetch(url)).status).toBe(404);
  });
});

describe("the API", () => {
  test("reports its health and mode, and is never cached", async () => {
    const { body, headers } = await clientOf(server.url).send("GET", "/health");
    expect(body).toEqual({
      status: "ok",
      trial: true,
      needsInvitation: false,
      supportEmail: "support@example.org",
      takesMessages: true,
    });
    expect(headers.get("cache-control")).toBe("no-store");
  });

  test.each([true, false])("insists on HTTPS only outside a trial (trial: %s)", async (trial) => {
    const { headers } = await clientOf((await server.another({ trial })).url).send("GET", "/health");
    expect(headers.get("content-security-policy")).toContain("default-src 'self';");
    expect(headers.get("content-security-policy").includes("upgrade-insecure-requests")).toBe(!trial);
    expect(headers.has("strict-transport-security")).toBe(!trial);
  });

  test.each([
    ["capacitor://localhost", true],
    ["https://localhost", true],
    ["https://example.org", false],
  ])("may be called from %s: %s", async (origin, allowed) => {
    const client = clientOf(server.url, { origin, "access-control-request-method": "DELETE" });
    const [preflight, refusal] = [await client.send("OPTIONS", "/account"), await client.send("DELETE", "/account")];
    expect([preflight.status, refusal.status]).toEqual([204, 401]);
    expect(preflight.headers.get("access-control-allow-methods")).toBe("GET, POST, PUT, DELETE");
    for (const { headers } of [preflight, refusal]) {
      expect(headers.get("access-control-allow-origin")).toBe(allowed ? origin : null);
    }
  });

  test.each([
    ["broken JSON", "/auth/otp", "application/json", '{"email":', 400],
    ["no body", "/auth/otp", "application/json", "", 400],
    ["another shape", "/auth/verify", "application/json", "[]", 400],
    ["a form", "/auth/otp", "application/x-www-form-urlencoded", "email=a", 415],
    ["a large body before sign-in", "/auth/otp", "application/json", `"${"x".repeat(5000)}"`, 413],
    ["a broken URL", "/%zz", "application/json", "{}", 400],
  ])("answers %s with a code and a message", async (_, path, type, body, status) => {
    const response = await fetch(`${server.url}/api${path}`, {
      method: "POST",
      headers: { "content-type": type },
      body,
    });
    expect(response.status).toBe(status);
    expect(await response.json()).toEqual({ code: expect.stringMatching(/^[a-z_]+$/), message: expect.any(String) });
  });

  test("slows down a client that floods it, and no other", async () => {
    const { url } = await server.another({ requestsPerMinute: 3 });
    const reportsFor = (ip) => clientOf(url, { "x-forwarded-for": ip }).send("GET", "/reports");
    await Promise.all(times(3, () => reportsFor("192.0.2.1")));
    const refusal = await reportsFor("192.0.2.1");
    expect(refusal).toMatchObject({ status: 429, body: { code: "too_many_requests" } });
    expect(Number(refusal.headers.get("retry-after"))).toBeGreaterThan(0);
    expect((await reportsFor("192.0.2.2")).status).toBe(401);
  });

  test("lets two phones behind one address sync the largest import within a minute", async () => {
    const phone = await signIn(await server.another({ requestsPerMinute: undefined }));
    const statuses = new Set();
    for (let page = 0; page < 500; page++) {
      statuses.add((await phone.send("POST", "/sync", { changes: [], since: null })).status);
    }
    expect([...statuses]).toEqual([200]);
  });
});

test("the log holds no address, token or health data, even when a query fails", async () => {
  const lines = [];
  const logged = await server.another({ webDir, log: logInto(lines) });
  const phone = await signIn(logged, undefined, { "x-forwarded-for": "192.0.2.77" });
  await server.db.execute(sql`alter table records add constraint broken check (false) not valid`);
  onTestFinished(() => server.db.execute(sql`alter table records drop constraint broken`));

  const failure = await phone.send("POST", "/sync", { changes: [meal("a", "x\n    at żurek")], since: null });
  await (await fetch(`${logged.url}/diary/2031-02-03`)).text();
  await logged.close();

  expect(failure).toMatchObject({ status: 500, body: { code: "server_error" } });
  const log = lines.join() + JSON.stringify(failure.body);
  for (const useful of ["/api/sync", "23514", "exchange.ts"]) expect(log).toContain(useful);
  for (const secret of [phone.email, phone.token, "żurek", "2031-02-03", "192.0.2.77"])
    expect(log).not.toContain(secret);
});
