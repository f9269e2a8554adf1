import * as m from "#messages";
import { dateRange } from "../../data/format/dates";
import { usePhase } from "../../data/glucose/currentTest";
import { useProgramme, type Programme } from "../../data/programme/programme";
import { spanOfWeeks } from "../../data/programme/rules/weeks";
import { weekTitle } from "../../data/programme/text/week";
import { PROGRAMME_WEEKS } from "../../data/schema/programmeVocabulary";
import { Lead } from "../parts/controls/Lead";
import { EmptyState, Loading } from "../parts/controls/States";
import { BackButton } from "../parts/navigation/Screen";
import { TabScreen } from "../parts/navigation/TabScreen";
import { CheckIn } from "./CheckIn";
import { PlanTheWeek } from "./PlanTheWeek";
import { Practise } from "./Practise";
import { Review } from "./Review";
import { TriedSoFar } from "./TriedSoFar";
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
      return <PlanTheWeek programme={programme} />;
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
