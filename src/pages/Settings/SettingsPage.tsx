import { createOutline } from "ionicons/icons";
import { setUnit, usePatient } from "../../data/patient";
import { UNIT_LABELS } from "../../data/schema/units";
import { historyRows } from "../../data/text/findings";
import { APP_NAME, DISCLAIMER, INTENDED_USE, URGENT_CARE } from "../../data/text/notices";
import { AccountActions } from "../parts/account/AccountActions";
import { useAttempt } from "../parts/shell/feedback";
import { useSheets } from "../parts/shell/sheets";
import { TabScreen } from "../parts/shell/TabScreen";
import { SupportEntry } from "../parts/support/SupportEntry";
import { Choices } from "../parts/ui/Choices";
import { Cell, Disclosure, Facts, Group, Row } from "../parts/ui/Group";
import { CrashReports } from "./CrashReports";
import { RemindersRow } from "./RemindersRow";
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
        value={unit}
        onChange={(chosen) => attempt(setUnit(chosen))}
      />
      <RemindersRow />
      <SupportEntry to="/settings/support" />
      <Group title="Medical history">
        <Disclosure label="Your answers">
          <Facts rows={historyRows(history)} />
        </Disclosure>
        <Row icon={createOutline} onClick={() => open({ sheet: "history" })}>
          Edit history
        </Row>
      </Group>
      {email !== null && <SyncState />}
      <CrashReports />
      <AccountActions withExport />
      <Group title="About this app" note={`${APP_NAME} ${import.meta.env.VITE_APP_VERSION}`}>
        <Cell>
          <p>{INTENDED_USE}</p>
          <p>{DISCLAIMER}</p>
          <p>{URGENT_CARE}</p>
        </Cell>
      </Group>
    </TabScreen>
  );
}
