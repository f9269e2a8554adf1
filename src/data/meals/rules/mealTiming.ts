import type { MealType } from "../../schema/vocabulary";
import { wallClock } from "../../time/calendar";

/** When each main meal is usually eaten, and when it may be by someone who is early or late. */
const MEAL_TIMES = [
  { type: "breakfast", usual: ["04:00", "10:30"], possible: ["04:00", "11:30"] },
  { type: "lunch", usual: ["11:30", "14:30"], possible: ["11:00", "16:00"] },
  { type: "dinner", usual: ["17:30", "21:30"], possible: ["17:00", "24:00"] },
] as const;

const timeOfDay = (atMs: number, zone: string) => wallClock(atMs, zone).slice(11);

interface Hints {
  /** The types of that day's other meals. */
  had?: readonly MealType[];
  /** The type of the earlier meal that is being repeated. */
  repeated?: MealType;
}

/** Between the usual times, a repeated meal is what it was before, and another is the main meal that is still due. */
export function suggestMealType(atMs: number, zone: string, { had = [], repeated }: Hints = {}): MealType {
  const time = timeOfDay(atMs, zone);
  const isWithin = ([from, before]: readonly [string, string]) => time >= from && time < before;
  const due = MEAL_TIMES.find(({ type, possible }) => isWithin(possible) && !had.includes(type));
  return MEAL_TIMES.find(({ usual }) => isWithin(usual))?.type ?? repeated ?? due?.type ?? "snack";
}

/** Whether even someone who is late has had this meal by now. */
export const isOver = (type: MealType, nowMs: number, zone: string) =>
  MEAL_TIMES.some((one) => one.type === type && timeOfDay(nowMs, zone) >= one.possible[1]);

/** Of these main meals, the one whose usual time is now or comes next. */
export function firstToCome(types: readonly MealType[], nowMs: number, zone: string) {
  const wanted = MEAL_TIMES.filter(({ type }) => types.includes(type));
  return (wanted.find(({ usual: [, before] }) => timeOfDay(nowMs, zone) < before) ?? wanted[0])?.type;
}
