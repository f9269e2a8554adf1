import * as m from "#messages";
import type { ComponentProps } from "react";
import { usePatient } from "../../../data/account/patient";
import { useSyncStatus } from "../../../data/account/syncStatus";
import { SampleFooter } from "./SampleFooter";
import { Screen } from "./Screen";

function PendingCount() {
  const { pendingCount, refused, areEntriesArriving } = useSyncStatus();
  const waitingCount = pendingCount - refused.length;
  return (
    <>
      {areEntriesArriving && <span className="badge">{m.sync_badge_fetching()}</span>}
      {waitingCount > 0 && <span className="badge">{m.sync_badge_pending({ count: waitingCount })}</span>}
      {refused.length > 0 && <span className="badge problem">{m.sync_badge_refused({ count: refused.length })}</span>}
    </>
  );
}

/** A screen of the running therapy. It always says if the data is a sample, or if entries have not reached the server. */
export function TabScreen({ children, ...props }: ComponentProps<typeof Screen>) {
  const isSample = usePatient().email === null;
  return (
    <Screen end={isSample ? <span className="badge">{m.sample_badge()}</span> : <PendingCount />} {...props}>
      {children}
      <SampleFooter />
    </Screen>
  );
}
