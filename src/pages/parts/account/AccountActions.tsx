import * as m from "#messages";
import { downloadOutline, logOutOutline, trashOutline } from "ionicons/icons";
import { useState, type ReactNode } from "react";
import { deleteAccount, signOut, useSession } from "../../../data/account/account";
import { countDrafts, syncEverything, useSyncStatus } from "../../../data/account/syncStatus";
import { exportData } from "../../../data/export/dataExport";
import { formatNumber } from "../../../data/format/numbers";
import { List, Row } from "../controls/Group";
import { FAILURE_SHOWN_MS, useAttempt, useConfirm, useSlowAttempt, useToast } from "../feedback/feedback";

/** Enough for a working connection to send what is waiting. On one that hangs, the question must not wait. */
const LAST_SYNC_MS = 800;

const EXPORTS = { csv: m.export_as_csv, json: m.export_as_json };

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
      missingPhotoCount > 0 && m.export_photos_missing({ count: missingPhotoCount }),
      !isCaughtUp && m.export_may_be_behind(),
      isCaughtUp && missingPhotoCount > 0 && m.export_holds_the_rest(),
    ].filter(Boolean);
    if (gaps.length > 0) toast(gaps.join(" "), { durationMs: FAILURE_SHOWN_MS });
  }

  const isAddingPhotos = photos.total > MANY_PHOTOS && photos.done < photos.total;
  const progress = isAddingPhotos
    ? m.export_adding_photo({ done: formatNumber(photos.done), total: formatNumber(photos.total) })
    : m.export_making_file();
  return (
    <Row icon={downloadOutline} onClick={() => void (isBusy || attempt(run(), m.export_failed()))}>
      {isBusy ? progress : EXPORTS[format]()}
    </Row>
  );
}

function whatSignOutLoses(unsentCount: number, draftCount: number, canExport: boolean) {
  const losses = [
    unsentCount > 0 && m.sign_out_loses_entries({ count: unsentCount }),
    unsentCount > 0 && (canExport ? m.sign_out_keep_by_connecting_or_export() : m.sign_out_keep_by_connecting()),
    draftCount > 0 && m.sign_out_loses_drafts({ count: draftCount }),
  ].filter(Boolean);
  return (unsentCount > 0 ? losses : [...losses, m.sign_out_diary_stays()]).join(" ");
}

type SignedIn = Extract<ReturnType<typeof useSession>, { token: string }>;

function Account({ session, canExport }: { session: SignedIn; canExport: boolean }) {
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
    const yes = unsentCount + draftCount > 0 ? m.sign_out_anyway() : m.sign_out();
    if (await confirm({ question: m.sign_out_question(), detail, yes })) await signOut(session);
  }

  async function askToDelete() {
    const detail = m.account_delete_detail();
    if (await confirm({ question: m.account_delete_question(), detail, yes: m.account_delete_confirm() }))
      await deleteAccount(session);
  }

  return (
    <List title={m.account_title()} note={m.account_signed_in_as({ email: session.email })}>
      <Row icon={logOutOutline} onClick={() => void attempt(askToSignOut(), m.account_wipe_failed())}>
        {isSyncing ? m.sign_out_sending() : m.sign_out()}
      </Row>
      <Row icon={trashOutline} isDanger onClick={() => void attempt(askToDelete(), m.account_wipe_failed())}>
        {m.account_delete()}
      </Row>
    </List>
  );
}

/** `children` stand between the exports and the account. */
export function AccountActions({ withExport = false, children }: { withExport?: boolean; children?: ReactNode }) {
  const session = useSession();
  return (
    <>
      {withExport && (
        <List title={m.export_title()} note={m.export_note()}>
          <ExportRow format="csv" />
          <ExportRow format="json" />
        </List>
      )}
      {children}
      {session?.token && <Account session={session} canExport={withExport} />}
    </>
  );
}
