import type { HeadacheDay } from "../schema/headache";
import type { MigraineTrend, Observed } from "../schema/report";
import { addDays, datesBetween } from "../time/calendar";

export const RECENT_DAYS = 28;
export const MIN_OBSERVED_RECENT_DAYS = 24;

/** A day counts only if the patient entered something for it. Otherwise an abandoned diary would look like a cure. */
export function migraineTrend(
  entries: readonly HeadacheDay[],
  mealDates: readonly string[],
  testStart: string,
  today: string,
): MigraineTrend {
  const observed = new Set([...mealDates, ...entries.map((entry) => entry.date)]);
  const withMigraine = new Set(entries.filter((entry) => entry.intensity !== null).map((entry) => entry.date));

  function observe(from: string, to: string): Observed {
    const dates = datesBetween(from, to);
    return {
      from,
      to,
      migraineDays: dates.filter((date) => withMigraine.has(date)).length,
      observedDays: dates.filter((date) => observed.has(date)).length,
    };
  }

  // A week that would be only today, with nothing entered yet, says nothing.
  const weeks = datesBetween(testStart, today)
    .filter((from, day) => day % 7 === 0 && (from < today || observed.has(today)))
    .map((from) => observe(from, addDays(from, 6) < today ? addDays(from, 6) : today));
  const last28 = observe(addDays(today, 1 - RECENT_DAYS), today);
  const comparable = last28.observedDays >= MIN_OBSERVED_RECENT_DAYS;
  return {
    total: observe(testStart, today),
    weeks,
    last28,
    ratePer30Days: comparable ? (30 * last28.migraineDays) / last28.observedDays : null,
  };
}
