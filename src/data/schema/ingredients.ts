import * as z from "zod";
import { filledText, list } from "./fields";

const MAX_INGREDIENTS = 60;

/** A food's id in the table, and its grams as the table counts them. */
const ingredientSchema = z.tuple([filledText(100), z.number().positive().max(100_000)]).readonly();
export type Ingredient = z.infer<typeof ingredientSchema>;

export const ingredientsSchema = list(ingredientSchema, MAX_INGREDIENTS);
