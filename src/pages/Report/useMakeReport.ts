import { useState } from "react";
import { makeReport, NotReadyError } from "../../data/reports";
import { SAVE_FAILED } from "../parts/shell/feedback";

export function useMakeReport() {
  const [{ isMaking, problem }, setState] = useState<{ isMaking: boolean; problem?: string }>({ isMaking: false });

  async function make() {
    if (isMaking) return;
    setState({ isMaking: true });
    try {
      await makeReport();
      setState({ isMaking: false });
    } catch (error) {
      setState({ isMaking: false, problem: error instanceof NotReadyError ? error.message : SAVE_FAILED });
    }
  }

  return { make, isMaking, problem };
}
