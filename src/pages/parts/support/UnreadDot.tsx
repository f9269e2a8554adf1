import * as m from "#messages";
import { useUnreadReplyCount } from "../../../data/support/support";
import "./support.css";

/** On the tab that leads to the thread, as a reply would otherwise wait unseen. */
export const UnreadDot = () =>
  useUnreadReplyCount() > 0 && <span className="unread-dot" role="img" aria-label={m.support_unread_dot()} />;
