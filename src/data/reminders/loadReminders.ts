import { once } from "../format/words";
import { lull } from "../store/lull";

/** Keeps reminders out of the first load. Null if their code cannot be fetched, which must not stop the app. */
export const loadReminders = once(async () => {
  await lull();
  return import("./reminders").catch(() => null);
});
