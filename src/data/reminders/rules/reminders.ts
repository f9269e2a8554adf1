import { kindOf, type HeadacheDiary } from "../../headache/rules/days";
import { LESSON_COUNT } from "../../lessons/rules/lessons";
import type { ReminderChoices } from "../../schema/reminders";
import { addDays, dateOf, datesBetween, daysBetween, instantOfWallClock } from "../../time/calendar";

export const REMINDER_KINDS = ["fingerPrick", "lesson", "evening"] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface Reminder {
  kind: ReminderKind;
  atMs: number;
}

/** Each use of the app plans this far ahead, so an app that is left alone falls silent. It stays below iOS's 64. */
const DAYS_AHEAD = 14;

export interface ReminderInput {
  choices: ReminderChoices;
  nowMs: number;
  zone: string;
  /** The finger pricks that the test still asks for. */
  pricksMs: readonly number[];
  lessons: { start: string; doneOrders: readonly number[] };
  /** Today's answer, and any later one that a journey west has left ahead. */
  days: HeadacheDiary["days"];
}

/** Every reminder still to come, soonest first. On a migraine day that leaves the finger pricks alone. */
export function scheduleOf({ choices, nowMs, zone, pricksMs, lessons, days }: ReminderInput): Reminder[] {
  const today = dateOf(nowMs, zone);
  const dates = datesBetween(today, addDays(today, DAYS_AHEAD - 1));
  const answerOf = (date: string) => days.find((day) => day.date === date);

  function hasLessonToRead(date: string) {
    const order = daysBetween(lessons.start, date) + 1;
    return order >= 1 && order <= LESSON_COUNT && !lessons.doneOrders.includes(order);
  }
  const daily = (time: string, isDue: (date: string) => boolean) =>
    dates.filter(isDue).map((date) => instantOfWallClock(`${date}T${time}`, zone));

  const timesMs: Record<ReminderKind, readonly number[]> = {
    fingerPrick: pricksMs,
    lesson: daily(choices.lessonTime, (date) => hasLessonToRead(date) && kindOf(answerOf(date)) !== "migraine"),
    evening: daily(choices.eveningTime, (date) => !answerOf(date)),
  };
  return REMINDER_KINDS.filter((kind) => choices[kind])
    .flatMap((kind) => timesMs[kind].map((atMs) => ({ kind, atMs })))
    .filter(({ atMs }) => atMs > nowMs)
    .sort((a, b) => a.atMs - b.atMs);
}
