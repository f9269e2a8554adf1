import { useEffect, useState, type ReactNode } from "react";
import type { DraftStore } from "../../../data/drafts";
import { createDraft, DraftContext, type Draft } from "./draft";

/** Gives a form on a page its draft. A sheet has one already. The form ends it with `useDraft().end()`. */
export function WithDraft({ store, children }: { store: DraftStore; children: ReactNode }) {
  const [draft, setDraft] = useState<Draft>();
  useEffect(() => {
    void store
      .read()
      .catch(() => null)
      .then((restored) => setDraft(createDraft(store, restored)));
  }, [store]);
  return draft && <DraftContext value={draft}>{children}</DraftContext>;
}
