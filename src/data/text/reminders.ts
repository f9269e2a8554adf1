import type { ReminderKind } from "../therapy/reminders";

/** Anyone may see a locked screen, so these name no illness, measurement or food. */
export const REMINDER_TEXTS: Record<ReminderKind, { title: string; body: string }> = {
  fingerPrick: { title: "Time for your next reading", body: "Take it now, and enter it in the app." },
  lesson: { title: "Today's lesson is ready", body: "It takes two minutes." },
  evening: { title: "How was today?", body: "Add it to your diary." },
};

export const REMINDER_LIMITS = {
  onlyWhileOpen: "In a browser, reminders come only while the app is open.",
  mayBeLate: "Android can hold a reminder back to save battery. For a finger prick, go by the time that Home shows.",
};
