import type { MealType } from "../schema/vocabulary";
import { wallClock } from "../time/calendar";

const USUAL_TIMES = [
  { type: "breakfast", from: "04:00", before: "10:30" },
  { type: "lunch", from: "11:30", before: "14:30" },
  { type: "dinner", from: "17:30", before: "21:30" },
] as const;

const timeOfDay = (atMs: number, zone: string) => wallClock(atMs, zone).slice(11);

export function suggestMealType(atMs: number, zone: string): MealType {
  const time = timeOfDay(atMs, zone);
  return USUAL_TIMES.find(({ from, before }) => time >= from && time < before)?.type ?? "snack";
}

/** Of these main meals, the one whose usual time is now or comes next. */
export function firstToCome(types: readonly MealType[], nowMs: number, zone: string) {
  const wanted = USUAL_TIMES.filter(({ type }) => types.includes(type));
  return (wanted.find(({ before }) => timeOfDay(nowMs, zone) < before) ?? wanted[0])?.type;
}
