import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { foodsOf, mealAt, SEEDED } from "../../testing/diaries";
import { MINUTE_MS } from "../../time/calendar";
import { formDiary } from "./assessDiary";
import { placementOf } from "./placement";
import { isNoMeal } from "./plate";

const FOODS = foodsOf({ preventiveMeds: ["Zorvatan 40 mg"] });
const NOON_MS = Date.parse("2026-03-02T12:00Z");
const at = (minute, names, type) => mealAt(NOON_MS + minute * MINUTE_MS, names, type);

function countedAs(...entries) {
  const { roles } = formDiary(entries, FOODS);
  return entries.map(({ id }) => roles.get(id).countedAs).join(" ");
}

describe("what an entry counts as", () => {
  test.each([["Water"], ["Black coffee"], ["Ibuprofen", "Water"], ["Zorvatan"]])("%s is no meal", (...names) => {
    expect(countedAs(at(0, ["Pasta"]), at(10, names))).toBe("meal nothing");
  });

  test.each(["Latte", "Apple", "Cheddar", "Zorblat"])("%s is one", (name) => {
    expect(countedAs(at(0, [name]))).toBe("meal");
  });

  test("so is an entry that names no food", () => {
    expect(countedAs(at(0, []))).toBe("meal");
  });

  test("a pudding within 30 minutes belongs to its dinner, which keeps its time", () => {
    const entries = [at(30, ["Cake"], "snack"), at(0, ["Pasta"], "dinner")];
    expect(formDiary(entries, FOODS).meals).toEqual([{ ...at(0, ["Pasta", "Cake"], "dinner") }]);
    expect(entries[1].items).toHaveLength(1);
  });

  test("an apple does not answer for the dinner beside it that is only a photo", () => {
    const itemsOf = (...entries) => formDiary(entries, FOODS).meals.map(({ items }) => items);
    expect(itemsOf(at(0, []), at(20, ["Apple"]))).toEqual([[]]);
    expect(itemsOf(at(0, ["Olives"]), at(10, []), at(20, ["Apple"]))).toEqual([[]]);
  });

  test("the half hour runs from the first bite, not from the latest entry", () => {
    expect(countedAs(at(0, ["Soup"]), at(25, ["Bread"]), at(31, ["Cake"]))).toBe("meal part meal");
  });

  test("a coffee before lunch is not its first bite", () => {
    expect(countedAs(at(0, ["Black coffee"]), at(20, ["Soup"]), at(45, ["Bread"]))).toBe("nothing meal part");
  });

  test("crisps before a dinner begin it, and it stays a dinner", () => {
    const { meals } = formDiary([at(0, ["Crisps"], "snack"), at(15, ["Pasta"], "dinner")], FOODS);
    expect(meals).toEqual([at(0, ["Crisps", "Pasta"], "dinner")]);
  });

  test("in any order of entries the meals are the same, over 30 minutes apart, and hold each food once", () => {
    const entry = fc.tuple(fc.integer({ min: 0, max: 200 }), fc.constantFrom("Water", "Soup", "Cake"));
    fc.assert(
      fc.property(fc.array(entry), (drawn) => {
        const entries = drawn.map(([minute, name], index) => ({ ...at(minute, [name]), id: `${index}` }));
        const { meals } = formDiary(entries, FOODS);
        expect(formDiary(entries.toReversed(), FOODS).meals).toEqual(meals);
        expect(meals.flatMap(({ items }) => items)).toHaveLength(drawn.filter(([, name]) => name !== "Water").length);
        const times = meals.map(({ eatenAt }) => Date.parse(eatenAt));
        expect(times.slice(1).filter((atMs, index) => atMs - times[index] <= 30 * MINUTE_MS)).toEqual([]);
      }),
      SEEDED,
    );
  });
});

test.each([
  [-120, "Apple", "alone"],
  [-31, "Apple", "overlaps"],
  [-15, "Apple", "movesStart"],
  [-15, "Water", "nothing"],
  [0, "Apple", "part"],
  [30, "Apple", "part"],
  [119, "Apple", "overlaps"],
  [120, "Apple", "alone"],
])("at minute %i of a lunch, %s is logged as: %s", (minute, name, kind) => {
  const draft = { ...at(minute, [name]), id: "draft" };
  const others = [at(0, ["Soup"]), at(125, ["Water"])];
  expect(placementOf(draft, others, ({ items }) => isNoMeal(items, FOODS)).kind).toBe(kind);
});

test("editing a dinner does not ask about the pudding that follows it", () => {
  const stored = [at(0, ["Pasta"], "dinner"), at(20, ["Cake"], "snack")];
  const { kind, whole } = placementOf(at(0, ["Rice"], "dinner"), stored, () => false);
  expect([kind, whole.items.map(({ name }) => name)]).toEqual(["alone", ["Rice", "Cake"]]);
});
