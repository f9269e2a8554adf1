import { readClock } from "../../../data/clock";
import { toMoment, type FormClock } from "../../../data/forms/moment";
import { MINUTE_MS } from "../../../data/time/calendar";
import { useKept } from "../shell/draft";

/** The time that an entry's form opens with. For an earlier day it is left empty, as any guess would be wrong. */
export function useFormClock(date: string | undefined, at: string | undefined) {
  const [{ nowMs, zone, today }] = useKept("openedAt", readClock());
  // Whole minutes, so that a reading and a first bite entered in the same minute count as simultaneous.
  const shownMs = at ? Date.parse(at) : nowMs - (nowMs % MINUTE_MS);
  const clock: FormClock = { zone, now: Date.now, shownMs };
  return { clock, when: date && date !== today ? { date, time: "" } : toMoment(shownMs, zone) };
}
