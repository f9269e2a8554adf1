import fc from "fast-check";
import { expect, test } from "vitest";
import { refusalOf } from "../food/safety";
import { weekSchema } from "../schema/programme";
import { DIET_TYPES, MEAL_TYPES, RATINGS } from "../schema/vocabulary";
import { ideaText } from "../text/advice";
import { learn } from "../therapy/diet/dishes";
import { outlookOf, swapOptions } from "../therapy/diet/outlook";
import { safeToday } from "../therapy/diet/safeToday";
import { diaryOf, foodsOf, HISTORY, mealAt, reportOn, SEEDED, START } from "../therapy/testing/diaries";
import { itemsOf } from "./advice";
import { menuFor, myDiet } from "./myDiet";
import { readPdf } from "./pdf/testing/readPdf";

const STARCHES = ["white rice", "cornflakes", "bagel", "pasta", "cheesecake", "cola"];
/** These are drawn only into green meals, so advice has no reason to name one unless it suggests it. */
const GENTLE = ["omelette", "salmon", "walnuts", "cheddar", "falafel", "crabmeat", "applesauce", "steak", "avocado"];
const NEVER = ["red wine", "latte", "zorblat bar"];
const MEDICINES = ["propranolol", "sumatriptan 50 mg", "zorvatan"];
const ANY_MEDICINE = /propranolol|sumatriptan|zorvatan/i;

const restrictions = fc.record({
  dietType: fc.constantFrom(...DIET_TYPES),
  allergies: fc.subarray(["Eggs", "Fish", "Nuts", "Milk", "Gluten", "Chickpeas", "Shellfish", "Apple"], {
    maxLength: 2,
  }),
});
const some = (names, minLength, maxLength) => fc.subarray(names, { minLength, maxLength });
const dish = fc.oneof(
  fc.tuple(fc.constant("green"), some([...GENTLE, ...NEVER], 1, 3)),
  fc.tuple(fc.constantFrom("red", ...RATINGS), some(STARCHES, 1, 2)),
);
const repeated = fc
  .tuple(dish, some(MEDICINES, 0, 1), fc.constantFrom(...MEAL_TYPES), fc.integer({ min: 1, max: 3 }))
  .map(([[rating, foods], tablets, type, count]) => Array(count).fill([rating, [...foods, ...tablets], type]));

/** A report made under one set of answers, perhaps before there was a model, and read under another. */
const cases = fc
  .tuple(fc.array(repeated, { minLength: 5, maxLength: 12 }), restrictions, restrictions, fc.boolean())
  .map(([entries, then, now, isOld]) => {
    const history = { ...HISTORY, ...then, preventiveMeds: isOld ? [] : ["Zorvatan"] };
    const report = reportOn(diaryOf(entries.flat()), { history });
    const today = { ...history, ...now, preventiveMeds: ["Zorvatan"] };
    return { report: isOld ? { ...report, advice: undefined } : report, today, foods: foodsOf(today) };
  });

const namesIn = (list) => list.toLowerCase().split(/, | and | or /);
const offeredIn = (idea) => namesIn(idea.split(", or try ")[1] ?? "");
const refused = (names, foods) => names.filter((name) => name && !/^\d+ more$/.test(name) && refusalOf(name, foods));
const ruledOutIn = (text, foods) =>
  refused([...GENTLE, ...NEVER], foods).filter((name) => text.toLowerCase().includes(name));

test("My diet and the report's outline suggest nothing that the filter refuses, and name no medicine", () => {
  let suggestions = 0;
  fc.assert(
    fc.property(cases, ({ report, foods }) => {
      const diet = myDiet(report, foods, []);
      const toEat = [
        ...itemsOf(diet.all, "breakfast", "main", "snack", "prefer").map(({ title }) => title),
        ...menuFor(START, diet).map(({ item }) => item.title),
        ...itemsOf(diet.all, "swaps").map(({ sides }) => sides[1].label),
      ];
      const offered = itemsOf(diet.all, "ideas").flatMap(({ title }) => offeredIn(title));
      expect(refused([...toEat.flatMap(namesIn), ...offered], foods)).toEqual([]);
      suggestions += itemsOf(diet.all, "swaps").length;

      const words = JSON.stringify([diet.all, diet.changes], (key, value) => (key === "meals" ? undefined : value));
      expect(words).not.toMatch(ANY_MEDICINE);
      expect(ruledOutIn(words, foods)).toEqual([]);

      const toLeave = [
        ...itemsOf(diet.all, "swaps", "ideas").map(({ sides }) => sides[0].label),
        ...itemsOf(diet.all, "limit").flatMap(({ title }) => namesIn(title)),
      ];
      expect(toLeave.filter((left) => toEat.some((one) => one === left || namesIn(one).includes(left)))).toEqual([]);
    }),
    SEEDED,
  );
  expect(suggestions).toBeGreaterThan(40);
});

test("nor does a forecast", () => {
  let swaps = 0;
  fc.assert(
    fc.property(cases, some([...STARCHES, ...MEDICINES], 1, 3), ({ report, foods }, names) => {
      const learnt = learn([], report.meals, foods);
      const options = swapOptions(learnt, safeToday(report, foods), () => false);
      const { swap, idea } = outlookOf(mealAt(0, names), learnt, options) ?? {};
      expect(refused([...(swap ?? []).map(({ name }) => name), ...(idea?.gentler ?? [])], foods)).toEqual([]);
      expect(idea ? ideaText(idea) : "").not.toMatch(ANY_MEDICINE);
      if (swap) swaps += 1;
    }),
    SEEDED,
  );
  expect(swaps).toBeGreaterThan(10);
});

test("nor does the PDF", async () => {
  await fc.assert(
    fc.asyncProperty(cases, async ({ report, today, foods }) => {
      const { pages, text } = await readPdf(report, today);
      const summary = pages[0].text.slice(pages[0].text.indexOf("Food advice"));
      const chapter = text.slice(text.lastIndexOf("Food advice"), text.indexOf("All meals, smallest"));
      expect(chapter).toContain("things to try");
      expect(summary + chapter).not.toMatch(ANY_MEDICINE);
      expect(ruledOutIn(summary + chapter, foods)).toEqual([]);
    }),
    { ...SEEDED, numRuns: 20 },
  );
}, 30_000);

test("a food to limit that has since become an allergy is not one to have less often", () => {
  const report = reportOn(diaryOf(Array(3).fill(["red", ["bagel"], "lunch"])));
  const changes = (allergies) => myDiet(report, foodsOf({ allergies }), []).changes.map(({ sentence }) => sentence);
  expect(changes([])).toContain("Have bagel less often");
  expect(changes(["Gluten"]).join()).not.toContain("bagel less");
});

test("advice on foods with the longest names makes a week that the server takes", () => {
  const wordy = [1, 2, 3, 4, 5].map((count) => `${count} eggs`.padEnd(300, "."));
  const { changes } = myDiet(reportOn(diaryOf(Array(4).fill(["green", wordy]))), foodsOf(), []);
  expect(Math.max(...changes.map(({ sentence }) => sentence.length))).toBeGreaterThan(1500);
  expect(changes.filter((change) => !weekSchema.safeParse({ number: 1, change }).success)).toEqual([]);
});
