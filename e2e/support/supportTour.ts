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
  await phone.tap("Support");
  await expect(phone.text("How can we help?")).toBeVisible();
  await look("support-empty");
  await phone.fill("Your message", "My sensor's file is refused.\nWhich export do I need?");
  const sent = page.waitForResponse((response) => response.url().endsWith("/messages") && response.status() === 204);
  await phone.tap("Send");
  await sent;
  await phone.tap("Back");

  const operator = clientOf(new URL(page.url()).origin, { authorization: `Bearer ${TEST_OPERATOR_TOKEN}` });
  await operator.send("POST", `/operator/threads/${await userIdOf(page)}/messages`, { text: OPERATOR_REPLY });
  await phone.tap("Sync now");
  await expect(phone.text("1 new reply")).toBeVisible();
  await look("support-unread");
  await phone.tap("Support 1 new reply");
  await expect(phone.text(OPERATOR_REPLY)).toBeVisible();
  await look("support");
  await phone.tap("Back");
}
