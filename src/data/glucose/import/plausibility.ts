import * as m from "#messages";
import { pairs } from "d3-array";
import { ImportError } from "../../tables/importError";
import { HOUR_MS, MINUTE_MS } from "../../time/calendar";
import type { Entry } from "./entries";
import type { ReadFile } from "./result";
import { SENSOR_FLOOR_MGDL } from "./samples";

/** Fewer rows than this are not a pattern. */
const PATTERN_ROWS = 10;
const SAMPLES_PER_INSTANT = 3;
/** Enough for a pattern that a true file hardly ever shows. */
const TELLING_ROWS = 3;
/** Two pricks in one minute can differ by this much. */
const METER_ERROR_MGDL = 15;

/** Refuses a file whose rows, taken together, show that it was not understood. */
export function refuseImplausible(entries: Entry[], { samples, duplicates, skipped, offScale, unit }: ReadFile) {
  // Words, bounds and zeros mark a sensor's gaps, and say nothing against the rest.
  const gapLines = new Set(
    entries.filter(({ valueText }) => !/^[^<>≤≥]*[1-9]/.test(valueText)).map(({ line }) => line),
  );
  const misfits = skipped.filter(({ line }) => !gapLines.has(line));
  const isOnlyOffScale = misfits.length === 0 && offScale.length > 0;
  // Even a few rows without a time, if they are the most, show a log that is kept in some other way.
  const untimed = skipped.length - (entries.length - samples.length - duplicates);
  const isMostlyUnusable =
    misfits.length > Math.max(PATTERN_ROWS, samples.length) || untimed > Math.max(1, entries.length);
  if ((samples.length === 0 && !isOnlyOffScale) || isMostlyUnusable) {
    const verdict = samples.length === 0 ? m.import_error_no_usable_rows : m.import_error_most_rows_unusable;
    throw new ImportError(verdict(misfits[0] ?? skipped[0]!));
  }

  const instants = samples.filter(({ atMs }, index) => atMs !== samples[index - 1]?.atMs).length;
  if (samples.length > PATTERN_ROWS && samples.length > instants * SAMPLES_PER_INSTANT)
    throw new ImportError(m.import_error_times_lost());

  const clashes = samples.filter(({ atMs, valueMgdl }, index) => {
    const previous = samples[index - 1];
    return (
      atMs === previous?.atMs &&
      (valueMgdl - previous.valueMgdl > METER_ERROR_MGDL || atMs === samples[index - 2]?.atMs)
    );
  });
  if (clashes.length > 1 && clashes.length >= samples.length / 5) throw new ImportError(m.import_error_times_clash());

  // 08:00-09:00 reads like a time that is nine hours behind UTC.
  const periods = entries.filter(({ clockMs, offsetMin = 0 }) => {
    const lengthMs = -offsetMin * MINUTE_MS - clockMs;
    return lengthMs > 0 && lengthMs <= 2 * HOUR_MS;
  });
  if (periods.length > entries.length / 2 && new Set(periods.map(({ offsetMin }) => offsetMin)).size > 2)
    throw new ImportError(m.import_error_averages());

  if (entries.length >= TELLING_ROWS && entries.every(({ clockMs }) => clockMs === 0))
    throw new ImportError(m.import_error_all_midnight());

  // Ketones in mmol/L and glucose in g/L lie here.
  const veryLow = samples.filter(({ valueMgdl }) => valueMgdl < SENSOR_FLOOR_MGDL).length;
  if (unit === "mmol" && veryLow >= TELLING_ROWS && veryLow > samples.length / 2)
    throw new ImportError(m.import_error_values_too_low());

  const amounts = unit === "mmol" ? entries.flatMap(({ amount }) => amount ?? []) : [];
  if (amounts.length > PATTERN_ROWS && amounts.every(Number.isInteger) && new Set(amounts).size > 1)
    throw new ImportError(m.import_error_decimals_lost());

  if (lacksHalfOfDay(entries)) throw new ImportError(m.import_error_am_pm_lost());
}

/** Only hours from 1 to 12: each of them on more than one day, or a day that runs on from 12:30 to 1:30. */
function lacksHalfOfDay(entries: Entry[]) {
  const hourOf = ({ clockMs }: Entry) => Math.floor(clockMs / HOUR_MS);
  const dayOf = ({ date }: Entry) => `${date.dmy} ${date.mdy}`;
  if (!entries.every((entry) => hourOf(entry) >= 1 && hourOf(entry) <= 12)) return false;
  if (new Set(entries.map(hourOf)).size === 12 && new Set(entries.map(dayOf)).size > 1) return true;

  const steps = pairs(entries).filter(([from, to]) => dayOf(from) === dayOf(to));
  const back = steps.filter(([from, to]) => to.clockMs < from.clockMs);
  return (
    back.length <= steps.length / 2 &&
    back.some(([from, to]) => hourOf(from) >= 11 && hourOf(to) <= 7 && !/am/i.test(to.timeText))
  );
}
