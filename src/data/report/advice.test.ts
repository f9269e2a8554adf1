import { describe, expect, test } from "vitest";
import { reportSchema } from "../schema/report";
import { dishName, LIGHT_NOTE, WITHHELD } from "../text/advice";
import { diaryOf, foodsOf, HISTORY, reportOn, sampleReport, START } from "../therapy/testing/diaries";
import { addDays } from "../time/calendar";
import { adviceOutline, itemsOf } from "./advice";
import { menuFor, myDiet } from "./myDiet";

const eaten = (foods, ratings, type) => ratings.split(" ").map((rating) => [rating, foods, type]);
const adviceOn = (entries, today = {}) => adviceOutline(reportOn(diaryOf(entries)), foodsOf(today));
const titles = ({ lists }, ...kinds) => itemsOf(lists, ...kinds).map(({ title }) => title);
const measured = ({ lists }, ...kinds) =>
  itemsOf(lists, ...kinds).flatMap(({ title, sides }) => (sides.length > 0 ? title : []));

const EGGS = eaten(["Omelette", "Bacon", "Black coffee"], "green green", "breakfast");
const CORNFLAKES = eaten(["Cornflakes", "Orange juice", "Propranolol"], "red red", "breakfast");
const SALMON = eaten(["Salmon", "Broccoli"], "green green", "dinner");
const RICE = eaten(["White rice", "Tofu"], "red red", "dinner");
const DIARY = [...EGGS, ...CORNFLAKES, ...SALMON, ...RICE];

describe("a diet", () => {
  test("names steady meals without their coffee, and swaps like for like without the tablet", () => {
    const advice = adviceOn(DIARY);
    expect(measured(advice, "breakfast", "main")).toEqual(["Omelette and bacon", "Salmon and broccoli"]);
    expect(titles(advice, "swaps").sort()).toEqual([
      "Omelette and bacon instead of cornflakes and orange juice",
      "Salmon and broccoli instead of white rice and tofu",
    ]);
    expect(advice.withheld).toBeNull();
  });

  test("keeps the capitals that belong to a name", () => {
    const advice = adviceOn([...SALMON, ...eaten(["BBQ pizza"], "red red", "dinner")]);
    expect(titles(advice, "limit")).toEqual(["BBQ pizza"]);
    expect(dishName([{ name: "Rice with BBQ sauce" }, { name: "Big Mac" }])).toBe("rice with BBQ sauce and Big Mac");
  });

  test("says that a light meal is light, and swaps no dinner for it", () => {
    const advice = adviceOn([...eaten(["Boiled egg"], "green green green", "dinner"), ...RICE]);
    expect(itemsOf(advice.lists, "main")[0]).toMatchObject({ title: "Boiled egg", note: LIGHT_NOTE });
    expect(titles(advice, "swaps")).toEqual([]);
  });

  test("lists a meal once, whether or not it was had with a latte", () => {
    const advice = adviceOn([...EGGS, ...eaten(["Omelette", "Bacon", "Latte"], "green green", "breakfast")]);
    expect(measured(advice, "breakfast")).toEqual(["Omelette and bacon"]);
  });

  test("serves cheese and crackers as a snack, though they were logged as dinner", () => {
    const advice = adviceOn([...eaten(["Cheddar", "Almonds", "Crackers"], "green green", "dinner"), ...EGGS]);
    expect([measured(advice, "main").length, measured(advice, "snack").length]).toEqual([0, 1]);
  });

  test("has an idea for a steep meal that has no swap", () => {
    const [idea, ...others] = itemsOf(adviceOn([...EGGS, ...RICE]).lists, "ideas");
    expect(idea.title).toMatch(/^Have a smaller portion of white rice, or try \w/);
    expect(idea.evidence).toBe("White rice and tofu: large rise twice");
    expect(others).toEqual([]);
  });

  test("never has a meal to repeat that holds a food to limit", () => {
    const advice = adviceOn([...RICE, ...SALMON, ["green", ["White rice", "Steak"], "dinner"]]);
    expect(titles(advice, "limit")).toEqual(["White rice"]);
    expect(titles(advice, "main").join()).not.toMatch(/rice/i);
  });

  test("folds away a preferred food whose small rises the model does not expect again", () => {
    const advice = adviceOn([...eaten(["Bagel", "Banana"], "green green amber amber red"), ...SALMON]);
    expect(titles(advice, "prefer")).toEqual(["Salmon and broccoli"]);
    expect(titles(advice, "unconfirmed")).toEqual(["Bagel and banana"]);
  });

  test("says that the portion decided, where it did, and otherwise that the food went both ways", () => {
    function withPortions(...portions) {
      const diary = diaryOf(eaten(["Pasta"], "green green red red"));
      diary.meals.forEach((meal, index) => (meal.items[0].portion = portions[index]));
      return adviceOutline(reportOn(diary), foodsOf());
    }
    const bySize = withPortions("80 g", "100 g", "300 g", "350 g");
    expect(itemsOf(bySize.lists, "portions", "unconfirmed", "limit")).toMatchObject([
      { title: "Pasta", evidence: "Mostly a small rise up to 100 g, and a large rise from 300 g" },
    ]);
    expect(itemsOf(withPortions("80 g", "300 g", "100 g", "350 g").lists, "portions", "unconfirmed")).toMatchObject([
      { title: "Pasta", evidence: "Small rise twice, large rise twice" },
    ]);
  });

  test.each([[{}], [{ dietType: "vegan", allergies: ["Nuts", "Soya", "Gluten"] }]])(
    "fills a day with general advice if every meal was steep: %o",
    (today) => {
      const diet = myDiet(reportOn(diaryOf([...CORNFLAKES, ...RICE])), foodsOf(today), []);
      expect(menuFor(START, diet).map(({ type, item }) => `${type}: ${item.evidence}`)).toEqual(
        ["breakfast", "lunch", "dinner"].map((type) => `${type}: General advice, not measured`),
      );
    },
  );

  test("tells the sample patient to limit rice and not tofu, and varies the menu", () => {
    const diet = myDiet(sampleReport(), foodsOf(), []);
    expect(titles(diet, "limit").join()).toMatch(/White rice/);
    expect(titles(diet, "limit").join()).not.toMatch(/tofu/i);
    const menus = [0, 1].map((day) => menuFor(addDays(START, day), diet).map(({ item }) => item.title));
    expect(menus[0]).not.toEqual(menus[1]);
  });
});

describe("a stored report", () => {
  test("keeps its advice through the schema", () => {
    const report = sampleReport();
    expect(reportSchema.parse(report).advice).toEqual(report.advice);
  });

  test("withholds what a later allergy rules out, and says so", () => {
    const advice = adviceOn(DIARY, { allergies: ["Fish"] });
    expect(JSON.stringify([advice.summary, titles(advice, "main", "swaps", "prefer")])).not.toMatch(/salmon/i);
    expect(advice.withheld).toBe(WITHHELD);
  });

  test("suggests nothing while an allergy is not understood, and names it", () => {
    const advice = adviceOn(DIARY, { allergies: ["Zorblat"] });
    expect(titles(advice, "breakfast", "main", "swaps", "prefer")).toEqual([]);
    expect(advice.withheld).toContain("“Zorblat”");
  });

  test("from before the model gets a diet from its meals, and loses its tip on a medicine", () => {
    const report = { ...reportOn(diaryOf(DIARY), { history: HISTORY }), advice: undefined };
    const limit = report.tips.find(({ foods }) => foods.includes("cornflakes"));
    limit.foods = ["cornflakes", "propranolol"];
    const advice = adviceOutline(report, foodsOf());
    expect(titles(advice, "limit")).toEqual(expect.arrayContaining(["Cornflakes", "White rice"]));
    expect(titles(advice, "swaps")).toHaveLength(2);
    expect(advice.withheld).toBe(WITHHELD);
  });
});

describe("marks", () => {
  const report = reportOn(diaryOf([...DIARY, ...eaten(["Pork chop"], "green green")]));

  test("that were set on another spelling carry over", () => {
    const { dismissed } = myDiet(report, foodsOf(), [{ id: "prefer:pork chops", tried: false, dismissed: true }]);
    expect(dismissed.map(({ title }) => title)).toEqual(["Pork chop"]);
  });

  test("take a dismissed change off the list, in a later report too", () => {
    const [first, ...others] = myDiet(report, foodsOf(), []).changes.map(({ id }) => id);
    const later = reportOn(diaryOf([...DIARY, ...eaten(["Pork chop"], "green green green")]));
    const { changes } = myDiet(later, foodsOf(), [{ id: first, tried: false, dismissed: true }]);
    expect(changes.map(({ id }) => id).sort()).toEqual(others.sort());
  });
});
