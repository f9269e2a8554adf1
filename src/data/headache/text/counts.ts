import * as m from "#messages";
import { dateRange } from "../../format/dates";
import { DAY_KINDS, isExact, type DayCounts } from "../rules/days";
import { MIN_ANSWERED_DAYS, PERIOD_DAYS, type Baseline, type Summary } from "../rules/progress";

/** A count with gaps is only what was logged, and a span with no answer has no count at all. */
export function migraineCount(counts: DayCounts) {
  if (counts.answered === 0) return m.progress_no_days_answered();
  const message = isExact(counts) ? m.progress_migraine_days : m.progress_migraine_days_logged;
  return message({ count: counts.migraine });
}

/** For a span with at least one answer. */
export function sinceThen(counts: DayCounts) {
  const message = isExact(counts) ? m.progress_since_then : m.progress_since_then_logged;
  return message({ days: counts.length, count: counts.migraine });
}

/** What a span's count of migraine days leaves open. */
export function unknownDays({ length, answered, partlyAnswered, medicineAlone, inDoubt }: DayCounts) {
  return [
    answered < length && m.progress_unknown_days({ count: length - answered, total: length }),
    medicineAlone > 0 && m.progress_medicine_on_unknown_days({ days: medicineAlone }),
    inDoubt > 0 && m.progress_medicine_in_doubt({ days: inDoubt }),
    partlyAnswered > 0 && m.progress_partly_answered({ days: partlyAnswered }),
  ]
    .filter(Boolean)
    .join(" ");
}

/** How a period stands against the baseline, or why that cannot be said. Addressed to the patient. */
export function comparedWithBaseline(summary: Summary, { migraineDaysPerMonth, measuredIn }: Baseline) {
  const { comparison, length, migraine } = summary;
  const baseline = { baselineDays: migraineDaysPerMonth, source: measuredIn ? "measured" : "recalled" };
  if (length < PERIOD_DAYS) return m.progress_compare_needs_weeks(baseline);
  if (!comparison) return m.progress_compare_needs_answers({ ...baseline, answeredDays: MIN_ANSWERED_DAYS });
  const messages = {
    fewer: m.progress_compare_fewer,
    more: m.progress_compare_more,
    unclear: isExact(summary) ? m.progress_compare_unclear : m.progress_compare_unclear_with_gaps,
  };
  return messages[comparison.direction]({ ...baseline, days: migraine });
}

/** A period's row of the chart in words. */
export function periodCounts(counts: DayCounts) {
  const { medicine, lost, length } = counts;
  const kinds = DAY_KINDS.filter((kind) => counts[kind] > 0);
  const daysByKind = kinds.map((kind) => m.progress_tally_days_of_kind({ kind, days: counts[kind] })).join(", ");
  return [
    m.progress_tally({ days: length, daysByKind }),
    medicine > 0 && m.progress_tally_medicine({ days: medicine }),
    lost > 0 && m.progress_tally_lost({ days: lost }),
  ]
    .filter(Boolean)
    .join(" ");
}

export function baselineCounts({ migraineDaysPerMonth: days, headacheDaysPerMonth, measuredIn }: Baseline) {
  const otherDays = (headacheDaysPerMonth ?? 0) - days;
  if (measuredIn) {
    const measured = { days, otherDays, dateRange: dateRange(measuredIn.from, measuredIn.to) };
    return otherDays > 0 ? m.progress_chart_measured_with_others(measured) : m.progress_chart_measured(measured);
  }
  return otherDays > 0
    ? m.progress_chart_recalled_with_others({ days, otherDays })
    : m.progress_chart_recalled({ days });
}
