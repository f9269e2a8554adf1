import { loadFoodContext } from "../food/context";
import type { Meal } from "../schema/diary";
import { useQuery } from "../store/session";
import { toInstant } from "../time/calendar";
import { entriesAround } from "./evidence";
import type { DiaryEntry } from "./rules/forming";
import { placementOf } from "./rules/placement";
import { isNoMeal } from "./rules/plate";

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
