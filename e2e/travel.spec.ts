import { sensorSeries, writePlain } from "../src/data/import/testing/writers";
import { expect, test } from "./support/fixtures";
import { openOn, seedPatient } from "./support/headaches";
import { day } from "./support/Phone";
import { measuredDays } from "./support/weeks";

const NEW_YORK = "America/New_York";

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

test("a time after midnight belongs to the night that was meant", async ({ phone }) => {
  await phone.startTest();
  await phone.setClock(`${day(1)}T23:58`);
  await phone.fillMeal(["Toast"]);
  await phone.setClock(`${day(2)}T00:05`);
  await phone.fill("Time of first bite", "00:05");
  await phone.closeSheet("Save");

  await phone.setClock(`${day(4)}T09:00`);
  await phone.logMeal(["Curry"], `${day(3)}T23:00`);
  await phone.goTo("Diary");
  await phone.tap("Previous day");
  await expect(phone.text("Curry")).toBeVisible();
  await phone.openSheet("Add reading");
  await phone.fill("Glucose", "120");
  await phone.fill("Time", "00:10");
  await phone.closeSheet("Save");

  const { meals, readings } = await phone.exportedData();
  expect([meals[0].eatenAt, readings[0].takenAt]).toEqual([`${day(1)}T23:05:00.000Z`, `${day(3)}T23:10:00.000Z`]);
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
