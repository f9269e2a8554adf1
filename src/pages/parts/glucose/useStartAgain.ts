import { NavContext } from "@ionic/react";
import { useContext } from "react";
import { counted } from "../../../data/format/words";
import { restartTest, usePhase, useTestProgress } from "../../../data/glucose/currentTest";
import { makeReport } from "../../../data/report/reports";
import { useConfirm } from "../feedback/feedback";
import { RESTART_EXPLAINED } from "./useLateStart";

const REPORT_FIRST = {
  question: "Make this test's report first?",
  detail: "It has enough days and meals. Once you start again, it cannot get a report.",
  yes: "Make my report",
  no: "Go on without it",
  isHarmless: true,
};

export function useStartAgain() {
  const { testDay, report } = usePhase();
  const progress = useTestProgress();
  const confirm = useConfirm();
  const { changeTab } = useContext(NavContext);

  function whatIsLost() {
    if (report) return "My diet, forecasts and weekly changes rest meanwhile.";
    const waiting = progress?.mealsForImport ?? 0;
    return waiting > 0
      ? `This test then gets no report, though ${counted(waiting, "meal is", "meals are")} only waiting for your sensor's file.`
      : "This test then gets no report.";
  }

  async function ask() {
    if (progress?.missing.nothing && (await confirm(REPORT_FIRST))) {
      await makeReport();
      return changeTab("report", "/report");
    }
    const detail = `${whatIsLost()} ${RESTART_EXPLAINED}`;
    if (await confirm({ question: "Start the test again?", detail, yes: "Start today" })) await restartTest();
  }

  return { canRestart: testDay > 1 && progress?.hasBegun !== false, ask };
}
