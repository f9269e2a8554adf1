import { weekdayAndDate } from "../../data/format/dates";
import { counted } from "../../data/format/words";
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
          {covered === 0 ? "No readings yet" : `Readings on ${covered} of ${counted(days.length, "day")}`}
        </h2>
        <p>
          A day fills in when you import it. If one stays short, keep your phone nearer the sensor, or scan it more
          often.
        </p>
      </div>
      <ImportButton />
      <Group title="Day by day">
        {days.map(({ date, hours }) => (
          <div key={date} className="coverage">
            <span>{weekdayAndDate(date)}</span>
            <span className="hours" aria-hidden="true">
              <span style={{ width: `${Math.min(100, (100 * hours) / HOURS_IN_DAY)}%` }} />
            </span>
            <span className="detail">{hours === 0 ? "None" : counted(hours, "hour")}</span>
          </div>
        ))}
      </Group>
    </>
  );
}
