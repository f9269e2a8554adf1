import { useLayoutEffect } from "react";
import { dimUntil } from "../account/theme";
import { readClock, useClock } from "../clock";
import { entryById } from "../store/queries";
import { currentDb } from "../store/session";
import { sharedQuery } from "../store/sharedQuery";
import { createStoredSignal, useSignal } from "../store/signal";
import { instantOfWallClock, timeOf, wallClock } from "../time/calendar";
import { lastDays } from "../time/spans";
import { changeDay } from "./days";
import { migraineDaysBetween } from "./queries";
import { currentAttack, LONG_ATTACK_DAYS, type Attack } from "./rules/attack";

const useRecentDays = sharedQuery((db, today: string) =>
  migraineDaysBetween(db, lastDays(LONG_ATTACK_DAYS, today).from, today),
);

/** The day on which the patient asked this phone for the usual Home in spite of an attack. */
const setAsideOn = createStoredSignal<string>("attackSetAside");

export const setAttackAside = (isAside: boolean) => setAsideOn.set(isAside ? readClock().today : null);

/** Null without an attack, and undefined until that is known. */
export function useAttack() {
  const { nowMs, zone, today } = useClock();
  const days = useRecentDays(today);
  const isQuiet = useSignal(setAsideOn) !== today;
  const attack = days && currentAttack(days, wallClock(nowMs, zone));
  return attack && { ...attack, isQuiet };
}

/** Dims the whole app, as a bright tab or sheet would hurt as much as a bright Home. */
export function useDimmedByAttack() {
  const attack = useAttack();
  const { zone } = useClock();
  const untilMs = attack && (attack.isQuiet ? instantOfWallClock(attack.lapsesAt, zone) : null);
  useLayoutEffect(() => {
    if (untilMs === undefined) return;
    dimUntil(untilMs);
    return () => dimUntil(null);
  }, [untilMs]);
}

/** Today's attack ends now. Of yesterday's it is only known that it ended before midnight. */
export async function endAttack({ day }: Attack) {
  const { nowMs, zone, today } = readClock();
  const time = timeOf(nowMs, zone);
  const endTime = day.date === today && time >= (day.startTime ?? "") ? time : null;
  await changeDay(day.date, day, { isOngoing: null, endTime });

  async function undo() {
    const ended = await entryById(currentDb(), "migraineDay", day.date);
    if (ended) await changeDay(day.date, ended, { isOngoing: true, endTime: null });
  }
  return { endTime, undo };
}
