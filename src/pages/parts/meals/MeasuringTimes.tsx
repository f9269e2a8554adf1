import { useClock } from "../../../data/clock";
import { formatTime } from "../../../data/format/dates";

export function MeasuringTimes({ timesMs }: { timesMs: readonly number[] }) {
  const { zone } = useClock();
  return (
    <ol className="times" aria-label="Times to measure">
      {timesMs.map((atMs) => (
        <li key={atMs}>{formatTime(atMs, zone)}</li>
      ))}
    </ol>
  );
}
