import * as m from "#messages";
import type { CSSProperties } from "react";
import { dateRange } from "../../../data/format/dates";
import { DAY_KINDS } from "../../../data/headache/rules/days";
import { PERIOD_DAYS, type Baseline, type Period } from "../../../data/headache/rules/progress";
import { baselineCounts, periodCounts } from "../../../data/headache/text/counts";
import type { WithPreventives } from "../../../data/history/rules/preventives";
import { preventiveChangeText } from "../../../data/history/text/preventives";
import { Cell } from "../controls/Group";
import { DayMark, MarkLegend } from "./DayMark";
import "./periodChart.css";

const share = (daysPerMonth: number) => `${(100 * Math.min(daysPerMonth, PERIOD_DAYS)) / PERIOD_DAYS}%`;

const marks = (kind: Parameters<typeof DayMark>[0]["kind"], count: number) =>
  Array.from({ length: count }, (_, index) => <DayMark key={`${kind}${index}`} kind={kind} />);

/** One mark a day, sorted by kind, so that a short or patchy period shows as what it is. */
function PeriodRow({ period }: { period: WithPreventives<Period> }) {
  return (
    <li>
      <span className="spread">
        <strong>{dateRange(period.from, period.to)}</strong>
        {period.isBeforeAdvice && <span className="detail">{m.progress_chart_before_advice()}</span>}
      </span>
      <span className="day-tally" data-compared={period.comparison !== null}>
        {DAY_KINDS.flatMap((kind) => marks(kind, period[kind]))}
      </span>
      {period.medicine > 0 && <span className="day-tally">{marks("medicine", period.medicine)}</span>}
      <span className="detail">{periodCounts(period)}</span>
      {period.preventiveChanges.map(preventiveChangeText).map((text) => (
        <span key={text} className="preventive-change">
          {text}
        </span>
      ))}
    </li>
  );
}

export function PeriodChart({ periods, baseline }: { periods: WithPreventives<Period>[]; baseline: Baseline }) {
  const { migraineDaysPerMonth, headacheDaysPerMonth, measuredIn } = baseline;
  return (
    <Cell>
      <ol className="period-chart" style={{ "--baseline": share(migraineDaysPerMonth) } as CSSProperties}>
        <li>
          <strong>{measuredIn ? m.progress_chart_measured_heading() : m.progress_chart_recalled_heading()}</strong>
          <span className="recalled" aria-hidden="true">
            <span style={{ width: share(headacheDaysPerMonth ?? migraineDaysPerMonth) }} />
          </span>
          <span className="detail">{baselineCounts(baseline)}</span>
        </li>
        {periods.map((period) => (
          <PeriodRow key={period.from} period={period} />
        ))}
      </ol>
      <MarkLegend>
        <li>
          <span className="baseline-key" />{" "}
          {measuredIn ? m.progress_chart_measured_key() : m.progress_chart_recalled_key()}
        </li>
      </MarkLegend>
    </Cell>
  );
}
