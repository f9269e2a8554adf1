import type { Sample } from "../../schema/vocabulary";
import type { DiaryEntry } from "./forming";
import { assessMeals, isWaitingForReadings } from "./rating";

export interface Measurements {
  wantedIds: ReadonlySet<string>;
  samples: readonly Sample[];
  imported: readonly { fromMs: number; toMs: number }[];
}

/** Of meals that have been formed, those that the wanted entries begin, each with its assessment. */
export const assessFormed = <E extends DiaryEntry>(
  meals: readonly E[],
  { wantedIds, samples, imported }: Measurements,
  nowMs: number,
) =>
  assessMeals(meals, samples, nowMs)
    .filter(({ id }) => wantedIds.has(id))
    .map((meal) => ({ ...meal, isWaiting: isWaitingForReadings(meal, imported) }));
