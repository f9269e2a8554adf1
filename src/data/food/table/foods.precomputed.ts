/**
 * The food table. A line that starts with `#` opens a family, and every other line is a food:
 *
 *     id | names | USDA code | carbohydrate, fibre, kcal, protein per 100 g | serving, portions in g | recipe | traits
 *
 * A `~` marks an ambiguous name, and a code that belongs to the nearest food that USDA lists. In a recipe, what follows
 * `?` is in some versions only. Each food also needs a line in `german/`.
 *
 * The figures per 100 g, and most cups and slices, are from the Food and Nutrient Database for Dietary Studies
 * 2021-2023 (USDA, Agricultural Research Service). Names, recipes, traits and most servings are model-labelled.
 */
import type { Food, Trait } from "../rules/types";
import animal from "./animal";
import { rowsOf, spaced, toNames, toRecipe } from "./cells";
import dishes from "./dishes";
import drinks from "./drinks";
import { GERMAN_NAMES } from "./german/names";
import grains from "./grains";
import produce from "./produce";
import sauces from "./sauces";
import sweets from "./sweets";

function toFood(
  [id = "", typedAs = "", , figures = "", amounts = "", recipe = "", traits = ""]: string[],
  family: string,
) {
  const { names, ambiguousNames } = toNames(typedAs);
  const [carbG = 0, fibreG = 0, kcal = 0, proteinG = 0] = spaced(figures).map(Number);
  const [servingG, ...portions] = spaced(amounts);
  return {
    id,
    name: names[0]!,
    germanName: GERMAN_NAMES.get(id)!.names[0]!,
    names,
    ambiguousNames,
    family,
    per100g: { carbG, fibreG, kcal, proteinG },
    servingG: Number(servingG),
    portionsG: Object.fromEntries(portions.map((one) => one.split("=")).map(([unit = "", g]) => [unit, Number(g)])),
    recipe: toRecipe(recipe),
    traits: spaced(traits) as Trait[],
  } satisfies Food;
}

export const FOODS: readonly Food[] = [produce, grains, animal, dishes, sauces, sweets, drinks]
  .flatMap((table) => table.split("\n# ").slice(1))
  .flatMap((section) => {
    const [[family = ""] = [], ...rows] = rowsOf(section);
    return rows.map((row) => toFood(row, family));
  });
