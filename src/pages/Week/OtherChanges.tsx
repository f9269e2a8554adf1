import * as m from "#messages";
import { useDiet } from "../../data/diet/diet";
import { changesToTry } from "../../data/diet/outline/myDiet";
import { changeText } from "../../data/diet/text/change";
import type { Programme } from "../../data/programme/programme";
import { inOrderOfOffer } from "../../data/programme/rules/weeks";
import { HABITS, pickedHabit } from "../../data/programme/text/habits";
import { toPicked } from "../../data/programme/text/pickedChange";
import type { PickedChange } from "../../data/schema/programme";
import { FirstFew, Group, Row } from "../parts/controls/Group";
import { Loading } from "../parts/controls/States";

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

export function OtherChanges({
  programme: { week, weeks },
  exceptId,
  pick,
}: {
  programme: Programme;
  exceptId?: string;
  pick: Pick;
}) {
  const diet = useDiet();
  if (diet === undefined) return <Loading />;

  const offered = (changes: Offered[], turn?: number) =>
    inOrderOfOffer(changes, weeks, turn).filter(({ id }) => id !== exceptId);
  const fromDiet = diet ? changesToTry(diet).map(({ change }) => offer(toPicked(change), changeText(change))) : [];
  const habits = HABITS.map((habit) => offer(pickedHabit(habit), habit.sentence()));
  return (
    <>
      <Offer title={m.week_pick_diet_heading()} changes={offered(fromDiet)} pick={pick} />
      <Offer title={m.week_pick_lessons_heading()} changes={offered(habits, week - 1)} pick={pick} />
    </>
  );
}
