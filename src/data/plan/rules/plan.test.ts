import { group, sum } from "d3-array";
import fc from "fast-check";
import { extractText } from "unpdf";
import { describe, expect, test } from "vitest";
import { PLACES } from "../../diet/recipes/eatingOut";
import { deriveDiet } from "../../diet/rules/diet";
import { recipeMarkId } from "../../diet/rules/marks";
import { placesFor } from "../../diet/rules/placesFor";
import { maySuggest } from "../../food/rules/safety";
import { foodById, FOODS } from "../../food/table/foods";
import { asTitle } from "../../food/text/foods";
import { FONTS } from "../../report/pdf/testing/readPdf";
import { planSchema } from "../../schema/plan";
import { DIET_TYPES } from "../../schema/vocabulary";
import { diaryOf, foodsOf, reportOn, sampleReport, SEEDED } from "../../testing/diaries";
import { addDays, datesBetween, toInstant } from "../../time/calendar";
import { planPdf } from "../pdf/planPdf";
import { dishName, weekSummary } from "../text/dishes";
import { shoppingText } from "../text/groceries";
import { menuOf } from "./menu";
import { planWeek } from "./planWeek";
import { anotherFor, keysOf, servingsOf } from "./servings";
import { shoppingList } from "./shoppingList";

const FROM = "2027-03-15";
const DATES = datesBetween(FROM, addDays(FROM, 6));
const FIRST_WEEK = { from: FROM, earlier: [] };
const SAMPLE = sampleReport().meals;
const ALLERGIES = [
  "Gluten",
  "Milk",
  "Eggs",
  "Soya",
  "Tree nuts",
  "Peanuts",
  "Fish",
  "Shellfish",
  "Sesame",
  "Celery",
  "Mustard",
  "Sulphites",
  "Lupin",
  "Tomato",
  "Legumes",
  "Onion",
];

const menuFor = (answers = {}, meals = SAMPLE, marks = []) => menuOf(deriveDiet(meals, foodsOf(answers), marks));
const planFor = (menu) => ({ from: FROM, days: planWeek(menu, FIRST_WEEK) });
const weekFor = (menu) => servingsOf(planFor(menu), [], menu);
const keys = (week) => week.map(({ option }) => option?.key);
const eaten = (foods, ratings, type) => ratings.split(" ").map((rating) => [rating, foods, type]);

const answers = fc.record({
  dietType: fc.constantFrom(...DIET_TYPES),
  allergies: fc.subarray(ALLERGIES, { maxLength: 3 }),
});

describe("for any diet and any three allergies", () => {
  test("a day has three meals with enough carbohydrate, unless no dish is left for one", () => {
    fc.assert(
      fc.property(answers, (given) => {
        const menu = menuFor(given);
        const plan = planFor(menu);
        expect(planSchema.safeParse({ ...plan, madeAt: toInstant(0) }).error).toBeUndefined();
        for (const day of group(servingsOf(plan, [], menu), ({ date }) => date).values()) {
          expect(day.slice(0, 3).map(({ slot }) => slot)).toEqual(["breakfast", "lunch", "dinner"]);
          for (const { slot, option } of day) {
            const kind = slot === "lunch" || slot === "dinner" ? "main" : slot;
            expect(option !== undefined).toBe(menu.options.some((other) => other.kind === kind));
          }
          if (day.every(({ option }) => option))
            expect(sum(day, ({ option }) => option.nutrients.carbG)).toBeGreaterThanOrEqual(150);
        }
      }),
      SEEDED,
    );
  });

  test("no plan, list or card holds a refused food, though the plan was made before the allergy was known", () => {
    fc.assert(
      fc.property(answers, answers, (then, now) => {
        const [before, menu] = [menuFor(then), menuFor(now)];
        const plan = planFor(before);
        const first = servingsOf(plan, [], before);
        const week = servingsOf(plan, anotherFor(first[2], first, before, FIRST_WEEK), menu);
        const orders = placesFor(menu.diet).flatMap(({ orders, changes }) => [
          ...orders.map(({ foods }) => foods),
          ...changes.map(({ eat }) => eat),
        ]);
        const ids = [
          ...week.flatMap(({ option }) => option?.ingredients.map(([id]) => id) ?? []),
          ...shoppingList(week, DATES, 2).flatMap(({ items }) => items.map(({ food }) => food.id)),
          ...orders.flat(),
        ];
        expect(ids.length).toBeGreaterThan(PLACES.length);
        expect(ids.filter((id) => !maySuggest(foodById(id), foodsOf(now)))).toEqual([]);
      }),
      SEEDED,
    );
  });

  test("nor does the PDF, which has each dish", async () => {
    await fc.assert(
      fc.asyncProperty(answers, async (now) => {
        const servings = servingsOf(planFor(menuFor()), [], menuFor(now));
        const shopping = { people: 1, dates: DATES, sections: shoppingList(servings, DATES, 1) };
        const { text } = await extractText(new Uint8Array(planPdf({ from: FROM, servings, shopping }, FONTS, null)), {
          mergePages: true,
        });
        const listed = FOODS.filter(({ name }) => text.includes(`${asTitle(name)}: `));
        expect(listed.length).toBeGreaterThan(10);
        expect(listed.filter((food) => !maySuggest(food, foodsOf(now))).map(({ id }) => id)).toEqual([]);
        for (const { option } of servings) expect(text).toContain(option ? dishName(option) : "No dish suits");
      }),
      { ...SEEDED, numRuns: 8 },
    );
  }, 30_000);
});

describe("a week", () => {
  test("shares few dishes with the one before", () => {
    const menu = menuFor();
    const first = keysOf(planFor(menu));
    const second = keysOf({ days: planWeek(menu, { from: addDays(FROM, 7), earlier: [first] }) });
    expect([...second].filter((key) => first.has(key)).length).toBeLessThan(3);
  });

  test("stays put when the model changes, and loses only the dishes that a new allergy rules out", () => {
    const plan = planFor(menuFor());
    const before = servingsOf(plan, [], menuFor());
    expect(keys(servingsOf(plan, [], menuFor({}, SAMPLE.slice(0, 20))))).toEqual(keys(before));

    const after = servingsOf(plan, [], menuFor({ allergies: ["Eggs"] }));
    const hasEgg = ({ option }) =>
      option.ingredients.some(([id]) => !maySuggest(foodById(id), foodsOf({ allergies: ["Eggs"] })));
    expect(before.some(hasEgg)).toBe(true);
    expect(before.map((serving, index) => serving.option.key !== after[index].option.key)).toEqual(before.map(hasEgg));
  });

  test("never has a dish again that the patient has refused", () => {
    const [{ option }] = weekFor(menuFor()).filter(({ option }) => option.recipe);
    const menu = menuFor({}, SAMPLE, [{ id: recipeMarkId(option.key), tried: false, dismissed: true }]);
    expect([...keys(servingsOf(planFor(menuFor()), [], menu)), ...keys(weekFor(menu))]).not.toContain(option.key);
  });

  test("gives a new dish each time that another is asked for, and takes the leftovers along", () => {
    const menu = menuFor();
    const plan = planFor(menu);
    const seen = [];
    for (let choices = [], taps = 0; taps < 10; taps++) {
      const week = servingsOf(plan, choices, menu);
      const dinner = week.find(({ batch }) => batch === "cookTwice");
      expect(dinner.date).toBe(FROM);
      seen.push(dinner.option.key);
      choices = anotherFor(dinner, week, menu, FIRST_WEEK);
    }
    expect(new Set(seen).size).toBe(10);
  });

  test("completes a light steady meal of her own, and leaves out pizza however steady it was", () => {
    const diary = [
      ...eaten(["Salmon", "Broccoli"], "green green green green", "dinner"),
      ...eaten(["Pepperoni pizza"], "green green green green", "lunch"),
    ];
    const menu = menuFor({}, reportOn(diaryOf(diary)).meals);
    const own = menu.options.filter((option) => option.own).map(dishName);
    expect(own).toEqual([expect.stringMatching(/^Salmon and broccoli, with .*rye bread/)]);
    expect(weekSummary(weekFor(menu), menu).join(" ")).toContain("one of your own steady meals");
  });
});

describe("the shopping list", () => {
  const week = weekFor(menuFor());
  const itemsOf = (...rest) => shoppingList(week, ...rest).flatMap(({ items }) => items);
  const gramsOf = (items) => sum(items, ({ grams }) => grams);

  test("adds up to what the week's dishes hold, for each person", () => {
    expect(gramsOf(itemsOf(DATES, 3))).toBeCloseTo(
      3 *
        sum(
          week.flatMap(({ option }) => option.ingredients),
          ([, grams]) => grams,
        ),
    );
    expect(sum(DATES, (date) => gramsOf(itemsOf([date], 1)))).toBeCloseTo(gramsOf(itemsOf(DATES, 1)));
  });

  test("keeps a tick for fewer days, drops it when more is needed, and shares only what is left", () => {
    const [{ food, grams }] = itemsOf(DATES, 1).filter((item) =>
      itemsOf([FROM], 1).some((other) => other.food === item.food),
    );
    const ticked = [{ name: food.id, grams }];
    const isTicked = (dates, people) => itemsOf(dates, people, ticked).find((item) => item.food === food).isTicked;
    expect([isTicked(DATES, 1), isTicked([FROM], 1), isTicked(DATES, 2)]).toEqual([true, true, false]);
    expect(shoppingText(shoppingList(week, DATES, 1))).toContain(`- ${asTitle(food.name)}: `);
    expect(shoppingText(shoppingList(week, DATES, 1, ticked))).not.toContain(`- ${asTitle(food.name)}: `);
  });
});
