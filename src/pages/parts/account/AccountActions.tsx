import { downloadOutline, logOutOutline, trashOutline } from "ionicons/icons";
import { useState } from "react";
import { deleteAccount, signOut, useSession } from "../../../data/account";
import { exportData } from "../../../data/dataExport";
import { syncEverything, useSyncStatus } from "../../../data/syncStatus";
import { counted } from "../../../data/text/words";
import { FAILURE_SHOWN_MS, useAttempt, useConfirm, useSlowAttempt, useToast } from "../shell/feedback";
import { List, Row } from "../ui/Group";

const EXPORT_FAILED = "The export could not be made. Please try again.";
const WIPE_FAILED = "The diary could not be removed from this phone. Close the app and open it again.";

/** Enough for a working connection to send what is waiting. On one that hangs, the question must not wait. */
const LAST_SYNC_MS = 800;

const EXPORTS = { csv: "Export for a spreadsheet (CSV)", json: "Export a complete copy (JSON)" };

function ExportRow({ format }: { format: keyof typeof EXPORTS }) {
  const [isBusy, attempt] = useSlowAttempt();
  const toast = useToast();

  async function run() {
    const leftOutCount = await exportData(format);
    if (leftOutCount === 0) return;
    const photos = counted(leftOutCount, "photo");
    toast(`${photos} could not be fetched for this copy. It holds everything else. Export again later.`, {
      durationMs: FAILURE_SHOWN_MS,
    });
  }

  return (
    <Row icon={downloadOutline} onClick={() => void (isBusy || attempt(run(), EXPORT_FAILED))}>
      {isBusy ? "Making the file…" : EXPORTS[format]}
    </Row>
  );
}

function whatSignOutLoses(unsentCount: number, canExport: boolean) {
  if (unsentCount === 0)
    return "Your diary is removed from this phone. It stays in your account, and comes back when you sign in.";
  const entries = counted(unsentCount, "entry has", "entries have");
  const remedy = canExport ? "cancel and connect first, or export your data" : "cancel and connect first";
  return `${entries} not reached the server and will be lost. To keep everything, ${remedy}.`;
}

function Account({ session, canExport }: { session: NonNullable<ReturnType<typeof useSession>>; canExport: boolean }) {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { pendingCount } = useSyncStatus();
  const [isSyncing, setSyncing] = useState(false);

  async function askToSignOut() {
    if (isSyncing) return;
    setSyncing(true);
    const gaveUp = new Promise<number>((resolve) => setTimeout(resolve, LAST_SYNC_MS, pendingCount));
    const unsentCount = await Promise.race([syncEverything(), gaveUp]).finally(() => setSyncing(false));
    const detail = whatSignOutLoses(unsentCount, canExport);
    const yes = unsentCount > 0 ? "Sign out anyway" : "Sign out";
    if (await confirm({ question: "Sign out?", detail, yes })) await signOut(session);
  }

  async function askToDelete() {
    const detail =
      "Your history, diary and reports are erased from this phone and from the server. This cannot be undone.";
    if (await confirm({ question: "Delete your account?", detail, yes: "Delete everything" }))
      await deleteAccount(session);
  }

  return (
    <List title="Account" note={`Signed in as ${session.email}`}>
      <Row icon={logOutOutline} onClick={() => void attempt(askToSignOut(), WIPE_FAILED)}>
        {isSyncing ? "Sending your entries…" : "Sign out"}
      </Row>
      <Row icon={trashOutline} isDanger onClick={() => void attempt(askToDelete(), WIPE_FAILED)}>
        Delete account
      </Row>
    </List>
  );
}

export function AccountActions({ withExport = false }: { withExport?: boolean }) {
  const session = useSession();
  return (
    <>
      {withExport && (
        <List title="Export your data" note="Both files hold your health data. Share them only with people you trust.">
          <ExportRow format="csv" />
          <ExportRow format="json" />
        </List>
      )}
      {session?.token && <Account session={session} canExport={withExport} />}
    </>
  );
}
