import { currentDb } from "./store/session";
import { createStoredSignal } from "./store/signal";

/** The state of a half-filled form, part by part. */
export type DraftParts = Record<string, unknown>;

/** Where one draft waits for the next start. Drafts never leave the phone. */
export interface DraftStore {
  read: () => Promise<DraftParts | null>;
  /** Null removes the draft. */
  write: (parts: DraftParts | null) => Promise<unknown>;
}

/** In the patient's database, so it is wiped with their diary and no other patient gets it. */
export const diaryDraft = (key: string): DraftStore => ({
  read: async () => ((await currentDb().drafts.get(key)) as DraftParts | undefined) ?? null,
  write: async (parts) => (parts ? currentDb().drafts.put(parts, key) : currentDb().drafts.delete(key)),
});

const beforeSignIn = createStoredSignal<DraftParts>("welcome");

/** Welcome has no database yet. */
export const welcomeDraft: DraftStore = {
  read: () => Promise.resolve(beforeSignIn.get()),
  write: (parts) => Promise.resolve(parts).then(beforeSignIn.set),
};
