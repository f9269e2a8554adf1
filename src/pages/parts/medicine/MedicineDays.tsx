import * as m from "#messages";
import type { ReactNode } from "react";
import { MEDICINE_WINDOW_DAYS, type MedicineUse } from "../../../data/medicine/rules/medicineDays";
import { medicineUseText } from "../../../data/medicine/text/medicines";
import { Cell, Group } from "../controls/Group";
import "../headache/headache.css";

/** Each class's days against its limit. */
export function MedicineDays({ uses, children }: { uses: MedicineUse[]; children?: ReactNode }) {
  if (uses.length === 0) return null;
  const hasReached = uses.some(({ level }) => level === "reached");
  return (
    <Group
      title={m.medicine_days_heading()}
      note={`${hasReached ? m.medicine_overuse_explained() : ""} ${m.medicine_limits_explained()}`}
    >
      {uses.map((use) => (
        <Cell key={use.group}>
          <p>{medicineUseText(use)}</p>
          <span className="medicine-meter" aria-hidden="true">
            {Array.from({ length: MEDICINE_WINDOW_DAYS }, (_, index) => (
              <span key={index} data-taken={index < use.dates.length} data-limit={index + 1 === use.limitDays} />
            ))}
          </span>
        </Cell>
      ))}
      {children}
    </Group>
  );
}
