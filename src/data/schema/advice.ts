import * as z from "zod";
import { mealItemSchema } from "./diary";
import { count, list, text } from "./fields";
import { ADVICE_OF_A_KIND, FOODS_IN_A_MEAL, MAX_MEALS, MEALS_AS_EVIDENCE } from "./reportLimits";
import { MEAL_TYPES } from "./vocabulary";

const chance = z.number().min(0).max(1);

/** In mg/dL·min. Eight rises in ten lie from `low` to `high`. */
const forecastSchema = z.object({ typical: count, low: count, high: count, chanceSmall: chance, chanceLarge: chance });
export type Forecast = z.infer<typeof forecastSchema>;

/** Some foods that were eaten together, as one of those meals had them. */
const dishSchema = z.object({
  mealId: text(100),
  type: z.enum(MEAL_TYPES),
  items: list(mealItemSchema, FOODS_IN_A_MEAL),
  forecast: forecastSchema,
  /** The latest rated meals of these foods. */
  ratedIds: list(text(100), MEALS_AS_EVIDENCE),
});
export type Dish = z.infer<typeof dishSchema>;

const swapSchema = z.object({ instead: dishSchema, try: dishSchema, chance });
export type Swap = z.infer<typeof swapSchema>;

/** For a steep meal: its main starch or sugar, and gentler foods of that family. */
const ideaSchema = z.object({ dish: dishSchema, food: text(300), gentler: list(text(300), ADVICE_OF_A_KIND) });
export type Idea = z.infer<typeof ideaSchema>;

const helpingsSchema = z.object({
  /** As typed: the largest of the small portions, or the smallest of the large ones. */
  portion: mealItemSchema.shape.portion,
  mealIds: list(text(100), MEALS_AS_EVIDENCE),
});

/** A food that was gentle in small portions and steep in large ones. */
const portionFindingSchema = z.object({ food: text(1000), small: helpingsSchema, large: helpingsSchema });
export type PortionFinding = z.infer<typeof portionFindingSchema>;

export const adviceSchema = z.object({
  /** Best first. */
  steady: list(dishSchema, ADVICE_OF_A_KIND),
  /** Steady, but with too little energy to be a whole meal. */
  light: list(dishSchema, ADVICE_OF_A_KIND),
  /** For a time of day that has no steady meal. */
  gentlest: list(dishSchema, ADVICE_OF_A_KIND),
  swaps: list(swapSchema, ADVICE_OF_A_KIND),
  ideas: list(ideaSchema, ADVICE_OF_A_KIND),
  portions: list(portionFindingSchema, ADVICE_OF_A_KIND),
  /** The ids of the "prefer" tips that the forecasts agree with. */
  backed: list(text(100), MAX_MEALS),
});
export type Advice = z.infer<typeof adviceSchema>;
