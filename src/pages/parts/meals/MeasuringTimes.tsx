import { useClock } from "../../../data/clock";
import { formatTime } from "../../../data/text/dates";
import { measuringTimesMs } from "../../../data/therapy/mealTiming";

/** When to take finger pricks after a first bite. Times that have passed are muted. */
export function MeasuringTimes({ eatenAtMs }: { eatenAtMs: number }) {
  const { nowMs, zone } = useClock();
  return (
    <ol className="times" aria-label="Times to measure">
      {measuringTimesMs(eatenAtMs).map((atMs) => (
        <li key={atMs} className={atMs < nowMs ? "past" : undefined}>
          {formatTime(atMs, zone)}
        </li>
      ))}
    </ol>
  );
}
