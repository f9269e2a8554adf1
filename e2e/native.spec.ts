import { expect, test } from "./support/fixtures";
import { pretendNative } from "./support/nativeShell";
import { day } from "./support/Phone";
import { cameraJpeg, photoOn } from "./support/photos";

// The apps load their code from the phone, without the server's content security policy.
test.use({ bypassCSP: true });

const system = (page) => page.evaluate(() => window.system);

async function startAs(platform, phone) {
  await pretendNative(phone.page, platform);
  await phone.page.reload();
  await phone.startTest();
}

test("on iOS, Save stays above the keyboard, whose Done bar is shown, and a HEIC picture is taken", async ({
  phone,
  page,
}) => {
  await startAs("ios", phone);
  expect((await system(page)).hasDoneBar).toBe(true);
  await phone.goTo("Glucose");
  await phone.openSheet("Add reading");
  // The keyboard plugin shrinks the web view: this is what a number pad leaves of the smallest iPhone.
  await page.setViewportSize({ width: 375, height: 400 });
  await expect(phone.sheet.getByLabel("Glucose", { exact: true })).toBeInViewport({ ratio: 1 });
  await expect(phone.sheet.getByRole("button", { name: "Save" })).toBeInViewport({ ratio: 1 });
  await phone.closeSheet("Close");

  await phone.goTo("Home");
  await phone.openSheet("Log meal");
  await page.evaluate(
    (thumbnail) => {
      const webPath = URL.createObjectURL(new Blob(["\0\0\0\x18ftypheic"], { type: "image/heic" }));
      window.system.picked = { type: 0, uri: "file:///DCIM/IMG_0001.HEIC", webPath, thumbnail };
    },
    (await cameraJpeg(phone)).toString("base64"),
  );
  await phone.tap("From gallery");
  await expect(photoOn(phone)).toBeVisible();
});

test("on Android, a meter's user is asked once for exact alarms, which are then used", async ({ phone, page }) => {
  await startAs("android", phone);
  await phone.openSheet("I have a finger-prick meter");
  await phone.fill("How many unused strips do you have?", "50");
  await phone.closeSheet("Save");
  await phone.logMeal(["Porridge"]);
  await phone.goTo("Glucose");
  await phone.addReading("90", `${day(1)}T07:00`);
  await phone.goTo("Settings");
  await phone.tap("Reminders");
  await page.getByRole("checkbox", { name: "Finger pricks" }).click();
  await phone.answer("Not now");
  await phone.restart();
  await expect.poll(() => system(page)).toMatchObject({ alarms: Array(5).fill("inexact"), settingsOpened: 0 });

  await phone.tap("Allow exact reminders");
  await expect.poll(() => system(page)).toMatchObject({ alarms: Array(5).fill("exact"), settingsOpened: 1 });
  await expect(phone.text("Android can hold")).toHaveCount(0);
  await expect(page.getByRole("alertdialog")).toHaveCount(0);

  await page.evaluate(() => window.tapNotification(window.system.planned[0]));
  await expect(phone.sheet.getByRole("heading", { level: 1 })).toHaveText("Add reading");
});
