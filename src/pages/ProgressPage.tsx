import * as m from "#messages";
import { useState } from "react";
import { dateRange } from "../data/format/dates";
import { useProgress } from "../data/headache/progress";
import { leadingPeriod, PERIOD_DAYS, type Baseline, type Period } from "../data/headache/rules/progress";
import {
  comparedWithBaseline,
  COUNTING_EXPLAINED,
  migraineCount,
  sinceThen,
  unknownDays,
} from "../data/headache/text/headache";
import { withRelief } from "../data/medicine/text/medicines";
import { Cell, Disclosure, Facts, Group, Row } from "./parts/controls/Group";
import { EmptyState, Loading } from "./parts/controls/States";
import { PeriodChart } from "./parts/headache/PeriodChart";
import { MedicineDays } from "./parts/medicine/MedicineDays";
import { BackButton } from "./parts/navigation/Screen";
import { TabScreen } from "./parts/navigation/TabScreen";

const FIRST_PERIODS = 5;

function Finding({ period, latest, baseline }: { period: Period; latest: Period; baseline: Baseline }) {
  return (
    <div className="stack tight">
      <div>
        <p className="detail">
          {period.length === PERIOD_DAYS && "Four weeks: "}
          {dateRange(period.from, period.to)}
        </p>
        <h2 className="headline">{migraineCount(period)}</h2>
      </div>
      <p>
        {comparedWithBaseline(period, baseline)} {unknownDays(period)}
      </p>
      {latest !== period && latest.answered > 0 && <p>{sinceThen(latest)}</p>}
    </div>
  );
}

function Progress() {
  const [periodCount, setPeriodCount] = useState(FIRST_PERIODS);
  const progress = useProgress(periodCount);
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
            <PeriodChart periods={periods} baseline={baseline} />
            {hasEarlier && <Row onClick={() => setPeriodCount(periodCount * 3)}>Show earlier periods</Row>}
          </Group>
        </>
      ) : (
        <EmptyState title="Nothing to count yet">
          Answer “How is your head?” on Home, on good days too. Your days will add up here.
        </EmptyState>
      )}
      <MedicineDays uses={uses} />
      <Group>
        <Row to="/diary/calendar">Fill in days on the calendar</Row>
        {medicines.length > 0 && (
          <Disclosure label="Your medicines in these periods">
            <Facts
              rows={medicines.map(({ name, days, helped }) => [
                name,
                withRelief(m.progress_medicine_days({ days }), helped),
              ])}
            />
          </Disclosure>
        )}
        <Disclosure label="How days are counted">
          <Cell>
            {COUNTING_EXPLAINED.map((line) => (
              <p key={line}>{line}</p>
            ))}
          </Cell>
        </Disclosure>
      </Group>
    </>
  );
}

export const ProgressPage = () => (
  <TabScreen title="Progress" start={<BackButton to="/home" />}>
    <Progress />
  </TabScreen>
);
