import * as m from "#messages";
import { addOutline, ellipsisHorizontal, medkitOutline } from "ionicons/icons";
import { listed } from "../../../data/format/lists";
import { takeMedicine, useMedicines } from "../../../data/medicine/medicines";
import { mostPressing } from "../../../data/medicine/rules/medicineDays";
import { medicineUseText } from "../../../data/medicine/text/medicines";
import { IconButton } from "../controls/Button";
import { Row } from "../controls/Group";
import { Icon } from "../controls/Icon";
import { useAttempt } from "../feedback/feedback";
import "../headache/headache.css";

/** A day's medicines in one line, or one tap for the usual one. `onOpen` leads to the rest. */
export function MedicineRow({ date, onOpen }: { date: string; onOpen: () => unknown }) {
  const medicines = useMedicines(date);
  const attempt = useAttempt();
  if (!medicines) return null;

  const { taken, others, uses } = medicines;
  const [usual] = others;
  const pressing = mostPressing(uses);
  if (taken.length > 0) {
    return (
      <Row icon={medkitOutline} onClick={onOpen}>
        <span>{m.medicine_row_taken({ medicines: listed(taken.map(({ name }) => name)) })}</span>
        {pressing && <span className="detail">{medicineUseText(pressing)}</span>}
      </Row>
    );
  }
  if (usual === undefined) {
    return (
      <Row icon={medkitOutline} onClick={onOpen}>
        {m.medicine_row_log()}
      </Row>
    );
  }
  const take = async () => (await takeMedicine(date, usual)).needsClass && onOpen();
  return (
    <div className="usual-medicine">
      <button type="button" className="row" onClick={() => attempt(take())}>
        <Icon icon={addOutline} />
        <span className="row-text">{m.medicine_row_log_usual({ medicine: usual })}</span>
      </button>
      <IconButton icon={ellipsisHorizontal} label={m.medicine_row_others_label()} onClick={onOpen} />
    </div>
  );
}
