import { EIGHT_MEALS, enterMeals } from "./support/diaries";
import { expect, test } from "./support/fixtures";
import { day, newAddress } from "./support/Phone";

test.describe("a restart", () => {
  test("while the code is being fetched comes back to the code's field", async ({ phone, page }) => {
    await phone.fill("E-mail address", "anna@exam");
    await phone.restart();
    await expect(page.getByLabel("E-mail address")).toHaveValue("anna@exam");
    const email = newAddress();
    await phone.fill("E-mail address", email);
    await phone.tap("Send me a code");
    await expect(page.getByLabel("Sign-in code")).toBeFocused();
    await phone.restart();
    await phone.fill("Sign-in code", "000000");
    await phone.tap("Sign in");
    await phone.tap("Sign out");
    await phone.answer("Sign out");
    await expect(page.getByLabel("E-mail address")).toHaveValue("");
  });

  test("during a history step keeps its answers, also one that is not valid yet", async ({ phone, page }) => {
    await phone.signIn(newAddress());
    await phone.consent();
    await phone.choose(/aura/, "Yes");
    await phone.fill("Migraine days per month", "4 or");
    await phone.restart();
    await expect(page.getByLabel("Migraine days per month")).toHaveValue("4 or");
    await expect(page.getByRole("group", { name: /aura/ }).getByRole("radio", { name: "Yes" })).toBeChecked();
    await phone.giveHistory();
    await expect(phone.text("Your history is saved.")).toBeVisible();
  });

  test("reopens a half-filled meal with its time and type, until it is saved", async ({ phone, page }) => {
    await phone.startTest();
    await phone.fillMeal(["Rice", "Bea"]);
    await phone.choose("Meal type", "Snack");
    await phone.setClock(`${day(2)}T09:00`);
    await phone.restart();
    await expect(page.getByLabel("Food or drink 2")).toHaveValue("Bea");
    await phone.fill("Food or drink 2", "Beans");
    await phone.closeSheet("Save");
    await phone.restart();
    expect((await phone.exportedData()).meals).toMatchObject([
      { eatenAt: "2027-03-01T06:00:00.000Z", type: "snack", items: [{ name: "Rice" }, { name: "Beans" }] },
    ]);
  });

  test("reopens a reading, a note and an edited history, until they are discarded", async ({ phone, page }) => {
    await phone.startTest();
    await phone.openSheet("Migraine today");
    await phone.tap("5");
    await phone.closeSheet("Done");
    for (const [tab, opener, label, typed, nextTaps] of [
      ["Glucose", "Add reading", "Glucose", "9,", 0],
      ["Home", /intensity 5/, "Note (optional)", "Woke with", 0],
      ["Settings", "Edit history", "Food allergies", "Kiwi, pea", 2],
    ] as const) {
      await phone.goTo(tab);
      await phone.openSheet(opener);
      for (let taps = 0; taps < nextTaps; taps++) await phone.tap("Next");
      await phone.fill(label, typed);
      await phone.restart();
      await expect(phone.sheet.getByRole("textbox", { name: label, exact: true })).toHaveValue(typed);
      await phone.tap("Close");
      await phone.answer("Discard");
      await expect(phone.sheet).toHaveCount(0);
    }
    await phone.restart();
    await phone.openSheet("Edit history");
    await expect(phone.text("Step 1 of 4")).toBeVisible();
    await page.reload();
    expect((await phone.exportedData()).history.allergies).toEqual([]);
  });
});

test.describe("a double tap", () => {
  test("on Send a new code, Next and Submit is one action each", async ({ phone, page }) => {
    let codesSent = 0;
    page.on("request", (request) => (codesSent += Number(request.url().endsWith("/auth/otp"))));
    await phone.fill("E-mail address", newAddress());
    await phone.tap("Send me a code");
    await phone.doubleTap("Send a new code");
    await expect(phone.text("A new code is on its way.")).toBeVisible();
    expect(codesSent).toBe(2);
    await phone.tap("Change address");
    await phone.startTest();

    await phone.goTo("Settings");
    await phone.openSheet("Edit history");
    for (const step of [2, 3, 4]) {
      await phone.doubleTap("Next");
      await expect(phone.text(`Step ${step} of 4`)).toBeVisible();
    }
    await phone.doubleTap("Submit");
    await expect(phone.text("Your history is saved.")).toBeVisible();
    await expect(page.getByRole("heading", { level: 1 })).toHaveText(["Settings"]);
  });

  test("on a migraine entry, a food's X and Export lands on nothing beneath", async ({ phone, page }) => {
    await phone.startTest();
    await phone.doubleTap("Migraine today");
    await phone.doubleTap("8");
    await phone.doubleTap("Done");
    await phone.doubleTap(/intensity 8 of 10/);
    await phone.closeSheet("Close");

    await phone.doubleTap("It's over");
    await phone.fillMeal(["Rice", "Beans", "Tea"]);
    await phone.doubleTap("Remove line 1");
    await phone.doubleTap("Save");
    await phone.goTo("Settings");
    let downloads = 0;
    page.on("download", () => downloads++);
    await phone.doubleTap("Export for a spreadsheet (CSV)");
    await expect.poll(() => downloads).toBe(1);
    const { meals, migraineDays } = await phone.exportedData();
    expect(meals).toMatchObject([{ items: [{ name: "Beans" }, { name: "Tea" }] }]);
    expect(migraineDays).toMatchObject([{ intensity: 8 }]);
    expect(downloads).toBe(2);
  });

  test("on Dismiss dismisses one tip", async ({ phone, page }) => {
    await phone.startTest();
    await enterMeals(phone, EIGHT_MEALS);
    await phone.makeReport();
    await phone.tap("My diet");
    await phone.tap(/^Cornflakes Large/);
    await phone.doubleTap("Dismiss");
    await expect(page.getByRole("button", { name: "Dismissed (1)" })).toBeVisible();
  });

  test("on Previous day goes back two days, and Today leads back", async ({ phone, page }) => {
    await phone.startTest();
    await phone.goTo("Diary");
    await phone.doubleTap("Previous day");
    await expect(page.getByRole("heading", { name: "Sat 27 Feb" })).toBeVisible();
    await phone.tap("Go to today");
    await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
  });
});

test("a deleted meal, reading or migraine day is brought back by Undo, also by keyboard", async ({ phone, page }) => {
  await phone.startTest();
  await phone.openSheet("Migraine today");
  await phone.tap("6");
  await phone.fill("Note (optional)", "Woke with it\nBetter by noon");
  await phone.closeSheet("Done");
  await phone.goTo("Diary");
  await phone.logMeal(["Toast"]);
  await phone.addReading("97");
  const undo = page.getByRole("button", { name: "Undo", exact: true });
  for (const [entry, what] of [
    [/Toast/, "meal"],
    [/97 mg\/dL/, "reading"],
    [/intensity 6/, "entry"],
  ] as const) {
    await phone.openSheet(entry);
    await phone.closeSheet(`Delete ${what}`);
    await expect(phone.text(entry)).toHaveCount(0);
    if (what === "meal") {
      await expect(undo).toBeVisible();
      const hasFocus = () => undo.evaluate((button) => button.matches(":focus"));
      for (let presses = 0; presses < 30 && !(await hasFocus()); presses++) await page.keyboard.press("Tab");
      expect(await hasFocus(), "Tab reaches Undo").toBe(true);
      await page.keyboard.press("Enter");
    } else await undo.click();
    await expect(phone.text(entry)).toBeVisible();
  }
  expect(await phone.text("Better by noon").innerText()).toBe("Woke with it\nBetter by noon");
});

test("a failure is named by its cause: no connection is not a full phone", async ({ phone, page, context }) => {
  await expect(phone.text("sample patient")).toBeVisible();
  await context.setOffline(true);
  await phone.tap("Look around with a sample patient");
  await expect(phone.text("This needs a connection")).toBeVisible();
  await expect(page.getByText("out of space")).toHaveCount(0);
});

test("signing out over a hanging connection can be cancelled at once", async ({ phone, page }) => {
  await phone.signIn(newAddress());
  await expect(phone.text("Before you start")).toBeVisible();
  await page.route("**/api/sync", () => undefined);
  await phone.consent();
  await expect(phone.text("Step 1 of 4")).toBeVisible();
  await phone.tap("Sign out");
  // Well within the request's own time limit.
  await expect(page.getByRole("alertdialog")).toContainText("cancel and connect first.", { timeout: 8000 });
  await phone.answer("Cancel");
  await expect(phone.text("Step 1 of 4")).toBeVisible();
});

test("Android's Back leads from a screen to its tab and then to Home, whatever was tapped", async ({ phone, page }) => {
  /** As Ionic does it on a phone: the handler with the highest priority gets the press. Its router's has 0. */
  const pressBack = () =>
    page.evaluate(() => {
      const handlers = [];
      const register = (priority, handler) => handlers.push({ priority, handler });
      document.dispatchEvent(new CustomEvent("ionBackButton", { detail: { register } }));
      const [first] = handlers.sort((a, b) => b.priority - a.priority);
      if (first.priority > 0) first.handler();
      return first.priority > 0 ? "taken" : "left to the shell";
    });
  await phone.tap("Look around with a sample patient");
  for (const tab of ["Diary", "Settings", "Report"]) await phone.goTo(tab);
  await phone.tap("All meals, smallest rise first");
  await expect(page.getByRole("button", { name: "Back" })).toBeVisible();
  for (const screen of ["Report", "Home"]) {
    expect(await pressBack()).toBe("taken");
    await expect(page.getByRole("heading", { level: 1 })).toHaveText([screen]);
  }
  expect(await pressBack()).toBe("left to the shell");
});
