import { arrowUndoOutline, refreshOutline } from "ionicons/icons";
import { restartTest, undoRestart, usePhase, useTestProgress } from "../../data/currentTest";
import { usePatient } from "../../data/patient";
import { fullDate } from "../../data/text/dates";
import { TEST_DAYS } from "../../data/therapy/phase";
import { useAttempt, useConfirm } from "../parts/shell/feedback";
import { Group, Row } from "../parts/ui/Group";

export function TestActions() {
  const { testStart } = usePatient();
  const { phase, report } = usePhase();
  const progress = useTestProgress();
  const confirm = useConfirm();
  const attempt = useAttempt();

  const canRestart = report !== undefined || (phase === "evaluation" && progress?.missing.nothing === false);
  const previousStart = report ? undefined : testStart.earlier.at(-1);

  async function askToRestart() {
    const detail = `Today becomes day 1 of ${TEST_DAYS}. Nothing is deleted, and you can undo this until the next report is made.`;
    if (await confirm({ question: "Restart the test?", detail, yes: "Restart" })) await attempt(restartTest(testStart));
  }

  async function askToUndo(start: string) {
    const detail = `You return to the test that began on ${fullDate(start)}. Everything logged since then counts towards it.`;
    if (await confirm({ question: "Undo the restart?", detail, yes: "Undo restart" }))
      await attempt(undoRestart(testStart));
  }

  if (!canRestart && !previousStart) return null;
  return (
    <Group title="Your test">
      {canRestart && (
        <Row icon={refreshOutline} onClick={() => void askToRestart()}>
          <span>Restart the test</span>
          <span className="detail">Another {TEST_DAYS} days, from today.</span>
        </Row>
      )}
      {previousStart && (
        <Row icon={arrowUndoOutline} onClick={() => void askToUndo(previousStart)}>
          Undo the restart
        </Row>
      )}
    </Group>
  );
}
