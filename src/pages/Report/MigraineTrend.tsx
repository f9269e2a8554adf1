import type { Observed, Report } from "../../data/schema/report";
import { dateRange } from "../../data/text/dates";
import { baselineComparison, OBSERVED_EXPLAINED, observedText } from "../../data/text/findings";
import { daysBetween } from "../../data/time/calendar";
import { Cell, Group } from "../parts/ui/Group";

/** One mark a day, as a tally rather than a calendar: migraine days, then other observed days, then unknown ones. */
function Tally({ week: { from, to, migraineDays, observedDays } }: { week: Observed }) {
  const kindOf = (index: number) => (index < migraineDays ? "hurt" : index < observedDays ? "observed" : undefined);
  return (
    <span className="week" aria-hidden="true">
      {Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => (
        <span key={index} className={kindOf(index)} />
      ))}
    </span>
  );
}

export function MigraineTrend({ report }: { report: Report }) {
  const { total, weeks } = report.migraine;
  return (
    <Group title="Migraine trend" note={OBSERVED_EXPLAINED}>
      <Cell>
        <strong className="migraine">Migraine days: {observedText(total)}</strong>
        <p>{baselineComparison(report)}</p>
      </Cell>
      {weeks.map((week) => (
        <div key={week.from} className="with-action">
          <div className="row-text">
            <span>{observedText(week)}</span>
            <span className="detail">{dateRange(week.from, week.to)}</span>
          </div>
          <Tally week={week} />
        </div>
      ))}
    </Group>
  );
}
