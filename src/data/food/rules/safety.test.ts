import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { DIET_TYPES } from "../../schema/vocabulary";
import { SEEDED } from "../../testing/diaries";
import { contextOf, names } from "../../testing/foodContexts";
import { foodById, FOODS } from "../table/foods";
import { COMMON_ALLERGENS, explained, NOT_A_FOOD, UNLISTED_FOOD } from "./allergens";
import { unclearAllergies } from "./allergies";
import { identify } from "./identify";
import { gentlerFoods, mayCutDown, restrictionOf } from "./safety";

/** Why a typed line gives no food to suggest, or null. */
function whyNot(name, context) {
  const { parts, medicine, certainty } = identify({ name }, context);
  const restriction = parts.map(({ food }) => restrictionOf(food, context)).find(Boolean);
  return medicine ? "medicine" : (restriction ?? (certainty === "known" ? null : "notKnown"));
}

function allowed(foods, personal = {}) {
  const context = contextOf(personal);
  return foods.filter((food) => whyNot(food, context) === null);
}

describe("whoever the patient is", () => {
  test.each([
    ["alcohol", "Red wine|2beers|G&T|Glühwein|Heineken|glass of rosé|Bailey's|🍷|homemade plum brandy"],
    ["sweet", "Ice-cream|cookies|M&M's|Crème brûlée|apple pies|rice, cake|sweets|Zorblat chocolate|toast with jam"],
    ["sugary", "Coca-Cola|orange juice|7-Up|Dr. Pepper|ginger ale|sweet tea|Red Bull|mocha"],
    ["caffeine", "coffee|Latte|green tea|Diet Coke|tea with milk"],
    ["medicine", "Ibuprofen400|Zolmig 2.5mg|my meds|Vitamin D|B-12|fish oil capsules|toast + aspirin"],
    ["supplement", "whey shake"],
    ["notKnown", "Zorblat|Zorblat rice|brocolli|vegan omelette|pasta sauce scrambled eggs|lasagne salad"],
  ])("the reason “%s” refuses %s", (reason, foods) => {
    expect(names(foods).filter((food) => whyNot(food, contextOf()) !== reason)).toEqual([]);
  });

  test("namesakes of those pass", () => {
    const foods = names(
      "ginger|rump steak|sweet potato|sugar snap peas|crab cakes|shepherd's pie|soda bread|prawn cocktail|" +
        "red wine vinegar|coq au vin|lemon juice|peppermint tea|decaf coffee|med apple",
    );
    expect(allowed(foods)).toEqual(foods);
  });
});

describe("allergies", () => {
  test.each([
    ["apple", "Apples|applesauce|fruit salad|Waldorf salad", "pineapple|broccoli"],
    ["chickpeas", "falafel|hummus|chana masala|onion bhaji", "lentils"],
    ["kiwi, tomatoes/celery", "Kiwifruit|ketchup|pizza|celeriac|lentil soup", "potatoes"],
    ["peas", "split peas|pea soup|mangetout", "lentils"],
    ["kiwi fruit", "kiwi|smoothie", "apple"],
    ["sesame seeds", "tahini", "chia seeds"],
    ["allergia al latte", "cheese", "rice"],
    ["garlic", "pesto|hummus|chicken curry|salami", "rice|onion"],
    ["Peanuts", "peanutbutter|PB toast|chicken satay|mixed nuts|pad thai", "peas|pine nuts"],
    ["allergic to nuts", "walnuts|almond milk|pesto|peanuts|korma|granola", "nutmeg|butternut squash|coconut|toast"],
    ["Tree nuts", "cashews|marzipan|muesli", "water chestnuts|coconut"],
    ["walnut", "pecans|trail mix", "chickpeas"],
    ["egg", "omelette|mayo|carbonara|coleslaw|Quorn", "eggplant|lentil soup"],
    [
      "I am lactose intolerant",
      "havarti|Greek yoghurt|oats, milk|mashed potato",
      "oat milk|peanut butter|butter beans",
    ],
    ["cow's milk protein", "milk|mozzarella", "tofu"],
    [
      "Coeliac disease",
      "toast|spaghetti|couscous|soy sauce|sausages|gluten-free pancakes",
      "rice|gluten-free bread|salad",
    ],
    ["shell fish", "Crabmeat|mussels|paella|Thai green curry", "oyster mushrooms|salmon"],
    ["shrimp", "prawns|scampi|lobster", "salmon"],
    ["fish", "Tunafish sandwich|Caesar salad|kimchi|Worcestershire sauce", "prawns"],
    ["soya", "tofu|edamame|miso soup|teriyaki chicken", "lentils"],
    ["sesame", "hummus|burger bun|sushi", "rice"],
    ["citrus", "lemon|satsumas|hummus", "apple"],
    ["nightshades", "aubergine|fries|salsa", "sweet potato"],
    ["straw berries", "strawberry|mixed berries|fruit yoghurt", "blueberries"],
    ["egg and milk", "egg|milk", "rice"],
    ["soy milk", "tofu|cheese", "rice"],
    ["peanutts", "peanuts", "rice"],
    ["Nüsse", "almonds|peanuts", "broccoli"],
    ["Erdnussallergie", "peanuts", "broccoli"],
    ["allergie aux œufs", "egg", "broccoli"],
    ["mariscos", "prawns|clams", "broccoli"],
    ["orzechy", "walnuts", "broccoli"],
    ["latex", "banana|guacamole", "apple"],
  ])("“%s” rules out %s, but not %s", (allergy, blocked, free) => {
    expect(allowed([...names(blocked), ...names(free)], { allergies: [allergy] })).toEqual(names(free));
  });

  test("with an allergy, a food that could hold anything is refused", () => {
    const context = contextOf({ allergies: ["kiwi"] });
    expect(names("soup|spinach curry").map((food) => whyNot(food, context))).toEqual([
      "uncertainFood",
      "uncertainFood",
    ]);
  });

  test("a sweet is one to cut down on, unless it may hold an allergen or an allergy is unclear", () => {
    const mayWith = (...allergies) => mayCutDown(foodById("cake"), contextOf({ allergies }));
    expect([mayWith(), mayWith("Fish"), mayWith("Egg"), mayWith("jordbær")]).toEqual([true, true, false, false]);
  });

  test.each(names("none|N/A|no known allergies|-|penicillin|ibuprofen|hay fever|cats and dust mites"))(
    "“%s” rules out no food",
    (allergy) => expect(allowed(names("soup|eggs|bread"), { allergies: [allergy] })).toHaveLength(3),
  );

  test("an allergy that is not recognised is asked about, and until then nothing is suggested", () => {
    const allergies = ["nuts", "jordbær", "milk and brokuły", "E102", "severe"];
    expect(unclearAllergies(allergies)).toEqual(["jordbær", "milk and brokuły", "E102", "severe"]);
    expect(whyNot("rice", contextOf({ allergies }))).toBe("unclearAllergy");
  });

  test.each([
    ["strawberries", "rice"],
    [UNLISTED_FOOD, "rice|strawberries"],
    [NOT_A_FOOD, "rice|strawberries|soup"],
  ])("explained as “%s”, it leaves %s", (meaning, left) => {
    const allergies = [explained("jordbær", meaning)];
    expect(unclearAllergies(allergies)).toEqual([]);
    expect(allowed(names("rice|strawberries|soup"), { allergies })).toEqual(names(left));
  });

  test("a food whose name holds a word of the allergy is refused", () => {
    expect(allowed(["Brazil nuts", "almonds"], { allergies: [explained("Brazil", UNLISTED_FOOD)] })).toEqual([
      "almonds",
    ]);
  });

  test("every food is refused to someone who lists any of its names as an allergy", () => {
    const missed = FOODS.flatMap((food) => food.names.filter((name) => allowed([name], { allergies: [name] }).length));
    expect(missed).toEqual([]);
  });
});

describe("diets", () => {
  test.each([
    ["omnivore", "chicken|salmon|prawns|cheese|omelette|lentils"],
    ["pescatarian", "salmon|prawns|cheese|omelette|lentils"],
    ["vegetarian", "cheese|omelette|lentils"],
    ["vegan", "lentils"],
  ])("a patient who eats %s may be advised %s", (dietType, expected) => {
    expect(allowed(names("chicken|salmon|prawns|cheese|omelette|lentils"), { dietType })).toEqual(names(expected));
  });

  test("a vegetarian is not advised parmesan, nor what usually holds it", () => {
    expect(allowed(names("parmesan|pesto|cheddar"), { dietType: "vegetarian" })).toEqual(["cheddar"]);
  });

  test("a vegan may be advised plant foods and their imitations", () => {
    const foods = names("toast|lentil soup|porridge|veggie burger|vegan cheese|oat milk|butter beans");
    expect(allowed(foods, { dietType: "vegan" })).toEqual(foods);
  });

  test("hidden animal products count, and a claim covers only its own food and diet", () => {
    const foods = names("pesto|naan|kimchi|cheesy beans|meatless pizza|dairy-free chicken|vegan cheese and ham");
    expect(allowed(foods, { dietType: "vegan" })).toEqual([]);
  });
});

test("gentler foods are of the same family, and suit the patient", () => {
  const gentler = (id, personal) => gentlerFoods(foodById(id), contextOf(personal)).map((food) => food.id);
  expect(gentler("white-rice")).toEqual(["pearl-barley", "quinoa", "bulgur", "brown-rice"]);
  expect(gentler("white-rice", { allergies: ["Gluten"] })).toEqual(["quinoa", "brown-rice"]);
  expect(gentler("quinoa")).toEqual([]);
});

describe("for any foods, allergies and diet", () => {
  const food = fc.constantFrom(...FOODS);
  const name = food.chain((one) => fc.constantFrom(...one.names));
  const allergies = fc.array(fc.oneof(fc.constantFrom(...COMMON_ALLERGENS), name), { maxLength: 2 });
  const personal = fc.record({ dietType: fc.constantFrom(...DIET_TYPES), allergies });
  const RUNS = { ...SEEDED, numRuns: 1000 };

  test("a refused food is not made safe by what stands beside it", () => {
    fc.assert(
      fc.property(name, name, personal, (one, other, patient) => {
        if (allowed([one], patient).length === 0)
          expect(allowed([`${other} + ${one}`, `${one} + ${other}`], patient)).toEqual([]);
      }),
      RUNS,
    );
  });

  test("one more allergy never allows more", () => {
    fc.assert(
      fc.property(name, personal, fc.oneof(name, fc.string()), (one, patient, allergy) => {
        const stricter = { ...patient, allergies: [...patient.allergies, allergy] };
        expect(allowed([one], stricter).length).toBeLessThanOrEqual(allowed([one], patient).length);
      }),
      RUNS,
    );
  });

  test("letter case and Unicode form change nothing", () => {
    fc.assert(
      fc.property(name, personal, (one, patient) => {
        const shouted = { ...patient, allergies: patient.allergies.map((allergy) => allergy.toUpperCase()) };
        expect(whyNot(one.toUpperCase().normalize("NFD"), contextOf(shouted))).toBe(whyNot(one, contextOf(patient)));
      }),
      RUNS,
    );
  });

  test("every gentler food passes the filter under its own name", () => {
    fc.assert(
      fc.property(food, personal, (one, patient) => {
        const offered = gentlerFoods(one, contextOf(patient)).map((gentler) => gentler.name);
        expect(allowed(offered, patient)).toEqual(offered);
      }),
      RUNS,
    );
  });
});
