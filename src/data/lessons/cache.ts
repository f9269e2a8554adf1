import { getLocale } from "#language";
import { readClock } from "../device/readClock";
import { AFTER_FIRST_TAP_MS, whenIdle } from "../idle";
import { currentDb, session } from "../store/session";
import { createSignal } from "../store/signal";
import { api } from "../sync/api";
import { keepTrying } from "../sync/retrying";

/** Why the lessons could not be fetched, or null if nothing has gone wrong. */
export const lessonFailure = createSignal<unknown>(null);

/** All lessons at once, so that later ones open offline. Once a day, so that a correction reaches every phone. */
async function fetchLessons() {
  if (!session.get()) return;
  const db = currentDb();
  const { today } = readClock();
  const language = getLocale();
  try {
    const stored = await db.lessons.get(1);
    if (stored?.fetchedOn === today && stored.language === language) return;
    const lessons = await api.lessons();
    await db.transaction("rw", db.lessons, async () => {
      await db.lessons.clear();
      await db.lessons.bulkPut(lessons.map((lesson) => ({ ...lesson, fetchedOn: today, language })));
    });
    lessonFailure.set(null);
  } catch (error) {
    lessonFailure.set(error);
    throw error;
  }
}

let runner: ReturnType<typeof keepTrying> | undefined;

export const refreshLessons = () => (runner ??= keepTrying(fetchLessons)).run();

export function followLessons() {
  session.subscribe(() => void refreshLessons());
  // As with syncing, Home is drawn from what the phone has before the network gets any time.
  void whenIdle(AFTER_FIRST_TAP_MS).then(refreshLessons);
}
