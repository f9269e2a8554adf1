import { sensorSeries, writePlain } from "../src/data/glucose/import/testing/writers";
import { pdfText } from "./support/diaries";
import { expect, test } from "./support/fixtures";
import { day } from "./support/Phone";

const nextStep = (page) => page.getByRole("region", { name: "Next step" }).getByRole("heading");

test.beforeEach(({ phone }) => phone.startTest());

async function haveMeter(phone, strips) {
  await phone.openSheet("I have a finger-prick meter");
  await phone.fill("How many unused strips do you have?", strips);
  await phone.closeSheet("Save");
}

async function startingValue(phone, value) {
  await phone.openSheet("Add reading from before the meal");
  await phone.fill("Glucose", value);
  await phone.closeSheet("Save");
}

const GENTLE = ["5", "6,0", "6.5", "6", "5,5", "5"];
const STEEP = ["5", "8", "9,5", "8,5", "7", "5,5"];

/** Does what Home says, for a meal at a full hour. */
async function measureMeal(phone, date, hour, foods, [first, ...values]) {
  const at = (minute) =>
    `${date}T${String(hour + Math.floor(minute / 60)).padStart(2, "0")}:${String(minute % 60).padStart(2, "0")}`;
  await phone.setClock(at(0));
  await phone.logMeal(foods);
  await startingValue(phone, first);
  await expect(nextStep(phone.page)).toHaveText("Measure in 20 minutes");
  for (const [index, minute] of [20, 45, 70, 95, 120].entries()) {
    await phone.setClock(at(minute));
    await expect(nextStep(phone.page)).toHaveText("Measure now");
    await phone.addReading(values[index]);
    await expect(nextStep(phone.page)).not.toHaveText("Measure now");
  }
}

test("50 strips give a report with advice", async ({ phone, page }) => {
  test.slow();
  await phone.goTo("Settings");
  await phone.choose("Glucose unit", "mmol/L");
  await phone.goTo("Home");
  await haveMeter(phone, "50");
  await expect(nextStep(page)).toHaveText("Measure a usual breakfast");

  const usual = [
    [8, ["Cornflakes", "Milk"], STEEP],
    [19, ["Salmon", "Broccoli"], GENTLE],
    [12, ["White rice", "Chicken curry"], STEEP],
    [8, ["Scrambled eggs", "Avocado"], GENTLE],
  ];
  for (const [index, meal] of usual.entries()) await measureMeal(phone, day(1 + index), ...meal);
  await expect(nextStep(page)).toHaveText("Measure Cornflakes, Milk again");

  await phone.setClock(`${day(5)}T12:00`);
  await phone.fillMeal(["Lasagne"]);
  await expect(phone.text("Your plan needs no strips for this one")).toBeVisible();
  await phone.closeSheet("Save");
  await expect(nextStep(page)).toHaveText("No finger pricks for this meal");
  // The repeats are the same dishes, though they are typed on one line and have a coffee beside them.
  for (const [index, [hour, foods, values]] of usual.entries()) {
    await measureMeal(phone, day(6 + index), hour, [foods.join(" with "), "Black coffee"], values);
  }

  await phone.tap(/^Your test/);
  await expect(phone.text("2 strips left")).toBeVisible();
  await expect(phone.text("✓ Measured twice")).toHaveCount(4);
  await phone.tap("Back");
  await phone.setClock(`${day(14)}T10:00`);
  await expect(nextStep(page)).toHaveText("Finish your test");
  await phone.goTo("Report");
  await expect(phone.text(/waiting|file/)).toHaveCount(0);
  await phone.makeReport();
  const pdf = await pdfText(await phone.download("Export PDF"));
  // 10 + 31.25 + 31.25 + 18.75 + 6.25 mmol/L·min, stored in whole mg/dL·min.
  expect(pdf).toContain("97.52");
  expect(pdf).toMatch(/scrambled eggs.{0,40}instead of.{0,10}cornflakes|cornflakes.{0,60}scrambled eggs/i);
});

test("a meal that is logged late, a late prick and a missed one each get the right step", async ({ phone, page }) => {
  await haveMeter(phone, "50");
  await phone.setClock(`${day(1)}T13:15`);
  await phone.logMeal(["Lentil soup"], `${day(1)}T13:00`);
  await startingValue(phone, "90");
  await expect(nextStep(page)).toHaveText("Measure in 5 minutes");
  await page.clock.setFixedTime(Date.parse(`${day(1)}T13:30:01+01:00`));
  await page.reload();
  await expect(nextStep(page)).toHaveText("Measure now");
  await phone.setClock(`${day(1)}T13:31`);
  await expect(nextStep(page)).toHaveText("A finger prick is missing");
  await phone.tap("Not measuring this one");
  await expect(nextStep(page)).toHaveText("No finger pricks for this meal");

  await phone.setClock(`${day(1)}T16:00`);
  await phone.logMeal(["Banana"]);
  await expect(nextStep(page)).toHaveText("No finger pricks for this meal");
  await phone.setClock(`${day(1)}T20:00`);
  await phone.goTo("Diary");
  await expect(phone.text("Not measured.")).toBeVisible();
  await expect(phone.text(/waiting/i)).toHaveCount(0);
  expect((await phone.exportedData()).readings).toMatchObject([{ takenAt: `${day(1)}T12:00:00.000Z` }]);
});

test("a meter's HI uses a strip, is listed, and reaches the note for the doctor until it is corrected", async ({
  phone,
}) => {
  await haveMeter(phone, "50");
  await phone.goTo("Glucose");
  await phone.openSheet("Add reading");
  await phone.fill("Glucose", "hi");
  await expect(phone.text("If it still shows HI")).toBeVisible();
  await phone.closeSheet("Save");
  await expect(phone.text("No readings on this day")).toHaveCount(0);
  await phone.goTo("Home");
  await expect(phone.text(/200 mg\/dL or more.*1 Mar/)).toBeVisible();
  await phone.tap(/^Your test/);
  await expect(phone.text("49 strips left")).toBeVisible();
  await phone.tap("Back");

  await phone.goTo("Glucose");
  await phone.openSheet(/^07:00.*HI$/);
  await phone.fill("Glucose", "111");
  await phone.closeSheet("Save");
  await phone.goTo("Home");
  await expect(phone.text(/200 mg\/dL or more/)).toHaveCount(0);
  expect(await phone.exportedData()).toMatchObject({ offScale: [], readings: [{ valueMgdl: 111 }] });
});

test("a low that was just measured gets advice before anything else, and an older or imported one none", async ({
  phone,
  page,
}) => {
  const advice = page.getByRole("region", { name: "Low glucose" });
  const inSheet = phone.sheet.locator(advice);
  async function save(value) {
    await phone.fill("Glucose", value);
    await phone.tap("Save");
  }
  await haveMeter(phone, "50");
  await phone.goTo("Glucose");
  await phone.addReading("LO", `${day(1)}T06:29`);
  await phone.importFile(writePlain([{ atMs: Date.parse(`${day(1)}T05:55Z`), valueMgdl: 45 }], { zone: phone.zone }));
  await phone.goTo("Home");
  await expect(phone.text(/below 54 mg\/dL.*1 Mar/)).toBeVisible();
  await expect(advice).toHaveCount(0);

  await phone.setClock(`${day(1)}T08:00`);
  await phone.logMeal(["Porridge"]);
  await startingValue(phone, "90");
  await expect(phone.text("Eat nothing until 10:00")).toBeVisible();
  await phone.setClock(`${day(1)}T08:20`);
  await phone.openSheet("Add reading");
  await save("62");
  await expect(inSheet).toContainText(/a little low.*If you feel shaky.*15 g of sugar/);
  await expect(inSheet).not.toContainText(/Wash|doctor/);
  await phone.closeSheet("Done");
  await expect(nextStep(page)).toHaveText("Measure in 25 minutes");
  await expect(phone.text("Eat nothing")).toHaveCount(0);

  await phone.setClock(`${day(1)}T08:45`);
  await phone.goTo("Diary");
  await phone.openSheet("Add reading");
  await phone.choose("Unit", "mmol/L");
  await save("2,1");
  await expect(inSheet).toContainText(/very low.*15 g of sugar.*Wash and dry.*emergency number/);
  await phone.restart();
  await phone.goTo("Home");
  await expect(page.getByRole("heading", { level: 2 }).first()).toHaveText("Your glucose is very low");
  await expect(nextStep(page)).toHaveCount(0);

  await phone.setClock(`${day(1)}T08:47`);
  await phone.openSheet("Add the next reading");
  await phone.tap("LO");
  await phone.tap("Save");
  await expect(inSheet).toContainText(/still low.*15 g of sugar.*Do not drive.*doctor today/);
  await phone.setClock(`${day(1)}T09:02`);
  await phone.tap("Add the next reading");
  await expect(phone.sheet.getByLabel("Glucose", { exact: true })).toBeFocused();
  await save("85");
  await expect(inSheet).toContainText(/no longer low.*85 mg\/dL at 09:02.*doctor today/);
  await phone.closeSheet("Close");
  await phone.setClock(`${day(1)}T09:33`);
  await expect(advice).toHaveCount(0);
  expect((await phone.exportedData()).readings).toHaveLength(5);
});

test("a file that ends the wait for a sensor starts the test with its readings", async ({ phone, page }) => {
  await phone.tap("I have nothing yet");
  await phone.setClock(`${day(8)}T12:00`);
  await phone.logMeal(["Porridge"], `${day(7)}T08:00`);
  await phone.goTo("Glucose");
  await phone.importFile(writePlain(sensorSeries(Date.parse(`${day(6)}T07:00Z`), 200), { zone: phone.zone }));
  await phone.goTo("Home");
  await expect(phone.text("Test day 3 of 14")).toBeVisible();
  await expect(phone.text("1 meal rated")).toBeVisible();
  await expect(nextStep(page)).toHaveText("Log today's first meal");
});

test("a sensor that comes on day 6 still gets its 14 days, and an early import", async ({ phone, page }) => {
  await phone.tap("I have nothing yet");
  await expect(nextStep(page)).toHaveText("Get a sensor or a meter");
  await phone.logMeal(["Toast"]);
  await phone.setClock(`${day(6)}T07:00`);
  await expect(phone.text(/day \d+ of 14/)).toHaveCount(0);
  await phone.tap("I wear a sensor");
  await phone.answer("Start today");
  await expect(phone.text("day 1 of 14")).toBeVisible();

  await phone.setClock(`${day(6)}T18:00`);
  await phone.fillMeal(["Lentil soup"]);
  await expect(phone.text(/prick|18:20/)).toHaveCount(0);
  await phone.closeSheet("Save");
  await expect(nextStep(page)).toHaveText("Wait until 20:00 to eat again");
  await expect(phone.text(/prick|18:20/)).toHaveCount(0);
  await phone.setClock(`${day(6)}T19:00`);
  await phone.logMeal(["Biscuit"]);
  await expect(nextStep(page)).toHaveText("A meal counts again from 21:00");

  await phone.setClock(`${day(7)}T12:00`);
  await phone.logMeal(["Porridge"], `${day(7)}T08:00`);
  await expect(nextStep(page)).toHaveText("Try a first import");
  await phone.importFile(writePlain(sensorSeries(Date.parse(`${day(6)}T07:00Z`), 112), { zone: phone.zone }));
  await expect(phone.text("1 meal rated")).toBeVisible();
  await phone.tap(/^Your test/);
  await expect(page.getByRole("region", { name: "Day by day" })).toHaveText(/6 Mar16 hours.*7 Mar12 hours$/);

  await phone.tap("Start the test again");
  await phone.answer("Start today");
  const { testStart, meals } = await phone.exportedData();
  expect([testStart.date, meals.length]).toEqual([day(7), 4]);
});
