import { useState } from "react";
import { useSyncStatus } from "./account/syncStatus";
import { useClock } from "./clock";
import { usePhase, useTestProgress } from "./glucose/currentTest";
import { useRecentLow } from "./glucose/lows";
import { useAttack } from "./headache/attack";
import { useHeadacheDay } from "./headache/days";
import { useChangeToday, useProgramme } from "./programme/programme";

/** Turns true, and stays so, once all that Home shows at first has loaded. Home is then drawn once, not four times. */
export function useHasHomeLoaded() {
  const { report } = usePhase();
  const progress = useTestProgress();
  const { areEntriesArriving } = useSyncStatus();
  const next = useProgramme()?.next;
  const change = next?.step === "practise" ? next.change : null;
  const changeToday = useChangeToday(change);
  const day = useHeadacheDay(useClock().today);
  const attack = useAttack();
  const low = useRecentLow();

  const hasNextStep = report ? next && (!change || changeToday) : (progress ?? areEntriesArriving);
  const [hasLoaded, setLoaded] = useState(false);
  if (!hasLoaded && hasNextStep && [day, attack, low].every((part) => part !== undefined)) setLoaded(true);
  return hasLoaded;
}
