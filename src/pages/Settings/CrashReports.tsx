import { useCrashReports } from "../../data/account/crashReports";
import { Group } from "../parts/controls/Group";
import { Tick } from "../parts/controls/Tick";

const WHAT_IS_SENT =
  "If the app fails on this phone, it tells Bugsnag, an outside service, where in its code that happened. A report has " +
  "your account's number, the screens that you last opened and whether syncing worked. It has nothing from your " +
  "diary, nothing that you typed, and no e-mail address.";

export function CrashReports() {
  const crashReports = useCrashReports();
  if (!crashReports) return null;
  return (
    <Group note={WHAT_IS_SENT}>
      <Tick checked={crashReports.isOn} onChange={crashReports.turn}>
        Send crash reports
      </Tick>
    </Group>
  );
}
