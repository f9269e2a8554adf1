import { removeDiaryLeftBehind, useDiariesLeftBehind } from "../../data/account/account";
import { Button } from "../parts/controls/Button";
import { useAttempt, useConfirm, useToast } from "../parts/feedback/feedback";

/** Enough for its owner to know it, on a screen that anyone can open. */
const masked = (email: string) => email.replace(/^([^@]{1,2})[^@]*/, "$1…");

export function DiariesLeftBehind() {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const toast = useToast();

  async function askToRemove(email: string) {
    const detail = "Entries that never reached the server are lost. The account, and what it holds, stays as it is.";
    if (!(await confirm({ question: "Remove this diary from the phone?", detail, yes: "Remove" }))) return;
    await removeDiaryLeftBehind(email);
    toast("The diary has been removed from this phone.");
  }

  return useDiariesLeftBehind().map((email) => (
    <Button key={email} kind="quiet" onClick={() => attempt(askToRemove(email))}>
      Remove the diary of {masked(email)} from this phone
    </Button>
  ));
}
