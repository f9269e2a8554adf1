import { CURVES, EIGHT_MEALS, enterMeals, fileFor, pdfText } from "./support/diaries";
import { expect, test } from "./support/fixtures";
import { finishLesson, lessonLinks, openAllLessons, openNextLesson } from "./support/lessons";
import { day, newAddress } from "./support/Phone";

test("two migraine days a month are not suitable, also after a restart", async ({ phone, page }) => {
  await phone.signIn(newAddress());
  await phone.consent();
  await phone.giveHistory({ migraineDays: "2" });
  await expect(page.getByRole("heading", { name: "Not suitable" })).toBeVisible();
  await expect(page.getByRole("link", { name: "support@example.org" })).toBeVisible();
  await page.goto("/home");
  await expect(page.getByRole("heading", { name: "Not suitable" })).toBeVisible();
  await expect(page.getByRole("tab")).toHaveCount(0);
});

test("five migraine days a month and no exclusion start the test", async ({ phone }) => {
  await phone.signIn(newAddress());
  await phone.consent();
  await phone.giveHistory({ migraineDays: "5" });
  await expect(phone.text("Test phase")).toBeVisible();
  await expect(phone.text("day 1 of 14")).toBeVisible();
});

test("6.0 mmol/L is stored as 108.1 mg/dL and shown as 6.0", async ({ phone, page }) => {
  await phone.startTest();
  await phone.goTo("Settings");
  await phone.choose("Glucose unit", "mmol/L");
  await phone.goTo("Glucose");
  await phone.addReading("6.0");
  await expect(page.getByRole("button", { name: /07:00.*6\.0 mmol\/L/ })).toBeVisible();
  expect((await phone.exportedData()).readings[0].valueMgdl).toBeCloseTo(108.1, 1);
});

test("700 mg/dL is rejected with the range, and stays in the field", async ({ phone, page }) => {
  await phone.startTest();
  await phone.goTo("Glucose");
  await phone.openSheet("Add reading");
  await phone.fill("Glucose", "700");
  await phone.tap("Save");
  await expect(page.getByRole("textbox", { name: "Glucose" })).toHaveAccessibleDescription(/20 to 600 mg\/dL/);
  await expect(page.getByRole("textbox", { name: "Glucose" })).toHaveValue("700");
  await phone.tap("Close");
  await phone.answer("Discard");
  await expect(phone.text("No readings on this day")).toBeVisible();
});

test("90, 120, 110, 100 and 95 mg/dL rate a meal green with an iAUC of 1875", async ({ phone, page }) => {
  await phone.startTest();
  await enterMeals(phone, EIGHT_MEALS.slice(2, 7));
  for (const [index, time] of ["08:00", "08:30", "09:00", "09:30", "10:00"].entries()) {
    await phone.addReading(String(CURVES.green[index]), `${day(10)}T${time}`);
  }
  await phone.goTo("Home");
  await phone.logMeal(["Porridge"], `${day(10)}T08:00`);
  await phone.makeReport();
  const porridge = page
    .getByRole("region", { name: /^All meals/ })
    .getByRole("article")
    .filter({ hasText: "Porridge" });
  await expect(porridge).toContainText("Small rise");
  await expect(porridge).toContainText("iAUC 1875 mg/dL·min");
  await phone.tap("Method");
  await expect(phone.text("small rise (green) below 2000")).toBeVisible();
});

test("two meals 60 minutes apart are both not evaluable, until one is deleted", async ({ phone }) => {
  await phone.startTest();
  await enterMeals(phone, [{ at: `${day(2)}T07:30`, foods: ["Toast"], curve: CURVES.green }], 2);
  await phone.goTo("Diary");
  await expect(phone.text("✓ Rated")).toBeVisible();
  await phone.logMeal(["Apple"], `${day(2)}T08:30`);
  await expect(phone.text(/Not rated\. Another meal is less than two hours away/)).toHaveCount(2);

  await phone.openSheet(/Apple/);
  await phone.closeSheet("Delete meal");
  await expect(phone.text("✓ Rated")).toBeVisible();
});

test("importing a file again adds nothing and reports the duplicates", async ({ phone }) => {
  await phone.startTest();
  await phone.setClock(`${day(14)}T10:00`);
  await phone.goTo("Glucose");
  await phone.importFile(fileFor(EIGHT_MEALS, phone.zone));
  await phone.pickFile(fileFor(EIGHT_MEALS, phone.zone));
  await expect(phone.fact("New readings")).toHaveText("0");
  await expect(phone.fact("Duplicates skipped")).toHaveText("40");
  await phone.closeSheet("Done");
  expect((await phone.exportedData()).readings).toHaveLength(40);
});

test("on day 10 the report says what is missing, and no screen shows a rating", async ({ phone }) => {
  await phone.startTest();
  await enterMeals(phone, EIGHT_MEALS.slice(0, 4), 10);
  await phone.goTo("Report");
  await expect(phone.text("4 more days")).toBeVisible();
  await expect(phone.text("2 more rated meals")).toBeVisible();
  await expect(phone.text(/(Small|Medium|Large) rise|iAUC/)).toHaveCount(0);
  await phone.goTo("Diary");
  await phone.fill("Day", day(3));
  await expect(phone.text("✓ Rated")).toBeVisible();
  await expect(phone.text(/(Small|Medium|Large) rise|iAUC/)).toHaveCount(0);
});

test("on day 15 the share sheet gets a PDF with the ranked meals and the disclaimer", async ({ phone, page }) => {
  await phone.startTest();
  await enterMeals(phone, EIGHT_MEALS);
  await phone.makeReport();

  // Chromium on Linux has no share sheet, so this stands in for it.
  const shared = page.evaluate(
    () =>
      new Promise((resolve) => {
        navigator.canShare = () => true;
        navigator.share = async ({ files: [file] }) =>
          resolve({ name: file.name, type: file.type, bytes: [...new Uint8Array(await file.arrayBuffer())] });
      }),
  );
  await phone.tap("Export PDF");
  const { name, type, bytes } = await shared;
  expect([name, type]).toEqual(["migraine-report-2027-03-15.pdf", "application/pdf"]);
  const text = await pdfText(bytes);
  expect(text).toMatch(/Eggs, Spinach.*1875.*борщ.*Salmon.*żurek.*3000.*Cornflakes.*5100/);
  expect(text).toContain("This app makes no diagnosis and does not replace a doctor's advice.");
});

test("a meal logged offline is pending until the connection returns", async ({ phone, context, anotherPhone }) => {
  const email = await phone.startTest();
  await phone.syncNow();
  await phone.goTo("Diary");
  await phone.openSheet("Log meal");
  await context.setOffline(true);
  await phone.fill("Food or drink", "Oats");
  await phone.closeSheet("Save");
  await expect(phone.text(/^Pending$/)).toBeVisible();
  await expect(phone.text("1 pending")).toBeVisible();

  await context.setOffline(false);
  await expect(phone.text(/pending/i)).toHaveCount(0);
  const other = await anotherPhone();
  await other.signIn(email);
  await other.goTo("Diary");
  await expect(other.text("Oats")).toBeVisible();
});

test("with lesson 1 done today, lesson 2 stays locked until the next day", async ({ phone }) => {
  await phone.startTest();
  await openNextLesson(phone, 1);
  await finishLesson(phone);
  await openAllLessons(phone);
  await phone.setClock(`${day(1)}T23:59`);
  await expect(phone.text(/2\. Measuring well\s*Opens tomorrow/)).toBeVisible();
  await expect(lessonLinks(phone)).toHaveCount(1);

  await phone.setClock(`${day(2)}T00:00`);
  await expect(lessonLinks(phone)).toHaveCount(2);
  await phone.tap("2. Measuring well");
  await expect(phone.text("The most useful reading")).toBeVisible();
});

test("deleting the account returns to Welcome and leaves nothing behind", async ({ phone, page, server }) => {
  const email = await phone.startTest();
  await phone.logMeal([`Soup of ${email}`]);
  await phone.syncNow();
  expect(JSON.stringify(await server.backup())).toContain(`Soup of ${email}`);

  await phone.tap("Delete account");
  await phone.answer("Delete everything");
  await expect(page.getByLabel("E-mail address")).toBeVisible();
  await expect.poll(() => phone.databaseNames()).toEqual([]);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(["server"]);
  expect(JSON.stringify(await server.backup())).not.toContain(email);
});
