import type { Meal } from "./schema/diary";
import { entriesAround } from "./store/assessment";
import { loadFoodContext } from "./store/foodContext";
import { useQuery } from "./store/session";
import { isNoMeal } from "./therapy/diet/plate";
import type { DiaryEntry } from "./therapy/forming";
import { placementOf } from "./therapy/placement";
import { toInstant } from "./time/calendar";

/** What the entry that is being typed would count as. Until it has a food, it is taken for a meal. */
export function usePlacement(atMs: number | null, { type, items }: Pick<Meal, "type" | "items">, ownId = "draft") {
  const near = useQuery(
    async (db) =>
      atMs === null ? null : { entries: await entriesAround(db, atMs, atMs), foods: await loadFoodContext(db) },
    [atMs],
  );
  if (!near || atMs === null) return null;
  return placementOf<DiaryEntry>({ id: ownId, eatenAt: toInstant(atMs), type, items }, near.entries, (entry) =>
    isNoMeal(entry.items, near.foods),
  );
}
