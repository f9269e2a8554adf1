import { MEASURED_DAYS } from "../../schema/headacheVocabulary";
import type { MeasuredBaseline } from "../../schema/reportParts";
import { addDays, daysBetween } from "../../time/calendar";
import type { Span } from "../../time/spans";
import { countDays, type DayCounts, type HeadacheDiary } from "./days";

export const PERIOD_DAYS = 28;
export const MIN_ANSWERED_DAYS = 20;
const MONTH_DAYS = 30;

const inTenths = (days: number) => Math.round(10 * days) / 10;

/** A month before the diary: as the patient recalled it, or a third of twelve weeks in her earlier diary. */
export interface Baseline {
  migraineDaysPerMonth: number;
  /** Migraine days included. Null if that is not known. */
  headacheDaysPerMonth: number | null;
  monthDays: number;
  measuredIn: Span | null;
}

export function baselineOf(
  history: { migraineDaysPerMonth: number; otherHeadacheDaysPerMonth?: number | null },
  measured?: MeasuredBaseline,
): Baseline {
  if (measured) {
    const { from, to, migraineDays, otherHeadacheDays } = measured;
    const perPeriod = (days: number) => inTenths((days * PERIOD_DAYS) / MEASURED_DAYS);
    return {
      migraineDaysPerMonth: perPeriod(migraineDays),
      // A diary without any may not have been for other headaches.
      headacheDaysPerMonth: otherHeadacheDays > 0 ? perPeriod(migraineDays + otherHeadacheDays) : null,
      monthDays: PERIOD_DAYS,
      measuredIn: { from, to },
    };
  }
  const { migraineDaysPerMonth, otherHeadacheDaysPerMonth: other = null } = history;
  return {
    migraineDaysPerMonth,
    headacheDaysPerMonth: other === null ? null : Math.min(31, migraineDaysPerMonth + other),
    monthDays: MONTH_DAYS,
    measuredIn: null,
  };
}

/**
 * The logged migraine days against the baseline's. Neither is scaled, so the patient sees the two numbers that were
 * compared. Null for an unfinished period, and with too few answers: an abandoned diary would read as a cure.
 */
function compare({ migraine, answered, medicineAlone, inDoubt, length }: DayCounts, baseline: Baseline) {
  if (length < PERIOD_DAYS || answered < MIN_ANSWERED_DAYS) return null;
  const before = baseline.migraineDaysPerMonth;
  const changeDays = inTenths(migraine - before);
  // A fall must not be an effect of the gaps, of logging only the tablet on a bad day, or of a month being longer.
  const worstCase = ((migraine + medicineAlone + inDoubt) * PERIOD_DAYS) / (answered + medicineAlone);
  const isFewer = worstCase <= Math.min(PERIOD_DAYS, (before * PERIOD_DAYS) / baseline.monthDays) - 1;
  // Recall is rough, and months differ by chance, so it takes two days more to give a direction.
  return { changeDays, direction: isFewer ? "fewer" : changeDays >= 2 ? "more" : "unclear" } as const;
}

export function summarise(diary: HeadacheDiary, span: Span, baseline: Baseline) {
  const counts = countDays(diary, span);
  return { ...counts, comparison: compare(counts, baseline) };
}

export type Summary = ReturnType<typeof summarise>;

function inPeriods(from: string, to: string): Span[] {
  const count = Math.max(0, Math.ceil((daysBetween(from, to) + 1) / PERIOD_DAYS));
  return Array.from({ length: count }, (_, index) => {
    const last = addDays(from, (index + 1) * PERIOD_DAYS - 1);
    return { from: addDays(from, index * PERIOD_DAYS), to: last < to ? last : to };
  });
}

export interface Timeline {
  /** Day 1 of the first test. A later test moves nothing. */
  start: string;
  /** The day of the first report, when advice began. */
  adviceFrom: string | null;
  today: string;
}

/**
 * Oldest first, from `heldFrom` on if the diary holds no earlier days. Periods begin anew with the advice, so that none
 * mixes days before and after it.
 */
export function periodsOf(diary: HeadacheDiary, timeline: Timeline, baseline: Baseline, heldFrom = "") {
  const { start, adviceFrom, today } = timeline;
  // Today is not a gap while it can still be answered.
  const hasToday = [...diary.days, ...diary.intakes].some(({ date }) => date === today);
  const last = hasToday ? today : addDays(today, -1);
  const split = adviceFrom === null || adviceFrom > last ? addDays(last, 1) : adviceFrom < start ? start : adviceFrom;
  const summarised = (spans: Span[], isBeforeAdvice: boolean) =>
    spans
      .filter(({ from }) => from >= heldFrom)
      .map((span) => ({ ...summarise(diary, span, baseline), isBeforeAdvice }));
  return [...summarised(inPeriods(start, addDays(split, -1)), true), ...summarised(inPeriods(split, last), false)];
}

export type Period = ReturnType<typeof periodsOf>[number];

/** The period to lead with: the latest, unless it is still shorter than the one before. */
export function leadingPeriod(periods: readonly Period[]) {
  const [latest, before] = [periods.at(-1), periods.at(-2)];
  return latest && before && latest.length < before.length ? before : latest;
}
