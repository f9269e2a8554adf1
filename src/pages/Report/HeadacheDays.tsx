import * as m from "#messages";
import { dateRange } from "../../data/format/dates";
import { hasHeadache, type CalendarDay } from "../../data/headache/rules/days";
import { comparedWithBaseline, migraineCount, unknownDays } from "../../data/headache/text/counts";
import { dayTitle } from "../../data/headache/text/headache";
import type { HeadacheOutline } from "../../data/report/outline/headacheDays";
import { Cell, Disclosure, Facts, Group } from "../parts/controls/Group";
import { DayMark, MarkLegend } from "../parts/headache/DayMark";
import { PeriodChart } from "../parts/headache/PeriodChart";

const hadPeriod = ({ entry }: Pick<CalendarDay, "entry">) => hasHeadache(entry) && entry?.period;

function Calendar({ months }: Pick<HeadacheOutline, "months">) {
  return (
    <Cell>
      {months.map(({ name, days }) => (
        <section key={name} className="stack tight">
          <h3>{name}</h3>
          <ol className="month-strip">
            {days.map(({ date, kind, entry, tookMedicine }) => (
              <li key={date}>
                <span className="detail">{Number(date.slice(8))}</span>
                <span className="visually-hidden">
                  {tookMedicine ? m.report_calendar_day_with_medicine({ day: dayTitle(entry) }) : dayTitle(entry)}
                </span>
                <DayMark kind={kind} />
                {tookMedicine && <DayMark kind="medicine" />}
                {hadPeriod({ entry }) && <DayMark kind="period" />}
              </li>
            ))}
          </ol>
        </section>
      ))}
      <MarkLegend>
        {months.some(({ days }) => days.some(hadPeriod)) && (
          <li>
            <DayMark kind="period" /> {m.headache_detail_period()}
          </li>
        )}
      </MarkLegend>
    </Cell>
  );
}

export function HeadacheDays({ heading, chart, rows, remarks, note, months }: HeadacheOutline) {
  const said = remarks.map((remark) => <p key={remark}>{remark}</p>);
  if (!chart?.leading) {
    return (
      <Group title={heading} note={note}>
        <Cell>{said}</Cell>
        <Disclosure label={m.report_days_by_week_label()}>
          <Facts rows={rows.map(({ dates = "", migraine }) => [dates, migraine])} />
        </Disclosure>
      </Group>
    );
  }
  const { leading, periods, baseline } = chart;
  return (
    <Group title={heading} note={periods.some(({ comparison }) => comparison) && m.progress_change_caveat()}>
      <Cell>
        <div>
          <p className="detail">{dateRange(leading.from, leading.to)}</p>
          <h3 className="title">{migraineCount(leading)}</h3>
        </div>
        <p>
          {comparedWithBaseline(leading, baseline)} {unknownDays(leading)}
        </p>
      </Cell>
      <Disclosure label={m.report_days_by_period_label()}>
        <PeriodChart periods={periods} baseline={baseline} />
        {said.length > 0 && <Cell>{said}</Cell>}
      </Disclosure>
      <Disclosure label={m.report_calendar_heading()}>
        <Calendar months={months} />
      </Disclosure>
    </Group>
  );
}
