import * as m from "#messages";
import { addDays, wallClock } from "../time/calendar";
import { listed } from "./lists";
import { formatter, region } from "./locale";

/** A calendar date or a time of day belongs to no zone, so it is read and written as UTC. */
function dateFormat(options: Intl.DateTimeFormatOptions) {
  const format = formatter((locale) => new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" }));
  return (date: string) => format().format(Date.parse(date));
}

// The month is a word, so that no reader can take it for the day.
export const dayAndMonth = dateFormat({ day: "numeric", month: "short" });

export const fullDate = dateFormat({ day: "numeric", month: "short", year: "numeric" });

export const monthAndYear = dateFormat({ month: "long", year: "numeric" });

export const shortMonthAndYear = dateFormat({ month: "short", year: "numeric" });

export const weekday = dateFormat({ weekday: "short" });

const SUNDAY_FIRST_REGIONS = ["US", "CA"];

/** From 1 to 7, as the region's calendars have it. */
export function placeInWeek(date: string) {
  const sinceSunday = new Date(date).getUTCDay();
  return SUNDAY_FIRST_REGIONS.includes(region() ?? "") ? sinceSunday + 1 : sinceSunday || 7;
}

export const weekdayAndDate = (date: string) =>
  m.date_with_weekday({ weekday: weekday(date), date: dayAndMonth(date) });

const isSameYear = (a: string, b: string) => a.slice(0, 4) === b.slice(0, 4);

/** With the year only if it is not this one. */
export const weekdayAndYear = (date: string, today: string) =>
  isSameYear(date, today)
    ? weekdayAndDate(date)
    : m.date_with_weekday({ weekday: weekday(date), date: fullDate(date) });

export function dayName(date: string, today: string) {
  if (date === today) return m.date_today();
  return date === addDays(today, -1) ? m.date_yesterday() : weekdayAndYear(date, today);
}

/** Dates in order, each year named once, after its last. */
export const dateList = (dates: readonly string[]) =>
  listed(dates.map((date, index) => (isSameYear(date, dates[index + 1] ?? "") ? dayAndMonth : fullDate)(date)));

export function dateRange(from: string, to: string) {
  if (from === to) return fullDate(to);
  return m.date_range({ from: isSameYear(from, to) ? dayAndMonth(from) : fullDate(from), to: fullDate(to) });
}

const uses12Hours = formatter(() => new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions().hour12);
const in12Hours = dateFormat({ hour: "numeric", minute: "2-digit", hourCycle: "h12" });

/** A time of day such as `14:05`, on the phone's 12-hour or 24-hour clock. */
export const formatTimeOfDay = (time: string) =>
  uses12Hours() ? in12Hours(`1970-01-01T${time}Z`).replace(/\s/, "\u00a0") : time;

export const formatTime = (at: number | string, zone: string) =>
  formatTimeOfDay(wallClock(new Date(at).getTime(), zone).slice(11));

/** "New York" for `America/New_York`. */
export const cityOf = (zone: string) => zone.slice(zone.lastIndexOf("/") + 1).replaceAll("_", " ");
