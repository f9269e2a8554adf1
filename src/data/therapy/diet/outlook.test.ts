import { expect, test } from "vitest";
import { diaryOf, foodsOf, mealAt, reportOn } from "../testing/diaries";
import { learn } from "./dishes";
import { outlookOf, swapOptions } from "./outlook";
import { safeToday } from "./safeToday";

const eaten = (foods, ratings) => ratings.split(" ").map((rating) => [rating, foods, "dinner"]);
const DIARY = [
  ...eaten(["Salmon", "Broccoli"], "green green green"),
  ...eaten(["White rice", "Tofu"], "red red red"),
  ...eaten(["Zorblat"], "green"),
];

function outlook(names, { diary = DIARY, today = {}, isDismissed = () => false } = {}) {
  const [report, foods] = [reportOn(diaryOf(diary)), foodsOf(today)];
  const learnt = learn([], report.meals, foods);
  return outlookOf(mealAt(0, names, "dinner"), learnt, swapOptions(learnt, safeToday(report, foods), isDismissed));
}

test("a gentle meal comes with its earlier curves, and with no swap", () => {
  const found = outlook(["broccoli", "salmon"]);
  expect(found).toMatchObject({ verdict: "small", swap: null, idea: null });
  expect(found.earlier.map(({ rating }) => rating)).toEqual(["green", "green", "green"]);
});

test("a steep meal comes with a swap", () => {
  expect(outlook(["White rice", "Tofu"])).toMatchObject({
    verdict: expect.stringMatching(/large/i),
    swap: [{ name: "Salmon" }, { name: "Broccoli" }],
  });
});

test.each([[{ today: { allergies: ["Fish"] } }], [{ isDismissed: () => true }]])(
  "an idea stands in for a swap that is ruled out: %o",
  (options) => {
    expect(outlook(["White rice", "Tofu"], options)).toMatchObject({ swap: null, idea: { food: "White rice" } });
  },
);

test("it cannot tell for an unknown food until that was measured, nor from too few meals", () => {
  expect(outlook(["Quibbleflam"])).toEqual({ cannotTell: "unknownFood", names: ["Quibbleflam"] });
  expect(outlook(["Zorblat"]).cannotTell).toBeNull();
  expect(outlook(["Salmon"], { diary: DIARY.slice(0, 5) })).toEqual({ cannotTell: "fewMeals" });
});

test("water has no forecast", () => {
  expect(outlook(["Water"])).toBeNull();
});

test("a meal that was steep is never forecast as gentle, however little carbohydrate it has", () => {
  const diary = [...DIARY, ...eaten(["Steak"], "red")];
  expect(outlook(["Steak"], { diary }).verdict).toBe("open");
});
