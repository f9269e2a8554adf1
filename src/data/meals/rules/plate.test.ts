import { expect, test } from "vitest";
import { foodsOf } from "../../testing/diaries";
import { isNoMeal, plateOf } from "./plate";

const foods = foodsOf();
const itemsOf = (lines) => lines.split("|").map((name) => ({ name, portion: null }));
const plate = (lines) => plateOf(itemsOf(lines), foods);

test.each(["Mixed salad", "small green salad", "Miso soup", "4 glucose tabs", "Zorblat", "water|Zorblat"])(
  "“%s” is a meal",
  (lines) => expect(isNoMeal(itemsOf(lines), foods)).toBe(false),
);

test.each(["Water", "Black coffee|Propranolol", "tea with milk", "Diet Coke", "Bovril", "chewing gum"])(
  "“%s” is none",
  (lines) => expect(isNoMeal(itemsOf(lines), foods)).toBe(true),
);

test("toast and jam is one dish, however it is typed and whatever slight things go with it", () => {
  const ways = ["Toast|Jam", "Toast|Jam|Black coffee", "toast with jam", "jam on toast, tea with milk|Melatonin"];
  expect(new Set(ways.map((lines) => plate(lines).dishKey)).size).toBe(1);
  const others = ["Toast", "Toast|Jam|Orange juice", "Toast|Jam|Zorblat", "Toast|Jam|Latte"];
  expect(new Set([...others, ways[0]].map((lines) => plate(lines).dishKey)).size).toBe(5);
});

test.each([
  ["Eggs|Coffee with milk and sugar|Propranolol|Toast", "toast egg"],
  ["Eggs + coffee|Creamer", "egg"],
  ["cornflakes with milk and coffee", "cornflakes milk"],
  ["Toast with aspirin|Propranalol", "toast"],
  ["ranch dressing|salad|chips|Zorblat", "salad ranch-dressing"],
])("the foods that advice may name in “%s” are %s", (lines, ids) => {
  expect(
    plate(lines)
      .helpings.map(({ food }) => food.id)
      .join(" "),
  ).toBe(ids);
});
