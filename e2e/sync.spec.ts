import { EIGHT_MEALS, enterMeals, fileFor, pdfText } from "./support/diaries";
import { expect, test } from "./support/fixtures";
import { day, newAddress } from "./support/Phone";

const SYNC = "**/api/sync";
const answerWith = (status, code, message) => (route) => route.fulfill({ status, json: { code, message } });

test("a second phone gets the whole diary, history, phase and reports", async ({ phone, anotherPhone }) => {
  const email = await phone.startTest({ allergies: "Kiwi" });
  await phone.tap("No headache");
  await enterMeals(phone, EIGHT_MEALS);
  await phone.makeReport();
  await phone.tap("My diet");
  await phone.tap(/^Cornflakes Large/);
  await phone.tap("Mark as tried");
  await phone.syncNow();

  const other = await anotherPhone();
  await other.setClock(`${day(15)}T10:00`);
  let arrive;
  const slowPull = new Promise((resolve) => (arrive = resolve));
  await other.page.route(SYNC, (route) => slowPull.then(() => route.continue()));
  await other.signIn(email.toUpperCase());
  await expect(other.text("Fetching your diary")).toBeVisible();
  arrive();
  await expect(other.text("Week 1 of 12")).toBeVisible();

  const copy = await other.exportedData();
  expect(copy).toEqual(await phone.exportedData());
  expect(
    [copy.meals, copy.readings, copy.migraineDays, copy.reports, copy.recommendations].map(({ length }) => length),
  ).toEqual([8, 40, 1, 1, 1]);
});

test("a 401 loses no pending entry, and the next person sees none of them", async ({ phone, page }) => {
  const email = await phone.startTest();
  await phone.syncNow();
  await phone.goTo("Home");
  await page.route(SYNC, answerWith(401, "signed_out", "Please sign in again."));
  await phone.logMeal(["Private pudding"]);
  await expect(phone.text("Your entries are still on this phone")).toBeVisible();
  await page.unroute(SYNC);

  await phone.startTest();
  await phone.openSheet("Log meal");
  await phone.fill("Food or drink", "Priv");
  await expect(page.getByText("Private pudding")).toHaveCount(0);
  await phone.tap("Close");
  await phone.answer("Discard");
  expect((await phone.exportedData()).meals).toEqual([]);
  await phone.tap("Sign out");
  await phone.answer("Sign out");

  await phone.signIn(email);
  await phone.syncNow();
  await phone.goTo("Diary");
  await expect(phone.text("Private pudding")).toBeVisible();
});

test("a session that ends under an open sheet leaves Welcome usable, and the sheet comes back", async ({
  phone,
  page,
}) => {
  const email = await phone.startTest();
  await phone.fillMeal(["Toast"]);
  await page.route(SYNC, answerWith(401, "signed_out", "Please sign in again."));
  await phone.setClock(`${day(1)}T07:05`);
  await expect(phone.sheet).toHaveCount(0);
  await page.unroute(SYNC);
  await phone.signIn(email);
  await expect(page.getByLabel("Food or drink")).toHaveValue("Toast");
  await phone.closeSheet("Save");
});

test("sign-out warns of unsent entries, wipes the phone and ends the token", async ({ phone, page, request }) => {
  await phone.startTest();
  const token = await page.evaluate(() => JSON.parse(localStorage.session).token);
  const status = async () =>
    (await request.get("/api/reports", { headers: { authorization: `Bearer ${token}` } })).status();
  await phone.syncNow();
  await page.route("**/api/**", (route) => route.abort());
  await phone.goTo("Home");
  await phone.logMeal(["Toast"]);
  await phone.goTo("Settings");
  await phone.tap("Sign out");
  await expect(phone.text("1 entry has not reached the server and will be lost")).toBeVisible();
  await phone.answer("Sign out anyway");
  await expect.poll(() => phone.databaseNames()).toEqual([]);
  expect(await status()).toBe(200);
  await page.unroute("**/api/**");
  await expect.poll(status).toBe(401);
});

test("A deletes offline, B signs in after a restart, and only A is deleted", async ({ phone, page, server }) => {
  const a = await phone.startTest();
  await phone.syncNow();
  await page.route("**/api/account", (route) => route.abort());
  await phone.tap("Delete account");
  await phone.answer("Delete everything");
  await expect(phone.text("The server erases it as soon as it can be reached")).toBeVisible();
  await page.reload();

  const b = await phone.startTest();
  const stored = async () => JSON.stringify(await server.backup());
  expect(await stored()).toContain(a);
  await page.unroute("**/api/account");
  await page.reload();
  await expect.poll(stored).not.toContain(a);
  await phone.syncNow();
  expect(await stored()).toContain(b);
});

test("an account whose deletion is waiting cannot be signed in to", async ({ phone, page }) => {
  const email = await phone.startTest();
  await phone.syncNow();
  await page.route("**/api/account", answerWith(503, "unavailable", "Back soon."));
  await phone.tap("Delete account");
  await phone.answer("Delete everything");
  await phone.signIn(email);
  await expect(page.getByRole("alert")).toContainText("still being deleted");
});

test("sign-out wipes the phone even if the session ends meanwhile", async ({ phone, page }) => {
  await phone.startTest();
  await phone.syncNow();
  await page.route(SYNC, answerWith(401, "signed_out", "Please sign in again."));
  await phone.tap("Sign out");
  await phone.answer("Sign out");
  await expect.poll(() => phone.databaseNames()).toEqual([]);
});

test("a deletion on one phone wipes the other", async ({ phone, anotherPhone }) => {
  const email = await phone.startTest();
  await phone.syncNow();
  const other = await anotherPhone();
  await other.signIn(email);
  await other.goTo("Settings");
  await phone.tap("Delete account");
  const erased = phone.page.waitForResponse("**/api/account");
  await phone.answer("Delete everything");
  await erased;
  await expect(phone.text("Your account is deleted.")).toBeVisible();
  await other.tap("Sync now");
  await expect(other.text("deleted on another device")).toBeVisible();
  await expect.poll(() => other.databaseNames()).toEqual([]);
});

test("one file imported on two phones is stored once", async ({ phone, anotherPhone }) => {
  const email = await phone.startTest();
  await phone.syncNow();
  const other = await anotherPhone();
  await other.signIn(email);
  for (const one of [other, phone]) {
    await one.goTo("Glucose");
    await one.page.route(SYNC, (route) => route.abort());
    await one.setClock(`${day(14)}T10:00`);
    await one.importFile(fileFor(EIGHT_MEALS, one.zone));
  }
  for (const one of [phone, other]) await one.page.unroute(SYNC);
  for (const one of [phone, other, phone]) await one.syncNow();
  for (const one of [phone, other]) {
    const { readings, imports } = await one.exportedData();
    expect([readings.length, imports.length]).toEqual([40, 1]);
  }
});

test("a 503 is retried without a tap", async ({ phone, page }) => {
  await phone.startTest();
  await phone.syncNow();
  await page.route(SYNC, answerWith(503, "unavailable", "Back soon."), { times: 2 });
  await phone.choose("Glucose unit", "mmol/L");
  await expect(phone.text("The server is not available right now.")).toBeVisible();
  await expect(phone.text("Everything on this phone is in your account.")).toBeVisible();
});

test("a refused record stays, shows the server's message and holds up nothing", async ({ phone, page }) => {
  await phone.startTest();
  await page.route(SYNC, (route) => route.continue({ postData: route.request().postData().replace("Spoilt", " ") }));
  await phone.logMeal(["Spoilt"], `${day(1)}T01:00`);
  await phone.logMeal(["Fine"]);
  await expect(page.getByRole("note")).toHaveText(/^A meal of Mon 1 Mar at 01:00 is only on this phone.*open it there/);
  await phone.goTo("Diary");
  await expect(page.getByRole("button", { name: /Spoilt/ })).toHaveAccessibleName(/refused it: .*Name the food/);
  await expect(phone.text("1 refused")).toBeVisible();
  await expect(phone.text(/pending/i)).toHaveCount(0);
  await page.unroute(SYNC);
  await phone.syncNow();
});

test("a server restored from before the account existed gets the diary back", async ({
  phone,
  server,
  anotherPhone,
}) => {
  const backup = await server.backup();
  const email = await phone.startTest();
  await phone.logMeal(["Muesli"]);
  await phone.syncNow();
  await server.restore(backup);
  await phone.tap("Sync now");
  await phone.signIn(email);
  await phone.syncNow();

  const other = await anotherPhone();
  await other.signIn(email);
  await other.goTo("Diary");
  await expect(other.text("Muesli")).toBeVisible();
});

test("an unreachable server is named at sign-in, and the address is kept", async ({ phone, page }) => {
  const email = newAddress();
  await page.route("**/api/auth/otp", (route) => route.abort());
  await phone.fill("E-mail address", email);
  await phone.tap("Send me a code");
  await expect(page.getByRole("alert")).toContainText("cannot be reached");
  await expect(page.getByLabel("E-mail address")).toHaveValue(email);
});

test.describe("the installed web app", () => {
  test.use({ serviceWorkers: "allow" });

  test("starts cold without a connection, and takes a test all the way to its PDF", async ({
    phone,
    page,
    context,
  }) => {
    await phone.startTest();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const devTools = await context.newCDPSession(page);
    expect((await devTools.send("Page.getAppManifest")).errors).toEqual([]);
    await devTools.send("Network.clearBrowserCache");
    await context.setOffline(true);
    await page.goto("/");
    await enterMeals(phone, EIGHT_MEALS);
    await phone.makeReport();
    expect(await pdfText(await phone.download("Export PDF"))).toContain("борщ");
  });
});
