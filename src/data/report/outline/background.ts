import { fullDate } from "../../format/dates";
import { counted } from "../../format/words";
import { historyRows } from "../../history/text/historyRows";
import { CONTRACEPTION_LABELS } from "../../medicine/text/medicines";
import type { History } from "../../schema/history";
import type { Report } from "../../schema/report";

export function patientOutline({ email, history: { name, birthDate, sex } }: Report) {
  const address = email ?? "Sample patient";
  const details = [birthDate && `born ${fullDate(birthDate)}`, sex, name && address].filter(Boolean);
  return { name: name ?? address, details: details.join(" · ") };
}

/** What a neurologist asks that no other section of page 1 answers. */
function briefOf({ doctorDiagnosis, aura, contraception, caffeineDrinksPerDay: drinks }: History) {
  return [
    doctorDiagnosis ? "Migraine confirmed by a doctor" : "Migraine not confirmed by a doctor",
    aura ? "With aura" : "No aura",
    contraception && `Hormonal contraception: ${CONTRACEPTION_LABELS[contraception].toLowerCase()}`,
    typeof drinks === "number" && `${counted(drinks, "caffeine drink")} a day`,
  ].flatMap((sentence) => (sentence ? `${sentence}.` : []));
}

export const historyOutline = ({ history }: Report) => ({
  heading: "History, self-reported",
  brief: briefOf(history).join(" "),
  nutrition: `${history.heightCm} cm, ${history.weightKg} kg. Diet: ${history.dietType}. Food allergies: ${history.allergies.join(", ") || "none"}.`,
  rows: historyRows(history),
});
