import * as m from "#messages";
import { usePatient } from "../../../data/account/patient";
import { useClock } from "../../../data/clock";
import { timelineOf } from "../../../data/headache/progress";
import type { Period } from "../../../data/headache/rules/progress";
import { hasPreventiveChanged } from "../../../data/history/rules/preventives";

/** Goes with a period's verdict, which she would otherwise put down to her diet. */
export function PreventiveCaveat({ period: { comparison, to } }: { period: Period }) {
  const patient = usePatient();
  const { start } = timelineOf(patient, useClock());
  return (
    comparison && hasPreventiveChanged(patient.history, { from: start, to }) && <p>{m.preventive_change_caveat()}</p>
  );
}
