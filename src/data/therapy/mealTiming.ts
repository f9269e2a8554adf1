import type { MealType } from "../schema/vocabulary";
import { wallClock } from "../time/calendar";

export function suggestMealType(atMs: number, zone: string): MealType {
  const time = wallClock(atMs, zone).slice(11);
  if (time >= "04:00" && time < "10:30") return "breakfast";
  if (time >= "11:30" && time < "14:30") return "lunch";
  return time >= "17:30" && time < "21:30" ? "dinner" : "snack";
}
