import * as m from "#messages";
import { useDiet } from "../../data/diet/diet";
import { changesToTry } from "../../data/diet/outline/myDiet";
import { changeText } from "../../data/diet/text/change";
import { saveWeek, useChangeToday, type Programme } from "../../data/programme/programme";
import { inOrderOfOffer, weekAmong } from "../../data/programme/rules/weeks";
import { HABITS, pickedHabit } from "../../data/programme/text/habits";
import { toPicked } from "../../data/programme/text/pickedChange";
import { weekThought } from "../../data/programme/text/week";
import type { PickedChange } from "../../data/schema/programme";
import { FirstFew, Group, Row } from "../parts/controls/Group";
import { Lead } from "../parts/controls/Lead";
import { Loading } from "../parts/controls/States";
import { useAttempt } from "../parts/feedback/feedback";

const OFFERED = 3;

type Pick = (change: PickedChange) => void;

/** `text` is for the screen. The sentence in `change` is only stored. */
type Offered = { id: string; text: string; change: PickedChange };

const offer = (change: PickedChange, text: string): Offered => ({ id: change.id, text, change });

function Offer({ title, changes, pick }: { title: string; changes: Offered[]; pick: Pick }) {
  if (changes.length === 0) return null;
  return (
    <Group title={title}>
      <FirstFew items={changes} count={OFFERED} moreLabel={m.week_pick_more_label()}>
        {({ id, text, change }) => (
          <Row key={id} onClick={() => pick(change)}>
            {text}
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
  const offered = (changes: Offered[], turn?: number) =>
    inOrderOfOffer(changes, weeks, turn).filter(({ id }) => id !== last?.id);
  const fromDiet = diet ? changesToTry(diet).map(({ change }) => offer(toPicked(change), changeText(change))) : [];
  const habits = HABITS.map((habit) => offer(pickedHabit(habit), habit.sentence()));
  return (
    <>
      <Lead above={m.week_pick_above_title()} title={m.week_pick_title()}>
        <p>{weekThought(week)}</p>
      </Lead>
      {last && !last.withdrawn && (
        <Group title={m.week_pick_same_heading()}>
          <Row onClick={() => pick(last.change)}>{last.sentence}</Row>
        </Group>
      )}
      <Offer title={m.week_pick_diet_heading()} changes={offered(fromDiet)} pick={pick} />
      <Offer title={m.week_pick_lessons_heading()} changes={offered(habits, week - 1)} pick={pick} />
    </>
  );
}
