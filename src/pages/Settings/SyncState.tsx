import { syncOutline } from "ionicons/icons";
import { useEntryName } from "../../data/account/refusals";
import { syncEverything, useSyncStatus } from "../../data/account/syncStatus";
import { counted } from "../../data/format/words";
import type { Kind } from "../../data/schema/records";
import { Cell, Group, Paged, Row } from "../parts/controls/Group";
import { useSlowAttempt } from "../parts/feedback/feedback";

function Refused({ refusal, ...record }: { kind: Kind; id: string; refusal?: string }) {
  const entry = useEntryName(record);
  return (
    <Cell>
      <p className="field-error">{entry && `${entry.name} was refused: ${refusal}`}</p>
    </Cell>
  );
}

export function SyncState() {
  const { pendingCount, refused, failure } = useSyncStatus();
  const [isSyncing, attempt] = useSlowAttempt();

  return (
    <Group title="Sync">
      <Cell>
        <div role="status">
          <p>
            {pendingCount === 0
              ? "Everything on this phone is in your account."
              : `${counted(pendingCount, "entry is", "entries are")} saved on this phone, but not yet in your account.`}
          </p>
          {failure && <p className="detail">{failure.message}</p>}
        </div>
      </Cell>
      <Paged items={refused}>{(record) => <Refused key={record.kind + record.id} {...record} />}</Paged>
      <Row icon={syncOutline} onClick={() => void attempt(syncEverything())}>
        {isSyncing ? "Syncing…" : "Sync now"}
      </Row>
    </Group>
  );
}
