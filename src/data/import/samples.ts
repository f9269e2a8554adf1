import { isInRange, RANGE_LABELS, toMgdl, toTenthsMgdl, type Unit } from "../schema/units";
import type { Sample } from "../schema/vocabulary";
import { dateOf, MINUTE_MS } from "../time/calendar";
import type { DateOrder } from "./dates";
import { unreadableTime, type Entry } from "./entries";
import { offScaleSides, type Side } from "./offScale";
import { quote } from "./refusal";
import type { SkippedRow } from "./result";
import { zoneClock } from "./zoneClock";

interface Settings {
  zone: string;
  dateOrder: DateOrder;
  /** For entries that name none. */
  unit: Unit;
  wordsAreOffScale?: boolean;
}

export function toSamples(entries: Entry[], { zone, dateOrder, unit, wordsAreOffScale }: Settings) {
  const mgdlOf = (entry: Entry | undefined) =>
    entry?.amount === undefined ? undefined : toMgdl(entry.amount, entry.unit ?? unit);
  const sideOf = offScaleSides(entries, mgdlOf, wordsAreOffScale);
  const instantsOf = zoneClock(zone);
  const found: Sample[] = [];
  const skipped: SkippedRow[] = [];
  const days = { low: new Set<string>(), high: new Set<string>() };

  for (const entry of entries) {
    const { line, timeText, date, clockMs, offsetMin } = entry;
    const wallMs = date[dateOrder] + clockMs;
    if (Number.isNaN(wallMs)) {
      skipped.push({ line, reason: unreadableTime(timeText) });
      continue;
    }
    const instants = offsetMin === undefined ? instantsOf(wallMs) : [wallMs - offsetMin * MINUTE_MS];
    const atMs = instants[0] ?? wallMs;
    const valueMgdl = mgdlOf(entry);

    if (valueMgdl === undefined || !isInRange(valueMgdl)) {
      const side = sideOf(entry);
      if (side) days[side].add(instants.length === 0 ? dateOf(wallMs, "UTC") : dateOf(atMs, zone));
      skipped.push({ line, reason: unusableValue(entry, side, entry.unit ?? unit) });
    } else if (instants.length === 1) found.push({ atMs, valueMgdl });
    else {
      const fate = instants.length === 0 ? "omitted" : "repeated";
      skipped.push({ line, reason: `${quote(timeText)} is in the hour that a clock change ${fate}.` });
    }
  }

  const samples = withoutDuplicates(found);
  const offScaleDays = { low: [...days.low].sort(), high: [...days.high].sort() };
  return { samples, duplicates: found.length - samples.length, skipped, offScaleDays };
}

function unusableValue({ valueText, amount }: Entry, side: Side | undefined, unit: Unit) {
  if (amount !== undefined) return `${quote(valueText)} is outside ${RANGE_LABELS[unit]}.`;
  if (side) return `${quote(valueText)} is too ${side} for the device to measure.`;
  return valueText ? `${quote(valueText)} is not a glucose value.` : "The value is missing.";
}

function withoutDuplicates(samples: Sample[]) {
  const compare = (a: Sample, b: Sample) => a.atMs - b.atMs || toTenthsMgdl(a.valueMgdl) - toTenthsMgdl(b.valueMgdl);
  return samples.sort(compare).filter((sample, index) => {
    const previous = samples[index - 1];
    return !previous || compare(previous, sample) !== 0;
  });
}
