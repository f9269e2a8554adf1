import * as m from "#messages";
import { useStoredPatient } from "../../data/account/patient";
import type { Answers } from "../../data/schema/history";
import { Sheet } from "../parts/navigation/Screen";
import { useSheet, type HistoryPart } from "../parts/sheets/sheets";
import { useHistoryForm } from "./useHistoryForm";

function EditedHistory({ answers, part }: { answers: Answers; part?: HistoryPart }) {
  const { close } = useSheet();
  const { content, footer } = useHistoryForm(
    { step: 0, answers },
    { occasion: part ?? "edit", onSubmitted: () => close(m.history_saved()) },
  );
  return <Sheet footer={footer}>{content}</Sheet>;
}

export function HistorySheet({ part }: { part?: HistoryPart }) {
  const history = useStoredPatient()?.history;
  return history && <EditedHistory answers={history} part={part} />;
}
