import type { HeadacheDay } from "../../schema/headache";
import { addDays } from "../../time/calendar";
import { kindOf } from "./days";

/** An attack that nobody ended is asked about until this time of the next day, and then taken to be over. */
const ASKED_UNTIL = "12:00";

/** An attack of over three days needs medical care. It may be one as soon as it reaches into this many dates. */
export const LONG_ATTACK_DAYS = 4;

/** One phone's end outweighs another's "still going on". */
export const isGoingOn = (day: HeadacheDay | null | undefined) =>
  kindOf(day) === "migraine" && Boolean(day!.isOngoing) && !day!.endTime;

/** The attack that the patient may be having when her clock shows `now`, such as `2027-01-05T08:30`. */
export function currentAttack<Day extends HeadacheDay>(days: readonly Day[], now: string) {
  const today = now.slice(0, 10);
  const daysAgo = (count: number) => days.find(({ date }) => date === addDays(today, -count));
  const isOvernight = kindOf(daysAgo(0)) === "unknown";
  const day = daysAgo(isOvernight ? 1 : 0);
  if (!day || !isGoingOn(day)) return null;
  const lapsesAt = `${addDays(day.date, 1)}T${ASKED_UNTIL}`;
  if (now >= lapsesAt) return null;

  const wentOnInto = (count: number) => daysAgo(count)?.isContinued && kindOf(daysAgo(count + 1)) === "migraine";
  let dayCount = isOvernight ? 2 : 1;
  while (wentOnInto(dayCount - 1)) dayCount++;
  return { day, isOvernight, lapsesAt, isLong: dayCount >= LONG_ATTACK_DAYS };
}

export type Attack = NonNullable<ReturnType<typeof currentAttack>>;
