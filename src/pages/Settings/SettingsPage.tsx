import * as m from "#messages";
import { createOutline } from "ionicons/icons";
import { setUnit, usePatient } from "../../data/account/patient";
import { historyRows } from "../../data/history/text/historyRows";
import { UNIT_LABELS } from "../../data/schema/units";
import { AccountActions } from "../parts/account/AccountActions";
import { LegalLinks } from "../parts/account/LegalLinks";
import { Choices } from "../parts/controls/Choices";
import { Below, Cell, Disclosure, Facts, Group, Row } from "../parts/controls/Group";
import { useAttempt } from "../parts/feedback/feedback";
import { EmergencySigns } from "../parts/headache/EmergencySigns";
import { Preventives } from "../parts/medicine/Preventives";
import { TabScreen } from "../parts/navigation/TabScreen";
import { useOpenSheet } from "../parts/sheets/sheets";
import { SupportEntry } from "../parts/support/SupportEntry";
import { CrashReports } from "./CrashReports";
import { LanguageChoice } from "./LanguageChoice";
import { ReadBackRow } from "./ReadBackRow";
import { RemindersRow } from "./RemindersRow";
import { SyncState } from "./SyncState";
import { ThemeChoice } from "./ThemeChoice";

export function SettingsPage() {
  const { email, unit, history } = usePatient();
  const open = useOpenSheet();
  const attempt = useAttempt();
  return (
    <TabScreen title={m.settings_title()}>
      <Choices
        label={m.settings_glucose_unit()}
        options={UNIT_LABELS}
        value={unit}
        onChange={(chosen) => attempt(setUnit(chosen))}
      />
      <ThemeChoice />
      <LanguageChoice />
      <RemindersRow />
      <SupportEntry to="/settings/support" />
      <Preventives />
      <Below>
        <Group title={m.settings_history_title()}>
          <Disclosure label={m.settings_history_answers()}>
            <Facts rows={historyRows(history)} />
          </Disclosure>
          <Row icon={createOutline} onClick={() => open({ sheet: "history" })}>
            {m.settings_history_edit()}
          </Row>
        </Group>
        {email !== null && <SyncState />}
        <CrashReports />
        <AccountActions withExport>{email !== null && <ReadBackRow />}</AccountActions>
        <Group title={m.settings_about_title()} note={`${m.app_name()} ${import.meta.env.VITE_APP_VERSION}`}>
          <Disclosure label={m.settings_about_purpose()}>
            <Cell>{m.app_intended_use()}</Cell>
          </Disclosure>
          <EmergencySigns />
          <Cell>
            <p className="detail">{m.app_disclaimer()}</p>
          </Cell>
        </Group>
        <LegalLinks />
      </Below>
    </TabScreen>
  );
}
