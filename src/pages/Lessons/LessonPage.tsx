import * as m from "#messages";
import { useParams } from "react-router-dom";
import { useClock } from "../../data/clock";
import { usePhase } from "../../data/glucose/currentTest";
import { completeLesson, nextLesson, useLessons, type ListedLesson } from "../../data/lessons/lessons";
import { waitsForReport } from "../../data/lessons/rules/lessons";
import { opening } from "../../data/lessons/text/lessons";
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
  const then =
    next?.state === "locked" ? m.lesson_next_opens({ number: next.order, ...opening(next.opensOn, today) }) : "";
  return (
    <div className="stack tight">
      {!lesson.isDone && <Button onClick={() => attempt(completeLesson(lesson.id))}>{m.lesson_mark_done()}</Button>}
      <p role="status" className="centred">
        {lesson.isDone && `${m.lesson_is_done()} ${then}`}
      </p>
      {lesson.isDone && next?.state === "open" && (
        <Button routerLink={`/home/lessons/${next.id}`} routerDirection="none">
          {m.lesson_go_to_next({ title: next.title })}
        </Button>
      )}
      <Button kind="quiet" routerLink="/home/lessons" routerDirection="back">
        {m.lesson_go_to_all()}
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
      {mustWait && <Notice>{m.lesson_wait_for_report()}</Notice>}
      {lesson.isOvertaken && <Notice>{m.lesson_test_finished()}</Notice>}
      <LessonText lesson={lesson} />
      <Notice title={mustWait ? m.lesson_action_after_report() : m.lesson_action()}>
        <p>{lesson.action}</p>
      </Notice>
      <Below>
        <Quiz questions={lesson.quiz} />
      </Below>
      <Finish lesson={lesson} next={next} />
      <Group note={m.lessons_not_reviewed()}>
        <Disclosure label={m.lesson_sources()}>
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
    if (!lesson) return <EmptyState title={m.lesson_missing_title()}>{m.lesson_missing_detail()}</EmptyState>;
    if (lesson.state !== "locked") return <Reader key={id} lesson={lesson} next={nextLesson(lessons)} />;
    return <EmptyState title={lesson.title}>{m.lesson_locked(opening(lesson.opensOn, today))}</EmptyState>;
  }

  return (
    <TabScreen
      title={lesson ? m.lesson_title({ number: lesson.order }) : m.lesson_title_without_number()}
      start={<BackButton to="/home/lessons" />}
      scrollKey={id}
    >
      {content()}
    </TabScreen>
  );
}
