import type { ReminderKind } from "../rules/reminders";

/** Anyone may see a locked screen, so these name no illness, measurement or food. */
export const REMINDER_TEXTS: Record<ReminderKind, { title: string; body: string }> = {
  fingerPrick: { title: "Time for your next reading", body: "Take it now, and enter it in the app." },
  lesson: { title: "Today's lesson is ready", body: "It takes two minutes." },
  evening: { title: "How was today?", body: "Add it to your diary." },
};

export const ONLY_WHILE_OPEN = "In a browser, reminders come only while the app is open.";

export const MAY_BE_LATE = "Android can hold a reminder back to save battery, which is too late for a finger prick.";

/** No app may ask again after a refusal. */
export const HOW_TO_ALLOW = {
  android: "To get reminders, open your phone's Settings, then Apps, this app and Notifications, and allow them.",
  ios: "To get reminders, open your phone's Settings, then Notifications and this app, and allow them.",
  web: "To get reminders, allow notifications for this site in your browser's settings. On an iPhone, first add the app to the Home Screen.",
};
