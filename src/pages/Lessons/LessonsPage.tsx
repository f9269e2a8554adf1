import { checkmark, lockClosedOutline } from "ionicons/icons";
import { useClock } from "../../data/clock";
import { useLessons, type ListedLesson } from "../../data/lessons/lessons";
import { LESSONS_NOT_REVIEWED, openingDay } from "../../data/lessons/text/lessons";
import { Disclosure, FirstFew, Group, Row } from "../parts/controls/Group";
import { Icon } from "../parts/controls/Icon";
import { Loading } from "../parts/controls/States";
import { BackButton } from "../parts/navigation/Screen";
import { TabScreen } from "../parts/navigation/TabScreen";
import "./lessons.css";
import { NotFetched } from "./NotFetched";

const SHOWN_AT_FIRST = 5;

function Readable({ title, lessons }: { title: string; lessons: ListedLesson[] }) {
  if (lessons.length === 0) return null;
  return (
    <Group title={title}>
      <FirstFew items={lessons} count={SHOWN_AT_FIRST} moreLabel={`${lessons.length - SHOWN_AT_FIRST} more`}>
        {({ id, order, title, isDone }) => (
          <Row key={id} to={`/home/lessons/${id}`} icon={isDone ? checkmark : undefined}>
            {order}. {title}
          </Row>
        )}
      </FirstFew>
    </Group>
  );
}

function Locked({ lesson }: { lesson: ListedLesson }) {
  const { today } = useClock();
  return (
    <div className="locked-lesson">
      <Icon icon={lockClosedOutline} />
      <span className="row-text">
        <span>
          {lesson.order}. {lesson.title}
        </span>
        <span className="detail">Opens {openingDay(lesson.opensOn, today)}</span>
      </span>
    </div>
  );
}

function Lessons({ lessons }: { lessons: ListedLesson[] }) {
  const inState = (state: ListedLesson["state"]) => lessons.filter((lesson) => lesson.state === state);
  const [soonest, ...later] = inState("locked");
  return (
    <>
      <div className="stack tight">
        <h2 className="headline">
          {inState("done").length} of {lessons.length} done
        </h2>
        <p>Each takes two minutes. {soonest && "A new one opens every day, and none closes again."}</p>
      </div>
      <Readable title="Ready to read" lessons={inState("open")} />
      {soonest && (
        <Group title="Still to come">
          <Locked lesson={soonest} />
          {later.length > 0 && (
            <Disclosure label={`${later.length} more`}>
              {later.map((lesson) => (
                <Locked key={lesson.id} lesson={lesson} />
              ))}
            </Disclosure>
          )}
        </Group>
      )}
      <Readable title="Done" lessons={inState("done")} />
      <p className="detail">{LESSONS_NOT_REVIEWED}</p>
    </>
  );
}

export function LessonsPage() {
  const lessons = useLessons();
  return (
    <TabScreen title="Lessons" start={<BackButton to="/home" />}>
      {!lessons && <Loading />}
      {lessons && (lessons.length > 0 ? <Lessons lessons={lessons} /> : <NotFetched />)}
    </TabScreen>
  );
}
