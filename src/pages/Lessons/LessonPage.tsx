import { useParams } from "react-router-dom";
import { useClock } from "../../data/clock";
import { usePhase } from "../../data/glucose/currentTest";
import { completeLesson, nextLesson, useLessons, type ListedLesson } from "../../data/lessons/lessons";
import { waitsForReport } from "../../data/lessons/rules/lessons";
import { LESSONS_NOT_REVIEWED, openingDay, WAIT_FOR_REPORT } from "../../data/lessons/text/lessons";
import { Button } from "../parts/controls/Button";
import { Below, Cell, Disclosure, Group } from "../parts/controls/Group";
import { EmptyState, Loading, Notice } from "../parts/controls/States";
import { useAttempt } from "../parts/feedback/feedback";
import { BackButton } from "../parts/navigation/Screen";
import { TabScreen } from "../parts/navigation/TabScreen";
import "./lessons.css";
import { LessonText } from "./LessonText";
import { NotFetched } from "./NotFetched";
import { Quiz } from "./Quiz";

interface Props {
  lesson: ListedLesson;
  next: ListedLesson | undefined;
}

function Finish({ lesson, next }: Props) {
  const attempt = useAttempt();
  const { today } = useClock();
  const then = next?.state === "locked" ? `Lesson ${next.order} opens ${openingDay(next.opensOn, today)}.` : "";
  return (
    <div className="stack tight">
      {!lesson.isDone && <Button onClick={() => attempt(completeLesson(lesson.id))}>Mark as done</Button>}
      <p role="status" className="centred">
        {lesson.isDone && `This lesson is done. ${then}`}
      </p>
      {lesson.isDone && next?.state === "open" && (
        <Button routerLink={`/home/lessons/${next.id}`} routerDirection="none">
          Next: {next.title}
        </Button>
      )}
      <Button kind="quiet" routerLink="/home/lessons" routerDirection="back">
        All lessons
      </Button>
    </div>
  );
}

function Reader({ lesson, next }: Props) {
  const { report } = usePhase();
  const mustWait = waitsForReport(lesson.order) && !report;
  return (
    <>
      <h2 className="headline">{lesson.title}</h2>
      {mustWait && <Notice>{WAIT_FOR_REPORT}</Notice>}
      {lesson.isOvertaken && <Notice>This lesson is for the days of a test. Yours is finished.</Notice>}
      <LessonText lesson={lesson} />
      <Notice title={mustWait ? "One thing to do once you have your report" : "One thing to do"}>
        <p>{lesson.action}</p>
      </Notice>
      <Below>
        <Quiz questions={lesson.quiz} />
      </Below>
      <Finish lesson={lesson} next={next} />
      <Group note={LESSONS_NOT_REVIEWED}>
        <Disclosure label="Sources">
          <Cell>
            <ul className="bullets detail sources">
              {lesson.sources.map((source) => (
                <li key={source}>{source}</li>
              ))}
            </ul>
          </Cell>
        </Disclosure>
      </Group>
    </>
  );
}

export function LessonPage() {
  const { id } = useParams();
  const lessons = useLessons();
  const { today } = useClock();
  const lesson = lessons?.find((one) => one.id === id);

  function content() {
    if (!lessons) return <Loading />;
    if (lessons.length === 0) return <NotFetched />;
    if (!lesson) return <EmptyState title="There is no such lesson">Go back to see the lessons.</EmptyState>;
    if (lesson.state !== "locked") return <Reader key={id} lesson={lesson} next={nextLesson(lessons)} />;
    return <EmptyState title={lesson.title}>This lesson opens {openingDay(lesson.opensOn, today)}.</EmptyState>;
  }

  return (
    <TabScreen
      title={lesson ? `Lesson ${lesson.order}` : "Lesson"}
      start={<BackButton to="/home/lessons" />}
      scrollKey={id}
    >
      {content()}
    </TabScreen>
  );
}
