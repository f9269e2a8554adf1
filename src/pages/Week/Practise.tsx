import { nutritionOutline, schoolOutline, swapHorizontalOutline } from "ionicons/icons";
import { useState } from "react";
import { useDiet } from "../../data/diet/diet";
import { weekdayAndDate } from "../../data/format/dates";
import { useChangeToday, type Programme } from "../../data/programme/programme";
import { spanOfWeeks } from "../../data/programme/rules/weeks";
import { HABITS } from "../../data/programme/text/habits";
import { WHY_PICK_ANOTHER } from "../../data/programme/text/programme";
import type { PickedChange } from "../../data/schema/programme";
import { List, Row } from "../parts/controls/Group";
import { Lead } from "../parts/controls/Lead";
import { Loading, Notice } from "../parts/controls/States";
import { PickChange } from "./PickChange";

export function Practise({ programme, change }: { programme: Programme; change: PickedChange }) {
  const today = useChangeToday(change);
  const advice = useDiet()
    ?.lists.flatMap(({ items }) => items)
    .find(({ id }) => id === today?.id);
  const [isPicking, setPicking] = useState(false);
  if (!today) return <Loading />;
  if (isPicking || today.withdrawn) {
    return (
      <>
        {today.withdrawn && <Notice>{WHY_PICK_ANOTHER[today.withdrawn]}</Notice>}
        <PickChange programme={programme} onPicked={() => setPicking(false)} />
      </>
    );
  }

  const habit = HABITS.find(({ id }) => id === change.id);
  const nextWeek = spanOfWeeks(programme.start, programme.week + 1);
  return (
    <>
      <Lead above="Your change for this week" title={today.sentence}>
        <p>
          Do it as often as suits you. It is fine to skip it on a migraine day. On {weekdayAndDate(nextWeek.from)} you
          can say how it went.
        </p>
      </Lead>
      <List>
        {advice && (
          <Row icon={nutritionOutline} to={`/home/diet/${advice.slug}`}>
            The meals behind it
          </Row>
        )}
        {habit && (
          <Row icon={schoolOutline} to={`/home/lessons/${habit.lessonId}`}>
            The lesson behind it
          </Row>
        )}
        <Row icon={swapHorizontalOutline} onClick={() => setPicking(true)}>
          Pick another change
        </Row>
      </List>
    </>
  );
}
