import * as m from "#messages";
import { chatbubbleOutline } from "ionicons/icons";
import { useEffect } from "react";
import { refreshServerInfo, useServerInfo } from "../../../data/account/account";
import { useHasThread, useUnreadReplyCount } from "../../../data/support/support";
import { List, Row } from "../controls/Group";
import { Sentence } from "../controls/Sentence";

/** With large text an address takes two lines, and parts at its @. */
function linkTo(address: string) {
  const at = address.lastIndexOf("@");
  return (
    <a href={`mailto:${address}`} aria-label={address}>
      {address.slice(0, at)}
      <wbr />
      {address.slice(at)}
    </a>
  );
}

export function SupportAddress() {
  const address = useServerInfo()?.supportEmail;
  return (
    address && (
      <p>
        <Sentence message={m.support_address_alone} values={{ address: linkTo(address) }} />
      </p>
    )
  );
}

/** Leads to the thread, or gives the address alone where nobody could answer one. */
export function SupportEntry(way: { to: string } | { onClick: () => void }) {
  const { takesMessages, supportEmail } = useServerInfo() ?? {};
  const hasThread = useHasThread();
  const unreadCount = useUnreadReplyCount();
  useEffect(() => void refreshServerInfo(), []);
  if (!takesMessages && !hasThread) return <SupportAddress />;
  return (
    <List
      note={supportEmail && <Sentence message={m.support_address_as_well} values={{ address: linkTo(supportEmail) }} />}
    >
      <Row icon={chatbubbleOutline} {...way}>
        <span className="spread">
          <span>{m.support_title()}</span>
          {unreadCount > 0 && <span className="badge unread">{m.support_unread_count({ count: unreadCount })}</span>}
        </span>
      </Row>
    </List>
  );
}
