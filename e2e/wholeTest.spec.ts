import { writeLibreView } from "../src/data/glucose/import/testing/writers";
import { generateDiary } from "../src/data/sample/generateDiary";
import { addDays, wallClock } from "../src/data/time/calendar";
import { EIGHT_MEALS, enterMeals, fileFor } from "./support/diaries";
import { expect, test } from "./support/fixtures";
import { day } from "./support/Phone";

const nextStep = (page) => page.getByRole("region", { name: "Next step" }).getByRole("heading");

test("14 days with a sensor, across the change to summer time", async ({ phone, page }) => {
  const start = "2027-03-20";
  const { meals, samples } = generateDiary(start, addDays(start, 13), phone.zone);
  const lunches = meals.filter(({ type }) => type === "lunch");
  await phone.setClock(`${start}T07:00`);
  await phone.startTest();
  await phone.tap("I wear a sensor");

  for (const [index, { eatenAt, items }] of lunches.entries()) {
    await phone.setClock(`${addDays(start, index)}T00:10`);
    await expect(phone.text(`day ${index + 1} of 14`)).toBeVisible();
    await phone.setClock(wallClock(Date.parse(eatenAt), phone.zone));
    await phone.logMeal(items.map(({ name }) => name));
    await expect(nextStep(page)).toHaveText(
      index % 13 === 0 ? /^Wait until \d\d:\d\d to eat again$/ : "Try a first import",
    );
  }

  await phone.setClock("2027-04-02T23:59");
  await expect(phone.text("14 waiting for readings")).toBeVisible();
  await expect(nextStep(page)).toHaveText("Import your sensor's file");
  await phone.importFile(writeLibreView(samples, { zone: phone.zone }));
  await expect(phone.text("14 meals rated")).toBeVisible();
  await phone.tap("Go to your report");
  await phone.tap("Finish and make my report");
  await expect(phone.text("Glucose test, 20 Mar to 2 Apr 2027")).toBeVisible();
  await expect(phone.text("No days answered")).toBeVisible();
  await phone.tap("My diet");
  await phone.tap(/^Your steady meals/);
  await phone.tap(/^Lentil soup Small rise 3 times/);
  await phone.tap("The meals behind this");
  await expect(page.getByRole("article")).toHaveCount(3);
});

test("after day 14 with too few meals, Home asks for the file, then for meals, and a restart can be undone", async ({
  phone,
  page,
}) => {
  await phone.startTest();
  await phone.tap("I wear a sensor");
  await phone.setClock(`${day(17)}T10:00`);
  await phone.logMeal(["Eggs"], EIGHT_MEALS[0].at);
  await expect(phone.text("Time for your report")).toBeVisible();
  await expect(phone.text(/day \d+ of 14/)).toHaveCount(0);
  await expect(nextStep(page)).toHaveText("Import your sensor's file");
  await phone.importFile(fileFor(EIGHT_MEALS, phone.zone));
  await expect(nextStep(page)).toHaveText("Log 5 more meals with readings");

  await phone.goTo("Report");
  await phone.tap(/^Start the test again/);
  await phone.answer("Start today");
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
  await phone.tap(/^Start the test again/);
  await phone.answer("Start today");

  await phone.goTo("Diary");
  await phone.fill("Day", day(5));
  await expect(phone.text("Medium rise")).toBeVisible();
  await phone.openSheet(/żurek/);
  await phone.fill("Food or drink", "Goulash");
  await phone.fill("Time of first bite", "15:00");
  await phone.closeSheet("Save");
  await expect(page.getByRole("button", { name: /Goulash/ })).toHaveAccessibleName(/Not rated/);

  await phone.goTo("Report");
  await phone.tap(/^1 Mar to 14 Mar 2027/);
  await phone.tap("All meals, smallest rise first");
  await expect(page.getByRole("article").filter({ hasText: "żurek" })).toContainText("iAUC 3000");
});
