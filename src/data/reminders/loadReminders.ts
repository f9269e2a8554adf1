import { memoize } from "../memoize";
import { lull } from "../store/lull";

/** Keeps reminders out of the first load. Null if their code cannot be fetched, which must not stop the app. */
export const loadReminders = memoize<void, [], Promise<typeof import("./reminders") | null>>(async () => {
  await lull();
  return import("./reminders").catch(() => null);
});
