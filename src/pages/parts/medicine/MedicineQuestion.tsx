import * as m from "#messages";
import { changeDay } from "../../../data/headache/days";
import { medicineInDoubt } from "../../../data/headache/rules/days";
import { useMedicines } from "../../../data/medicine/medicines";
import type { HeadacheDay } from "../../../data/schema/headache";
import { Button } from "../controls/Button";
import { Cell } from "../controls/Group";
import { useAttempt } from "../feedback/feedback";

/** Asks about a migraine medicine on a day without migraine. Without `onYes`, the intensities are on the same screen. */
export function MedicineQuestion({ entry, onYes }: { entry: HeadacheDay; onYes?: () => unknown }) {
  const medicine = medicineInDoubt(entry, useMedicines(entry.date)?.taken ?? []);
  const attempt = useAttempt();
  if (!medicine) return null;
  return (
    <Cell>
      <div role="status">
        <p>{m.medicine_for_migraine_question({ medicine: medicine.name })}</p>
        <p className="detail">
          {m.medicine_for_migraine_reason()} {!onYes && m.medicine_for_migraine_hint()}
        </p>
      </div>
      <div className="side-by-side">
        {onYes && (
          <Button kind="secondary" onClick={onYes}>
            {m.yes()}
          </Button>
        )}
        <Button
          kind="secondary"
          onClick={() => attempt(changeDay(entry.date, entry, { medicineNotForMigraine: true }))}
        >
          {m.no()}
        </Button>
      </div>
    </Cell>
  );
}
