import { useStoredPatient } from "../../data/patient";
import type { Answers } from "../../data/schema/history";
import { Sheet } from "../parts/shell/Screen";
import { useSheets, useUnsavedGuard } from "../parts/shell/sheets";
import { useHistoryForm } from "./useHistoryForm";

/** An edit keeps no draft: changes that were given up must not come back as if they counted. */
function EditedHistory({ answers }: { answers: Answers }) {
  const { close } = useSheets();
  const { form, content, footer } = useHistoryForm({ step: 0, answers }, { onSubmitted: close });
  useUnsavedGuard(form.formState.isDirty);
  return <Sheet footer={footer}>{content}</Sheet>;
}

export function HistorySheet() {
  const history = useStoredPatient()?.history;
  return history && <EditedHistory answers={history} />;
}
