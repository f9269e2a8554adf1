import * as m from "#messages";
import { dayAndMonth } from "../../data/format/dates";
import { leaveWeekOpen, markFree, useOpenWeek } from "../../data/headache/days";
import { Button } from "../parts/controls/Button";
import { Cell, Group } from "../parts/controls/Group";
import { useAttempt, useToast } from "../parts/feedback/feedback";

export function WeekQuestion() {
  const week = useOpenWeek();
  const attempt = useAttempt();
  const toast = useToast();
  if (!week) return null;

  const { from, to, dates } = week;
  const count = dates.length;
  const sayYes = async () => toast(m.week_question_marked_free({ count }), { undo: await markFree(dates) });
  const sayNo = async () => toast(m.week_question_left_open(), { undo: await leaveWeekOpen(week) });
  return (
    <Group>
      <Cell>
        <div>
          <p>{count === 7 ? m.week_question_whole_week() : m.week_question_other_days()}</p>
          <p className="detail">{m.week_question_open_days({ count, from: dayAndMonth(from), to: dayAndMonth(to) })}</p>
        </div>
        <div className="side-by-side">
          <Button kind="secondary" onClick={() => attempt(sayYes())}>
            {m.week_question_yes()}
          </Button>
          <Button kind="secondary" onClick={() => attempt(sayNo())}>
            {m.week_question_no()}
          </Button>
        </div>
      </Cell>
    </Group>
  );
}
