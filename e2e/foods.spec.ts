import { expect, test } from "./support/fixtures";
import { openOn, seedPatient } from "./support/headaches";
import { day } from "./support/Phone";

const suggestions = (phone) => phone.page.getByRole("group", { name: "Suggestions" }).getByRole("button");

test("the patient's own foods are suggested before the table's, offline and in spite of a typo", async ({
  phone,
  context,
}) => {
  await phone.startTest();
  await phone.logMeal(["Gran's lentil bake"]);
  await context.setOffline(true);
  await phone.setClock(`${day(1)}T12:00`);
  await phone.fillMeal(["lentl"]);
  await expect(suggestions(phone).first()).toHaveText("Gran's lentil bake");
  await phone.tap("Lentil salad");
  await expect(phone.text("Taken as lentil salad")).toBeVisible();
  await expect(phone.sheet).not.toContainText(/kcal|calorie/i);
  await phone.closeSheet("Save");
  await phone.goTo("Diary");
  await expect(phone.text("Lentil salad")).toBeVisible();
});

test("one tap corrects a name for good, on another phone too, and it can be taken back", async ({
  phone,
  anotherPhone,
}) => {
  const email = await phone.startTest();
  await phone.fillMeal(["Chips"]);
  await phone.tap("Guessed as fries. Change");
  await phone.tap("Crisps");
  await expect(phone.text("Taken as crisps")).toBeVisible();
  await phone.closeSheet("Save");
  expect((await phone.exportedData()).foodCorrections).toMatchObject([{ name: "Chips", meaning: { food: "crisps" } }]);

  const other = await anotherPhone();
  await other.signIn(email);
  await other.fillMeal(["chips (30 g)"]);
  await other.tap("Taken as crisps. Change");
  await other.tap("Forget my earlier answer");
  await expect(other.text("Guessed as fries")).toBeVisible();
  await other.closeSheet("Save");
  expect((await other.exportedData()).foodCorrections).toEqual([]);
});

test("a name that looks like the start of another can be explained, and that holds inside a longer line", async ({
  phone,
}) => {
  await phone.startTest();
  await phone.fillMeal(["Stovies"]);
  await expect(suggestions(phone).first()).toBeVisible();
  await phone.tap(/Say what it is$/);
  await phone.fill("Search the foods", "beef stew");
  await phone.tap("Beef stew");
  await phone.fill("Food or drink", "Stovies with peas");
  await expect(phone.text("Taken as beef stew and peas")).toBeVisible();
});

test("a name that is a medicine stops spoiling the meal before it, and Enter in the search saves nothing", async ({
  phone,
  page,
}) => {
  await phone.startTest({ medication: "Vexorin 10 mg" });
  await phone.logMeal(["Porridge"]);
  await phone.setClock(`${day(1)}T08:00`);
  await phone.fillMeal(["vexorin", "Zorblat"]);
  await expect(phone.text("Taken as a medicine")).toHaveCount(1);
  await phone.tap(/Say what it is$/);
  await phone.fill("Search the foods", "zorb");
  await page.keyboard.press("Enter");
  await expect(phone.text("No food has that name")).toBeVisible();
  await phone.tap("A medicine, not a food");
  await expect(phone.text("Taken as a medicine")).toHaveCount(2);
  await phone.closeSheet("Save");
  await phone.goTo("Diary");
  await expect(phone.text("Its two hours run until 09:00")).toBeVisible();
});

test("History offers the common allergens, and goes on once a strange one is explained", async ({ phone, page }) => {
  await phone.startTest();
  await phone.goTo("Settings");
  await phone.openSheet("Edit history");
  await phone.tap("Next");
  await phone.tap("Next");
  await expect(page.getByRole("group", { name: "Common allergens" }).getByRole("button")).toHaveCount(14);
  await phone.fill("Food allergies", "egg, jordbær");
  await phone.tap("Tree nuts");
  await phone.tap("Egg");
  await phone.tap("Next");
  await expect(phone.text("does not recognise “jordbær”")).toBeVisible();
  await phone.fill("Search the foods", "strawb");
  await phone.tap("Strawberries");
  await phone.tap("Next");
  await phone.closeSheet("Submit");
  expect((await phone.exportedData()).history.allergies.sort()).toEqual(["Tree nuts", "jordbær (strawberries)"]);
});

test("Home asks about a stored allergy that the app does not recognise", async ({ phone, server }) => {
  await openOn(phone, await seedPatient(server, 3, [], { allergies: ["Nüsse", "Kreuzallergie"] }), 3);
  await phone.openSheet("Explain this allergy");
  await phone.tap(/^Not a food/);
  await phone.closeSheet("Submit");
  await expect(phone.text("What is your allergy")).toHaveCount(0);
  expect((await phone.exportedData()).history.allergies).toEqual(["Nüsse", "Kreuzallergie (not a food)"]);
});

test("a line keeps its language through an edit, a repeat and a suggestion, until its name is changed", async ({
  phone,
}) => {
  await phone.startTest();
  await phone.logMeal(["Chips"]);
  await phone.switchLanguage("de");
  await phone.setClock(`${day(1)}T12:00`);
  await phone.goTo("Diary");
  await phone.openSheet("Mahlzeit eintragen");
  await phone.tap("Chips");
  await expect(phone.text("Vermutlich Pommes")).toBeVisible();
  await phone.fill("Menge", "2 Handvoll");
  await phone.tap("Weitere Zeile");
  await phone.fill("Essen, Getränk 2", "chips");
  await expect(phone.text("Erkannt als Kartoffelchips")).toBeVisible();
  await phone.tap("Weitere Zeile");
  await phone.fill("Essen, Getränk 3", "Kraeuterq");
  await phone.tap("Kräuterquark");
  await phone.closeSheet("Speichern");

  await phone.switchLanguage("en");
  await phone.goTo("Diary");
  await phone.text(/Kräuterquark/).click();
  await expect(phone.text(/^(Taken|Guessed) as/)).toHaveText([/fries/, /crisps/, /quark with herbs/]);
  await phone.fill("Food or drink 3", "Biscuit");
  await phone.closeSheet("Save");
  expect((await phone.exportedData()).meals.at(-1).items).toEqual([
    { name: "Chips", portion: "2 Handvoll" },
    { name: "chips", portion: null, language: "de" },
    { name: "Biscuit", portion: null },
  ]);
});
