import { counted, plural } from "../../format/words";
import type { HeadacheDay } from "../../schema/headache";
import { DAY_DETAILS, type DayDetail, type Duration } from "../../schema/headacheVocabulary";
import { hasHeadache, isExact, kindOf, type DayCounts, type DayKind } from "../rules/days";
import { MIN_ANSWERED_DAYS, PERIOD_DAYS, type Baseline, type Summary } from "../rules/progress";

export const DAY_KIND_LABELS: Record<DayKind, string> = {
  migraine: "Migraine",
  otherHeadache: "Other headache",
  free: "No headache",
  unknown: "Unknown",
};

export const DURATION_LABELS: Record<Duration, string> = {
  under4h: "Under 4 hours",
  "4to12h": "4 to 12 hours",
  over12h: "Over 12 hours",
};

export const DETAIL_LABELS: Record<DayDetail, string> = {
  aura: "Aura",
  nausea: "Nausea",
  lightAndNoise: "Light and noise hurt",
  period: "Period",
  dayLost: "Lost the day",
};

export function dayTitle(day: HeadacheDay | null) {
  const kind = kindOf(day);
  if (kind === "migraine") return `Migraine day, intensity ${day!.intensity} of 10`;
  return day && kind === "unknown" ? "No migraine" : DAY_KIND_LABELS[kind];
}

export function dayDetails(day: HeadacheDay) {
  if (!hasHeadache(day)) return [];
  const details = DAY_DETAILS.filter((detail) => day[detail]).map((detail) => DETAIL_LABELS[detail]);
  return day.duration ? [DURATION_LABELS[day.duration], ...details] : details;
}

/** A count with gaps is only what was logged, and a span with no answer has no count at all. */
export function migraineCount(counts: DayCounts) {
  const { migraine, answered } = counts;
  if (answered === 0) return "No days answered";
  const days = migraine === 0 ? "No migraine days" : counted(migraine, "migraine day");
  return isExact(counts) ? days : `${days} logged`;
}

export const sinceThen = (counts: DayCounts) =>
  `In the ${counts.length === 1 ? "day" : `${counts.length} days`} since: ${migraineCount(counts).toLowerCase()}.`;

/** What a span's count of migraine days leaves open. */
export function unknownDays({ length, answered, partlyAnswered: partial, medicineAlone, inDoubt }: DayCounts) {
  const blank = length - answered;
  return [
    blank > 0 && `${blank} of ${counted(length, "day")} ${plural(blank, "is", "are")} unknown.`,
    medicineAlone > 0 && `You took medicine on ${counted(medicineAlone, "unknown day")}.`,
    inDoubt > 0 && `You took a migraine medicine on ${counted(inDoubt, "day")} marked as without migraine.`,
    partial > 0 && `${counted(partial, "day")} had no migraine, but other headaches were not asked about.`,
  ]
    .filter(Boolean)
    .join(" ");
}

/** How a period stands against the baseline, or why that cannot be said. Addressed to the patient. */
export function comparedWithBaseline(summary: Summary, { migraineDaysPerMonth: recalled }: Baseline) {
  const { comparison, length, migraine } = summary;
  if (length < PERIOD_DAYS) return `Comparing with the ${recalled} a month that you recalled takes four whole weeks.`;
  if (!comparison)
    return `Comparing with the ${recalled} a month that you recalled takes ${MIN_ANSWERED_DAYS} answered days.`;
  return {
    fewer: `${migraine} is fewer than the ${recalled} a month that you recalled.`,
    more: `${migraine} is more than the ${recalled} a month that you recalled.`,
    unclear: isExact(summary)
      ? `${migraine} is no clear change from the ${recalled} a month that you recalled.`
      : `As there may be more, ${migraine} is no clear change from the ${recalled} a month that you recalled.`,
  }[comparison.direction];
}

/** A period's row of the chart in words. */
export function periodCounts({ migraine, otherHeadache, free, unknown, medicine, lost, length }: DayCounts) {
  const counts = Object.entries({ migraine, "other headache": otherHeadache, "headache-free": free, unknown });
  const named = counts.filter(([, count]) => count > 0).map(([kind, count]) => `${count} ${kind}`);
  return [
    `${counted(length, "day")}: ${named.join(", ")}.`,
    medicine > 0 && `Medicine on ${counted(medicine, "day")}.`,
    lost > 0 && `${counted(lost, "day")} lost.`,
  ]
    .filter(Boolean)
    .join(" ");
}

export function baselineCounts({ migraineDaysPerMonth, headacheDaysPerMonth }: Baseline) {
  const others = (headacheDaysPerMonth ?? 0) - migraineDaysPerMonth;
  return `${counted(migraineDaysPerMonth, "migraine day")} a month${others > 0 ? `, and ${others} with another headache` : ""}.`;
}

export const COUNTING_EXPLAINED = [
  "A day counts only if you answered for it. A meal or a medicine answers nothing.",
  `A period is ${PERIOD_DAYS} days. Periods begin anew with your first report, and a later test does not move them.`,
  `With at least ${MIN_ANSWERED_DAYS} answered days, a whole period is compared with what you recalled. A difference of one day is no clear change, and neither is a fall that unknown days could explain.`,
];
