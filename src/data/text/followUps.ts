import type { OffScaleDays } from "../schema/diary";
import { formatGlucoseWithUnit, type Unit } from "../schema/units";
import type { FollowUp } from "../therapy/followUps";
import { MEDICINE_WINDOW_DAYS } from "../therapy/headache/medicineDays";
import { HIGH_FROM_MGDL, LOW_BELOW_MGDL } from "../therapy/unusualGlucose";
import { dateList } from "./dates";
import { medicineUseText, OVERUSE_EXPLAINED } from "./medicines";

const DAYS_NAMED = 5;

function someDays(dates: string[]) {
  const named = dateList(dates.slice(-DAYS_NAMED));
  return dates.length > DAYS_NAMED ? `${dates.length} days, most recently ${named}` : named;
}

function unusualGlucose({ low, high }: OffScaleDays, unit: Unit) {
  const limit = (valueMgdl: number) => formatGlucoseWithUnit(valueMgdl, unit);
  return [
    low.length > 0 && `Glucose read below ${limit(LOW_BELOW_MGDL)}, or “Low”, on ${someDays(low)}.`,
    high.length > 0 && `Glucose read ${limit(HIGH_FROM_MGDL)} or more, or “High”, on ${someDays(high)}.`,
    "Sensors and meters can err, so this is unconfirmed.",
  ]
    .filter((sentence) => sentence !== false)
    .join(" ");
}

export function followUpText(followUp: FollowUp, unit: Unit) {
  switch (followUp.code) {
    case "auraWithContraception":
      return followUp.isSurelyCombined
        ? "Aura with a combined pill, patch or ring raises the risk of a stroke. The prescriber should review this soon."
        : "Aura with hormonal contraception of unknown kind. The combined kinds raise the risk of a stroke with aura, so the prescriber should review this soon.";
    case "frequentHeadache":
      return `A headache of any kind on ${followUp.daysPerMonth} days a month, as recalled, is frequent enough to need a doctor's review.`;
    case "frequentInDiary":
      return `A headache was logged on ${followUp.dates.length} of the last ${MEDICINE_WINDOW_DAYS} days, which is frequent enough to need a doctor's review.`;
    case "medicineLimit":
      return `${medicineUseText(followUp.use)} ${OVERUSE_EXPLAINED}`;
    case "noDiagnosis":
      return "No doctor has confirmed the migraine diagnosis.";
    case "frequentMigraine":
      return `Migraine on ${followUp.daysPerMonth} days a month, as recalled, is frequent enough to need a doctor's review.`;
    case "unusualGlucose":
      return unusualGlucose(followUp.days, unit);
  }
}
