import { describe, expect, test } from "vitest";
import { assessMeals, isWaitingForReadings } from "../../meals/rules/rating";
import { mealAt } from "../../testing/diaries";
import { MINUTE_MS, toInstant } from "../../time/calendar";
import { guidanceFor } from "./nextStep";

const NOW_MS = Date.parse("2027-03-05T12:00:00Z");
const inMinutes = (minutes) => NOW_MS + minutes * MINUTE_MS;
const PRICKS = [0, 20, 45, 70, 95, 120];

/** Each meal is its minute from now, the minutes of its readings, and perhaps its food and type. */
function guidance({ meals = [], ...changes }) {
  const timesMs = meals.flatMap(([minute, readings = []]) => readings.map((after) => inMinutes(minute + after)));
  const assessed = assessMeals(
    meals.map(([minute, , food = "toast", type, more]) => ({
      ...mealAt(inMinutes(minute), [food], type),
      dishKey: food.toLowerCase(),
      ...more,
    })),
    timesMs.map((atMs) => ({ atMs, valueMgdl: 100 })),
    NOW_MS,
  );
  return guidanceFor({
    nowMs: NOW_MS,
    testDay: 4,
    stripsLeft: null,
    meals: assessed.map((meal) => ({ ...meal, isWaiting: isWaitingForReadings(meal, []) })),
    hasMealToday: true,
    typedReadingTimesMs: timesMs,
    importTimes: [],
    ...changes,
  });
}

const earlier = (count, readings, startMin = -3000) =>
  Array.from({ length: count }, (_, index) => [startMin + 200 * index, readings, `dish ${index >> 1}`]);
const [rated, waiting] = [(count) => earlier(count, PRICKS, -9000), (count) => earlier(count, [])];

describe("before the patient has said how she measures", () => {
  test.each([
    ["Home asks", { device: null }, "device"],
    ["a file answers for her", { device: null, importTimes: [toInstant(NOW_MS)] }, "nextMeal"],
    ["a finger prick that is due comes first", { device: null, meals: [[-10, [0]]] }, "pricks"],
    [
      "a sensor that has run out does not hold up the report",
      { device: "none", testDay: 14, meals: rated(6) },
      "finish",
    ],
    ["with nothing yet, the test waits", { device: "none", testDay: 20 }, "equip"],
  ])("%s", (_, situation, step) => expect(guidance(situation).next.step).toBe(step));
});

describe("with a sensor", () => {
  const [before, since] = [[toInstant(inMinutes(-4000))], [toInstant(NOW_MS)]];
  const ready = { testDay: 14, meals: [...rated(6), ...waiting(6)] };

  test.each([
    ["a day begins with its first meal", { hasMealToday: false }, "firstMeal"],
    ["day 1 needs no file", { testDay: 1, meals: waiting(2) }, "nextMeal"],
    ["day 2 asks for a first one", { testDay: 2, meals: waiting(2) }, "firstImport"],
    ["after which the next can wait", { meals: waiting(6), importTimes: before }, "nextMeal"],
    ["a stray finger prick brings no prompts", { meals: [[-10, [0]]] }, "pause"],
    ["day 13 is too early to finish", { testDay: 13, meals: rated(9) }, "nextMeal"],
    ["day 14 with six rated meals can finish", { testDay: 14, meals: rated(6) }, "finish"],
    ["many waiting meals are imported before finishing", { ...ready, importTimes: before }, "import"],
    ["a file that lacked them is not asked for again", { ...ready, importTimes: since }, "finish"],
    ["too few meals on day 15 first call for the file", { testDay: 15, meals: waiting(1) }, "import"],
    ["with none waiting, further meals keep counting", { testDay: 17, meals: rated(5) }, "moreMeals"],
  ])("%s", (_, situation, step) => expect(guidance({ device: "sensor", ...situation }).next.step).toBe(step));

  test("a biscuit an hour after dinner brings the time from which a meal counts again", () => {
    const { next } = guidance({ device: "sensor", meals: [[-70], [-10]] });
    expect(next).toMatchObject({ step: "pause", why: "spoilt", untilMs: inMinutes(110) });
  });
});

describe("with a meter", () => {
  const withMeter = (situation) => guidance({ device: "meter", stripsLeft: 50, ...situation });
  const unmeasured = { step: "pause", why: "unmeasured" };

  test("50 strips are four usual meals, each measured twice", () =>
    expect(withMeter({}).plan.toChoose).toEqual(["breakfast", "dinner", "lunch", "breakfast"]));

  test.each([
    ["a new meal is measured while there are strips to repeat it", [[-15]], 50, { state: "baseline" }],
    ["a snack is not", [[-15, [], "nuts", "snack"]], 50, unmeasured],
    ["unless she pricks for it", [[-15, [0], "nuts", "snack"]], 50, { state: "measure" }],
    [
      "the last prick of lunch is no prick for a snack",
      [
        [-135, PRICKS],
        [-5, [], "nuts", "snack"],
      ],
      50,
      unmeasured,
    ],
    ["nor is a meal that she has waved off", [[-15, [0], "toast", "lunch", { isUnmeasured: true }]], 50, unmeasured],
    ["the last strips are kept for the repeat", [...rated(1), [-15]], 17, unmeasured],
    ["which is measured when it comes", [...rated(1), [-15, [], "Dish 0"]], 17, { state: "baseline" }],
    ["a third time is not", [...rated(2), [-15, [], "dish 0"]], 50, unmeasured],
    [
      "the last prick is asked for though the next meal has begun",
      [[-121, PRICKS.slice(0, -1)], [-1]],
      50,
      { dueMs: [NOW_MS] },
    ],
    ["without strips for a report she is told so", rated(4), 3, { step: "strips", plan: { stripsLacking: 9 } }],
  ])("%s", (_, meals, stripsLeft, next) => expect(withMeter({ meals, stripsLeft }).next).toMatchObject(next));

  test("late in the test, any meal is measured until there are six", () =>
    expect(withMeter({ testDay: 11, stripsLeft: 17, meals: [...rated(1), [-15]] }).next.step).toBe("pricks"));

  test("a meal that was never measured does not wait, and no file is asked for", () => {
    const { waitingMeals, next } = withMeter({ testDay: 15, meals: waiting(8) });
    expect([waitingMeals, next.step]).toEqual([0, "planned"]);
  });
});
