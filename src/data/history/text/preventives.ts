import * as m from "#messages";
import { dayAndMonth, fullDate } from "../../format/dates";
import type { Course, PreventiveChange } from "../rules/preventives";

function startOf({ startedOn, startedBy }: Course) {
  if (startedOn) return m.preventive_start_on({ date: fullDate(startedOn) });
  return startedBy ? m.preventive_start_by({ date: fullDate(startedBy) }) : m.preventive_start_unknown();
}

export function courseDates(course: Course) {
  const { isTaken, stoppedOn } = course;
  if (isTaken) return startOf(course);
  const stop = stoppedOn ? m.preventive_stop_on({ date: fullDate(stoppedOn) }) : m.preventive_stop_unknown();
  return `${startOf(course)} ${stop}`;
}

export const courseText = (course: Course) =>
  m.preventive_with_dates({ medicine: course.name, dates: courseDates(course) });

/** For beside a period, which names the year. */
export function preventiveChangeText({ name, earlierName, ...change }: PreventiveChange) {
  const date = dayAndMonth(change.date);
  if (name && earlierName) return m.preventive_change_replaced({ date, medicine: name, earlierMedicine: earlierName });
  return name
    ? m.preventive_change_started({ date, medicine: name })
    : m.preventive_change_stopped({ date, medicine: earlierName! });
}
