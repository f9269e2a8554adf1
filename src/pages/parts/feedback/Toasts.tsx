import * as m from "#messages";
import { IonToast } from "@ionic/react";
import { useCallback, useState, type ReactNode } from "react";
import { describeFailure } from "../../../data/account/failure";
import { ToastContext, type ShowToast, type ToastOptions } from "./feedback";

const SHOWN_MS = 3000;
/** Time to notice a slip, and to reach the button, with a headache. */
const UNDO_SHOWN_MS = 20_000;

/** A new message replaces the last. Ionic's own hook would drop the new one instead, even a failure. */
export function Toasts({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ key: number; message: string | null } & ToastOptions>({ key: 0, message: null });
  const show = useCallback<ShowToast>(
    (message, options) => setToast((last) => ({ key: last.key + 1, message, ...options })),
    [],
  );
  const { key, message, undo, durationMs = undo ? UNDO_SHOWN_MS : SHOWN_MS } = toast;

  const takeBack = () =>
    void undo?.().then(
      () => show(m.undo_done()),
      (error) => show(describeFailure(error), { undo }),
    );

  return (
    <ToastContext value={show}>
      {children}
      {message && (
        <IonToast
          key={key}
          isOpen
          message={message}
          duration={durationMs}
          // Ionic's own -1 would take the button out of the keyboard's reach.
          htmlAttributes={{ tabindex: undefined }}
          buttons={undo && [{ text: m.undo(), handler: takeBack }]}
        />
      )}
    </ToastContext>
  );
}
