import { describe, expect, test } from "vitest";
import { looksComplete } from "../account/rules/emailAddress";
import { readingForm } from "../glucose/rules/readingForm";
import { historyForm, historyFormOn, toHistoryFields } from "../history/rules/historyForm";
import { mealForm } from "../meals/rules/mealForm";
import { SAMPLE_ANSWERS } from "../sample/generateDiary";
import { acrossMidnight, recentDateOf } from "./moment";

const NOW_MS = Date.parse("2027-11-01T12:00:00Z");
const now = () => NOW_MS;
const zone = "Europe/Berlin";
const NOON = { date: "2027-11-01", time: "12:00", zone };

const outcome = (result) => result.data ?? result.error.issues[0].message;

describe("a typed reading", () => {
  const typed = (value, unit, edited?) =>
    outcome(readingForm(now, edited).safeParse({ when: NOON, glucose: { value, unit } }));

  test.each(["5,6", "5.6", " 5.60 ", "５．６", "5,6 mmol/L", "5.6mmol"])("%j is 5.6 mmol/L", (value) => {
    expect(typed(value, "mmol").valueMgdl).toBeCloseTo(100.89, 2);
  });

  test.each([
    ["HI", "high"],
    [" high", "high"],
    ["Lo", "low"],
    ["LOW", "low"],
  ])("%j is beyond the meter's range", (value, side) => {
    expect(typed(value, "mmol")).toMatchObject({ side });
  });

  test.each(["", "hit", "5.6.1", "5 6", "-5.6", "1e1", "0x10", "5.6 mg/dL"])(
    "%j is not a number in mmol/L",
    (value) => {
      expect(typed(value, "mmol")).toMatch(/Enter the number/);
    },
  );

  test("both ends of the stated range are accepted, and nothing beyond", () => {
    for (const [unit, inside, outside] of [
      ["mgdl", ["20", "600"], ["19.9", "601"]],
      ["mmol", ["1.2", "33.3"], ["1.1", "33.4"]],
    ]) {
      for (const value of inside) expect(typed(value, unit)).toHaveProperty("valueMgdl");
      for (const value of outside) expect(typed(value, unit)).toMatch(/outside the range/);
    }
  });

  test("a value that fits the other unit says so", () => expect(typed("101", "mmol")).toMatch(/shows mg\/dL/));

  test("an untouched value is not rounded by saving it", () => {
    expect(typed("5.6", "mmol", { valueMgdl: 101 }).valueMgdl).toBe(101);
  });
});

describe("a typed meal", () => {
  const line = (name, portion = "") => ({ name, portion });
  const typed = (when, items = [line("Rice")], shownMs = NOW_MS) =>
    outcome(mealForm(now).safeParse({ when: { zone, shownMs, ...when }, type: "lunch", items, photo: null }));

  test("drops empty lines and outer spaces", () => {
    expect(typed(NOON, [line(" "), line(" Rice ", " 1 cup"), line("")]).items).toEqual([
      { name: "Rice", portion: "1 cup" },
    ]);
  });

  test("a portion needs its food", () => expect(typed(NOON, [line("", "2")])).toMatch(/Name the food/));

  test("text that the server would refuse is refused here", () => {
    for (const name of ["a\0b", "\ud83c"]) expect(typed(NOON, [line(name)])).toMatch(/cannot be saved/);
  });

  test("a time that a clock change omits is refused", () => {
    expect(typed({ date: "2027-03-28", time: "02:30" })).toMatch(/did not exist/);
  });

  test("in the hour that repeats, an untouched time stays on its side of the change", () => {
    for (const eatenAt of ["2027-10-31T00:30:00.000Z", "2027-10-31T01:30:00.000Z"]) {
      expect(typed({ date: "2027-10-31", time: "02:30" }, undefined, Date.parse(eatenAt)).eatenAt).toBe(eatenAt);
    }
  });

  test("a time without its zone is asked about", () => expect(typed({ ...NOON, zone: "" })).toMatch(/where you were/));

  test("a two-digit year is not taken for antiquity", () => {
    expect(typed({ date: "0027-11-01", time: "12:00" })).toMatch(/year 2000/);
  });
});

describe("typed history answers", () => {
  const typed = (question, value) => outcome(historyForm.shape[question].safeParse(value));

  test.each(["170", "170 cm", "1.70", "1,7 m", "169,6"])("a height of %j is 170 cm", (value) => {
    expect(typed("heightCm", value)).toBe(170);
  });

  test("feet and pounds are not read as centimetres and kilograms", () => {
    expect(typed("heightCm", "5'7")).toMatch(/centimetres/);
    expect(typed("weightKg", "150 lb")).toMatch(/kilograms/);
  });

  test("lists split at commas, semicolons and lines, but not within a dose", () => {
    expect(typed("preventiveMeds", "Topiramate 2,5 mg,B2; CoQ10\n")).toEqual(["Topiramate 2,5 mg", "B2", "CoQ10"]);
  });

  test.each(["None", "no", "n/a", "-"])("%j is no allergy", (value) => expect(typed("allergies", value)).toEqual([]));
});

describe("a history that cannot be true", () => {
  function problem(answers, shown = Object.keys(answers)) {
    const typed = toHistoryFields({ ...SAMPLE_ANSWERS, ...answers });
    return historyFormOn("2027-03-01", typed, shown).safeParse(typed).error?.issues[0].message ?? "none";
  }

  test.each([
    [{ birthDate: "2009-03-01" }, /none/],
    [{ birthDate: "2009-03-02" }, /for adults/],
    [{ birthDate: "1901-01-01" }, /on which you were born/],
    [{ migraineDaysPerMonth: 5, otherHeadacheDaysPerMonth: 26 }, /none/],
    [{ migraineDaysPerMonth: 5, otherHeadacheDaysPerMonth: 29 }, /more than a month/],
    [{ heightCm: 170, weightKg: 28 }, /does not fit/],
    [{ heightCm: 107, weightKg: 170 }, /does not fit/],
    [{ heightCm: 160, weightKg: 200 }, /none/],
  ])("%j gets %s, but holds up no form that does not show it", (answers, message) => {
    expect(problem(answers)).toMatch(message);
    expect(problem(answers, ["allergies"])).toBe("none");
  });
});

test("an address needs a whole domain, and its dots between other characters", () => {
  const complete = ["fay@example.org", "f.o'neil+x@mail.example.co.uk", "fay@example.xn--p1ai"];
  const mistyped = ["fay@example", "fay@example.c", "fay@example.123", "fay..o@example.org", "fay.@example.org"];
  expect([...complete, ...mistyped].filter(looksComplete)).toEqual(complete);
});

describe("a typed time", () => {
  const berlin = (clock) => Date.parse(`2027-03-${clock}+01:00`);

  const moment = (day, time) => ({ date: `2027-03-${day}`, time, zone });

  test.each([
    ["19:30", "02T00:10", "2027-03-01"],
    ["00:05", "02T00:10", "2027-03-02"],
    ["00:05", "01T23:58", "2027-03-02"],
    ["12:30", "02T12:00", undefined],
    ["", "02T12:00", undefined],
  ])("of %j, at %s, was lately on %s", (time, now, date) => {
    expect(recentDateOf(moment("01", time), berlin(now))).toBe(date);
  });

  test.each([
    ["just after midnight may belong to a late dinner", "00:10", ["01T23:00"], "05T09:00", "2027-03-02"],
    ["that has not come yet does not", "00:30", ["01T23:00"], "01T23:00", undefined],
    ["long after a dinner does not", "00:10", ["01T19:00"], "05T09:00", undefined],
    ["that has a meal on its own day does not", "00:40", ["01T00:30", "01T23:00"], "05T09:00", undefined],
  ])("%s", (_, time, meals, now, date) => {
    expect(acrossMidnight(moment("01", time), meals.map(berlin), berlin(now))?.date).toBe(date);
  });
});
