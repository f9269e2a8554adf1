import { group, median, pairs, sum } from "d3-array";
import type { OffScaleDays } from "../../schema/diary";
import type { GlucoseEpisode } from "../../schema/reportParts";
import { daysBetween, HOUR_MS, MINUTE_MS, wallClock } from "../../time/calendar";

export const LOW_BELOW_MGDL = 54;
export const HIGH_FROM_MGDL = 200;

/** Values count to 0.1 mg/dL. That puts 11.1 mmol/L, which is 199.98 mg/dL and the same clinical limit, at 200. */
export const USUAL_RANGE = { fromMgdl: LOW_BELOW_MGDL - 0.05, belowMgdl: HIGH_FROM_MGDL - 0.05 };

/** A sensor's episode lasts this long, and ends after as long within the limits (Battelino et al. 2023). */
export const EPISODE_MIN = 15;

/** A little more than the longest step between a sensor's readings. */
const SENSOR_STEP_MS = 20 * MINUTE_MS;
const SENSOR_READINGS = 6;
const PAUSE_MS = 3 * HOUR_MS;
/** A prick within this time of the last one checks it. */
const RECHECK_MS = HOUR_MS;

/** A “Low” or “High” is an infinite value. */
export interface PlacedReading {
  atMs: number;
  valueMgdl: number;
  zone: string;
  source: "manual" | "import";
}

type Side = GlucoseEpisode["side"];

const isBeyond = (side: Side) => (reading: PlacedReading) =>
  side === "low" ? reading.valueMgdl < USUAL_RANGE.fromMgdl : reading.valueMgdl >= USUAL_RANGE.belowMgdl;

function runsOf<T>(items: readonly T[], isContinued: (previous: T, next: T) => boolean) {
  const runs: T[][] = [];
  items.forEach((item, index) => {
    if (index > 0 && isContinued(items[index - 1]!, item)) runs.at(-1)!.push(item);
    else runs.push([item]);
  });
  return runs;
}

const within = (gapMs: number) => (previous: PlacedReading, next: PlacedReading) => next.atMs - previous.atMs <= gapMs;

const minutesOf = (run: PlacedReading[], stepMs = 0) =>
  Math.round((run.at(-1)!.atMs - run[0]!.atMs + stepMs) / MINUTE_MS);

function toEpisode(
  run: PlacedReading[],
  side: Side,
  device: GlucoseEpisode["device"],
  minutes: number,
): GlucoseEpisode {
  const [date = "", time = ""] = wallClock(run[0]!.atMs, run[0]!.zone).split("T");
  const extreme = run.map(({ valueMgdl }) => valueMgdl).reduce((a, b) => (side === "low" ? Math.min : Math.max)(a, b));
  return { side, device, date, time, minutes: minutes || null, extremeMgdl: Number.isFinite(extreme) ? extreme : null };
}

/** Each reading stands for one step of the sensor. A lone one is no episode, however long the step. */
function sensorEpisodes(readings: PlacedReading[], stepMs: number, side: Side) {
  const beyond = isBeyond(side);
  const isLongEnough = (run: PlacedReading[]) => run.length > 1 && minutesOf(run, stepMs) >= EPISODE_MIN;
  const unbroken = runsOf(readings, (a, b) => beyond(a) === beyond(b) && within(SENSOR_STEP_MS)(a, b));
  return runsOf(
    unbroken.filter(([first]) => beyond(first!)),
    (previous, next) => minutesOf([previous.at(-1)!, next[0]!], -stepMs) < EPISODE_MIN,
  )
    .filter((runs) => runs.some(isLongEnough))
    .map((runs) => runs.slice(runs.findIndex(isLongEnough)).flat())
    .map((run) => toEpisode(run, side, "sensor", minutesOf(run, stepMs)));
}

/** Null for a meter's log, which is a file too. */
function sensorStepOf(readings: PlacedReading[]) {
  const stepMs = median(pairs(readings, (a, b) => b.atMs - a.atMs));
  return readings.length >= SENSOR_READINGS && stepMs! <= SENSOR_STEP_MS ? stepMs! : null;
}

export const inOrder = (episodes: GlucoseEpisode[]) =>
  episodes.toSorted((a, b) => `${a.date}${a.time ?? ""}`.localeCompare(`${b.date}${b.time ?? ""}`));

/** The lows and highs among these readings, oldest first. A sensor's must come with the readings around them. */
export function episodesOf(readings: readonly PlacedReading[]) {
  const sorted = readings.toSorted((a, b) => a.atMs - b.atMs);
  const imported = sorted.filter(({ source }) => source === "import");
  const stretches = runsOf(imported, within(PAUSE_MS)).map((run) => ({ run, stepMs: sensorStepOf(run) }));
  const pricks = [
    ...sorted.filter(({ source }) => source === "manual"),
    ...stretches.flatMap(({ run, stepMs }) => (stepMs === null ? run : [])),
  ].sort((a, b) => a.atMs - b.atMs);
  return inOrder(
    (["low", "high"] as const).flatMap((side) => [
      ...stretches.flatMap(({ run, stepMs }) => (stepMs === null ? [] : sensorEpisodes(run, stepMs, side))),
      ...runsOf(pricks.filter(isBeyond(side)), within(RECHECK_MS)).map((run) =>
        toEpisode(run, side, "meter", minutesOf(run)),
      ),
    ]),
  );
}

const NIGHT = { from: "23:00", until: "07:00" };

/** Lying on a sensor gives false lows. */
export const mayBePressure = ({ side, device, time }: GlucoseEpisode) =>
  side === "low" && device === "sensor" && time !== null && (time >= NIGHT.from || time < NIGHT.until);

export const RECENT_DAYS = 30;
export const NIGHT_LOWS_MIN = 120;

/** Episodes of one side and one device are told of together. */
export const groupsOf = (episodes: readonly GlucoseEpisode[]) => [
  ...group(episodes, ({ side, device }) => `${side} ${device}`).values(),
];

/**
 * Whether a group is for the doctor to follow up, and not only to see. Healthy people's sensors often read low, so such
 * lows count only while they are recent, and those at night only once they add up.
 */
export function needsFollowUp(episodes: readonly GlucoseEpisode[], today: string) {
  if (episodes.some(({ side, device }) => side === "high" || device === "meter")) return true;
  const recent = episodes.filter(({ date, time }) => time !== null && daysBetween(date, today) < RECENT_DAYS);
  return !recent.every(mayBePressure) || sum(recent, ({ minutes }) => minutes) >= NIGHT_LOWS_MIN;
}

export function daysOf(episodes: readonly GlucoseEpisode[]): OffScaleDays {
  const datesOf = (side: Side) => [...new Set(episodes.filter((one) => one.side === side).map(({ date }) => date))];
  return { low: datesOf("low"), high: datesOf("high") };
}
