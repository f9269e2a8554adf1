import * as m from "#messages";
import { trashOutline } from "ionicons/icons";
import { Button } from "../controls/Button";
import { useAttempt, type Undo } from "../feedback/feedback";
import { useSheet } from "../sheets/sheets";

const WORDS = {
  entry: { button: m.delete_entry, done: m.delete_entry_done },
  reading: { button: m.delete_reading, done: m.delete_reading_done },
  meal: { button: m.delete_meal, done: m.delete_meal_done },
};

/** Deletes the entry that a sheet shows. It asks no question, as the message that follows can undo it. */
export function DeleteButton({ what, remove }: { what: keyof typeof WORDS; remove: () => Promise<Undo> }) {
  const { close } = useSheet();
  const attempt = useAttempt();
  const removeAndClose = async () => close(WORDS[what].done(), { undo: await remove() });

  return (
    <Button kind="danger" icon={trashOutline} onClick={() => attempt(removeAndClose())}>
      {WORDS[what].button()}
    </Button>
  );
}
