import { formatGlucoseWithUnit, type Unit } from "../schema/units";
import { COVERED_SHARE, MIN_SENSOR_DAYS } from "../therapy/glucoseSummary";
import { MIN_ANSWERED_DAYS, PERIOD_DAYS } from "../therapy/headache/progress";
import { BASELINE_MIN, MAX_GAP_MIN, MIN_READINGS, WINDOW_MIN } from "../therapy/rating";
import { HIGH_FROM_MGDL, LOW_BELOW_MGDL } from "../therapy/unusualGlucose";

export const COUNTING =
  "The patient marks each day as migraine, another headache or free of headache; the app checks no diagnostic " +
  "criteria. Headache days include migraine days. Medicine days and lost days are those marked, and intensity is the " +
  `mean of the migraine days. With ${MIN_ANSWERED_DAYS} answered days, migraine days are scaled to ${PERIOD_DAYS}. ` +
  "In that rate alone, an unanswered day with a medicine counts as a migraine day. " +
  "Skipped days tend to be good ones, so a rise is given from the logged days alone. Under a day is no clear change.";

export const SENSOR_FIGURES =
  `The mean, the time in range and the profile need ${MIN_SENSOR_DAYS} days on which readings cover ` +
  `${100 * COVERED_SHARE}% of the time. Each reading stands for the time until the next. A sensor's “Low” and “High” ` +
  "have no value, and are left out.";

export const CALCULATION =
  `The baseline is the mean of the readings in the ${BASELINE_MIN} minutes up to the first bite. The area above it ` +
  `is summed by the trapezoid rule from minute 0 to ${WINDOW_MIN}. Area below the baseline is ignored, and a segment ` +
  "that crosses it counts only the triangle above (Brouns et al. 2005, Glycaemic index methodology, Nutrition " +
  "Research Reviews 18:145–171).";

export const INCLUSION =
  `A meal is rated if it has a baseline and at least ${MIN_READINGS} readings in its two hours, with no gap of over ` +
  `${MAX_GAP_MIN} minutes, the start and end included. Meals less than ${WINDOW_MIN} minutes apart are both left out.`;

export const LIMITS =
  "Meals, times and portions are self-reported and not standardised, and a meal's rise cannot be assigned to one of " +
  "its foods. Sleep, exercise, medicines and sensor error also move the curve. This is not a glucose tolerance test, " +
  "and it does not test whether a food triggers migraine.";

export const followUpMethod = (unit: Unit) =>
  "The app flags aura with combined contraception, an unconfirmed diagnosis, headache on 15 or more days a month, " +
  "medicine days at a limit of ICHD-3, and days with a reading below " +
  `${formatGlucoseWithUnit(LOW_BELOW_MGDL, unit)}, of ${formatGlucoseWithUnit(HIGH_FROM_MGDL, unit)} or more, or ` +
  "beyond the sensor's range. It checks nothing else, and no clinician has reviewed these limits.";
