import { trashOutline } from "ionicons/icons";
import { useAttempt, useConfirm } from "../shell/feedback";
import { useSheets } from "../shell/sheets";
import { Button } from "./Button";

/** Deletes the entry that a sheet shows, after a question. */
export function DeleteButton({ what, remove }: { what: string; remove: () => Promise<unknown> }) {
  const { close } = useSheets();
  const confirm = useConfirm();
  const attempt = useAttempt();

  async function ask() {
    if (await confirm({ question: `Delete this ${what}?`, yes: "Delete" })) await attempt(remove().then(close));
  }

  return (
    <Button kind="danger" icon={trashOutline} onClick={ask}>
      Delete {what}
    </Button>
  );
}
