import * as m from "#messages";
import { useEntryName } from "../../data/account/refusals";
import { useSyncStatus } from "../../data/account/syncStatus";
import { Notice } from "../parts/controls/States";

function RefusedEntry({ record, moreCount }: { record: Parameters<typeof useEntryName>[0]; moreCount: number }) {
  const entry = useEntryName(record);
  if (!entry) return null;
  return (
    <Notice title={m.home_refused_title({ entry: entry.name })}>
      <p>{entry.isInDiary ? m.home_refused_see_diary() : m.home_refused_see_settings()}</p>
      {moreCount > 0 && <p className="detail">{m.home_refused_more({ count: moreCount })}</p>}
    </Notice>
  );
}

/** Being offline is normal and needs no note. A server that says no does. */
export function RefusalNote() {
  const { failure, refused } = useSyncStatus();
  if (refused[0]) return <RefusedEntry record={refused[0]} moreCount={refused.length - 1} />;
  if (!failure || failure.isPassing) return null;
  return (
    <Notice title={m.home_unsent_title()}>
      <p>{m.home_unsent_advice()}</p>
    </Notice>
  );
}
