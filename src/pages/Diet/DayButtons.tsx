import { useClock } from "../../data/clock";
import { weekday, weekdayAndDate } from "../../data/format/dates";
import { addDays, datesBetween } from "../../data/time/calendar";

interface Props {
  label: string;
  from: string;
  chosen: readonly string[];
  onTap: (date: string) => unknown;
}

/** The seven days of a week. */
export function DayButtons({ label, from, chosen, onTap }: Props) {
  const { today } = useClock();
  return (
    <div className="day-buttons" role="group" aria-label={label}>
      {datesBetween(from, addDays(from, 6)).map((date) => (
        <button
          key={date}
          type="button"
          className="chip toggle"
          aria-label={weekdayAndDate(date)}
          aria-pressed={chosen.includes(date)}
          aria-current={date === today ? "date" : undefined}
          onClick={() => onTap(date)}
        >
          <span>{weekday(date)}</span> <strong>{Number(date.slice(-2))}</strong>
        </button>
      ))}
    </div>
  );
}
