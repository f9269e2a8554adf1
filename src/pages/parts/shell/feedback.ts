import { useIonAlert } from "@ionic/react";
import { createContext, useContext, useState } from "react";

interface Confirmation {
  question: string;
  detail?: string;
  yes: string;
  no?: string;
}

export function useConfirm() {
  const [present] = useIonAlert();
  return ({ question, detail, yes, no = "Cancel" }: Confirmation) =>
    new Promise<boolean>((resolve) => {
      void present({
        header: question,
        message: detail,
        cssClass: "confirmation",
        buttons: [
          { text: no, role: "cancel" },
          { text: yes, role: "destructive" },
        ],
        onDidDismiss: (event) => resolve(event.detail.role === "destructive"),
      });
    });
}

/** Null clears the message that is showing. */
export type ShowToast = (message: string | null, durationMs?: number) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export const useToast = () => useContext(ToastContext)!;

export const SAVE_FAILED = "This could not be saved. Your phone may be out of space: free some and try again.";

const FAILURE_SHOWN_MS = 8000;

/** For actions outside a form: a failure is shown, never swallowed. */
export function useAttempt() {
  const toast = useToast();
  return async (action: Promise<unknown>, failure = SAVE_FAILED) => {
    try {
      await action;
    } catch {
      toast(failure, FAILURE_SHOWN_MS);
    }
  };
}

/** The same for an action that takes long enough for its button to say so. */
export function useSlowAttempt() {
  const attempt = useAttempt();
  const [isBusy, setBusy] = useState(false);
  async function run(action: Promise<unknown>, failure?: string) {
    setBusy(true);
    await attempt(action, failure);
    setBusy(false);
  }
  return [isBusy, run] as const;
}
