import { saveHistoryDraft, useHistoryDraft } from "../../data/patient";
import type { HistoryDraft } from "../../data/schema/history";
import { AccountActions } from "../parts/account/AccountActions";
import { Screen } from "../parts/shell/Screen";
import { useHistoryForm } from "./useHistoryForm";

function FirstHistory({ draft }: { draft: HistoryDraft }) {
  const { step, content, footer } = useHistoryForm(draft, { onStep: saveHistoryDraft });
  return (
    <Screen title="Your history" footer={footer}>
      {content}
      {step === 0 && <AccountActions />}
    </Screen>
  );
}

export function HistoryPage() {
  const draft = useHistoryDraft();
  return draft && <FirstHistory draft={draft} />;
}
