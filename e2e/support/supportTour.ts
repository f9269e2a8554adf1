import * as m from "#messages";
import { expect } from "@playwright/test";
import { clientOf } from "../../server/testing/client";
import { TEST_OPERATOR_TOKEN } from "../../server/testing/testServer";
import type { Phone } from "./Phone";

const OPERATOR_REPLY = "Please export the glucose history as CSV. The Glucose tab shows the steps for each app.";

export const userIdOf = (page) => page.evaluate(() => JSON.parse(localStorage.session).userId);

/** The tour's stops at the support thread. It ends in Settings. */
export async function writeToSupport(phone: Phone, look: (name: string) => Promise<void>) {
  const { page } = phone;
  await phone.goTo("Settings");
  await phone.tap(m.support_title());
  await expect(phone.text(m.support_empty_title())).toBeVisible();
  await look("support-empty");
  await phone.fill(m.support_message_label(), "My sensor's file is refused.\nWhich export do I need?");
  const sent = page.waitForResponse((response) => response.url().endsWith("/messages") && response.status() === 204);
  await phone.tap(m.support_send());
  await sent;
  await phone.tap(m.back());

  const operator = clientOf(new URL(page.url()).origin, { authorization: `Bearer ${TEST_OPERATOR_TOKEN}` });
  await operator.send("POST", `/operator/threads/${await userIdOf(page)}/messages`, { text: OPERATOR_REPLY });
  await phone.tap(m.settings_sync_now());
  await expect(phone.text(m.support_unread_count({ count: 1 }))).toBeVisible();
  await look("support-unread");
  await phone.tap(`${m.support_title()} ${m.support_unread_count({ count: 1 })}`);
  await expect(phone.text(OPERATOR_REPLY)).toBeVisible();
  await look("support");
  await phone.tap(m.back());
}
