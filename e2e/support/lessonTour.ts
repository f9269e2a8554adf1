import { expect } from "@playwright/test";
import { expectScreen, finishLesson, openAllLessons, openNextLesson } from "./lessons";
import type { Phone } from "./Phone";

/** From any tab, in the first weeks, and back to Settings. */
export async function lessonsAndReminders(phone: Phone, look: (name: string) => Promise<void>) {
  await phone.goTo("Home");
  await openNextLesson(phone, 1);
  await phone.choose(/takeaway night/, "Cook something lighter instead");
  await phone.tap("Sources");
  await finishLesson(phone);
  await look("lesson");
  await openAllLessons(phone);
  await phone.tap("4. A meal's two hours");
  await expect(phone.page.getByRole("figure")).toBeVisible();
  await look("lesson-curve");
  await openAllLessons(phone);
  await look("lessons");
  await phone.tap("Back");

  await phone.page.context().grantPermissions(["notifications"]);
  await phone.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await phone.goTo("Settings");
  await phone.tap("Reminders");
  await expectScreen(phone, "Reminders");
  await phone.page.getByRole("checkbox", { name: "The day's lesson" }).click();
  await expect(phone.page.getByLabel("Time for the lesson")).toBeAttached();
  await look("reminders");
  await phone.tap("Back");
}
