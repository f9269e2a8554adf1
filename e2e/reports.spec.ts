import { signIn } from "../server/testing/client";
import { VERSION_1 } from "../src/data/store/testing/version1";
import { EIGHT_MEALS, enterMeals, pdfText } from "./support/diaries";
import { expect, test } from "./support/fixtures";
import { answered, DIARIES, numbers, openOn, record, seedPatient, took } from "./support/headaches";
import { day } from "./support/Phone";
import { exportedText, measuredDays, startOfWeek, updateReport, withFirstReport } from "./support/weeks";

const earlierReports = (page) => page.getByRole("region", { name: "Earlier reports" }).getByText(/^Made /);

test.describe("on day 105, the doctor's page 1", () => {
  async function pageOne(phone, server, diary) {
    await withFirstReport(phone, server, diary);
    await phone.setClock(`${day(105)}T20:00`);
    await updateReport(phone);
    return (await exportedText(phone)).split("Page 1 of")[0];
  }

  test("gives a change for each four weeks of a patient who answers daily", async ({ phone, server }) => {
    const text = await pageOne(phone, server, DIARIES.answersDaily);
    expect(text).toContain(
      "Weeks 1 to 4 15 Mar to 11 Apr 2027 28 of 28 6 8 6 0 4.3 no clear change " +
        "Weeks 5 to 8 12 Apr to 9 May 2027 28 of 28 5 8 5 0 5.4 no clear change " +
        "Weeks 9 to 12 10 May to 6 Jun 2027 28 of 28 4 6 4 0 6.3 −2",
    );
    expect(text).toContain("need not be due to diet");
  });

  test("gives only least counts for one who logs only attacks", async ({ phone, server }) => {
    const text = await pageOne(phone, server, DIARIES.logsOnlyAttacks);
    expect(text).toContain("10 May to 6 Jun 2027 4 of 28 ≥ 4 ≥ 4 – – 6.3 too few days");
    expect(text).toContain("flagged nothing");
    expect(text).not.toMatch(/[−+]\d\.\d|no clear change|observed/);
  });

  test("shows no gain for one who stopped after week 3", async ({ phone, server }) => {
    const text = await pageOne(phone, server, DIARIES.stopsAfterWeek3);
    expect(text).toMatch(/11 Apr 2027 7 of 28 ≥ 2 .* 6 Jun 2027 0 of 28 – – – – – too few days/);
    expect(text).not.toMatch(/[−+]\d\.\d|no clear change/);
  });
});

test("an old report goes out only on purpose, is updated once, and can then be deleted", async ({
  phone,
  page,
  server,
  anotherPhone,
}) => {
  const email = await withFirstReport(phone, server, [answered(40, { intensity: 7 })]);
  await phone.setClock(`${day(30)}T20:00`);
  await phone.restart();
  expect(await exportedText(phone)).toContain("Entries up to 15 Mar 2027");

  // A tap that comes before the screen has noticed the newer entry.
  await phone.goTo("Home");
  await startOfWeek(phone, 6);
  const downloads = [];
  page.on("download", (download) => downloads.push(download));
  await page.evaluate(() => {
    document.querySelector("ion-tab-button[tab=report]").click();
    [...document.querySelectorAll("ion-button")].find((one) => one.textContent === "Export PDF").click();
  });
  await expect(phone.text("It is behind on your headache and medicine days.")).toBeVisible();
  await phone.doubleTap("Update the report");
  expect(await exportedText(phone)).toMatch(/Entries up to 19 Apr 2027.* 1 of 28 ≥ 1 /);
  expect(downloads).toHaveLength(1);
  await expect(earlierReports(page)).toHaveCount(1);

  await earlierReports(page).click();
  await expect(phone.text("There is a newer report")).toBeVisible();
  expect(await exportedText(phone, "Export this one")).toContain("Entries up to 15 Mar 2027");
  await phone.tap("Delete this report");
  await phone.tap("Undo");
  await earlierReports(page).click();
  await phone.tap("Delete this report");
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(["Report"]);
  await expect(earlierReports(page)).toHaveCount(0);
  await phone.syncNow();

  const other = await anotherPhone("Pacific/Auckland");
  await openOn(other, email, 50);
  await expect(other.text("Week 6 of 12")).toBeVisible();
  await other.goTo("Report");
  expect(await exportedText(other)).toContain("Entries up to 19 Apr 2027");
  await expect(earlierReports(other.page)).toHaveCount(0);
});

test("a restart offers the report first, which can be updated later, and each meal is in one test", async ({
  phone,
  page,
  server,
}) => {
  const email = await seedPatient(server, 15, [answered(20, { intensity: 7 }), ...measuredDays(1, 28)]);
  await openOn(phone, email, 15);
  await phone.setClock(`${day(15)}T11:00`);
  await phone.goTo("Report");
  await phone.tap(/^Start the test again/);
  await phone.answer("Make my report");
  await expect(page.getByRole("button", { name: "Export PDF" })).toBeVisible();
  await phone.tap(/^Start the test again/);
  await phone.answer("Start today");
  await expect(phone.text("Your new report is not ready yet")).toBeVisible();

  // Lunch has been measured since the restart.
  await phone.setClock(`${day(15)}T17:00`);
  await phone.goTo("Home");
  await phone.tap("No headache");
  await phone.goTo("Report");
  await earlierReports(page).click();
  await updateReport(phone);
  await phone.setClock(`${day(29)}T10:00`);
  await updateReport(phone);
  expect(await exportedText(phone)).toMatch(/Entries up to 29 Mar 2027.*1 Mar to 15 Mar 2027/);

  await phone.goTo("Home");
  await phone.tap(/^I wear a sensor/);
  await phone.tap("Go to your report");
  await phone.tap("Finish and make my report");
  await expect(phone.text("Glucose test, 15 Mar to 28 Mar 2027")).toBeVisible();

  const { reports } = await phone.exportedData();
  const newestFirst = reports.toSorted((a, b) => b.createdAt.localeCompare(a.createdAt));
  const mealsOnDay15 = (start) =>
    newestFirst
      .find(({ testStart }) => testStart === day(start))
      .meals.flatMap(({ id, type }) => (id.startsWith(day(15)) ? type : []));
  expect(mealsOnDay15(1)).toEqual(["breakfast"]);
  expect(mealsOnDay15(15)).toContain("lunch");
  expect(mealsOnDay15(15)).not.toContain("breakfast");
});

test("an update holds no reading that was deleted, and says what it lacks", async ({ phone }) => {
  await phone.startTest();
  const [first, ...others] = EIGHT_MEALS.slice(0, 6);
  await enterMeals(phone, [{ ...first, curve: [90, 301, 110, 100, 95] }, ...others]);
  await phone.makeReport();
  expect(await exportedText(phone)).toMatch(/A meter read 200 mg\/dL or more once.*1 Mar 2027 at 08:30: 301 mg/);

  await phone.goToGlucoseAfterTest();
  await phone.fill("Day", day(1));
  await phone.tap(/^5 imported readings/);
  await phone.openSheet(/^08:30/);
  await phone.closeSheet("Delete reading");
  await phone.goTo("Report");
  await updateReport(phone);
  const corrected = await exportedText(phone);
  expect(corrected).toMatch(/flagged nothing.*Only 5 meals can still be rated/);
  expect(corrected).not.toContain(" 301 ");

  await phone.goTo("Home", "Glucose");
  await phone.tap(/^Undo the import/);
  await phone.answer("Undo import");
  await phone.goTo("Report");
  await updateReport(phone);
  await expect(phone.text("No meal can be rated any more")).toBeVisible();
  const text = await exportedText(phone);
  expect(text).toContain("No meal can be rated any more");
  expect(text).not.toMatch(/Cornflakes/i);
});

test("March's report gives dates in July, and its update no longer leads with them", async ({ phone, server }) => {
  // As 0.2.0 stored them.
  const codeine = numbers(1, 12).map((number) => took(number, "Tylenol #3", "simple"));
  await withFirstReport(phone, server, codeine);
  await phone.setClock(`${day(130)}T20:00`);
  await expect(phone.text("This report ends on 15 Mar 2027.")).toBeVisible();
  const note = "Combination painkillers on 12 of the 30 days up to 15 Mar 2027, above the guideline limit";
  await expect(phone.text(note)).toBeVisible();
  const old = await exportedText(phone, "Export it as it is");
  expect(old).toContain(note);
  expect(old).not.toMatch(/last 30 days/i);
  await updateReport(phone);
  expect(await exportedText(phone)).toMatch(/Entries up to 8 Jul 2027.*flagged nothing/);
});

test("a report of 0.1.0 opens whole, gives no share of days, and can be updated", async ({ phone, page, server }) => {
  const [stored] = VERSION_1.exported.reports;
  const total = { ...stored.migraine.total, migraineDays: 7, observedDays: 8 };
  const email = await seedPatient(server, 15, [
    ...DIARIES.logsOnlyAttacks,
    ...VERSION_1.exported.meals.map(({ id, ...meal }) => record("meal", id, meal)),
    ...VERSION_1.exported.readings.map(({ id, ...reading }) => record("reading", id, reading)),
  ]);
  const data = { ...stored, migraine: { ...stored.migraine, total } };
  await (await signIn(server, email)).postReport(record("report", "stored", data));
  await openOn(phone, email, 45);
  await expect(phone.text("Week 5 of 12")).toBeVisible();

  await phone.goTo("Report");
  await phone.tap("All meals, smallest rise first");
  await expect(page.getByRole("article")).toHaveCount(stored.meals.length);
  await phone.tap("Back");
  await expect(phone.text("7 migraine days logged from 1 Mar to 15 Mar 2027.")).toBeVisible();
  await expect(phone.text(/observed/)).toHaveCount(0);
  expect(await exportedText(phone, "Export it as it is")).toMatch(/7 migraine days logged.*Cornflakes.*5100/);
  await updateReport(phone);
  expect(await exportedText(phone)).toMatch(/6 of 28 ≥ 6 .*Cornflakes.*5100/);
});

test("a name in Chinese and an allergy in Arabic are drawn, not replaced", async ({ phone, page, server }) => {
  await withFirstReport(phone, server, [], { name: "王小明", allergies: ["فول سوداني"] });
  const bytes = await phone.download("Export PDF");
  expect(await pdfText(bytes)).not.toContain("\ufffd");

  const jpegs = bytes.toString("latin1").match(/\xff\xd8\xff\xe0.*?\xff\xd9(?=\nendstream)/gs);
  const haveInk = await page.evaluate(
    (files) =>
      Promise.all(
        files.map(async (file) => {
          const picture = await createImageBitmap(new Blob([Uint8Array.from(file, (byte) => byte.charCodeAt(0))]));
          const context = new OffscreenCanvas(picture.width, picture.height).getContext("2d");
          context.drawImage(picture, 0, 0);
          return context.getImageData(0, 0, picture.width, picture.height).data.some((value) => value < 128);
        }),
      ),
    jpegs,
  );
  expect(haveInk.length).toBeGreaterThanOrEqual(2);
  expect(haveInk).not.toContain(false);
});
