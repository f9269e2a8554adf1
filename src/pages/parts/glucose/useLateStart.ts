import { usePatient } from "../../../data/account/patient";
import { restartTest, usePhase } from "../../../data/glucose/currentTest";
import { hasReadingsSince } from "../../../data/glucose/measuring";
import { TEST_DAYS } from "../../../data/glucose/rules/phase";
import { useConfirm } from "../feedback/feedback";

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
