import { dateRange } from "../../data/format/dates";
import { usePhase } from "../../data/glucose/currentTest";
import { useProgramme, type Programme } from "../../data/programme/programme";
import { changesTried, spanOfWeeks } from "../../data/programme/rules/weeks";
import { howItWent, weekTitle } from "../../data/programme/text/programme";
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
          <p>Keep the changes that suited you. Progress goes on counting your days.</p>
        </Lead>
      );
  }
}

function TriedSoFar({ programme: { weeks, week } }: { programme: Programme }) {
  const tried = changesTried(weeks.filter(({ number }) => number < week));
  if (tried.length === 0) return null;
  return (
    <Group title="What you have tried">
      {tried.map(({ change, weeks }) => (
        <Cell key={change.sentence}>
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
  const title = programme && programme.week <= PROGRAMME_WEEKS ? weekTitle(programme.week) : "Twelve weeks";
  const step = programme?.next.step;
  return (
    <TabScreen title={title} start={<BackButton to="/home" />} scrollKey={step}>
      {programme === undefined && <Loading />}
      {programme === null && (
        <EmptyState title="Weekly changes wait for your report">Until then, eat as you usually do.</EmptyState>
      )}
      {programme && <Step programme={programme} />}
      {programme && (step === "practise" || step === "review" || step === "diary") && (
        <TriedSoFar programme={programme} />
      )}
    </TabScreen>
  );
}
