import { createOutline } from "ionicons/icons";
import { setUnit, usePatient } from "../../data/patient";
import { UNIT_LABELS } from "../../data/therapy/units";
import { historyRows } from "../../data/therapy/wording/findings";
import { APP_NAME, DISCLAIMER, INTENDED_USE, URGENT_CARE } from "../../data/therapy/wording/notices";
import { AccountActions, ExportActions } from "../parts/AccountActions";
import { Choices } from "../parts/Choices";
import { useAttempt } from "../parts/feedback";
import { Cell, Disclosure, Facts, Group, Row } from "../parts/Group";
import { useSheets } from "../parts/sheets";
import { SupportLine } from "../parts/SupportLine";
import { TabScreen } from "../parts/TabScreen";
import { SyncState } from "./SyncState";

export function SettingsPage() {
  const { email, unit, history } = usePatient();
  const { open } = useSheets();
  const attempt = useAttempt();
  return (
    <TabScreen title="Settings">
      <Choices
        label="Glucose unit"
        options={UNIT_LABELS}
        inputProps={(value) => ({ checked: value === unit, onChange: () => void attempt(setUnit(value)) })}
      />
      <Group title="Medical history">
        <Disclosure label="Your answers">
          <Facts rows={historyRows(history)} />
        </Disclosure>
        <Row icon={createOutline} onClick={() => open({ sheet: "history" })}>
          Edit history
        </Row>
      </Group>
      {email !== null && <SyncState />}
      <ExportActions />
      <AccountActions />
      <Group title="About this app" note={`${APP_NAME} ${import.meta.env.VITE_APP_VERSION}`}>
        <Cell>
          <p>{INTENDED_USE}</p>
          <p>{DISCLAIMER}</p>
          <p>{URGENT_CARE}</p>
          <SupportLine />
        </Cell>
      </Group>
    </TabScreen>
  );
}
