import { usePatient } from "../account/patient";
import { useClock } from "../clock";
import { usePhase } from "../glucose/currentTest";
import type { Database } from "../store/database";
import { allEntries } from "../store/queries";
import { currentDb } from "../store/session";
import { sharedQuery } from "../store/sharedQuery";
import { useSignal } from "../store/signal";
import { save } from "../store/write";
import { toInstant } from "../time/calendar";
import { lessonFailure, refreshLessons } from "./cache";
import { isOnlyForTest, lessonsStart, opensOn, stateOf } from "./rules/lessons";

export async function loadLessons(db: Database) {
  const [lessons, progress] = await Promise.all([db.lessons.toArray(), allEntries(db, "lessonProgress")]);
  return lessons.map((lesson) => ({ ...lesson, isDone: progress.some(({ id }) => id === lesson.id) }));
}

const useStoredLessons = sharedQuery(loadLessons);

/** In order. Undefined while loading, and empty until this phone has fetched them. */
export function useLessons() {
  const start = lessonsStart(usePatient().testStart);
  const { report } = usePhase();
  const { today } = useClock();
  return useStoredLessons()?.map((lesson) => ({
    ...lesson,
    state: stateOf(lesson.order, lesson.isDone, start, today),
    opensOn: opensOn(lesson.order, start),
    isOvertaken: report !== undefined && isOnlyForTest(lesson.order),
  }));
}

export type ListedLesson = NonNullable<ReturnType<typeof useLessons>>[number];

/** The first that is not done and still applies. It may still be locked. */
export const nextLesson = (lessons: readonly ListedLesson[]) =>
  lessons.find(({ state, isOvertaken }) => state !== "done" && !isOvertaken);

export const useLessonFailure = () => useSignal(lessonFailure);

export { refreshLessons };

export const completeLesson = (id: string) =>
  save(currentDb(), "lessonProgress", id, { completedAt: toInstant(Date.now()) });
