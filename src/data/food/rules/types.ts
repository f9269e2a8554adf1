import type { FoodCorrection } from "../../schema/foodCorrection";
import type { DietType } from "../../schema/vocabulary";

/** A name as the patient typed it, with the language that the app was in. Without one it is English. */
export type TypedName = Pick<FoodCorrection, "name" | "language">;

export interface Nutrients {
  /** Includes the fibre. */
  carbG: number;
  fibreG: number;
  kcal: number;
  proteinG: number;
}

/** A row of the table. */
export interface Food {
  /** Stored in patients' corrections, so it never changes. */
  id: string;
  /** In English, and in lower case unless it is a proper name: "white rice". What is shown is `shownName`. */
  name: string;
  germanName: string;
  /** All that it is typed as in English, `name` first. */
  names: readonly string[];
  /** Those of its names that may well mean something else: "chips", "biscuit", "squash". */
  ambiguousNames: readonly string[];
  /** Foods that can stand in for each other: "bread", "grain", "fruit". */
  family: string;
  per100g: Nutrients;
  servingG: number;
  portionsG: { cup?: number; slice?: number; piece?: number };
  recipe: Recipe;
  traits: readonly Trait[];
}

/** Ids of foods and ingredients, the main one first. `contents.ts` follows them down to the allergens. */
export interface Recipe {
  usually: readonly string[];
  /** In some recipes, or as traces. */
  sometimes: readonly string[];
}

export type Trait =
  | "alcohol"
  | "sweet"
  | "sugary"
  | "caffeine"
  | "supplement"
  /** No dietitian would recommend it or call it a meal, whatever its rise: pizza, crisps, fried and fast food. */
  | "poor"
  /** Among the slower or smaller sources of carbohydrate in its family. */
  | "gentle"
  /** It takes a filling or a flavour, which is named before it: "peach yoghurt", "leek risotto". */
  | "base"
  /** It could hold anything: "soup", "sandwich". */
  | "varied";

/** Known: every word that matters is accounted for, or the patient said what it is. Guessed: part of it matches. */
type Certainty = "known" | "guessed" | "unknown";

export interface FoodPart extends Nutrients {
  food: Food;
  grams: number;
  /** The line says beyond doubt that this food was eaten. No other part may be named by advice. */
  isSure: boolean;
}

/** One line of a meal. Its nutrients are those of its parts, and 18 g of carbohydrate for anything unknown in it. */
export interface IdentifiedItem extends Nutrients {
  certainty: Certainty;
  /** "Soup + bread" has two. A medicine or an unknown name has none. */
  parts: readonly FoodPart[];
  /** The line names a medicine or a supplement, alone or beside a food. */
  medicine: boolean;
}

/** All that is personal about foods. Plain data; results are memoized for as long as the same object is passed. */
export interface FoodContext {
  dietType: DietType;
  allergies: readonly string[];
  /** As typed in the history, doses and all. */
  medicines: readonly string[];
  /** Oldest first: of two for one name, the later holds. */
  corrections: readonly FoodCorrection[];
}
