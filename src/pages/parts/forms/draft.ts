import { createContext, useContext, useEffect, useState } from "react";
import type { DraftParts, DraftStore } from "../../../data/drafts";

/** What a form holds, stored from its first change until it is saved or discarded. */
export function createDraft(store: DraftStore, restored: DraftParts | null) {
  let parts = restored ?? {};
  let isChanged = restored !== null;
  let isStored = isChanged;
  let hasEnded = false;

  function write(stored: DraftParts | null) {
    isStored = stored !== null;
    // The form works without its draft. If the phone is full, Save is where the patient hears of it.
    return store.write(stored).catch(() => undefined);
  }

  return {
    isChanged: () => isChanged,
    recall: <T>(name: string, otherwise: T) => (name in parts ? (parts[name] as T) : otherwise),
    /** `changed` says whether the form now differs from how it opened. An untouched form is not worth bringing back. */
    keep(name: string, value: unknown, changed = isChanged) {
      if (hasEnded) return;
      parts = { ...parts, [name]: value };
      if (changed || isStored) void write(changed ? parts : null);
      isChanged = changed;
    },
    /** The system may close the app while another is in front, such as the camera. Even an untouched form then comes back. */
    async whileAway<T>(cleanup: () => Promise<T>) {
      await write(parts);
      try {
        return await cleanup();
      } finally {
        if (!isChanged && !hasEnded) await write(null);
      }
    },
    end: async () => {
      hasEnded = true;
      if (isStored) await write(null);
    },
  };
}

export type Draft = ReturnType<typeof createDraft>;

export const DraftContext = createContext<Draft | null>(null);

export const useDraft = () => useContext(DraftContext)!;

/** State that comes back with the form after a restart, such as its step or the entry as it was when it opened. */
export function useKept<T>(name: string, initial: T) {
  const draft = useDraft();
  const [value, setValue] = useState(() => draft.recall(name, initial));
  useEffect(() => draft.keep(name, value), [draft, name, value]);
  return [value, setValue] as const;
}
