import type { Forecast } from "../schema/advice";
import type { Unit } from "../schema/units";
import type { Outlook, Verdict } from "../therapy/diet/outlook";
import { MIN_EVALUABLE_MEALS } from "../therapy/phase";
import { formatIauc, iaucUnit } from "./findings";
import { counted, listed } from "./words";

export const VERDICTS: Record<Verdict, string> = {
  small: "Probably a small rise",
  smallToMedium: "Probably a small or medium rise",
  medium: "Probably a medium rise",
  mediumToLarge: "Probably a medium or large rise",
  large: "Probably a large rise",
  open: "Hard to tell: this could go either way",
};

/** Finer figures would claim more than a forecast knows. */
const ROUNDED_TO_MGDL_MIN = 100;

export function rangeText({ low, high }: Forecast, unit: Unit) {
  const about = (iauc: number) => formatIauc(Math.round(iauc / ROUNDED_TO_MGDL_MIN) * ROUNDED_TO_MGDL_MIN, unit);
  return `Expected 8 times in 10: iAUC ${about(low)} to ${about(high)} ${iaucUnit(unit)}`;
}

export const basisText = (ratedCount: number) =>
  ratedCount === 0
    ? "Estimated from its foods and your other meals."
    : `You measured this meal ${ratedCount === 1 ? "once" : counted(ratedCount, "time")}.`;

export function cannotTellText(outlook: Exclude<Outlook, { cannotTell: null }>) {
  return outlook.cannotTell === "fewMeals"
    ? `It takes ${MIN_EVALUABLE_MEALS} rated meals in your diary.`
    : `The app does not know ${listed(outlook.names.map((name) => `“${name.trim()}”`))}, and you have not measured this meal.`;
}
