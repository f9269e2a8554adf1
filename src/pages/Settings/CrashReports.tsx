import * as m from "#messages";
import { useCrashReports } from "../../data/account/crashReports";
import { Group } from "../parts/controls/Group";
import { Tick } from "../parts/controls/Tick";

export function CrashReports() {
  const crashReports = useCrashReports();
  if (!crashReports) return null;
  return (
    <Group note={m.settings_crash_reports_note()}>
      <Tick checked={crashReports.isOn} onChange={crashReports.turn}>
        {m.settings_crash_reports()}
      </Tick>
    </Group>
  );
}
