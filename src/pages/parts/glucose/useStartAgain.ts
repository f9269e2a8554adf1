import * as m from "#messages";
import { NavContext } from "@ionic/react";
import { useContext } from "react";
import { restartTest, usePhase, useTestProgress } from "../../../data/glucose/currentTest";
import { TEST_DAYS } from "../../../data/glucose/rules/phase";
import { useConfirm } from "../feedback/feedback";

const reportFirst = () => ({
  question: m.restart_report_first_question(),
  detail: m.restart_report_first_detail(),
  yes: m.restart_report_first_yes(),
  no: m.restart_report_first_no(),
  isHarmless: true,
});

export function useStartAgain() {
  const { testDay, report } = usePhase();
  const progress = useTestProgress();
  const confirm = useConfirm();
  const { changeTab } = useContext(NavContext);

  function whatIsLost() {
    if (report) return m.restart_pauses_diet();
    const waiting = progress?.mealsForImport ?? 0;
    return waiting > 0 ? m.restart_loses_waiting_meals({ count: waiting }) : m.restart_loses_report();
  }

  async function ask() {
    if (progress?.missing.nothing && (await confirm(reportFirst()))) {
      // It brings all the advice with it, which the test's screen does not need.
      const { makeReport } = await import("../../../data/report/reports");
      await makeReport();
      return changeTab("report", "/report");
    }
    const detail = `${whatIsLost()} ${m.restart_explained({ days: TEST_DAYS })}`;
    if (await confirm({ question: m.restart_question(), detail, yes: m.restart_yes() })) await restartTest();
  }

  return { canRestart: testDay > 1 && progress?.hasBegun !== false, ask };
}
