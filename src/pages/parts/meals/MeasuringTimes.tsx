import * as m from "#messages";
import { useClock } from "../../../data/clock";
import { formatTime } from "../../../data/format/dates";

export function MeasuringTimes({ timesMs }: { timesMs: readonly number[] }) {
  const { zone } = useClock();
  return (
    <ol className="times" aria-label={m.meal_times_to_measure()}>
      {timesMs.map((atMs) => (
        <li key={atMs}>{formatTime(atMs, zone)}</li>
      ))}
    </ol>
  );
}
