import Papa from "papaparse";
import { sensorSeries, writeClarity, writePlain } from "../src/data/glucose/import/testing/writers";
import { EIGHT_MEALS, fileFor } from "./support/diaries";
import { expect, test } from "./support/fixtures";
import { day } from "./support/Phone";

test.beforeEach(({ phone }) => phone.startTest());

test("a migraine day takes two taps, none takes one, and both survive a reload", async ({ phone, page }) => {
  await phone.openSheet("Migraine today");
  await phone.tap("7");
  await phone.closeSheet("Close");
  await phone.setClock(`${day(2)}T09:00`);
  await expect(phone.text("Did the migraine go on after midnight?")).toBeVisible();
  await phone.tap("No");
  await phone.tap("No headache");
  await expect(page.getByRole("button", { name: "Migraine today", exact: true })).toHaveCount(0);
  await page.reload();
  await phone.goTo("Diary");
  await phone.tap("Previous day");
  await phone.openSheet(/intensity 7 of 10/);
  await phone.fill("Note (optional)", "<b>Woke</b> with it");
  await phone.closeSheet("Done");
  await expect(phone.text("<b>Woke</b> with it")).toBeVisible();
  expect((await phone.exportedData()).migraineDays.map(({ intensity }) => intensity)).toEqual([7, null]);
});

test("an earlier meal is repeated in three taps, with the type that fits the clock", async ({ phone }) => {
  await phone.logMeal(["Rice", "Beans"]);
  await phone.setClock(`${day(1)}T19:00`);
  await phone.openSheet("Log meal");
  await phone.tap("Rice, Beans");
  await phone.closeSheet("Save");
  await phone.goTo("Diary");
  await expect(phone.text(/07:00 · Breakfast.*Rice, Beans/)).toBeVisible();
  await expect(phone.text(/19:00 · Dinner.*Rice, Beans/)).toBeVisible();
});

test("food within 30 minutes joins the last meal, and earlier foods are suggested", async ({ phone }) => {
  await phone.logMeal(["Greek yogurt"]);
  await phone.setClock(`${day(1)}T07:30`);
  await phone.fillMeal(["yog"]);
  await phone.tap("Greek yogurt");
  await phone.fill("Portion", "a second pot");
  await phone.closeSheet("Save");
  await phone.goTo("Diary");
  await expect(phone.text("Greek yogurt (a second pot)")).toBeVisible();
  await expect(phone.text("Part of your breakfast of 07:00")).toBeVisible();
  await expect(phone.text("Its two hours run until 09:00")).toBeVisible();
});

test("a meal in the future or without food gets its message at the field", async ({ phone, page }) => {
  await phone.fillMeal([], `${day(1)}T18:00`);
  await phone.tap("Save");
  await expect(page.getByLabel("Time of first bite")).toHaveAccessibleDescription(/in the future/);
  await expect(page.getByLabel("Food or drink")).toHaveAccessibleDescription(/at least one food/);
});

test("a save that fails is shown, and keeps what was typed", async ({ phone, page }) => {
  await phone.fillMeal(["Soup"]);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...values) {
      if (this.name !== "outbox") return put.apply(this, values);
      IDBObjectStore.prototype.put = put;
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await phone.tap("Save");
  await expect(page.getByRole("alert")).toContainText("out of space");
  await phone.closeSheet("Save");
  expect((await phone.exportedData()).meals.map(({ items }) => items[0].name)).toEqual(["Soup"]);
});

test("a sensor's day folds into one row, and a reading edited or deleted stays so", async ({ phone }) => {
  await phone.setClock(`${day(3)}T08:00`);
  const file = writeClarity(sensorSeries(Date.parse(`${day(1)}T23:00Z`), 288, 5), { zone: phone.zone });
  await phone.goTo("Glucose");
  await phone.importFile(file);
  await phone.tap("Go to the readings of Tue 2 Mar");
  await expect(
    phone.page.getByRole("img", { name: "Glucose chart: 288 readings, from 80 to 130 mg/dL" }),
  ).toBeVisible();
  await phone.tap(/^288 imported readings/);
  await phone.openSheet(/^00:00/);
  await phone.fill("Glucose", "50");
  await phone.closeSheet("Save");
  await phone.openSheet(/^00:05/);
  await phone.closeSheet("Delete reading");
  await expect(phone.text("286 imported readings")).toBeVisible();

  await phone.pickFile(file);
  await expect(phone.fact("New readings")).toHaveText("0");
  await expect(phone.fact("Left out, as you deleted them")).toHaveText("2");
  await phone.closeSheet("Done");
  await phone.goTo("Home");
  await expect(phone.text("once. That was on 2 Mar 2027 at 00:00: 50 mg/dL.")).toBeVisible();
});

test("an import in the wrong zone is undone and made again", async ({ phone, page }) => {
  await phone.setClock(`${day(2)}T07:00`);
  await phone.logMeal(["Eggs"], EIGHT_MEALS[0].at);
  await phone.goTo("Glucose");
  const file = fileFor(EIGHT_MEALS.slice(0, 1), phone.zone);
  await phone.pickFile(file);
  await expect(phone.fact("Meals that can now be rated")).toHaveText("1");
  await page.getByLabel("Time zone of the file").selectOption("America/New_York");
  await expect(phone.text("These readings cover none of your meals")).toBeVisible();
  await phone.closeSheet("Import 5 readings");

  for (let round = 0; round < 2; round++) {
    await phone.tap(/^Undo the import/);
    await phone.answer("Undo import");
    await expect(phone.text("5 readings removed")).toBeVisible();
    await phone.importFile(file);
  }
  await phone.goTo("Home");
  await expect(phone.text("1 meal rated")).toBeVisible();
  expect((await phone.exportedData()).readings).toHaveLength(5);
});

test("the preview asks what the file leaves open, and lists skipped and future rows", async ({ phone }) => {
  await phone.goTo("Glucose");
  const text =
    "\ufeffDate;Glucose\n03/04/2027 08:00;5,5\n03/04/2027 08:15;99,0\n03/04/2027 08:30;6,1\n03/04/2027 08:45;6\n";
  await phone.pickFile(Buffer.from(text, "utf16le"));
  await phone.tap(/^mmol\/L/);
  await expect(phone.text("4 Mar 2027")).toBeVisible();
  await phone.tap(/^3 Apr 2027/);
  await expect(phone.fact("New readings")).toHaveText("0");
  await expect(phone.text(/Line 3: .*99,0/)).toBeVisible();
  await expect(phone.text("3 readings lie in the future")).toBeVisible();
  await phone.closeSheet("Close");
  expect((await phone.exportedData()).readings).toEqual([]);
});

test("a PDF or a damaged workbook is refused with its cause", async ({ phone, page }) => {
  await phone.goTo("Glucose");
  await phone.pickFile("%PDF-1.7");
  await expect(page.getByRole("alert")).toContainText("This is a PDF");
  await phone.pickFile("PK\u0003\u0004\u0014\u0000[Content_Types].xml", "Pick another file");
  await expect(page.getByRole("alert")).toContainText(/damaged/);
});

test("a long import shows its progress and reaches the server in pages", async ({ phone, page }) => {
  await phone.goTo("Glucose");
  await phone.pickFile(writePlain(sensorSeries(Date.parse("2026-11-01T00:00Z"), 30_000, 5), { zone: phone.zone }));
  await phone.tap("Import 30,000 readings");
  await expect(page.getByRole("progressbar", { name: "Saving…" })).toBeVisible();
  await expect(phone.sheet).toHaveCount(0, { timeout: 60_000 });
  await expect(phone.text(/\d pending/)).toHaveCount(0, { timeout: 90_000 });
  expect((await phone.exportedData()).readings).toHaveLength(30_000);
});

test("the CSV export keeps formulas as text", async ({ phone }) => {
  await phone.logMeal(["=SUM(A1)", "żurek;@cmd"]);
  await phone.goTo("Glucose");
  await phone.addReading("97");
  await phone.goTo("Settings");
  const { data } = Papa.parse(String(await phone.download("Export for a spreadsheet (CSV)")));
  expect(data).toContainEqual(["2027-03-01T07:00:00+01:00", "Meal", "", "'=SUM(A1), żurek;'@cmd", "Breakfast"]);
  expect(data).toContainEqual(["2027-03-01T07:00:00+01:00", "Reading", "97", "Typed", ""]);
  expect(data).toContainEqual(["2027-03-01T07:00:00+01:00", "History", "", "Height and weight", "170 cm, 65.5 kg"]);
});

test("a double tap on Save stores one meal", async ({ phone, page }) => {
  for (const [index, delayMs] of [30, 120, 220].entries()) {
    await phone.fillMeal(["Toast"], `${day(1)}T0${2 * index}:00`);
    const { x, y, width, height } = await page.getByRole("button", { name: "Save" }).boundingBox();
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.waitForTimeout(delayMs);
    await page.mouse.click(x + width / 2, y + height / 2);
    await expect(phone.sheet).toHaveCount(0);
    await phone.goTo("Home");
  }
  expect((await phone.exportedData()).meals).toHaveLength(3);
});

test("the browser's Back closes a sheet, after a question if something was typed", async ({ phone, page }) => {
  await phone.goTo("Diary");
  await phone.fillMeal(["Toast"]);
  for (const answer of ["Keep editing", "Discard"]) {
    await expect(page.getByLabel("Food or drink")).toHaveValue("Toast");
    await page.evaluate(() => history.back());
    await phone.answer(answer);
  }
  await expect(phone.sheet).toHaveCount(0);
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(["Diary"]);
  await expect.poll(() => page.evaluate(() => history.state.isSheet)).toBeUndefined();
  await page.goBack();
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(["Home"]);
});

test("foods typed on one line are each recognised, and a chosen type stays when the time changes", async ({
  phone,
}) => {
  await phone.fillMeal(["Rice, milk 1,5% and beans"]);
  await expect(phone.text("Taken as white rice, milk and beans")).toBeVisible();
  await phone.choose("Meal type", "Dinner");
  await phone.fill("Time of first bite", "06:00");
  await phone.closeSheet("Save");
  const [{ type, items }] = (await phone.exportedData()).meals;
  expect([type, ...items.map(({ name }) => name)]).toEqual(["dinner", "Rice, milk 1,5% and beans"]);
});

test("the same file in another zone is not mixed in unasked", async ({ phone, page }) => {
  await phone.setClock(`${day(3)}T08:00`);
  const file = writePlain(sensorSeries(Date.parse(`${day(1)}T00:00Z`), 96), { zone: phone.zone });
  await phone.goTo("Glucose");
  await phone.importFile(file);
  await phone.pickFile(file);
  await page.getByLabel("Time zone of the file").selectOption("Europe/London");
  await expect(phone.text("An earlier import has other readings for this time")).toBeVisible();
  await phone.tap(/^Import \d+ readings/);
  await phone.answer("Cancel");
  await phone.closeSheet("Close");
  expect((await phone.exportedData()).readings).toHaveLength(96);
});
