import type { OffScaleSpan } from "../schema/diary";
import type { GlucoseEpisode } from "../schema/reportParts";
import type { Database } from "../store/database";
import { allEntries } from "../store/queries";
import { dateOf, isInFuture, MINUTE_MS, toInstant } from "../time/calendar";
import { spanOfDates, zoneOfReading } from "../time/places";
import { episodesOf, inOrder, USUAL_RANGE, type PlacedReading } from "./rules/episodes";

const BEYOND_SCALE = { low: -Infinity, high: Infinity };
/** The usual step of a sensor that marks. An import keeps only the first and the last mark of a run. */
const MARK_STEP_MS = 5 * MINUTE_MS;

function timesOf({ firstAt, lastAt }: OffScaleSpan) {
  const [firstMs, lastMs] = [Date.parse(firstAt), Date.parse(lastAt)];
  const steps = Math.ceil((lastMs - firstMs) / MARK_STEP_MS);
  return [...Array.from({ length: steps }, (_, index) => firstMs + index * MARK_STEP_MS), lastMs];
}

/** The lows and highs from the day `from` until now, each at the clock time of the place where it was measured. */
export async function loadEpisodes(db: Database, from: string, phoneZone: string) {
  const [fromMs] = spanOfDates(from, from);
  const [imports, typedMarks] = await Promise.all([allEntries(db, "import"), allEntries(db, "offScale")]);
  const fileMarks = imports.flatMap(({ offScaleSpans = [], zone = phoneZone }) =>
    offScaleSpans
      .filter(({ lastAt }) => Date.parse(lastAt) >= fromMs)
      .flatMap((span) => timesOf(span).map((atMs) => ({ atMs, side: span.side, zone, source: "import" as const }))),
  );
  const marks = [
    // Files that overlap repeat their marks.
    ...new Map(fileMarks.map((mark) => [mark.atMs, mark])).values(),
    ...typedMarks.map(({ takenAt, side, zone }) => ({
      atMs: Date.parse(takenAt),
      side,
      zone,
      source: "manual" as const,
    })),
  ];
  const markedAt = fileMarks.map(({ atMs }) => toInstant(atMs));
  const samples = await db.readings.samplesAroundOutliers(USUAL_RANGE, toInstant(fromMs), markedAt);
  const zoneOf = zoneOfReading(imports);
  const readings: PlacedReading[] = [
    ...samples.map((sample) => ({ ...sample, zone: zoneOf(sample) ?? phoneZone })),
    ...marks.map((mark) => ({ ...mark, valueMgdl: BEYOND_SCALE[mark.side] })),
  ];
  const nowMs = Date.now();
  const timed = episodesOf(readings.filter(({ atMs, zone }) => dateOf(atMs, zone) >= from && !isInFuture(atMs, nowMs)));

  // Imports of 0.2.0 and before kept only the days of their marks, among which may be error codes.
  const told = new Set([
    ...timed.map(({ side, date }) => side + date),
    ...fileMarks.map(({ side, atMs, zone }) => side + dateOf(atMs, zone)),
  ]);
  const untimed = (["low", "high"] as const).flatMap((side) =>
    [...new Set(imports.flatMap((one) => (one.offScaleSpans ? [] : one.offScaleDays[side])))]
      .filter((date) => !told.has(side + date) && date >= from && date <= dateOf(nowMs, phoneZone))
      .map((date): GlucoseEpisode => ({ side, device: "sensor", date, time: null, minutes: null, extremeMgdl: null })),
  );
  return inOrder([...timed, ...untimed]);
}
