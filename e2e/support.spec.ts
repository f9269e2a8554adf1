import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";
import { signIn } from "../server/testing/client";
import { TEST_OPERATOR_TOKEN } from "../server/testing/testServer";
import { expect, test } from "./support/fixtures";
import { newAddress } from "./support/Phone";
import { userIdOf } from "./support/supportTour";

async function operator(server, ...words) {
  const env = { OPERATOR_TOKEN: TEST_OPERATOR_TOKEN, SERVER_URL: server.url };
  return (await promisify(execFile)(process.execPath, ["dist/server/main.js", "support", ...words], { env })).stdout;
}

const messagesOn = (page) => page.getByRole("list", { name: "Messages" }).getByRole("listitem");

test("a message from an offline phone is answered with the operator's command", async ({
  phone,
  page,
  server,
  anotherPhone,
}) => {
  const email = await phone.startTest();
  const question = "Is <b>this</b> meter all right?";
  await phone.syncNow();
  await page.route("**/api/**", (route) => route.abort());
  await phone.tap("Support");
  await expect(phone.text("Not for emergencies")).toBeVisible();
  await phone.fill("Your message", question);
  await phone.restart();
  await expect(page.getByRole("textbox", { name: "Your message" })).toHaveValue(question);
  await phone.doubleTap("Send");
  await phone.restart();
  await expect(messagesOn(page)).toHaveText([/Waiting to be sent/]);
  await expect(page.getByRole("textbox", { name: "Your message" })).toHaveValue("");
  await expect(phone.text("1 pending")).toBeVisible();

  // The first request arrives, and its answer is lost.
  await page.route("**/api/support/messages", async (route) => {
    if (route.request().method() === "GET") return route.continue();
    await route.fetch();
    await route.abort();
  });
  await expect(phone.text("Waiting to be sent")).toHaveCount(0, { timeout: 40_000 });
  await page.unrouteAll({ behavior: "wait" });
  await phone.goTo("Home");

  const userId = await userIdOf(page);
  expect(await operator(server, "list")).toMatch(new RegExp(`${userId}  UNANSWERED`));
  expect((await operator(server, "show", userId)).match(/^ {2}\| .*/gm)).toEqual([`  | ${question}`]);
  await operator(server, "reply", userId, "Yes, any meter will do.");

  await phone.setClock("2027-03-01T09:00");
  await page.getByRole("tab", { name: /New reply/ }).click();
  await expect(messagesOn(page)).toHaveText([new RegExp(question), /SupportNew.*any meter will do/]);
  await expect(page.getByRole("tab", { name: /New reply/ })).toHaveCount(0);
  await phone.tap("Back");
  await phone.syncNow();

  const other = await anotherPhone();
  await other.signIn(email);
  await other.syncNow();
  expect((await other.exportedData()).supportMessages).toMatchObject([{ text: question }, { fromSupport: true }]);
  await expect(other.page.getByRole("link", { name: "Support", exact: true })).toBeVisible();
});

test("a patient for whom the app is not suitable can write, and keeps a message that is refused", async ({
  phone,
  page,
  server,
}) => {
  await phone.signIn(newAddress());
  await phone.consent();
  await phone.giveHistory({ diabetes: "Yes" });
  await phone.tap("Support");
  await phone.fill("Your message", "x".repeat(2001));
  await phone.tap("Send");
  await expect(phone.text("Use at most 2000 characters.")).toBeVisible();

  const refuse = (route) =>
    route.request().method() === "GET"
      ? route.continue()
      : route.fulfill({ status: 413, json: { message: "It is full." } });
  await page.route("**/api/support/messages", refuse);
  await phone.fill("Your message", "Why not?");
  await phone.tap("Send");
  await expect(messagesOn(page)).toHaveText([/Not sent.*Why not\?.*It is full\./]);
  await page.unroute("**/api/support/messages");
  await phone.tap("Try again");
  await expect(messagesOn(page)).toHaveText([/^You.*\d\d:\d\dWhy not\?$/]);

  await operator(server, "reply", await userIdOf(page), "Please ask your care team.");
  await expect(phone.text("Please ask your care team.")).toBeVisible({ timeout: 30_000 });
  await page.goBack();
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(["Not suitable"]);
});

test("without an operator, the app offers the address alone", async ({ phone, page }) => {
  await page.route("**/api/health", async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), takesMessages: false } }),
  );
  await phone.startTest();
  await phone.goTo("Settings");
  await expect(page.getByRole("link", { name: /support/i })).toHaveText(["support@example.org"]);
});

test("the sample patient has a thread with an unread reply", async ({ phone, page }) => {
  await phone.tap("Look around with a sample patient");
  await page.getByRole("tab", { name: /Settings/ }).click({ timeout: 60_000 });
  await phone.tap("Support 1 new reply");
  await expect(messagesOn(page)).toHaveText([/^You/, /^SupportNew/]);
  await expect(phone.text("This conversation is invented")).toBeVisible();
});

test("a message over the daily limit says why it waits", async ({ phone, page, server }) => {
  const account = await signIn(server, await phone.startTest());
  for (let count = 0; count < 30; count++)
    await account.send("POST", "/support/messages", { id: randomUUID(), text: "Hello" });
  await phone.goTo("Settings");
  await phone.tap("Support");
  await phone.fill("Your message", "One more");
  await phone.tap("Send");
  await expect(messagesOn(page).last()).toHaveText(/Waiting to be sent.*One more.*takes 30 messages a day/);
});
