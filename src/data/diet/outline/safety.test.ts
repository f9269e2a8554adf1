import fc from "fast-check";
import { expect, test } from "vitest";
import { identify } from "../../food/rules/identify";
import { mayCutDown, maySuggest } from "../../food/rules/safety";
import { FOODS } from "../../food/table/foods";
import { changeToday, toPicked } from "../../programme/text/pickedChange";
import { readPdf } from "../../report/pdf/testing/readPdf";
import { DIET_TYPES, MEAL_TYPES, RATINGS } from "../../schema/vocabulary";
import { diaryOf, foodsOf, HISTORY, mealAt, reportOn, SEEDED } from "../../testing/diaries";
import { outlookOf } from "../rules/outlook";
import { changeText } from "../text/change";
import { improvedItems, improvementText } from "../text/improvement";
import { adviceOutline, itemsOf } from "./advice";
import { changesToTry } from "./myDiet";

const STARCHES = ["white rice", "cornflakes", "bagel", "pasta", "cheesecake", "cola", "beer"];
const GENTLE = ["omelette", "salmon", "walnuts", "cheddar", "falafel", "crabmeat", "steak", "avocado", "red wine"];
/** No food of the table is called so, and each holds a q that is not followed by u. */
const STRANGE = ["Propranalolq", "qzorvatan 50 mg", "Qorn bake", "=qmd|calc", "gran's qeenwa"];
const ANY_STRANGE = /q(?!u)/i;

const word = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...STRANGE) },
  { weight: 2, arbitrary: fc.constantFrom(...FOODS.flatMap(({ names }) => names)) },
  { weight: 1, arbitrary: fc.string({ unit: "grapheme", maxLength: 5 }).map((text) => `${text}q`) },
);
const joiner = fc.constantFrom(" ", ", ", " with ", " and ", " + ", " no ");
const rarely = (arbitrary, usual) => fc.oneof({ weight: 4, arbitrary: fc.constant(usual) }, arbitrary);
const line = (foods) =>
  fc
    .tuple(
      fc.constantFrom(...foods),
      rarely(fc.tuple(joiner, word), []),
      rarely(fc.tuple(fc.constantFrom("200 g", "1 cup", ""), joiner, word), []),
    )
    .map(([food, added, portion]) => ({ name: food + added.join(""), portion: portion.join("") || null }));
const lines = (foods) =>
  fc.array(fc.oneof({ weight: 8, arbitrary: line(foods) }, line(STRANGE)), { minLength: 1, maxLength: 2 });
const dish = fc.oneof(
  fc.tuple(fc.constant("green"), lines(GENTLE)),
  fc.tuple(fc.constantFrom("red", "red", ...RATINGS), lines(STARCHES)),
);
const repeated = fc
  .tuple(dish, fc.constantFrom(...MEAL_TYPES), fc.integer({ min: 1, max: 3 }), rarely(fc.constant(130), 90))
  .map(([[rating, items], type, count, baselineMgdl]) => Array(count).fill([rating, items, type, baselineMgdl]));

const meaning = fc.oneof(
  fc.constantFrom(...FOODS).map(({ id }) => ({ is: "food", food: id })),
  fc.constantFrom({ is: "medicine" }, { is: "unlisted" }),
);
const answers = fc.record({
  dietType: fc.constantFrom("omnivore", ...DIET_TYPES),
  allergies: fc.subarray(["Eggs", "Fish", "Nuts", "Milk", "Gluten", "Chickpeas", "Shellfish", "Apple"], {
    maxLength: 2,
  }),
  corrections: fc.array(fc.record({ name: fc.constantFrom(...STRANGE, ...GENTLE), meaning }), { maxLength: 3 }),
});

/** A report made, and changes picked, under one set of answers, and read under another. */
const cases = fc
  .tuple(fc.array(repeated, { minLength: 6, maxLength: 14 }), answers, answers)
  .map(([entries, then, now]) => {
    const diary = diaryOf(entries.flat());
    const offered = changesToTry(adviceOutline(reportOn(diary), foodsOf(then))).map(({ change }) => toPicked(change));
    const typed = diary.meals.flatMap(({ items: [{ name }] }) => [
      { id: "meal:1", sentence: `Have ${name} for lunch`, foods: [name] },
      { id: `limit:${name}`, sentence: `Have ${name} less often`, foods: [] },
    ]);
    const picked = [...offered.slice(0, 3), ...typed.slice(0, 2), ...typed.slice(-2)];
    const weeks = picked.map((change, index) => ({ number: index + 1, change }));
    return { report: reportOn({ ...diary, weeks }), picked, today: { ...HISTORY, ...now }, foods: foodsOf(now) };
  });

/** Longest first, so that "white rice" is taken out before "rice" is looked for. */
const BY_LENGTH = FOODS.toSorted((a, b) => b.name.length - a.name.length);

/** The table's foods that a text names. */
function foodsNamedIn(text) {
  let rest = ` ${text.toLowerCase()} `.replace(/[.,;:]|\s+/g, " ");
  return BY_LENGTH.filter(({ name }) => {
    const parts = rest.split(` ${name.toLowerCase()} `);
    rest = parts.join("  ");
    return parts.length > 1;
  });
}

function expectSafe(text, mayName, foods) {
  expect(text).not.toMatch(ANY_STRANGE);
  expect(
    foodsNamedIn(text)
      .filter((food) => !mayName(food, foods))
      .map(({ id }) => id),
  ).toEqual([]);
}

const wordsOf = ({ title, evidence, sides, change }) =>
  [title, evidence, ...sides.map(({ label }) => label), changeText(change)].join(". ");

test("whatever was typed, My diet, the report and the weeks name only table foods that today's filter passes", () => {
  let swaps = 0;
  fc.assert(
    fc.property(cases, ({ report, picked, foods }) => {
      const advice = adviceOutline(report, foods);
      const all = advice.all.flatMap(({ items }) => items);
      const weeks = picked.map((change) => changeToday(change, foods).sentence);
      expectSafe(
        [...all.map(wordsOf), ...advice.summary.map(({ text }) => text), ...weeks].join(". "),
        mayCutDown,
        foods,
      );

      const toEat = [
        ...itemsOf(advice.all, "breakfast", "main", "snack", "prefer").map(wordsOf),
        ...itemsOf(advice.all, "swaps").map(({ sides }) => sides[1].label),
        ...itemsOf(advice.all, "ideas").map(({ title }) => title.split(", or try ")[1] ?? ""),
        ...weeks.filter((sentence) => / for (breakfast|lunch|dinner)$/.test(sentence)),
      ];
      expectSafe(toEat.join(". "), maySuggest, foods);

      const toLeave = itemsOf(advice.all, "swaps", "ideas", "limit").map(({ change }) => change.leave[0]);
      const meals = itemsOf(advice.all, "breakfast", "main", "snack", "swaps").flatMap(({ change }) => change.eat);
      expect(meals.filter((food) => toLeave.includes(food))).toEqual([]);
      swaps += itemsOf(advice.all, "swaps").length;
    }),
    SEEDED,
  );
  expect(swaps).toBeGreaterThan(40);
});

test("so does a forecast, and so does the meal that its improvement would log", () => {
  const kinds = [];
  fc.assert(
    fc.property(cases, lines(STARCHES), ({ report, foods }, items) => {
      const { diet } = adviceOutline(report, foods);
      const { improvement, plate } = outlookOf(mealAt(0, items), diet.learnt, diet) ?? {};
      if (!improvement) return;
      kinds.push(improvement.kind);
      const { text, basis } = improvementText(improvement);
      expectSafe(improvement.kind === "version" ? basis : text, mayCutDown, foods);
      const before = plate.lines.flatMap(({ parts }) => parts.map(({ food }) => food));
      const after = (improvedItems(plate, improvement) ?? []).flatMap((item) => identify(item, foods).parts);
      expect(after.filter(({ food }) => !before.includes(food) && !maySuggest(food, foods))).toEqual([]);
    }),
    SEEDED,
  );
  expect(new Set(kinds)).toEqual(new Set(["version", "swap", "idea"]));
});

test("and the PDF", async () => {
  await fc.assert(
    fc.asyncProperty(cases, async ({ report, today, foods }) => {
      const { summary, text } = await readPdf(report, today);
      const between = (all, from, to) => all.slice(all.lastIndexOf(from), all.indexOf(to, all.lastIndexOf(from)));
      const parts = [between(summary, "Food advice", "Page 1"), between(text, "Food advice", "All meals, smallest")];
      expect(parts.filter((part) => part.length < 30)).toEqual([]);
      expect(parts[1]).toContain("Changes tried");
      // The advice on breakfasts speaks of sugar and flour in general.
      expectSafe(parts.join(". ").replace(/less sugar and white flour|add vegetables/g, ""), mayCutDown, foods);
    }),
    { ...SEEDED, numRuns: 20 },
  );
}, 30_000);
