import type { ComponentProps } from "react";
import { usePatient } from "../../../data/account/patient";
import { useSyncStatus } from "../../../data/account/syncStatus";
import { formatNumber } from "../../../data/format/numbers";
import { SampleFooter } from "./SampleFooter";
import { Screen } from "./Screen";

function PendingCount() {
  const { pendingCount, refused, areEntriesArriving } = useSyncStatus();
  const waitingCount = pendingCount - refused.length;
  return (
    <>
      {areEntriesArriving && <span className="badge">Fetching older entries</span>}
      {waitingCount > 0 && <span className="badge">{formatNumber(waitingCount)} pending</span>}
      {refused.length > 0 && <span className="badge problem">{refused.length} refused</span>}
    </>
  );
}

/** A screen of the running therapy. It always says if the data is a sample, or if entries have not reached the server. */
export function TabScreen({ children, ...props }: ComponentProps<typeof Screen>) {
  const isSample = usePatient().email === null;
  return (
    <Screen end={isSample ? <span className="badge">Sample patient</span> : <PendingCount />} {...props}>
      {children}
      <SampleFooter />
    </Screen>
  );
}
