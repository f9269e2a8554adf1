import { afterEach, expect, test } from "vitest";
import { setLanguage } from "../../format/locale";
import { ingredientLines } from "./groceries";

afterEach(() => setLanguage("en", undefined));

const ingredients = [
  ["milk", 245],
  ["milk", 30],
  ["salmon", 100],
  ["salmon", 1000],
];

test.each([
  ["GB", ["245 ml", "30 ml", "1 (125 g raw)", "9 (1,250 g raw)"]],
  ["US", ["1 cup", "2 tablespoons", "1 (4½ oz raw)", "9 (2¾ lb raw)"]],
])("a kitchen in %s gets its own measures", (region, amounts) => {
  setLanguage("en", region);
  expect(ingredientLines({ ingredients }, 1).map(({ amount }) => amount)).toEqual(amounts);
});
