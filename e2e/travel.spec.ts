import { sensorSeries, writePlain } from "../src/data/glucose/import/testing/writers";
import { expect, test } from "./support/fixtures";
import { openOn, seedPatient } from "./support/headaches";
import { day } from "./support/Phone";
import { measuredDays } from "./support/weeks";

const NEW_YORK = "America/New_York";

/** Leaves the date to the form. */
async function logAt(phone, food, time) {
  await phone.fillMeal([food]);
  await phone.fill("Time of first bite", time);
  await phone.closeSheet("Save");
}

/** In UTC, by each meal's first food and each reading's value. */
async function timesOf(phone) {
  const { meals, readings } = await phone.exportedData();
  return Object.fromEntries([
    ...meals.map(({ items, eatenAt }) => [items[0].name, eatenAt.slice(0, 16)]),
    ...readings.map(({ valueMgdl, takenAt }) => [valueMgdl, takenAt.slice(0, 16)]),
  ]);
}

test("a dinner in New York keeps its day and time in Berlin, and so do its readings", async ({
  anotherPhone,
  phone,
}) => {
  const abroad = await anotherPhone(NEW_YORK);
  const email = await abroad.startTest();
  await abroad.setClock(`${day(5)}T19:00`);
  await abroad.logMeal(["Chowder"]);
  await abroad.goTo("Glucose");
  await abroad.addReading("93");
  await abroad.setClock(`${day(5)}T22:00`);
  await abroad.importFile(writePlain(sensorSeries(Date.parse(`${day(6)}T00:15Z`), 8), { zone: NEW_YORK }));
  await abroad.syncNow();

  await phone.setClock(`${day(6)}T15:00`);
  await phone.signIn(email);
  await phone.goTo("Diary");
  await expect(phone.text("No meals on this day")).toBeVisible();
  await phone.tap("Previous day");
  await expect(phone.text("19:00 · Dinner")).toBeVisible();
  await expect(phone.text("8 imported readings")).toBeVisible();
  await phone.addReading("99", `${day(5)}T18:45`);
  await phone.openSheet(/Chowder/);
  await phone.fill("Time of first bite", "19:10");
  await phone.closeSheet("Save");

  const { meals, readings } = await phone.exportedData();
  expect(meals).toMatchObject([{ eatenAt: `${day(6)}T00:10:00.000Z`, zone: NEW_YORK }]);
  expect(readings[0]).toMatchObject({ takenAt: `${day(5)}T23:45:00.000Z`, valueMgdl: 99 });
  expect(String(await phone.download("Export for a spreadsheet (CSV)"))).toContain(`${day(5)}T19:10:00-05:00,Meal`);
});

test("day 1's breakfast stays in the test after a flight west", async ({ phone, anotherPhone }) => {
  const email = await phone.startTest();
  await phone.setClock(`${day(1)}T10:00`);
  await phone.logMeal(["Muesli"], `${day(1)}T07:00`);
  await phone.goTo("Glucose");
  await phone.importFile(writePlain(sensorSeries(Date.parse(`${day(1)}T05:45Z`), 12), { zone: phone.zone }));
  await phone.syncNow();

  const west = await anotherPhone("America/Los_Angeles");
  await west.setClock(`${day(2)}T09:00`);
  await west.signIn(email);
  await expect(west.text("1 meal rated")).toBeVisible();
});

test("the page decides the day, and from Home a time is the last such time", async ({ phone }) => {
  await phone.startTest();
  await phone.setClock(`${day(1)}T23:58`);
  await phone.fillMeal(["Toast"]);
  await phone.setClock(`${day(2)}T00:30`);
  await phone.fill("Time of first bite", "00:30");
  await phone.closeSheet("Save");
  await logAt(phone, "Soup", "19:30");

  await phone.setClock(`${day(3)}T09:00`);
  await phone.goTo("Diary");
  await phone.tap("Previous day");
  await expect(phone.text("Toast")).toBeVisible();
  await logAt(phone, "Curry", "22:00");
  await phone.openSheet(/Curry/);
  await phone.fill("Time of first bite", "23:00");
  await phone.closeSheet("Save");
  await phone.openSheet(/Toast/);
  await phone.fill("Time of first bite", "07:00");
  await phone.closeSheet("Save");
  // This one may belong to the curry, so the form asks.
  await phone.openSheet("Add reading");
  await phone.fill("Glucose", "120");
  await phone.fill("Time", "00:10");
  await phone.tap("Save");
  await phone.answer("Wed 3 Mar");
  await expect(phone.sheet).toHaveCount(0);
  await expect(phone.text("Reading saved.")).toBeVisible();

  expect(await timesOf(phone)).toEqual({
    Soup: `${day(1)}T18:30`,
    Toast: `${day(2)}T06:00`,
    Curry: `${day(2)}T22:00`,
    120: `${day(2)}T23:10`,
  });
});

test("an untouched form keeps up with the clock, until something is entered", async ({ phone }) => {
  await phone.startTest();
  await phone.openSheet("Log meal");
  await phone.setClock(`${day(2)}T19:00`);
  await expect(phone.sheet.getByLabel("Time of first bite")).toHaveValue("19:00");
  await phone.closeSheet("Close");
  await phone.goTo("Diary");
  await phone.openSheet("Log meal");
  await phone.setClock(`${day(4)}T12:30`);
  await phone.fill("Food or drink", "Soup");
  await expect(phone.text("Add another food")).toBeVisible();
  await phone.setClock(`${day(4)}T12:50`);
  await phone.closeSheet("Save");
  await expect(phone.text("12:30 · Lunch")).toBeVisible();
  await phone.openSheet("Add reading");
  await phone.setClock(`${day(4)}T13:00`);
  await phone.fill("Glucose", "120");
  await phone.closeSheet("Save");
  expect(await timesOf(phone)).toEqual({ Soup: `${day(4)}T11:30`, 120: `${day(4)}T12:00` });
});

test("a day of travel shows the zone, and asks for it where the diary does not tell", async ({
  phone,
  anotherPhone,
}) => {
  const email = await phone.startTest();
  await phone.setClock(`${day(5)}T08:00`);
  await phone.fillMeal(["Muesli"]);
  await expect(phone.text("Local time in")).toHaveCount(0);
  await phone.closeSheet("Save");
  await phone.syncNow();

  const abroad = await anotherPhone(NEW_YORK);
  await abroad.setClock(`${day(6)}T00:30`);
  await abroad.signIn(email);
  await abroad.goTo("Diary");
  await abroad.tap("Previous day");
  await expect(abroad.text("Muesli")).toBeVisible();
  await abroad.fillMeal(["Chowder"]);
  await abroad.fill("Time of first bite", "19:00");
  await expect(abroad.sheet.getByRole("radio", { name: "New York" })).toBeChecked();
  await abroad.closeSheet("Save");
  await abroad.fillMeal(["Sandwich"]);
  await abroad.fill("Time of first bite", "13:00");
  await abroad.tap("Save");
  await expect(abroad.text("Choose where you were")).toBeVisible();
  await abroad.choose("Local time in", "Berlin");
  await abroad.closeSheet("Save");
  expect(await timesOf(abroad)).toMatchObject({ Chowder: `${day(6)}T00:00`, Sandwich: `${day(5)}T12:00` });
});

test("the morning in Tokyo can be opened and corrected the evening before in Honolulu", async ({ anotherPhone }) => {
  const east = await anotherPhone("Asia/Tokyo");
  const email = await east.startTest();
  await east.setClock(`${day(5)}T07:00`);
  await east.logMeal(["Rice"]);
  await east.syncNow();

  const west = await anotherPhone("Pacific/Honolulu");
  await west.setClock(`${day(4)}T21:00`);
  await west.signIn(email);
  await west.goTo("Diary");
  await west.tap("Next day");
  await west.openSheet(/Rice/);
  await west.fill("Time of first bite", "07:10");
  await west.closeSheet("Save");
  await west.addReading("95", `${day(5)}T07:05`);
  await expect(west.page.getByRole("button", { name: "Next day" })).toBeDisabled();
  expect(await timesOf(west)).toEqual({ Rice: `${day(4)}T22:10`, 95: `${day(4)}T22:05` });
});

test("a late main meal is no snack, and a meal that was logged in parts is repeated whole", async ({ phone }) => {
  await phone.startTest();
  await phone.logMeal(["Muesli"]);
  await phone.setClock(`${day(1)}T07:10`);
  await phone.logMeal(["Banana"]);
  await phone.setClock(`${day(1)}T21:35`);
  await phone.logMeal(["Curry"]);
  await phone.setClock(`${day(1)}T23:00`);
  await phone.logMeal(["Melatonin"]);

  await phone.setClock(`${day(2)}T10:35`);
  await phone.openSheet("Log meal");
  const earlier = phone.sheet.getByRole("region", { name: "Or repeat" }).getByRole("button");
  await expect(earlier).toHaveText(["Muesli, Banana", "Curry", "Melatonin"]);
  await earlier.first().click();
  await phone.closeSheet("Save");
  await phone.goTo("Diary");
  await expect(phone.text("10:35 · Breakfast")).toBeVisible();
  await phone.tap("Previous day");
  await expect(phone.text("21:35 · Dinner")).toBeVisible();
});

test("a meal dated a year back brings a question", async ({ phone }) => {
  await phone.startTest();
  await phone.fillMeal(["Toast"], "2026-03-01T06:00");
  await phone.tap("Save");
  await expect(phone.text("Was this on 1 Mar 2026?")).toBeVisible();
  await phone.answer("Change the date");
  await phone.fill("Date", day(1));
  await phone.closeSheet("Save");
  expect((await phone.exportedData()).meals).toMatchObject([{ eatenAt: `${day(1)}T05:00:00.000Z` }]);
});

test("a history given with the clock in 2031 becomes a running test once the clock is right", async ({ phone }) => {
  await phone.setClock("2031-06-01T09:00");
  await phone.startTest();
  await phone.setClock(`${day(1)}T09:00`);
  await expect.poll(async () => (await phone.exportedData()).testStart.date).toBe(day(1));
  await phone.setClock(`${day(3)}T09:00`);
  await phone.goTo("Home");
  await expect(phone.text("day 3 of 14")).toBeVisible();
});

test("a first report made with the clock in 2031 starts the twelve weeks once the clock is right", async ({
  phone,
  server,
}) => {
  await openOn(phone, await seedPatient(server, 15, measuredDays(1, 14)), 15);
  await phone.setClock("2031-06-01T09:00");
  await phone.makeReport();
  await phone.setClock(`${day(15)}T21:00`);
  await expect.poll(async () => (await phone.exportedData()).programme.start).toBe(day(15));
  await phone.setClock(`${day(23)}T09:00`);
  await phone.goTo("Home");
  await expect(phone.text("Week 2 of 12")).toBeVisible();
});
