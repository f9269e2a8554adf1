import { appleRecords, writeAppleZip, writeWorkbook } from "../src/data/glucose/import/testing/packages";
import { sensorSeries, writeLibreView, writePlain } from "../src/data/glucose/import/testing/writers";
import { instantOfWallClock } from "../src/data/time/calendar";
import { expect, test } from "./support/fixtures";
import { day, type Phone } from "./support/Phone";

/** Whole days of a reading every five minutes, from midnight of a day of the test. */
const sensorDays = (phone: Phone, firstDay: number, days: number) =>
  sensorSeries(instantOfWallClock(day(firstDay), phone.zone), days * 288, 5);

test.beforeEach(async ({ phone }) => {
  await phone.startTest();
  await phone.setClock(`${day(15)}T08:00`);
  await phone.goTo("Glucose");
});

test("in a file without a header, the patient sees the first rows and picks the columns", async ({ phone, page }) => {
  await phone.pickFile(`${day(2)} 21:10:07,412,95,${day(2)} 08:00\n${day(2)} 21:11:30,380,131,${day(2)} 08:30`);
  await expect(page.getByRole("row").nth(1)).toHaveText(`${day(2)} 21:10:0741295${day(2)} 08:00`);
  await phone.tap(/^Column 2/);
  await phone.tap("Change my last answer");
  await phone.tap(/^Column 3 95 · 131/);
  await expect(phone.text("Which column says when you measured?")).toBeVisible();
  await phone.tap(/^Column 4/);
  await phone.tap(/^mg\/dL/);
  await phone.closeSheet("Import 2 readings");
  expect((await phone.exportedData()).readings).toMatchObject([
    { takenAt: `${day(2)}T07:00:00.000Z`, valueMgdl: 95 },
    { takenAt: `${day(2)}T07:30:00.000Z`, valueMgdl: 131 },
  ]);
});

test("a home-made log is asked about its second section and its later readings", async ({ phone }) => {
  const log = ["Date,Time,Glucose (mg/dL),After 1h", `${day(2)},08:00,90,140`, ",12:30,95,120"];
  await phone.pickFile([...log, "", "Tom", `${day(2)},08:05,101,180`].join("\n"));
  await phone.tap(/^Date, Time, Glucose/);
  await expect(phone.text("When did you measure?")).toBeVisible();
  await phone.tap(/^That much later 90 at 08:00 · 140 at 09:00 · 95 at 12:30/);
  await phone.closeSheet("Import 4 readings");
  expect((await phone.exportedData()).readings.at(-1)).toMatchObject({
    takenAt: `${day(2)}T12:30:00.000Z`,
    valueMgdl: 120,
  });
});

test("a workbook whose sheet passes 512 kB is read under the content security policy", async ({ phone }) => {
  const rows = sensorSeries(Date.parse(day(1)), 14 * 1440, 1).map(({ atMs, valueMgdl }) => [new Date(atMs), valueMgdl]);
  await phone.pickFile(await writeWorkbook({ Sensor: [["Time", "Sensor Reading(mg/dL)"], ...rows] }));
  await expect(phone.fact("New readings")).toHaveText("20,160");
  await expect(phone.fact("Last reading")).toHaveText("14 Mar, 23:59");
});

test("of two sources in Apple Health's export, only the one picked is imported", async ({ phone }) => {
  const meter = [{ atMs: Date.parse(`${day(2)}T07:02Z`), valueMgdl: 250 }];
  await phone.pickFile(
    await writeAppleZip(appleRecords("Contour", meter), appleRecords("Lingo", sensorDays(phone, 1, 2))),
  );
  await expect(phone.text("1 reading, 2 Mar 2027")).toBeVisible();
  await phone.tap(/^Lingo 576 readings, 1 Mar to 2 Mar 2027/);
  await expect(phone.text("Apple Health, from Lingo, in mg/dL")).toBeVisible();
  await phone.closeSheet("Import 576 readings");
  const { readings } = await phone.exportedData();
  expect(Math.max(...readings.map(({ valueMgdl }) => valueMgdl))).toBe(130);
});

test("of a long history, the test's days are offered first, and the rest on request", async ({ phone, page }) => {
  const file = writeLibreView([...sensorDays(phone, -239, 240), ...sensorDays(phone, 1, 14)], { zone: phone.zone });
  expect(file.length).toBeGreaterThan(5 * 2 ** 20);
  await phone.pickFile(file);
  await expect(phone.text(/readings from before your test, back to 4 Jul 2026. They are left out/)).toBeVisible();
  await phone.choose("Which days", "The whole file");
  await expect(page.getByRole("button", { name: /^Import 73,1\d\d readings/ })).toBeVisible();
  await phone.choose("Which days", "Since my test began on 1 Mar");
  await phone.closeSheet("Import 4,032 readings");
  await expect(phone.text("1 Mar to 14 Mar 2027")).toBeVisible();

  await phone.pickFile(writePlain(sensorDays(phone, -9, 1), { zone: phone.zone }));
  await expect(phone.text("These readings are all from before your test")).toBeVisible();
  await phone.closeSheet("Import 288 readings");
});

test("after undoing the first of two overlapping imports, its days are gone and its file is welcome", async ({
  phone,
}) => {
  const samples = sensorDays(phone, 1, 4);
  const [inner, outer] = [samples.slice(288, 3 * 288), samples].map((some) => writePlain(some, { zone: phone.zone }));
  await phone.importFile(inner);
  await phone.importFile(outer);
  await phone.tap("Undo the import of 2 Mar to 3 Mar 2027");
  await phone.answer("Undo import");
  await expect(phone.text("576 readings removed")).toBeVisible();
  await expect(phone.text("1 Mar 2027 and 4 Mar 2027")).toBeVisible();
  await phone.pickFile(inner);
  await expect(phone.text("An earlier import has other readings")).toHaveCount(0);
  await phone.closeSheet("Import 576 readings");
});

test("an undone import takes its unit with it", async ({ phone }) => {
  await phone.importFile(`time,glucose (mmol/L)\n${day(2)} 08:00,5.3`);
  await phone.tap("Add reading");
  await expect(phone.page.getByRole("radio", { name: "mmol/L" })).toBeChecked();
  await phone.closeSheet("Close");
  await phone.tap("Undo the import of 2 Mar 2027");
  await phone.answer("Undo import");
  await expect(phone.text("1 reading removed")).toBeVisible();
  await phone.tap("Add reading");
  await expect(phone.page.getByRole("radio", { name: "mg/dL" })).toBeChecked();
});

test("a file's only news, a Low, reaches the doctor's note, and a low reading in the future does not", async ({
  phone,
}) => {
  const known = `time,glucose (mg/dL)\n${day(2)} 08:00,95`;
  await phone.importFile(known);
  await phone.pickFile(`${known}\n${day(3)} 03:00,Low\n${day(20)} 08:00,45\n${day(21)} 08:00,Low`);
  await expect(phone.text("1 reading lies in the future")).toBeVisible();
  await phone.closeSheet("Import");
  await phone.goTo("Home");
  await expect(phone.text(/on 3 Mar 2027 at 03:00: “Low”/)).toBeVisible();
});
