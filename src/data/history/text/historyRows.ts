import * as m from "#messages";
import { fullDate } from "../../format/dates";
import { formatNumber } from "../../format/numbers";
import type { Answers } from "../../schema/history";
import { allergyLabel } from "./allergies";
import { contraceptionLabels, dietLabels, sexLabels } from "./choices";

const yesOrNo = (answer: boolean) => (answer ? m.yes() : m.no());

/** An optional question that was left blank has no row. */
export function historyRows(answers: Answers) {
  const { birthDate, sex, contraception } = answers;
  const rows: [label: string, answer: string | null | undefined][] = [
    [m.history_row_name(), answers.name],
    [m.history_row_birth_date(), birthDate && fullDate(birthDate)],
    [m.history_row_sex(), sex && sexLabels()[sex]],
    [m.history_row_diagnosis(), yesOrNo(answers.doctorDiagnosis)],
    [m.history_row_migraine_days(), String(answers.migraineDaysPerMonth)],
    [m.history_row_other_headache_days(), answers.otherHeadacheDaysPerMonth?.toString()],
    [m.history_row_aura(), yesOrNo(answers.aura)],
    [m.history_row_acute_medicines(), answers.acuteMeds?.join(", ")],
    [m.history_row_preventives(), answers.preventiveMeds.join(", ") || m.history_row_no_preventives()],
    [m.history_row_earlier_preventives(), answers.earlierPreventives?.join(", ")],
    [m.history_row_contraception(), contraception && contraceptionLabels()[contraception]],
    [m.history_row_diabetes(), yesOrNo(answers.diabetes)],
    [m.history_row_pregnant(), yesOrNo(answers.pregnant)],
    [m.history_row_eating_disorder(), yesOrNo(answers.eatingDisorder)],
    [m.history_row_diet(), dietLabels()[answers.dietType]],
    [m.history_row_allergies(), answers.allergies.map(allergyLabel).join(", ") || m.history_row_no_allergies()],
    [m.history_row_caffeine(), answers.caffeineDrinksPerDay?.toString()],
    [
      m.history_row_body(),
      m.history_row_body_answer({ height: answers.heightCm, weight: formatNumber(answers.weightKg) }),
    ],
  ];
  return rows.filter((row): row is [label: string, answer: string] => Boolean(row[1]));
}
