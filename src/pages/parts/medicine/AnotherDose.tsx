import * as m from "#messages";
import { takeMedicine } from "../../../data/medicine/medicines";
import { useAttempt, useToast } from "../feedback/feedback";

export function AnotherDose({ date, medicine }: { date: string; medicine: string }) {
  const attempt = useAttempt();
  const toast = useToast();
  const take = async () => toast(m.dose_saved({ medicine }), { undo: (await takeMedicine(date, medicine)).undo });
  return (
    <button
      type="button"
      className="chip another-dose"
      aria-label={m.dose_another_label({ medicine })}
      onClick={() => attempt(take())}
    >
      {m.dose_another_button()}
    </button>
  );
}
