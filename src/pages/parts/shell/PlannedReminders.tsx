import { useEffect, useState } from "react";
import { loadReminders } from "../../../data/loadReminders";

type Reminders = NonNullable<Awaited<ReturnType<typeof loadReminders>>>;

function Planner({ reminders: { usePlannedReminders } }: { reminders: Reminders }) {
  usePlannedReminders();
  return null;
}

export function PlannedReminders() {
  const [reminders, setReminders] = useState<Reminders | null>(null);
  useEffect(() => void loadReminders().then(setReminders), []);
  return reminders && <Planner reminders={reminders} />;
}
