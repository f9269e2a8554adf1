import { attacksUpTo, writeMigraineBuddy } from "../src/data/headache/import/testing/migraineBuddy";
import { expect, test } from "./support/fixtures";
import { DIARIES } from "./support/headaches";
import { day } from "./support/Phone";
import { exportedText, startOfWeek, updateReport, withFirstReport } from "./support/weeks";

test("two years in Migraine Buddy give a measured baseline, which an undo takes back", async ({
  phone,
  page,
  server,
}) => {
  await withFirstReport(phone, server, DIARIES.answersDaily);
  await startOfWeek(phone, 5);
  // Day 3 is one that she answered as free of headache.
  const attacks = [
    { start: `${day(3)}T09:00`, minutes: 60, helpful: "1x Zauberpille" },
    ...attacksUpTo(day(-2), 146, 5),
  ];
  const openProgress = () => page.goto("/home/progress");

  await openProgress();
  await phone.openSheet("Import an earlier diary");
  await phone.pickFile(writeMigraineBuddy(attacks), "Pick a file");
  await expect(phone.fact("Migraine days")).toHaveText("220");
  await expect(
    phone.text(/A row counts as a migraine unless it says otherwise.* 1 day is in your diary already/),
  ).toBeVisible();
  await phone.choose("Did you log every attack from 7 Dec 2026 to 28 Feb 2027?", "Yes, every one");
  await phone.tap(/^Zauberpille/);
  await page.getByRole("radio", { name: /triptan/i }).click();
  await phone.closeSheet("Import this diary");
  await expect(phone.text("Before the test, as measured")).toBeVisible();
  await expect(phone.text("6 is fewer than the 8.3 in four weeks that your earlier diary measured.")).toBeVisible();

  await phone.goTo("Home");
  await page.getByRole("region", { name: "Next step" }).getByRole("link").click();
  await expect(phone.text("Before the test, as measured")).toBeVisible();

  await phone.goTo("Report");
  await updateReport(phone);
  const text = await exportedText(phone);
  expect(text).toMatch(/Baseline, measured 7 Dec 2026 to 28 Feb 2027 .* 8\.3 .* 28 of 28 6 .* −2\.3/);
  expect(text).toContain("Marked in 9 migraine days");
  const { migraineDays, intakes } = await phone.exportedData();
  expect(migraineDays.find(({ date }) => date === day(3))).toMatchObject({ headacheFree: true, intensity: null });
  expect(intakes.find(({ name }) => name === "Zauberpille")).toMatchObject({ medicineClass: "triptan" });

  await openProgress();
  await phone.openSheet("Import an earlier diary");
  await phone.tap(/^Undo the import/);
  await phone.answer("Undo import");
  await expect(phone.text("Import undone.")).toBeVisible();
  await phone.closeSheet("Close");
  await expect(phone.text("Before the diary, as you recalled")).toBeVisible();
  await phone.goTo("Report");
  await updateReport(phone);
  expect(await exportedText(phone)).toContain("Baseline Recalled 1 Mar 2027");
  expect((await phone.exportedData()).migraineDays).toHaveLength(105);
});

test("a table of her own is asked about, and its days show in the calendar", async ({ phone, page }) => {
  await phone.startTest();
  await page.goto("/diary/calendar");
  await phone.openSheet("Import an earlier diary");
  await phone.pickFile("Datum;Art;Dauer;Notiz\n02/01/2027;M;2;<b>=1+1</b>\n02/10/2027;S;1;", "Pick a file");
  await phone.tap(/^1 Feb to 10 Feb 2027/);
  await phone.tap("They are days");
  await phone.tap("Other headache");
  await phone.tap("Change my last answer");
  await expect(phone.text("What does “M” mean in the column “Art”?")).toBeVisible();
  await phone.tap("Migraine");
  await phone.tap("Other headache");
  await expect(phone.text("Your baseline stays as it is")).toBeVisible();
  await phone.closeSheet("Import this diary");

  await phone.tap("Previous month");
  const days = page.getByRole("region", { name: "Days with a headache" }).getByRole("button");
  await expect(days).toHaveText([/1 FebMigraine<b>=1\+1<\/b>$/, /2 FebMigraine\D*$/, /10 FebOther headache/]);
});
