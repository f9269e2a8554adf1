import { dequal } from "dequal/lite";
import { recentIntakes } from "../medicine/queries";
import { toEntries, type Database } from "../store/database";
import type { FoodContext } from "./rules/types";

const latestByDb = new WeakMap<Database, FoodContext>();

/** The same object for as long as nothing in it has changed, since what was matched is memoized by that object. */
export async function loadFoodContext(db: Database): Promise<FoodContext> {
  const [history, records, intakes] = await Promise.all([
    db.single("history"),
    db.records("foodCorrection").toArray(),
    recentIntakes(db),
  ]);
  const dated = history?.preventiveCourses?.map(({ name }) => name);
  const listed = [history?.preventiveMeds, dated, history?.acuteMeds, history?.earlierPreventives].flatMap(
    (names) => names ?? [],
  );
  const context = {
    dietType: history?.dietType ?? "omnivore",
    allergies: history?.allergies ?? [],
    medicines: [...new Set([...listed, ...intakes.map(({ name }) => name)])].sort(),
    corrections: toEntries<"foodCorrection">(records.sort((a, b) => a.updatedAt.localeCompare(b.updatedAt))),
  };
  if (!dequal(context, latestByDb.get(db))) latestByDb.set(db, context);
  return latestByDb.get(db)!;
}
