import { group } from "d3-array";
import type { PickedChange, Week } from "../../schema/programme";
import { PROGRAMME_WEEKS } from "../../schema/programmeVocabulary";
import { addDays, daysBetween } from "../../time/calendar";
import type { Span } from "../../time/spans";

const WEEK_DAYS = 7;
export const WEEKS_IN_A_REVIEW = 4;

/** The start is in week 1, and so is a day before it after travelling west. It counts on past the last week. */
export const weekOf = (start: string, today: string) =>
  Math.max(1, Math.floor(daysBetween(start, today) / WEEK_DAYS) + 1);

export const spanOfWeeks = (start: string, first: number, last = first): Span => ({
  from: addDays(start, (first - 1) * WEEK_DAYS),
  to: addDays(start, last * WEEK_DAYS - 1),
});

export const reviewedWeeks = (last: number) => ({ first: last - WEEKS_IN_A_REVIEW + 1, last });

export const weekAmong = <W extends Week>(weeks: readonly W[], number: number) =>
  weeks.find((week) => week.number === number);

export type WeekStep =
  | { step: "checkIn" | "practise"; week: number; change: PickedChange }
  | { step: "review" | "pick"; week: number }
  | { step: "whatNext" | "diary" };

interface Standing {
  start: string;
  today: string;
  /** Day 1 of the latest test. */
  testStart: string;
  weeks: readonly Week[];
}

/** The one thing to do next. Nothing piles up: only the week just past is asked about, and only the latest review. */
export function weekStep({ start, today, testStart, weeks }: Standing): WeekStep {
  const week = weekOf(start, today);
  const past = weekAmong(weeks, week - 1);
  if (past?.change && !past.kept) return { step: "checkIn", week: past.number, change: past.change };

  const weeksDone = Math.min(week - 1, PROGRAMME_WEEKS);
  const reviewed = weeksDone - (weeksDone % WEEKS_IN_A_REVIEW);
  // A review that was passed over gives way after a week. The last one waits, as nothing follows it.
  const isDue = reviewed > 0 && reviewed === weeksDone;
  if (isDue && !weekAmong(weeks, reviewed)?.reviewedOn) return { step: "review", week: reviewed };

  if (week <= PROGRAMME_WEEKS) {
    const change = weekAmong(weeks, week)?.change;
    return change ? { step: "practise", week, change } : { step: "pick", week };
  }
  const hasTestedAgain = weekOf(start, testStart) > PROGRAMME_WEEKS - WEEKS_IN_A_REVIEW;
  return { step: hasTestedAgain || weekAmong(weeks, PROGRAMME_WEEKS)?.isDiaryAlone ? "diary" : "whatNext" };
}

/** Each change with the weeks in which it was picked, in the order of their first weeks. */
export function changesTried(weeks: readonly Week[]) {
  const picked = weeks.filter(({ change }) => change).sort((a, b) => a.number - b.number);
  // Up to 0.2.0, two swaps for one meal shared an id.
  const byChange = group(picked, ({ change }) => [change!.id, ...(change!.advice ? [] : change!.foods)].join());
  return Array.from(byChange.values(), (own) => ({ change: own.at(-1)!.change!, weeks: own }));
}

/** A habit is a change that was kept to in any of its weeks, if only on some days. */
export const wasKept = ({ weeks }: { weeks: readonly Week[] }) => weeks.some(({ kept }) => kept && kept !== "none");

/** The changes to offer in a week: those not picked yet come first, and each week begins at another one. */
export function inOrderOfOffer<C extends { id: string }>(changes: readonly C[], weeks: readonly Week[], turn = 0) {
  const isNew = ({ id }: C) => !weeks.some(({ change }) => change?.id === id);
  const fresh = changes.filter(isNew);
  const first = turn % (fresh.length || 1);
  return [...fresh.slice(first), ...fresh.slice(0, first), ...changes.filter((change) => !isNew(change))];
}
