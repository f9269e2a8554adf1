import type { Outline } from "../../data/report/outline";
import type { Observed } from "../../data/schema/report";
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

export function MigraineTrend({ heading, finding, comparison, weeks, note }: Outline["migraine"]) {
  return (
    <Group title={heading} note={note}>
      <Cell>
        <strong className="migraine">{finding}</strong>
        <p>{comparison}</p>
      </Cell>
      {weeks.map((week) => (
        <div key={week.from} className="with-action">
          <div className="row-text">
            <span>{week.finding}</span>
            <span className="detail">{week.period}</span>
          </div>
          <Tally week={week} />
        </div>
      ))}
    </Group>
  );
}
