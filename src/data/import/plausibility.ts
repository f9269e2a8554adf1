import { HOUR_MS } from "../time/calendar";
import type { Entry } from "./entries";
import { EXPORT_AGAIN, Refusal } from "./refusal";
import type { ReadFile } from "./result";
import { SENSOR_FLOOR_MGDL } from "./samples";

/** Fewer rows than this are not a pattern. */
const PATTERN_ROWS = 10;
const SAMPLES_PER_INSTANT = 3;
/** Enough for a pattern that a true file hardly ever shows. */
const TELLING_ROWS = 3;

/** Refuses a file whose rows, taken together, show that it was not understood. */
export function refuseImplausible(entries: Entry[], { samples, skipped, offScale, unit }: ReadFile) {
  // Words, bounds and zeros mark a sensor's gaps, and say nothing against the rest.
  const gapLines = new Set(
    entries.filter(({ valueText }) => !/^[^<>≤≥]*[1-9]/.test(valueText)).map(({ line }) => line),
  );
  const misfits = skipped.filter(({ line }) => !gapLines.has(line));
  const isOnlyOffScale = misfits.length === 0 && offScale.length > 0;
  if ((samples.length === 0 && !isOnlyOffScale) || misfits.length > Math.max(PATTERN_ROWS, samples.length)) {
    const example = misfits[0] ?? skipped[0];
    const verdict =
      samples.length === 0 ? "This file has no usable glucose readings" : "Most rows of this file cannot be used";
    throw new Refusal(
      `${verdict}. Line ${example?.line}: ${example?.reason} Check the unit and the times, or export the file again.`,
    );
  }

  const instants = samples.filter(({ atMs }, index) => atMs !== samples[index - 1]?.atMs).length;
  if (samples.length > PATTERN_ROWS && samples.length > instants * SAMPLES_PER_INSTANT) {
    throw new Refusal(`Many different readings share one time, so the times of day seem to be lost. ${EXPORT_AGAIN}`);
  }

  if (entries.length >= TELLING_ROWS && entries.every(({ clockMs }) => clockMs === 0)) {
    throw new Refusal(
      "All times are midnight, so these are daily averages, or the times of day are lost. Export single readings, not grouped by day.",
    );
  }

  // Ketones in mmol/L and glucose in g/L lie here.
  const veryLow = samples.filter(({ valueMgdl }) => valueMgdl < SENSOR_FLOOR_MGDL).length;
  if (unit === "mmol" && veryLow >= TELLING_ROWS && veryLow > samples.length / 2) {
    throw new Refusal("Most values in this file are too low to be glucose readings. Check the column and the unit.");
  }

  const amounts = unit === "mmol" ? entries.flatMap(({ amount }) => amount ?? []) : [];
  if (amounts.length > PATTERN_ROWS && amounts.every(Number.isInteger) && new Set(amounts).size > 1) {
    throw new Refusal(`No value in mmol/L has a decimal, so a comma seems to have split them. ${EXPORT_AGAIN}`);
  }

  if (lacksHalfOfDay(entries)) {
    throw new Refusal(`All times lie between 1:00 and 12:59, so AM and PM seem to be lost. ${EXPORT_AGAIN}`);
  }
}

/** Each hour from 1 to 12 and no other, on more than one day. */
function lacksHalfOfDay(entries: Entry[]) {
  const hourOf = ({ clockMs }: Entry) => Math.floor(clockMs / HOUR_MS);
  return (
    entries.every((entry) => hourOf(entry) >= 1 && hourOf(entry) <= 12) &&
    new Set(entries.map(hourOf)).size === 12 &&
    new Set(entries.map(({ date }) => `${date.dmy} ${date.mdy}`)).size > 1
  );
}
