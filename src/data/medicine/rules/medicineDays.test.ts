import { expect, test } from "vitest";
import { day, intake, numbers } from "../../testing/headaches";
import { medicineUseText } from "../text/medicines";
import { medicinesTaken, medicineUse, mostPressing } from "./medicineDays";

const taken = (medicineClass, from, to) => numbers(from, to).map((number) => intake(number, medicineClass));
const levels = (intakes, today = 30) =>
  Object.fromEntries(medicineUse(intakes, day(today)).map(({ group, level }) => [group, level]));

test.each([
  ["triptan", 10],
  ["ergot", 10],
  ["opioid", 10],
  ["combination", 10],
  ["simple", 15],
])("%s is near its limit two days before %i, and reaches it then", (group, limit) => {
  const found = [limit - 3, limit - 2, limit - 1, limit].map((days) => levels(taken(group, 1, days))[group]);
  expect(found).toEqual(["below", "near", "near", "reached"]);
});

test("only the last 30 days count", () => {
  expect(levels(taken("triptan", 1, 10), 31)).toEqual({ triptan: "near" });
});

test("gepants have no limit, alone or with another class", () => {
  expect(levels([...taken("gepant", 1, 25), ...taken("triptan", 26, 28)])).toEqual({
    gepant: "below",
    triptan: "below",
  });
});

test("several classes reach a limit together at 10 days, if none does alone", () => {
  expect(levels([...taken("triptan", 1, 5), ...taken("simple", 6, 10)]).several).toBe("reached");
  expect(levels([...taken("triptan", 1, 5), ...taken("simple", 1, 5)]).several).toBeUndefined();
  expect(levels([...taken("triptan", 1, 10), ...taken("simple", 11, 12)]).several).toBeUndefined();
});

test("ibuprofen and paracetamol are one class", () => {
  const both = numbers(1, 12).map((number) => intake(number, "simple", number % 2 ? "Ibuprofen" : "Paracetamol"));
  expect(levels(both)).toEqual({ simple: "below" });
});

test("a reached limit is mentioned before a near one", () => {
  const uses = medicineUse([...taken("triptan", 1, 8), ...taken("simple", 9, 11)], day(30));
  expect(medicineUseText(mostPressing(uses))).toBe(
    "Several kinds of medicine on 11 of the last 30 days, above the guideline limit of 10 days.",
  );
});

test("the most used medicine comes first, however it was spelt", () => {
  const intakes = [
    intake(1, "triptan", "maxalt "),
    { ...intake(2, "triptan", "Maxalt"), helped: "yes" },
    intake(3, "simple"),
  ];
  expect(medicinesTaken(intakes)[0]).toMatchObject({ name: "Maxalt", days: 2, helped: { yes: 1, partly: 0, no: 0 } });
});
