import { useEffect, useEffectEvent } from "react";

const hasOwnEntry = () => Boolean((history.state as { isSheet?: boolean } | null)?.isSheet);

// The router's state is copied, so that it sees the same location before and after.
const pushOwnEntry = () => history.pushState({ ...history.state, isSheet: true }, "");

/** While a sheet is open, the browser's Back, which is a gesture on Android, asks it to close instead of leaving the page. */
export function useBackToClose(isOpen: boolean, askToClose: () => void) {
  const onBack = useEffectEvent(() => {
    // The sheet may stay open, if the patient chooses to keep editing.
    pushOwnEntry();
    askToClose();
  });
  useEffect(() => {
    if (!isOpen) return;
    const listener = () => onBack();
    pushOwnEntry();
    addEventListener("popstate", listener);
    return () => {
      removeEventListener("popstate", listener);
      if (hasOwnEntry()) history.back();
    };
  }, [isOpen]);
}
