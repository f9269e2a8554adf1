import { expect, test } from "vitest";
import { diaryOf, foodsOf, mealAt, reportOn } from "../../testing/diaries";
import { findingText } from "../text/findings";
import { deriveDiet } from "./diet";
import { findingsOf } from "./findings";

const eaten = (foods, ratings, type = "dinner") => ratings.split(" ").map((rating) => [rating, foods, type]);
const GENTLE = eaten(["Salmon"], "green green green green green green green green");

const entry = (day, time, name, type = "snack") => ({
  ...mealAt(0, [name], type),
  id: `${day} ${time}`,
  eatenAt: `2027-03-0${day}T${time}:00.000Z`,
});
const daily = (...rest) => [1, 2, 3, 4, 5, 6].map((day) => entry(day, ...rest));

function found(rated, entries = [], answers = {}) {
  const { learnt } = deriveDiet(reportOn(diaryOf(rated)).meals, foodsOf(answers));
  return findingsOf(entries, learnt, "UTC").map((finding) => findingText(finding).found);
}

test("sweet drinks are counted though none was rated, and diet drinks are not", () => {
  expect(found(GENTLE, [...daily("10:00", "Mountain Dew"), ...daily("15:00", "Diet Coke")])).toEqual([
    "6 sweet drinks in 6 days",
    "Gentle meals already: 8 of 8 gave a small rise",
  ]);
});

test("with little to change, what she does well makes up the three", () => {
  const days = [
    ...daily("08:00", "Porridge", "breakfast"),
    ...daily("13:00", "Lentil soup", "lunch"),
    ...daily("18:00", "Salmon", "dinner"),
  ];
  expect(found([...GENTLE, ...eaten(["Sushi"], "amber amber amber amber amber", "lunch")], days)).toEqual([
    "5 of 13 rated meals gave a medium or large rise",
    "8 of 8 rated dinners gave a small rise",
    "A meal at least every 6 hours on 6 of 6 days",
  ]);
});

test("steep breakfasts and the starch behind most large rises are named, and no more than three things", () => {
  const rated = [
    ...eaten(["Bagel"], "red red", "breakfast"),
    ...eaten(["White rice", "Tofu"], "red red red"),
    ...GENTLE,
  ];
  expect(found(rated, [...daily("10:00", "Cola"), ...daily("15:00", "Biscuits")])).toEqual([
    "6 sweet drinks in 6 days",
    "2 of 2 rated breakfasts gave a medium or large rise",
    "3 of 5 large rises followed meals built on white rice",
  ]);
});

test("one steep kind of bread is named, and several are called bread", () => {
  const rolls = eaten(["Bread roll"], "red red");
  expect(found([...rolls, ...GENTLE]).join()).toContain("built on bread roll");
  expect(found([...rolls, ...eaten(["Bagel"], "red"), ...GENTLE])).toContain(
    "3 of 3 large rises followed meals built on bread",
  );
});

test("a starch that she is allergic to is not one to have less of", () => {
  const rated = [...eaten(["Pasta"], "red red red"), ...GENTLE];
  expect(found(rated).join()).toContain("pasta");
  expect(found(rated, [], { allergies: ["Gluten"] }).join()).not.toContain("pasta");
});

test("a long gap is one between meals by day, and a coffee does not end it", () => {
  const days = [
    ...daily("07:00", "Porridge", "breakfast"),
    ...daily("12:00", "Black coffee"),
    ...daily("19:00", "Salmon", "dinner"),
  ];
  expect(found(GENTLE, days)).toContain("On 6 of 6 days, no meal was logged for over 6 hours");
  expect(found(GENTLE, [...days, ...daily("13:00", "Lentil soup", "lunch")]).join()).not.toContain("no meal");
});
