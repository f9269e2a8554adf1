import * as m from "#messages";
import { useClock } from "../../../data/clock";
import { dayName, formatTime } from "../../../data/format/dates";
import { wordRefusal } from "../../../data/schema/errors";
import { QUESTIONS_PER_DAY } from "../../../data/schema/support";
import { removeRefused, sendAgain, type StoredMessage } from "../../../data/support/support";
import { dateOf } from "../../../data/time/calendar";
import { Button } from "../controls/Button";
import { Problem } from "../controls/States";
import { useAttempt, useToast } from "../feedback/feedback";

function Refusal({ id, reason }: { id: string; reason: string }) {
  const attempt = useAttempt();
  const toast = useToast();
  const remove = () => attempt(removeRefused(id).then((undo) => toast(m.support_message_deleted(), { undo })));
  return (
    <>
      <Problem>{reason}</Problem>
      <div className="side-by-side">
        <Button kind="quiet" onClick={() => attempt(sendAgain(id))}>
          {m.try_again()}
        </Button>
        <Button kind="danger" onClick={remove}>
          {m.support_message_delete()}
        </Button>
      </div>
    </>
  );
}

export function Message({ id, fromSupport, text, sentAt, unsent, isNew }: StoredMessage & { isNew: boolean }) {
  const { zone, today } = useClock();
  const when = m.support_message_time({
    day: dayName(dateOf(Date.parse(sentAt), zone), today),
    time: formatTime(sentAt, zone),
  });
  const waiting = unsent?.refusal === undefined ? m.support_message_waiting() : m.support_message_not_sent();
  return (
    <li className={fromSupport ? "message" : "message own"}>
      <div className="spread">
        <strong>{fromSupport ? m.support_message_from_support() : m.support_message_from_patient()}</strong>
        {isNew && <span className="badge unread">{m.support_message_new()}</span>}
        {unsent ? <span className="badge">{waiting}</span> : <span className="detail">{when}</span>}
      </div>
      <p className="typed" dir="auto">
        {text}
      </p>
      {unsent?.isOverLimit && <p className="detail">{m.support_message_over_limit({ limit: QUESTIONS_PER_DAY })}</p>}
      {unsent?.refusal !== undefined && <Refusal id={id} reason={wordRefusal(unsent)} />}
    </li>
  );
}
