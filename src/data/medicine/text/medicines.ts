import * as m from "#messages";
import { fullDate } from "../../format/dates";
import { RELIEFS, type Contraception, type MedicineClass, type Relief } from "../../schema/headacheVocabulary";
import { MEDICINE_WINDOW_DAYS, type MedicineUse } from "../rules/medicineDays";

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

const medicineDaysText = ({ group, dates }: MedicineUse, lastDay?: string) =>
  lastDay
    ? `${MEDICINE_GROUP_LABELS[group]} on ${dates.length} of the ${MEDICINE_WINDOW_DAYS} days up to ${fullDate(lastDay)}`
    : `${MEDICINE_GROUP_LABELS[group]} on ${dates.length} of the last ${MEDICINE_WINDOW_DAYS} days`;

/** States the count and the limit. It never says what to take or to leave. */
export function medicineUseText(use: MedicineUse, lastDay?: string) {
  const { group, limitDays, level } = use;
  if (limitDays === null)
    return `${medicineDaysText(use, lastDay)}. The app has no limit in days for these: go by the leaflet.`;
  const limit = `${group === "unknown" ? "the lowest" : "the"} guideline limit of ${limitDays} days`;
  const standing = { below: "below", near: "near", reached: use.dates.length > limitDays ? "above" : "at" }[level];
  return `${medicineDaysText(use, lastDay)}, ${standing} ${limit}.`;
}

export const OVERUSE_EXPLAINED = "Over several months, that much medicine can itself keep headaches going.";

export const LIMITS_EXPLAINED =
  "The limits come from the international headache classification (ICHD-3), and count days, not doses. " +
  "The leaflet's own limits apply as well. What to take is for you and your doctor to decide.";

/** The classes as a patient can tell them apart. */
export const MEDICINE_CLASS_CHOICES: Record<MedicineClass, string> = {
  triptan: "Triptan, such as sumatriptan",
  simple: "Simple painkiller, such as ibuprofen, aspirin or paracetamol",
  combination: "Painkiller with caffeine or codeine in it",
  opioid: "Opioid, such as tramadol",
  ergot: "Ergot, such as ergotamine",
  gepant: "Gepant, such as rimegepant",
  ditan: "Lasmiditan",
  other: "None of these, such as a medicine for nausea",
  unknown: "I am not sure",
};

export const CONTRACEPTION_LABELS: Record<Contraception, string> = {
  none: "None",
  combined: "Combined pill, patch or ring",
  progestogen: "Progestogen only: mini-pill, coil, implant or injection",
  unsure: "Yes, but not sure which",
};

/** Such as "6 days: helped on 4, did not help on 1". */
export function withRelief(daysTaken: string, helped: Record<Relief, number>) {
  const answers = RELIEFS.filter((relief) => helped[relief] > 0);
  const effects = answers.map((relief) => m.medicine_relief_days({ relief, days: helped[relief] }));
  return [daysTaken, effects.join(", ")].filter(Boolean).join(": ");
}
