import * as m from "#messages";
import * as z from "zod";
import { calendarDate } from "../schema/fields";
import {
  addDays,
  dateOf,
  EARLIEST_DATE,
  HOUR_MS,
  instantOfWallClock,
  isInFuture,
  toInstant,
  wallClock,
} from "../time/calendar";
import { refuse } from "./typed";

const momentSchema = z.object({
  date: z.string(),
  time: z.string(),
  /** Empty while the patient has yet to choose among several. */
  zone: z.string(),
  /** The instant from which the app filled these in. */
  shownMs: z.number().optional(),
});
export type Moment = z.infer<typeof momentSchema>;

export function toMoment(atMs: number, zone: string): Moment {
  const [date = "", time = ""] = wallClock(atMs, zone).split("T");
  return { date, time, zone, shownMs: atMs };
}

export const isDate = (date: string) => calendarDate.safeParse(date).success && date >= EARLIEST_DATE;

export const isComplete = ({ date, time }: Moment) => isDate(date) && /^\d\d:\d\d$/.test(time);

export const isAsShown = ({ date, time, zone, shownMs }: Moment) =>
  shownMs !== undefined && Boolean(zone) && `${date}T${time}` === wallClock(shownMs, zone);

/**
 * Null while a part is missing. An untouched time keeps its instant: its seconds, and its side of a clock change that
 * repeats an hour.
 */
export function instantOfMoment(moment: Moment) {
  if (!isComplete(moment) || !moment.zone) return null;
  return isAsShown(moment) ? moment.shownMs! : instantOfWallClock(`${moment.date}T${moment.time}`, moment.zone);
}

/** A time that comes without a date means the last such time, if that is no longer ago than this. */
export const LATELY_MS = 12 * HOUR_MS;

/** The date on which the clock has lately shown this time, if it has: at 00:10, 19:30 was yesterday. */
export function recentDateOf(moment: Moment, nowMs: number) {
  return [-1, 0, 1]
    .map((days) => addDays(dateOf(nowMs, moment.zone), days))
    .find((date) => {
      const atMs = instantOfMoment({ ...moment, date });
      return atMs !== null && atMs >= nowMs - LATELY_MS && !isInFuture(atMs, nowMs);
    });
}

/** A meal's readings, and a corrected time, lie within this of it. */
const SAME_NIGHT_MS = 3 * HOUR_MS;

/** The same time on the other side of midnight, if only there it is close to something that it may belong to. */
export function acrossMidnight(moment: Moment, relatedMs: readonly number[], nowMs: number) {
  function isClose(candidate: Moment) {
    const atMs = instantOfMoment(candidate);
    return atMs !== null && !isInFuture(atMs, nowMs) && relatedMs.some((ms) => Math.abs(ms - atMs) < SAME_NIGHT_MS);
  }
  if (isClose(moment)) return undefined;
  return [-1, 1].map((days) => ({ ...moment, date: addDays(moment.date, days) })).find(isClose);
}

export const momentField = (now: () => number) =>
  momentSchema.transform((moment, context) => {
    const { date, time, zone } = moment;
    if (!isDate(date)) return refuse(context, m.invalid_date(), "date");
    if (!isComplete(moment)) return refuse(context, m.invalid_time(), "time");
    const atMs = instantOfMoment(moment);
    if (atMs === null) return refuse(context, m.invalid_place(), "zone");
    if (toMoment(atMs, zone).time !== time) {
      return refuse(context, m.invalid_skipped_time(), "time");
    }
    if (isInFuture(atMs, now())) {
      const field = date > dateOf(now(), zone) ? "date" : "time";
      return refuse(context, m.invalid_future(), field);
    }
    return { at: toInstant(atMs), zone };
  });
