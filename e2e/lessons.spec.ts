import { CURVES, enterMeals } from "./support/diaries";
import { expect, test } from "./support/fixtures";
import { openOn, restartedOn, seedPatient } from "./support/headaches";
import { expectScreen, finishLesson, lessonLinks, openAllLessons, openNextLesson } from "./support/lessons";
import { day } from "./support/Phone";

test("a lesson opens offline on its day, explains its quiz, and is done on the other phone too", async ({
  phone,
  page,
  context,
  anotherPhone,
}) => {
  const email = await phone.startTest();
  await openNextLesson(phone, 1);
  await phone.choose(/takeaway night/, "Cook something lighter instead");
  await expect(phone.text(/Not quite\. The answer is “Have the takeaway.*can only describe meals/)).toBeVisible();
  await phone.choose(/similar app/, "A gain of about half a migraine day a month");
  await expect(phone.text(/^Yes\. That was the average gain/)).toBeVisible();
  await phone.tap("Sources");
  await expect(phone.text(/Evers and others/)).toBeVisible();
  await expect(phone.text(/written by an AI model.*No clinician has reviewed/)).toBeVisible();
  await finishLesson(phone);
  await openAllLessons(phone);

  await context.setOffline(true);
  await phone.setClock(`${day(2)}T07:00`);
  await phone.tap("2. Measuring well");
  await expect(page.getByRole("heading", { name: "With a sensor" })).toBeVisible();
  await finishLesson(phone);
  await context.setOffline(false);
  await phone.syncNow();

  const other = await anotherPhone();
  await other.setClock(`${day(3)}T07:00`);
  await other.signIn(email);
  await openNextLesson(other, 3);
});

test("restarting the test locks no lesson again, and later lessons say to wait for its report", async ({
  phone,
  page,
  server,
}) => {
  await openOn(phone, await seedPatient(server, 17, [restartedOn(16)]), 17);
  await openNextLesson(phone, 1);
  await expect(phone.text("once you have your report")).toHaveCount(0);
  await finishLesson(phone);
  await phone.tap("Next: Measuring well");
  await expectScreen(phone, "Lesson 2");
  await expect(phone.text("The most useful reading")).toBeInViewport();
  await openAllLessons(phone);
  await phone.tap("11 more");
  await expect(lessonLinks(phone)).toHaveCount(17);
  await phone.tap("17. Regular meals");
  await expect(phone.text("One thing to do once you have your report")).toBeVisible();

  await page.goto("/home/lessons/pairing-foods");
  await expect(phone.text("This lesson opens tomorrow.")).toBeVisible();
  await expect(phone.text("Mark as done")).toHaveCount(0);
});

test("a lesson draws the patient's own repeated meal, and no rating", async ({ phone, page }) => {
  await phone.startTest();
  const meals = [CURVES.green, CURVES.red].map((curve, index) => ({
    at: `${day(7 + index)}T08:00`,
    foods: ["Porridge"],
    curve,
  }));
  await enterMeals(phone, meals, 9);
  await page.goto("/home/lessons/same-meal-new-curve");
  await expect(page.getByRole("figure")).toHaveText(/7 Mar: Porridge.*Yesterday: Porridge.*your own readings/);
  await expect(page.getByRole("figure")).not.toContainText(/rise/i);
});

test("lessons that could not be fetched say so, and arrive with the connection", async ({ phone, page }) => {
  await page.route("**/api/lessons?*", (route) => route.abort());
  await phone.startTest();
  await phone.tap(/^Lessons/);
  await expect(phone.text("The lessons are not on this phone yet")).toBeVisible();
  await page.route("**/api/lessons?*", (route) => route.continue());
  await page.evaluate(() => dispatchEvent(new Event("online")));
  await expect(phone.text("0 of 28 done")).toBeVisible();
});

test("the sample patient has lessons, some of them done", async ({ phone }) => {
  await phone.tap(/sample patient/);
  await openNextLesson(phone, 9);
  await expect(phone.text("These are your own readings.")).toBeVisible();
  await openAllLessons(phone);
  await expect(phone.text("8 of 28 done")).toBeVisible();
  await phone.tap("Back");
  await expectScreen(phone, "Home");
});
