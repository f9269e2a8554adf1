import { group } from "d3-array";
import { dateRange, fullDate } from "../../format/dates";
import { counted } from "../../format/words";
import { calendarDays, isExact, kindOf, type CalendarDay } from "../../headache/rules/days";
import {
  baselineOf,
  leadingPeriod,
  MIN_ANSWERED_DAYS,
  PERIOD_DAYS,
  periodsOf,
  type Period,
} from "../../headache/rules/progress";
import { DETAIL_LABELS, DURATION_LABELS } from "../../headache/text/headache";
import { weekAmong, weekOf } from "../../programme/rules/weeks";
import { impressionScore } from "../../programme/text/programme";
import { DAY_DETAILS } from "../../schema/headacheVocabulary";
import { PROGRAMME_WEEKS } from "../../schema/programmeVocabulary";
import type { Report } from "../../schema/report";
import { REPORT_DIARY_DAYS } from "../../schema/reportLimits";
import type { ReportDiary } from "../../schema/reportParts";
import { dateOf } from "../../time/calendar";
import { datesOf, lastDays } from "../../time/spans";

const NONE = "–";

const COLUMNS = {
  dates: "",
  answered: "Days answered",
  migraine: "Migraine days",
  headache: "Headache days, all",
  medicine: "Medicine days",
  lost: "Days lost",
  intensity: "Mean intensity",
  change: "Change from the baseline",
};

export type Column = keyof typeof COLUMNS;
export type DayRow = Partial<Record<Column, string>> & { label: string };

/** The row's migraine days less the baseline's. With gaps there may have been more. */
function changeOf(period: Period) {
  const { comparison } = period;
  if (!comparison) return "too few days";
  const { direction, changeDays } = comparison;
  if (direction === "unclear") return "no clear change";
  if (direction === "fewer") return isExact(period) ? `−${-changeDays}` : `−${-changeDays} at best`;
  return isExact(period) ? `+${changeDays}` : `+${changeDays} or more`;
}

function labelOf({ isBeforeAdvice, from, to }: Period, adviceFrom: string) {
  if (isBeforeAdvice) return "Before advice";
  const [first, last] = [weekOf(adviceFrom, from), weekOf(adviceFrom, to)];
  return first === last ? `Week ${first}` : `Weeks ${first} to ${last}`;
}

function rowOf(period: Period, adviceFrom: string): DayRow {
  const { answered, length, meanIntensity } = period;
  const isPatchy = answered < Math.min(length, MIN_ANSWERED_DAYS);
  const cell = (count: number) => (!isPatchy ? String(count) : count > 0 ? `≥ ${count}` : NONE);
  return {
    label: labelOf(period, adviceFrom),
    dates: dateRange(period.from, period.to),
    answered: `${answered} of ${length}`,
    migraine: cell(period.migraine),
    headache: cell(period.headache),
    medicine: cell(period.medicine),
    lost: cell(period.lost),
    intensity: meanIntensity?.toFixed(1) ?? NONE,
    change: changeOf(period),
  };
}

function baselineRow({ history, zone }: Report): DayRow {
  const { migraineDaysPerMonth, headacheDaysPerMonth } = baselineOf(history);
  return {
    label: "Baseline",
    // The date matters: the history can be edited after the test has begun.
    dates: `Recalled ${fullDate(dateOf(Date.parse(history.completedAt), zone))}`,
    answered: "A month",
    migraine: String(migraineDaysPerMonth),
    headache: headacheDaysPerMonth?.toString() ?? NONE,
  };
}

/** Each is an optional mark, so the counts are lower bounds. */
function featuresOf({ days }: ReportDiary) {
  const attacks = days.filter((day) => kindOf(day) === "migraine");
  const marks = [
    ...DAY_DETAILS.filter((detail) => detail !== "dayLost").map(
      (detail) => [DETAIL_LABELS[detail], attacks.filter((day) => day[detail])] as const,
    ),
    [DURATION_LABELS.over12h, attacks.filter(({ duration }) => duration === "over12h")] as const,
  ].flatMap(([label, marked]) => (marked.length > 0 ? `${label.toLowerCase()} ${marked.length}` : []));
  return marks.length > 0 ? [`Marked in ${counted(attacks.length, "migraine day")}: ${marks.join(", ")}.`] : [];
}

function impressionOf({ weeks }: ReportDiary) {
  const { impression, reviewedOn } = weekAmong(weeks, PROGRAMME_WEEKS) ?? {};
  return impression && reviewedOn ? [`Own view on ${fullDate(reviewedOn)}: ${impressionScore(impression)}.`] : [];
}

function byMonth(days: CalendarDay[]) {
  const months = group(days, ({ date }) => date.slice(0, 7));
  return [...months.values()].map((own) => ({ name: fullDate(own[0]!.date).replace(/^\d+ /, ""), days: own }));
}

function fromDiary(report: Report, diary: ReportDiary) {
  const baseline = baselineOf(report.history);
  const held = lastDays(REPORT_DIARY_DAYS, diary.today);
  const periods = periodsOf(diary, diary, baseline, held.from);
  const [first = diary.today] = datesOf([
    ...diary.days,
    ...diary.intakes,
    { date: diary.start < held.from ? held.from : diary.start },
  ]);
  const partial = periods.reduce((sum, { partlyAnswered }) => sum + partlyAnswered, 0);
  const inDoubt = periods.reduce((sum, period) => sum + period.inDoubt, 0);
  const note = [
    `Change is a period's migraine days less the baseline's ${baseline.migraineDaysPerMonth}, which is for a whole month.`,
    `It needs ${PERIOD_DAYS} days, ${MIN_ANSWERED_DAYS} of them answered. An unanswered day is unknown, not free.`,
    partial > 0 && `On ${counted(partial, "day")}, other headaches were not asked about.`,
    "Migraine varies by itself and recall is rough, so a change need not be due to diet.",
    diary.start < held.from && `Days before ${fullDate(held.from)} are not in this report.`,
  ];
  return {
    columns: COLUMNS as Partial<typeof COLUMNS>,
    rows: periods.map((period) => rowOf(period, diary.adviceFrom)),
    remarks: [
      ...(inDoubt > 0
        ? [`A migraine medicine was taken on ${counted(inDoubt, "day")} marked as without migraine.`]
        : []),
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
    columns: { dates: COLUMNS.dates, migraine: COLUMNS.migraine },
    rows: weeks.map(({ from, to, migraineDays }) => ({
      label: "",
      dates: dateRange(from, to),
      migraine: migraineDays > 0 ? `≥ ${migraineDays}` : NONE,
    })),
    remarks: [`${counted(total.migraineDays, "migraine day")} logged from ${dateRange(total.from, total.to)}.`],
    note: "This report does not say which other days were free of migraine, so it gives no rate and no comparison.",
    chart: null,
    months: [],
  };
}

export const headacheOutline = (report: Report) => ({
  heading: "Headache days",
  baseline: baselineRow(report),
  ...(report.diary ? fromDiary(report, report.diary) : fromTotals(report)),
});

export type HeadacheOutline = ReturnType<typeof headacheOutline>;
