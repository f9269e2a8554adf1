import { VERSION_3 } from "../src/data/store/testing/version3";
import { expect, test } from "./support/fixtures";
import { day } from "./support/Phone";
import { photoOn } from "./support/photos";
import { pickCopy, readBack } from "./support/readBack";

test("a patient moves to a new account with her copy, which reaches her other phone with its photos", async ({
  phone,
  anotherPhone,
}) => {
  const copy = VERSION_3.exported;
  await phone.setClock(`${day(16)}T10:00`);
  const email = await phone.startTest();
  await phone.goTo("Settings");
  await pickCopy(phone, JSON.stringify(copy).slice(0, -100));
  await expect(phone.text("This copy is damaged or cut short.")).toBeVisible();
  await pickCopy(phone, { ...copy, photos: [] }, "Pick another file");
  await expect(phone.fact("Meals")).toHaveText("10");
  await expect(phone.fact("Glucose readings")).toHaveText("41");
  await expect(
    phone.sheet.getByRole("checkbox", { name: /Carry on from the copy's test, begun on 1 Mar/ }),
  ).toBeChecked();
  await phone.closeSheet("Add to my diary");
  await phone.syncNow();

  await readBack(phone, copy);
  await pickCopy(phone, copy);
  await expect(phone.text("Your diary lacks nothing that this copy holds.")).toBeVisible();
  await phone.closeSheet("Done");
  await expect(phone.text("Everything on this phone is in your account.")).toBeVisible();
  await phone.goTo("Home");
  await expect(phone.text("Week 1 of 12")).toBeVisible();

  const other = await anotherPhone();
  await other.setClock(`${day(16)}T10:00`);
  await other.signIn(email);
  await other.goTo("Diary");
  await expect(photoOn(other)).toBeVisible();
  const { meals, readings, imports, migraineDays, reports, weeks, foodCorrections, testStart, programme, photos } =
    copy;
  const diary = {
    meals,
    readings,
    imports,
    migraineDays,
    reports,
    weeks,
    foodCorrections,
    testStart,
    programme,
    photos,
  };
  expect(await other.exportedData()).toMatchObject(diary);
});
