import * as m from "#messages";
import type { RecipeIngredient } from "./types";

/** Completes a light meal of the patient's own. */
export interface Side {
  id: string;
  /** As it stands after "with". */
  name: () => string;
  ingredients: readonly RecipeIngredient[];
}

export const SIDES: readonly Side[] = [
  {
    id: "salad",
    name: m.side_salad,
    ingredients: [
      ["salad-leaves", 50],
      ["tomato", 100],
      ["cucumber", 80],
      ["olive-oil", 9],
    ],
  },
  {
    id: "broccoli",
    name: m.side_broccoli,
    ingredients: [
      ["broccoli", 160],
      ["olive-oil", 4.5],
    ],
  },
  {
    id: "lentils",
    name: m.side_lentils,
    ingredients: [
      ["lentils", 120],
      ["olive-oil", 4.5],
    ],
  },
  { id: "rye", name: m.side_rye, ingredients: [["rye-bread", 32]] },
  { id: "apple", name: m.side_apple, ingredients: [["apple", 130]] },
  { id: "yoghurt", name: m.side_yoghurt, ingredients: [["greek-yoghurt", 150]] },
  { id: "almonds", name: m.side_almonds, ingredients: [["almonds", 25]] },
];
