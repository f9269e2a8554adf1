import { afterAll, beforeEach, describe, expect, test, vi } from "vitest";
import { MINUTE_MS, toInstant } from "../../src/data/time/calendar";
import { deleteExpired } from "../accounts/erasure";
import { pushKeys, pushReminders, pushSubscriptions } from "../database/tables";
import { signIn, times } from "../testing/client";
import { bringRemindersNearer, reminderIn, startPushService } from "../testing/pushService";
import { logInto, shareServer } from "../testing/sharedServer";
import { KNOWN_PUSH_SERVICES } from "./services";

const shared = await shareServer();
const [service, stranger] = await Promise.all([startPushService(), startPushService()]);
afterAll(() => [service, stranger].forEach((one) => one.close()));

const { db } = shared;
let server, logged;
beforeEach(async () => {
  await shared.restore({});
  service.answer = async () => [201];
  server = await shared.another({ pushServices: service.asOnlyService, log: logInto((logged = [])) });
});

async function browser(phone?, at = service) {
  phone ??= await signIn(server);
  const subscription = at.subscribe((await phone.send("GET", "/push/key")).body.publicKey);
  const upload = (reminders, nowMs = Date.now()) =>
    phone.send("PUT", "/push/schedule", { subscription, now: toInstant(nowMs), reminders });
  return { ...phone, subscription, upload, ids: () => at.messagesTo(subscription).map(({ id }) => id) };
}

/** A reminder of a witness falls due as well. Once it has arrived, the server has sent all that it was going to. */
async function passMinutes(minutes: number) {
  const witness = await browser();
  await witness.upload([{ ...reminderIn(minutes), validForMin: 1000 }]);
  await bringRemindersNearer(db, minutes);
  await vi.waitFor(() => expect(witness.ids()).not.toEqual([]), 10_000);
  await witness.send("POST", "/auth/logout");
  await new Promise((resolve) => setTimeout(resolve, 200));
}

test("the keys are made at the first start, and are the same on every server", async () => {
  const [made] = await db.select().from(pushKeys);
  const other = await shared.another({ pushServices: service.asOnlyService });
  expect((await (await signIn(other)).send("GET", "/push/key")).body).toEqual({ publicKey: made.publicKey });
});

describe("a reminder", () => {
  test("goes out signed and encrypted when it is due, and the service keeps it only while it is of use", async () => {
    const phone = await browser();
    expect((await phone.upload([reminderIn(20), reminderIn(45)])).status).toBe(204);
    await passMinutes(24);
    const [{ message, ttlSec }, ...others] = service.received.filter(
      (one) => one.endpoint === phone.subscription.endpoint,
    );
    expect(message).toEqual({ id: 20, title: "How was today?", body: "Add it to your diary.", kind: "evening" });
    expect(others).toEqual([]);
    expect(ttlSec).toBeGreaterThan(4 * 60);
    expect(ttlSec).toBeLessThanOrEqual(6 * 60);
  });

  test("is dropped if no server ran while it was of use", async () => {
    const phone = await browser();
    await phone.upload([reminderIn(20), { ...reminderIn(21), validForMin: 120 }]);
    await passMinutes(35);
    expect(phone.ids()).toEqual([21]);
    await deleteExpired(db);
    expect(await db.select({ id: pushReminders.id }).from(pushReminders)).toEqual([{ id: 21 }]);
  });

  test("follows the latest upload, and is not sent again if that still names it", async () => {
    const phone = await browser();
    await phone.upload([reminderIn(5), reminderIn(10), reminderIn(15)]);
    await passMinutes(6);
    await phone.upload([reminderIn(3, 5), reminderIn(3, 15), reminderIn(3, 15)]);
    await passMinutes(8);
    expect(phone.ids()).toEqual([5, 15]);
  });

  test("is due by the phone's clock, however wrong that is", async () => {
    const phone = await browser();
    const phoneNowMs = Date.now() - 180 * MINUTE_MS;
    await phone.upload(
      [-5, 20, 45].map((minutes) => reminderIn(minutes, minutes, phoneNowMs)),
      phoneNowMs,
    );
    await passMinutes(21);
    expect(phone.ids()).toEqual([20]);
  });

  test.each([
    [503, [5, 5]],
    [429, [5, 5]],
    [502, [5]],
  ])("that is answered with %i goes out as %j, and the log names no patient", async (status, ids) => {
    const phone = await browser();
    await phone.upload([reminderIn(5)]);
    service.answer = async () => [status];
    await passMinutes(5);
    service.answer = async () => [201];
    await passMinutes(2);
    expect(phone.ids()).toEqual(ids);
    expect(logged.join()).toContain(`"service":"127.0.0.1","cause":"${status}"`);
    expect(logged.join()).not.toContain(new URL(phone.subscription.endpoint).pathname);
  });
});

describe("a subscription", () => {
  test.each([
    ["sign-out", (phone) => phone.send("POST", "/auth/logout")],
    ["the account's deletion", (phone) => phone.send("DELETE", "/account")],
    ["the last reminder's being turned off", (phone) => phone.send("DELETE", "/push/schedule")],
    ["the browser's leaving its service", (phone) => service.unsubscribe(phone.subscription)],
  ])("ends with %s, and another patient's does not", async (_, end) => {
    const [phone, other] = [await browser(), await browser()];
    for (const one of [phone, other]) await one.upload([reminderIn(5), reminderIn(50)]);
    await end(phone);
    await passMinutes(5);
    expect([phone.ids(), other.ids()]).toEqual([[], [5]]);
    expect(await db.select().from(pushSubscriptions)).toMatchObject([other.subscription]);
    expect(await db.$count(pushReminders)).toBe(2);
  });

  test("passes to whoever signs in next in that browser, without the reminders before", async () => {
    const [first, next] = [await browser(), await signIn(server)];
    await first.upload([reminderIn(5)]);
    const schedule = { subscription: first.subscription, now: toInstant(Date.now()), reminders: [reminderIn(6)] };
    await next.send("PUT", "/push/schedule", schedule);
    await first.send("POST", "/auth/logout");
    await passMinutes(6);
    expect(first.ids()).toEqual([6]);
  });

  test("gives way to the browser's new one", async () => {
    const before = await browser();
    const after = await browser(before);
    for (const one of [before, after]) await one.upload([reminderIn(5)]);
    await passMinutes(5);
    expect([before.ids(), after.ids()]).toEqual([[], [5]]);
  });

  test("is refused with too many reminders, or with a key that is none", async () => {
    const phone = await browser();
    expect((await phone.upload(times(101, (index) => reminderIn(index + 5)))).status).toBe(400);
    phone.subscription.keys.p256dh = "key";
    expect((await phone.upload([])).status).toBe(400);
  });
});

describe("an address that is no known push service", () => {
  test("is not taken", async () => {
    const asDeployed = await shared.another({ pushServices: KNOWN_PUSH_SERVICES });
    for (const refusing of [server, asDeployed]) {
      const phone = await browser(await signIn(refusing), stranger);
      expect(await phone.upload([reminderIn(5)])).toMatchObject({
        status: 400,
        body: { code: "unknown_push_service" },
      });
    }
    expect(await db.$count(pushSubscriptions)).toBe(0);
  });

  test("gets no request if it is in the database all the same", async () => {
    const phone = await browser();
    await phone.upload([reminderIn(5)]);
    await db.update(pushSubscriptions).set({ endpoint: `${stranger.origin}/a` });
    await passMinutes(5);
    expect(stranger.connectionCount).toBe(0);
    expect(await db.$count(pushSubscriptions)).toBe(0);
  });

  test("gets no request if a known service redirects to it", async () => {
    const phone = await browser();
    await phone.upload([reminderIn(5)]);
    service.answer = async () => [307, { location: `${stranger.origin}/a` }];
    await passMinutes(5);
    expect([phone.ids(), stranger.connectionCount]).toEqual([[5], 0]);
  });
});
