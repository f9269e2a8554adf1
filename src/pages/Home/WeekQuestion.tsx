import { dayAndMonth } from "../../data/format/dates";
import { counted, plural } from "../../data/format/words";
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
  const days = counted(dates.length, "day");
  const sayYes = async () => toast(`${days} marked free of headache.`, { undo: await markFree(dates) });
  const sayNo = async () =>
    toast("They stay unknown. The Diary's calendar can fill them in.", { undo: await leaveWeekOpen(week) });
  return (
    <Group>
      <Cell>
        <div>
          <p>{dates.length === 7 ? "Was last week free of headache?" : "Were the other days free of headache?"}</p>
          <p className="detail">
            {days} from {dayAndMonth(from)} to {dayAndMonth(to)} {plural(dates.length, "has", "have")} no answer.
          </p>
        </div>
        <div className="side-by-side">
          <Button kind="secondary" onClick={() => attempt(sayYes())}>
            Yes, all free
          </Button>
          <Button kind="secondary" onClick={() => attempt(sayNo())}>
            No, or not sure
          </Button>
        </div>
      </Cell>
    </Group>
  );
}
