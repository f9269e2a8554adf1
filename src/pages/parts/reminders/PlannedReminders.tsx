import { useEffect, useState } from "react";
import { loadReminders } from "../../../data/reminders/loadReminders";
import { useAttempt, useConfirm } from "../feedback/feedback";

type Reminders = NonNullable<Awaited<ReturnType<typeof loadReminders>>>;

const EXACT_ALARMS = {
  question: "Let reminders come on time?",
  detail:
    "Android may hold a reminder back, and a late finger prick wastes a meal's strips. To prevent that, allow “Alarms & reminders” on the next screen.",
  yes: "Continue",
  no: "Not now",
  isHarmless: true,
};

function Planner({
  reminders: { usePlannedReminders, useExactAlarmOffer, allowExactAlarms },
}: {
  reminders: Reminders;
}) {
  const confirm = useConfirm();
  const attempt = useAttempt();
  usePlannedReminders();
  useExactAlarmOffer(async () => {
    if (await confirm(EXACT_ALARMS)) await attempt(allowExactAlarms());
  });
  return null;
}

export function PlannedReminders() {
  const [reminders, setReminders] = useState<Reminders | null>(null);
  useEffect(() => void loadReminders().then(setReminders), []);
  return reminders && <Planner reminders={reminders} />;
}
