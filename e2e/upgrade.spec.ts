import { TEST_CODE } from "../server/testing/testServer";
import { putDatabase, VERSION_1 } from "../src/data/store/testing/version1";
import { VERSION_3 } from "../src/data/store/testing/version3";
import { pdfText } from "./support/diaries";
import { expect, test } from "./support/fixtures";
import { day, newAddress } from "./support/Phone";
import { photoOn } from "./support/photos";

/** Puts on the phone what a release left there, under a new address, and opens the app on it. */
async function openAfter(phone, request, database, onDay) {
  const email = newAddress();
  await request.post("/api/auth/otp", { data: { email } });
  const { token, user } = await (await request.post("/api/auth/verify", { data: { email, code: TEST_CODE } })).json();
  await phone.page.evaluate(putDatabase, { ...database, name: `diary:${email}` });
  await phone.page.evaluate((json) => (localStorage.session = json), JSON.stringify({ email, userId: user.id, token }));
  await phone.setClock(`${day(onDay)}T10:00`);
  await phone.page.reload();
  // Those releases' consent named no operator.
  await expect(phone.text("Your diary is as you left it.")).toBeVisible();
  return email;
}

async function upgrade(phone, request, database = VERSION_1.database, onDay = 15) {
  const email = await openAfter(phone, request, database, onDay);
  await phone.consent();
  return email;
}

test("a 0.1.0 phone opens whole, and its report and unsent entries reach another phone", async ({
  phone,
  request,
  anotherPhone,
}) => {
  const email = await upgrade(phone, request);
  await expect(phone.text("Week 1 of 12")).toBeVisible();
  await expect(phone.text("Migraine day, intensity 7 of 10")).toBeVisible();
  await phone.goTo("Report");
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

test("a patient of 0.2.0 can export before she agrees again, and lives on in week 5 at her old addresses", async ({
  phone,
  page,
  request,
}) => {
  const { stores } = VERSION_3.database;
  const [first] = stores.week.rows;
  const change = { id: "idea:toast", sentence: "Have a smaller portion of toast", foods: [] };
  const weeks = [
    { ...first, data: { ...first.data, kept: "most" } },
    { ...first, id: "4", data: { number: 4, reviewedOn: day(43) } },
    { ...first, id: "5", data: { number: 5, change } },
  ];
  const inWeek5 = { ...stores, week: { ...stores.week, rows: weeks }, drafts: { ...stores.drafts, rows: [] } };
  await openAfter(phone, request, { ...VERSION_3.database, stores: inWeek5 }, 44);
  const copy = JSON.parse(String(await phone.download("Export a complete copy (JSON)")));
  expect(copy.meals).toEqual(VERSION_3.exported.meals);
  await phone.consent();
  await expect(phone.text("Week 5 of 12")).toBeVisible();

  for (const [path, title] of Object.entries({
    "/home": "Home",
    "/diary": "Diary",
    "/glucose": "Glucose",
    "/report": "Report",
    "/settings": "Settings",
    "/home/week": "Week 5 of 12",
  })) {
    await page.goto(path);
    await phone.expectScreen(title);
  }
  await expect(page.getByRole("region", { name: "Your change for this week" })).toContainText(change.sentence);
  await expect(page.getByRole("region", { name: /habit/ })).toContainText(
    /cornflakes less often.*Week 1: kept on most/,
  );
  await phone.goTo("Diet", "My diet");
  await expect(page.getByRole("region", { name: "Meal plan" }).getByRole("link", { name: /^Dinner/ })).toBeVisible();
});
