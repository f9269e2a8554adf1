import { notificationsOutline } from "ionicons/icons";
import { REMINDER_LIMIT, useReminderPermission } from "../../data/reminders";
import { REMINDER_LIMITS } from "../../data/text/reminders";
import { List, Row } from "../parts/ui/Group";

export function RemindersRow() {
  if (useReminderPermission() === "denied") return null;
  return (
    <List note={REMINDER_LIMIT === "onlyWhileOpen" && REMINDER_LIMITS.onlyWhileOpen}>
      <Row icon={notificationsOutline} to="/settings/reminders">
        Reminders
      </Row>
    </List>
  );
}
