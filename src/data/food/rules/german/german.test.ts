import { describe, expect, test } from "vitest";
import { inLanguage } from "../../../format/locale";
import { contextOf } from "../../../testing/foodContexts";
import { commaSeparated, rowsOf, spaced } from "../../table/cells";
import { foodById, FOODS } from "../../table/foods";
import { ALLERGY_WORDS } from "../../table/german/allergyWords";
import { GERMAN_NAMES } from "../../table/german/names";
import { IN_ENGLISH, OTHER_MEANINGS } from "../../table/german/words";
import { isGroup } from "../../table/ingredients";
import { takenAs } from "../../text/foods";
import { readAllergy } from "../allergies";
import { possibleContents, recipeOf } from "../contents";
import { identify } from "../identify";
import { isAmountWord } from "../portions";
import { restrictionOf } from "../safety";
import { completionsOf, foodsLike, searchable } from "../search";

const context = contextOf();
const read = (name, portion = null, personal = context) => identify({ name, portion, language: "de" }, personal);
const idsIn = ({ parts }) => parts.map(({ food }) => food.id).join(" ");

describe("the German table", () => {
  test("every name finds its own food, and is known unless it is marked as ambiguous", () => {
    const strays = [...GERMAN_NAMES].flatMap(([id, { names, ambiguousNames }]) =>
      names.filter(
        (name) =>
          idsIn(read(name)) !== id || read(name).certainty !== (ambiguousNames.includes(name) ? "guessed" : "known"),
      ),
    );
    expect(strays).toEqual([]);
  });

  test("word lists name only foods, ingredients and groups", () => {
    const meant = [...rowsOf(ALLERGY_WORDS).map(([ids]) => ids), ...rowsOf(OTHER_MEANINGS).map(([, ids]) => ids)];
    expect(meant.flatMap(spaced).filter((id) => !recipeOf(id) && !isGroup(id))).toEqual([]);
  });

  test.each([
    [
      "milk",
      /käse|quark|topfen|sahne|rahm|joghurt|butter/i,
      /vegan|soja|hafer|mandel|kokos|pflanz|erdnussb|leberkäs|fleischkäse|butternu|ersatz|cashew|graham/i,
    ],
    ["egg", /\beier|rührei|omelett|mayo/i, /vegan|tofu|schwammerl/i],
    ["tree-nuts", /hasel|walnuss|mandel|cashew|marzipan|^nuss/i, /^$/],
    [
      "gluten",
      /brot|brötchen|nudel|kuchen|knödel|weizen|dinkel/i,
      /glutenfrei|buchweizen|(reis|glas|mais|linsen|erbsen|zucchini)nudel|aufstrich|marzipan|reibe/i,
    ],
    ["meat", /wurst|würst|schinken|speck|fleisch|hähnchen/i, /veg|tofu|ersatz|krebs|tomate|senf|mäuse|palat/i],
  ])("a food whose name speaks of %s may contain it", (id, speaksOfIt, isNamesake) => {
    const names = [...GERMAN_NAMES].flatMap(([food, own]) => (possibleContents(food).has(id) ? [] : own.names));
    expect(names.filter((name) => speaksOfIt.test(name) && !isNamesake.test(name))).toEqual([]);
  });

  test("no measure is taken for a food or a medicine", () => {
    const measures = rowsOf(IN_ENGLISH).flatMap(([english, words]) =>
      isAmountWord(english) ? commaSeparated(words) : [],
    );
    const isMisread = (item) => idsIn(item) !== "yoghurt" || item.medicine || item.certainty !== "known";
    expect(measures.length).toBeGreaterThan(80);
    expect(measures.filter((word) => isMisread(read(`${word} Joghurt`)))).toEqual([]);
  });
});

describe("a German line", () => {
  test.each([
    ["Chips", "crisps"],
    ["Eis", "ice-cream"],
    ["Ei", "egg"],
    ["Gemuesesuppe", "vegetable-soup"],
    ["Walnussbrot", "bread walnuts"],
    ["Topfenpalatschinken", "pancakes quark"],
    ["Buttersemmerl", "bread-roll butter"],
    ["Rahmwirsing", "savoy-cabbage cream"],
    ["Muffin Schoko", "muffin chocolate"],
    ["Hörnli mit Gehacktem", "pasta mixed-mince"],
    ["Kaffee ohne Milch und Zucker", "coffee"],
    ["Overnight Oats mit Chiasamen", "overnight-oats chia-seeds"],
  ])("“%s” is known as %s", (name, ids) => {
    expect([idsIn(read(name)), read(name).certainty]).toEqual([ids, "known"]);
  });

  test.each([
    "Bohnen",
    "Zorblatsuppe",
    "glutenfreie Kekse",
    "Pizza ohne Käse",
    "Kaffee Kuchen",
    "Spinatkuchen",
    "Brokolli",
  ])("“%s” is only a guess", (name) => expect(read(name).certainty).toBe("guessed"));

  test("an adjective is not the food of its name", () => expect(idsIn(read("helles Toastbrot"))).toBe("toast"));

  test.each([
    ["2 Scheiben Vollkornbrot", null, 72],
    ["Leinöl", "1 EL", 14],
    ["Milch", "0,2 l", 200],
    ["1.000 ml Wasser", null, 1000],
    ["Radler 0,33", null, 330],
    ["10 dag Schinken", null, 100],
    ["halbe Tafel Schokolade", null, 50],
    ["Rührei aus 3 Eiern", null, 180],
  ])("“%s” with the portion %s weighs %d g", (name, portion, grams) => {
    expect(read(name, portion).parts[0].grams).toBeCloseTo(grams, 0);
  });

  test.each(["Ibu 400", "Thomapyrin", "Ingwerkapseln", "Kopfschmerztablette", "Novalgin Tropfen"])(
    "“%s” is a medicine",
    (name) => expect(read(name)).toMatchObject({ medicine: true, kcal: 0, certainty: "known" }),
  );
});

describe("a diary in both languages", () => {
  test("the line's language decides what it is, and the app's only how that is worded", () => {
    const lines = [{ name: "Chips" }, { name: "Chips", language: "de" }];
    const worded = () => lines.map((line) => takenAs(identify(line, contextOf()))).join(" ");
    expect(worded()).toMatch(/fries.*crisps/);
    expect(inLanguage("de", worded)).toMatch(/Pommes.*Kartoffelchips/);
  });

  test("an English line takes a German portion, and a German name that is no English word", () => {
    expect(identify({ name: "honey", portion: "1 TL" }, context).parts[0].grams).toBeCloseTo(7, 0);
    expect(["Kräuterquark", "rind"].map((name) => idsIn(identify({ name }, context)))).toEqual(["herb-quark", ""]);
  });

  test("a correction crosses languages only for a name that the other does not know", () => {
    const meaning = { is: "food", food: "lentils" };
    const personal = contextOf({ corrections: ["chips", "Zorblat"].map((name) => ({ name, meaning })) });
    expect(["Chips", "Zorblat"].map((name) => idsIn(read(name, null, personal)))).toEqual(["crisps", "lentils"]);
  });

  test("suggestions are German, also from inside a compound, and an own food keeps its language", () => {
    const suggested = (typed) => inLanguage("de", () => completionsOf(typed, searchable([{ name: "chips" }]), 4));
    expect(suggested("Muesl")[0]).toEqual({ name: "Müsli", language: "de" });
    expect(suggested("linsensu")[0].name).toBe("Linsensuppe");
    expect(suggested("schnitzel").map(({ name }) => name)).toContain("Putenschnitzel");
    expect(suggested("chi")[0]).toEqual({ name: "chips", words: ["chips"] });
  });

  test("an unclear name leads to its other meanings, or to its kind", () => {
    const ids = (name) => foodsLike({ name, language: "de" }).map(({ food }) => food.id);
    expect(ids("Bohnen").slice(0, 3)).toEqual(["green-beans", "kidney-beans", "white-beans"]);
    expect(ids("Zorblatsuppe")[0]).toBe("soup");
  });
});

describe("an allergy in German", () => {
  test.each([
    ["Kuhmilcheiweißallergie", "creamed-spinach"],
    ["Milchzuckerunverträglichkeit", "herb-quark"],
    ["Eiallergie", "spaetzle"],
    ["Eis", "ice-cream"],
    ["Nuss- und Sojaallergie", "tofu"],
    ["Nussschokolade", "hazelnuts"],
    ["glutenhaltiges Getreide", "rye-bread"],
    ["Huelsenfruechte", "lentil-soup"],
    ["ich mag keinen Rosenkohl", "brussels-sprouts"],
    ["Rote Bete", "borscht"],
    ["Marillen", "dried-apricots"],
    ["Wild und Fisch", "venison"],
  ])("“%s” rules out %s, and not cucumber", (allergy, id) => {
    const restrictions = [id, "cucumber"].map((one) =>
      restrictionOf(foodById(one), contextOf({ allergies: [allergy] })),
    );
    expect(restrictions).toEqual(["allergy", null]);
  });

  test.each(["Birkenpollenallergie", "Hausstaubmilben", "Wespengift", "keine bekannt"])("“%s” is to no food", (text) =>
    expect(readAllergy(text)).toMatchObject({ clear: true, toFood: false }),
  );

  test.each(["Kreuzallergie Birke", "Hasel", "Zorblatnuss", "Fisch außer Lachs", "Farbstoffe", "Kraut"])(
    "“%s” is asked about",
    (text) => expect(readAllergy(text).clear).toBe(false),
  );

  test("the name that is shown for a food rules it out", () => {
    const escapes = (food) => restrictionOf(food, contextOf({ allergies: [food.germanName] })) !== "allergy";
    expect(FOODS.filter(escapes).map(({ germanName }) => germanName)).toEqual([]);
  });
});
