import { refreshOutline } from "ionicons/icons";
import { usePhase, useTestProgress } from "../../data/currentTest";
import { DeviceRows } from "../parts/glucose/DeviceRows";
import { useStartAgain } from "../parts/glucose/useStartAgain";
import { useAttempt } from "../parts/shell/feedback";
import { BackButton } from "../parts/shell/Screen";
import { TabScreen } from "../parts/shell/TabScreen";
import { List, Row } from "../parts/ui/Group";
import { Coverage } from "./Coverage";
import { Plan } from "./Plan";

export function TestPage() {
  const progress = useTestProgress();
  const { testDay } = usePhase();
  const attempt = useAttempt();
  const { ask } = useStartAgain();
  return (
    <TabScreen title="Your test" start={<BackButton to="/home" />}>
      {progress?.device === "sensor" && <Coverage />}
      {progress?.plan && <Plan plan={progress.plan} />}
      <List title="Has something changed?">
        <DeviceRows chosen={progress?.device ?? null} />
        {testDay > 1 && (
          <Row icon={refreshOutline} onClick={() => void attempt(ask())}>
            Start the test again
          </Row>
        )}
      </List>
    </TabScreen>
  );
}
