import * as m from "#messages";
import * as z from "zod";
import { fullDate } from "../../format/dates";
import { refuse, trimmedOrNull } from "../../forms/typed";
import { medicineKey } from "../../medicine/rules/medicineDays";
import { calendarDate, filledText } from "../../schema/fields";
import { MAX_COURSES, MAX_NAMES } from "../../schema/history";
import type { Course } from "./preventives";

/** Anything earlier is a year that was typed in part. */
const EARLIEST_START = "1900";

/** A course is added, has its dates corrected, or gives way to a new dose or another medicine. */
export type CourseEdit = { action: "add" } | { action: "correct" | "replace"; index: number };

export function toCourseFields(courses: Course[], edit: CourseEdit, today: string) {
  if (edit.action === "add") return { name: "", startedOn: today, stoppedOn: "" };
  const { name, startedOn, stoppedOn } = courses[edit.index]!;
  if (edit.action === "replace") return { name, startedOn: today, stoppedOn: "" };
  return { name, startedOn: startedOn ?? "", stoppedOn: stoppedOn ?? "" };
}

function applied(courses: Course[], edit: CourseEdit, typed: Omit<Course, "isTaken">): Course[] {
  const course = { ...typed, isTaken: !typed.stoppedOn };
  if (edit.action === "add") return [...courses, course];
  const was = courses[edit.index]!;
  if (edit.action === "replace")
    return [...courses.with(edit.index, { ...was, stoppedOn: typed.startedOn, isTaken: false }), course];
  // A stop whose date was never known is not taken back by leaving it empty.
  const isTaken = course.isTaken && (was.isTaken || Boolean(was.stoppedOn));
  return courses.with(edit.index, { ...was, ...typed, name: was.name, isTaken });
}

const takenAmong = (courses: Course[]) => courses.filter(({ isTaken }) => isTaken);

/** From what was typed to all the courses as they then are. */
export function courseForm(courses: Course[], edit: CourseEdit, today: string) {
  const date = trimmedOrNull.refine(
    (typed) => typed === null || (calendarDate.safeParse(typed).success && typed > EARLIEST_START && typed <= today),
    { error: m.preventive_invalid_date },
  );
  const name = z.string().trim().pipe(filledText(100, m.invalid_medicine_name));
  return z.object({ name, startedOn: date, stoppedOn: date }).transform((typed, context) => {
    const isNamesake = (course: Course) => medicineKey(course.name) === medicineKey(typed.name);
    if (edit.action === "replace" && isNamesake(courses[edit.index]!))
      return refuse(context, m.preventive_invalid_unchanged(), "name");

    const after = applied(courses, edit, typed);
    const { startedOn, stoppedOn } = edit.action === "add" ? typed : after[edit.index]!;
    if (startedOn && stoppedOn && stoppedOn < startedOn) {
      const field = edit.action === "replace" ? "startedOn" : "stoppedOn";
      return refuse(context, m.preventive_invalid_stop({ date: fullDate(startedOn) }), field);
    }

    // Two phones together can have passed a limit. That must not stand in the way of a correction.
    const passes = (limit: number, counted: (some: Course[]) => Course[]) =>
      counted(after).length > Math.max(limit, counted(courses).length);
    const refuseWith = (message: string) => refuse(context, message, edit.action === "correct" ? "stoppedOn" : "name");
    if (passes(1, (some) => takenAmong(some).filter(isNamesake))) return refuseWith(m.preventive_invalid_taken());
    if (passes(MAX_NAMES, takenAmong)) return refuseWith(m.invalid_list_too_long({ count: MAX_NAMES }));
    if (passes(MAX_COURSES, (some) => some)) return refuseWith(m.invalid_list_too_long({ count: MAX_COURSES }));
    return after;
  });
}
