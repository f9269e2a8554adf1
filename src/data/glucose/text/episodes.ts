import * as m from "#messages";
import { greatest } from "d3-array";
import { formatTimeOfDay, fullDate } from "../../format/dates";
import { formatGlucoseWithUnit } from "../../format/numbers";
import type { GlucoseEpisode } from "../../schema/reportParts";
import type { Unit } from "../../schema/units";
import { HIGH_FROM_MGDL, LOW_BELOW_MGDL, mayBePressure } from "../rules/episodes";

const OFF_SCALE = { low: m.episode_below_scale, high: m.episode_above_scale };

const HOW_OFTEN = {
  sensor: { low: m.episodes_sensor_low, high: m.episodes_sensor_high },
  meter: { low: m.episodes_meter_low, high: m.episodes_meter_high },
};

/** An episode's when, how far and how long. */
export const episodeFacts = ({ side, device, date, time, extremeMgdl, minutes }: GlucoseEpisode, unit: Unit) => ({
  when: time === null ? fullDate(date) : m.episode_date_and_time({ date: fullDate(date), time: formatTimeOfDay(time) }),
  extreme: extremeMgdl === null ? OFF_SCALE[side]() : formatGlucoseWithUnit(extremeMgdl, unit),
  length:
    minutes !== null
      ? m.episode_length_minutes({ minutes })
      : device === "meter"
        ? m.episode_length_one_reading()
        : m.episode_length_unknown(),
});

function whenAndCourse(episode: GlucoseEpisode, unit: Unit) {
  const { when, extreme } = episodeFacts(episode, unit);
  const { side, minutes } = episode;
  const course = side === "low" ? m.episode_course_low : m.episode_course_high;
  return { when, course: minutes === null ? extreme : course({ extreme, minutes }) };
}

/** The episodes of one side and one device: how many, and the furthest and the longest of them. */
export function episodesText(episodes: readonly GlucoseEpisode[], unit: Unit) {
  const { side, device } = episodes[0]!;
  const limit = formatGlucoseWithUnit(side === "low" ? LOW_BELOW_MGDL : HIGH_FROM_MGDL, unit);

  const timed = episodes.filter(({ time }) => time !== null);
  const known = timed.length > 0 ? timed : episodes.slice(-1);
  const furthest = greatest(known, ({ extremeMgdl: mgdl }) =>
    mgdl === null ? Infinity : side === "low" ? -mgdl : mgdl,
  )!;
  const longest = greatest([furthest, ...known], ({ minutes }) => minutes ?? 0)!;
  const worst = side === "low" ? m.episodes_lowest : m.episodes_highest;
  return [
    HOW_OFTEN[device][side]({ limit, times: episodes.length }),
    (episodes.length === 1 ? m.episodes_only_one : worst)(whenAndCourse(furthest, unit)),
    longest !== furthest && m.episodes_longest(whenAndCourse(longest, unit)),
    caveatOf(episodes),
  ]
    .filter(Boolean)
    .join(" ");
}

function caveatOf(episodes: readonly GlucoseEpisode[]) {
  const atNight = episodes.filter(mayBePressure).length;
  if (episodes.every(({ time }) => time === null)) return m.episodes_may_be_error_code();
  if (atNight === 0) return m.episodes_unconfirmed();
  return atNight === episodes.length ? m.episodes_all_at_night() : m.episodes_some_at_night({ count: atNight });
}
