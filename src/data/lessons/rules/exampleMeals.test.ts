import { expect, test } from "vitest";
import { exampleMeals } from "./exampleMeals";

const measured = (eatenAt, name, portion = null) => ({
  eatenAt,
  items: [{ name, portion }],
  assessment: { evaluable: true, baselineMgdl: 90, curve: [[0, 90]], rating: "red", iaucMgdlMin: 5000 },
});
const unmeasured = (eatenAt, name) => ({ ...measured(eatenAt, name), assessment: { evaluable: false } });
const timesOf = (examples) => examples.map(({ meal }) => meal.eatenAt);

test("the example is the latest meal that has a curve, and gives no rating away", () => {
  const examples = exampleMeals("latestMeal", [measured("1", "Rice"), measured("2", "Soup"), unmeasured("3", "Rice")]);
  expect(timesOf(examples)).toEqual(["2"]);
  expect(JSON.stringify(examples)).not.toMatch(/red|5000/);
});

test("a repeated meal is the same dish in the same portion, measured twice", () => {
  const once = [
    measured("1", "Rice"),
    measured("2", "Rice", "2 bowls"),
    unmeasured("3", "Rice"),
    measured("4", "Soup"),
  ];
  expect(exampleMeals("repeatedMeal", once)).toEqual([]);
  expect(timesOf(exampleMeals("repeatedMeal", [...once, measured("5", "rice")]))).toEqual(["1", "5"]);
});
