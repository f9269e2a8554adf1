import * as m from "#messages";
import { expect } from "@playwright/test";
import { expectScreen, finishLesson, openAllLessons, openNextLesson } from "./lessons";
import type { Phone } from "./Phone";

/** From any tab, in the first weeks, and back to Settings. */
export async function lessonsAndReminders(phone: Phone, look: (name: string) => Promise<void>) {
  await phone.goTo("Home");
  await openNextLesson(phone, 1);
  await phone.page.getByRole("radio").first().click();
  await phone.tap(m.lesson_sources());
  await finishLesson(phone);
  await look("lesson");
  await openAllLessons(phone);
  await phone.tap(/^4\. /);
  await expect(phone.page.getByRole("figure")).toBeVisible();
  await look("lesson-curve");
  await openAllLessons(phone);
  await look("lessons");
  await phone.tap(m.back());

  await phone.page.context().grantPermissions(["notifications"]);
  await phone.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await phone.goTo("Settings");
  await phone.tap(m.reminders_title());
  await expectScreen(phone, m.reminders_title());
  await phone.page.getByRole("checkbox", { name: m.reminders_lesson() }).click();
  await expect(phone.page.getByLabel(m.reminders_lesson_time())).toBeAttached();
  await look("reminders");
  await phone.tap(m.back());
}
