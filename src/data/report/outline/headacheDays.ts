import * as m from "#messages";
import { group } from "d3-array";
import { dateRange, fullDate, shortMonthAndYear } from "../../format/dates";
import { formatFixed, formatNumber } from "../../format/numbers";
import { calendarDays, isExact, kindOf, type CalendarDay } from "../../headache/rules/days";
import {
  baselineOf,
  leadingPeriod,
  MIN_ANSWERED_DAYS,
  PERIOD_DAYS,
  periodsOf,
  type Period,
} from "../../headache/rules/progress";
import { hasPreventiveChanged, withPreventiveChanges, type WithPreventives } from "../../history/rules/preventives";
import { preventiveChangeText } from "../../history/text/preventives";
import { weekAmong, weekOf } from "../../programme/rules/weeks";
import { impressionScore } from "../../programme/text/outcomes";
import { DAY_DETAILS } from "../../schema/headacheVocabulary";
import { PROGRAMME_WEEKS } from "../../schema/programmeVocabulary";
import type { Report } from "../../schema/report";
import { REPORT_DIARY_DAYS } from "../../schema/reportLimits";
import type { ReportDiary } from "../../schema/reportParts";
import { dateOf } from "../../time/calendar";
import { datesOf, lastDays } from "../../time/spans";

const NONE = "–";
const SYMPTOMS = DAY_DETAILS.filter((detail) => detail !== "dayLost");

const columnHeads = () => ({
  dates: "",
  answered: m.report_days_column_answered(),
  migraine: m.report_days_column_migraine(),
  headache: m.report_days_column_headache(),
  medicine: m.report_days_column_medicine(),
  lost: m.report_days_column_lost(),
  intensity: m.report_days_column_intensity(),
  change: m.report_days_column_change(),
});

export type Column = keyof ReturnType<typeof columnHeads>;
type Cells = Partial<Record<Column, string>>;
export type DayRow = Cells & { label: string; preventiveChanges?: string[] };

/** The row's migraine days less the baseline's. With gaps there may have been more. */
function changeOf(period: Period) {
  const { comparison } = period;
  if (!comparison) return m.report_days_change_too_few();
  const { direction, changeDays } = comparison;
  if (direction === "unclear") return m.report_days_change_unclear();
  if (direction === "fewer")
    return isExact(period)
      ? `−${formatNumber(-changeDays)}`
      : m.report_days_change_fewer_at_best({ days: -changeDays });
  return isExact(period) ? `+${formatNumber(changeDays)}` : m.report_days_change_more_at_least({ days: changeDays });
}

function labelOf({ isBeforeAdvice, from, to }: Period, adviceFrom: string) {
  if (isBeforeAdvice) return m.report_days_row_before_advice();
  const [first, last] = [weekOf(adviceFrom, from), weekOf(adviceFrom, to)];
  return first === last ? m.report_days_row_week({ week: first }) : m.report_days_row_weeks({ first, last });
}

function rowOf(period: WithPreventives<Period>, adviceFrom: string): DayRow {
  const { answered, length, meanIntensity } = period;
  const isPatchy = answered < Math.min(length, MIN_ANSWERED_DAYS);
  const cell = (count: number) => (!isPatchy ? String(count) : count > 0 ? `≥ ${count}` : NONE);
  return {
    label: labelOf(period, adviceFrom),
    dates: dateRange(period.from, period.to),
    answered: m.report_count_of_total({ count: answered, total: length }),
    migraine: cell(period.migraine),
    headache: cell(period.headache),
    medicine: cell(period.medicine),
    lost: cell(period.lost),
    intensity: meanIntensity === null ? NONE : formatFixed(meanIntensity, 1),
    change: changeOf(period),
    preventiveChanges: period.preventiveChanges.map(preventiveChangeText),
  };
}

function baselineRow({ history, diary, zone }: Report): DayRow {
  const { migraineDaysPerMonth, headacheDaysPerMonth, measuredIn } = baselineOf(history, diary?.measuredBaseline);
  const counts = {
    migraine: formatNumber(migraineDaysPerMonth),
    headache: headacheDaysPerMonth === null ? NONE : formatNumber(headacheDaysPerMonth),
  };
  if (measuredIn) {
    const dates = dateRange(measuredIn.from, measuredIn.to);
    return {
      label: m.report_days_row_baseline_measured(),
      dates,
      answered: m.report_days_baseline_measured_length(),
      ...counts,
    };
  }
  return {
    label: m.report_days_row_baseline(),
    // The date matters: the history can be edited after the test has begun.
    dates: m.report_days_baseline_recalled({ date: fullDate(dateOf(Date.parse(history.completedAt), zone)) }),
    answered: m.report_days_baseline_length(),
    ...counts,
  };
}

/** Each is an optional mark, so the counts are lower bounds. Like the table above them, they begin with the test. */
function featuresOf({ days, start }: ReportDiary) {
  const attacks = days.filter((day) => day.date >= start && kindOf(day) === "migraine");
  const marks = attacks.flatMap((day) => [...SYMPTOMS.filter((symptom) => day[symptom]), day.duration]);
  const counts = [...SYMPTOMS, "over12h"].flatMap((symptom) => {
    const days = marks.filter((mark) => mark === symptom).length;
    return days > 0 ? m.report_days_symptom_count({ symptom, days }) : [];
  });
  return counts.length > 0 ? [m.report_days_symptoms({ days: attacks.length, symptomCounts: counts.join(", ") })] : [];
}

function impressionOf({ weeks }: ReportDiary) {
  const { impression, reviewedOn } = weekAmong(weeks, PROGRAMME_WEEKS) ?? {};
  return impression && reviewedOn
    ? [m.report_days_own_view({ date: fullDate(reviewedOn), score: impressionScore(impression) })]
    : [];
}

function byMonth(days: CalendarDay[]) {
  const months = group(days, ({ date }) => date.slice(0, 7));
  return [...months.values()].map((own) => ({ name: shortMonthAndYear(own[0]!.date), days: own }));
}

function fromDiary(report: Report, diary: ReportDiary) {
  const baseline = baselineOf(report.history, diary.measuredBaseline);
  const held = lastDays(REPORT_DIARY_DAYS, diary.today);
  const periods = withPreventiveChanges(periodsOf(diary, diary, baseline, held.from), report.history, diary.today);
  const [first = diary.today] = datesOf([
    ...diary.days,
    ...diary.intakes,
    { date: diary.start < held.from ? held.from : diary.start },
  ]);
  const partial = periods.reduce((sum, { partlyAnswered }) => sum + partlyAnswered, 0);
  const inDoubt = periods.reduce((sum, period) => sum + period.inDoubt, 0);
  const note = [
    (baseline.measuredIn ? m.report_days_note_change_measured : m.report_days_note_change)({
      baselineDays: baseline.migraineDaysPerMonth,
      periodDays: PERIOD_DAYS,
      answeredDays: MIN_ANSWERED_DAYS,
    }),
    partial > 0 && m.report_days_note_partly_answered({ days: partial }),
    baseline.measuredIn ? m.report_days_note_caveat_measured() : m.report_days_note_caveat(),
    diary.days.some(({ importId }) => importId) && !baseline.measuredIn && m.report_days_note_imported(),
    diary.start < held.from && m.report_days_note_begins_later({ date: fullDate(held.from) }),
  ];
  return {
    columns: columnHeads() as Cells,
    rows: periods.map((period) => rowOf(period, diary.adviceFrom)),
    remarks: [
      ...(hasPreventiveChanged(report.history, { from: baseline.measuredIn?.from ?? diary.start, to: diary.today })
        ? [m.preventive_report_caveat()]
        : []),
      ...(inDoubt > 0 ? [m.report_days_medicine_in_doubt({ days: inDoubt })] : []),
      ...impressionOf(diary),
      ...featuresOf(diary),
    ],
    note: note.filter(Boolean).join(" "),
    chart: { baseline, periods, leading: leadingPeriod(periods) },
    months: byMonth(calendarDays(diary, { from: first, to: periods.at(-1)?.to ?? diary.today })),
  };
}

/** A report without a diary took a day with a meal for a day without migraine, so only its migraine days are sound. */
function fromTotals({
  migraine: { total, weeks },
}: Report): Omit<ReturnType<typeof fromDiary>, "chart"> & { chart: null } {
  return {
    columns: { dates: "", migraine: m.report_days_column_migraine() },
    rows: weeks.map(({ from, to, migraineDays }) => ({
      label: "",
      dates: dateRange(from, to),
      migraine: migraineDays > 0 ? `≥ ${migraineDays}` : NONE,
    })),
    remarks: [m.report_days_total_only({ days: total.migraineDays, dateRange: dateRange(total.from, total.to) })],
    note: m.report_days_total_only_note(),
    chart: null,
    months: [],
  };
}

export const headacheOutline = (report: Report) => ({
  heading: m.report_days_heading(),
  baseline: baselineRow(report),
  ...(report.diary ? fromDiary(report, report.diary) : fromTotals(report)),
});

export type HeadacheOutline = ReturnType<typeof headacheOutline>;
