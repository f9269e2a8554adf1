import { describe, expect, test } from "vitest";
import { rankedOutline } from "../../report/outline/rankedMeals";
import { reportSchema } from "../../schema/report";
import { diaryOf, foodsOf, reportOn, sampleReport } from "../../testing/diaries";
import { markIdsOf } from "../rules/marks";
import { unclearNames } from "../rules/unclearNames";
import { changeText } from "../text/change";
import { adviceOutline, itemsOf } from "./advice";
import { changesToTry } from "./myDiet";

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

  test("names the table's foods, and never a misspelt medicine beside them", () => {
    const typo = eaten(["Propranalol", "corn flakes w/ milk"], "red red", "breakfast");
    const advice = adviceOn([...eaten(["2 EGGS", "streaky bacon"], "green green", "breakfast"), ...typo, ...SALMON]);
    expect(titles(advice, "swaps")).toEqual(["Bacon and egg instead of cornflakes and milk"]);
  });

  test("names no peanuts that a correction or a portion hides", () => {
    const corrections = [{ name: "Peanut chicken", meaning: { is: "food", food: "chicken" } }];
    const diary = [
      ...eaten(["Peanut chicken", "Broccoli"], "green green"),
      ...eaten([{ name: "Steak", portion: "200 g and peanuts" }], "green green"),
    ];
    expect(measured(adviceOn(diary, { allergies: ["Peanuts"], corrections }), "main")).toEqual([
      "Chicken and broccoli",
    ]);
  });

  test("suggests no meal with an unknown or guessed name, asks about those that matter, and uses the answer", () => {
    const diary = [
      ...eaten(["Stovies", "Peas"], "green green"),
      ...eaten(["Chips"], "red red"),
      ["amber", ["Zorblat"]],
    ];
    const before = adviceOn(diary);
    expect([measured(before, "main"), titles(before, "limit")]).toEqual([[], []]);
    expect(unclearNames(before.diet.learnt).map(({ name }) => name)).toEqual(["Stovies", "Chips"]);

    const said = (name, food) => ({ name, meaning: { is: "food", food } });
    const after = adviceOn(diary, { corrections: [said("stovies", "steak"), said("chips", "fries")] });
    expect([measured(after, "main"), titles(after, "limit")]).toEqual([["Steak and peas"], ["Fries"]]);
    expect(unclearNames(after.diet.learnt)).toEqual([]);
  });

  test("says that a light meal is light, and swaps no dinner for it", () => {
    const advice = adviceOn([...eaten(["Boiled egg"], "green green green", "dinner"), ...RICE]);
    expect(itemsOf(advice.lists, "main")[0]).toMatchObject({
      title: "Egg",
      note: expect.stringMatching(/^It is light/),
    });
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
    expect(idea.evidence).toBe("A meal with white rice: large rise twice");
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
      { title: "Pasta", evidence: "Mostly a small rise up to about 100 g, and a large rise from about 300 g" },
    ]);
    expect(itemsOf(withPortions("80 g", "300 g", "100 g", "350 g").lists, "portions", "unconfirmed")).toMatchObject([
      { title: "Pasta", evidence: "Small rise twice, large rise twice" },
    ]);
  });

  test("tells the sample patient to limit rice and not tofu", () => {
    const diet = adviceOutline(sampleReport(), foodsOf());
    expect(titles(diet, "limit").join()).toMatch(/White rice/);
    expect(titles(diet, "limit").join()).not.toMatch(/tofu/i);
  });
});

describe("a meal that started high", () => {
  const highStart = (rating, foods) => [rating, foods, "dinner", 150];
  const diary = [...RICE, ...CORNFLAKES, highStart("green", ["Steak", "Peas"]), highStart("green", ["Steak", "Peas"])];

  test("is no steady meal, swap or food to prefer, and teaches the model nothing", () => {
    const advice = adviceOn(diary);
    expect(JSON.stringify([advice.summary, advice.lists.map(({ kind }) => titles(advice, kind))])).not.toMatch(
      /steak/i,
    );
    expect(advice.diet.learnt.dishes).toHaveLength(2);
  });

  test("still tells against a food if its rise was large", () => {
    const advice = adviceOn([...SALMON, ...EGGS, highStart("red", ["Bagel"]), highStart("red", ["Bagel"])]);
    expect(titles(advice, "limit")).toEqual(["Bagel"]);
  });

  test("keeps its rating, is marked, and is ranked apart", () => {
    const { meals, highStarts, describe } = rankedOutline(reportOn(diaryOf(diary)));
    expect(meals.map((meal) => describe(meal).rank)).toEqual(["1", "2", "3", "4"]);
    expect(highStarts.meals.map(describe)).toMatchObject(
      Array(2).fill({ rank: "", rating: "Small rise, started high" }),
    );
  });
});

describe("a stored report", () => {
  test("records its tips by the table's ids, also through the schema", () => {
    const { tips } = reportSchema.parse(reportOn(diaryOf(eaten(["2 cups of jasmine rice"], "red red"))));
    expect(tips).toMatchObject([{ kind: "limit", foodIds: ["white-rice"], foods: ["white rice"] }]);
  });

  test("gives no advice that a later allergy rules out, not even to limit a food", () => {
    const advice = adviceOn([...DIARY, ...eaten(["Baguette"], "red red")], { allergies: ["Fish", "Gluten"] });
    expect(advice.lists.flatMap(({ kind }) => titles(advice, kind)).join()).not.toMatch(/salmon|baguette/i);
    expect(titles(advice, "limit")).toContain("White rice");
  });

  test("names no food while an allergy is not understood, and says which", () => {
    const advice = adviceOn(DIARY, { allergies: ["Zorblat"] });
    expect(advice.lists.map(({ kind }) => kind)).toEqual(["pattern"]);
    expect(advice.withheld).toContain("“Zorblat”");
  });

  test("of an earlier release is not shown by the names that it stored", () => {
    const report = reportOn(diaryOf(DIARY));
    report.tips = [{ ...report.tips[0], foodIds: undefined, foods: ["propranalol"] }];
    const advice = adviceOutline(report, foodsOf());
    expect(titles(advice, "limit")).toEqual(["Cornflakes and orange juice", "White rice"]);
  });
});

describe("marks", () => {
  const diary = [...DIARY, ...eaten(["Pork chop"], "green green")];
  const dismissing = (ids, entries = diary) =>
    adviceOutline(
      reportOn(diaryOf(entries)),
      foodsOf(),
      ids.map((id) => ({ id, tried: false, dismissed: true })),
    );
  const changesOf = (advice) => changesToTry(advice).map(({ change }) => changeText(change));
  const find = (kind, title) => itemsOf(dismissing([]).lists, kind).find((item) => item.title.startsWith(title));

  test("a dismissed meal is no swap, weekly change or tip, and another takes its place", () => {
    const first = itemsOf(dismissing([]).lists, "swaps").find(({ title }) => title.includes("rice"));
    const [dismissed, other] = first.title.startsWith("Pork") ? ["Pork chop", "salmon"] : ["Salmon", "pork chop"];
    const advice = dismissing(markIdsOf(find("main", dismissed).change));
    expect(JSON.stringify([changesOf(advice), advice.summary])).not.toMatch(new RegExp(dismissed, "i"));
    expect(changesOf(advice).filter((change) => change.includes("instead of white rice"))).toEqual([
      expect.stringContaining(other),
    ]);
  });

  test("a dismissed swap stays away in a later report, whatever meal it would offer then", () => {
    const ids = markIdsOf(itemsOf(dismissing([]).lists, "swaps").find(({ title }) => title.includes("rice")).change);
    const later = dismissing(ids, [...DIARY, ...eaten(["Steak"], "green green green green")]);
    expect(JSON.stringify([changesOf(later), later.summary])).not.toContain("instead of white rice");
  });

  // The ids are those that 0.2.0 stored for this diary.
  test.each([
    ["prefer:pork chops", "Have a meal with pork chop"],
    ["limit:white rice", "Have white rice less often"],
    ["meal:2305474972", "Have omelette and bacon for breakfast"],
    ["swap:2037919931", "Have omelette and bacon instead of cornflakes and orange juice"],
  ])("the mark %s, set on typed names, still holds", (id, change) => {
    expect(changesOf(dismissing([]))).toContain(change);
    expect(changesOf(dismissing([id]))).not.toContain(change);
  });
});
