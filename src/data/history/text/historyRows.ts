import { fullDate } from "../../format/dates";
import { capitalised } from "../../format/words";
import { CONTRACEPTION_LABELS } from "../../medicine/text/medicines";
import type { Answers } from "../../schema/history";

const yesOrNo = (answer: boolean) => (answer ? "Yes" : "No");

/** An optional question that was left blank has no row. */
export function historyRows(answers: Answers) {
  const { birthDate, sex, contraception } = answers;
  const rows: [label: string, answer: string | null | undefined][] = [
    ["Name", answers.name],
    ["Date of birth", birthDate && fullDate(birthDate)],
    ["Sex", sex && capitalised(sex)],
    ["Diagnosis confirmed by a doctor", yesOrNo(answers.doctorDiagnosis)],
    ["Migraine days a month, as recalled", String(answers.migraineDaysPerMonth)],
    ["Other headache days a month, as recalled", answers.otherHeadacheDaysPerMonth?.toString()],
    ["Aura", yesOrNo(answers.aura)],
    ["Medicines for attacks", answers.acuteMeds?.join(", ")],
    ["Preventive medication", answers.preventiveMeds.join(", ") || "None"],
    ["Earlier preventives", answers.earlierPreventives?.join(", ")],
    ["Hormonal contraception", contraception && CONTRACEPTION_LABELS[contraception]],
    ["Diabetes", yesOrNo(answers.diabetes)],
    ["Pregnant", yesOrNo(answers.pregnant)],
    ["Eating disorder", yesOrNo(answers.eatingDisorder)],
    ["Diet", capitalised(answers.dietType)],
    ["Allergies", answers.allergies.join(", ") || "None"],
    ["Drinks with caffeine a day", answers.caffeineDrinksPerDay?.toString()],
    ["Height and weight", `${answers.heightCm} cm, ${answers.weightKg} kg`],
  ];
  return rows.filter((row): row is [label: string, answer: string] => Boolean(row[1]));
}
