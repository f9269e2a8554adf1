import * as m from "#messages";
import { syncOutline } from "ionicons/icons";
import { useEntryName, useRefusalReason } from "../../data/account/refusals";
import { syncEverything, useSyncStatus, type SyncMark } from "../../data/account/syncStatus";
import type { Kind } from "../../data/schema/records";
import { Cell, Group, Paged, Row } from "../parts/controls/Group";
import { useSlowAttempt } from "../parts/feedback/feedback";

function Refused({ mark, ...record }: { kind: Kind; id: string; mark: NonNullable<SyncMark> }) {
  const entry = useEntryName(record);
  const reason = useRefusalReason(mark);
  return (
    <Cell>
      <p className="field-error">{entry && reason && m.settings_sync_refused({ entry: entry.name, reason })}</p>
    </Cell>
  );
}

export function SyncState() {
  const { pendingCount, refused, failure } = useSyncStatus();
  const [isSyncing, attempt] = useSlowAttempt();

  return (
    <Group title={m.settings_sync_title()}>
      <Cell>
        <div role="status">
          <p>{pendingCount === 0 ? m.settings_sync_complete() : m.settings_sync_pending({ count: pendingCount })}</p>
          {failure && <p className="detail">{failure.message}</p>}
        </div>
      </Cell>
      <Paged items={refused}>{(record) => <Refused key={record.kind + record.id} {...record} />}</Paged>
      <Row icon={syncOutline} onClick={() => void attempt(syncEverything())}>
        {isSyncing ? m.settings_sync_running() : m.settings_sync_now()}
      </Row>
    </Group>
  );
}
