import { useDiet } from "../../data/diet";
import { saveWeek, useChangeToday, type Programme } from "../../data/programme";
import type { PickedChange } from "../../data/schema/programme";
import { HABITS } from "../../data/text/habits";
import { weekThought } from "../../data/text/programme";
import { inOrderOfOffer, weekAmong } from "../../data/therapy/programme/weeks";
import { useAttempt } from "../parts/shell/feedback";
import { FirstFew, Group, Row } from "../parts/ui/Group";
import { Lead } from "../parts/ui/Lead";
import { Loading } from "../parts/ui/States";

const OFFERED = 3;

type Pick = (change: PickedChange) => void;

function SameAgain({ change, pick }: { change: PickedChange; pick: Pick }) {
  const today = useChangeToday(change);
  if (!today?.isSafe) return null;
  return (
    <Group title="The same as last week">
      <Row onClick={() => pick(change)}>{today.sentence}</Row>
    </Group>
  );
}

function Offer({ title, changes, pick }: { title: string; changes: PickedChange[]; pick: Pick }) {
  if (changes.length === 0) return null;
  return (
    <Group title={title}>
      <FirstFew items={changes} count={OFFERED} moreLabel="More to choose from">
        {(change) => (
          <Row key={change.id} onClick={() => pick(change)}>
            {change.sentence}
          </Row>
        )}
      </FirstFew>
    </Group>
  );
}

export function PickChange({ programme: { week, weeks }, onPicked }: { programme: Programme; onPicked?: () => void }) {
  const diet = useDiet();
  const attempt = useAttempt();
  if (diet === undefined) return <Loading />;

  const pick: Pick = ({ id, sentence, foods }) =>
    void attempt(saveWeek(week, { change: { id, sentence, foods } }).then(onPicked));
  const last = weekAmong(weeks, week - 1)?.change;
  const offered = (changes: PickedChange[], turn?: number) =>
    inOrderOfOffer(changes, weeks, turn).filter(({ sentence }) => sentence !== last?.sentence);
  const habits = HABITS.map((habit) => ({ ...habit, foods: [] }));
  return (
    <>
      <Lead above="This week" title="Pick one change">
        <p>{weekThought(week)}</p>
      </Lead>
      {last && <SameAgain change={last} pick={pick} />}
      <Offer title="From My diet" changes={offered(diet?.changes ?? [])} pick={pick} />
      <Offer title="From the lessons" changes={offered(habits, week - 1)} pick={pick} />
    </>
  );
}
