import type { Recipe } from "../rules/types";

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

export const commaSeparated = (list: string) => list.split(",").map((entry) => entry.trim());

/** A `~` marks a name that may well mean something else. */
export function toNames(cell: string) {
  const marked = commaSeparated(cell);
  const names = marked.map((name) => name.replace("~", ""));
  return { names, ambiguousNames: names.filter((name, index) => name !== marked[index]) };
}
