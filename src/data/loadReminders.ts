import { once } from "./text/words";

/** Long enough for the first screen to be drawn and filled. */
const LOAD_AFTER_MS = 1200;

/** Keeps reminders out of the first load. Null if their code cannot be fetched, which must not stop the app. */
export const loadReminders = once(async () => {
  await new Promise((resolve) => setTimeout(resolve, LOAD_AFTER_MS));
  return import("./reminders").catch(() => null);
});
