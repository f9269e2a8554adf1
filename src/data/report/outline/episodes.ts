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
    heading: "Lows and highs",
    /** Those that are no matter to follow up. */
    minor: groupsOf(glucoseEpisodes)
      .filter((episodes) => !needsFollowUp(episodes, diary.today))
      .map((episodes) => episodesText(episodes, unit)),
    columns: { when: "Began", extreme: "Lowest or highest", length: "Length", device: "Device" },
    rows: glucoseEpisodes.slice(-EPISODES_LISTED).map((episode) => ({
      ...episodeFacts(episode, unit),
      device: { sensor: "Sensor", meter: "Meter" }[episode.device],
    })),
    note: count > EPISODES_LISTED ? `These are the latest ${EPISODES_LISTED} of ${count}.` : null,
  };
}

function someDays(dates: string[]) {
  const named = dateList(dates.slice(-DAYS_NAMED));
  return dates.length > DAYS_NAMED ? `${dates.length} days, most recently ${named}` : named;
}

/** Reports up to 0.2.0 hold only the days, so a sensor's slip cannot be told from a real low. */
export function unusualDaysNote({ glucoseEpisodes, unusualDays: { low, high }, unit }: Report) {
  if (glucoseEpisodes || low.length + high.length === 0) return [];
  const limit = (valueMgdl: number) => formatGlucoseWithUnit(valueMgdl, unit);
  const sentences = [
    low.length > 0 && `Glucose read below ${limit(LOW_BELOW_MGDL)}, or “Low”, on ${someDays(low)}.`,
    high.length > 0 && `Glucose read ${limit(HIGH_FROM_MGDL)} or more, or “High”, on ${someDays(high)}.`,
    "Sensors and meters can err, and this report holds no times or values. An updated one does.",
  ];
  return [sentences.filter(Boolean).join(" ")];
}
