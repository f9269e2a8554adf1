import * as m from "#messages";
import { dateList } from "../../format/dates";
import { formatGlucoseWithUnit } from "../../format/numbers";
import { groupsOf, HIGH_FROM_MGDL, LOW_BELOW_MGDL, needsFollowUp } from "../../glucose/rules/episodes";
import { episodeFacts, episodesText } from "../../glucose/text/episodes";
import type { Report } from "../../schema/report";

const EPISODES_LISTED = 20;
const DAYS_NAMED = 5;

export function episodesOutline({ glucoseEpisodes = [], diary, unit }: Report) {
  if (!diary || glucoseEpisodes.length === 0) return null;
  const count = glucoseEpisodes.length;
  return {
    heading: m.report_episodes_heading(),
    /** Those that are no matter to follow up. */
    minor: groupsOf(glucoseEpisodes)
      .filter((episodes) => !needsFollowUp(episodes, diary.today))
      .map((episodes) => episodesText(episodes, unit)),
    columns: {
      when: m.report_episodes_column_began(),
      extreme: m.report_episodes_column_extreme(),
      length: m.report_episodes_column_length(),
      device: m.report_episodes_column_device(),
    },
    rows: glucoseEpisodes.slice(-EPISODES_LISTED).map((episode) => ({
      ...episodeFacts(episode, unit),
      device: m.report_episodes_device({ device: episode.device }),
    })),
    note: count > EPISODES_LISTED ? m.report_episodes_latest_only({ count: EPISODES_LISTED, total: count }) : null,
  };
}

/** Reports up to 0.2.0 hold only the days, so a sensor's slip cannot be told from a real low. */
export function unusualDaysNote({ glucoseEpisodes, unusualDays: { low, high }, unit }: Report) {
  if (glucoseEpisodes || low.length + high.length === 0) return [];
  const valuesOf = (dates: string[], limitMgdl: number) => ({
    limit: formatGlucoseWithUnit(limitMgdl, unit),
    count: dates.length,
    dates: dateList(dates.slice(-DAYS_NAMED)),
  });
  const lowDays = low.length > DAYS_NAMED ? m.report_low_days_many : m.report_low_days;
  const highDays = high.length > DAYS_NAMED ? m.report_high_days_many : m.report_high_days;
  const sentences = [
    low.length > 0 && lowDays(valuesOf(low, LOW_BELOW_MGDL)),
    high.length > 0 && highDays(valuesOf(high, HIGH_FROM_MGDL)),
    m.report_low_or_high_days_caveat(),
  ];
  return [sentences.filter(Boolean).join(" ")];
}
