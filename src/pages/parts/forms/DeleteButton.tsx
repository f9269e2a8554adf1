import { trashOutline } from "ionicons/icons";
import { capitalised } from "../../../data/format/words";
import { Button } from "../controls/Button";
import { useAttempt, type Undo } from "../feedback/feedback";
import { useSheet } from "../sheets/sheets";

/** Deletes the entry that a sheet shows. It asks no question, as the message that follows can undo it. */
export function DeleteButton({ what, remove }: { what: string; remove: () => Promise<Undo> }) {
  const { close } = useSheet();
  const attempt = useAttempt();
  const removeAndClose = async () => close(`${capitalised(what)} deleted.`, { undo: await remove() });

  return (
    <Button kind="danger" icon={trashOutline} onClick={() => attempt(removeAndClose())}>
      Delete {what}
    </Button>
  );
}
