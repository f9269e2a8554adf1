import { useClock } from "../../data/clock";
import { useUnusualDays, usePhase, useTestProgress } from "../../data/currentTest";
import { usePatient } from "../../data/patient";
import { followUpText } from "../../data/text/followUps";
import { followUpsOf } from "../../data/therapy/followUps";
import { MigraineEntry } from "../parts/headache/MigraineEntry";
import { TabScreen } from "../parts/shell/TabScreen";
import { Loading, Notice } from "../parts/ui/States";
import "./home.css";
import { NextInTest, NextWithReport } from "./NextStep";
import { RefusalNote } from "./RefusalNote";
import { Standing } from "./Standing";

function DoctorNote() {
  const { history, unit } = usePatient();
  const unusualDays = useUnusualDays();
  const lines = followUpsOf(history, unusualDays ?? { low: [], high: [] }).map((one) => followUpText(one, unit));
  if (lines.length === 0) return null;
  return (
    <Notice title="Please see your doctor about this">
      {lines.map((line) => (
        <p key={line}>{line}</p>
      ))}
    </Notice>
  );
}

export function HomePage() {
  const { report } = usePhase();
  const progress = useTestProgress();
  const { today } = useClock();
  return (
    <TabScreen title="Home">
      <Standing />
      {report && <NextWithReport reportId={report.id} />}
      {!report && (progress ? <NextInTest progress={progress} /> : <Loading />)}
      {(report ?? progress) && (
        <>
          <MigraineEntry date={today} title="How is your head?" />
          <DoctorNote />
          <RefusalNote />
        </>
      )}
    </TabScreen>
  );
}
