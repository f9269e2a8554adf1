import { weekdayAndDate } from "../../format/dates";
import { addDays } from "../../time/calendar";

export const LESSONS_NOT_REVIEWED =
  "The lessons were written by an AI model from summaries of published research. No clinician has reviewed them, " +
  "and they do not replace your doctor's advice.";

export const WAIT_FOR_REPORT = "Until you have the report of your test, keep to your usual meals and habits.";

/** Follows the word "opens". */
export const openingDay = (date: string, today: string) =>
  date === addDays(today, 1) ? "tomorrow" : `on ${weekdayAndDate(date)}`;
