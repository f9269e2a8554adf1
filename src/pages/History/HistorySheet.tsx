import { useStoredPatient } from "../../data/patient";
import type { Answers } from "../../data/schema/history";
import { Sheet } from "../parts/shell/Screen";
import { useSheets } from "../parts/shell/sheets";
import { useHistoryForm } from "./useHistoryForm";

function EditedHistory({ answers, onlyOptional }: { answers: Answers; onlyOptional?: boolean }) {
  const { close } = useSheets();
  const { content, footer } = useHistoryForm(
    { step: 0, answers },
    { occasion: onlyOptional ? "invitation" : "edit", onSubmitted: () => close("Your history is saved.") },
  );
  return <Sheet footer={footer}>{content}</Sheet>;
}

export function HistorySheet({ onlyOptional }: { onlyOptional?: boolean }) {
  const history = useStoredPatient()?.history;
  return history && <EditedHistory answers={history} onlyOptional={onlyOptional} />;
}
