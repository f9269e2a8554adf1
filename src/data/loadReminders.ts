import { lull } from "./store/lull";
import { once } from "./text/words";

/** Short, because a migraine day that is entered at once must silence its reminders before the phone is put away. */
const AFTER_QUIET_MS = 50;

/** Keeps reminders out of the first load. Null if their code cannot be fetched, which must not stop the app. */
export const loadReminders = once(async () => {
  await lull(AFTER_QUIET_MS);
  return import("./reminders").catch(() => null);
});
