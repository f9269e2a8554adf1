import { CURVES, enterMeals, fileFor, pdfText, type TestMeal } from "./support/diaries";
import { expect, test } from "./support/fixtures";
import { day } from "./support/Phone";

const twice = (firstDay: number, time: string, foods: string[], curve: number[]): TestMeal[] =>
  [0, 1].map((later) => ({ at: `${day(firstDay + later)}T${time}`, foods, curve }));

const MEALS = [
  ...twice(1, "08:00", ["Omelette", "Bacon"], CURVES.green),
  ...twice(3, "08:00", ["Cornflakes", "Propranalol"], CURVES.red),
  ...twice(1, "19:00", ["Salmon"], CURVES.green),
  ...twice(3, "19:00", ["White rice", "Tofu"], CURVES.red),
];

const region = (page, name: string) => page.getByRole("region", { name, exact: true });

test("My diet opens its evidence, keeps marks, and follows a later allergy into the report and its files", async ({
  phone,
  page,
}) => {
  await phone.startTest();
  await enterMeals(phone, MEALS);
  await phone.makeReport();
  await phone.tap("My diet");
  await phone.tap("Your steady meals (2)");
  await expect(page.getByRole("link", { name: /^Omelette and bacon Small rise twice/ })).toBeVisible();
  await expect(phone.text(/propran/i)).toHaveCount(0);

  await phone.tap(/^Salmon instead of white rice and tofu/);
  await expect(page.getByRole("figure").locator("polyline")).toHaveCount(4);
  await phone.tap("Mark as tried");
  await expect(page.getByRole("button", { name: "Tried", exact: true })).toBeVisible();
  await phone.tap("Back");
  await phone.tap(/^Cornflakes Large rise in 2 of 2/);
  await phone.tap("Dismiss");
  await expect(phone.text("Dismissed (1)")).toBeVisible();
  await phone.restart();
  await expect(region(page, "Swaps").getByRole("link", { name: /^Salmon instead of .* Tried/ })).toBeVisible();
  await expect(region(page, "Foods to limit").getByRole("link")).toHaveAccessibleName(/^White rice Large/);

  await phone.tap("Your steady meals (2)");
  await phone.tap(/^Omelette and bacon Small rise twice/);
  await phone.tap("Dismiss");
  await expect(phone.text("Dismissed (2)")).toBeVisible();
  await expect(phone.text(/omelette and bacon/i)).toHaveCount(0);
  await phone.goTo("Home");
  await phone.fillMeal(["Cornflakes"], `${day(15)}T08:00`);
  await expect(region(page, "Forecast")).toContainText(/Steep for you so far.*smaller portion of cornflakes/);
  await phone.fill("Food or drink", "Beer");
  await expect(region(page, "Forecast")).toContainText(/No forecast for this one.*Alcohol can hold glucose down/);
  await phone.closeSheet("Save");

  await phone.goTo("Settings");
  await phone.openSheet("Edit history");
  await phone.giveHistory({ allergies: "fish" });
  const csv = String(await phone.download(/CSV/)).split("\r\n");
  expect(csv.filter((line) => /salmon/i.test(line) && !/,(Rated meal|Meal),/.test(line))).toEqual([]);

  await phone.goTo("Diet", "My diet");
  await expect(region(page, "Meal plan")).toContainText("It goes by the diet and allergies");
  await expect(phone.text(/salmon/i)).toHaveCount(0);
  await phone.goTo("Report");
  const pdf = await pdfText(await phone.download("Export it as it is"));
  expect(pdf.slice(0, pdf.indexOf("All meals, smallest"))).not.toMatch(/salmon|omelette|propran/i);
});

test("a meal that started high is marked and ranked apart, and an unknown name is asked about", async ({
  phone,
  page,
}) => {
  const highStart = CURVES.green.map((valueMgdl) => valueMgdl + 60);
  await phone.startTest();
  await enterMeals(phone, [
    ...MEALS.slice(2),
    ...twice(5, "13:00", ["Stovies", "Peas"], CURVES.green),
    ...twice(13, "13:00", ["Pork chop"], highStart),
  ]);
  await phone.makeReport();
  await expect(phone.text("2 of these started high")).toBeVisible();
  await phone.tap("All meals, smallest rise first");
  await expect(region(page, "Meals that started high").getByText("Small rise, started high")).toHaveCount(2);
  await expect(region(page, "All meals, smallest rise first")).not.toContainText("Pork chop");
  await phone.tap("Back");
  const pdf = await pdfText(await phone.download("Export PDF"));
  expect(pdf.search(/pork chop/i)).toBeGreaterThan(pdf.indexOf("Meals that started high"));

  await phone.tap("My diet");
  await phone.tap("Your steady meals (1)");
  await expect(page.getByRole("link", { name: /pork chop|stovies|^peas/i })).toHaveCount(0);
  await phone.tap(/^You logged “Stovies”/);
  await phone.fill("Search the foods", "steak");
  await phone.tap("Steak");
  await expect(page.getByRole("link", { name: /^Steak and peas Small rise twice/ })).toBeVisible();
  await expect(phone.text(/stovies/i)).toHaveCount(0);

  await phone.goTo("Diary");
  await phone.tap("Previous day");
  await expect(region(page, "Meals")).toContainText("Small rise, started high");
});

test("a forecast comes only after the test, and learns from later readings", async ({ phone, page }) => {
  const forecast = region(page, "Forecast");
  async function type(food: string) {
    await phone.fill("Food or drink", food);
    return forecast;
  }
  await phone.startTest();
  await enterMeals(phone, MEALS);
  await phone.goTo("Home");
  await phone.fillMeal(["Salmon"], `${day(14)}T19:00`);
  await phone.closeSheet("Save");
  await phone.goTo("Diary");
  await phone.fillMeal(["Water"]);
  await expect(phone.text("Too slight to count as a meal")).toBeVisible();
  await type("Salmon");
  await expect(phone.text("Too slight to count as a meal")).toHaveCount(0);
  // Long enough for a forecast to appear, if there were one.
  await page.waitForTimeout(1000);
  await expect(forecast).toHaveCount(0);
  await type("Water");
  await phone.closeSheet("Save");

  await phone.makeReport();
  await phone.goTo("Diary");
  await phone.fillMeal(["Salmon"], `${day(14)}T13:00`);
  await expect(forecast).toContainText(/Probably a small rise.*Measured before: small rise twice.*8 times in 10/);
  await expect(forecast.locator("polyline")).toHaveCount(2);
  await expect(await type("White rice")).toContainText(/large rise.*Have this instead/);
  await expect(await type("Zorblat")).toContainText("The app does not know “Zorblat”");
  await type("Water");
  await phone.closeSheet("Save");

  const later = { at: `${day(16)}T13:00`, foods: ["Zorblat"], curve: CURVES.red };
  await phone.setClock(`${day(17)}T10:00`);
  await phone.logMeal(later.foods, later.at);
  await phone.goToGlucoseAfterTest();
  await phone.importFile(fileFor([later], phone.zone));
  await phone.goTo("Diary");
  await phone.fillMeal(["Zorblat"]);
  await expect(forecast).toContainText("Measured before: large rise once");
});

test("water spoils no meal, a pudding is part of one, and an entry before it moves it only if asked", async ({
  phone,
  page,
}) => {
  await phone.startTest();
  await enterMeals(phone, [{ at: `${day(1)}T12:00`, foods: ["Lentil soup"], curve: CURVES.green }], 2);
  await phone.goTo("Diary");
  await phone.tap("Previous day");
  await phone.logMeal(["Black coffee"], `${day(1)}T11:00`);
  await phone.fillMeal(["Cake"], `${day(1)}T12:25`);
  await expect(phone.text("the two count as one meal")).toBeVisible();
  await phone.closeSheet("Save");
  await phone.fillMeal(["Apple"], `${day(1)}T11:45`);
  await phone.closeSheet("Add it at 12:00");

  const entries = page.getByRole("region", { name: "Meals" });
  await expect(entries.getByRole("button", { name: /^11:00 Black coffee Too slight/ })).toBeVisible();
  await expect(entries.getByRole("button", { name: /Part of your lunch of 12:00/ })).toHaveCount(2);
  await expect(entries.getByRole("button", { name: /^12:00 .*✓/ })).toHaveCount(1);

  await phone.fillMeal(["Crisps"], `${day(1)}T11:58`);
  await expect(phone.text("needs a reading from before then")).toBeVisible();
  await phone.closeSheet("Start the meal at 11:58");
  await expect(entries.getByRole("button", { name: /Part of your lunch of 11:58/ })).toHaveCount(3);
});
