import { kindOf, type HeadacheDiary } from "../../headache/rules/days";
import { LESSON_COUNT } from "../../lessons/rules/lessons";
import { weekStep } from "../../programme/rules/weeks";
import type { Week } from "../../schema/programme";
import { PROGRAMME_WEEKS } from "../../schema/programmeVocabulary";
import type { ReminderChoices } from "../../schema/reminders";
import {
  addDays,
  dateOf,
  datesBetween,
  daysBetween,
  instantOfWallClock,
  MINUTE_MS,
  startOfDate,
} from "../../time/calendar";

export const REMINDER_KINDS = ["fingerPrick", "lesson", "evening", "checkIn"] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface Reminder {
  kind: ReminderKind;
  atMs: number;
  /** How much later it is still worth showing. */
  validForMin: number;
}

/** The suggested finger pricks leave five minutes to spare. After that, the strip would be spent for nothing. */
const PRICK_VALID_MIN = 5;
const DAILY_VALID_MIN = 3 * 60;

/** Each use of the app plans this far ahead, so an app that is left alone falls silent. It stays below iOS's 64. */
const DAYS_AHEAD = 14;

export interface ReminderInput {
  choices: ReminderChoices;
  nowMs: number;
  zone: string;
  /** The finger pricks that the test still asks for. */
  pricksMs: readonly number[];
  lessons: { start: string; doneOrders: readonly number[] };
  /** Null before the first report. */
  programme: { start: string; testStart: string; weeks: readonly Week[] } | null;
  /** Yesterday's and today's answer, and any later one that a journey west has left ahead. */
  days: HeadacheDiary["days"];
}

/** Every reminder still to come, soonest first. On a migraine day that leaves the finger pricks alone. */
export function scheduleOf({ choices, nowMs, zone, pricksMs, lessons, programme, days }: ReminderInput): Reminder[] {
  const today = dateOf(nowMs, zone);
  const dates = datesBetween(today, addDays(today, DAYS_AHEAD - 1));
  const answerOf = (date: string) => days.find((day) => day.date === date);

  const isMigraineDay = (date: string) => kindOf(answerOf(date)) === "migraine";

  function hasLessonToRead(date: string) {
    const order = daysBetween(lessons.start, date) + 1;
    return order >= 1 && order <= LESSON_COUNT && !lessons.doneOrders.includes(order);
  }

  /** On the first day of a new week, or on the second if the first is a migraine day. */
  function hasCheckIn(date: string) {
    if (!programme) return false;
    const day = daysBetween(programme.start, date);
    const isTheDay = day % 7 === 0 || (day % 7 === 1 && isMigraineDay(addDays(date, -1)));
    if (!isTheDay || day < 7 || day >= (PROGRAMME_WEEKS + 1) * 7) return false;
    const { step } = weekStep({ ...programme, today: date });
    return step === "checkIn" || step === "review" || step === "pick";
  }

  const daily = (time: string, isDue: (date: string) => boolean) =>
    dates.filter(isDue).map((date) => {
      const atMs = instantOfWallClock(`${date}T${time}`, zone);
      // Each speaks of "today".
      const untilMidnightMin = (startOfDate(addDays(date, 1), zone) - atMs) / MINUTE_MS;
      return { atMs, validForMin: Math.max(1, Math.min(DAILY_VALID_MIN, untilMidnightMin)) };
    });

  const timesOf: Record<ReminderKind, Omit<Reminder, "kind">[]> = {
    fingerPrick: pricksMs.map((atMs) => ({ atMs, validForMin: PRICK_VALID_MIN })),
    lesson: daily(choices.lessonTime, (date) => hasLessonToRead(date) && !isMigraineDay(date)),
    evening: daily(choices.eveningTime, (date) => !answerOf(date)),
    checkIn: daily(choices.checkInTime, (date) => hasCheckIn(date) && !isMigraineDay(date)),
  };
  return REMINDER_KINDS.filter((kind) => choices[kind])
    .flatMap((kind) => timesOf[kind].map((time) => ({ kind, ...time })))
    .filter(({ atMs }) => atMs > nowMs)
    .sort((a, b) => a.atMs - b.atMs);
}
