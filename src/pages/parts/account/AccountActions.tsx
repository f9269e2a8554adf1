import { downloadOutline, logOutOutline, trashOutline } from "ionicons/icons";
import { useState } from "react";
import { deleteAccount, signOut, useSession } from "../../../data/account/account";
import { countDrafts, syncEverything, useSyncStatus } from "../../../data/account/syncStatus";
import { exportData } from "../../../data/export/dataExport";
import { formatNumber } from "../../../data/format/numbers";
import { counted } from "../../../data/format/words";
import { List, Row } from "../controls/Group";
import { FAILURE_SHOWN_MS, useAttempt, useConfirm, useSlowAttempt, useToast } from "../feedback/feedback";

const EXPORT_FAILED = "The export could not be made. Please try again.";
const WIPE_FAILED = "The diary could not be removed from this phone. Close the app and open it again.";

/** Enough for a working connection to send what is waiting. On one that hangs, the question must not wait. */
const LAST_SYNC_MS = 800;

const EXPORTS = { csv: "Export for a spreadsheet (CSV)", json: "Export a complete copy (JSON)" };

const MAY_BE_BEHIND =
  "The server could not be reached, so this file may lack recent entries from other phones and replies from support. Export again later.";

/** Fewer are fetched before the count could be read. */
const MANY_PHOTOS = 20;

function ExportRow({ format }: { format: keyof typeof EXPORTS }) {
  const [isBusy, attempt] = useSlowAttempt();
  const [photos, setPhotos] = useState({ done: 0, total: 0 });
  const toast = useToast();

  async function run() {
    setPhotos({ done: 0, total: 0 });
    const { isCaughtUp, missingPhotoCount } = await exportData(format, setPhotos);
    const gaps = [
      missingPhotoCount > 0 && `${counted(missingPhotoCount, "photo")} could not be fetched for this copy.`,
      !isCaughtUp && MAY_BE_BEHIND,
      isCaughtUp && missingPhotoCount > 0 && "It holds everything else. Export again later.",
    ].filter(Boolean);
    if (gaps.length > 0) toast(gaps.join(" "), { durationMs: FAILURE_SHOWN_MS });
  }

  const isAddingPhotos = photos.total > MANY_PHOTOS && photos.done < photos.total;
  const progress = isAddingPhotos
    ? `Adding photo ${formatNumber(photos.done)} of ${formatNumber(photos.total)}…`
    : "Making the file…";
  return (
    <Row icon={downloadOutline} onClick={() => void (isBusy || attempt(run(), EXPORT_FAILED))}>
      {isBusy ? progress : EXPORTS[format]}
    </Row>
  );
}

function whatSignOutLoses(unsentCount: number, draftCount: number, canExport: boolean) {
  const losses = [
    unsentCount > 0 && `${counted(unsentCount, "entry has", "entries have")} not reached the server and will be lost.`,
    unsentCount > 0 &&
      (canExport
        ? "To keep your entries, cancel and connect first, or export your data."
        : "To keep your entries, cancel and connect first."),
    draftCount > 0 &&
      `${counted(draftCount, "half-written message or form is", "half-written messages or forms are")} only on this phone and will be lost.`,
  ].filter(Boolean);
  const ofDiary = "Your diary is removed from this phone. It stays in your account, and comes back when you sign in.";
  return (unsentCount > 0 ? losses : [...losses, ofDiary]).join(" ");
}

function Account({ session, canExport }: { session: NonNullable<ReturnType<typeof useSession>>; canExport: boolean }) {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { pendingCount } = useSyncStatus();
  const [isSyncing, setSyncing] = useState(false);

  async function askToSignOut() {
    if (isSyncing) return;
    const draftCount = await countDrafts();
    setSyncing(true);
    const gaveUp = new Promise<number>((resolve) => setTimeout(resolve, LAST_SYNC_MS, pendingCount));
    const unsentCount = await Promise.race([syncEverything(), gaveUp]).finally(() => setSyncing(false));
    const detail = whatSignOutLoses(unsentCount, draftCount, canExport);
    const yes = unsentCount + draftCount > 0 ? "Sign out anyway" : "Sign out";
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
