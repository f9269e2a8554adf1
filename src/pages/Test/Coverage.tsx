import * as m from "#messages";
import { weekdayAndDate } from "../../data/format/dates";
import { useCoverage } from "../../data/glucose/measuring";
import { Group } from "../parts/controls/Group";
import { Loading } from "../parts/controls/States";
import { ImportButton } from "../parts/glucose/ImportButton";
import "./coverage.css";

const HOURS_IN_DAY = 24;

export function Coverage() {
  const days = useCoverage()?.flatMap(({ date, hours }) => (hours === null ? [] : { date, hours }));
  if (!days) return <Loading />;
  const covered = days.filter(({ hours }) => hours > 0).length;
  return (
    <>
      <div className="stack tight">
        <h2 className="headline">
          {covered === 0 ? m.coverage_no_readings() : m.coverage_headline({ covered, days: days.length })}
        </h2>
        <p>{m.coverage_advice()}</p>
      </div>
      <ImportButton />
      <Group title={m.coverage_days_heading()}>
        {days.map(({ date, hours }) => (
          <div key={date} className="coverage">
            <span>{weekdayAndDate(date)}</span>
            <span className="hours" aria-hidden="true">
              <span style={{ width: `${Math.min(100, (100 * hours) / HOURS_IN_DAY)}%` }} />
            </span>
            <span className="detail">{hours === 0 ? m.coverage_no_hours() : m.coverage_hours({ hours })}</span>
          </div>
        ))}
      </Group>
    </>
  );
}
