// The advice in reports of 0.2.0, which named foods as they were typed. It is kept whole, and never shown.
import * as z from "zod";
import { mealItemSchema } from "./diary";
import { count, list, text } from "./fields";
import { FOODS_IN_A_MEAL, MAX_MEALS } from "./reportLimits";
import { MEAL_TYPES } from "./vocabulary";

const few = <Element extends z.ZodType>(element: Element) => list(element, 30);
const chance = z.number().min(0).max(1);
const mealIds = list(text(100), 20);

const dish = z.object({
  mealId: text(100),
  type: z.enum(MEAL_TYPES),
  items: list(mealItemSchema, FOODS_IN_A_MEAL),
  forecast: z.object({ typical: count, low: count, high: count, chanceSmall: chance, chanceLarge: chance }),
  ratedIds: mealIds,
});

const helpings = z.object({ portion: mealItemSchema.shape.portion, mealIds });

export const typedAdviceSchema = z.object({
  steady: few(dish),
  light: few(dish),
  gentlest: few(dish),
  swaps: few(z.object({ instead: dish, try: dish, chance })),
  ideas: few(z.object({ dish, food: text(300), gentler: few(text(300)) })),
  portions: few(z.object({ food: text(1000), small: helpings, large: helpings })),
  backed: list(text(100), MAX_MEALS),
});
