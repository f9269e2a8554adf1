import { useEffect, useEffectEvent } from "react";
import { usePatient } from "../account/patient";
import { readClock } from "../clock";
import { notifier } from "../device/notifications";
import { lessonsStart, openCount } from "../lessons/rules/lessons";
import { currentDb } from "../store/session";
import { REMINDER_KINDS, type ReminderKind } from "./rules/reminders";

export interface TappedReminder {
  kind: ReminderKind;
  /** Today's lesson, if this phone has it. It is looked up only now, so that no server learns it from a reminder. */
  lessonId?: string;
}

/** Also tells of the tap that started the app. */
export function useReminderTaps(onTap: (tapped: TappedReminder) => void) {
  const start = lessonsStart(usePatient().testStart);
  const tell = useEffectEvent(async (named: unknown) => {
    const kind = REMINDER_KINDS.find((known) => known === named);
    const lesson = await currentDb().lessons.get(openCount(start, readClock().today));
    if (kind) onTap({ kind, lessonId: lesson?.id });
  });
  useEffect(() => notifier.onTap((kind) => void tell(kind)), []);
}
