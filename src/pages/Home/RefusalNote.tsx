import { useEntryName } from "../../data/account/refusals";
import { useSyncStatus } from "../../data/account/syncStatus";
import { counted } from "../../data/format/words";
import { Notice } from "../parts/controls/States";

function RefusedEntry({ record, moreCount }: { record: Parameters<typeof useEntryName>[0]; moreCount: number }) {
  const entry = useEntryName(record);
  if (!entry) return null;
  return (
    <Notice title={`${entry.name} is only on this phone`}>
      <p>
        The server did not accept it.{" "}
        {entry.isInDiary
          ? "The Diary says why: open it there, correct it and save it."
          : "Settings says why, and can send it again."}
      </p>
      {moreCount > 0 && <p className="detail">Settings lists {counted(moreCount, "more entry", "more entries")}.</p>}
    </Notice>
  );
}

/** Being offline is normal and needs no note. A server that says no does. */
export function RefusalNote() {
  const { failure, refused } = useSyncStatus();
  if (refused[0]) return <RefusedEntry record={refused[0]} moreCount={refused.length - 1} />;
  if (!failure || failure.isPassing) return null;
  return (
    <Notice title="Some entries are only on this phone">
      <p>They could not be sent. Settings says why, and can send them again.</p>
    </Notice>
  );
}
