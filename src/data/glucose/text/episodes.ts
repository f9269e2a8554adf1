import { greatest } from "d3-array";
import { formatTimeOfDay, fullDate } from "../../format/dates";
import { formatGlucoseWithUnit } from "../../format/numbers";
import { counted, timesOf } from "../../format/words";
import type { GlucoseEpisode } from "../../schema/reportParts";
import type { Unit } from "../../schema/units";
import { HIGH_FROM_MGDL, LOW_BELOW_MGDL, mayBePressure } from "../rules/episodes";

/** An episode's when, how far and how long. */
export const episodeFacts = ({ side, device, date, time, extremeMgdl, minutes }: GlucoseEpisode, unit: Unit) => ({
  when: time === null ? fullDate(date) : `${fullDate(date)} at ${formatTimeOfDay(time)}`,
  extreme: extremeMgdl === null ? { low: "“Low”", high: "“High”" }[side] : formatGlucoseWithUnit(extremeMgdl, unit),
  length: minutes !== null ? `${minutes} min` : device === "meter" ? "one reading" : "no time kept",
});

function courseOf(episode: GlucoseEpisode, unit: Unit) {
  const { extreme } = episodeFacts(episode, unit);
  if (episode.minutes === null) return extreme;
  const length = counted(episode.minutes, "minute");
  return episode.side === "low" ? `down to ${extreme}, for ${length}` : `up to ${extreme}, for ${length}`;
}

/** The episodes of one side and one device: how many, and the furthest and the longest of them. */
export function episodesText(episodes: readonly GlucoseEpisode[], unit: Unit) {
  const { side, device } = episodes[0]!;
  const limit = formatGlucoseWithUnit(side === "low" ? LOW_BELOW_MGDL : HIGH_FROM_MGDL, unit);
  const times = timesOf(episodes.length);
  const count = {
    sensor: { low: `The sensor read below ${limit} ${times}.`, high: `The sensor read ${limit} or more ${times}.` },
    meter: { low: `A meter read below ${limit} ${times}.`, high: `A meter read ${limit} or more ${times}.` },
  }[device][side];

  const timed = episodes.filter(({ time }) => time !== null);
  const known = timed.length > 0 ? timed : episodes.slice(-1);
  const furthest = greatest(known, ({ extremeMgdl: mgdl }) =>
    mgdl === null ? Infinity : side === "low" ? -mgdl : mgdl,
  )!;
  const longest = greatest([furthest, ...known], ({ minutes }) => minutes ?? 0)!;
  const told = (episode: GlucoseEpisode) => `${episodeFacts(episode, unit).when}: ${courseOf(episode, unit)}`;
  const worst = side === "low" ? `The lowest was on ${told(furthest)}.` : `The highest was on ${told(furthest)}.`;
  return [
    count,
    episodes.length === 1 ? `That was on ${told(furthest)}.` : worst,
    longest !== furthest && `The longest was on ${told(longest)}.`,
    caveatOf(episodes),
  ]
    .filter(Boolean)
    .join(" ");
}

function caveatOf(episodes: readonly GlucoseEpisode[]) {
  const atNight = episodes.filter(mayBePressure).length;
  if (episodes.every(({ time }) => time === null))
    return "This may be a sensor's error code. Importing the file again would tell.";
  if (atNight === 0) return "No laboratory has confirmed this.";
  return atNight === episodes.length
    ? "At night, lying on a sensor can give a false low."
    : `${atNight} of them began at night, when lying on a sensor can give a false low.`;
}
