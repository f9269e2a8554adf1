import { useState } from "react";
import { useClock } from "./clock";
import { usePhase, useTestProgress } from "./currentTest";
import { useHeadacheDay } from "./migraineDays";
import { useChangeToday, useProgramme } from "./programme";
import { useSyncStatus } from "./syncStatus";

/** Turns true, and stays so, once Home's next step and today's answer have loaded. Home is then drawn once, not thrice. */
export function useHasHomeLoaded() {
  const { report } = usePhase();
  const progress = useTestProgress();
  const { areEntriesArriving } = useSyncStatus();
  const next = useProgramme()?.next;
  const change = next?.step === "practise" ? next.change : null;
  const changeToday = useChangeToday(change);
  const day = useHeadacheDay(useClock().today);

  const hasNextStep = report ? next && (!change || changeToday) : (progress ?? areEntriesArriving);
  const [hasLoaded, setLoaded] = useState(false);
  if (!hasLoaded && hasNextStep && day !== undefined) setLoaded(true);
  return hasLoaded;
}
