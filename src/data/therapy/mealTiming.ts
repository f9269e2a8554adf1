import type { MealType } from "../schema/vocabulary";
import { MINUTE_MS, wallClock } from "../time/calendar";

/** Half-hourly finger pricks rarely stay inside the 30-minute gap; these leave five minutes to spare. */
const MEASURE_AT_MIN = [20, 45, 70, 95, 120];

export const measuringTimesMs = (eatenAtMs: number) => MEASURE_AT_MIN.map((minute) => eatenAtMs + minute * MINUTE_MS);

export function suggestMealType(atMs: number, zone: string): MealType {
  const time = wallClock(atMs, zone).slice(11);
  if (time >= "04:00" && time < "10:30") return "breakfast";
  if (time >= "11:30" && time < "14:30") return "lunch";
  return time >= "17:30" && time < "21:30" ? "dinner" : "snack";
}
