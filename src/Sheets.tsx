import { IonModal } from "@ionic/react";
import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { deferred } from "./pages/parts/shell/deferred";
import { useConfirm, useToast } from "./pages/parts/shell/feedback";
import { SheetsContext, sheetTitle, type SheetControls, type SheetRequest } from "./pages/parts/shell/sheets";
import { useBackToClose } from "./pages/parts/shell/useBackToClose";

const LogMeal = deferred(async () => (await import("./pages/LogMeal/LogMealSheet")).LogMealSheet);
const Reading = deferred(async () => (await import("./pages/ReadingSheet")).ReadingSheet);
const Migraine = deferred(async () => (await import("./pages/Migraine/MigraineSheet")).MigraineSheet);
const Import = deferred(async () => (await import("./pages/Import/ImportSheet")).ImportSheet);
const History = deferred(async () => (await import("./pages/History/HistorySheet")).HistorySheet);

const DOUBLE_TAP_MS = 300;

function contentOf(request: SheetRequest) {
  switch (request.sheet) {
    case "meal":
      return <LogMeal date={request.date} edited={request.edited} />;
    case "reading":
      return <Reading date={request.date} at={request.at} edited={request.edited} />;
    case "migraine":
      return <Migraine date={request.date} />;
    case "import":
      return <Import file={request.file} />;
    case "history":
      return <History />;
  }
}

/** The one sheet that any screen can open over itself. However it is closed, typed text is not lost without a question. */
export function Sheets({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<SheetRequest | null>(null);
  const modal = useRef<HTMLIonModalElement>(null);
  const hasUnsaved = useRef(false);
  const confirm = useConfirm();
  const toast = useToast();

  const [isShielded, setShielded] = useState(false);

  const shown = useRef(request);
  useEffect(() => void (shown.current = request), [request]);

  const controls = useMemo(
    (): SheetControls => ({
      title: request ? sheetTitle(request) : "",
      open(next) {
        // A message about the last entry would cover this one's buttons.
        toast(null);
        setRequest(next);
      },
      close() {
        // A long import can finish after its sheet has gone, and must not close the next one.
        if (!modal.current || shown.current !== request) return;
        // A second tap or Enter must neither save again nor land on what lies beneath.
        modal.current.inert = true;
        setShielded(true);
        setTimeout(() => setShielded(false), DOUBLE_TAP_MS);
        void modal.current.dismiss(undefined, "done");
      },
      cancel: () => void modal.current?.dismiss(undefined, "cancel"),
      setUnsaved: (unsaved) => (hasUnsaved.current = unsaved),
    }),
    [request, toast],
  );
  useBackToClose(request !== null, controls.cancel);

  useEffect(() => {
    const askFirst = (event: Event) => hasUnsaved.current && event.preventDefault();
    addEventListener("beforeunload", askFirst);
    return () => removeEventListener("beforeunload", askFirst);
  }, []);

  const canDismiss = async (_data: unknown, role?: string) =>
    role === "done" ||
    !hasUnsaved.current ||
    confirm({ question: "Discard what you entered?", yes: "Discard", no: "Keep editing" });

  return (
    <SheetsContext value={controls}>
      {children}
      {isShielded && <div className="tap-shield" />}
      {request && (
        <IonModal
          ref={modal}
          isOpen
          animated={false}
          aria-label={sheetTitle(request)}
          canDismiss={canDismiss}
          onDidPresent={() => modal.current?.querySelector<HTMLElement>("[data-autofocus]")?.focus()}
          onDidDismiss={() => setRequest(null)}
        >
          {contentOf(request)}
        </IonModal>
      )}
    </SheetsContext>
  );
}
