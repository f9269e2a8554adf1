import { eq } from "drizzle-orm";
import { pushReminders, pushSubscriptions } from "../server/database/tables";
import { bringRemindersNearer, startPushService } from "../server/testing/pushService";
import { startTestServer } from "../server/testing/testServer";
import { VERSION_3 } from "../src/data/store/testing/version3";
import { test as base, expect } from "./support/fixtures";
import { expectScreen } from "./support/lessons";
import { day, Phone } from "./support/Phone";
import { readBack } from "./support/readBack";

/** Chromium cannot subscribe to any service but Google's, so the stand-in takes the place of that one call. */
function subscribeAtStandIn() {
  function current() {
    const { key, ...json } = JSON.parse(localStorage.standIn);
    const unsubscribe = async () => localStorage.removeItem("standIn");
    return { options: { applicationServerKey: new Uint8Array(key).buffer }, toJSON: () => json, unsubscribe };
  }
  if (!window.PushManager) return;
  PushManager.prototype.getSubscription = async () => (localStorage.standIn ? current() : null);
  PushManager.prototype.subscribe = async ({ applicationServerKey }) => {
    const key = [...applicationServerKey];
    localStorage.standIn ??= JSON.stringify({ key, ...(await window.standInSubscription(key)) });
    return current();
  };
}

const test = base.extend({
  async service({ context }, use) {
    const service = await startPushService();
    await context.exposeFunction("standInSubscription", (key) =>
      service.subscribe(Buffer.from(key).toString("base64url")),
    );
    await context.addInitScript(subscribeAtStandIn);
    await use(service);
    service.close();
  },
  async origin({ server, service }, use) {
    const pushing = await startTestServer({ db: server.db, pushServices: service.asOnlyService });
    await use(pushing.url);
    await pushing.close();
  },
});

test.use({ serviceWorkers: "allow", permissions: ["notifications"] });

async function switchOn(context, origin, localTime = `${day(1)}T07:00`) {
  const phone = new Phone(await context.newPage(), "Europe/Berlin");
  await phone.setClock(localTime);
  await phone.page.goto(origin);
  return phone;
}

/** What the server holds for the browser that subscribed last, soonest first. */
async function storedFor(phone, { db }) {
  const { endpoint = "" } = await phone.page.evaluate(() => JSON.parse(localStorage.standIn ?? "{}"));
  const rows = await db
    .select({ message: pushReminders.message })
    .from(pushReminders)
    .innerJoin(pushSubscriptions, eq(pushSubscriptions.id, pushReminders.subscriptionId))
    .where(eq(pushSubscriptions.endpoint, endpoint))
    .orderBy(pushReminders.dueAt);
  return rows.map(({ message }) => message);
}

/** The last leg, from the service to the browser, through a tab that shows nothing. */
async function deliver(context, origin, message) {
  const blank = await context.newPage();
  const devTools = await context.newCDPSession(blank);
  const registered = new Promise((resolve) =>
    devTools.on("ServiceWorker.workerRegistrationUpdated", ({ registrations: [first] }) => first && resolve(first)),
  );
  await devTools.send("ServiceWorker.enable");
  const { registrationId } = await registered;
  const [worker] = context.serviceWorkers();
  // Asked for its notifications while one is on its way to the screen, Chromium can forget that one.
  await worker.evaluate(() => {
    self.isShown = false;
    registration.showNotification = (...content) =>
      ServiceWorkerRegistration.prototype.showNotification
        .apply(registration, content)
        .then(() => (self.isShown = true));
  });
  await devTools.send("ServiceWorker.deliverPushMessage", { origin, registrationId, data: JSON.stringify(message) });
  await expect.poll(() => worker.evaluate(() => self.isShown)).toBe(true);
  const shown = () => worker.evaluate(async () => (await registration.getNotifications()).map(({ title }) => title));
  await expect.poll(shown).toEqual([message.title]);
  await blank.close();
}

/** Resolves to the address of the window that the tap opens, if it does. Only a real finger may open or focus one. */
const tapNotification = (context) =>
  context.serviceWorkers()[0].evaluate(async () => {
    const [notification] = await registration.getNotifications();
    clients.openWindow = async (address) => address;
    WindowClient.prototype.focus = async () => undefined;
    return new Promise((waitUntil) =>
      dispatchEvent(Object.assign(new NotificationEvent("notificationclick", { notification }), { waitUntil })),
    );
  });

test("reminders are offered on day 1, come with no page open, open their screen, and end at sign-out", async ({
  context,
  origin,
  server,
  service,
}) => {
  let phone = await switchOn(context, origin);
  await phone.startTest();
  await phone.tap("Remind me");
  await expect(phone.text("Put the app on your home screen")).toBeVisible();
  await phone.tap("Got it");
  await phone.tap("No headache");
  // Fourteen lessons, and the evening question of every day but today.
  await expect.poll(async () => (await storedFor(phone, server)).length).toBe(14 + 13);
  const stored = await storedFor(phone, server);
  expect(new Set(stored.map(({ kind, title, body }) => [kind, title, body].join("|")))).toEqual(
    new Set(["lesson|Today's lesson is ready|It takes two minutes.", "evening|How was today?|Add it to your diary."]),
  );
  await phone.page.close();

  await bringRemindersNearer(server.db, 5 * 60 + 31);
  await expect.poll(() => service.received.map(({ message }) => message)).toEqual([stored[0]]);
  expect(await context.serviceWorkers()[0].evaluate(async () => (await clients.matchAll()).length)).toBe(0);
  await deliver(context, origin, service.received[0].message);

  const notice = await context.newPage();
  await notice.goto(`${origin}/privacy`);
  phone = await switchOn(context, origin + (await tapNotification(context)), `${day(1)}T12:31`);
  await notice.close();
  await expectScreen(phone, "Lesson 1");
  await phone.tap("Back");
  await expectScreen(phone, "Lessons");
  await phone.tap("Back");
  await expect(phone.page).toHaveURL(`${origin}/home`);
  await expect(phone.text("day 1 of 14")).toBeVisible();
  await expect(phone.text(/Would you like reminders|home screen/)).toHaveCount(0);

  // With the app open, a tap takes no half-filled form away.
  const fingerPrick = { id: 1, kind: "fingerPrick", title: "Time for your next reading", body: "" };
  await phone.fillMeal(["Porridge"]);
  await deliver(context, origin, fingerPrick);
  await tapNotification(context);
  await phone.page.waitForTimeout(500);
  await phone.closeSheet("Save");
  await phone.goTo("Diary");
  await expect(phone.text("Porridge")).toBeVisible();
  await deliver(context, origin, fingerPrick);
  await tapNotification(context);
  await expect(phone.sheet.getByRole("heading", { level: 1 })).toHaveText("Add reading");
  await phone.closeSheet("Close");
  await expectScreen(phone, "Home");

  await phone.syncNow();
  const endpoint = service.received[0].endpoint;
  await phone.tap("Sign out");
  await phone.answer("Sign out");
  await expect.poll(() => server.db.$count(pushSubscriptions, eq(pushSubscriptions.endpoint, endpoint))).toBe(0);
  await expect.poll(() => phone.page.evaluate(() => localStorage.standIn)).toBeUndefined();
  expect(phone.uncaughtErrors).toEqual([]);
});

test("the weekly check-in is uploaded once the phone is online, opens its screen, and can be turned off", async ({
  context,
  origin,
  server,
}) => {
  const phone = await switchOn(context, origin, `${day(21)}T09:00`);
  await phone.startTest();
  await readBack(phone, VERSION_3.exported);
  await phone.tap("Reminders");
  await expectScreen(phone, "Reminders");
  await context.setOffline(true);
  await phone.page.getByRole("checkbox", { name: "The weekly check-in" }).click();
  await phone.fill("Time for the check-in", "10:00");
  await context.setOffline(false);
  await expect.poll(() => storedFor(phone, server)).toMatchObject([{ kind: "checkIn" }, { kind: "checkIn" }]);
  await expect(phone.text("only while the app is open")).toHaveCount(0);
  const [message] = await storedFor(phone, server);
  await phone.page.getByRole("checkbox", { name: "The weekly check-in" }).click();
  await expect.poll(() => storedFor(phone, server)).toEqual([]);

  await phone.setClock(`${day(22)}T10:00`);
  await deliver(context, origin, message);
  await tapNotification(context);
  await expect(phone.page).toHaveURL(/\/home\/week$/);
  await expect(phone.text("Have cornflakes less often")).toBeVisible();
});
