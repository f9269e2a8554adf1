import { syncOutline } from "ionicons/icons";
import type { Kind } from "../../data/schema/protocol";
import { syncEverything, useSyncStatus } from "../../data/syncStatus";
import { counted } from "../../data/text/words";
import { useSlowAttempt } from "../parts/shell/feedback";
import { Cell, Group, Paged, Row } from "../parts/ui/Group";

const KIND_NAMES: Record<Kind, string> = {
  consent: "Your consent",
  testStart: "The start of your test",
  unit: "Your glucose unit",
  history: "Your history",
  historyDraft: "Your unfinished history",
  meal: "A meal",
  migraineDay: "A migraine entry",
  report: "A report",
  recommendation: "A mark on a tip",
  import: "An import",
  reading: "A reading",
};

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
      <Paged items={refused}>
        {({ kind, id, refusal }) => (
          <Cell key={kind + id}>
            <p className="field-error">
              {KIND_NAMES[kind]} was refused: {refusal}
            </p>
          </Cell>
        )}
      </Paged>
      <Row icon={syncOutline} onClick={() => void attempt(syncEverything())}>
        {isSyncing ? "Syncing…" : "Sync now"}
      </Row>
    </Group>
  );
}
