import type { Answers } from "../../schema/history";

export const MIN_MIGRAINE_DAYS_PER_MONTH = 3;

export type Exclusion = "fewMigraineDays" | "diabetes" | "pregnant" | "eatingDisorder";

export function exclusionsOf(answers: Answers): Exclusion[] {
  const flagged = (["diabetes", "pregnant", "eatingDisorder"] as const).filter((flag) => answers[flag]);
  return answers.migraineDaysPerMonth < MIN_MIGRAINE_DAYS_PER_MONTH ? ["fewMigraineDays", ...flagged] : flagged;
}
