import * as m from "#messages";
import { allowExactAlarms, useExactAlarmOffer, usePlannedReminders } from "../../../data/reminders/reminders";
import { useAttempt, useConfirm } from "../feedback/feedback";
import { useTappedReminder } from "./useTappedReminder";

const exactAlarms = () => ({
  question: m.exact_alarms_question(),
  detail: m.exact_alarms_detail(),
  yes: m.continue_on(),
  no: m.exact_alarms_not_now(),
  isHarmless: true,
});

export function PlannedReminders() {
  const confirm = useConfirm();
  const attempt = useAttempt();
  usePlannedReminders();
  useTappedReminder();
  useExactAlarmOffer(async () => {
    if (await confirm(exactAlarms())) await attempt(allowExactAlarms());
  });
  return null;
}
