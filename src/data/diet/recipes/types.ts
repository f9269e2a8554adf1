import type { GroceryId } from "./groceries";

/** For one person, in grams as the table counts them: grains, pulses, meat and fish are cooked. */
export type RecipeIngredient = readonly [foodId: GroceryId, grams: number];

export interface Recipe {
  /** Stored in plans, so it never changes. */
  id: string;
  name: () => string;
  /** One to a line. They give no amounts, as those depend on the number of people. */
  steps: () => string;
  kind: "breakfast" | "main" | "snack";
  cuisine: "british" | "american" | "german" | "mediterranean" | "southAsian" | "eastAsian";
  /** From the first cut to the table, without a night's soaking. */
  minutes: number;
  picture: Picture;
  /** A main dish that is quick at midday, or travels well. */
  suitsLunch: boolean;
  /** A double batch is as good the next day. */
  keeps: boolean;
  soaksOvernight?: boolean;
  /** Ids of the table's foods of which this is a gentler version. */
  gentlerThan?: readonly string[];
  /** All that goes in but water, salt and pepper, since the allergy filter sees nothing else. */
  ingredients: readonly RecipeIngredient[];
}

/** The shape of a dish's drawing. */
export type Picture =
  | "porridge"
  | "yoghurt"
  | "pancakes"
  | "eggs"
  | "toast"
  | "sandwich"
  | "wrap"
  | "pizza"
  | "soup"
  | "salad"
  | "stew"
  | "pasta"
  | "stirFry"
  | "plate"
  | "bake"
  | "fruit"
  | "dip"
  | "nuts";
