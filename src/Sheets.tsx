import * as m from "#messages";
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { diaryDraft } from "./data/drafts";
import { deferred } from "./pages/parts/controls/deferred";
import { afterDismissal } from "./pages/parts/feedback/afterDismissal";
import { ErrorBoundary } from "./pages/parts/feedback/ErrorBoundary";
import { useConfirm, useToast } from "./pages/parts/feedback/feedback";
import { createDraft, DraftContext, type Draft } from "./pages/parts/forms/draft";
import { Sheet } from "./pages/parts/navigation/Screen";
import {
  OpenSheetContext,
  SheetContext,
  sheetTitle,
  type OpenSheet,
  type SheetControls,
  type SheetRequest,
} from "./pages/parts/sheets/sheets";
import { useBackToClose } from "./pages/parts/sheets/useBackToClose";

const Modal = deferred(() => import("./pages/parts/sheets/Modal"), "Modal");
const LogMeal = deferred(() => import("./pages/LogMeal/LogMealSheet"), "LogMealSheet");
const Reading = deferred(() => import("./pages/parts/glucose/ReadingSheet"), "ReadingSheet");
const Low = deferred(() => import("./pages/parts/glucose/LowSheet"), "LowSheet");
const Migraine = deferred(() => import("./pages/parts/headache/MigraineSheet"), "MigraineSheet");
const Medicine = deferred(() => import("./pages/parts/medicine/MedicineSheet"), "MedicineSheet");
const Preventive = deferred(() => import("./pages/parts/medicine/PreventiveSheet"), "PreventiveSheet");
const Import = deferred(() => import("./pages/Import/ImportSheet"), "ImportSheet");
const DiaryImport = deferred(() => import("./pages/Import/DiaryImportSheet"), "DiaryImportSheet");
const ReadBack = deferred(() => import("./pages/ReadBack/ReadBackSheet"), "ReadBackSheet");
const Strips = deferred(() => import("./pages/parts/glucose/StripsSheet"), "StripsSheet");
const History = deferred(() => import("./pages/History/HistorySheet"), "HistorySheet");

const SHEET_DRAFT = diaryDraft("sheet");

const discardQuestion = () => ({ question: m.discard_question(), yes: m.discard_yes(), no: m.discard_no() });

function contentOf(request: SheetRequest) {
  switch (request.sheet) {
    case "meal":
      return <LogMeal {...request} />;
    case "reading":
      return <Reading day={request.day} at={request.at} edited={request.edited} />;
    case "low":
      return <Low />;
    case "migraine":
      return <Migraine date={request.date} />;
    case "medicine":
      return <Medicine date={request.date} />;
    case "preventive":
      return <Preventive key={request.edit.action} edit={request.edit} />;
    case "import":
      return <Import file={request.file} />;
    case "earlierDiary":
      return <DiaryImport />;
    case "diaryImport":
      return <DiaryImport file={request.file} />;
    case "readBack":
      return <ReadBack file={request.file} />;
    case "strips":
      return <Strips />;
    case "history":
      return <History part={request.part} />;
  }
}

/**
 * The one sheet that any screen can open over itself. What was typed into it is not lost without a question, and after
 * a restart the sheet opens again with it, as soon as it may.
 */
export function Sheets({ mayReopen, children }: { mayReopen: boolean; children: ReactNode }) {
  const [opened, setOpened] = useState<{ request: SheetRequest; draft: Draft } | null>(null);
  const modal = useRef<HTMLIonModalElement>(null);
  const confirm = useConfirm();
  const toast = useToast();

  useEffect(() => {
    if (!mayReopen) return;
    void SHEET_DRAFT.read().then((parts) => {
      if (!parts) return;
      setOpened((shown) => shown ?? { request: parts.request as SheetRequest, draft: createDraft(SHEET_DRAFT, parts) });
    });
  }, [mayReopen]);
  // An Undo that is still on offer belongs to this patient's diary.
  useEffect(() => () => toast(null), [toast]);

  const shown = useRef(opened);
  useEffect(() => void (shown.current = opened), [opened]);

  const open = useCallback<OpenSheet>(
    (request, options) => {
      if (options?.unlessEditing && shown.current?.draft.isChanged()) return;
      // A message about the last entry would cover this one's buttons.
      toast(null);
      void shown.current?.draft.end();
      const draft = createDraft(SHEET_DRAFT, null);
      draft.keep("request", request);
      setOpened({ request, draft });
    },
    [toast],
  );

  const controls = useMemo(
    (): SheetControls => ({
      title: opened ? sheetTitle(opened.request) : "",
      async close(message, options) {
        // A long import can finish after its sheet has gone, and must not close the next one.
        if (modal.current && shown.current === opened) {
          // Ionic takes some frames to put it away. Hidden, it cannot be saved again by a second Enter either.
          modal.current.hidden = true;
          await modal.current.dismiss(undefined, "done");
        }
        if (message) toast(message, options);
      },
      cancel: () => void modal.current?.dismiss(undefined, "cancel"),
    }),
    [opened, toast],
  );
  useBackToClose(opened !== null, controls.cancel);

  function focusContent() {
    const field = modal.current?.querySelector<HTMLIonInputElement>("[data-autofocus]");
    if (field) void field.getInputElement().then((input) => input.focus());
    else if (!modal.current?.contains(document.activeElement)) modal.current?.focus();
  }
  // A sheet that takes another's place is not presented again.
  useEffect(focusContent, [opened]);

  async function canDismiss(_data: unknown, role?: string) {
    const mustAsk = role !== "done" && opened?.draft.isChanged();
    if (mustAsk && !(await confirm(discardQuestion()))) return false;
    await opened?.draft.end();
    return true;
  }

  return (
    <OpenSheetContext value={open}>
      {children}
      {opened && (
        <Modal
          ref={modal}
          aria-label={controls.title}
          canDismiss={canDismiss}
          onDidPresent={focusContent}
          onDidDismiss={() => afterDismissal(() => setOpened(null))}
        >
          <SheetContext value={controls}>
            <ErrorBoundary frame={Sheet}>
              <DraftContext value={opened.draft}>{contentOf(opened.request)}</DraftContext>
            </ErrorBoundary>
          </SheetContext>
        </Modal>
      )}
    </OpenSheetContext>
  );
}
