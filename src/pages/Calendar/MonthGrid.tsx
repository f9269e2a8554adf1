import * as m from "#messages";
import { placeInWeek, weekday, weekdayAndDate } from "../../data/format/dates";
import { hasHeadache, intensityOf, type CalendarDay } from "../../data/headache/rules/days";
import { dayDetails, dayTitle } from "../../data/headache/text/headache";
import { DayMark } from "../parts/headache/DayMark";

function describe({ date, entry, tookMedicine }: CalendarDay) {
  const facts = [
    dayTitle(entry),
    ...(entry ? dayDetails(entry) : []),
    ...(tookMedicine ? [m.headache_mark_medicine()] : []),
  ];
  return `${weekdayAndDate(date)}: ${facts.join(", ")}`;
}

interface Props {
  days: CalendarDay[];
  today: string;
  onPick: (date: string) => void;
}

export function MonthGrid({ days, today, onPick }: Props) {
  const firstWeek = days.slice(0, 7).toSorted((a, b) => placeInWeek(a.date) - placeInWeek(b.date));
  return (
    <div className="month-grid">
      {firstWeek.map(({ date }) => (
        <span key={`heading${date}`} className="detail" aria-hidden="true">
          {weekday(date).slice(0, 2)}
        </span>
      ))}
      {days.map((day) => {
        const { date, kind, entry, tookMedicine } = day;
        const isAhead = date > today && !entry;
        return (
          <button
            key={date}
            type="button"
            style={{ gridColumn: placeInWeek(date) }}
            disabled={isAhead}
            aria-label={isAhead ? weekdayAndDate(date) : describe(day)}
            aria-current={date === today ? "date" : undefined}
            onClick={() => onPick(date)}
          >
            {Number(date.slice(8))}
            {!isAhead && <DayMark kind={kind} intensity={intensityOf(entry)} />}
            <span className="day-extras">
              {tookMedicine && <DayMark kind="medicine" />}
              {hasHeadache(entry) && entry?.period && <DayMark kind="period" />}
            </span>
          </button>
        );
      })}
    </div>
  );
}
