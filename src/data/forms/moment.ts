import * as z from "zod";
import { calendarDate } from "../schema/fields";
import {
  addDays,
  EARLIEST_DATE,
  instantOfWallClock,
  isInFuture,
  MINUTE_MS,
  toInstant,
  wallClock,
} from "../time/calendar";
import { refuse } from "./typed";

export interface Moment {
  date: string;
  time: string;
}

export function toMoment(atMs: number, zone: string): Moment {
  const [date = "", time = ""] = wallClock(atMs, zone).split("T");
  return { date, time };
}

const isDate = (date: string) => calendarDate.safeParse(date).success && date >= EARLIEST_DATE;

/**
 * Null while the date or the time is incomplete. An untouched time keeps its instant: its seconds, and its side of a
 * clock change that repeats an hour.
 */
export function instantOfMoment({ date, time }: Moment, zone: string, shownMs: number) {
  if (!isDate(date) || !/^\d\d:\d\d$/.test(time)) return null;
  const clock = `${date}T${time}`;
  return clock === wallClock(shownMs, zone) ? shownMs : instantOfWallClock(clock, zone);
}

export interface FormClock {
  zone: string;
  now: () => number;
  /** The instant that the form opened with. */
  shownMs: number;
}

/** A meal's readings, and a meal that is logged late, lie within this of it. */
const SAME_NIGHT_MS = 180 * MINUTE_MS;

/**
 * The date that a typed time means: the form's own, unless the other side of midnight is close to something that the
 * patient has in view, such as a late dinner or the present moment.
 */
export function dateMeant({ date, time }: Moment, { zone, now, shownMs }: FormClock, inViewMs: readonly number[]) {
  function distanceOn(day: string) {
    const atMs = instantOfMoment({ date: day, time }, zone, shownMs);
    return atMs === null || isInFuture(atMs, now()) ? Infinity : Math.min(...inViewMs.map((ms) => Math.abs(ms - atMs)));
  }
  const limitMs = Math.min(SAME_NIGHT_MS, distanceOn(date));
  return [addDays(date, -1), addDays(date, 1)].find((day) => distanceOn(day) < limitMs) ?? date;
}

export const momentField = ({ zone, now, shownMs }: FormClock) =>
  z.object({ date: z.string(), time: z.string() }).transform((moment, context) => {
    if (!isDate(moment.date)) return refuse(context, "Enter a date from the year 2000 on.", "date");
    const atMs = instantOfMoment(moment, zone, shownMs);
    if (atMs === null) return refuse(context, "Enter the time.", "time");
    if (toMoment(atMs, zone).time !== moment.time) {
      return refuse(context, "The clocks went forward that night, so this time did not exist.", "time");
    }
    if (isInFuture(atMs, now())) {
      const field = moment.date > toMoment(now(), zone).date ? "date" : "time";
      return refuse(context, "This is in the future. Check the date and the time.", field);
    }
    return toInstant(atMs);
  });
