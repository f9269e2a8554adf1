import type { Relief } from "../schema/headacheVocabulary";
import { MEDICINE_WINDOW_DAYS, type MedicineUse } from "../therapy/headache/medicineDays";

export const MEDICINE_GROUP_LABELS: Record<MedicineUse["group"], string> = {
  triptan: "Triptans",
  simple: "Simple painkillers",
  combination: "Combination painkillers",
  opioid: "Opioids",
  ergot: "Ergots",
  gepant: "Gepants",
  ditan: "Lasmiditan",
  other: "Other medicines",
  unknown: "Medicines of unknown kind",
  several: "Several kinds of medicine",
};

export const RELIEF_LABELS: Record<Relief, string> = { yes: "Helped", partly: "Helped a little", no: "Did not help" };

export const medicineDaysText = ({ group, dates }: MedicineUse) =>
  `${MEDICINE_GROUP_LABELS[group]} on ${dates.length} of the last ${MEDICINE_WINDOW_DAYS} days`;

/** States the count and the limit. It never says what to take or to leave. */
export function medicineUseText(use: MedicineUse) {
  const { group, limitDays, level } = use;
  if (limitDays === null) return `${medicineDaysText(use)}. Headache guidelines set no limit in days.`;
  const limit = `${group === "unknown" ? "the lowest" : "the"} guideline limit of ${limitDays} days`;
  const standing = { below: "below", near: "near", reached: use.dates.length > limitDays ? "above" : "at" }[level];
  return `${medicineDaysText(use)}, ${standing} ${limit}.`;
}

export const LIMITS_EXPLAINED =
  "Taken this often for more than three months, medicine for attacks can itself keep headaches going. " +
  "The limits are those of the international headache classification (ICHD-3), and count days, not doses. " +
  "What to take is for you and your doctor to decide.";
