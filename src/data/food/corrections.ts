import type { Meaning } from "../schema/foodCorrection";
import { toEntries } from "../store/database";
import { currentDb } from "../store/session";
import { remove, save } from "../store/write";
import { typedIn } from "./rules/foodName";
import { lexiconOf } from "./rules/lexicons";
import { correctionKey, correctionsIn } from "./rules/ownWords";
import type { TypedName } from "./rules/types";

/** From now on the name stands for `meaning`, in earlier meals too. Null leaves it to the app again. */
export function correctName({ name, language }: TypedName, meaning: Meaning | null) {
  const db = currentDb();
  return db.atomically(async () => {
    const corrections = toEntries<"foodCorrection">(await db.records("foodCorrection").toArray());
    const lexicon = lexiconOf({ language });
    const outdated = correctionsIn(lexicon, corrections).filter(
      (one) => correctionKey(one, lexicon) === correctionKey({ name }, lexicon),
    );
    for (const { id } of outdated) await remove(db, "foodCorrection", id);
    if (meaning)
      await save(db, "foodCorrection", crypto.randomUUID(), {
        name: name.trim(),
        ...typedIn(lexicon.language),
        meaning,
      });
  });
}
