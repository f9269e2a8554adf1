import { downloadOutline, logOutOutline, trashOutline } from "ionicons/icons";
import { useState } from "react";
import { deleteAccount, signOut, useSession } from "../../../data/account";
import { exportData } from "../../../data/dataExport";
import { syncEverything } from "../../../data/syncStatus";
import { counted } from "../../../data/text/words";
import { useAttempt, useConfirm } from "../shell/feedback";
import { Group, Row } from "../ui/Group";

const EXPORT_FAILED = "The export could not be made. Please try again.";
const WIPE_FAILED = "The diary could not be removed from this phone. Close the app and open it again.";

export function ExportActions() {
  const attempt = useAttempt();
  return (
    <Group title="Export your data" note="Both files hold your health data. Share them only with people you trust.">
      <Row icon={downloadOutline} onClick={() => void attempt(exportData("csv"), EXPORT_FAILED)}>
        Export for a spreadsheet (CSV)
      </Row>
      <Row icon={downloadOutline} onClick={() => void attempt(exportData("json"), EXPORT_FAILED)}>
        Export a complete copy (JSON)
      </Row>
    </Group>
  );
}

function whatSignOutLoses(unsentCount: number) {
  if (unsentCount === 0)
    return "Your diary is removed from this phone. It stays in your account, and comes back when you sign in.";
  const entries = counted(unsentCount, "entry has", "entries have");
  return `${entries} not reached the server and will be lost. To keep everything, cancel and connect first, or export your data.`;
}

function Account({ session }: { session: NonNullable<ReturnType<typeof useSession>> }) {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const [isSyncing, setSyncing] = useState(false);

  async function askToSignOut() {
    if (isSyncing) return;
    setSyncing(true);
    const unsentCount = await syncEverything().finally(() => setSyncing(false));
    const yes = unsentCount > 0 ? "Sign out anyway" : "Sign out";
    if (await confirm({ question: "Sign out?", detail: whatSignOutLoses(unsentCount), yes })) await signOut(session);
  }

  async function askToDelete() {
    const detail =
      "Your history, diary and reports are erased from this phone and from the server. This cannot be undone.";
    if (await confirm({ question: "Delete your account?", detail, yes: "Delete everything" }))
      await deleteAccount(session);
  }

  return (
    <Group title="Account" note={`Signed in as ${session.email}`}>
      <Row icon={logOutOutline} onClick={() => void attempt(askToSignOut(), WIPE_FAILED)}>
        {isSyncing ? "Sending your entries…" : "Sign out"}
      </Row>
      <Row icon={trashOutline} isDanger onClick={() => void attempt(askToDelete(), WIPE_FAILED)}>
        Delete account
      </Row>
    </Group>
  );
}

export function AccountActions() {
  const session = useSession();
  return session?.token ? <Account session={session} /> : null;
}
