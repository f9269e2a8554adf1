import type { OffScaleDays } from "../schema/diary";
import type { Answers } from "../schema/history";

const FREQUENT_FROM_DAYS_PER_MONTH = 15;

/** Something that excludes nobody, but that a doctor should hear of. */
export type FollowUp =
  | { code: "noDiagnosis" }
  | { code: "frequentMigraine"; daysPerMonth: number }
  | { code: "unusualGlucose"; days: OffScaleDays };

export function followUpsOf(answers: Answers, unusualDays: OffScaleDays) {
  const found: FollowUp[] = [];
  if (!answers.doctorDiagnosis) found.push({ code: "noDiagnosis" });
  if (answers.migraineDaysPerMonth >= FREQUENT_FROM_DAYS_PER_MONTH) {
    found.push({ code: "frequentMigraine", daysPerMonth: answers.migraineDaysPerMonth });
  }
  if (unusualDays.low.length + unusualDays.high.length > 0) found.push({ code: "unusualGlucose", days: unusualDays });
  return found;
}
