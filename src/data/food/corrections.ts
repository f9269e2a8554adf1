import type { Meaning } from "../schema/foodCorrection";
import { toEntries } from "../store/database";
import { currentDb } from "../store/session";
import { remove, save } from "../store/write";
import { correctionKey } from "./rules/identify";

/** From now on the name stands for `meaning`, in earlier meals too. Null leaves it to the app again. */
export function correctName(name: string, meaning: Meaning | null) {
  const db = currentDb();
  return db.atomically(async () => {
    const corrections = toEntries<"foodCorrection">(await db.records("foodCorrection").toArray());
    const outdated = corrections.filter((one) => correctionKey(one.name) === correctionKey(name));
    for (const { id } of outdated) await remove(db, "foodCorrection", id);
    if (meaning) await save(db, "foodCorrection", crypto.randomUUID(), { name: name.trim(), meaning });
  });
}
