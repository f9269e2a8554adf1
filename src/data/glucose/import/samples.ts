import * as m from "#messages";
import { formatGlucoseRange } from "../../format/numbers";
import { memoize } from "../../memoize";
import { isInRange, toMgdl, toTenthsMgdl, type Unit } from "../../schema/units";
import type { OffScaleMark, Sample } from "../../schema/vocabulary";
import type { DateOrder } from "../../tables/dates";
import { quote } from "../../tables/importError";
import type { SkippedRow } from "../../tables/result";
import { MINUTE_MS } from "../../time/calendar";
import { unreadableTime, type Entry } from "./entries";
import type { Layout } from "./layouts";
import { offScaleSides } from "./offScale";
import type { Clock } from "./result";
import { zoneClock } from "./zoneClock";

export interface Timing {
  /** For entries that have neither an offset nor a zone. */
  zone: string;
  dateOrder: DateOrder;
  clock: Clock;
}

/** Returns a function from an entry to its instants: one as a rule, two or none at a clock change. */
export function instantFinder({ zone, dateOrder, clock }: Timing) {
  const clockIn = memoize(zoneClock);
  return (entry: Entry) => {
    const wallMs = entry.date[dateOrder] + entry.clockMs;
    const place = entry.offsetMin ?? (clock === "utc" ? 0 : (entry.zone ?? zone));
    return typeof place === "number" ? [wallMs - place * MINUTE_MS] : clockIn(place)(wallMs);
  };
}

interface Settings extends Timing, Pick<Layout, "hasErrorCodes"> {
  /** For entries that name none. */
  unit: Unit;
}

/** Such a sensor sends 39 for Low, and smaller numbers for its errors. */
export const SENSOR_FLOOR_MGDL = 39;

export function toSamples(entries: Entry[], settings: Settings) {
  const { dateOrder, unit, hasErrorCodes } = settings;
  // A number that no device shows is an error code or a typing mistake, and says nothing of the glucose.
  function mgdlOf(entry: Entry | undefined) {
    const valueMgdl = toMgdl(entry?.amount ?? NaN, entry?.unit ?? unit);
    return isInRange(valueMgdl) && !(hasErrorCodes && Math.round(valueMgdl) < SENSOR_FLOOR_MGDL)
      ? valueMgdl
      : undefined;
  }
  const sideOf = offScaleSides(entries, mgdlOf);
  const instantsOf = instantFinder(settings);
  const found: Sample[] = [];
  const skipped: SkippedRow[] = [];
  const offScale: OffScaleMark[] = [];

  for (const entry of entries) {
    const { line, timeText, date, clockMs } = entry;
    const wallMs = date[dateOrder] + clockMs;
    if (Number.isNaN(wallMs)) {
      skipped.push({ line, reason: unreadableTime(timeText) });
      continue;
    }
    const instants = instantsOf(entry);
    const atMs = instants[0] ?? wallMs;
    const valueMgdl = mgdlOf(entry);

    if (valueMgdl === undefined) {
      const side = sideOf(entry);
      if (side && instants.length > 0) offScale.push({ atMs, side });
      skipped.push({ line, reason: unusableValue(entry, side, entry.unit ?? unit) });
    } else if (instants.length === 1) found.push({ atMs, valueMgdl });
    else {
      const reason = instants.length === 0 ? m.import_row_hour_omitted : m.import_row_hour_repeated;
      skipped.push({ line, reason: reason({ cell: quote(timeText) }) });
    }
  }

  const samples = withoutDuplicates(found);
  offScale.sort((a, b) => a.atMs - b.atMs);
  return { samples, duplicates: found.length - samples.length, skipped, offScale };
}

function unusableValue({ valueText, amount }: Entry, side: OffScaleMark["side"] | undefined, unit: Unit) {
  const cell = quote(valueText);
  if (amount !== undefined) {
    return isInRange(toMgdl(amount, unit))
      ? m.import_row_error_code({ cell })
      : m.import_row_out_of_range({ cell, range: formatGlucoseRange(unit) });
  }
  if (side) return side === "low" ? m.import_row_too_low({ cell }) : m.import_row_too_high({ cell });
  return valueText ? m.import_row_not_a_value({ cell }) : m.import_row_no_value();
}

/** Sorts in place. */
export function withoutDuplicates(samples: Sample[]) {
  const compare = (a: Sample, b: Sample) => a.atMs - b.atMs || toTenthsMgdl(a.valueMgdl) - toTenthsMgdl(b.valueMgdl);
  return samples.sort(compare).filter((sample, index) => {
    const previous = samples[index - 1];
    return !previous || compare(previous, sample) !== 0;
  });
}
