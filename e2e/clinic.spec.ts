import axe from "axe-core";
import { createInvitation, readable } from "../server/accounts/invitations";
import { readSettings } from "../server/config/settings";
import { startTestServer } from "../server/testing/testServer";
import { expect, test as inTrial } from "./support/fixtures";
import { newAddress } from "./support/Phone";

const OPERATOR_NAME = "Head & Heart <b>Clinic</b>";

const PAGES = ["Privacy notice", "Imprint", "Account deletion"];

const test = inTrial.extend({
  baseURL: async ({ server: { db } }, use) => {
    const { legal } = readSettings({ OPERATOR_NAME, OPERATOR_ADDRESS: "1 Example Street", BACKUP_DAYS: "30" });
    const clinic = await startTestServer({ db, trial: false, needsInvitation: true, legal });
    await use(clinic.url);
    await clinic.close();
  },
});

// The service worker answers every other address with the app.
test.use({ serviceWorkers: "allow" });

async function followLegalLinks(phone) {
  for (const title of PAGES) {
    const [opened] = await Promise.all([phone.page.waitForEvent("popup"), phone.tap(title)]);
    await expect(opened.getByRole("heading", { level: 1 })).toHaveText(title);
    await opened.close();
  }
}

test("a new patient joins by invitation, consents to a named operator, and can read its pages throughout", async ({
  phone,
  page,
  server,
  anotherPhone,
}) => {
  const { code } = await createInvitation(server.db, 1, new Date(Date.now() + 600_000));
  const email = newAddress();
  await expect(phone.text("New patients also need an invitation")).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await followLegalLinks(phone);

  await phone.signIn(email);
  await expect(page.getByLabel("Invitation code")).toBeFocused();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await phone.fill("Invitation code", "CCCC-CCCC-CCCC");
  await phone.tap("Sign in");
  await expect(page.getByRole("alert")).toContainText("mistyped, used up or too old");
  await phone.fill("Invitation code", readable(code).toLowerCase());
  await phone.tap("Sign in");

  await expect(phone.text(`I agree that ${OPERATOR_NAME} stores my health data`)).toBeVisible();
  await expect(phone.text("You can withdraw at any time")).toBeVisible();
  expect((await page.locator("body").innerText()).match(/\S+/g).length).toBeLessThan(225);
  await followLegalLinks(phone);
  await phone.consent();
  await phone.giveHistory();
  await phone.syncNow();
  await followLegalLinks(phone);

  const other = await anotherPhone();
  await other.signIn(email);
  await expect(other.text("day 1 of 14")).toBeVisible();
});

test("the sample patient needs no invitation, and leaves nothing on the server", async ({ phone, server }) => {
  const before = await server.backup();
  await phone.tap("Look around with a sample patient");
  await expect(phone.text("Week 9 of 12")).toBeVisible();
  expect(await server.backup()).toEqual(before);
});

test("the public pages hold no script, and can be read on a narrow screen in light and dark", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 600 });
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    for (const path of ["/privacy", "/imprint", "/delete-account"]) {
      await page.goto(path);
      await expect(page.getByRole("main")).toContainText(OPERATOR_NAME);
      await expect(page.locator("script")).toHaveCount(0);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
      await page.evaluate(axe.source);
      expect((await page.evaluate(() => window.axe.run())).violations).toEqual([]);
    }
  }
});
