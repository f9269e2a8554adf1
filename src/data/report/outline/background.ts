import * as m from "#messages";
import { fullDate } from "../../format/dates";
import { formatNumber } from "../../format/numbers";
import { allergyLabel } from "../../history/text/allergies";
import { historyRows } from "../../history/text/historyRows";
import type { History } from "../../schema/history";
import type { Report } from "../../schema/report";

/** Without a name, the address takes its place. */
export function withName({ address, facts }: { address: string; facts: string[] }, name: string | null | undefined) {
  return { address, facts, name: name ?? address, details: [...facts, ...(name ? [address] : [])].join(" · ") };
}

export function patientOutline({ email, history: { name, birthDate, sex } }: Report) {
  const facts = [
    birthDate && m.report_patient_born({ date: fullDate(birthDate) }),
    sex && m.report_patient_sex({ sex }),
  ];
  return withName({ address: email ?? m.report_patient_sample(), facts: facts.flatMap((fact) => fact ?? []) }, name);
}

/** What a neurologist asks that no other section of page 1 answers. */
function briefOf({ doctorDiagnosis, aura, contraception, caffeineDrinksPerDay: drinks }: History) {
  return [
    doctorDiagnosis ? m.report_history_diagnosed() : m.report_history_not_diagnosed(),
    aura ? m.report_history_aura() : m.report_history_no_aura(),
    contraception && m.report_history_contraception({ kind: contraception }),
    typeof drinks === "number" && m.report_history_caffeine({ drinks }),
  ].filter(Boolean);
}

const nutritionOf = ({ heightCm, weightKg, dietType, allergies }: History) => [
  m.report_history_height_and_weight({ height: formatNumber(heightCm), weight: formatNumber(weightKg) }),
  m.report_history_diet({ diet: dietType }),
  allergies.length > 0
    ? m.report_history_allergies({ allergies: allergies.map(allergyLabel).join(", ") })
    : m.report_history_no_allergies(),
];

export const historyOutline = ({ history }: Report) => ({
  heading: m.report_history_heading(),
  brief: briefOf(history).join(" "),
  nutrition: nutritionOf(history).join(" "),
  rows: historyRows(history),
});
