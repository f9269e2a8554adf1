import { expect, test } from "vitest";
import { completionsOf, foodsLike, searchable } from "./search";

const completions = (typed, own = []) =>
  completionsOf(typed, searchable(own.map((name) => ({ name }))), 4).map(({ name }) => name);

test.each([
  ["bana", "banana"],
  ["may", "mayonnaise"],
  ["greek yog", "Greek yoghurt"],
  ["creme fr", "creme fraiche"],
  ["zucc", "zucchini"],
  ["spagett", "spaghetti"],
  ["chikcen cur", "chicken curry"],
  ["soup lent", "lentil soup"],
])("“%s” is finished as %s", (typed, name) => expect(completions(typed)[0]).toBe(name));

test("the patient's own foods come first, and are not repeated from the table", () => {
  const found = completions("lent", ["Toast", "Mum's lentil bake", "Lentil soups"]);
  expect(found.slice(0, 3)).toEqual(["Lentil soups", "Mum's lentil bake", "lentils"]);
  expect(found).not.toContain("lentil soup");
});

test("what is typed in full is not offered again, and neither is anything for no word", () => {
  expect(completions("Bananas")).not.toContain("banana");
  expect([completions("  "), completions("zorblat")]).toEqual([[], []]);
});

test("an ambiguous name leads to its other meanings, and a strange one to the foods in it", () => {
  const ids = (name) => foodsLike({ name }).map(({ food }) => food.id);
  expect(ids("chips").slice(0, 5)).toEqual(expect.arrayContaining(["fries", "crisps"]));
  expect(ids("Zorblat bagel")[0]).toBe("bagel");
});
