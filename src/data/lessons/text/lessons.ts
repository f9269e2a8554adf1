import { weekdayAndDate } from "../../format/dates";
import { addDays } from "../../time/calendar";

/** The values of a message that says when a lesson opens. */
export const opening = (date: string, today: string) => ({
  day: date === addDays(today, 1) ? "tomorrow" : "later",
  date: weekdayAndDate(date),
});
