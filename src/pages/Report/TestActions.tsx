import * as m from "#messages";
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
    const isSure = await confirm({
      question: m.report_undo_restart_question(),
      detail: m.report_undo_restart_detail({ date: fullDate(start) }),
      yes: m.report_undo_restart_confirm(),
    });
    if (isSure) await attempt(undoRestart(testStart));
  }

  if (!canRestart && !previousStart) return null;
  return (
    <Group title={m.report_your_test_heading()}>
      {canRestart && (
        <Row icon={refreshOutline} onClick={() => void attempt(ask())}>
          <span>{m.report_restart_button()}</span>
          <span className="detail">{m.report_restart_detail({ days: TEST_DAYS })}</span>
        </Row>
      )}
      {previousStart && (
        <Row icon={arrowUndoOutline} onClick={() => void askToUndo(previousStart)}>
          {m.report_undo_restart_button()}
        </Row>
      )}
    </Group>
  );
}
