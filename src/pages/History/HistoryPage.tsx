import * as m from "#messages";
import { diaryDraft } from "../../data/drafts";
import { saveHistoryDraft, useHistoryDraft } from "../../data/history/history";
import type { HistoryDraft } from "../../data/schema/history";
import { AccountActions } from "../parts/account/AccountActions";
import { useToast } from "../parts/feedback/feedback";
import { useDraft } from "../parts/forms/draft";
import { WithDraft } from "../parts/forms/WithDraft";
import { Screen } from "../parts/navigation/Screen";
import { useHistoryForm } from "./useHistoryForm";

/** Finished steps go to the account, for any phone. This holds the step that is being filled in. */
const STEP_DRAFT = diaryDraft("history");

function FirstHistory({ draft }: { draft: HistoryDraft }) {
  const { end } = useDraft();
  const toast = useToast();
  const onSubmitted = () => end().then(() => toast(m.history_saved()));
  const { step, content, footer } = useHistoryForm(draft, { occasion: "first", onStep: saveHistoryDraft, onSubmitted });
  return (
    <Screen title={m.history_page_title()} footer={footer}>
      {content}
      {step === 0 && <AccountActions />}
    </Screen>
  );
}

export function HistoryPage() {
  const draft = useHistoryDraft();
  return (
    draft && (
      <WithDraft store={STEP_DRAFT}>
        <FirstHistory draft={draft} />
      </WithDraft>
    )
  );
}
