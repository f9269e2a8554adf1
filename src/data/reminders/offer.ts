import { isOffHomeScreen } from "../device/homeScreen";
import { useQuery } from "../store/session";
import { createStoredSignal, useSignal } from "../store/signal";
import { chooseReminders, turnReminders, useReminderAllowance } from "./reminders";
import { REMINDER_KINDS } from "./rules/reminders";

/** Kept by the browser, whose home screen it is about. */
const wasHomeScreenOffered = createStoredSignal<true>("homeScreenOffered");

/** What is still to be offered, one thing at a time. An iPhone's browser has no reminders, and begins with the second. */
export function useFirstDayOffer() {
  const hasChosen = useQuery(async (db) => (await db.single("reminders")) !== null, []);
  const allowed = useReminderAllowance();
  const wasOffered = useSignal(wasHomeScreenOffered);
  if (hasChosen === undefined || !allowed) return null;
  if (!hasChosen && allowed.permission !== "denied") return "reminders";
  return !wasOffered && isOffHomeScreen() ? "homeScreen" : null;
}

export const declineReminders = () => chooseReminders({});

/** Resolves to whether the phone allowed them. If not, that is an answer too. */
export async function acceptReminders() {
  const isAllowed = await turnReminders(REMINDER_KINDS, true);
  if (!isAllowed) await declineReminders();
  return isAllowed;
}

export const closeHomeScreenOffer = () => wasHomeScreenOffered.set(true);

export { IS_APPLE_BROWSER } from "../device/homeScreen";
