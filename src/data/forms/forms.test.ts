import { describe, expect, test } from "vitest";
import { historyForm } from "./history";
import { mealForm } from "./meal";
import { dateMeant } from "./moment";
import { readingForm } from "./reading";

const NOW_MS = Date.parse("2027-11-01T12:00:00Z");
const clock = { zone: "Europe/Berlin", now: () => NOW_MS, shownMs: NOW_MS };
const NOON = { date: "2027-11-01", time: "12:00" };

const outcome = (result) => result.data ?? result.error.issues[0].message;

describe("a typed reading", () => {
  const typed = (value, unit, edited?) =>
    outcome(readingForm(clock, edited).safeParse({ when: NOON, glucose: { value, unit } }));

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
    outcome(mealForm({ ...clock, shownMs }).safeParse({ when, type: "lunch", items, photo: null }));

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

describe("a typed time", () => {
  const berlin = (clock) => Date.parse(`2027-03-${clock}+01:00`);

  test.each([
    ["after midnight on a late dinner's page is that night", "01", "00:10", "01T23:00", "05T09:00", "02"],
    ["after midnight in a form opened before it is the new day", "01", "00:05", "01T23:58", "02T00:05", "02"],
    ["before midnight in a form opened after it is last night", "02", "23:30", "02T00:10", "02T00:10", "01"],
    ["that has not come yet stays on its day", "01", "00:30", "01T23:00", "01T23:00", "01"],
    ["far from anything in view stays on its day", "01", "00:10", "01T19:00", "05T09:00", "01"],
    ["that is still empty changes nothing", "01", "", "01T23:00", "05T09:00", "01"],
  ])("%s", (_, day, time, inView, now, meant) => {
    const ownClock = { ...clock, now: () => berlin(now) };
    expect(dateMeant({ date: `2027-03-${day}`, time }, ownClock, [berlin(inView)])).toBe(`2027-03-${meant}`);
  });
});
