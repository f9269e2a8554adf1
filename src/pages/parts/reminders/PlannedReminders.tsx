import { allowExactAlarms, useExactAlarmOffer, usePlannedReminders } from "../../../data/reminders/reminders";
import { useAttempt, useConfirm } from "../feedback/feedback";

const EXACT_ALARMS = {
  question: "Let reminders come on time?",
  detail:
    "Android may hold a reminder back, and a late finger prick wastes a meal's strips. To prevent that, allow “Alarms & reminders” on the next screen.",
  yes: "Continue",
  no: "Not now",
  isHarmless: true,
};

export function PlannedReminders() {
  const confirm = useConfirm();
  const attempt = useAttempt();
  usePlannedReminders();
  useExactAlarmOffer(async () => {
    if (await confirm(EXACT_ALARMS)) await attempt(allowExactAlarms());
  });
  return null;
}
