import * as m from "#messages";
import { refreshOutline } from "ionicons/icons";
import { usePhase, useTestProgress, type TestProgress } from "../../data/glucose/currentTest";
import { List, Row } from "../parts/controls/Group";
import { EmptyState } from "../parts/controls/States";
import { useAttempt } from "../parts/feedback/feedback";
import { DeviceRows } from "../parts/glucose/DeviceRows";
import { useStartAgain } from "../parts/glucose/useStartAgain";
import { BackButton } from "../parts/navigation/Screen";
import { TabScreen } from "../parts/navigation/TabScreen";
import { Coverage } from "./Coverage";
import { Plan } from "./Plan";

function Running({ progress: { device, plan } }: { progress: TestProgress }) {
  const attempt = useAttempt();
  const { canRestart, ask } = useStartAgain();
  return (
    <>
      {device === "sensor" && <Coverage />}
      {plan && <Plan plan={plan} />}
      {device === "none" && <h2 className="headline">{m.test_page_no_device()}</h2>}
      <List title={device ? m.test_page_change_heading() : m.device_question()}>
        <DeviceRows chosen={device} />
        {canRestart && (
          <Row icon={refreshOutline} onClick={() => void attempt(ask())}>
            {m.test_page_restart()}
          </Row>
        )}
      </List>
    </>
  );
}

export function TestPage() {
  const progress = useTestProgress();
  const { report } = usePhase();
  return (
    <TabScreen title={m.test_page_title()} start={<BackButton to="/home" />}>
      {progress && <Running progress={progress} />}
      {report && <EmptyState title={m.test_page_finished_title()}>{m.test_page_finished_hint()}</EmptyState>}
    </TabScreen>
  );
}
