import { expect, test } from "./support/fixtures";
import { record } from "./support/headaches";
import { day } from "./support/Phone";
import { nextStep, withFirstReport } from "./support/weeks";

test("weeks of waiting for a sensor are no days of the test", async ({ phone }) => {
  await phone.startTest();
  await phone.tap("I have nothing yet");
  await expect(nextStep(phone)).toHaveText("Get a sensor or a meter");
  await phone.setClock(`${day(21)}T09:00`);
  await phone.goTo("Report");
  await expect(phone.text("14 more days")).toBeVisible();
  await expect(phone.text(/✓|Start the test again/)).toHaveCount(0);
  await phone.goTo("Glucose");
  await expect(phone.text("once you have a sensor or a meter")).toBeVisible();
});

test("after the test, nothing asks for readings or says to eat as usual", async ({ phone, server }) => {
  await withFirstReport(phone, server, [record("measuring", "measuring", { device: "sensor" })]);
  await phone.setClock(`${day(20)}T20:00`);
  await phone.goTo("Home");
  await expect(phone.text("Lesson 3")).toBeVisible();
  await phone.logMeal(["Pasta"], `${day(20)}T12:00`);
  await phone.logMeal(["Rice"], `${day(20)}T17:00`);
  await phone.fillMeal(["Toast"], `${day(20)}T13:00`);
  await expect(phone.text(/^(Probably|Hard to tell)/)).toBeVisible();
  await expect(phone.text("neither can be rated")).toHaveCount(0);
  await phone.closeSheet("Save");
  await phone.goTo("Diary");
  await expect(phone.text("Toast")).toBeVisible();
  await expect(phone.text(/Waiting for readings|Not rated/)).toHaveCount(0);
});

test("the Diary words a rise, and the meal itself has the figure and no forecast", async ({ phone, page, server }) => {
  await withFirstReport(phone, server);
  await phone.goTo("Diary");
  await phone.fill("Day", day(3));
  const rated = page.getByRole("button", { name: /rise Up by \d+ mg\/dL/ }).first();
  await expect(rated).not.toContainText("iAUC");
  await rated.click();
  await expect(phone.sheet.getByRole("region", { name: "What was measured" })).toContainText(/iAUC \d+ mg\/dL·min/);
  await expect(phone.text("Forecast")).toHaveCount(0);
});

test("a usual meal is offered for a repeat before later ones that were eaten once", async ({ phone, server }) => {
  const dinner = (name, number) =>
    record("meal", `dinner-${number}`, {
      eatenAt: `${day(number)}T18:00:00.000Z`,
      type: "dinner",
      items: [{ name, portion: null }],
    });
  const usual = [16, 17, 18, 19, 20, 21].map((number) => dinner("Lentil dal", number));
  const once = ["Eggnog", "Fondue", "Paella", "Sushi"].map((name, index) => dinner(name, 22 + index));
  await withFirstReport(phone, server, [...usual, ...once]);
  await phone.setClock(`${day(26)}T19:00`);
  await phone.goTo("Home");
  await phone.openSheet("Log meal");
  await phone.tap("Lentil dal");
  await phone.closeSheet("Save");
  await phone.goTo("Diary");
  await expect(phone.text("Lentil dal")).toBeVisible();
});

test("advice that was left open rests during a new test, and is back when that is undone", async ({
  phone,
  server,
}) => {
  await withFirstReport(phone, server);
  await phone.setClock(`${day(30)}T09:00`);
  await phone.goTo("Diet", "My diet");
  await expect(phone.text("Eat to appetite")).toBeVisible();
  await phone.goTo("Report");
  await phone.tap(/^Start the test again/);
  await expect(phone.text("My diet, forecasts and weekly changes rest")).toBeVisible();
  await phone.answer("Start today");
  await expect(phone.page.getByRole("tab").nth(2)).toHaveAccessibleName("Glucose");
  await phone.page.goto("/diet");
  await expect(phone.text("My diet rests during your test")).toBeVisible();

  await phone.goTo("Report");
  await phone.tap("Undo the restart");
  await phone.answer("Undo restart");
  await phone.goTo("Diet", "My diet");
  await expect(phone.text("Eat to appetite")).toBeVisible();
});
