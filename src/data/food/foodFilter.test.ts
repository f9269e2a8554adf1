import fc from "fast-check";
import pluralize from "pluralize";
import { describe, expect, test } from "vitest";
import { SEEDED, UNRESTRICTED } from "../therapy/testing/diaries";
import { mayLimit, mayPrefer } from "./foodFilter";
import foodWords from "./foodWords.json";

const names = (text) => text.split("|");
const allowed = (foods, restrictions = {}) =>
  foods.filter((food) => mayPrefer(food, { ...UNRESTRICTED, ...restrictions }));

describe("whoever the patient is", () => {
  test.each([
    ["alcohol", "Red wine|2 beers|2beers|G&T|Gin and tonic|Glühwein|Heineken|glass of rosé|Bailey's|🍷"],
    ["sweets", "Ice-cream|cookies|Brownies|M&M's|m & ms|Crème brûlée|Snickers|apple pies|rice, cake|sweets"],
    ["sugary drinks", "Coca-Cola|orange juice|7-Up|7up|Dr. Pepper|ginger ale|sweet tea|Red Bull|Boost"],
    ["medicines", "Ibuprofen400|sumatriptan|Zolmig 2.5mg|my meds|💊"],
    ["supplements", "Vitamin D|B-12|magnesium|fish oil capsules|whey shake|CoQ10"],
  ])("%s are never to be preferred", (_, foods) => expect(allowed(names(foods))).toEqual([]));

  test.each([
    [
      "only contain a listed word",
      "ginger|kale|rump steak|nectarine|popcorn|portobello|winter squash|caramelised onion",
    ],
    ["are savoury namesakes", "sweet potato|sugar snap peas|crab cakes|shepherd's pie|soda bread|prawn cocktail"],
    ["use a drink as seasoning", "red wine vinegar|coq au vin|lemon juice|peppermint tea"],
    ["say what they lack or weigh", "coffee, no sugar|unsweetened iced tea|med apple|yogurt 150g|omega-3 eggs"],
  ])("foods that %s may be preferred", (_, foods) => expect(allowed(names(foods))).toEqual(names(foods)));

  test("every listed word is caught in the singular, in the plural and in capitals", () => {
    const words = Object.values(foodWords.neverPrefer).flatMap((list) => list.words);
    const spellings = words.flatMap((word) => [word, word.toUpperCase(), /[a-z]$/.test(word) ? pluralize(word) : word]);
    expect(allowed(spellings)).toEqual([]);
  });

  test("any text gets the same answer in another letter case or Unicode form", () => {
    const word = fc.constantFrom("Crème", "brûlée", "oat", "milk", "Käse", "wine", "vinegar", ",", "żurek", "(", "🍕");
    fc.assert(
      fc.property(fc.array(word), fc.string({ unit: "binary" }), (words, allergy) => {
        const restrictions = { allergies: [allergy], dietType: "vegan" };
        const food = words.join(" ");
        expect(mayPrefer(food.toUpperCase().normalize("NFD"), restrictions)).toBe(mayPrefer(food, restrictions));
      }),
      SEEDED,
    );
  });
});

describe("allergies", () => {
  test.each([
    ["Peanuts", "peanut|Peanut butter|peanutbutter|PB toast|chicken satay|mixed nuts", "peas|almonds|pine nuts"],
    ["severe nut allergy", "walnuts|almond milk|pesto|peanuts", "nutmeg|butternut squash|coconut"],
    ["walnut", "walnuts|mixed nuts|trail mix|Waldorf salad", "water chestnuts|peanuts"],
    ["egg", "Eggs|omelette|mayo|eggs, free range", "eggplant"],
    ["lactose intolerance", "milk|cheddar|Greek yoghurt|oats, milk|rice + milk", "oat milk|peanut butter"],
    ["diary", "cheese|latte", "butter beans"],
    ["cow's milk protein", "milk|mozzarella", "protein bar|cowpeas"],
    ["Coeliac", "toast|spaghetti|pitas|couscous|gluten-free bread", "rice|buckwheat|corn tortillas"],
    ["shell fish", "prawns|mussels|crab cakes", "oyster mushrooms"],
    ["shrimp", "prawns|scampi|paella", "salmon"],
    ["soya", "tofu|soy sauce|edamame", "beans"],
    ["blueberries", "blueberry|blue berries", "strawberries"],
    ["straw berries", "strawberry", "apple"],
    ["apple", "Apples|apple sauce", "pineapple"],
    ["kiwi, tomatoes/celery", "kiwis|ketchup|tomato|celeriac", "potatoes"],
    ["corn", "cornflakes|popcorn|polenta", "cornichons"],
    ["Sellerie", "Selleriesalat", "Salat"],
    ["jalapeño", "jalapenos|JALAPEN\u0303O", "pepper"],
    ["花生", "花生酱", "米饭"],
  ])("an allergy written as “%s” blocks %s, but not %s", (allergy, blocked, free) => {
    expect(allowed([...names(blocked), ...names(free)], { allergies: [allergy] })).toEqual(names(free));
  });

  test.each(["none", "N/A", "no known allergies", "-", "0", "penicillin"])("“%s” blocks no food", (allergy) => {
    const foods = names("a banana|eggs, no salt|mac n cheese|yogurt 0%");
    expect(allowed(foods, { allergies: [allergy] })).toEqual(foods);
  });

  test("a food is never preferred for someone who lists it as an allergy", () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[b-h][a-z]{4,11}q$/), (food) => {
        expect(allowed([`grilled ${food}, rice`], { allergies: ["kiwi", food.toUpperCase()] })).toEqual([]);
      }),
      SEEDED,
    );
  });

  test("every word of a family is blocked in the plural too", () => {
    for (const { namedBy, words } of Object.values(foodWords.families)) {
      const plurals = words.filter((word) => /[a-z]$/.test(word)).map((word) => pluralize(word));
      expect(allowed([...words, ...plurals], { allergies: [namedBy[0]] })).toEqual([]);
    }
  });

  test("an imitation does not lift an allergy", () => {
    expect(allowed(["vegan peanut sauce", "vegan pesto"], { allergies: ["nuts"] })).toEqual([]);
  });
});

describe("diet types", () => {
  const foods = names("chicken|salmon|prawns|cheese|omelette|lentils");

  test.each([
    ["omnivore", "chicken|salmon|prawns|cheese|omelette|lentils"],
    ["pescatarian", "salmon|prawns|cheese|omelette|lentils"],
    ["vegetarian", "cheese|omelette|lentils"],
    ["vegan", "lentils"],
  ])("a patient who eats %s may be advised %s", (dietType, expected) => {
    expect(allowed(foods, { dietType })).toEqual(names(expected));
  });

  test("plant-based namesakes suit a vegan", () => {
    const namesakes = names(
      "veggie burger|vegan cheese|plant-based sausages|dairy-free yogurt|oat milk|latte (almond milk)|butter beans",
    );
    expect(allowed(namesakes, { dietType: "vegan" })).toEqual(namesakes);
  });

  test("a marker covers only its own food and its own family", () => {
    const mixed = names("meatless pizza|dairy-free chicken|vegan cheese and ham|vegan, bacon|lactose-free 2%");
    expect(allowed(mixed, { dietType: "vegan" })).toEqual([]);
  });
});

describe("water", () => {
  test("plain water is never to be limited, however it is written", () => {
    const waters = "Water|2 glasses of water|sparkling water 0.5l|water (500ml)|H2O|hot water + lemon|Evian|club soda";
    expect(names(waters).filter(mayLimit)).toEqual([]);
  });

  test("other things with water in their name may be limited", () => {
    const others = names("coconut water|watermelon|tonic water|water biscuits|oats with water|soda|lemon|hard seltzer");
    expect(others.filter(mayLimit)).toEqual(others);
  });
});
