import * as m from "#messages";
import { chevronBack, chevronForward } from "ionicons/icons";
import { useState } from "react";
import { useClock } from "../../data/clock";
import { monthAndYear, weekdayAndDate } from "../../data/format/dates";
import { useCalendar } from "../../data/headache/days";
import { hasHeadache } from "../../data/headache/rules/days";
import { migraineCount, periodCounts } from "../../data/headache/text/counts";
import { dayDetails, dayTitle } from "../../data/headache/text/headache";
import { addDays, monthOf } from "../../data/time/calendar";
import { IconButton } from "../parts/controls/Button";
import { Cell, Group, Paged, Row } from "../parts/controls/Group";
import { Loading } from "../parts/controls/States";
import { DayMark, MarkLegend } from "../parts/headache/DayMark";
import { EarlierDiaryRow } from "../parts/headache/EarlierDiaryRow";
import { BackButton } from "../parts/navigation/Screen";
import { TabScreen } from "../parts/navigation/TabScreen";
import { useOpenSheet } from "../parts/sheets/sheets";
import "./calendar.css";
import { MonthGrid } from "./MonthGrid";

function Month({ month, today }: { month: ReturnType<typeof monthOf>; today: string }) {
  const calendar = useCalendar(month, today);
  const open = useOpenSheet();
  if (!calendar) return <Loading />;

  const { days, counts } = calendar;
  const pick = (date: string) => open({ sheet: "migraine", date });
  const withHeadache = days.flatMap(({ entry }) => (entry && hasHeadache(entry) ? [entry] : []));
  return (
    <>
      <Group note={`${periodCounts(counts)} ${m.calendar_hint()}`}>
        <Cell>
          <strong aria-live="polite">{migraineCount(counts)}</strong>
        </Cell>
        <MonthGrid days={days} today={today} onPick={pick} />
        <Cell>
          <MarkLegend>
            {withHeadache.some(({ period }) => period) && (
              <li>
                <DayMark kind="period" /> {m.headache_detail_period()}
              </li>
            )}
          </MarkLegend>
        </Cell>
      </Group>
      {withHeadache.length > 0 && (
        <Group title={m.calendar_headache_days_heading()}>
          <Paged items={withHeadache}>
            {(entry) => (
              <Row key={entry.date} onClick={() => pick(entry.date)}>
                <span className="detail">{weekdayAndDate(entry.date)}</span>
                <span>{dayTitle(entry)}</span>
                <span className="detail">{dayDetails(entry).join(" · ")}</span>
                <span className="detail typed">{entry.note}</span>
              </Row>
            )}
          </Paged>
        </Group>
      )}
    </>
  );
}

export function CalendarPage() {
  const { today } = useClock();
  const [chosen, setChosen] = useState<string | null>(null);
  const month = monthOf(chosen ?? today);
  return (
    <TabScreen title={m.calendar_screen_title()} start={<BackButton to="/diary" />}>
      <div className="month-picker">
        <IconButton
          icon={chevronBack}
          label={m.calendar_previous_month()}
          data-repeatable
          onClick={() => setChosen(addDays(month.from, -1))}
        />
        <h2>{monthAndYear(month.from)}</h2>
        <IconButton
          icon={chevronForward}
          label={m.calendar_next_month()}
          data-repeatable
          disabled={month.to >= today}
          onClick={() => setChosen(addDays(month.to, 1))}
        />
      </div>
      <Month month={month} today={today} />
      <Group>
        <EarlierDiaryRow />
      </Group>
    </TabScreen>
  );
}
