import { group } from "d3-array";
import type { History, StoredCourse } from "../../schema/history";
import { addDays } from "../../time/calendar";
import { within, type Span } from "../../time/spans";

export type Course = StoredCourse & { isTaken: boolean };

type Preventives = Pick<History, "preventiveMeds" | "preventiveCourses">;

const withoutSeparators = (text: string) => text.replace(/[\s,;]/g, "");

/** The form of release 0.2.0 takes a name such as "Erenumab 70 mg, monthly" for a list, and stores its pieces. */
function rejoined(names: string[], { name }: StoredCourse) {
  const pieces = names.filter((piece) => name.includes(piece));
  if (withoutSeparators(pieces.join("")) !== withoutSeparators(name)) return names;
  return names.map((one) => (pieces.includes(one) ? name : one));
}

/**
 * Every preventive with what is known of its dates. Earlier releases and programs change the names alone: one that they
 * added has no known start, and one that they took away has no known stop.
 */
export function coursesOf({ preventiveMeds, preventiveCourses = [] }: Preventives): Course[] {
  const taken = [...new Set(preventiveCourses.reduce(rejoined, preventiveMeds))].map(
    (name) => preventiveCourses.findLast((course) => course.name === name && !course.stoppedOn) ?? { name },
  );
  return [...new Set([...preventiveCourses, ...taken])].map((course) => ({
    ...course,
    isTaken: taken.includes(course),
  }));
}

/** The reverse of `coursesOf`. */
export const toPreventives = (courses: Course[]): Preventives => ({
  preventiveMeds: courses.filter(({ isTaken }) => isTaken).map(({ name }) => name),
  preventiveCourses: courses.map(({ name, startedOn = null, startedBy = null, stoppedOn = null }) => ({
    name,
    startedOn,
    startedBy,
    stoppedOn,
  })),
});

/** `name` is missing from a stop, and `earlierName` from a start. A new dose, or a switch, has both. */
export interface PreventiveChange {
  date: string;
  name?: string;
  earlierName?: string;
}

/** Those whose date is known, oldest first. */
function changesOf({ preventiveCourses: courses = [] }: Preventives): PreventiveChange[] {
  const stops = courses.flatMap(({ name, stoppedOn: date }) => (date ? { date, earlierName: name } : []));
  const starts = courses.flatMap(({ name, startedOn: date }) => (date ? { date, name } : []));
  const all: PreventiveChange[] = [...stops, ...starts].sort((a, b) => a.date.localeCompare(b.date));
  return [...group(all, ({ date }) => date).values()].flatMap((ofDay) => {
    const [stop, start] = ofDay;
    const isReplacement = ofDay.length === 2 && stop!.earlierName && start!.name && stop!.earlierName !== start!.name;
    return isReplacement ? { ...stop!, ...start! } : ofDay;
  });
}

export type WithPreventives<Period> = Period & { preventiveChanges: PreventiveChange[] };

/** Puts each change beside its period. Today's goes with a last period that has not yet taken today in. */
export const withPreventiveChanges = <Period extends Span>(
  periods: readonly Period[],
  history: Preventives,
  today: string,
) =>
  periods.map((period, index): WithPreventives<Period> => {
    const isRunning = index === periods.length - 1 && addDays(period.to, 1) === today;
    const span = { from: period.from, to: isRunning ? today : period.to };
    return { ...period, preventiveChanges: within(changesOf(history), span) };
  });

export const hasPreventiveChanged = (history: Preventives, span: Span) => within(changesOf(history), span).length > 0;
