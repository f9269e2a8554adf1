import * as m from "#messages";
import { usePatient } from "../../../data/account/patient";
import { restartTest, usePhase } from "../../../data/glucose/currentTest";
import { hasReadingsSince } from "../../../data/glucose/measuring";
import { TEST_DAYS } from "../../../data/glucose/rules/phase";
import { useConfirm } from "../feedback/feedback";

/** For a patient who has just said what she measures with. Days without any reading were spent waiting for it. */
export function useLateStart() {
  const { testStart } = usePatient();
  const { testDay, report } = usePhase();
  const confirm = useConfirm();
  return async () => {
    if (report || testDay === 1 || (await hasReadingsSince(testStart.date))) return;
    const isWanted = await confirm({
      question: m.restart_late_question(),
      detail: m.restart_explained({ days: TEST_DAYS }),
      yes: m.restart_yes(),
      no: m.restart_late_no(),
    });
    if (isWanted) await restartTest();
  };
}
