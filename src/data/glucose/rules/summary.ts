import { MAX_GAP_MIN } from "../../meals/rules/rating";
import type { GlucoseSummary } from "../../schema/reportParts";
import type { Sample } from "../../schema/vocabulary";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../time/calendar";

/** Where people without diabetes spend nearly all of their day (Shah et al. 2019). Both ends are included. */
export const TIGHT_RANGE = { fromMgdl: 70, toMgdl: 140 };
export const COVERED_SHARE = 0.7;
export const MIN_SENSOR_DAYS = 3;

const rounded = (value: number, decimals: number) => Number(value.toFixed(decimals));

/** Of values in rising order. */
export function quantile(sorted: ArrayLike<number>, share: number) {
  const position = (sorted.length - 1) * share;
  const [below, above] = [sorted[Math.floor(position)]!, sorted[Math.ceil(position)]!];
  return below + (above - below) * (position % 1);
}

/** Each reading stands for the time until the next, so that a burst of scans does not outweigh a quiet night. */
function readingsOfDay(samples: readonly Sample[], startMs: number) {
  const readings = [];
  for (let index = 0; index < samples.length; index++) {
    const { atMs, valueMgdl } = samples[index]!;
    if (atMs < startMs || atMs >= startMs + DAY_MS) continue;
    const gapMs = (samples[index + 1]?.atMs ?? Infinity) - atMs;
    const lastsMs = gapMs <= MAX_GAP_MIN * MINUTE_MS ? gapMs : 0;
    readings.push({ valueMgdl, lastsMs, hour: Math.floor((atMs - startMs) / HOUR_MS) });
  }
  return readings;
}

type Timed = ReturnType<typeof readingsOfDay>;

const timeOf = (readings: Timed) => readings.reduce((sum, { lastsMs }) => sum + lastsMs, 0);

function sensorFigures(readings: Timed, days: number) {
  const totalMs = timeOf(readings);
  const shareOf = (isCounted: (valueMgdl: number) => boolean) =>
    rounded(timeOf(readings.filter(({ valueMgdl }) => isCounted(Math.round(valueMgdl)))) / totalMs, 4);
  const { fromMgdl, toMgdl } = TIGHT_RANGE;
  return {
    days,
    meanMgdl: rounded(readings.reduce((sum, { valueMgdl, lastsMs }) => sum + valueMgdl * lastsMs, 0) / totalMs, 1),
    shareBelow: shareOf((valueMgdl) => valueMgdl < fromMgdl),
    shareInRange: shareOf((valueMgdl) => valueMgdl >= fromMgdl && valueMgdl <= toMgdl),
    shareAbove: shareOf((valueMgdl) => valueMgdl > toMgdl),
  };
}

function profileOf(readings: Timed) {
  const hours = Array.from({ length: 24 }, (): number[] => []);
  for (const { hour, valueMgdl } of readings) hours[hour]!.push(valueMgdl);
  return hours.flatMap((valuesMgdl, hour) => {
    if (valuesMgdl.length === 0) return [];
    const sorted = Float64Array.from(valuesMgdl).sort();
    const at = (share: number) => rounded(quantile(sorted, share), 1);
    return { hour, lowMgdl: at(0.1), medianMgdl: at(0.5), highMgdl: at(0.9) };
  });
}

/** The glucose of the days that begin at `dayStartsMs`. The samples are in time order. */
export function summariseGlucose(samples: readonly Sample[], dayStartsMs: readonly number[]): GlucoseSummary {
  const days = dayStartsMs.map((startMs) => readingsOfDay(samples, startMs));
  const peakMgdl = rounded(
    days.flat().reduce((peak, { valueMgdl }) => Math.max(peak, valueMgdl), 0),
    1,
  );
  const covered = days.filter((readings) => timeOf(readings) >= COVERED_SHARE * DAY_MS);
  if (covered.length < MIN_SENSOR_DAYS) return { peakMgdl, sensor: null, profile: [] };
  const readings = covered.flat();
  return { peakMgdl, sensor: sensorFigures(readings, covered.length), profile: profileOf(readings) };
}
