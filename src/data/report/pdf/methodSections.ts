import type { Report } from "../../schema/report";
import { formatGlucoseWithUnit } from "../../schema/units";
import { RATINGS } from "../../schema/vocabulary";
import { STRENGTH_LABELS } from "../../text/advice";
import { IAUC_EXPLAINED, iaucUnit, ratingLimits } from "../../text/findings";
import { RATING_LABELS } from "../../text/meals";
import { BASELINE_MIN, MAX_GAP_MIN, MIN_READINGS, WINDOW_MIN } from "../../therapy/rating";
import { MEALS_FOR_A_TIP, MEALS_FOR_CONSISTENCY } from "../../therapy/tips";
import { HIGH_FROM_MGDL, LOW_BELOW_MGDL } from "../../therapy/unusualGlucose";
import { SHAPE_WIDTH, withShape } from "./figures";
import { paragraph, row, section, space, wideParagraph, type Block } from "./layout";
import type { Pen } from "./pen";
import { TEXT } from "./style";

const CALCULATION =
  `The baseline is the mean of the readings in the ${BASELINE_MIN} minutes up to the first bite. The area above it ` +
  `is summed by the trapezoid rule from minute 0 to ${WINDOW_MIN}. Area below the baseline is ignored, and a segment ` +
  "that crosses it counts only the triangle above (Brouns et al. 2005, Glycaemic index methodology, Nutrition " +
  "Research Reviews 18:145–171).";

const INCLUSION =
  `A meal is rated if it has a baseline and at least ${MIN_READINGS} readings in its two hours, with no gap of over ` +
  `${MAX_GAP_MIN} minutes, the start and end included. Meals less than ${WINDOW_MIN} minutes apart are both left out.`;

const ADVICE =
  `A food in ${MEALS_FOR_A_TIP} or more green meals is one to prefer, in ${MEALS_FOR_A_TIP} or more red meals one to ` +
  `limit, and mixed if both hold. The breakfast tip takes ${MEALS_FOR_A_TIP} or more red breakfasts. ` +
  `“${STRENGTH_LABELS.consistent}” takes ${MEALS_FOR_CONSISTENCY} or more supporting meals and a clear majority: to ` +
  "prefer, two thirds green and none red; to limit, half red and more red than green. English word lists keep " +
  "listed allergies, foods against the diet, alcohol, sweets, sugary drinks, medicines and supplements out of the " +
  "foods to prefer and the gentlest meals. They can miss a name.";

const LIMITS =
  "Meals, times and portions are self-reported and not standardised, and a meal's rise cannot be assigned to one of " +
  "its foods. Sleep, exercise, medicines and sensor error also move the curve. This is not a glucose tolerance test, " +
  "and it does not test whether a food triggers migraine.";

/** One block, so that the method is read on one page. */
export function methodSections(pen: Pen, { unit }: Report): Block {
  const limits = ratingLimits(unit);
  const ratings = RATINGS.map((rating) => {
    const name = { text: `${RATING_LABELS[rating]} (${rating})`, x: SHAPE_WIDTH };
    return withShape(
      pen.doc,
      rating,
      0,
      row(pen, name, { text: `iAUC in ${iaucUnit(unit)}: ${limits[rating]}`, x: 120 }),
    );
  });
  const flags =
    "The app flags an unconfirmed diagnosis, very frequent migraine, and days with a reading below " +
    `${formatGlucoseWithUnit(LOW_BELOW_MGDL, unit)}, of ${formatGlucoseWithUnit(HIGH_FROM_MGDL, unit)} or more, or ` +
    "beyond the sensor's range. It checks nothing else, and no clinician has reviewed these limits.";
  const plain = (name: string, text: string) => section(pen, name, [paragraph(pen, text)]);
  return [
    wideParagraph(pen, "Method", TEXT.heading),
    ...section(pen, "Ratings", [paragraph(pen, IAUC_EXPLAINED), [space(3)], ...ratings]),
    ...plain("Calculation", `${CALCULATION} ${INCLUSION}`),
    ...plain("Advice", ADVICE),
    ...plain("To follow up", flags),
    ...plain("Limitations", LIMITS),
  ].flat();
}
