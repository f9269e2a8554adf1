import { chatbubbleOutline } from "ionicons/icons";
import { useEffect } from "react";
import { refreshServerInfo, useServerInfo } from "../../../data/account";
import { useHasThread, useUnreadReplyCount } from "../../../data/support";
import { counted } from "../../../data/text/words";
import { List, Row } from "../ui/Group";

const linkTo = (address: string) => <a href={`mailto:${address}`}>{address}</a>;

export function SupportAddress() {
  const address = useServerInfo()?.supportEmail;
  return address && <p>Questions? Write to {linkTo(address)}.</p>;
}

/** Leads to the thread, or gives the address alone where nobody could answer one. */
export function SupportEntry(way: { to: string } | { onClick: () => void }) {
  const { takesMessages, supportEmail } = useServerInfo() ?? {};
  const hasThread = useHasThread();
  const unreadCount = useUnreadReplyCount();
  useEffect(() => void refreshServerInfo(), []);
  if (!takesMessages && !hasThread) return <SupportAddress />;
  return (
    <List note={supportEmail && <>Or write to {linkTo(supportEmail)}.</>}>
      <Row icon={chatbubbleOutline} {...way}>
        <span className="spread">
          <span>Support</span>
          {unreadCount > 0 && <span className="badge unread">{counted(unreadCount, "new reply", "new replies")}</span>}
        </span>
      </Row>
    </List>
  );
}
