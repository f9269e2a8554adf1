import * as z from "zod";
import { mealItemSchema } from "./diary";
import { filledText } from "./fields";

/** What a patient said that a name stands for. `food` is an id of the food table. */
const meaningSchema = z.discriminatedUnion("is", [
  z.object({ is: z.literal("food"), food: filledText(100) }),
  z.object({ is: z.enum(["medicine", "unlisted"]) }),
]);
export type Meaning = z.infer<typeof meaningSchema>;

export const foodCorrectionSchema = mealItemSchema
  .pick({ name: true, language: true })
  .extend({ meaning: meaningSchema });
export type FoodCorrection = z.infer<typeof foodCorrectionSchema>;
