import { expect, test } from "./support/fixtures";
import { openOn, seedPatient } from "./support/headaches";
import { day } from "./support/Phone";

const GROUNDS = { light: "rgb(233, 237, 241)", dark: "rgb(17, 22, 28)", dim: "rgb(11, 14, 18)" };

async function expectTheme({ page }, theme) {
  await expect(page.locator("html")).toHaveCSS("background-color", GROUNDS[theme]);
  await expect(page.locator("meta[name=theme-color]")).toHaveAttribute("content", GROUNDS[theme]);
}

/** What shows before any of the app's own code has run. */
async function expectFirstFrame({ page }, theme) {
  await page.route("**/assets/*.js", (route) => route.abort());
  await page.reload();
  await expectTheme({ page }, theme);
  await page.unroute("**/assets/*.js");
  await page.reload();
}

test("an attack makes Home quiet and dim, keeps its doses past midnight, and hides no low", async ({
  phone,
  page,
  server,
}) => {
  await openOn(phone, await seedPatient(server, 3, [], { acuteMeds: ["Sumatriptan"] }), 3);
  const nextStep = page.getByRole("region", { name: "Next step" });
  await phone.openSheet("Migraine today");
  for (const chip of ["8", "Vomiting", "Light hurts"]) await phone.tap(chip);
  await phone.fill("Began at (optional)", "21:00");
  await phone.tap("Done");
  await expect(phone.text("That time is still to come.")).toBeVisible();
  await phone.fill("Began at (optional)", "18:30");
  await phone.closeSheet("Done");
  await expect(phone.text("Began at 18:30 · Vomiting · Light hurts")).toBeVisible();
  await expect(nextStep).toHaveCount(0);
  await expect(phone.text("Emergency signs")).toBeVisible();
  await expectFirstFrame(phone, "dim");

  await phone.tap("Log Sumatriptan");
  await expect(phone.text("Today: 20:00")).toBeVisible();
  await phone.setClock(`${day(3)}T23:10`);
  await phone.doubleTap("Another dose of Sumatriptan");
  await expect(phone.text("Today: 20:00 and 23:10")).toBeVisible();
  await phone.openSheet(/^Correct a time/);
  await phone.fill("Time of dose 1", "19:15");
  await phone.closeSheet("Done");

  await phone.tap("Show the usual Home");
  await expect(nextStep).toBeVisible();
  await expectTheme(phone, "light");
  await phone.tap("Back to the quiet Home");

  await phone.goTo("Glucose");
  await phone.openSheet("Add reading");
  await phone.fill("Glucose", "48");
  await phone.tap("Save");
  await expect(phone.sheet.getByText(/emergency/i)).toBeVisible();
  await phone.closeSheet("Close");
  await phone.goTo("Home");
  await expect(page.locator(".low-advice[data-urgent]")).toBeInViewport();

  await phone.setClock(`${day(4)}T06:00`);
  await expect(phone.text("Did the migraine go on after midnight?")).toBeVisible();
  await expect(phone.text("Yesterday: 19:15 and 23:10")).toBeVisible();
  await phone.openSheet("Correct yesterday's times");
  await phone.fill("Time of dose 2", "23:00");
  await phone.closeSheet("Done");
  await expect(phone.text("Yesterday: 19:15 and 23:00")).toBeVisible();
  await phone.openSheet("Yes");
  await phone.tap("5");
  await phone.closeSheet("Done");
  await phone.setClock(`${day(4)}T09:40`);
  await phone.tap("It's over");
  await expect(nextStep).toBeVisible();
  await page.getByRole("button", { name: "Undo" }).click();
  await phone.tap("It's over");
  await expect(phone.text("Since the day before · Ended at 09:40")).toBeVisible();
  await expectTheme(phone, "light");

  expect(await phone.exportedData()).toMatchObject({
    migraineDays: [
      { intensity: 8, startTime: "18:30", endTime: null, vomiting: true, light: true },
      { intensity: 5, isContinued: true, endTime: "09:40" },
    ],
    intakes: [{ doseTimes: ["19:15", "23:00"] }],
  });
  const csv = String(await phone.download("Export for a spreadsheet (CSV)"));
  expect(csv).toContain("Began at 18:30, Vomiting, Light hurts");
  expect(csv).toContain(`${day(3)}T23:00,Dose,,Sumatriptan`);
});

test("an attack that is never ended lapses at noon, and the chosen theme holds from the first frame", async ({
  phone,
  page,
  server,
}) => {
  await openOn(phone, await seedPatient(server, 3, []), 3);
  await page.emulateMedia({ colorScheme: "dark" });
  await expectTheme(phone, "dark");
  await phone.goTo("Settings");
  await phone.choose("Appearance", "Light");
  await expectFirstFrame(phone, "light");
  await page.emulateMedia({ colorScheme: "light" });
  await phone.choose("Appearance", "Dark");
  await expectFirstFrame(phone, "dark");
  await expect(page.getByRole("tablist")).toHaveCSS("background-color", "rgb(26, 33, 42)");

  await phone.goTo("Home");
  await phone.openSheet("Migraine today");
  await phone.tap("6");
  await phone.closeSheet("Done");
  await expectTheme(phone, "dim");
  await phone.setClock(`${day(4)}T12:00`);
  await expect(page.getByRole("button", { name: "Migraine today" })).toBeVisible();
  await expectTheme(phone, "dark");
  expect((await phone.exportedData()).migraineDays).toMatchObject([{ intensity: 6 }]);
});
