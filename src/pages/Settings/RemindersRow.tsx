import { notificationsOutline } from "ionicons/icons";
import { PLATFORM, useReminderAllowance } from "../../data/reminders/reminders";
import { ONLY_WHILE_OPEN } from "../../data/reminders/text/reminders";
import { List, Row } from "../parts/controls/Group";

export function RemindersRow() {
  const isDenied = useReminderAllowance()?.permission === "denied";
  return (
    <List note={PLATFORM === "web" && !isDenied && ONLY_WHILE_OPEN}>
      <Row icon={notificationsOutline} to="/settings/reminders">
        <span>Reminders</span>
        {isDenied && <span className="detail">Not allowed yet. See how to turn them on.</span>}
      </Row>
    </List>
  );
}
