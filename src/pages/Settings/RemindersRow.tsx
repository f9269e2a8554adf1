import * as m from "#messages";
import { notificationsOutline } from "ionicons/icons";
import { useReminderAllowance } from "../../data/reminders/reminders";
import { List, Row } from "../parts/controls/Group";

export function RemindersRow() {
  const isDenied = useReminderAllowance()?.permission === "denied";
  return (
    <List>
      <Row icon={notificationsOutline} to="/settings/reminders">
        <span>{m.reminders_title()}</span>
        {isDenied && <span className="detail">{m.reminders_not_allowed_yet()}</span>}
      </Row>
    </List>
  );
}
