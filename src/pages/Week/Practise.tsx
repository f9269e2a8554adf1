import * as m from "#messages";
import { nutritionOutline, schoolOutline, swapHorizontalOutline } from "ionicons/icons";
import { useState } from "react";
import { useDiet } from "../../data/diet/diet";
import { weekdayAndDate } from "../../data/format/dates";
import { useChangeToday, type Programme } from "../../data/programme/programme";
import { spanOfWeeks } from "../../data/programme/rules/weeks";
import { HABITS } from "../../data/programme/text/habits";
import { WHY_PICK_ANOTHER } from "../../data/programme/text/pickAnother";
import { readOf } from "../../data/programme/text/reads";
import { themeOf } from "../../data/programme/text/themes";
import type { PickedChange } from "../../data/schema/programme";
import { Cell, Disclosure, Group, Row } from "../parts/controls/Group";
import { Lead } from "../parts/controls/Lead";
import { Loading, Notice } from "../parts/controls/States";
import { InYourDiet } from "./InYourDiet";
import { PlanTheWeek } from "./PlanTheWeek";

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
        {today.withdrawn && <Notice>{WHY_PICK_ANOTHER[today.withdrawn]()}</Notice>}
        <PlanTheWeek programme={programme} onPickedAgain={() => setPicking(false)} />
      </>
    );
  }

  const habit = HABITS.find(({ id }) => id === change.id);
  const theme = themeOf(programme.week)!;
  const nextWeek = spanOfWeeks(programme.start, programme.week + 1);
  return (
    <>
      <Lead above={m.week_pick_above_title()} title={theme.title()} />
      <Group title={m.week_your_change()} note={m.week_practise_hint({ date: weekdayAndDate(nextWeek.from) })}>
        <Cell>
          <p className="title">{today.sentence}</p>
        </Cell>
        {advice && (
          <Row icon={nutritionOutline} to={`/home/tips/${advice.slug}`}>
            {m.week_practise_meals_link()}
          </Row>
        )}
        {habit && (
          <Row icon={schoolOutline} to={`/home/lessons/${habit.lessonId}`}>
            {m.week_practise_lesson_link()}
          </Row>
        )}
        <Row icon={swapHorizontalOutline} onClick={() => setPicking(true)}>
          {m.week_pick_another()}
        </Row>
      </Group>
      <InYourDiet theme={theme} />
      <Group>
        <Disclosure label={m.theme_read_again()}>
          <Cell>
            {readOf(theme).map((text) => (
              <p key={text}>{text}</p>
            ))}
          </Cell>
        </Disclosure>
      </Group>
    </>
  );
}
