import { sql } from "drizzle-orm";
import { clientOf, signIn } from "../server/testing/client";
import { startTestServer } from "../server/testing/testServer";
import { expect, test } from "./support/fixtures";
import { newAddress } from "./support/Phone";

const expireSessions = (server, email) =>
  server.db.execute(
    sql`update sessions set expires_at = now() from users where users.id = user_id and email = ${email}`,
  );

async function withExpiredSession(phone, server) {
  const email = await phone.startTest();
  await phone.logMeal(["Private pudding"]);
  await phone.syncNow();
  await expireSessions(server, email);
  await phone.tap("Sync now");
  await expect(phone.text("Your entries are still on this phone")).toBeVisible();
  return email;
}

test("a phone whose session had expired learns of the deletion, and sends nothing of that diary", async ({
  phone,
  page,
  server,
}) => {
  const email = await withExpiredSession(phone, server);
  await (await signIn(server, email)).send("DELETE", "/account");

  await phone.signIn(email);
  await expect(phone.text("had been deleted on another device")).toBeVisible();
  await expect(page.getByRole("button", { name: "Agree and continue" })).toBeVisible();
  expect((await (await signIn(server, email)).pull()).changes).toEqual([]);
});

test("Welcome removes a diary that stayed behind, and leaves its account whole", async ({ phone, page, server }) => {
  const email = await withExpiredSession(phone, server);
  await phone.tap("Remove the diary of pa…@example.org from this phone");
  await phone.answer("Remove");
  await expect.poll(() => phone.databaseNames()).toEqual([]);
  await expect(page.getByText(/Remove the diary|still on this phone/)).toHaveCount(0);
  expect(JSON.stringify((await (await signIn(server, email)).pull()).changes)).toContain("Private pudding");
});

test("a deletion that an expired sign-in stopped is noted until the account is gone", async ({
  phone,
  page,
  server,
}) => {
  const email = await phone.startTest();
  await phone.syncNow();
  await page.route("**/api/**", (route) => route.abort());
  await expireSessions(server, email);
  await phone.tap("Delete account");
  await phone.answer("Delete everything");
  await page.unroute("**/api/**");
  const notice = phone.text("still exists on the server");
  await expect(notice).toBeVisible();

  for (const address of [newAddress(), email]) {
    await phone.signIn(address);
    if (address === email) await phone.goTo("Settings");
    await phone.tap("Sign out");
    await phone.answer("Sign out");
    await expect(notice).toBeVisible();
  }
  await (await signIn(server, email)).send("DELETE", "/account");
  await page.reload();
  await expect(phone.text("Send me a code")).toBeVisible();
  await expect(notice).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(email);
});

test("an export fetches what another phone wrote, or says that it could not, and sign-out counts a draft", async ({
  phone,
  anotherPhone,
}) => {
  const email = await phone.startTest();
  await phone.syncNow();
  const other = await anotherPhone();
  await other.signIn(email);
  await other.syncNow();
  await phone.tap(/^Support/);
  await phone.fill("Your message", "Which file do I need?");
  await phone.tap("Send");
  await expect(phone.page.getByRole("textbox", { name: "Your message" })).toHaveValue("");
  await expect(phone.page.getByRole("list", { name: "Messages" })).toContainText("Which file do I need?");
  await expect(phone.text("Waiting to be sent")).toHaveCount(0);
  await phone.fill("Your message", "And anoth");
  await phone.tap("Back");

  await other.page.route("**/api/support/messages", (route) => route.abort());
  expect((await other.exportedData()).supportMessages).toEqual([]);
  await expect(other.text("this file may lack recent entries")).toBeVisible();
  await other.page.unroute("**/api/support/messages");
  expect((await other.exportedData()).supportMessages).toMatchObject([{ text: "Which file do I need?" }]);

  await phone.tap("Sign out");
  await expect(phone.text("1 half-written message or form is only on this phone and will be lost")).toBeVisible();
  await phone.answer("Sign out anyway");
});

test("a patient gets in after a stranger has used up the address's codes and tries", async ({
  phone,
  page,
  server,
}) => {
  const email = newAddress();
  const limited = await startTestServer({ db: server.db, sender: { perAddressPerHour: 6 } });
  const stranger = clientOf(limited.url);
  for (let round = 0; round < 12; round++) {
    await stranger.askForCode(email);
    await stranger.verify(email, "111111");
  }

  await page.goto(limited.url);
  await phone.fill("E-mail address", email);
  await phone.tap("Send me a code");
  await expect(phone.text("Enter the newest one: it still works.")).toBeVisible();
  await phone.fill("Sign-in code", "0000-0000-0000-0000");
  await phone.tap("Sign in");
  await expect(page.getByRole("button", { name: "Agree and continue" })).toBeVisible();
  await limited.close();
});
