import * as m from "#messages";
import { MIN_EVALUABLE_MEALS } from "../../glucose/rules/phase";
import { ratingOf } from "../../meals/rules/rating";
import type { Rating } from "../../schema/vocabulary";
import type { Forecast } from "../rules/model";
import type { Outlook, Verdict } from "../rules/outlook";
import { risesSeen, typedNames } from "./advice";

export const VERDICTS: Record<Verdict, () => string> = {
  small: m.forecast_small,
  smallToMedium: m.forecast_small_to_medium,
  medium: m.forecast_medium,
  mediumToLarge: m.forecast_medium_to_large,
  large: m.forecast_large,
  gentler: m.forecast_gentler,
  usual: m.forecast_usual,
  steeper: m.forecast_steeper,
  wasSteep: m.forecast_was_steep,
  open: m.forecast_open,
};

/** From small to large is every rise that there is. */
export const isRangeTelling = ({ low, high }: Forecast) => ratingOf(low) !== "green" || ratingOf(high) !== "red";

export const rangeText = ({ low, high }: Forecast) => m.forecast_range({ range: `${ratingOf(low)}_${ratingOf(high)}` });

export const basisText = (counts: Record<Rating, number>) =>
  Object.values(counts).some((count) => count > 0)
    ? m.forecast_measured({ rises: risesSeen(counts) })
    : m.forecast_estimated();

export function cannotTellText(outlook: Exclude<Outlook, { cannotTell: null }>) {
  switch (outlook.cannotTell) {
    case "alcohol":
      return m.forecast_why_alcohol();
    case "fewMeals":
      return m.forecast_why_few_meals({ count: MIN_EVALUABLE_MEALS });
    case "unknownFood":
      return m.forecast_why_unknown({ names: typedNames(outlook.names) });
  }
}
