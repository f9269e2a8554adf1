import { REMINDER_KINDS } from "../src/data/reminders/rules/reminders";
import { MINUTE_MS, wallClock } from "../src/data/time/calendar";
import { expect, test } from "./support/fixtures";
import { expectScreen } from "./support/lessons";
import { day } from "./support/Phone";

test.use({ serviceWorkers: "allow", permissions: ["notifications"] });

// A browser without a push service, whose reminders come by its own timers.
test.beforeEach(async ({ phone, page }) => {
  await page.addInitScript(
    () => (PushManager.prototype.subscribe = () => Promise.reject(new DOMException("", "AbortError"))),
  );
  await phone.restart();
});

const box = (phone, name) => phone.page.getByRole("checkbox", { name });

async function openReminders(phone) {
  await phone.goTo("Settings");
  await phone.tap("Reminders");
  await expectScreen(phone, "Reminders");
}

async function tick(phone, name) {
  await box(phone, name).click();
  await expect(box(phone, name)).toBeChecked();
}

/** Lets the browser's timers run ahead, and takes away what it has shown. A tag holds its reminder's minute. */
async function remindersWithin(phone, minutes) {
  // Nothing on a screen says that the plan has followed the last save.
  await phone.page.waitForTimeout(700);
  await phone.page.clock.fastForward(minutes * MINUTE_MS);
  await phone.page.waitForTimeout(700);
  const shown = await phone.page.evaluate(async () => {
    const notifications = await (await navigator.serviceWorker.ready).getNotifications();
    notifications.forEach((one) => one.close());
    return notifications.map(({ tag, title }) => ({ tag, title }));
  });
  const timeOf = (tag) => wallClock(Math.floor(tag / REMINDER_KINDS.length) * MINUTE_MS, phone.zone).slice(11);
  return shown.map(({ tag, title }) => `${timeOf(tag)} ${title}`).sort();
}

test("the chosen reminders come at the chosen times, keep quiet on a migraine day, and end at sign-out", async ({
  phone,
  page,
}) => {
  await phone.startTest();
  await openReminders(phone);
  await expect(box(phone, "Finger pricks")).toHaveCount(0);
  await tick(phone, "The day's lesson");
  await phone.fill("Time for the lesson", "09:15");
  await tick(phone, "The evening question");
  await expect(phone.text("only while the app is open")).toBeVisible();
  await phone.tap("Back");
  expect(await remindersWithin(phone, 14 * 60)).toEqual(["09:15 Today's lesson is ready", "20:00 How was today?"]);

  await phone.setClock(`${day(2)}T07:00`);
  await page.goto("/home");
  await phone.openSheet("Migraine today");
  await phone.tap("6");
  await phone.closeSheet("Done");
  expect(await remindersWithin(phone, 27 * 60)).toEqual(["09:15 Today's lesson is ready"]);

  await phone.syncNow();
  await phone.tap("Sign out");
  await phone.answer("Sign out");
  await expect(page.getByLabel("E-mail address")).toBeVisible();
  expect(await remindersWithin(phone, 3 * 24 * 60)).toEqual([]);
});

test("finger-prick reminders follow a meal that is moved, and go with one that is deleted", async ({ phone }) => {
  await phone.startTest();
  await phone.openSheet("I have a finger-prick meter");
  await phone.fill("How many unused strips do you have?", "50");
  await phone.closeSheet("Save");
  await openReminders(phone);
  await tick(phone, "Finger pricks");
  await phone.tap("Back");
  await phone.goTo("Glucose");
  await phone.addReading("90", `${day(1)}T06:45`);
  await phone.goTo("Diary");
  await phone.logMeal(["Porridge"], `${day(1)}T07:00`);

  await phone.openSheet(/Porridge/);
  await phone.fill("Time of first bite", "06:50");
  await phone.closeSheet("Save");
  expect(await remindersWithin(phone, 40)).toEqual([
    "07:10 Time for your next reading",
    "07:35 Time for your next reading",
  ]);

  await phone.openSheet(/Porridge/);
  await phone.closeSheet(/^Delete/);
  expect(await remindersWithin(phone, 180)).toEqual([]);
});

test("once notifications are denied, Settings tells how to get reminders back", async ({ phone, context }) => {
  await phone.startTest();
  await phone.goTo("Settings");
  await expect(phone.text(/^Reminders$/)).toBeVisible();
  // Granting none denies all.
  await context.clearPermissions();
  await context.grantPermissions([]);
  await phone.setClock(`${day(1)}T07:05`);
  await phone.tap(/^Reminders Not allowed/);
  await expect(phone.text("allow notifications for this site")).toBeVisible();
  await context.grantPermissions(["notifications"]);
  await phone.setClock(`${day(1)}T07:06`);
  await tick(phone, "The evening question");
});
