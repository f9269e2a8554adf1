import { writePlain } from "../src/data/glucose/import/testing/writers";
import { expect, test } from "./support/fixtures";
import { day, newAddress } from "./support/Phone";

const SYNC = "**/api/{sync,anamnesis}";

/** Lets `edit` happen on both phones without a connection, and then syncs them. */
async function apart(phones, edit) {
  for (const { page } of phones) await page.route(SYNC, (route) => route.abort());
  await edit();
  for (const { page } of phones) await page.unroute(SYNC);
  for (const phone of [...phones, phones[0]]) await phone.syncNow();
}

async function secondPhone(phone, anotherPhone, email) {
  await phone.syncNow();
  const other = await anotherPhone();
  await other.setClock(`${day(1)}T12:00`);
  await other.signIn(email);
  await expect(other.text("day 1 of 14")).toBeVisible();
  return other;
}

async function editHistory(phone, answers) {
  await phone.goTo("Settings");
  await phone.openSheet("Edit history");
  await phone.giveHistory(answers);
  await expect(phone.sheet).toHaveCount(0);
}

test("an offline phone drops neither an allergy nor an attack that it had not seen", async ({
  phone,
  anotherPhone,
}) => {
  const other = await secondPhone(phone, anotherPhone, await phone.startTest());
  await apart([phone, other], async () => {
    await editHistory(phone, { allergies: "Kiwi" });
    await phone.goTo("Home");
    await phone.openSheet("Migraine today");
    await phone.tap("8");
    await phone.closeSheet("Done");
    await other.tap(/^No (migraine|headache)/);
    await editHistory(other, { migraineDays: "7" });
  });
  for (const one of [phone, other]) {
    const { history, migraineDays } = await one.exportedData();
    expect(history).toMatchObject({ allergies: ["Kiwi"], migraineDaysPerMonth: 7 });
    expect(migraineDays).toMatchObject([{ intensity: 8 }]);
  }
});

test("two phones that were apart keep the worse attack, both notes, one soup and one dose", async ({
  phone,
  anotherPhone,
}) => {
  const email = await phone.startTest({ acuteMeds: "Sumatriptan 25 mg, Ibuprofen" });
  await phone.logMeal(["Soup"]);
  const other = await secondPhone(phone, anotherPhone, email);
  const herbs = Array.from({ length: 29 }, (_, index) => `Herb no${index}`);

  await apart([phone, other], async () => {
    for (const [one, intensity, note, field, value, answers] of [
      [phone, "9", "Sick twice", "Food or drink", "Minestrone", { acuteMeds: "Ibuprofen, Sumatriptan 50 mg" }],
      [other, "3", "Slept badly", "Portion", "2 bowls", { acuteMeds: `Sumatriptan 100 mg, ${herbs}` }],
    ]) {
      await one.goTo("Home");
      await one.openSheet("Migraine today");
      await one.tap(intensity);
      await one.fill("Note (optional)", note);
      await one.closeSheet("Done");
      await one.goTo("Diary");
      await one.openSheet(/Soup/);
      await one.fill(field, value);
      await one.closeSheet("Save");
      await editHistory(one, answers);
    }
    // With this the list is longer than the form takes.
    await editHistory(phone, { acuteMeds: "Ibuprofen, Sumatriptan 50 mg, Naproxen", allergies: "Kiwi" });
    await other.goTo("Diary");
    await other.openSheet(/Soup/);
    await other.closeSheet("Delete meal");
    await other.tap("Undo");
  });

  await other.goTo("Diary");
  await expect(other.text(/soup|Minestrone/i)).toHaveText(["Minestrone (2 bowls)"]);
  await other.openSheet(/intensity 9 of 10/);
  await expect(other.page.getByLabel("Note (optional)")).toHaveValue("Sick twice\nSlept badly");
  expect((await phone.exportedData()).history).toMatchObject({
    acuteMeds: ["Sumatriptan 100 mg", "Naproxen", ...herbs],
    allergies: ["Kiwi"],
  });
});

test("a form that was open while a food arrived keeps that food", async ({ phone, anotherPhone }) => {
  const email = await phone.startTest();
  await phone.logMeal(["Toast"]);
  const other = await secondPhone(phone, anotherPhone, email);
  for (const one of [phone, other]) {
    await one.goTo("Diary");
    await one.openSheet(/Toast/);
  }
  await other.tap("Add another food");
  await other.fill("Food or drink 2", "Cheese");
  await other.closeSheet("Save");
  await other.syncNow();

  await phone.setClock(`${day(1)}T12:05`);
  await expect(phone.page.getByText("Toast, Cheese").first()).toBeAttached();
  await phone.fill("Portion", "2 slices");
  await phone.closeSheet("Save");
  await expect(phone.text("Toast (2 slices), Cheese")).toBeVisible();
});

test("a history finished offline does not take the test back to day 1", async ({ phone, anotherPhone }) => {
  const email = newAddress();
  await phone.signIn(email);
  const consentSent = phone.page.waitForResponse((response) => /consentAt/.test(response.request().postData()));
  await phone.consent();
  await consentSent;
  const other = await anotherPhone();
  await other.signIn(email);
  await expect(other.text(/^Step 1 of/)).toBeVisible();

  await apart([phone, other], async () => {
    await phone.giveHistory();
    for (const one of [phone, other]) await one.setClock(`${day(8)}T09:00`);
    await other.giveHistory();
  });
  for (const one of [phone, other]) {
    await one.goTo("Home");
    await expect(one.text("day 8 of 14")).toBeVisible();
  }
});

test("a reading whose time is corrected on both phones stays one reading", async ({ phone, anotherPhone }) => {
  const email = await phone.startTest();
  await phone.goTo("Glucose");
  await phone.addReading("91", `${day(1)}T05:00`);
  await phone.importFile(writePlain([{ atMs: Date.parse(`${day(1)}T05:00Z`), valueMgdl: 92 }], { zone: phone.zone }));
  const other = await secondPhone(phone, anotherPhone, email);

  await apart([phone, other], async () => {
    for (const [one, minute] of [
      [phone, "10"],
      [other, "20"],
    ]) {
      await one.goTo("Glucose");
      await one.tap(/^1 imported reading/);
      for (const hour of ["05", "06"]) {
        await one.openSheet(new RegExp(`^${hour}:00`));
        await one.fill("Time", `${hour}:${minute}`);
        await one.closeSheet("Save");
      }
    }
  });
  for (const one of [phone, other]) {
    const { readings } = await one.exportedData();
    expect(readings.map(({ takenAt, valueMgdl }) => `${takenAt.slice(11, 16)} ${valueMgdl}`)).toEqual([
      "04:20 91",
      "05:20 92",
    ]);
  }
});
