import { writeLibreView } from "../src/data/import/testing/writers";
import { generateDiary } from "../src/data/sample/generateDiary";
import { addDays, wallClock } from "../src/data/time/calendar";
import { EIGHT_MEALS, enterMeals, fileFor, pdfText } from "./support/diaries";
import { expect, test } from "./support/fixtures";
import { day } from "./support/Phone";

const nextStep = (page) => page.getByRole("region", { name: "Next step" }).getByRole("heading");

test("14 days with a sensor, across the change to summer time", async ({ phone, page }) => {
  const start = "2027-03-20";
  const { meals, samples } = generateDiary(start, addDays(start, 13), phone.zone);
  const lunches = meals.filter(({ type }) => type === "lunch");
  await phone.setClock(`${start}T07:00`);
  await phone.startTest();

  for (const [index, { eatenAt, items }] of lunches.entries()) {
    await phone.setClock(`${addDays(start, index)}T00:10`);
    await expect(phone.text(`day ${index + 1} of 14`)).toBeVisible();
    await phone.setClock(wallClock(Date.parse(eatenAt), phone.zone));
    await phone.logMeal(items.map(({ name }) => name));
    await expect(nextStep(page)).toHaveText(/^Wait until \d\d:\d\d to eat again$/);
  }

  await phone.setClock("2027-04-02T23:59");
  await expect(phone.text("14 waiting for readings")).toBeVisible();
  await expect(nextStep(page)).toHaveText("Import your sensor's file");
  await phone.importFile(writeLibreView(samples, { zone: phone.zone }));
  await expect(phone.text("14 meals evaluated")).toBeVisible();
  await phone.tap("Go to your report");
  await phone.tap("Finish and make my report");
  await expect(phone.text("Glucose test, 20 Mar to 2 Apr 2027")).toBeVisible();
  await expect(phone.text("No days answered")).toBeVisible();
  await phone.tap("My diet");
  await phone.tap(/^(Lunch|Dinner) Lentil soup Small rise 3 times/);
  await expect(page.getByRole("region", { name: "The meals behind this" }).getByRole("article")).toHaveCount(3);
});

test("a test with finger pricks in mmol/L, led by Home", async ({ phone, page }) => {
  await phone.startTest();
  await phone.goTo("Settings");
  await phone.choose("Glucose unit", "mmol/L");
  await phone.goTo("Home");

  for (const number of [1, 3, 5, 8, 11, 14]) {
    await phone.setClock(`${day(number)}T08:00`);
    await phone.logMeal(["Porridge"]);
    await phone.setClock(`${day(number)}T08:02`);
    await phone.openSheet("Add reading from before the meal");
    await phone.fill("Glucose", "5");
    await phone.closeSheet("Save");
    for (const [time, value] of Object.entries({ "08:20": "6,0", "08:45": "6.5", "09:10": "6", "09:35": "5,5" })) {
      await expect(nextStep(page)).toHaveText(`Measure at ${time}`);
      await phone.setClock(`${day(number)}T${time}`);
      await phone.addReading(value);
    }
  }

  await phone.setClock(`${day(14)}T10:01`);
  await expect(nextStep(page)).toHaveText("Finish your test");
  await phone.makeReport();
  // 10 + 31.25 + 31.25 + 18.75 + 12.5, stored in whole mg/dL·min.
  await expect(phone.text("iAUC 103.74 mmol/L·min").first()).toBeVisible();
  expect(await pdfText(await phone.download("Export PDF"))).toContain("Small rise in 6 of 6 meals");
});

test("after day 14 with too few meals, Home asks for the file, then for meals, and a restart can be undone", async ({
  phone,
  page,
}) => {
  await phone.startTest();
  await phone.setClock(`${day(17)}T10:00`);
  await phone.logMeal(["Eggs"], EIGHT_MEALS[0].at);
  await expect(phone.text("Evaluation phase")).toBeVisible();
  await expect(phone.text(/day \d+ of 14/)).toHaveCount(0);
  await expect(nextStep(page)).toHaveText("Import your sensor's file");
  await phone.importFile(fileFor(EIGHT_MEALS, phone.zone));
  await expect(nextStep(page)).toHaveText("Log 5 more meals with readings");

  await phone.goTo("Report");
  await phone.tap(/^Restart the test/);
  await phone.answer("Restart");
  await expect(phone.text("13 more days")).toBeVisible();
  await phone.tap("Undo the restart");
  await phone.answer("Undo restart");
  await expect(phone.text("You have 1 of 6")).toBeVisible();
});

test("a report keeps its copy through edits and a restart, and earlier meals keep their colours", async ({
  phone,
  page,
}) => {
  await phone.startTest();
  await enterMeals(phone, EIGHT_MEALS);
  await phone.makeReport();
  await phone.tap(/^Restart the test/);
  await phone.answer("Restart");

  await phone.goTo("Diary");
  await phone.fill("Day", day(5));
  await expect(phone.text("Medium rise")).toBeVisible();
  await phone.openSheet(/żurek/);
  await phone.fill("Food or drink", "Goulash");
  await phone.fill("Time of first bite", "15:00");
  await phone.closeSheet("Save");
  await expect(page.getByRole("button", { name: /Goulash/ })).toHaveAccessibleName(/Not evaluable/);

  await phone.goTo("Report");
  await phone.tap(/^1 Mar to 14 Mar 2027/);
  await expect(page.getByRole("article").filter({ hasText: "żurek" })).toContainText("iAUC 3000");
});

test("after a missed finger prick, Home says so and still offers Log meal", async ({ phone, page }) => {
  await phone.startTest();
  await phone.logMeal(["Porridge"]);
  await phone.openSheet("Add reading from before the meal");
  await phone.fill("Glucose", "90");
  await phone.closeSheet("Save");
  await phone.setClock(`${day(1)}T07:40`);
  await expect(nextStep(page)).toHaveText("Wait until 09:00 to eat again");
  await expect(phone.text("A finger prick is missing")).toBeVisible();
  await expect(page.getByRole("button", { name: "Log meal" })).toBeVisible();
});
