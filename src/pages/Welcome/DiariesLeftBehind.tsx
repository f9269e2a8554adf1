import * as m from "#messages";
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
    const detail = m.welcome_remove_diary_detail();
    if (
      !(await confirm({ question: m.welcome_remove_diary_question(), detail, yes: m.welcome_remove_diary_confirm() }))
    )
      return;
    await removeDiaryLeftBehind(email);
    toast(m.welcome_remove_diary_done());
  }

  return useDiariesLeftBehind().map((email) => (
    <Button key={email} kind="quiet" onClick={() => attempt(askToRemove(email))}>
      {m.welcome_remove_diary({ email: masked(email) })}
    </Button>
  ));
}
