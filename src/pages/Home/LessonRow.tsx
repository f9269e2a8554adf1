import * as m from "#messages";
import { schoolOutline } from "ionicons/icons";
import { useClock } from "../../data/clock";
import { weekdayAndDate } from "../../data/format/dates";
import { nextLesson, useLessons } from "../../data/lessons/lessons";
import { addDays } from "../../data/time/calendar";
import { Row } from "../parts/controls/Group";

const whenItOpens = (date: string, today: string) =>
  date === addDays(today, 1) ? m.home_lesson_opens_tomorrow() : m.home_lesson_opens_on({ date: weekdayAndDate(date) });

/** Leads straight into a lesson that waits to be read, and otherwise to the list. */
export function LessonRow() {
  const lessons = useLessons() ?? [];
  const { today } = useClock();
  const next = nextLesson(lessons);
  if (next?.state === "open") {
    return (
      <Row icon={schoolOutline} to={`/home/lessons/${next.id}`}>
        <span>{m.home_lesson_number({ number: next.order })}</span>
        <span className="detail">{next.title}</span>
      </Row>
    );
  }
  const withoutNext = lessons.length > 0 ? m.home_lessons_all_open() : m.home_lessons_teaser();
  return (
    <Row icon={schoolOutline} to="/home/lessons">
      <span>{m.home_link_lessons()}</span>
      <span className="detail">{next ? whenItOpens(next.opensOn, today) : withoutNext}</span>
    </Row>
  );
}
