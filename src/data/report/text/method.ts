import { formatGlucoseWithUnit } from "../../format/numbers";
import { EPISODE_MIN, HIGH_FROM_MGDL, LOW_BELOW_MGDL, NIGHT_LOWS_MIN, RECENT_DAYS } from "../../glucose/rules/episodes";
import { COVERED_SHARE, MIN_SENSOR_DAYS } from "../../glucose/rules/summary";
import { PERIOD_DAYS } from "../../headache/rules/progress";
import { BASELINE_MIN, MAX_GAP_MIN, MIN_READINGS, WINDOW_MIN } from "../../meals/rules/rating";
import type { Unit } from "../../schema/units";

export const COUNTING =
  "The patient marks each day as migraine, another headache or free of headache; the app checks no diagnostic " +
  "criteria. Headache days include migraine days. Medicine days and lost days are those marked, and intensity is the " +
  "mean of the migraine days. No count is extrapolated. A fall is given only if at least a day of it would remain with " +
  `the answered days scaled to ${PERIOD_DAYS}, the baseline scaled from 30, and a migraine on each unanswered day with a ` +
  "medicine and on each unexplained day with a migraine medicine. A rise takes two days.";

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
  "medicine days at a limit of ICHD-3, and episodes below " +
  `${formatGlucoseWithUnit(LOW_BELOW_MGDL, unit)} or from ${formatGlucoseWithUnit(HIGH_FROM_MGDL, unit)}: a meter's ` +
  `reading, or ${EPISODE_MIN} minutes on a sensor (after Battelino et al. 2023, made for diabetes). A sensor's lows are ` +
  `flagged for ${RECENT_DAYS} days, and those from 23:00 to 07:00 only if they add up to ${NIGHT_LOWS_MIN} minutes; ` +
  "the rest stand under the glucose test. It checks nothing else, and no clinician has reviewed these limits.";
