import { daysOf, groupsOf, needsFollowUp } from "../../glucose/rules/episodes";
import { hasHeadache, type HeadacheDiary } from "../../headache/rules/days";
import { baselineOf } from "../../headache/rules/progress";
import { MEDICINE_WINDOW_DAYS, medicineUse, type MedicineUse } from "../../medicine/rules/medicineDays";
import { MAX_FACTS } from "../../schema/headacheVocabulary";
import type { Answers } from "../../schema/history";
import type { GlucoseEpisode } from "../../schema/reportParts";
import { datesOf, lastDays, within } from "../../time/spans";

const FREQUENT_FROM_DAYS_PER_MONTH = 15;

/** How much of the diary the notes look at. An aura stays a reason for longer than the month that the counts cover. */
export const NOTE_WINDOW_DAYS = 365;

/** Something that excludes nobody, but that a doctor should hear of. */
export type FollowUp =
  | { code: "auraWithContraception"; isSurelyCombined: boolean }
  | { code: "noDiagnosis" }
  | { code: "frequentMigraine"; daysPerMonth: number }
  | { code: "frequentHeadache"; daysPerMonth: number }
  | { code: "frequentInDiary"; dates: string[] }
  | { code: "medicineLimit"; use: MedicineUse }
  | { code: "unusualGlucose"; groups: GlucoseEpisode[][] };

interface Recent {
  diary: HeadacheDiary;
  episodes: readonly GlucoseEpisode[];
  today: string;
}

function fromHistory(answers: Answers, hasLoggedAura: boolean) {
  const found: FollowUp[] = [];
  const { contraception } = answers;
  if ((answers.aura || hasLoggedAura) && (contraception === "combined" || contraception === "unsure")) {
    found.push({ code: "auraWithContraception", isSurelyCombined: contraception === "combined" });
  }
  if (!answers.doctorDiagnosis) found.push({ code: "noDiagnosis" });
  const { migraineDaysPerMonth, headacheDaysPerMonth } = baselineOf(answers);
  if (migraineDaysPerMonth >= FREQUENT_FROM_DAYS_PER_MONTH) {
    found.push({ code: "frequentMigraine", daysPerMonth: migraineDaysPerMonth });
  } else if (headacheDaysPerMonth !== null && headacheDaysPerMonth >= FREQUENT_FROM_DAYS_PER_MONTH) {
    found.push({ code: "frequentHeadache", daysPerMonth: headacheDaysPerMonth });
  }
  return found;
}

/** From days that were really logged, never from a rate. */
function fromDiary({ diary, today }: Recent) {
  const dates = datesOf(within(diary.days, lastDays(MEDICINE_WINDOW_DAYS, today)).filter(hasHeadache));
  const found: FollowUp[] = dates.length >= FREQUENT_FROM_DAYS_PER_MONTH ? [{ code: "frequentInDiary", dates }] : [];
  const reached = medicineUse(diary.intakes, today).filter(({ level }) => level === "reached");
  return [...found, ...reached.map((use): FollowUp => ({ code: "medicineLimit", use }))];
}

export function followUpsOf(answers: Answers, recent: Recent) {
  const hasLoggedAura = recent.diary.days.some((day) => hasHeadache(day) && day.aura);
  const found = [...fromHistory(answers, hasLoggedAura), ...fromDiary(recent)];
  const groups = groupsOf(recent.episodes).filter((episodes) => needsFollowUp(episodes, recent.today));
  if (groups.length > 0) found.push({ code: "unusualGlucose", groups });
  return found;
}

/** The facts that a note rests on, and how many of them it takes to raise it. */
export function groundsOf(note: FollowUp): { topic: string; facts: string[]; needed: number } {
  const grounds = (facts: string[], needed = 1) => ({ topic: note.code, facts: facts.slice(-MAX_FACTS), needed });
  switch (note.code) {
    case "auraWithContraception":
      return grounds([note.isSurelyCombined ? "combined" : "unsure"]);
    case "noDiagnosis":
      return grounds(["unconfirmed"]);
    case "frequentMigraine":
    case "frequentHeadache":
      return grounds([String(note.daysPerMonth)]);
    case "frequentInDiary":
      return grounds(note.dates, FREQUENT_FROM_DAYS_PER_MONTH);
    case "medicineLimit":
      return { ...grounds(note.use.dates, note.use.limitDays!), topic: `${note.code}_${note.use.group}` };
    case "unusualGlucose": {
      const { low, high } = daysOf(note.groups.flat());
      return grounds([...low.map((date) => `${date} low`), ...high.map((date) => `${date} high`)].sort());
    }
  }
}

/** An acknowledged note comes back once the facts that the patient has not seen would raise it by themselves. */
export function isNew(note: FollowUp, acknowledged: readonly string[]) {
  const { facts, needed } = groundsOf(note);
  return facts.filter((fact) => !acknowledged.includes(fact)).length >= needed;
}
