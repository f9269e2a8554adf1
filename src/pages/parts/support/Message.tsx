import { useClock } from "../../../data/clock";
import { dayName, formatTime } from "../../../data/format/dates";
import { QUESTIONS_PER_DAY } from "../../../data/schema/support";
import { removeRefused, sendAgain, type StoredMessage } from "../../../data/support/support";
import { dateOf } from "../../../data/time/calendar";
import { Button } from "../controls/Button";
import { Problem } from "../controls/States";
import { useAttempt, useToast } from "../feedback/feedback";

function Refusal({ id, reason }: { id: string; reason: string }) {
  const attempt = useAttempt();
  const toast = useToast();
  const remove = () => attempt(removeRefused(id).then((undo) => toast("Message deleted.", { undo })));
  return (
    <>
      <Problem>{reason}</Problem>
      <div className="side-by-side">
        <Button kind="quiet" onClick={() => attempt(sendAgain(id))}>
          Try again
        </Button>
        <Button kind="danger" onClick={remove}>
          Delete
        </Button>
      </div>
    </>
  );
}

export function Message({ id, fromSupport, text, sentAt, unsent, isNew }: StoredMessage & { isNew: boolean }) {
  const { zone, today } = useClock();
  const when = `${dayName(dateOf(Date.parse(sentAt), zone), today)}, ${formatTime(sentAt, zone)}`;
  const waiting = unsent?.refusal === undefined ? "Waiting to be sent" : "Not sent";
  return (
    <li className={fromSupport ? "message" : "message own"}>
      <div className="spread">
        <strong>{fromSupport ? "Support" : "You"}</strong>
        {isNew && <span className="badge unread">New</span>}
        {unsent ? <span className="badge">{waiting}</span> : <span className="detail">{when}</span>}
      </div>
      <p className="typed" dir="auto">
        {text}
      </p>
      {unsent?.isOverLimit && (
        <p className="detail">
          Support takes {QUESTIONS_PER_DAY} messages a day. This one is sent by itself once there is room.
        </p>
      )}
      {unsent?.refusal !== undefined && <Refusal id={id} reason={unsent.refusal} />}
    </li>
  );
}
