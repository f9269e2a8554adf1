import * as m from "#messages";
import { checkmark, lockClosedOutline } from "ionicons/icons";
import { useClock } from "../../data/clock";
import { useLessons, type ListedLesson } from "../../data/lessons/lessons";
import { opening } from "../../data/lessons/text/lessons";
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
      <FirstFew
        items={lessons}
        count={SHOWN_AT_FIRST}
        moreLabel={m.lessons_more({ count: lessons.length - SHOWN_AT_FIRST })}
      >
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
        <span className="detail">{m.lessons_row_opens(opening(lesson.opensOn, today))}</span>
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
        <h2 className="headline">{m.lessons_done_count({ done: inState("done").length, total: lessons.length })}</h2>
        <p>
          {m.lessons_length()} {soonest && m.lessons_open_daily()}
        </p>
      </div>
      <Readable title={m.lessons_group_open()} lessons={inState("open")} />
      {soonest && (
        <Group title={m.lessons_group_locked()}>
          <Locked lesson={soonest} />
          {later.length > 0 && (
            <Disclosure label={m.lessons_more({ count: later.length })}>
              {later.map((lesson) => (
                <Locked key={lesson.id} lesson={lesson} />
              ))}
            </Disclosure>
          )}
        </Group>
      )}
      <Readable title={m.lessons_group_done()} lessons={inState("done")} />
      <p className="detail">{m.lessons_not_reviewed()}</p>
    </>
  );
}

export function LessonsPage() {
  const lessons = useLessons();
  return (
    <TabScreen title={m.lessons_title()} start={<BackButton to="/home" />}>
      {!lessons && <Loading />}
      {lessons && (lessons.length > 0 ? <Lessons lessons={lessons} /> : <NotFetched />)}
    </TabScreen>
  );
}
