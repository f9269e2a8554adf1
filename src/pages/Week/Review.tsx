import * as m from "#messages";
import { calendarOutline } from "ionicons/icons";
import { usePatient } from "../../data/account/patient";
import { useClock } from "../../data/clock";
import { isExact } from "../../data/headache/rules/days";
import { comparedWithBaseline, migraineCount, unknownDays } from "../../data/headache/text/counts";
import { withPreventiveChanges } from "../../data/history/rules/preventives";
import { saveWeek, useReview, type Programme } from "../../data/programme/programme";
import { reviewedWeeks, weekAmong } from "../../data/programme/rules/weeks";
import { impressionLabels } from "../../data/programme/text/outcomes";
import { PROGRAMME_WEEKS } from "../../data/schema/programmeVocabulary";
import { Button } from "../parts/controls/Button";
import { Choices } from "../parts/controls/Choices";
import { Group, Row } from "../parts/controls/Group";
import { Lead } from "../parts/controls/Lead";
import { Loading } from "../parts/controls/States";
import { useAttempt } from "../parts/feedback/feedback";
import { PeriodChart } from "../parts/headache/PeriodChart";
import { PreventiveCaveat } from "../parts/medicine/PreventiveCaveat";
import "./week.css";
import { WithoutGain } from "./WithoutGain";

export function Review({ programme: { start, weeks }, week }: { programme: Programme; week: number }) {
  const review = useReview(start, week);
  const { today } = useClock();
  const { history } = usePatient();
  const attempt = useAttempt();
  if (!review) return <Loading />;

  const { baseline, periods } = review;
  const period = periods.at(-1)!;
  const hasGain = period.comparison?.direction === "fewer";
  return (
    <>
      <Lead above={m.week_review_above_title(reviewedWeeks(week))} title={migraineCount(period)}>
        <p>
          {comparedWithBaseline(period, baseline)} {unknownDays(period)}
        </p>
        <PreventiveCaveat period={period} />
      </Lead>
      <Group note={periods.some(({ comparison }) => comparison) && m.progress_change_caveat()}>
        <PeriodChart periods={withPreventiveChanges(periods, history, today)} baseline={baseline} />
        {!isExact(period) && (
          <Row icon={calendarOutline} to="/diary/calendar">
            {m.week_review_calendar_link()}
          </Row>
        )}
      </Group>
      {!hasGain && <WithoutGain />}
      {week === PROGRAMME_WEEKS && (
        <div className="scale">
          <Choices
            label={m.week_impression_question()}
            hint={m.week_impression_hint()}
            options={impressionLabels()}
            value={weekAmong(weeks, week)?.impression ?? null}
            onChange={(impression) => attempt(saveWeek(week, { impression }))}
          />
        </div>
      )}
      <Button onClick={() => attempt(saveWeek(week, { reviewedOn: today }))}>
        {hasGain || week === PROGRAMME_WEEKS ? m.continue_on() : m.review_another_change()}
      </Button>
    </>
  );
}
