import * as m from "#messages";
import { adviceMethod } from "../../diet/text/advice";
import { isTranslated } from "../../format/locale";
import { formatGlucoseWithUnit, formatPercent } from "../../format/numbers";
import { EPISODE_MIN, HIGH_FROM_MGDL, LOW_BELOW_MGDL, NIGHT_LOWS_MIN, RECENT_DAYS } from "../../glucose/rules/episodes";
import { COVERED_SHARE, MIN_SENSOR_DAYS } from "../../glucose/rules/summary";
import { PERIOD_DAYS } from "../../headache/rules/progress";
import {
  AMBER_FROM_MGDL_MIN,
  BASELINE_MIN,
  MAX_GAP_MIN,
  MIN_READINGS,
  RED_FROM_MGDL_MIN,
  WINDOW_MIN,
} from "../../meals/rules/rating";
import { formatIauc, iaucUnit } from "../../meals/text/iauc";
import type { Report } from "../../schema/report";

export function methodOutline({ unit, diary, glucose }: Report) {
  const ratings = m.report_method_ratings({
    unit: iaucUnit(unit),
    mediumFrom: formatIauc(AMBER_FROM_MGDL_MIN, unit),
    largeFrom: formatIauc(RED_FROM_MGDL_MIN, unit),
  });
  const calculation = m.report_method_calculation({
    baselineMinutes: BASELINE_MIN,
    minutes: WINDOW_MIN,
    readings: MIN_READINGS,
    gapMinutes: MAX_GAP_MIN,
  });
  const sensor = m.report_method_sensor({ days: MIN_SENSOR_DAYS, percent: formatPercent(COVERED_SHARE) });
  const followUps = m.report_method_follow_ups({
    low: formatGlucoseWithUnit(LOW_BELOW_MGDL, unit),
    high: formatGlucoseWithUnit(HIGH_FROM_MGDL, unit),
    minutes: EPISODE_MIN,
    days: RECENT_DAYS,
    nightMinutes: NIGHT_LOWS_MIN,
  });
  const topics = [
    diary && { name: m.report_method_days_heading(), text: m.report_method_days({ periodDays: PERIOD_DAYS }) },
    { name: m.report_method_ratings_heading(), text: ratings },
    { name: m.report_method_calculation_heading(), text: calculation },
    glucose && { name: m.report_method_sensor_heading(), text: sensor },
    { name: m.report_method_advice_heading(), text: adviceMethod(unit) },
    { name: m.report_follow_ups_heading(), text: followUps },
    { name: m.report_method_limitations_heading(), text: m.report_method_limitations() },
    isTranslated() ? { name: m.language_report_heading(), text: m.language_report_note() } : undefined,
  ];
  return { heading: m.report_method_heading(), topics: topics.filter((topic) => topic !== undefined) };
}
