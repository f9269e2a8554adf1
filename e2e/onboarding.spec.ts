import { signIn } from "../server/testing/client";
import { TEST_CODE } from "../server/testing/testServer";
import { EIGHT_MEALS, enterMeals, pdfText } from "./support/diaries";
import { expect, test } from "./support/fixtures";
import { openOn, seedPatient } from "./support/headaches";
import { byKeyboard } from "./support/keyboard";
import { day, newAddress } from "./support/Phone";

test("a newcomer reaches a finished report in two taps, marked as a sample", async ({ phone, server }) => {
  const before = await server.backup();
  await phone.tap("Look around with a sample patient");
  await expect(phone.text("Week 9 of 12")).toBeVisible();
  await phone.goTo("Report");
  await expect(phone.text(/^Sample patient$/)).toBeVisible();
  await expect(phone.text("Food advice")).toBeVisible();
  expect(await pdfText(await phone.download("Export PDF"))).toMatch(/sample/i);
  await phone.tap("Leave the sample");
  await expect.poll(() => phone.databaseNames()).toEqual([]);
  expect(await server.backup()).toEqual(before);
});

test("consent cannot be skipped by a restart, a link or an unticked box", async ({ phone, page }) => {
  await phone.signIn(newAddress());
  await page.getByRole("checkbox", { name: "I am 18 or older." }).click();
  await phone.tap("Agree and continue");
  await expect(page.getByRole("alert")).toContainText("tick all three");
  await page.goto("/report");
  await expect(page.getByRole("checkbox", { checked: true })).toHaveAccessibleName("I am 18 or older.");
});

test("an address without an ending is questioned, and a new code starts with an empty field", async ({
  phone,
  page,
  server,
}) => {
  const { email } = await signIn(server, newAddress().replace(".org", ""));
  await phone.fill("E-mail address", email);
  await phone.tap("Send me a code");
  await expect(page.getByRole("alert")).toContainText("Check its dots and its ending");
  await phone.tap("I already have an account with it");
  await phone.fill("Sign-in code", "123456");
  await phone.tap("Sign in");
  await expect(page.getByRole("alert")).toBeVisible();
  await phone.tap("Send a new code");
  await expect(page.getByLabel("Sign-in code")).toHaveValue("");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await phone.fill("Sign-in code", TEST_CODE);
  await phone.tap("Sign in");
  await expect(phone.text("Before you start")).toBeVisible();
});

test("a stored history that cannot be true still opens, and is questioned where it is shown", async ({
  phone,
  page,
  server,
}) => {
  const answers = { otherHeadacheDaysPerMonth: 29, birthDate: "2020-01-01" };
  await openOn(phone, await seedPatient(server, 5, [], answers), 5);
  await phone.syncNow();
  await phone.openSheet("Edit history");
  await phone.tap("Next");
  await expect(page.getByRole("alert")).toContainText("more than a month has");
  await phone.fill("Migraine days per month", "2");
  await expect(page.getByRole("alert")).toHaveCount(0);
  for (const step of [2, 3, 4]) {
    await phone.tap("Next");
    await expect(phone.text(`Step ${step} of 4`)).toBeVisible();
  }
  await phone.tap("Submit");
  await expect(page.getByRole("alert")).toContainText("for adults of 18 or older");
});

test("the history is saved at each step, and decides nothing until it is submitted", async ({ phone, page }) => {
  await phone.signIn(newAddress());
  await phone.consent();
  await phone.choose(/doctor confirmed/, "Yes");
  await phone.choose(/aura/, "Yes");
  await phone.fill("Migraine days per month", "40");
  await phone.tap("Next");
  await expect(page.getByRole("alert")).toHaveText("Enter a whole number from 0 to 31.");
  await phone.fill("Migraine days per month", "1");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await phone.tap("Next");
  await expect(phone.text("Step 2 of 4")).toBeVisible();

  await phone.restart();
  await expect(phone.text("Step 2 of 4")).toBeVisible();
  await phone.tap("Back");
  await expect(page.getByLabel("Migraine days per month")).toHaveValue("1");
  await expect(page.getByRole("group", { name: /aura/ }).getByRole("radio", { name: "Yes" })).toBeChecked();
});

test("an exclusion hides all advice, and reversing it brings the same test back", async ({ phone }) => {
  await phone.startTest();
  await enterMeals(phone, EIGHT_MEALS);
  await phone.makeReport();
  await phone.goTo("Settings");
  await phone.openSheet("Edit history");
  await phone.giveHistory({ pregnant: "Yes" });
  await expect(phone.text("In pregnancy")).toBeVisible();
  await expect(phone.page.getByText("Cornflakes")).toHaveCount(0);
  expect(JSON.parse(await phone.download("Export a complete copy (JSON)")).meals).toHaveLength(8);

  await phone.openSheet("Review my answers");
  await phone.giveHistory();
  await phone.goTo("Report");
  await expect(phone.text("Glucose test, 1 Mar to 14 Mar 2027")).toBeVisible();
});

test("no confirmed diagnosis and 15 migraine days exclude nobody, but bring advice to see a doctor", async ({
  phone,
  page,
}) => {
  await phone.startTest({ diagnosis: "No", migraineDays: "15" });
  await expect(page.getByRole("note")).toContainText(/see your doctor.*No doctor has confirmed.*15 days a month/);
});

test("from Welcome to a meal, a reading and a migraine day by keyboard alone", async ({ phone, page }) => {
  const { keyboard } = page;
  const { type, press } = byKeyboard(page);
  const pressAll = async (...keys) => {
    for (const key of keys) await keyboard.press(key);
  };

  await type("E-mail address", `${newAddress()}\n`);
  await type("Sign-in code", "000000\n");
  for (const name of [/18 or older/, /I have read/, /I agree/]) await press("checkbox", name, "Space");
  await press("button", "Agree and continue");
  await press("radio", "Yes", "Space");
  await type("Migraine days per month", "4");
  await pressAll("Tab", "Tab", "Space");
  await press("button", "Next");
  await expect(phone.text("Step 2 of 4")).toBeVisible();
  await expect(page.getByRole("radio", { name: "Yes" }).last()).toHaveAttribute("tabindex", "0");
  await pressAll("Tab", "ArrowRight", "Tab", "ArrowRight", "Tab", "ArrowRight");
  await press("button", "Next");
  await press("radio", "Omnivore", "Space");
  await press("button", "Next");
  await type("Height in cm", "1,70");
  await type("Weight in kg", "70\n");

  await press("button", /finger-prick meter/);
  await type("How many unused strips do you have?", "50\n");
  await expect(phone.sheet).toHaveCount(0);
  await press("button", "Log meal");
  await type("Food or drink", "Eggs\n");
  await type("Food or drink 2", "Tea");
  await press("button", "Save");
  await expect(phone.sheet).toHaveCount(0);
  await press("button", /^Add reading/);
  await type("Glucose", "91\n");
  await expect(phone.sheet).toHaveCount(0);
  await press("button", /^Migraine today/);
  await press("button", /^4$/);
  await press("button", "Done");
  await expect(phone.sheet).toHaveCount(0);
  await press("tab", "Diary");
  await press("button", /Eggs, Tea/);
  await type("Portion", "2");
  await keyboard.press("Escape");
  await expect(page.locator(".alert-wrapper")).toBeFocused();
  await press("button", "Discard");
  await expect(phone.sheet).toHaveCount(0);
  await expect(phone.text("91 mg/dL")).toBeVisible();
  await expect(phone.text("intensity 4 of 10")).toBeVisible();
  expect((await phone.exportedData()).testStart.date).toBe(day(1));
});
