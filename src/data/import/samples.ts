import { dateOf, MINUTE_MS } from "../therapy/calendar";
import { isInRange, RANGE_LABELS, toMgdl, toTenthsMgdl, type Unit } from "../therapy/units";
import type { Sample } from "../therapy/vocabulary";
import type { DateOrder } from "./dates";
import { unreadableTime, type Entry } from "./entries";
import { offScaleSides } from "./offScale";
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
  const values = entries.map((entry) => ({
    entry,
    valueText: entry.valueText,
    valueMgdl: entry.amount === undefined ? undefined : toMgdl(entry.amount, entry.unit ?? unit),
  }));
  const sideOf = offScaleSides(values, wordsAreOffScale);
  const instantsOf = zoneClock(zone);
  const found: Sample[] = [];
  const skipped: SkippedRow[] = [];
  const days = { low: new Set<string>(), high: new Set<string>() };

  for (const value of values) {
    const { valueText, valueMgdl } = value;
    const { line, timeText, date, clockMs, offsetMin } = value.entry;
    const wallMs = date[dateOrder] + clockMs;
    if (Number.isNaN(wallMs)) {
      skipped.push({ line, reason: unreadableTime(timeText) });
      continue;
    }
    const [atMs, repeatedAtMs] = offsetMin === undefined ? instantsOf(wallMs) : [wallMs - offsetMin * MINUTE_MS];

    if (valueMgdl === undefined || !isInRange(valueMgdl)) {
      const side = sideOf(value);
      if (side) days[side].add(offsetMin === undefined ? dateOf(wallMs, "UTC") : dateOf(atMs ?? wallMs, zone));
      let reason = valueText ? `${quote(valueText)} is not a glucose value.` : "The value is missing.";
      if (side) reason = `${quote(valueText)} is too ${side} for the device to measure.`;
      if (valueMgdl !== undefined) reason = `${quote(valueText)} is outside ${RANGE_LABELS[value.entry.unit ?? unit]}.`;
      skipped.push({ line, reason });
    } else if (atMs === undefined || repeatedAtMs !== undefined) {
      const fate = atMs === undefined ? "omitted" : "repeated";
      skipped.push({ line, reason: `${quote(timeText)} is in the hour that a clock change ${fate}.` });
    } else found.push({ atMs, valueMgdl });
  }

  const samples = withoutDuplicates(found);
  const offScaleDays = { low: [...days.low].sort(), high: [...days.high].sort() };
  return { samples, duplicates: found.length - samples.length, skipped, offScaleDays };
}

function withoutDuplicates(samples: Sample[]) {
  const compare = (a: Sample, b: Sample) => a.atMs - b.atMs || toTenthsMgdl(a.valueMgdl) - toTenthsMgdl(b.valueMgdl);
  return samples.sort(compare).filter((sample, index) => {
    const previous = samples[index - 1];
    return !previous || compare(previous, sample) !== 0;
  });
}
