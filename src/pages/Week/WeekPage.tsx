import * as m from "#messages";
import { dateRange } from "../../data/format/dates";
import { usePhase } from "../../data/glucose/currentTest";
import { useProgramme, type Programme } from "../../data/programme/programme";
import { changesTried, spanOfWeeks } from "../../data/programme/rules/weeks";
import { howItWent } from "../../data/programme/text/outcomes";
import { weekTitle } from "../../data/programme/text/week";
import { PROGRAMME_WEEKS } from "../../data/schema/programmeVocabulary";
import { Cell, Group } from "../parts/controls/Group";
import { Lead } from "../parts/controls/Lead";
import { EmptyState, Loading } from "../parts/controls/States";
import { BackButton } from "../parts/navigation/Screen";
import { TabScreen } from "../parts/navigation/TabScreen";
import { ChangeText } from "./ChangeText";
import { CheckIn } from "./CheckIn";
import { PickChange } from "./PickChange";
import { Practise } from "./Practise";
import { Review } from "./Review";
import { WhatNext } from "./WhatNext";

function Step({ programme }: { programme: Programme }) {
  const { next, start, week } = programme;
  const { from, to } = spanOfWeeks(start, 1, PROGRAMME_WEEKS);
  switch (next.step) {
    case "checkIn":
      return <CheckIn week={next.week} change={next.change} />;
    case "review":
      return <Review programme={programme} week={next.week} />;
    case "pick":
      return <PickChange programme={programme} />;
    case "practise":
      return <Practise programme={programme} change={next.change} />;
    case "whatNext":
      return <WhatNext />;
    case "diary":
      return (
        <Lead above={dateRange(from, to)} title={weekTitle(week)}>
          <p>{m.week_all_done_hint()}</p>
        </Lead>
      );
  }
}

function TriedSoFar({ programme: { weeks, week } }: { programme: Programme }) {
  const tried = changesTried(weeks.filter(({ number }) => number < week));
  if (tried.length === 0) return null;
  return (
    <Group title={m.week_tried_heading()}>
      {tried.map(({ change, weeks }) => (
        <Cell key={weeks[0]!.number}>
          <div>
            <p>
              <ChangeText change={change} />
            </p>
            <p className="detail">{howItWent(weeks)}</p>
          </div>
        </Cell>
      ))}
    </Group>
  );
}

export function WeekPage() {
  const stored = useProgramme();
  // A change would spoil a test of the usual meals.
  const programme = usePhase().report ? stored : null;
  const title = programme && programme.week <= PROGRAMME_WEEKS ? weekTitle(programme.week) : m.week_screen_title();
  const step = programme?.next.step;
  return (
    <TabScreen title={title} start={<BackButton to="/home" />} scrollKey={step}>
      {programme === undefined && <Loading />}
      {programme === null && <EmptyState title={m.week_waiting_title()}>{m.week_waiting_hint()}</EmptyState>}
      {programme && <Step programme={programme} />}
      {programme && (step === "practise" || step === "review" || step === "diary") && (
        <TriedSoFar programme={programme} />
      )}
    </TabScreen>
  );
}
