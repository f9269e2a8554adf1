import { addDays, daysBetween } from "../../time/calendar";
import { countDays, type DayCounts, type HeadacheDiary, type Span } from "./days";

export const PERIOD_DAYS = 28;
export const MIN_ANSWERED_DAYS = 20;
const MONTH_DAYS = 30;
/** Recall is rough, so a smaller difference from it is not given a direction. */
const CLEAR_CHANGE_DAYS = 1;

/** What the patient recalled of a month before the diary. */
export interface Baseline {
  migraineDaysPerMonth: number;
  /** Migraine days included. Null if the history does not say. */
  headacheDaysPerMonth: number | null;
}

export function baselineOf(history: {
  migraineDaysPerMonth: number;
  otherHeadacheDaysPerMonth?: number | null;
}): Baseline {
  const { migraineDaysPerMonth, otherHeadacheDaysPerMonth: other = null } = history;
  return {
    migraineDaysPerMonth,
    headacheDaysPerMonth: other === null ? null : Math.min(31, migraineDaysPerMonth + other),
  };
}

export const perPeriod = (daysPerMonth: number) => Math.min(PERIOD_DAYS, (daysPerMonth * PERIOD_DAYS) / MONTH_DAYS);

/**
 * Skipped days are more often good ones, which makes the rate err upwards. So "fewer" must hold for the rate, and
 * "more" for the plain count: neither a gain nor a loss is then an effect of the gaps.
 */
function directionOf(count: number, rate: number, expected: number) {
  if (rate <= expected - CLEAR_CHANGE_DAYS) return "fewer";
  return count >= expected + CLEAR_CHANGE_DAYS ? "more" : "unclear";
}

/** Null with too few answered days: a diary of attacks alone would read as chronic, and an abandoned one as a cure. */
function compare({ migraine, answered, medicineAlone }: DayCounts, baseline: Baseline) {
  if (answered < MIN_ANSWERED_DAYS) return null;
  // Or a patient who logs only the tablet on a bad day would seem cured.
  const migraineRate = ((migraine + medicineAlone) * PERIOD_DAYS) / (answered + medicineAlone);
  const expected = perPeriod(baseline.migraineDaysPerMonth);
  return {
    /** Migraine days per 28 days. */
    migraineRate,
    /** Against the baseline, in days per 28 days. Negative is fewer. */
    changeDays: migraineRate - expected,
    direction: directionOf(migraine, migraineRate, expected),
  } as const;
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

/** The period to lead with: the latest, unless it is too young to compare and follows a whole one. */
export function leadingPeriod(periods: readonly Period[]) {
  const [latest, before] = [periods.at(-1), periods.at(-2)];
  const isTooYoung = latest && latest.length < PERIOD_DAYS && !latest.comparison;
  return isTooYoung && before?.length === PERIOD_DAYS ? before : latest;
}
