import { pdfText } from "./support/diaries";
import { expect, test } from "./support/fixtures";
import { openOn } from "./support/headaches";
import { day, type Phone } from "./support/Phone";
import { exportedText, startOfWeek, withFirstReport } from "./support/weeks";

const plan = (phone: Phone) => phone.page.getByRole("region", { name: "Meal plan" });
const dish = (phone: Phone, slot: string) =>
  plan(phone)
    .getByRole("link", { name: new RegExp(`^${slot}`) })
    .locator("strong");
const headline = (phone: Phone) => phone.page.locator("h2.headline").filter({ visible: true });

async function openDiet(phone: Phone) {
  await phone.goTo("Diet", "My diet");
  await dish(phone, "Dinner").waitFor();
}

async function dishesOfWeek(phone: Phone) {
  const names = [];
  for (const button of await plan(phone).getByRole("group").getByRole("button").all()) {
    await button.click();
    await expect(button).toHaveAttribute("aria-pressed", "true");
    names.push(await plan(phone).locator("a strong").allTextContents());
  }
  await plan(phone).getByRole("group").getByRole("button").first().click();
  return names;
}

test("the diet takes the middle tab with findings and a week's plan, whose dishes are changed, refused and logged", async ({
  phone,
  page,
  server,
}) => {
  await withFirstReport(phone, server);
  await expect(phone.text(/^\d+ sweet drinks in 14 days/)).toBeVisible();
  const [pageOne] = (await exportedText(phone)).split("Page 1 of");
  expect(pageOne).toMatch(/Findings \d+ sweet drinks in 14 days;.*Meal plan Offered each week/);
  await expect(page.locator("ion-tab-button")).toHaveText(["Home", "Diary", "Diet", "Report", "Settings"]);
  await openDiet(phone);
  await expect(plan(phone)).toContainText("Eat to appetite");

  const first = await dish(phone, "Dinner").textContent();
  await phone.tap(`Another dish instead of ${first}`);
  await expect(dish(phone, "Dinner")).not.toHaveText(first);
  await phone.tap("Undo");
  await phone.tap(new RegExp(`^Dinner .*${first}`));
  await phone.tap("Never this");
  await expect(headline(phone)).not.toHaveText(first);
  const second = await headline(phone).textContent();
  await phone.doubleTap("I ate this");
  await expect(phone.text("Logged for 20:00")).toBeVisible();
  await phone.tap("Back");
  await expect(plan(phone).getByRole("link", { name: /^Dinner/ })).toContainText("Eaten");
  expect((await dishesOfWeek(phone)).flat()).not.toContain(first);
  await phone.tap("Dismissed (1)");
  await expect(phone.text(first)).toBeVisible();

  // Breakfast is long over, so its time is asked for.
  const breakfast = await dish(phone, "Breakfast").textContent();
  await dish(phone, "Breakfast").click();
  await phone.openSheet("I ate this");
  await phone.fill("Time of first bite", "08:00");
  await phone.closeSheet("Save");
  await phone.goTo("Diary");
  await expect(page.getByRole("region", { name: "Meals" }).getByRole("button", { name: /^\d/ })).toHaveText([
    new RegExp(`^08:00.*${breakfast}`),
    new RegExp(`^20:00.*${second}`),
  ]);

  // The next day's lunch takes three taps from Home.
  await phone.setClock(`${day(16)}T12:30`);
  await phone.goTo("Home");
  await phone.openSheet("Log meal");
  await page.getByRole("region", { name: "From your plan" }).getByRole("button").click();
  await expect(page.getByRole("region", { name: "Forecast" })).toContainText("Estimated from its foods");
  await phone.closeSheet("Save");
  const { meals } = await phone.exportedData();
  expect(meals.at(-1)).toMatchObject({ type: "lunch", items: [{ madeOf: { ingredients: expect.any(Array) } }] });

  await phone.goToGlucoseAfterTest();
  await expect(page.getByRole("button", { name: "Add reading" })).toBeVisible();
});

test("a plan and its ticks stay put on a second phone, until an allergy or the next week", async ({
  phone,
  page,
  server,
  anotherPhone,
}) => {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  const email = await withFirstReport(phone, server, [], { dietType: "omnivore", allergies: [] });
  await openDiet(phone);
  await phone.tap(`Another dish instead of ${await dish(phone, "Breakfast").textContent()}`);
  await expect(phone.text("Changed.")).toBeVisible();
  const week = await dishesOfWeek(phone);
  const pdf = await pdfText(await phone.download("Print plan and recipes"));
  for (const name of week.flat()) expect(pdf).toContain(name);

  await phone.tap("Shopping list");
  await phone.tap("More people");
  await expect(phone.text("For 2 people")).toBeVisible();
  const boxes = (one: Phone) => one.page.getByRole("region", { name: "Fruit and vegetables" }).getByRole("checkbox");
  await boxes(phone).first().click();
  await phone.syncNow();

  const tablet = await anotherPhone("America/New_York");
  await openOn(tablet, email, 15);
  await openDiet(tablet);
  expect(await dishesOfWeek(tablet)).toEqual(week);
  await tablet.tap("Shopping list");
  await expect(boxes(tablet).first()).toBeChecked();
  // Each ticks something before it has heard of the other.
  await tablet.page.context().setOffline(true);
  await boxes(tablet).nth(1).click();
  await phone.goTo("Diet", "Shopping list");
  await boxes(phone).nth(2).click();
  await phone.syncNow();
  await tablet.page.context().setOffline(false);
  await tablet.syncNow();
  await phone.syncNow();
  await phone.goTo("Diet", "Shopping list");
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(3);
  await phone.tap("Share list");
  await expect(phone.text("The list is copied")).toBeVisible();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared.match(/^- /gm)).toHaveLength((await page.getByRole("checkbox").count()) - 3);
  expect(shared).toMatch(/- (Egg|Milk|Greek yoghurt|Cheddar|Feta):/);

  await phone.goTo("Settings");
  await phone.openSheet("Edit history");
  await phone.giveHistory({ allergies: "milk, eggs" });
  await phone.goTo("Diet", "Shopping list");
  await expect(phone.text(/^(Egg|Milk|Greek yoghurt|Cheddar|Feta)$/)).toHaveCount(0);
  await phone.tap("Back");
  await phone.tap("Eating out");
  await expect(phone.text("Tell the staff about your allergy")).toBeVisible();
  await phone.tap("Italian");
  await expect(phone.text("White beans with tomatoes")).toBeVisible();
  await expect(phone.text("Caprese")).toHaveCount(0);
  await phone.tap("Back");

  await phone.tap("Next week");
  await expect(plan(phone).getByRole("button", { name: "Mon 22 Mar" })).toHaveAttribute("aria-pressed", "true");
  const next = await dishesOfWeek(phone);
  expect(next).not.toEqual(week);
  await startOfWeek(phone, 2);
  await expect(plan(phone).getByRole("heading")).toHaveText("This week");
  expect(await dishesOfWeek(phone)).toEqual(next);
});

test("a meal is checked without being logged, and in Log meal its swap is tapped and taken back", async ({
  phone,
  page,
  server,
}) => {
  const forecast = page.getByRole("region", { name: "Forecast" }).filter({ visible: true });
  await withFirstReport(phone, server, [], { dietType: "omnivore", allergies: ["Fish"] });
  const { meals } = await phone.exportedData();
  await openDiet(phone);
  await phone.tap("Check a meal");
  await phone.fill("A dish", "tuna");
  await expect(forecast).toContainText("may hold something that you are allergic to");
  await phone.fill("A dish", "cornflakes with milk");
  await expect(forecast).toContainText(/Probably .*(large|steeper).*A gentler recipe in place of cornflakes/);
  await forecast.getByRole("link").click();
  await expect(page.getByRole("region", { name: "Steps" })).toContainText("not been tested in a kitchen");
  expect((await phone.exportedData()).meals).toEqual(meals);

  await phone.goTo("Diary");
  await phone.fillMeal(["Cornflakes", "Orange juice"]);
  await expect(forecast.getByRole("status")).toBeInViewport();
  await phone.tap(/^Have this instead/);
  const firstLine = phone.sheet.getByLabel("Food or drink", { exact: true });
  await expect(firstLine).not.toHaveValue("Cornflakes");
  await phone.tap("Back to what I typed");
  await expect(firstLine).toHaveValue("Cornflakes");
  await expect(phone.sheet.getByLabel("Food or drink 2")).toHaveValue("Orange juice");
});
