import type { OffScaleDays, OffScaleSpan } from "../schema/diary";
import { MAX_OFF_SCALE_SPANS } from "../schema/protocol";
import type { OffScaleMark } from "../schema/vocabulary";
import { dateOf, MINUTE_MS, toInstant } from "../time/calendar";
import type { Database } from "./database";
import { allEntries } from "./queries";

/** A little more than the longest step between a sensor's readings. */
const SAME_SPAN_MS = 20 * MINUTE_MS;

/** The latest runs of a file's Low and High, which are in time order. */
export function offScaleSpansOf(marks: readonly OffScaleMark[]) {
  const spans: OffScaleSpan[] = [];
  marks.forEach(({ atMs, side }, index) => {
    const span = spans.at(-1);
    if (span?.side === side && atMs - marks[index - 1]!.atMs <= SAME_SPAN_MS) span.lastAt = toInstant(atMs);
    else spans.push({ side, firstAt: toInstant(atMs), lastAt: toInstant(atMs) });
  });
  return spans.slice(-MAX_OFF_SCALE_SPANS);
}

export function offScaleDaysOf(marks: readonly OffScaleMark[], zone: string): OffScaleDays {
  const days = { low: new Set<string>(), high: new Set<string>() };
  for (const { atMs, side } of marks) days[side].add(dateOf(atMs, zone));
  return { low: [...days.low], high: [...days.high] };
}

/** A file's runs of Low or High that no import covers yet. */
export async function newOffScaleSpans(db: Database, marks: readonly OffScaleMark[]) {
  const known = (await allEntries(db, "import")).flatMap(({ offScaleSpans = [] }) => offScaleSpans);
  return offScaleSpansOf(marks).filter(
    ({ side, firstAt, lastAt }) =>
      !known.some((span) => span.side === side && span.firstAt <= firstAt && span.lastAt >= lastAt),
  );
}
