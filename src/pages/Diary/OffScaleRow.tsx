import { deleteOffScale } from "../../data/measuring";
import type { OffScale } from "../../data/schema/measuring";
import { formatTime } from "../../data/text/dates";
import { OFF_SCALE_LABELS } from "../../data/text/measuring";
import { useAttempt, useToast } from "../parts/shell/feedback";

export function OffScaleRow({ reading: { id, takenAt, zone, side } }: { reading: OffScale & { id: string } }) {
  const attempt = useAttempt();
  const toast = useToast();
  const [time, label] = [formatTime(takenAt, zone), OFF_SCALE_LABELS[side]];
  const remove = () => attempt(deleteOffScale(id).then((undo) => toast("Reading deleted.", { undo })));
  return (
    <div className="with-action">
      <span className="row-text">
        {time} · The meter showed {label}
      </span>
      <button type="button" className="link" aria-label={`Delete ${label} of ${time}`} onClick={remove}>
        Delete
      </button>
    </div>
  );
}
