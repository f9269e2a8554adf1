import * as m from "#messages";
import { useState } from "react";
import { readClock } from "../../../data/clock";
import type { DayInView } from "../../../data/diary/diary";
import { formatTimeOfDay, fullDate, weekdayAndDate } from "../../../data/format/dates";
import {
  acrossMidnight,
  instantOfMoment,
  LATELY_MS,
  recentDateOf,
  toMoment,
  type Moment,
} from "../../../data/forms/moment";
import { dateOf, daysBetween, isInFuture, startOfMinute, toInstant } from "../../../data/time/calendar";
import { useConfirm } from "../feedback/feedback";
import { useKept } from "./draft";

/** Further back than this, a date is more likely a slip in the picker than a late entry. */
const UNQUESTIONED_DAYS = 31;

/** In whole minutes, so that a reading and a first bite entered in the same minute count as simultaneous. */
export const momentNow = ({ nowMs, zone } = readClock()) => toMoment(startOfMinute(nowMs), zone);

interface Origin {
  /** The page from which the form was opened. */
  day?: DayInView;
  /** The time and the place that the entry has already. */
  at?: string;
  zone?: string;
  /** The meals that the entry may belong to, across midnight too. */
  relatedMs?: readonly number[];
}

/**
 * When an entry's form begins: at the entry's own time, on the page's day, or else now. On another day's page the time
 * is left empty, as any guess would be wrong.
 */
export function useEntryTime({ day, at, zone, relatedMs = [] }: Origin) {
  const [opened] = useKept("openedAt", useState(readClock)[0]);
  const [isDatePicked, setDatePicked] = useKept("isDatePicked", false);
  const confirm = useConfirm();
  const page = day?.date === opened.today ? undefined : day;
  const isForNow = !page && !at;
  let initial = momentNow(opened);
  if (page) initial = { date: page.date, time: "", zone: page.zone };
  if (at) initial = toMoment(Date.parse(at), zone ?? opened.zone);

  /** A page or an entry keeps its date, unless the typed time has not come on it. */
  function dateFor(typed: Moment) {
    if (page || isDatePicked) return typed.date;
    const { nowMs, zone: here } = readClock();
    const shownMs = typed.shownMs ?? initial.shownMs!;
    const ownZone = at ? initial.zone : here;
    const moment = { ...typed, zone: ownZone, date: dateOf(shownMs, ownZone) };
    const mayMove = (isForNow && nowMs - shownMs < LATELY_MS) || isInFuture(instantOfMoment(moment) ?? 0, nowMs);
    return (mayMove && recentDateOf(moment, nowMs)) || moment.date;
  }

  /** Asks about a date that may be a slip. Resolves to the instant to save, or to null if the patient will change it. */
  async function confirmed(instant: string, zone: string) {
    const moment = toMoment(Date.parse(instant), zone);
    if (daysBetween(moment.date, initial.date) > UNQUESTIONED_DAYS) {
      const question = m.entry_time_long_ago_question({ date: fullDate(moment.date) });
      const detail = m.entry_time_long_ago_detail({ count: daysBetween(moment.date, opened.today) });
      const isMeant = await confirm({
        question,
        detail,
        yes: m.entry_time_long_ago_yes(),
        no: m.entry_time_long_ago_no(),
      });
      return isMeant ? instant : null;
    }
    const other = !isForNow && !isDatePicked && acrossMidnight(moment, at ? [Date.parse(at)] : relatedMs, Date.now());
    if (!other) return instant;
    const question = m.entry_time_which_day_question({ time: formatTimeOfDay(moment.time) });
    const isOther = await confirm({
      question,
      yes: weekdayAndDate(other.date),
      no: weekdayAndDate(moment.date),
      isHarmless: true,
    });
    return isOther ? toInstant(instantOfMoment(other)!) : instant;
  }

  return { initial, isForNow, hasOwnZone: Boolean(at), dateFor, keepDate: () => setDatePicked(true), confirmed };
}

export type EntryTime = ReturnType<typeof useEntryTime>;
