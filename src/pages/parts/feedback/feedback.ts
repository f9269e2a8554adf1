import { createContext, useContext, useState } from "react";
import { describeFailure } from "../../../data/account/failure";

export interface Confirmation {
  question: string;
  detail?: string;
  yes: string;
  no?: string;
  /** A yes loses nothing, and is not drawn as a warning. */
  isHarmless?: boolean;
}

export type Confirm = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

export const useConfirm = () => useContext(ConfirmContext)!;

export type Undo = () => Promise<unknown>;

export interface ToastOptions {
  durationMs?: number;
  /** Adds an Undo button, and keeps the message up for long. */
  undo?: Undo;
}

/** Null clears the message that is showing. */
export type ShowToast = (message: string | null, options?: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export const useToast = () => useContext(ToastContext)!;

export const FAILURE_SHOWN_MS = 8000;

/** For actions outside a form: a failure is shown, never swallowed. `otherwise` words one whose cause is not known. */
export function useAttempt() {
  const toast = useToast();
  return async (action: Promise<unknown>, otherwise?: string) => {
    try {
      await action;
    } catch (error) {
      toast(describeFailure(error, otherwise), { durationMs: FAILURE_SHOWN_MS });
    }
  };
}

/** The same for an action that takes long enough for its button to say so. */
export function useSlowAttempt() {
  const attempt = useAttempt();
  const [isBusy, setBusy] = useState(false);
  async function run(action: Promise<unknown>, otherwise?: string) {
    setBusy(true);
    await attempt(action, otherwise);
    setBusy(false);
  }
  return [isBusy, run] as const;
}
