import { fullDate } from "../../format/dates";
import { episodesText } from "../../glucose/text/episodes";
import { MEDICINE_WINDOW_DAYS } from "../../medicine/rules/medicineDays";
import { medicineUseText, OVERUSE_EXPLAINED } from "../../medicine/text/medicines";
import type { Unit } from "../../schema/units";
import type { FollowUp } from "../rules/followUps";

/** A report is read long after its `lastDay`, so it names that day where Home speaks of the last 30. */
export function followUpText(followUp: FollowUp, unit: Unit, lastDay?: string): string | string[] {
  switch (followUp.code) {
    case "auraWithContraception":
      return followUp.isSurelyCombined
        ? "Aura with a combined pill, patch or ring raises the risk of a stroke. The prescriber should review this soon."
        : "Aura with hormonal contraception of unknown kind. The combined kinds raise the risk of a stroke with aura, so the prescriber should review this soon.";
    case "frequentHeadache":
      return `A headache of any kind on ${followUp.daysPerMonth} days a month, as recalled, is frequent enough to need a doctor's review.`;
    case "frequentInDiary":
      return lastDay
        ? `A headache was logged on ${followUp.dates.length} of the ${MEDICINE_WINDOW_DAYS} days up to ${fullDate(lastDay)}, which is frequent enough to need a doctor's review.`
        : `A headache was logged on ${followUp.dates.length} of the last ${MEDICINE_WINDOW_DAYS} days, which is frequent enough to need a doctor's review.`;
    case "medicineLimit":
      return `${medicineUseText(followUp.use, lastDay)} ${OVERUSE_EXPLAINED}`;
    case "noDiagnosis":
      return "No doctor has confirmed the migraine diagnosis.";
    case "frequentMigraine":
      return `Migraine on ${followUp.daysPerMonth} days a month, as recalled, is frequent enough to need a doctor's review.`;
    case "unusualGlucose":
      return followUp.groups.map((episodes) => episodesText(episodes, unit));
  }
}
