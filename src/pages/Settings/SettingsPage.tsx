import { createOutline } from "ionicons/icons";
import { setUnit, usePatient } from "../../data/account/patient";
import { APP_NAME, DISCLAIMER, INTENDED_USE } from "../../data/account/text/notices";
import { historyRows } from "../../data/history/text/historyRows";
import { UNIT_LABELS } from "../../data/schema/units";
import { AccountActions } from "../parts/account/AccountActions";
import { Choices } from "../parts/controls/Choices";
import { Cell, Disclosure, Facts, Group, Row } from "../parts/controls/Group";
import { useAttempt } from "../parts/feedback/feedback";
import { EmergencySigns } from "../parts/headache/EmergencySigns";
import { TabScreen } from "../parts/navigation/TabScreen";
import { useOpenSheet } from "../parts/sheets/sheets";
import { SupportEntry } from "../parts/support/SupportEntry";
import { CrashReports } from "./CrashReports";
import { RemindersRow } from "./RemindersRow";
import { SyncState } from "./SyncState";

export function SettingsPage() {
  const { email, unit, history } = usePatient();
  const open = useOpenSheet();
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
        <Disclosure label="What it is for">
          <Cell>{INTENDED_USE}</Cell>
        </Disclosure>
        <EmergencySigns />
        <Cell>
          <p className="detail">{DISCLAIMER}</p>
        </Cell>
      </Group>
    </TabScreen>
  );
}
