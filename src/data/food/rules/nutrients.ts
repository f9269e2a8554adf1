import { sum } from "d3-array";
import type { Food, Nutrients } from "./types";

export const nutrientsIn = ({ per100g }: Food, grams: number): Nutrients => ({
  carbG: (per100g.carbG * grams) / 100,
  fibreG: (per100g.fibreG * grams) / 100,
  kcal: (per100g.kcal * grams) / 100,
  proteinG: (per100g.proteinG * grams) / 100,
});

export const totalOf = (parts: readonly Nutrients[]): Nutrients => ({
  carbG: sum(parts, ({ carbG }) => carbG),
  fibreG: sum(parts, ({ fibreG }) => fibreG),
  kcal: sum(parts, ({ kcal }) => kcal),
  proteinG: sum(parts, ({ proteinG }) => proteinG),
});
