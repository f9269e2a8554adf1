import { listed } from "../../format/lists";
import { MIN_EVALUABLE_MEALS } from "../../glucose/rules/phase";
import { ratingOf } from "../../meals/rules/rating";
import type { Rating } from "../../schema/vocabulary";
import type { Forecast } from "../rules/model";
import type { Outlook, Verdict } from "../rules/outlook";
import { risesSeen } from "./advice";

export const VERDICTS: Record<Verdict, string> = {
  small: "Probably a small rise",
  smallToMedium: "Probably a small or medium rise",
  medium: "Probably a medium rise",
  mediumToLarge: "Probably a medium or large rise",
  large: "Probably a large rise",
  open: "Hard to tell",
};

const SIZES: Record<Rating, string> = { green: "small", amber: "medium", red: "large" };

export function rangeText({ low, high }: Forecast) {
  const sizes = new Set([low, high].map((iaucMgdlMin) => SIZES[ratingOf(iaucMgdlMin)]));
  return `8 times in 10 the rise is in this range: ${[...sizes].join(" to ")}.`;
}

export const basisText = (counts: Record<Rating, number>) =>
  Object.values(counts).some((count) => count > 0)
    ? `Measured before: ${risesSeen(counts).toLowerCase()}.`
    : "Estimated from its foods and your other meals.";

export function cannotTellText(outlook: Exclude<Outlook, { cannotTell: null }>) {
  switch (outlook.cannotTell) {
    case "alcohol":
      return (
        "Alcohol can hold glucose down, so a small rise would say nothing good about it. It brings on attacks in some " +
        "people, and mixes badly with some migraine medicines."
      );
    case "fewMeals":
      return `It takes ${MIN_EVALUABLE_MEALS} rated meals in your diary.`;
    case "unknownFood":
      return `The app does not know ${listed(outlook.names.map((name) => `“${name.trim()}”`))}, and you have not measured this meal.`;
  }
}
