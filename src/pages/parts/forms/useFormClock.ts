import { useState } from "react";
import { readClock } from "../../../data/clock";
import type { DayInView } from "../../../data/diary";
import { dateMeant, toMoment, type FormClock } from "../../../data/forms/moment";
import { fullDate } from "../../../data/text/dates";
import { dateOf, daysBetween, startOfMinute } from "../../../data/time/calendar";
import { useKept } from "../shell/draft";
import { useConfirm } from "../shell/feedback";

/** Further back than this, a date is more likely a slip in the picker than a late entry. */
const UNQUESTIONED_DAYS = 31;

/**
 * The time and the place of an entry's form: those of the entry at `at`, of the day in view, or else here and now. For
 * an earlier day the time is left empty, as any guess would be wrong.
 */
export function useFormClock(day: DayInView | undefined, at: string | undefined, zoneOfEntry: string | undefined) {
  const [opened] = useKept("openedAt", useState(readClock)[0]);
  const confirm = useConfirm();
  const earlierDay = day?.date === opened.today ? undefined : day;
  const zone = zoneOfEntry ?? earlierDay?.zone ?? opened.zone;
  // Whole minutes, so that a reading and a first bite entered in the same minute count as simultaneous.
  const shownMs = at ? Date.parse(at) : startOfMinute(opened.nowMs);
  const clock: FormClock = { zone, now: Date.now, shownMs };
  const when = earlierDay ? { date: earlierDay.date, time: "" } : toMoment(shownMs, zone);

  return {
    clock,
    when,
    dateFor: (time: string) =>
      dateMeant({ date: when.date, time }, clock, earlierDay?.mealTimesMs ?? (at ? [shownMs] : [shownMs, Date.now()])),
    confirmDate: async (instant: string) => {
      const date = dateOf(Date.parse(instant), zone);
      if (daysBetween(date, when.date) <= UNQUESTIONED_DAYS) return true;
      const detail = `That is ${daysBetween(date, opened.today)} days ago.`;
      return confirm({ question: `Was this on ${fullDate(date)}?`, detail, yes: "Yes, save", no: "Change the date" });
    },
  };
}
