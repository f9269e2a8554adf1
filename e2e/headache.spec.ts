import { expect, test } from "./support/fixtures";
import { answered, DIARIES, numbers, openOn, restartedOn, seedPatient, took } from "./support/headaches";
import { day } from "./support/Phone";

const periods = (page) => page.locator(".period-chart li").filter({ visible: true });

test.describe("after 105 days", () => {
  async function openProgress(phone, server, diary) {
    await openOn(phone, await seedPatient(server, 105, diary), 105);
    await phone.tap("Progress");
    await expect(phone.text("Before the diary, as you recalled")).toBeVisible();
  }

  test("a patient who answers daily sees each four weeks against what she recalled, also in a second test", async ({
    phone,
    page,
    server,
  }) => {
    await openProgress(phone, server, [...DIARIES.answersDaily, restartedOn(100)]);
    await expect(page.getByRole("heading", { name: "4 migraine days", exact: true })).toBeVisible();
    await expect(phone.text("4 is fewer than the 6 a month that you recalled.")).toBeVisible();
    await expect(phone.text("In the 7 days since: 1 migraine day.")).toBeVisible();
    await expect(periods(page)).toContainText([
      "6 migraine days a month",
      "14 days: 3 migraine, 1 other headache, 10 headache-free. Medicine on 3 days.",
      "28 days: 6 migraine, 2 other headache, 20 headache-free. Medicine on 6 days.",
      "28 days: 5 migraine",
      "28 days: 4 migraine",
      "7 days: 1 migraine",
    ]);
    await expect(phone.text("Triptans on 4 of the last 30 days, below")).toBeVisible();
  });

  test("one who logs only attacks gets plain counts, and never reads as chronic", async ({ phone, page, server }) => {
    await openProgress(phone, server, DIARIES.logsOnlyAttacks);
    await expect(page.getByRole("heading", { name: "4 migraine days logged" })).toBeVisible();
    await expect(phone.text("24 of 28 days are unknown.")).toBeVisible();
    await expect(phone.text(/fewer than|more than|pace|headache-free/)).toHaveCount(0);
    await phone.tap("Back");
    await expect(phone.text("Were the other days free of headache?")).toBeVisible();
    await expect(phone.text("see your doctor")).toHaveCount(0);
  });

  test("one who stopped after week 3 never reads as cured", async ({ phone, page, server }) => {
    await openProgress(phone, server, DIARIES.stopsAfterWeek3);
    await expect(page.getByRole("heading", { name: "No days answered" })).toBeVisible();
    await expect(periods(page).nth(2)).toContainText("28 days: 2 migraine, 5 headache-free, 21 unknown.");
    await expect(periods(page).nth(4)).toContainText("28 days: 28 unknown.");
    await expect(phone.text(/fewer than|pace|No migraine|\b0 migraine/)).toHaveCount(0);
  });
});

test("an attack is saved at the second tap, takes details, and is corrected on the calendar", async ({
  phone,
  page,
}) => {
  await phone.startTest();
  await phone.logMeal(["Toast"]);
  await phone.setClock(`${day(3)}T09:00`);
  await phone.openSheet("Migraine today");
  await phone.tap("7");
  await phone.restart();
  await phone.openSheet(/intensity 7 of 10/);
  await phone.tap(/Emergency signs/);
  await expect(phone.text("Call the emergency number")).toBeVisible();
  for (const chip of ["4 to 12 hours", "Aura", "Period", "Lost the day", "Period"]) await phone.tap(chip);
  await phone.closeSheet("Done");
  await expect(phone.text("4 to 12 hours · Aura · Lost the day")).toBeVisible();

  await phone.goTo("Diary");
  await phone.tap("Calendar");
  await expect(page.getByRole("button", { name: "Mon 1 Mar: Unknown" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Thu 4 Mar" })).toBeDisabled();
  await phone.openSheet("Tue 2 Mar: Unknown");
  await phone.tap("No headache");
  await phone.closeSheet("Done");
  await phone.openSheet(/^Wed 3 Mar: Migraine/);
  await phone.tap("Other headache");
  await phone.closeSheet("Done");
  await expect(phone.text("3 days: 1 other headache, 1 headache-free, 1 unknown. 1 day lost.")).toBeVisible();
  await phone.goTo("Settings");
  expect(String(await phone.download("Export for a spreadsheet (CSV)"))).toContain(
    `${day(3)},Other headache,,"4 to 12 hours, Aura, Lost the day"`,
  );
});

test("the weekly answer fills unknown days only, and can be undone", async ({ phone, page, server }) => {
  const entries = [answered(2, { intensity: 5 }), answered(3, { note: "From the first release" }), took(4)];
  await openOn(phone, await seedPatient(server, 9, entries), 9);
  await expect(phone.text("5 days from 1 Mar to 7 Mar have no answer.")).toBeVisible();
  await phone.tap("Yes, all free");
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(phone.text("5 days from 1 Mar to 7 Mar have no answer.")).toBeVisible();
  expect((await phone.exportedData()).migraineDays).toMatchObject([
    { intensity: 5 },
    { note: "From the first release" },
  ]);

  await phone.goTo("Home");
  await phone.tap("Yes, all free");
  await phone.tap("Progress");
  await expect(phone.text("8 days: 1 migraine, 5 headache-free, 2 unknown.")).toBeVisible();
  await phone.tap("Back");
  await phone.setClock(`${day(15)}T09:00`);
  await phone.tap("No, or not sure");
  await expect(phone.text("free of headache?")).toHaveCount(0);
});

test("the weekly question waits until a note for the doctor has been put away", async ({ phone, server }) => {
  await openOn(phone, await seedPatient(server, 9, [], { doctorDiagnosis: false }), 9);
  await expect(phone.text("Please see your doctor about this")).toBeVisible();
  await expect(phone.text("free of headache?")).toHaveCount(0);
  await phone.tap("Got it");
  await expect(phone.text("Was last week free of headache?")).toBeVisible();
});

test("an offline phone's weekly answer drops no headache or medicine of another", async ({
  phone,
  anotherPhone,
  server,
}) => {
  const email = await seedPatient(server, 7, [], { acuteMeds: ["Ibuprofen"] });
  const other = await anotherPhone();
  await openOn(phone, email, 7);
  await openOn(other, email, 7);
  await other.page.context().setOffline(true);
  await phone.tap("Other headache");
  await phone.tap("Log Ibuprofen");
  await phone.syncNow();
  await other.setClock(`${day(8)}T09:00`);
  await other.tap("Yes, all free");
  await other.page.context().setOffline(false);
  await other.syncNow();
  await other.goTo("Home");
  await other.tap("Progress");
  await expect(other.text("7 days: 1 other headache, 6 headache-free. Medicine on 1 day.")).toBeVisible();
});

test("the usual medicine takes one tap, and its limit is told calmly, once", async ({ phone, page, server }) => {
  await openOn(
    phone,
    await seedPatient(
      server,
      9,
      numbers(1, 8).map((number) => took(number)),
    ),
    9,
  );
  await phone.tap("Log Sumatriptan");
  await expect(phone.text("Triptans on 9 of the last 30 days, near the guideline limit of 10 days.")).toBeVisible();
  await expect(page.getByRole("note")).toHaveCount(0);

  await phone.setClock(`${day(10)}T09:00`);
  await phone.openSheet("Other medicines");
  await phone.fill("Another medicine", "Migratrip");
  await phone.tap("Add medicine");
  await phone.choose(/What kind/, "Triptan, such as sumatriptan");
  await phone.tap("Sumatriptan");
  await page.getByRole("group", { name: "Did Migratrip help?" }).getByRole("button", { name: "Did not help" }).click();
  await phone.closeSheet("Done");
  await expect(page.getByRole("note")).toContainText("Triptans on 10 of the last 30 days, at the guideline limit");
  await phone.tap("Got it");
  await phone.setClock(`${day(11)}T09:00`);
  await phone.tap("Log Sumatriptan");
  await expect(phone.text("Triptans on 11 of the last 30 days")).toBeVisible();
  await expect(page.getByRole("note")).toHaveCount(0);
  await phone.goTo("Settings");
  expect(String(await phone.download("Export for a spreadsheet (CSV)"))).toContain(
    `${day(10)},Medicine,,Migratrip (Triptans),Did not help`,
  );
});

test("a triptan on a day without headache brings a question, and counts as open until it is answered", async ({
  phone,
  page,
  server,
}) => {
  const free = (number) => answered(number, { headacheFree: true });
  await openOn(phone, await seedPatient(server, 3, [free(1), took(1), free(2)]), 3);
  await phone.tap("No headache");
  await phone.tap("Log Sumatriptan");
  await expect(phone.text("Did you take Sumatriptan for a migraine?")).toBeVisible();
  await phone.openSheet("Yes");
  await phone.tap("3");
  await phone.closeSheet("Done");
  await phone.tap("It's over");
  await expect(phone.text("Migraine day, intensity 3")).toBeVisible();
  await expect(phone.text("Did you take")).toHaveCount(0);

  await phone.tap("Progress");
  await expect(phone.text("You took a migraine medicine on 1 day marked as without migraine.")).toBeVisible();
  await phone.tap("Fill in days on the calendar");
  await phone.openSheet(/ 1 Mar/);
  await phone.tap("No");
  await phone.closeSheet("Done");
  await expect(page.getByText("1 migraine day", { exact: true }).filter({ visible: true })).toBeVisible();
});

test("a history from the first release is invited once, and a note stays put away on every phone", async ({
  phone,
  page,
  anotherPhone,
  server,
}) => {
  const email = await seedPatient(server, 5, [], { aura: true, acuteMeds: undefined });
  await openOn(phone, email, 5);
  await phone.openSheet("Add them");
  await phone.fill("Name (optional)", "Ada Żak");
  await phone.fill("Date of birth (optional)", "2031-01-01");
  await phone.fill("Days with another headache (optional)", "9");
  await phone.choose(/contraception/, "Combined pill, patch or ring");
  await phone.tap("Submit");
  await expect(phone.text("Enter the date on which you were born")).toBeVisible();
  await phone.fill("Date of birth (optional)", "1991-04-02");
  await phone.closeSheet("Submit");
  await expect(page.getByRole("note")).toContainText(/Aura with a combined pill.*any kind on 15 days a month/);
  await phone.tap("Got it");
  await expect(page.getByRole("note")).toHaveCount(0);
  await phone.syncNow();

  const other = await anotherPhone();
  await openOn(other, email, 6);
  expect((await other.exportedData()).history).toMatchObject({
    name: "Ada Żak",
    birthDate: "1991-04-02",
    completedAt: `${day(1)}T08:00:00.000Z`,
  });
  await other.goTo("Home");
  await expect(other.page.getByRole("note")).toHaveCount(0);
});

test("the invitation can be declined", async ({ phone, server }) => {
  await openOn(phone, await seedPatient(server, 5, [], { acuteMeds: undefined }), 5);
  await phone.tap("No thanks");
  await phone.restart();
  await phone.tap("No headache");
  await expect(phone.text("A few more questions")).toHaveCount(0);
});
