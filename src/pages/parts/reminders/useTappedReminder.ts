import { NavContext } from "@ionic/react";
import { useContext } from "react";
import { useReminderTaps, type TappedReminder } from "../../../data/reminders/taps";
import { useOpenSheet } from "../sheets/sheets";

function pathOf({ kind, lessonId }: TappedReminder) {
  if (kind === "lesson") return lessonId ? `/home/lessons/${lessonId}` : "/home/lessons";
  return kind === "checkIn" ? "/home/week" : "/home";
}

/** Opens what a tapped reminder asks for. A form that is half filled in stays in front. */
export function useTappedReminder() {
  const { changeTab } = useContext(NavContext);
  const open = useOpenSheet();
  useReminderTaps((tapped) => {
    const path = pathOf(tapped);
    if (location.pathname !== path) changeTab("home", path);
    if (tapped.kind === "fingerPrick") open({ sheet: "reading" }, { unlessEditing: true });
  });
}
