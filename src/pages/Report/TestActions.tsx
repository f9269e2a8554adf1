import { arrowUndoOutline, refreshOutline } from "ionicons/icons";
import { usePatient } from "../../data/account/patient";
import { fullDate } from "../../data/format/dates";
import { undoRestart, usePhase } from "../../data/glucose/currentTest";
import { TEST_DAYS } from "../../data/glucose/rules/phase";
import { Group, Row } from "../parts/controls/Group";
import { useAttempt, useConfirm } from "../parts/feedback/feedback";
import { useStartAgain } from "../parts/glucose/useStartAgain";

export function TestActions() {
  const { testStart } = usePatient();
  const { report } = usePhase();
  const { canRestart, ask } = useStartAgain();
  const confirm = useConfirm();
  const attempt = useAttempt();

  const previousStart = report ? undefined : testStart.earlier.at(-1);

  async function askToUndo(start: string) {
    const detail = `You return to the test that began on ${fullDate(start)}. Everything logged since then counts towards it.`;
    if (await confirm({ question: "Undo the restart?", detail, yes: "Undo restart" }))
      await attempt(undoRestart(testStart));
  }

  if (!canRestart && !previousStart) return null;
  return (
    <Group title="Your test">
      {canRestart && (
        <Row icon={refreshOutline} onClick={() => void attempt(ask())}>
          <span>Start the test again</span>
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
