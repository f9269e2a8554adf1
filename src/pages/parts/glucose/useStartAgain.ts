import { restartTest, usePhase, useTestProgress } from "../../../data/currentTest";
import { hasReadingsSince } from "../../../data/measuring";
import { usePatient } from "../../../data/patient";
import { TEST_DAYS } from "../../../data/therapy/phase";
import { useConfirm } from "../shell/feedback";

export function useStartAgain() {
  const { testStart } = usePatient();
  const { testDay, report } = usePhase();
  const progress = useTestProgress();
  const confirm = useConfirm();

  async function ask(question: string, no?: string) {
    const resting = report ? " My diet, forecasts and weekly changes rest meanwhile." : "";
    const detail = `Today becomes day 1 of ${TEST_DAYS}.${resting} Nothing is deleted, and you can undo this until the next report.`;
    if (await confirm({ question, detail, yes: "Start today", no })) await restartTest(testStart);
  }

  return {
    canRestart: testDay > 1 && progress?.hasBegun !== false,
    ask: () => ask("Start the test again?"),
    /** For a patient who has just said what she measures with. Days without any reading were spent waiting for it. */
    offerIfUnmeasured: async () => {
      if (report || testDay === 1 || (await hasReadingsSince(testStart.date))) return;
      await ask("Start your test today?", "Keep the earlier start");
    },
  };
}
