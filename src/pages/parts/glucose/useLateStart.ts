import { restartTest, usePhase } from "../../../data/currentTest";
import { hasReadingsSince } from "../../../data/measuring";
import { usePatient } from "../../../data/patient";
import { TEST_DAYS } from "../../../data/therapy/phase";
import { useConfirm } from "../shell/feedback";

export const RESTART_EXPLAINED = `Today becomes day 1 of ${TEST_DAYS}. Nothing is deleted, and you can undo this until the next report.`;

/** For a patient who has just said what she measures with. Days without any reading were spent waiting for it. */
export function useLateStart() {
  const { testStart } = usePatient();
  const { testDay, report } = usePhase();
  const confirm = useConfirm();
  return async () => {
    if (report || testDay === 1 || (await hasReadingsSince(testStart.date))) return;
    const question = "Start your test today?";
    if (await confirm({ question, detail: RESTART_EXPLAINED, yes: "Start today", no: "Keep the earlier start" }))
      await restartTest();
  };
}
