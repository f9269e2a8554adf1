import { usePatient } from "../../data/account/patient";
import type { DiaryDay } from "../../data/diary/diary";
import { formatTime } from "../../data/format/dates";
import { useHeadacheDay } from "../../data/headache/days";
import { kindOf } from "../../data/headache/rules/days";
import { dayTitle } from "../../data/headache/text/headache";
import { foodNames } from "../../data/meals/text/meals";
import { toSample } from "../../data/schema/vocabulary";
import { addDays, instantOfWallClock, startOfDate } from "../../data/time/calendar";
import { ChartFigure } from "../parts/glucose/ChartFigure";
import { DayMark } from "../parts/headache/DayMark";
import { RatingLabel } from "../parts/meals/Rating";

/** A day of travel can be longer than 24 hours. It is drawn whole, on the clock of the place where it began. */
export function DayChart({ day: { date, place, readings, meals } }: { day: DiaryDay }) {
  const { zone, mealTimesMs } = place;
  const head = useHeadacheDay(date);
  const samples = readings.map(toSample);
  const timesMs = [...mealTimesMs, samples[0]!.atMs, samples.at(-1)!.atMs];
  const ticks = [
    Math.min(startOfDate(date, zone), ...timesMs),
    ...["06:00", "12:00", "18:00"].map((time) => instantOfWallClock(`${date}T${time}`, zone)),
    Math.max(startOfDate(addDays(date, 1), zone), ...timesMs),
  ].map((atMs) => ({ atMs, label: formatTime(atMs, zone).replace(":00\u00a0", " ") }));
  const marks = meals.map((meal) => ({
    atMs: Date.parse(meal.eatenAt),
    time: formatTime(meal.eatenAt, meal.zone),
    name: foodNames(meal.items),
    rating: meal.result?.rating ?? null,
    startedHigh: meal.result?.startedHigh,
  }));

  return (
    <ChartFigure samples={samples} meals={marks} ticks={ticks} unit={usePatient().unit}>
      {marks.map(({ atMs, time, name, rating, startedHigh }) => (
        <p key={atMs} className="spread">
          <span>
            {time} {name}
          </span>
          {rating && <RatingLabel rating={rating} startedHigh={startedHigh} />}
        </p>
      ))}
      {head && kindOf(head) === "migraine" && (
        <p className="migraine">
          <DayMark kind="migraine" /> {dayTitle(head)}
        </p>
      )}
    </ChartFigure>
  );
}
