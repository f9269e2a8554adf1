import { NavContext } from "@ionic/react";
import { useContext } from "react";
import { useReminderTaps, type TappedReminder } from "../../../data/reminders/taps";

function pathOf({ kind, lessonId }: TappedReminder) {
  if (kind === "lesson") return lessonId ? `/home/lessons/${lessonId}` : "/home/lessons";
  return kind === "checkIn" ? "/home/week" : "/home";
}

/** Opens what a tapped reminder asks for. */
export function useTappedReminder() {
  const { changeTab } = useContext(NavContext);
  useReminderTaps((tapped) => {
    const path = pathOf(tapped);
    if (location.pathname !== path) changeTab("home", path);
  });
}
