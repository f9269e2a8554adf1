import { expect } from "@playwright/test";
import type { Phone } from "./Phone";

export const expectScreen = (phone: Phone, title: string) => phone.expectScreen(title);

/** From Home, through its row. */
export async function openNextLesson(phone: Phone, order: number) {
  await phone.tap(new RegExp(`^Lesson ${order} `));
  await expectScreen(phone, `Lesson ${order}`);
}

export async function finishLesson(phone: Phone) {
  await phone.tap("Mark as done");
  await expect(phone.text("This lesson is done.")).toBeVisible();
}

export async function openAllLessons(phone: Phone) {
  await phone.tap("All lessons");
  await expectScreen(phone, "Lessons");
}

export const lessonLinks = (phone: Phone) => phone.page.getByRole("link", { name: /^\d+\. / });
