import * as m from "#messages";
import { useState } from "react";
import { usePatient } from "../data/account/patient";
import { useClock } from "../data/clock";
import { dateRange } from "../data/format/dates";
import { useProgress } from "../data/headache/progress";
import {
  leadingPeriod,
  MIN_ANSWERED_DAYS,
  PERIOD_DAYS,
  type Baseline,
  type Period,
} from "../data/headache/rules/progress";
import { comparedWithBaseline, migraineCount, sinceThen, unknownDays } from "../data/headache/text/counts";
import { withPreventiveChanges } from "../data/history/rules/preventives";
import { withRelief } from "../data/medicine/text/relief";
import { Cell, Disclosure, Facts, Group, Row } from "./parts/controls/Group";
import { EmptyState, Loading } from "./parts/controls/States";
import { EarlierDiaryRow } from "./parts/headache/EarlierDiaryRow";
import { PeriodChart } from "./parts/headache/PeriodChart";
import { MedicineDays } from "./parts/medicine/MedicineDays";
import { PreventiveCaveat } from "./parts/medicine/PreventiveCaveat";
import { Preventives } from "./parts/medicine/Preventives";
import { BackButton } from "./parts/navigation/Screen";
import { TabScreen } from "./parts/navigation/TabScreen";

const FIRST_PERIODS = 5;

function Finding({ period, latest, baseline }: { period: Period; latest: Period; baseline: Baseline }) {
  const dates = dateRange(period.from, period.to);
  return (
    <div className="stack tight">
      <div>
        <p className="detail">{period.length === PERIOD_DAYS ? m.progress_four_weeks({ dateRange: dates }) : dates}</p>
        <h2 className="headline">{migraineCount(period)}</h2>
      </div>
      <p>
        {comparedWithBaseline(period, baseline)} {unknownDays(period)}
      </p>
      <PreventiveCaveat period={period} />
      {latest !== period && latest.answered > 0 && <p>{sinceThen(latest)}</p>}
    </div>
  );
}

function Progress() {
  const [periodCount, setPeriodCount] = useState(FIRST_PERIODS);
  const progress = useProgress(periodCount);
  const [{ history }, { today }] = [usePatient(), useClock()];
  if (!progress) return <Loading />;

  const { baseline, periods, hasEarlier, uses, medicines } = progress;
  const leading = leadingPeriod(periods);
  const isCompared = periods.some(({ comparison }) => comparison);
  return (
    <>
      {leading ? (
        <>
          <Finding period={leading} latest={periods.at(-1)!} baseline={baseline} />
          <Group note={isCompared && m.progress_change_caveat()}>
            <PeriodChart periods={withPreventiveChanges(periods, history, today)} baseline={baseline} />
            {hasEarlier && (
              <Row onClick={() => setPeriodCount(periodCount * 3)}>{m.progress_earlier_periods_button()}</Row>
            )}
          </Group>
        </>
      ) : (
        <>
          <EmptyState title={m.progress_empty_title()}>{m.progress_empty_hint()}</EmptyState>
          {baseline.measuredIn && (
            <Group>
              <PeriodChart periods={[]} baseline={baseline} />
            </Group>
          )}
        </>
      )}
      <Preventives />
      <MedicineDays uses={uses} />
      <Group>
        <Row to="/diary/calendar">{m.progress_calendar_link()}</Row>
        <EarlierDiaryRow />
        {medicines.length > 0 && (
          <Disclosure label={m.progress_medicines_label()}>
            <Facts
              rows={medicines.map(({ name, days, helped }) => [
                name,
                withRelief(m.progress_medicine_days({ days }), helped),
              ])}
            />
          </Disclosure>
        )}
        <Disclosure label={m.progress_counting_label()}>
          <Cell>
            <p>{m.progress_counting_answers()}</p>
            <p>{m.progress_counting_periods({ days: PERIOD_DAYS })}</p>
            <p>{m.progress_counting_comparison({ days: MIN_ANSWERED_DAYS })}</p>
          </Cell>
        </Disclosure>
      </Group>
    </>
  );
}

export const ProgressPage = () => (
  <TabScreen title={m.progress_screen_title()} start={<BackButton to="/home" />}>
    <Progress />
  </TabScreen>
);
