import { TEST_CODE } from "../server/testing/testServer";
import { putDatabase, VERSION_1 } from "../src/data/store/testing/version1";
import { VERSION_3 } from "../src/data/store/testing/version3";
import { pdfText } from "./support/diaries";
import { expect, test } from "./support/fixtures";
import { day, newAddress } from "./support/Phone";
import { photoOn } from "./support/photos";

/** Puts on the phone what a release left there, under a new address, and opens the app on it. */
async function upgrade(phone, request, database = VERSION_1.database, onDay = 15) {
  const email = newAddress();
  await request.post("/api/auth/otp", { data: { email } });
  const { token, user } = await (await request.post("/api/auth/verify", { data: { email, code: TEST_CODE } })).json();
  await phone.page.evaluate(putDatabase, { ...database, name: `diary:${email}` });
  await phone.page.evaluate((json) => (localStorage.session = json), JSON.stringify({ email, userId: user.id, token }));
  await phone.setClock(`${day(onDay)}T10:00`);
  await phone.page.reload();
  // Those releases' consent named no operator.
  await phone.consent();
  return email;
}

test("a 0.1.0 phone opens whole, and its report and unsent entries reach another phone", async ({
  phone,
  page,
  request,
  anotherPhone,
}) => {
  const email = await upgrade(phone, request);
  await expect(phone.text("Week 1 of 12")).toBeVisible();
  await expect(phone.text("Migraine day, intensity 7 of 10")).toBeVisible();
  for (const tab of ["Home", "Diary", "Glucose", "Settings", "Report"]) {
    await page.goto(`/${tab.toLowerCase()}`);
    await expect(page.getByRole("heading", { level: 1 })).toHaveText([tab]);
  }
  expect(await pdfText(await phone.download("Export it as it is"))).toMatch(/żurek.*3000/);
  await phone.syncNow();

  const other = await anotherPhone();
  await other.setClock(`${day(15)}T10:00`);
  await other.signIn(email);
  await other.syncNow();
  const { meals, readings, migraineDays, reports, recommendations, history, testStart } = VERSION_1.exported;
  for (const one of [phone, other]) {
    const kept = { meals, readings, migraineDays, reports, recommendations, history, testStart };
    expect(await one.exportedData()).toMatchObject(kept);
  }
});

test("a patient who upgrades before her report goes on to it", async ({ phone, request }) => {
  const { stores } = VERSION_1.database;
  await upgrade(phone, request, {
    ...VERSION_1.database,
    stores: { ...stores, report: { ...stores.report, rows: [] } },
  });
  await expect(phone.text("8 meals rated")).toBeVisible();
  await phone.tap("Go to your report");
  await phone.makeReport();
  await phone.tap("My diet");
  await expect(phone.text("Eat to appetite")).toBeVisible();
});

test("a 0.2.0 phone opens whole, with its drafts, and its unsent entries and photos reach another phone", async ({
  phone,
  page,
  request,
  anotherPhone,
}) => {
  const email = await upgrade(phone, request, VERSION_3.database, 16);
  await expect(page.getByLabel("Food or drink", { exact: true })).toHaveValue("Half a sandw");
  await phone.tap("Close");
  await phone.answer("Discard");
  await expect(phone.text("Have cornflakes less often")).toBeVisible();
  await expect(phone.text("Migraine day, intensity 7 of 10")).toBeVisible();
  await phone.goTo("Diary");
  await expect(photoOn(phone)).toBeVisible();
  await phone.goTo("Report");
  expect(await pdfText(await phone.download(/^Export (it as it is|without them)$/))).toMatch(/żurek.*3000/);
  await phone.syncNow();
  await phone.tap(/^Support/);
  await expect(phone.text("A CSV file.")).toBeVisible();
  await expect(page.getByLabel("Your message")).toHaveValue("One more thi");
  await phone.tap("Back");

  const other = await anotherPhone();
  await other.setClock(`${day(16)}T10:00`);
  await other.signIn(email);
  const { meals, readings, migraineDays, reports, weeks, foodCorrections, history, photos } = VERSION_3.exported;
  const kept = { meals, readings, migraineDays, reports, weeks, foodCorrections, history, photos };
  for (const one of [phone, other]) expect(await one.exportedData()).toMatchObject(kept);
});
