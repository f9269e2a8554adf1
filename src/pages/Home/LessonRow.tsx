import { schoolOutline } from "ionicons/icons";
import { useClock } from "../../data/clock";
import { nextLesson, useLessons } from "../../data/lessons/lessons";
import { openingDay } from "../../data/lessons/text/lessons";
import { Row } from "../parts/controls/Group";

/** Leads straight into a lesson that waits to be read, and otherwise to the list. */
export function LessonRow() {
  const lessons = useLessons() ?? [];
  const { today } = useClock();
  const next = nextLesson(lessons);
  if (next?.state === "open") {
    return (
      <Row icon={schoolOutline} to={`/home/lessons/${next.id}`}>
        <span>Lesson {next.order}</span>
        <span className="detail">{next.title}</span>
      </Row>
    );
  }
  const withoutNext = lessons.length > 0 ? "Here to read at any time" : "Two minutes a day";
  return (
    <Row icon={schoolOutline} to="/home/lessons">
      <span>Lessons</span>
      <span className="detail">{next ? `The next opens ${openingDay(next.opensOn, today)}` : withoutNext}</span>
    </Row>
  );
}
