import { calendarOutline } from "ionicons/icons";
import { useClock } from "../../data/clock";
import { saveWeek, useReview, type Programme } from "../../data/programme";
import { PROGRAMME_WEEKS } from "../../data/schema/programmeVocabulary";
import { CHANGE_CAVEAT, comparedWithBaseline, migraineCount, unknownDays } from "../../data/text/headache";
import { IMPRESSION_LABELS, IMPRESSION_QUESTION, reviewedWeeks } from "../../data/text/programme";
import { capitalised } from "../../data/text/words";
import { isExact } from "../../data/therapy/headache/days";
import { weekAmong } from "../../data/therapy/programme/weeks";
import { PeriodChart } from "../parts/headache/PeriodChart";
import { useAttempt } from "../parts/shell/feedback";
import { Button } from "../parts/ui/Button";
import { Choices } from "../parts/ui/Choices";
import { Group, Row } from "../parts/ui/Group";
import { Lead } from "../parts/ui/Lead";
import { Loading } from "../parts/ui/States";
import "./review.css";

export function Review({ programme: { start, weeks }, week }: { programme: Programme; week: number }) {
  const review = useReview(start, week);
  const { today } = useClock();
  const attempt = useAttempt();
  if (!review) return <Loading />;

  const { baseline, periods } = review;
  const period = periods.at(-1)!;
  return (
    <>
      <Lead above={capitalised(reviewedWeeks(week))} title={migraineCount(period)}>
        <p>
          {comparedWithBaseline(period, baseline)} {unknownDays(period)}
        </p>
      </Lead>
      <Group note={periods.some(({ comparison }) => comparison) && CHANGE_CAVEAT}>
        <PeriodChart periods={periods} baseline={baseline} />
        {!isExact(period) && (
          <Row icon={calendarOutline} to="/diary/calendar">
            Fill in days that you remember
          </Row>
        )}
      </Group>
      {week === PROGRAMME_WEEKS && (
        <div className="scale">
          <Choices
            label={IMPRESSION_QUESTION}
            hint="Your own view goes into your doctor's report. You can leave it out."
            options={IMPRESSION_LABELS}
            value={weekAmong(weeks, week)?.impression ?? null}
            onChange={(impression) => attempt(saveWeek(week, { impression }))}
          />
        </div>
      )}
      <Button onClick={() => attempt(saveWeek(week, { reviewedOn: today }))}>Continue</Button>
    </>
  );
}
