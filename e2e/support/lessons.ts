import * as m from "#messages";
import { expect } from "@playwright/test";
import { startingWith } from "./languages";
import type { Phone } from "./Phone";

export const expectScreen = (phone: Phone, title: string) => phone.expectScreen(title);

/** From Home, through its row. */
export async function openNextLesson(phone: Phone, order: number) {
  await phone.tap(startingWith(`${m.home_lesson_number({ number: order })} `));
  await expectScreen(phone, m.lesson_title({ number: order }));
}

export async function finishLesson(phone: Phone) {
  await phone.tap(m.lesson_mark_done());
  await expect(phone.text(m.lesson_is_done())).toBeVisible();
}

export async function openAllLessons(phone: Phone) {
  await phone.tap(m.lesson_go_to_all());
  await expectScreen(phone, m.lessons_title());
}

export const lessonLinks = (phone: Phone) => phone.page.getByRole("link", { name: /^\d+\. / });
