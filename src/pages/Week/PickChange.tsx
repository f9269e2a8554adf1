import { useDiet } from "../../data/diet/diet";
import { changesToTry } from "../../data/diet/outline/myDiet";
import { saveWeek, useChangeToday, type Programme } from "../../data/programme/programme";
import { inOrderOfOffer, weekAmong } from "../../data/programme/rules/weeks";
import { HABITS, pickedHabit } from "../../data/programme/text/habits";
import { toPicked } from "../../data/programme/text/pickedChange";
import { weekThought } from "../../data/programme/text/programme";
import type { PickedChange } from "../../data/schema/programme";
import { FirstFew, Group, Row } from "../parts/controls/Group";
import { Lead } from "../parts/controls/Lead";
import { Loading } from "../parts/controls/States";
import { useAttempt } from "../parts/feedback/feedback";

const OFFERED = 3;

type Pick = (change: PickedChange) => void;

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
  const last = useChangeToday(weekAmong(weeks, week - 1)?.change ?? null);
  if (diet === undefined) return <Loading />;

  const pick: Pick = (change) => void attempt(saveWeek(week, { change }).then(onPicked));
  const offered = (changes: PickedChange[], turn?: number) =>
    inOrderOfOffer(changes, weeks, turn).filter(({ id }) => id !== last?.id);
  const fromDiet = diet ? changesToTry(diet).map(({ change }) => toPicked(change)) : [];
  return (
    <>
      <Lead above="This week" title="Pick one change">
        <p>{weekThought(week)}</p>
      </Lead>
      {last && !last.withdrawn && (
        <Group title="The same as last week">
          <Row onClick={() => pick(last.change)}>{last.sentence}</Row>
        </Group>
      )}
      <Offer title="From My diet" changes={offered(fromDiet)} pick={pick} />
      <Offer title="From the lessons" changes={offered(HABITS.map(pickedHabit), week - 1)} pick={pick} />
    </>
  );
}
