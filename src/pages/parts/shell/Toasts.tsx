import { IonToast } from "@ionic/react";
import { useCallback, useState, type ReactNode } from "react";
import { ToastContext, type ShowToast } from "./feedback";

/** A new message replaces the last. Ionic's own hook would drop the new one instead, even a failure. */
export function Toasts({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ key: number; message: string | null; durationMs: number }>();
  const show = useCallback<ShowToast>(
    (message, durationMs = 3000) => setToast((last) => ({ key: (last?.key ?? 0) + 1, message, durationMs })),
    [],
  );
  return (
    <ToastContext value={show}>
      {children}
      {toast?.message && (
        <IonToast key={toast.key} isOpen animated={false} message={toast.message} duration={toast.durationMs} />
      )}
    </ToastContext>
  );
}
