import { sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { expect, onTestFinished, test, vi } from "vitest";
import { toInstant } from "../../src/data/time/calendar";
import { mailSender } from "../accounts/codeSenders";
import { mailer } from "../config/mail";
import { meal } from "../testing/changes";
import { clientOf, signIn, times } from "../testing/client";
import { startMailbox } from "../testing/mailbox";
import { bringRemindersNearer, reminderIn, startPushService } from "../testing/pushService";
import { logInto, shareServer } from "../testing/sharedServer";
import { TEST_OPERATOR_TOKEN } from "../testing/testServer";

const shared = await shareServer();
const metricsToken = "the-metrics-of-the-tests";

const scrape = (url, token = metricsToken) =>
  fetch(`${url}/api/metrics`, { headers: { authorization: `Bearer ${token}` } });

async function serverWithMetrics(options = {}) {
  const server = await shared.another({ metricsToken, log: logInto([]), ...options });
  const text = async () => (await scrape(server.url)).text();
  const valueOf = async (name) => Number(new RegExp(`^${name} (.+)`, "m").exec(await text())[1]);
  return { ...server, text, valueOf };
}

test("metrics take their own token, which opens nothing else, and do not exist without one", async () => {
  const server = await serverWithMetrics();
  for (const token of ["", TEST_OPERATOR_TOKEN, (await signIn(server)).token]) {
    expect((await scrape(server.url, token)).status).toBe(401);
  }
  const scraper = clientOf(server.url, { authorization: `Bearer ${metricsToken}` });
  expect((await scraper.send("GET", "/operator/threads")).status).toBe(401);
  expect((await scrape(shared.url)).status).toBe(404);
});

test("requests are counted by their route, and nothing names a patient or an entry", async () => {
  const server = await serverWithMetrics();
  const [phone, photoId] = [await signIn(server), randomUUID()];
  await phone.sync([meal("a")]);
  await phone.send("GET", `/photos/${photoId}`);
  for (const method of ["GET", "POST"]) await (await fetch(`${server.url}/diary/2031-02-03`, { method })).text();

  const text = await server.text();
  expect(text).toContain('http_request_duration_seconds_count{method="GET",route="/api/photos/:id",status="404"} 1');
  for (const secret of [phone.email, phone.userId, photoId, "2031-02-03"]) expect(text).not.toContain(secret);
  expect(await server.valueOf("database_up")).toBe(1);
  expect(await server.valueOf("database_size_bytes")).toBeGreaterThan(1e6);
  const accounts = await server.valueOf("accounts");
  await signIn(server);
  expect(await server.valueOf("accounts")).toBe(accounts + 1);
});

test("the backlog is the requests that wait for their turn", async () => {
  const server = await serverWithMetrics();
  const { headers } = await signIn(server);
  const uploads = times(5, () =>
    request(`${server.url}/api/sync`, { method: "POST", headers: { ...headers, "content-type": "application/json" } }),
  );
  for (const upload of uploads) upload.write('{"changes":[],');
  await vi.waitFor(async () => expect(await server.valueOf("sync_waiting_requests")).toBe(2), 5000);
  expect(await server.valueOf("sync_held_bytes")).toBeGreaterThan(0);

  await Promise.all(uploads.map((upload) => once(upload.end('"since":null}'), "response")));
  expect(await server.valueOf("sync_waiting_requests")).toBe(0);
});

test("a patient's wait runs from her first question that no reply has followed", async () => {
  const server = await serverWithMetrics();
  const phone = await signIn(server);
  const operator = clientOf(server.url, { authorization: `Bearer ${TEST_OPERATOR_TOKEN}` });
  const waitHours = async () => Math.round((await server.valueOf("support_oldest_unanswered_seconds")) / 3600);
  async function askAndWaitAnHour() {
    await phone.send("POST", "/support/messages", { id: randomUUID(), text: "Hello" });
    await shared.db.execute(sql`update support_messages set sent_at = sent_at - interval '1 hour'`);
  }

  await askAndWaitAnHour();
  await askAndWaitAnHour();
  expect(await waitHours()).toBe(2);
  await operator.send("POST", `/operator/threads/${phone.userId}/messages`, { text: "Hi" });
  expect(await waitHours()).toBe(0);
  await askAndWaitAnHour();
  expect(await waitHours()).toBe(1);
});

test("a mail that is not taken is counted", async () => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.close);
  const server = await serverWithMetrics({ sender: mailSender(mailer(mailbox.url, "help@example.org")) });
  for (const name of ["taken", "refused"]) await clientOf(server.url).askForCode(`${name}@example.org`);
  expect(await server.valueOf("mail_failures_total")).toBe(1);
});

test("a push that is not taken is counted", async () => {
  const service = await startPushService();
  onTestFinished(service.close);
  service.answer = async () => [502];
  const server = await serverWithMetrics({ pushServices: service.asOnlyService });
  const phone = await signIn(server);
  const subscription = service.subscribe((await phone.send("GET", "/push/key")).body.publicKey);
  await phone.send("PUT", "/push/schedule", { subscription, now: toInstant(Date.now()), reminders: [reminderIn(5)] });
  expect(await server.valueOf("push_failures_total")).toBe(0);
  await bringRemindersNearer(shared.db, 5);
  await vi.waitFor(async () => expect(await server.valueOf("push_failures_total")).toBe(1), 10_000);
});
