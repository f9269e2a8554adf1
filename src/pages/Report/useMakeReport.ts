import { useState } from "react";
import { describeFailure } from "../../data/account/failure";
import { makeReport } from "../../data/report/reports";

export function useMakeReport() {
  const [{ isMaking, problem }, setState] = useState<{ isMaking: boolean; problem?: string }>({ isMaking: false });

  async function make() {
    if (isMaking) return;
    setState({ isMaking: true });
    try {
      await makeReport();
      setState({ isMaking: false });
    } catch (error) {
      setState({ isMaking: false, problem: describeFailure(error) });
    }
  }

  return { make, isMaking, problem };
}
