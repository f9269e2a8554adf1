/**
 * The food table. A line that starts with `#` opens a family, and every other line is a food:
 *
 *     id | names | USDA code | carbohydrate, fibre, kcal per 100 g | serving and portions in g | recipe | traits
 *
 * A `~` marks an ambiguous name, and a code that belongs to the nearest food that USDA lists. In a recipe, what follows
 * `?` is in some versions only.
 *
 * The figures per 100 g, and most cups and slices, are from the Food and Nutrient Database for Dietary Studies
 * 2021-2023 (USDA, Agricultural Research Service). Names, recipes, traits and most servings are model-labelled.
 */
import animal from "./table/animal";
import dishes from "./table/dishes";
import drinks from "./table/drinks";
import grains from "./table/grains";
import produce from "./table/produce";
import sauces from "./table/sauces";
import sweets from "./table/sweets";
import type { Food, Recipe, Trait } from "./types";

export const spaced = (text: string): string[] => text.match(/\S+/g) ?? [];

/** The cells of each line of a table. */
export const rowsOf = (table: string) =>
  table
    .split("\n")
    .filter((line) => line !== "")
    .map((line) => line.split("|").map((cell) => cell.trim()));

export function toRecipe(text: string): Recipe {
  const [usually = "", sometimes = ""] = text.split("?");
  return { usually: spaced(usually), sometimes: spaced(sometimes) };
}

function toFood(
  [id = "", typedAs = "", , figures = "", amounts = "", recipe = "", traits = ""]: string[],
  family: string,
) {
  const marked = typedAs.split(", ");
  const names = marked.map((name) => name.replace("~", ""));
  const [carbG = 0, fibreG = 0, kcal = 0] = spaced(figures).map(Number);
  const [servingG, ...portions] = spaced(amounts);
  return {
    id,
    name: names[0]!,
    names,
    ambiguousNames: names.filter((name, index) => name !== marked[index]),
    family,
    per100g: { carbG, fibreG, kcal },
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

const byId = new Map(FOODS.map((food) => [food.id, food]));

export const foodById = (id: string) => byId.get(id);
