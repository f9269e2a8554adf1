import { sql } from "drizzle-orm";
import { clientOf, signIn } from "../server/testing/client";
import { startTestServer } from "../server/testing/testServer";
import { expect, test } from "./support/fixtures";
import { newAddress } from "./support/Phone";

async function withExpiredSession(phone, server) {
  const email = await phone.startTest();
  await phone.logMeal(["Private pudding"]);
  await phone.syncNow();
  await server.db.execute(
    sql`update sessions set expires_at = now() from users where users.id = user_id and email = ${email}`,
  );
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
