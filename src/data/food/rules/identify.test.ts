import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { SEEDED } from "../../testing/diaries";
import { contextOf, names } from "../../testing/foodContexts";
import { FOODS } from "../table/foods";
import { foodKey } from "./foodName";
import { identify } from "./identify";

const anyone = contextOf();
const read = (name, portion = null, context = anyone) => identify({ name, portion }, context);
const summary = ({ certainty, parts }) => `${certainty}: ${parts.map((part) => part.food.id).join(" ")}`;

describe("names", () => {
  test.each([
    ["Tomato Soups", "known: tomato-soup"],
    ["corn flakes", "known: cornflakes"],
    ["CRÈME FRAÎCHE", "known: sour-cream"],
    ["Tunafish sandwich", "known: tuna-sandwich"],
    ["organic grilled zucchini", "known: courgette"],
    ["M&S chicken salad", "known: chicken-salad"],
    ["Rice, brown", "known: brown-rice"],
    ["Soup + bread", "known: soup bread"],
    ["mac 'n' cheese", "known: macaroni-cheese"],
    ["oats with milk", "known: oats milk"],
    ["jam on toast", "known: jam toast"],
    ["milk, oats", "known: milk oats"],
    ["peach yogurt", "known: yoghurt peach"],
    ["stilton cheese", "known: blue-cheese"],
    ["almond milk kefir", "known: kefir almond-milk"],
    ["pasta sauce scrambled eggs", "guessed: scrambled-eggs tomato-sauce"],
    ["peanut butter toast", "known: toast peanut-butter"],
    ["lasagne salad", "guessed: lasagne salad"],
    ["salmon 2 potatoes", "known: salmon potato"],
    ["chips", "guessed: fries"],
    ["bannana", "guessed: banana"],
    ["Zorblat bar", "guessed: cereal-bar"],
    ["rice and zorblat", "guessed: white-rice"],
    ["Zorblat", "unknown: "],
    ["?!", "unknown: "],
  ])("“%s” is %s", (name, expected) => expect(summary(read(name))).toBe(expected));

  test("an unknown food counts as 18 g of carbohydrate, also beside water", () => {
    expect([read("Zorblat").carbG, read("water + zorblat").carbG]).toEqual([18, 18]);
  });

  test("singular and plural, letter case and accents make no other food", () => {
    expect(foodKey(" Tomato  soups")).toBe(foodKey("tomato soup"));
    expect(foodKey("Jalapeños")).toBe(foodKey("jalapeno"));
    expect(new Set(names("tomato soup|tomato|米饭|面条|?|!").map(foodKey)).size).toBe(6);
  });
});

describe("a negation or a qualifier never makes a wrong known food", () => {
  test.each([
    ["coffee, no sugar", "known: coffee"],
    ["tea without milk or sugar", "known: tea"],
    ["tea with milk, no sugar", "known: tea milk"],
    ["coffee with 3 sugars", "known: coffee sugar"],
    ["decaf coffee", "known: decaf-coffee"],
    ["Coke, diet", "guessed: diet-cola"],
    ["sugar-free lemonade", "guessed: diet-soft-drink"],
    ["gluten-free bread", "known: gluten-free-bread"],
    ["gluten-free brownie", "guessed: brownie"],
    ["nut-free granola", "guessed: granola"],
    ["sugar-free jam", "guessed: jam"],
    ["burger, no bun", "guessed: hamburger"],
    ["jackfruit tacos", "guessed: taco jackfruit"],
    ["keto bread", "guessed: bread"],
    ["vegan lasagne", "guessed: lasagne"],
    ["no sugar", "unknown: "],
  ])("“%s” is %s", (name, expected) => expect(summary(read(name))).toBe(expected));

  test("sugar in a coffee counts, in the name and in the portion", () => {
    expect(read("coffee with 3 sugars").carbG).toBeCloseTo(12, 0);
    expect(read("coffee", "1 mug with 2 sugars").carbG).toBeCloseTo(8, 0);
    expect(read("tea with milk").carbG).toBeLessThan(5);
  });
});

describe("portions", () => {
  test.each([
    ["egg", "3", 150],
    ["2 eggs", null, 100],
    ["almonds", "15", 18],
    ["almonds", "1", 28],
    ["granola (90g)", null, 90],
    ["rice", "1 1/2 cups", 237],
    ["rice", "½ cup", 79],
    ["rice", "150", 150],
    ["milk", "0,25 l", 250],
    ["2% milk", "8 fl oz", 227],
    ["toast", "two slices", 54],
    ["toast", "2 slices (70 g)", 70],
    ["half a banana", null, 59],
    ["apple", "large", 238],
    ["apple slices", null, 170],
    ["peanut butter", "2 tbsp", 32],
    ["chicken + rice", "400 g", 400],
    ["toast", "200 slices", 270],
    ["rice", "one and a half cups", 237],
    ["lasagne 1 piece garlic bread", null, 355],
    ["chicken 200 g rice 150 g", null, 350],
    ["4 glucose tabs", null, 16],
    ["apple", "0 g", 170],
    ["apple", "as usual", 170],
  ])("“%s” with the portion “%s” weighs %i g", (name, portion, grams) => {
    expect(Math.round(read(name, portion).parts.reduce((sum, part) => sum + part.grams, 0))).toBe(grams);
  });
});

test.each(["200 g and peanuts", "200 g, peanuts", "200 g with peanuts", "200g & peanuts", "200 g plus peanuts"])(
  "a food in the portion “%s” is part of the meal",
  (portion) => expect(summary(read("Chicken", portion))).toBe("known: chicken peanuts"),
);

describe("medicines", () => {
  test.each(
    names(
      "Propranolol|propanolol 40|Melatonin (3mg)|2 Nurofen Express|nebivolol|rizatriptan wafer|Zorblatin 50mg|ginger capsules|💊",
    ),
  )("“%s” is a medicine and no food", (name) =>
    expect(read(name)).toMatchObject({ medicine: true, certainty: "known", kcal: 0 }),
  );

  test("a dose in the portion gives a medicine away", () => {
    expect([read("Zorblatin", "50 mg").medicine, read("Zorblatin", "1 tablet").medicine]).toEqual([true, true]);
    expect(read("Dextrose", "3 tablets")).toMatchObject({ medicine: true, carbG: expect.closeTo(12, 0) });
  });

  test("a tablet of sugar is no food to name, but its sugar counts", () => {
    expect(read("2 honey lozenges")).toMatchObject({ medicine: true, parts: [{ isSure: false }] });
    expect(read("2 honey lozenges").carbG).toBeGreaterThan(5);
  });

  test("the food beside a medicine still counts", () => {
    expect(read("toast + topiramate")).toMatchObject({ medicine: true, carbG: read("toast").carbG });
  });

  test("the patient's own medicines are known, and the foods in their names stay foods", () => {
    const context = contextOf({ medicines: ["Zorblatin 10 mg at night", "ginger extract"] });
    expect(names("zorblatin|ginger|night").map((name) => read(name, null, context).medicine)).toEqual([
      true,
      false,
      false,
    ]);
  });
});

describe("the patient's corrections", () => {
  const corrected = (...corrections) =>
    contextOf({ corrections: corrections.map(([name, meaning]) => ({ name, meaning })) });

  test("hold for the name in any amount, and make it known", () => {
    const context = corrected(["Chips", { is: "food", food: "crisps" }]);
    expect(summary(read("chips (60 g)", null, context))).toBe("known: crisps");
    expect(read("chips (60 g)", null, context).parts[0].grams).toBe(60);
  });

  test.each([
    ["Stovies with peas", "known: stew peas"],
    ["bread, 2 stovies", "known: bread stew"],
    ["leftover nan's bake and salad", "known: lasagne salad"],
    ["chips and salsa", "known: crisps salsa"],
    ["fish and chips", "known: fish-and-chips"],
    ["toast + boost", "known: toast"],
    ["rice with tofu", "guessed: white-rice"],
  ])("hold inside the longer line “%s”", (name, expected) => {
    const food = (id) => ({ is: "food", food: id });
    const context = corrected(
      ["Stovies", food("stew")],
      ["Nan's bake", food("lasagne")],
      ["Chips", food("crisps")],
      ["Boost", { is: "medicine" }],
      ["Tofu", { is: "unlisted" }],
    );
    expect(summary(read(name, null, context))).toBe(expected);
  });

  test("can make a name a medicine, or none of the table's foods", () => {
    const context = corrected(["Boost", { is: "medicine" }], ["water", { is: "unlisted" }]);
    expect(read("boost", null, context)).toMatchObject({ medicine: true, kcal: 0 });
    expect(read("water", null, context)).toMatchObject({ certainty: "unknown", carbG: 18 });
  });

  test("the later of two holds, and a food that this version lacks is unknown", () => {
    const context = corrected(["chips", { is: "medicine" }], ["Chips", { is: "food", food: "from-a-later-table" }]);
    expect(read("chips", null, context)).toMatchObject({ certainty: "unknown", medicine: false });
  });
});

test("any text gives amounts that a person could eat", () => {
  const word = fc.oneof(
    fc.constantFrom(...FOODS.map((food) => food.name)),
    fc.constantFrom(...names("with|no|free|(|)|,|+|0|1/0|2|9999|1e9|g|kg|cups|half|x|%|mg|diet|constructor")),
    fc.string({ unit: "binary", maxLength: 6 }),
  );
  const text = fc.array(word, { maxLength: 8 }).map((words) => words.join(" "));
  fc.assert(
    fc.property(text, text, (name, portion) => {
      const { carbG, fibreG, parts } = read(name, portion);
      expect(fibreG).toBeGreaterThanOrEqual(0);
      expect(carbG).toBeGreaterThanOrEqual(fibreG);
      for (const { grams } of parts) expect(grams).toBeLessThanOrEqual(3000);
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});
